import {KEPT_FIELDS, LISTS, pickFields} from '../../contract/fields.js';
import {mergeExported} from '../../contract/merge.js';
import {toRow} from '../database/recordRows.js';
import {findRecords, findRow, hasRow, storeRow} from '../database/records.js';

/** What can be done with a stable's records, whether in its database or in a new snapshot. */
export const stableRecords = ({findAll, store}) => {
  const find = (list, key) => findAll(list, key)[0];

  /** A horse or owner with every field that a phone can change. */
  const findTracked = (kind, id) => {
    const held = find(LISTS[kind], id);
    return held && kind === 'horse'
      ? {...held, ownerships: findAll('ownerships', id)}
      : held;
  };

  /** Gives what the edit overwrote. It never revives a removed record. */
  const applyEdit = (kind, exported) => {
    const {id} = exported;
    const held = findTracked(kind, id);
    if (!held && exported.changeState !== 'new') {
      return [];
    }
    const {merged, overwritten} = mergeExported(kind, held ?? {id}, exported);
    store(LISTS[kind], id, [merged]);
    if (merged.ownerships !== held?.ownerships) {
      const shares = merged.ownerships.map(share => ({horseId: id, ...share}));
      store('ownerships', id, shares);
    }
    return overwritten;
  };

  const addCharge = charge => {
    if (!find('charges', charge.id)) {
      store('charges', charge.id, [charge]);
    }
  };

  /** Gives a charge back what a restore took from it and its office never had. */
  const fillKeptFields = charge => {
    const held = find('charges', charge.id);
    if (held) {
      store('charges', charge.id, [
        {...pickFields(charge, KEPT_FIELDS.charge), ...held},
      ]);
    }
  };

  return {find, findTracked, applyEdit, addCharge, fillKeptFields};
};

/** The records as they are served. What is stored counts as changed at `revision`. */
export const storedRecords = (db, revision) => ({
  ...stableRecords({
    findAll: (list, key) => findRecords(db, list, key),
    store: (list, key, records) =>
      storeRow(db, revision, toRow(list, key, records)),
  }),
  has: (list, key) => hasRow(db, list, key),
  /** Makes the next import bring this record, or say that there is none. */
  touch: (list, key) =>
    storeRow(db, revision, {list, key, ...findRow(db, list, key)}),
});
