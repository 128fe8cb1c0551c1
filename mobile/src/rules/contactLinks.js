import {isEmailAddress} from '../../../contract/entrySchemas.js';

// The office's text can be anything, so a link is built only from what is recognised.

const INVISIBLE = /\p{Cf}/gu;
// "+44 (0)1632": the 0 is for callers at home, who leave the +44 out.
const HOME_PREFIX = /(\+\d+\s*)\(0\)/;
// A slash follows an area code, as in 030/123456. Later, it starts a second number.
const NUMBER = /(\+[\s(]*)?(\d{1,5}\s*\/\s*)?\d[\d\s().\p{Pd}]*/gu;
const DIALLED = /^\+?\d{5,15}$/;

/** The link that rings the first number in `text`, or null if there is none. */
export const callLinkOf = text => {
  const plain = text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(HOME_PREFIX, '$1');
  const number = (plain.match(NUMBER) ?? [])
    .map(part => part.replace(/[^\d+]/g, ''))
    .find(digits => DIALLED.test(digits));
  return number ? `tel:${number}` : null;
};

/** The link that writes to `text`, or null if that is not one address. */
export const mailLinkOf = text => {
  const address = text.replace(INVISIBLE, '').trim();
  // Unescaped, "?" and "&" in an address would add recipients or a message.
  return isEmailAddress(address)
    ? `mailto:${address.split('@').map(encodeURIComponent).join('@')}`
    : null;
};
