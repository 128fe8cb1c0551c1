import {randomUUID} from 'node:crypto';

import {changedFields, firstRowOf, newValues} from './entries.js';
import {matchHorses} from './horseMatching.js';
import {NEEDS_NAME, gatherHorses} from './horseRows.js';
import {nameFromDam} from './namesakes.js';
import {createOwnerFinder} from './ownerFinder.js';
import {planShares} from './sharePlan.js';
import {addDays, utcToday} from '../../../../contract/days.js';
import {
  historyAfterSale,
  lastSaleDay,
} from '../../../../contract/shareHistory.js';
import {isRealDay} from '../days.js';

const CORRECTION = 'correction';

const checkStay = (record, values, {read}, report) => {
  const isBackwards = record.leftOn && record.leftOn < record.arrivedOn;
  if (!isBackwards || !(values.arrivedOn || values.leftOn)) {
    return;
  }
  if (!read.leftOn && record.status === 'active') {
    // The horse is back, so the departure was that of its earlier stay.
    record.leftOn = null;
  } else {
    report(
      (read.leftOn ?? read.arrivedOn).row,
      read.leftOn ? 'leftOn' : 'arrivedOn',
      `The horse cannot leave on ${record.leftOn}, before it arrives on ${record.arrivedOn}.`,
    );
  }
};

const planHorse = (entry, finder, report) => {
  const {held, read, takesName} = entry;
  const {name, ...values} = newValues('horses', entry, report);
  if (!held && !read.name && !read.dam) {
    report(firstRowOf(entry), 'name', NEEDS_NAME);
  }
  const record = {
    ...(held ?? {
      id: read.id?.text ?? randomUUID(),
      name: name ?? nameFromDam(read.dam?.text ?? ''),
      status: 'active',
    }),
    ...values,
    ...(name && takesName && {name}),
  };
  checkStay(record, values, entry, report);
  const shares = planShares({...entry, name: record.name}, finder, report);
  return {
    ...entry,
    record: {...record, ...(shares && {ownerships: shares})},
    changed: held && [
      ...changedFields('horses', held, record),
      ...(shares ? ['ownerships'] : []),
    ],
    // A horse's first owners replace nobody.
    replacesShares: Boolean(shares) && held?.ownerships.length > 0,
  };
};

/** Each horse of a sheet as an entry with its `record` and `changed` fields, and the `newOwners`. */
export const planHorses = (rows, {horses, owners}, {report}) => {
  const gathered = gatherHorses(rows, report);
  matchHorses(gathered, horses, report);
  const finder = createOwnerFinder(
    owners,
    new Set(rows.map(({read}) => read.ownerId?.text)),
  );
  const entries = gathered.map(entry => planHorse(entry, finder, report));
  return {entries, newOwners: finder.created};
};

/** Why `sharesFrom` cannot be the day of these entries' sales, if so. */
export const findSharesFromFault = (sold, sharesFrom) => {
  if (sold.length === 0 || sharesFrom === CORRECTION) {
    return undefined;
  }
  if (!sharesFrom) {
    const others = sold.length > 1 ? ` and ${sold.length - 1} more` : '';
    return `The shares of ${sold[0].record.name} (row ${firstRowOf(
      sold[0],
    )})${others} change. Give the date from which the new ones hold, or say that they are a correction.`;
  }
  if (!isRealDay(sharesFrom)) {
    return 'The date of the new shares must be a real one, as YYYY-MM-DD.';
  }
  // It may be tomorrow already where the stable is.
  if (sharesFrom > addDays(utcToday(), 1)) {
    return 'The date of the new shares must be today or an earlier day.';
  }
  const later = sold.find(({held}) => sharesFrom < lastSaleDay(held));
  return (
    later &&
    `${later.record.name} (row ${firstRowOf(
      later,
    )}) was last sold on ${lastSaleDay(
      later.held,
    )}. The new shares cannot hold from before that.`
  );
};

/** A sale keeps the old shares for the days before it. A correction replaces them. */
export const withSale = ({held, record, replacesShares}, sharesFrom) =>
  replacesShares && sharesFrom !== CORRECTION
    ? {...record, earlierShares: historyAfterSale(held, sharesFrom)}
    : record;
