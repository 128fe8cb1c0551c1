import {SHEETS, downloadFields} from './lists.js';
import {unambiguousDigits} from './numbers.js';
import {readBooks, sortedBy} from '../books.js';
import {toCsv} from '../csv.js';
import {createCellWriter, csvOpening} from '../csvPieces.js';

export const downloadCell = value => {
  if (Array.isArray(value)) {
    return value.join('; ');
  }
  return typeof value === 'number' ? unambiguousDigits(value) : value ?? '';
};

const cellsOf = (fields, record) =>
  fields.map(field => downloadCell(record[field]));

const csvOf = (list, fields, records) =>
  toCsv([
    fields.map(field => SHEETS[list].columns[field].label),
    ...records.map(record => cellsOf(fields, record)),
  ]);

// Each of a horse's owners has a row, and they differ only from the Owner column on.
const writeHorses = ({horses, owners}, fields) => {
  const ownFields = fields.slice(0, fields.indexOf('owner'));
  const shareFields = fields.slice(ownFields.length);
  const cellOf = createCellWriter();
  const endOf = ({id}, {ownerId, sharePercent: share}) => {
    const values = {owner: owners.get(ownerId)?.name, share, id, ownerId};
    return cellsOf(shareFields, values).map(cellOf).join();
  };
  const rowsOf = horse => {
    const opening = csvOpening(cellsOf(ownFields, horse));
    return (horse.ownerships.length > 0 ? horse.ownerships : [{}])
      .map(share => `${opening}${endOf(horse, share)}\r\n`)
      .join('');
  };
  return Buffer.from(
    csvOf('horses', fields, []) +
      sortedBy(horses.values(), 'name').map(rowsOf).join(''),
  );
};

const WRITERS = {
  horses: writeHorses,
  owners: ({owners}, fields) =>
    Buffer.from(csvOf('owners', fields, sortedBy(owners.values(), 'name'))),
  items: ({items}, fields) =>
    Buffer.from(csvOf('items', fields, sortedBy(items.values(), 'code'))),
};

/** A list as the bytes of a CSV file that loads back unchanged. */
export const writeSheet = (db, list) =>
  db.read(() => WRITERS[list](readBooks(db), downloadFields(list)));

/** Headings alone: a row of examples would be loaded by whoever forgot to delete it. */
export const writeTemplate = list =>
  csvOf(
    list,
    downloadFields(list).filter(field => field !== 'id' && field !== 'ownerId'),
    [],
  );
