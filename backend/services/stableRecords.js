import {LISTS, SERVED_FIELDS} from '../../contract/fields.js';
import {FIELDS} from '../../contract/fieldTypes.js';
import {mergeExported} from '../../contract/merge.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';
import {findRecords, storeRecords} from '../database/records.js';

const isPlain = value => value === null || typeof value !== 'object';

// A nested object could carry a price past the declared fields.
const servedFields = (kind, record, hasPrices) => {
  const picked = {};
  for (const name of SERVED_FIELDS[kind]) {
    const {shape, isPrice} = FIELDS[kind][name];
    const value = isPrice && !hasPrices ? undefined : record[name];
    if (isPlain(value)) {
      picked[name] = value;
    } else if (shape === 'list' && Array.isArray(value)) {
      picked[name] = value.filter(isPlain);
    }
  }
  return picked;
};

/** One stable's present records: what was published, with later exports over it. */
export const stableRecords = (db, stableId) => {
  const findAll = (list, key) => findRecords(db, {stableId, list, key});
  const find = (list, key) => findAll(list, key)[0];

  const store = (list, key, records) => {
    const {kind} = SNAPSHOT_LISTS[list];
    const staff = records.map(record => servedFields(kind, record, false));
    const admin = records.map(record => servedFields(kind, record, true));
    storeRecords(db, {stableId, list, key}, {admin, staff});
  };

  /** Gives what the edit overwrote. It never revives a removed record. */
  const applyEdit = (kind, exported) => {
    const {id} = exported;
    const held = find(LISTS[kind], id);
    if (!held && exported.changeState !== 'new') {
      return [];
    }
    const ownerships = kind === 'horse' ? findAll('ownerships', id) : [];
    const {merged, overwritten} = mergeExported(
      kind,
      {...held, id, ownerships},
      exported,
    );
    store(LISTS[kind], id, [merged]);
    if (merged.ownerships !== ownerships) {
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

  return {find, store, applyEdit, addCharge};
};
