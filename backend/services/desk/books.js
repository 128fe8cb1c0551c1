import {normaliseField} from '../../../contract/fieldTypes.js';
import {comparableName, sortKeyOf} from '../../../contract/nameKeys.js';
import {listRecords} from '../../database/records.js';
import {changeIn, untilChanged} from '../../database/untilChanged.js';

// The desk keeps no books of its own: the records that the phones import are its lists.

const byKey = (records, key) =>
  new Map(records.map(record => [record[key], record]));

/** A program's record may lack a text, or have a number for it. */
export const textOf = value => String(value ?? '');

export const nameKeyOf = ({name}) => comparableName(textOf(name));

export const sortedBy = (records, field) =>
  Array.from(records, record => [sortKeyOf(textOf(record[field])), record])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, record]) => record);

/** Every horse by id, each with its `ownerships` and `earlierShares`. */
export const readHorses = db => {
  const horses = byKey(listRecords(db, 'horses'), 'id');
  for (const horse of horses.values()) {
    horse.ownerships = [];
    horse.earlierShares = normaliseField(
      'horse',
      'earlierShares',
      horse.earlierShares,
    );
  }
  for (const {horseId, ownerId, sharePercent} of listRecords(
    db,
    'ownerships',
  )) {
    horses.get(horseId)?.ownerships.push({ownerId, sharePercent});
  }
  return horses;
};

export const readOwners = db => byKey(listRecords(db, 'owners'), 'id');

export const readItems = db => byKey(listRecords(db, 'chargeItems'), 'code');

export const listsState = changeIn([
  'horses',
  'ownerships',
  'owners',
  'chargeItems',
]);

export const readBooks = untilChanged(
  db => ({
    horses: readHorses(db),
    owners: readOwners(db),
    items: readItems(db),
  }),
  listsState,
);

/** A program's date in another form comes up in every run, where it is held back. */
export const billingDateOf = ({date}) =>
  /^\d{4}-\d\d-\d\d$/.test(date) ? date : '';
