import {apportion} from './apportion.js';
import {firstDayOf} from './chargeDays.js';
import {addDays, countDays} from './days.js';
import {WHOLE_HORSE} from './shares.js';

// Shares are weighed as whole numbers of this fraction of a percent.
const UNITS = 1e8;
const WHOLE = WHOLE_HORSE * UNITS;
const SLACK = UNITS / 10;

/** The shares that held on the days from `first` to `last`, as `{ownerships, days}`. */
const listHoldings = ({earlierShares, ownerships}, first, last) => {
  const holdings = [];
  let start = first;
  for (const earlier of earlierShares ?? []) {
    if (earlier.until >= last) {
      return [...holdings, {...earlier, days: countDays(start, last)}];
    }
    if (earlier.until >= start) {
      holdings.push({...earlier, days: countDays(start, earlier.until)});
      start = addDays(earlier.until, 1);
    }
  }
  return [...holdings, {ownerships, days: countDays(start, last)}];
};

/**
 * Divides a charge's amount among its horse's owners, by their shares on the days
 * that it covers. Gives `{ownerId, amount, sharePercent}` for each who pays, with
 * their mean share, or null if the shares of some day are not whole.
 */
export const divideCharge = (charge, horse) => {
  const weights = new Map();
  for (const {ownerships, days} of listHoldings(
    horse,
    firstDayOf(charge),
    charge.date,
  )) {
    const units = ownerships.map(({sharePercent}) =>
      Math.round((sharePercent || 0) * UNITS),
    );
    const total = units.reduce((sum, share) => sum + share, 0);
    if (
      !(days > 0) ||
      Math.abs(total - WHOLE) > SLACK ||
      units.some(share => share < 0)
    ) {
      return null;
    }
    ownerships.forEach(({ownerId}, index) =>
      weights.set(ownerId, (weights.get(ownerId) ?? 0) + units[index] * days),
    );
  }
  const ownerIds = [...weights.keys()].filter(id => weights.get(id) > 0).sort();
  const allDays = countDays(firstDayOf(charge), charge.date);
  return apportion(
    charge.amount,
    ownerIds.map(id => weights.get(id)),
  ).map((amount, index) => ({
    ownerId: ownerIds[index],
    amount,
    sharePercent: weights.get(ownerIds[index]) / allDays / UNITS,
  }));
};
