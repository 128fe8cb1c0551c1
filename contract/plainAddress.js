import {withoutInvisibles} from './characters.js';

const NAME_AND_ADDRESS = /^([^<>]*)<([^<>@]*@[^<>]*)>[ ,;.]*$/;
const MAIL_LINK = /^mailto:(?:\/\/)?([^?]+)/i;

const unescaped = text => {
  try {
    return decodeURIComponent(text);
  } catch {
    // A bare percent sign is allowed in an address.
    return text;
  }
};

const withoutLink = text => {
  const link = MAIL_LINK.exec(text);
  return link ? withoutInvisibles(unescaped(link[1])).trim() : text;
};

/**
 * The e-mail address in text copied from a mail program or a web page: without
 * a display name, `mailto:` or invisible characters. Of several addresses none
 * is picked, so the result still has to be checked.
 */
export const plainAddress = copied => {
  const text = withoutInvisibles(copied).trim();
  const [, name, bracketed] = NAME_AND_ADDRESS.exec(text) ?? [];
  if (!bracketed) {
    return withoutLink(text);
  }
  const address = withoutLink(bracketed.trim());
  const namesAnother = name
    .toLowerCase()
    .replace(address.toLowerCase(), '')
    .includes('@');
  return namesAnother ? text : address;
};

const LIST_ITEM = /(?:"[^"]*"|<[^>]*>|[^,;\n])+/g;

/** Each plain address in a field that may hold several. Text without any is kept, to be refused by name. */
const splitAddresses = text => {
  const addresses = (text.match(LIST_ITEM) ?? [])
    .map(plainAddress)
    .flatMap(item =>
      /^\S+@\S+(\s+\S+@\S+)+$/.test(item)
        ? item.split(/\s+/).map(plainAddress)
        : item,
    )
    .filter(item => item.includes('@'));
  return addresses.length > 0
    ? addresses
    : [plainAddress(text)].filter(Boolean);
};

/** The addresses in these fields, each once, whatever its case. */
export const distinctAddresses = fields => [
  ...new Map(
    fields
      .flatMap(splitAddresses)
      .map(address => [address.toLowerCase(), address]),
  ).values(),
];
