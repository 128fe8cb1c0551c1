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

export const searchKeyOf = name => sortKeyOf(name).replace(/ /g, '');

/** The same in SQL, from a stored sort key. */
export const SEARCH_KEY = "replace(sortKey, ' ', '') AS searchKey";

/** Keeps the records whose name holds every typed word, in any order. */
export const filterByName = (records, typed) => {
  const words = sortKeyOf(typed).split(' ').filter(Boolean);
  // Punctuation alone is looked for as it is, rather than matching everything.
  return words.length === 0
    ? records.filter(({name}) => name.includes(typed.trim()))
    : records.filter(({searchKey}) =>
        words.every(word => searchKey.includes(word)),
      );
};
