import {SHEETS, downloadFields} from './lists.js';
import {unambiguousDigits} from './numbers.js';
import {readHorses, readItems, readOwners, sortedBy} from '../books.js';
import {toCsv} from '../csv.js';

export const downloadCell = value => {
  if (Array.isArray(value)) {
    return value.join('; ');
  }
  return typeof value === 'number' ? unambiguousDigits(value) : value ?? '';
};

const horseRows = db => {
  const owners = readOwners(db);
  return sortedBy(readHorses(db).values(), 'name').flatMap(horse =>
    horse.ownerships.length === 0
      ? horse
      : horse.ownerships.map(({ownerId, sharePercent}) => ({
          ...horse,
          ownerId,
          owner: owners.get(ownerId)?.name,
          share: sharePercent,
        })),
  );
};

const ROWS = {
  horses: horseRows,
  owners: db => sortedBy(readOwners(db).values(), 'name'),
  items: db => sortedBy(readItems(db).values(), 'code'),
};

const csvOf = (list, fields, records) =>
  toCsv([
    fields.map(field => SHEETS[list].columns[field].label),
    ...records.map(record => fields.map(field => downloadCell(record[field]))),
  ]);

/** A list as CSV that loads back unchanged. */
export const writeSheet = (db, list) =>
  csvOf(
    list,
    downloadFields(list),
    db.read(() => ROWS[list](db)),
  );

/** Headings alone: a row of examples would be loaded by whoever forgot to delete it. */
export const writeTemplate = list =>
  csvOf(
    list,
    downloadFields(list).filter(field => field !== 'id' && field !== 'ownerId'),
    [],
  );
