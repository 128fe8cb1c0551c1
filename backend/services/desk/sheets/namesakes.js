import {normaliseField} from '../../../../contract/fieldTypes.js';
import {comparableName} from '../../../../contract/nameKeys.js';
import {remember} from '../../../../contract/remember.js';
import {textOf} from '../books.js';

const ANY = '\t';
const COUNTRY = / ?\([A-Z]{2,3}\)$/i;
const NO_NAME = /^(ex |un-?named\b|$)| \/ /i;

export const nameFromDam = dam => `ex ${dam}`;

/** What tells one horse from another. `isNamed` is false for "Unnamed", "ex DAM" and "SIRE / DAM". */
export const marksOf = ({name, dam, foalYear}) => {
  const [given, damName] = [name, dam].map(textOf);
  return {
    name: comparableName(given || (damName && nameFromDam(damName))),
    isNamed: !NO_NAME.test(given),
    dam: comparableName(damName.replace(COUNTRY, '')),
    year: normaliseField('horse', 'foalYear', foalYear),
  };
};

/**
 * Keeps things that have `marks` under each of `keysOf(marks)`. A search stops at the
 * second that it finds, since that is doubt enough and thousands may share a key.
 */
export const createIndex = keysOf => {
  const groups = new Map();
  const groupOf = remember(() => new Set(), groups);
  return {
    add: member =>
      keysOf(member.marks).forEach(key => groupOf(key).add(member)),
    remove: member =>
      keysOf(member.marks).forEach(key => groups.get(key)?.delete(member)),
    firstTwo: (...keys) =>
      keys
        .flatMap(key => {
          const [first, second] = groups.get(key) ?? [];
          return [first, second].filter(Boolean);
        })
        .slice(0, 2),
  };
};

const keyOf = (name, dam, year) => `${name}\n${dam || ''}\n${year || ''}`;

/** `fitting` gives up to two namesakes that no dam or year rules out, of those that agree on most. */
export const createNamesakes = () => {
  const {add, remove, firstTwo} = createIndex(({name, dam, year}) => [
    keyOf(name, dam, year),
    keyOf(name, dam, ANY),
    keyOf(name, ANY, year),
    keyOf(name, ANY, ANY),
  ]);
  const fitting = ({name, dam, year}) => {
    const [otherDam, otherYear] = [dam, year].map(mark => (mark ? '' : ANY));
    const bestFirst = [
      [dam && year && keyOf(name, dam, year)],
      [dam && keyOf(name, dam, otherYear), year && keyOf(name, otherDam, year)],
      [keyOf(name, otherDam, otherYear)],
    ];
    return (
      bestFirst
        .map(keys => firstTwo(...keys))
        .find(found => found.length > 0) ?? []
    );
  };
  return {add, remove, fitting};
};
