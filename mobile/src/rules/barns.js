import {sortKeyOf} from '../../../contract/nameKeys.js';

const TRAILING_BOX =
  /(^|[\s\-–/:;(]+)(box|stall)\s*(no\.?|#)?\s*\d+[a-z]?\)?$/i;
const WORD_BREAKS = /[,;:/\-–]/g;
const NUMBERS = /\d+/g;
const FEWEST_HORSES = 2;

/** A location's plain words, with a number as a word of its own: "barn 1 box 4". */
export const placeKeyOf = location =>
  sortKeyOf(location.replace(WORD_BREAKS, ' ').replace(NUMBERS, ' $& '));

/** A location without its box. */
export const barnOf = location =>
  location.split(',')[0].trim().replace(TRAILING_BOX, '');

const inNumberOrder = key =>
  key.replace(NUMBERS, digits => digits.padStart(9, '0'));

/**
 * The barns that several active horses share, as `{key, name, horses}`, from
 * locations of `{text, horses}`. Spellings of one barn count together.
 */
export const listBarns = locations => {
  const barns = new Map();
  for (const {text, horses} of locations) {
    const name = barnOf(text);
    const key = `barn ${inNumberOrder(placeKeyOf(name))}`;
    const barn = barns.get(key) ?? {key, name, horses: new Set()};
    for (const horse of horses) {
      if (horse.status === 'active') {
        barns.set(key, barn);
        barn.horses.add(horse);
      }
    }
  }
  return [...barns.values()]
    .filter(({name, horses}) => name !== '' && horses.size >= FEWEST_HORSES)
    .sort((a, b) => (a.key < b.key ? -1 : 1));
};
