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

const commonFactor = (a, b) => (b === 0 ? a : commonFactor(b, a % b));

/** The owners of some holdings with their weights and mean shares, or null if any holding is not whole. */
const weigh = holdings => {
  const weights = new Map();
  let allDays = 0;
  for (const {ownerships, days} of holdings) {
    let total = 0;
    for (const {ownerId, sharePercent} of ownerships) {
      const units = Math.round((sharePercent || 0) * UNITS);
      total += units < 0 ? NaN : units;
      weights.set(ownerId, (weights.get(ownerId) ?? 0) + units * days);
    }
    if (!(days > 0 && Math.abs(total - WHOLE) <= SLACK)) {
      return null;
    }
    allDays += days;
  }
  const ownerIds = [...weights.keys()].filter(id => weights.get(id) > 0).sort();
  const sums = ownerIds.map(id => weights.get(id));
  const factor = sums.reduce(commonFactor);
  return {
    ownerIds,
    weights: sums.map(sum => sum / factor),
    percents: sums.map(sum => sum / allDays / UNITS),
  };
};

/** Gives a function that weighs the owners of a horse's charge. Its present shares are weighed once. */
export const createScales = horse => {
  let present;
  return charge => {
    const holdings = listHoldings(horse, firstDayOf(charge), charge.date);
    const [{ownerships, days}] = holdings;
    const isPresent =
      holdings.length === 1 && ownerships === horse.ownerships && days > 0;
    return isPresent ? (present ??= weigh(holdings)) : weigh(holdings);
  };
};

export const divideByWeight = (amount, {ownerIds, weights, percents}) =>
  apportion(amount, weights).map((part, index) => ({
    ownerId: ownerIds[index],
    amount: part,
    sharePercent: percents[index],
  }));

/**
 * Divides a charge's amount among its horse's owners, by their shares on the days
 * that it covers. Gives `{ownerId, amount, sharePercent}` for each who pays, with
 * their mean share, or null if the shares of some day are not whole.
 */
export const divideCharge = (charge, horse) => {
  const weighed = createScales(horse)(charge);
  return weighed && divideByWeight(charge.amount, weighed);
};
