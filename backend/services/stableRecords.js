import {mergeExported} from '../../contract/merge.js';
import {EDITABLE_FIELDS, EXPORT_LISTS} from '../../contract/records.js';
import {storeRecords, findRecords} from '../database/records.js';

const HORSE_PROFILE = EDITABLE_FIELDS.horse.filter(f => f !== 'ownerships');

// Only these fields are ever served, and Staff get the first group alone.
const SERVED_FIELDS = {
  horses: [['id', 'remoteId', ...HORSE_PROFILE, 'updatedAt'], ['balance']],
  owners: [
    ['id', 'remoteId', ...EDITABLE_FIELDS.owner, 'updatedAt'],
    ['balance'],
  ],
  ownerships: [['horseId', 'ownerId', 'sharePercent'], []],
  chargeItems: [['code', 'description'], ['defaultRate']],
  charges: [
    [
      'id',
      'horseId',
      'itemCode',
      'date',
      'quantity',
      'description',
      'createdBy',
    ],
    ['rate', 'amount'],
  ],
};

const isPlain = value => value === null || typeof value !== 'object';

// A nested object could carry a price past the list of allowed fields.
const plainFields = (record, fields) => {
  const picked = {};
  for (const field of fields) {
    const value = record[field];
    if (isPlain(value)) {
      picked[field] = value;
    } else if (field === 'noteEmails' && Array.isArray(value)) {
      picked[field] = value.filter(isPlain);
    }
  }
  return picked;
};

/** One stable's present records: what was published, with later exports over it. */
export const stableRecords = (db, stableId) => {
  const findAll = (list, key) => findRecords(db, {stableId, list, key});
  const find = (list, key) => findAll(list, key)[0];

  const store = (list, key, records) => {
    const [open, prices] = SERVED_FIELDS[list];
    const staff = records.map(record => plainFields(record, open));
    const admin = records.map((record, index) => ({
      ...staff[index],
      ...plainFields(record, prices),
    }));
    storeRecords(db, {stableId, list, key}, {admin, staff});
  };

  /** Gives what the edit overwrote. It never revives a removed record. */
  const applyEdit = (kind, exported) => {
    const {id} = exported;
    const held = find(EXPORT_LISTS[kind], id);
    if (!held && exported.changeState !== 'new') {
      return [];
    }
    const ownerships = kind === 'horse' ? findAll('ownerships', id) : [];
    const {merged, overwritten} = mergeExported(
      kind,
      {...held, id, ownerships},
      exported,
    );
    store(EXPORT_LISTS[kind], id, [merged]);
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
