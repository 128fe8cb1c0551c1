import {sortKeyOf} from '../../../contract/nameKeys.js';

/** `searchKeyOf` in SQL, from a stored sort key. */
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
