import {normaliseField} from '../../../contract/fieldTypes.js';
import {groupBy} from '../../../contract/groups.js';
import {comparableName, sortKeyOf} from '../../../contract/nameKeys.js';
import {keptList} from '../../database/keptList.js';
import {findRecords, listRecords} from '../../database/records.js';

// The desk keeps no books of its own: the records that the phones import are its lists.

const byKey = (records, key) =>
  new Map(records.map(record => [record[key], record]));

/** A program's record may lack a text, or have a number for it. */
export const textOf = value => String(value ?? '');

export const nameKeyOf = ({name}) => comparableName(textOf(name));

export const sortedByKey = entries =>
  entries.sort(({sortKey: a}, {sortKey: b}) => (a < b ? -1 : Number(a > b)));

export const sortedBy = (records, field) =>
  sortedByKey(
    Array.from(records, record => ({
      record,
      sortKey: sortKeyOf(textOf(record[field])),
    })),
  ).map(({record}) => record);

const withShares = (horse, shares = []) =>
  Object.assign(horse, {
    ownerships: shares.map(({ownerId, sharePercent}) => ({
      ownerId,
      sharePercent,
    })),
    earlierShares: normaliseField(
      'horse',
      'earlierShares',
      horse.earlierShares,
    ),
  });

/** Every horse by id, each with its `ownerships` and `earlierShares`. */
export const readHorses = db => {
  const shares = groupBy(listRecords(db, 'ownerships'), ({horseId}) => horseId);
  return byKey(
    listRecords(db, 'horses').map(horse =>
      withShares(horse, shares.get(horse.id)),
    ),
    'id',
  );
};

export const readOwners = db => byKey(listRecords(db, 'owners'), 'id');

export const readItems = db => byKey(listRecords(db, 'chargeItems'), 'code');

// A change of shares always marks their horse as changed too.
const keptHorses = keptList('horses', readHorses, (db, id) => {
  const [horse] = findRecords(db, 'horses', id);
  return horse && withShares(horse, findRecords(db, 'ownerships', id));
});
const keptOwners = keptList(
  'owners',
  readOwners,
  (db, id) => findRecords(db, 'owners', id)[0],
);
const keptItems = keptList(
  'chargeItems',
  readItems,
  (db, code) => findRecords(db, 'chargeItems', code)[0],
);

/** The three lists, shared between calls: leave them as they are. */
export const readBooks = db => ({
  horses: keptHorses(db),
  owners: keptOwners(db),
  items: keptItems(db),
});

/** A program's date in another form comes up in every run, where it is held back. */
export const billingDateOf = ({date}) =>
  /^\d{4}-\d\d-\d\d$/.test(date) ? date : '';
