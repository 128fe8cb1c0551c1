import {toRow} from '../database/recordRows.js';
import {
  findRow,
  iterateRows,
  storePrices,
  storeRow,
} from '../database/records.js';
import {addRevision} from '../database/revisions.js';

const findRows = (db, list, keys) =>
  Array.from(keys, key => ({key, ...findRow(db, list, key)})).filter(
    ({open}) => open,
  );

/** The rows of one list whose open part differs, by key, and those that differ only in price. */
const compareList = (db, list, groups, isPartial) => {
  const changed = new Map();
  const repriced = [];
  const unseen = new Set(groups.keys());
  const rowOf = key => toRow(list, key, groups.get(key) ?? []);

  for (const held of isPartial
    ? findRows(db, list, groups.keys())
    : iterateRows(db, list)) {
    unseen.delete(held.key);
    const row = rowOf(held.key);
    if (row.open !== held.open) {
      changed.set(row.key, row);
    } else if (row.prices !== held.prices) {
      repriced.push(row);
    }
  }
  for (const key of unseen) {
    if (groups.get(key).length > 0) {
      changed.set(key, rowOf(key));
    }
  }
  return {changed, repriced, rowOf};
};

/**
 * Makes the stored records equal to `lists`, or if `isPartial` only those that it
 * has keys for. Writes those that differ, and says whether Staff can see a change.
 */
export const storeDifferences = (db, lists, {isPartial} = {}) => {
  const byList = Object.fromEntries(
    Object.entries(lists).map(([list, groups]) => [
      list,
      compareList(db, list, groups, isPartial),
    ]),
  );
  // On a phone, shares are a field of their horse.
  for (const horseId of byList.ownerships.changed.keys()) {
    if (lists.horses.has(horseId)) {
      byList.horses.changed.set(horseId, byList.horses.rowOf(horseId));
    }
  }

  const differences = Object.values(byList);
  const isOpen = differences.some(({changed}) => changed.size > 0);
  if (isOpen || differences.some(({repriced}) => repriced.length > 0)) {
    const {number} = addRevision(db, {isOpen, isPublish: true});
    for (const {changed, repriced} of differences) {
      changed.forEach(row => storeRow(db, number, row));
      repriced.forEach(row => storePrices(db, number, row));
    }
  }
  return isOpen;
};
