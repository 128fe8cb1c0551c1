import {sortKeyOf} from '../../../contract/nameKeys.js';

/** Longest first, since that one usually leaves the fewest to look through. */
export const typedWords = typed =>
  [...new Set(sortKeyOf(typed).split(' '))]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);

/** Keeps the records whose name holds every typed word, in any order. */
export const filterByName = (records, typed) => {
  const words = typedWords(typed);
  const text = typed.trim();
  // Punctuation alone is looked for as it is, rather than matching everything.
  return words.length === 0
    ? records.filter(({name}) => name.includes(text))
    : words.reduce(
        (left, word) => left.filter(({searchKey}) => searchKey.includes(word)),
        records,
      );
};
