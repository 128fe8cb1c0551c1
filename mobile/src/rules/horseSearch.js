import {listBarns, placeKeyOf} from './barns.js';
import {filterByName, typedWords} from './nameSearch.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';

// A term is one location, owner, sire or dam, with the horses that have it. A
// keystroke looks at each term once, however many horses share it. The inner
// loops count, and look horses up by position, because phones have no JIT.

// Nearly every horse has a letter or two somewhere among its owners and parents.
const SHORTEST_INNER_PART = 3;

const collectTerms = (horses, field, valuesOf, describe) => {
  const terms = new Map();
  for (const horse of horses) {
    const values = valuesOf(horse);
    for (let at = 0; at < values.length; at += 1) {
      const value = values[at];
      const held = terms.get(value);
      if (held) {
        held.horses.push(horse);
      } else if (value) {
        const {name, sortKey} = describe(value);
        terms.set(value, {
          field,
          text: name,
          words: ` ${sortKey} `,
          searchKey: sortKey.replaceAll(' ', ''),
          horses: [horse],
        });
      }
    }
  }
  return [...terms.values()];
};

/** Prepares listed horses for `searchHorses`, giving each its `position`, and finds their barns. */
export const indexHorses = horses => {
  horses.forEach((horse, position) => (horse.position = position));
  const termsOf = (field, keyOf) =>
    collectTerms(
      horses,
      field,
      horse => [horse[field]],
      name => ({name, sortKey: keyOf(name)}),
    );
  const locations = termsOf('location', placeKeyOf);
  const owners = collectTerms(
    horses,
    'owner',
    horse => horse.owners,
    owner => owner,
  );
  return {
    horses,
    barns: listBarns(locations),
    locations,
    names: [owners, termsOf('sire', sortKeyOf), termsOf('dam', sortKeyOf)],
  };
};

const withWords = (terms, part) =>
  terms.filter(term => term.words.includes(part));

const withWord = (terms, word) =>
  word.length < SHORTEST_INNER_PART
    ? withWords(terms, ` ${word}`)
    : terms.filter(term => term.searchKey.includes(word));

/** The matching terms in groups, best first: whole words come before parts of words. */
const findTerms = ({locations, names}, typed) => {
  const words = typedWords(typed);
  if (words.length === 0) {
    return [];
  }
  // A location is read in order, or "Barn 1" would find "Barn 2, box 1".
  const place = ` ${placeKeyOf(typed)}`;
  const places = withWords(locations, place);
  const named = names.map(terms => words.reduce(withWord, terms));
  return [
    withWords(places, `${place} `),
    ...named.map(terms => withWords(terms, ` ${sortKeyOf(typed)} `)),
    places,
    ...named,
  ];
};

/**
 * The horses that match, those `found` by name first. `reasonFor` gives the
 * `{field, text}` by which one of the others matched.
 */
export const searchHorses = (index, typed) => {
  const byName = filterByName(index.horses, typed);
  const termGroups = findTerms(index, typed);
  const groups = [byName, ...termGroups.map(() => [])];
  const ranks = new Array(index.horses.length).fill(-1);
  const reasons = new Array(index.horses.length).fill(undefined);
  byName.forEach(horse => (ranks[horse.position] = 0));

  termGroups.forEach((terms, group) =>
    terms.forEach(term => {
      const {horses} = term;
      for (let at = 0; at < horses.length; at += 1) {
        const {position} = horses[at];
        if (ranks[position] < 0) {
          ranks[position] = group + 1;
          reasons[position] = term;
        }
      }
    }),
  );
  ranks.forEach((rank, position) => {
    if (rank > 0) {
      groups[rank].push(index.horses[position]);
    }
  });
  return {
    found: [].concat(...groups),
    reasonFor: horse => reasons[horse.position],
  };
};
