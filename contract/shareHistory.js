import {addDays} from './days.js';
import {normaliseField} from './fieldTypes.js';
import {isSame} from './merge.js';

// A horse's `earlierShares` are `{until, ownerships}`, oldest first.

const historyOf = ({earlierShares}) =>
  normaliseField('horse', 'earlierShares', earlierShares);

/** The day from which the present shares hold, if an earlier sale is known. */
export const lastSaleDay = horse => {
  const last = historyOf(horse).at(-1);
  return last && addDays(last.until, 1);
};

/** The horse's history once its present shares give way to others on `day`. */
export const historyAfterSale = (horse, day) => {
  const ownerships = normaliseField('horse', 'ownerships', horse.ownerships);
  // Shares that were replaced on their first day never held.
  const hasHeld = ownerships.length > 0 && !(day <= lastSaleDay(horse));
  return [
    ...historyOf(horse),
    ...(hasHeld ? [{until: addDays(day, -1), ownerships}] : []),
  ];
};

/** The history for new shares that come without one: any change is a sale on `day`. */
export const historyFor = (horse, ownerships, day) =>
  isSame('horse', 'ownerships', horse.ownerships, ownerships)
    ? horse.earlierShares
    : historyAfterSale(horse, day);

export const withoutLastSale = horse => {
  const history = historyOf(horse);
  return {
    ownerships: history.at(-1).ownerships,
    earlierShares: history.slice(0, -1),
  };
};

/**
 * Those of `fields` that the entry rules bind. Shares that the horse has or once
 * had may be the office's own, and come back unchanged when a sale is taken back.
 */
export const fieldsToCheck = (before, after, fields) =>
  fields.filter(
    field =>
      field !== 'ownerships' ||
      ![before, ...historyOf(before)].some(({ownerships}) =>
        isSame('horse', field, ownerships, after.ownerships),
      ),
  );

/** The owners that a field's value names, or undefined if it is not about shares. */
export const ownerIdsIn = (field, value) =>
  ({
    ownerships: () => value.map(({ownerId}) => ownerId),
    earlierShares: () =>
      value.flatMap(({ownerships}) => ownerIdsIn('ownerships', ownerships)),
  }[field]?.());
