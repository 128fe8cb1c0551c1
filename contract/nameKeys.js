const PLAIN_NAME = /^[a-z0-9 ]*$/;
const NOT_ASCII = /[^ -~]/;
const ACCENTS = /\p{M}/gu;
const PUNCTUATION = /[^\p{L}\p{N} ]/gu;

// These have no plain letter to decompose into.
const SPELLINGS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};
const SPELLED = new RegExp(`[${Object.keys(SPELLINGS).join('')}]`, 'g');

const withoutAccents = text =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(SPELLED, letter => SPELLINGS[letter]);

/** A name without case, accents or punctuation. Stored, since Hermes normalises slowly. */
export const sortKeyOf = name => {
  const lowered = NOT_ASCII.test(name)
    ? withoutAccents(name)
    : name.toLowerCase();
  const plain = PLAIN_NAME.test(lowered)
    ? lowered
    : lowered.replace(PUNCTUATION, '');
  return plain.replace(/ {2,}/g, ' ').trim();
};

const withoutSpaces = key => key.replace(/ /g, '');

/** The same without spaces, which is what a search looks in. */
export const searchKeyOf = name => withoutSpaces(sortKeyOf(name));

/** Equal for names that a search cannot tell apart. One of punctuation alone stands for itself. */
export const comparableName = (name, sortKey = sortKeyOf(name)) =>
  withoutSpaces(sortKey) || name.trim();
