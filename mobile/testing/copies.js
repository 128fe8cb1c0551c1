import {importedPhone} from './testPhone.js';
import {OPEN_FIELDS} from '../../contract/fields.js';
import {RECORDS} from '../../contract/records.js';
import {selectCharges} from '../src/database/charges.js';
import {COPY_TABLES} from '../src/database/copyTables.js';
import {recordOfRow} from '../src/database/recordRows.js';
import {sessionOf} from '../src/services/runtime.js';

/** The office's records as a phone holds them, by list and in the order of their keys. */
export const readCopy = ({sqlite}, {hasPrices}) =>
  Object.fromEntries(
    COPY_TABLES.map(({kind, table, key, isTracked}) => {
      const columns = [
        ...(hasPrices ? Object.keys(RECORDS[kind].fields) : OPEN_FIELDS[kind]),
        ...(isTracked ? ['sortKey'] : []),
      ];
      const rows = sqlite
        .prepare(`SELECT ${columns} FROM ${table} ORDER BY ${key}`)
        .all();
      return [table, rows.map(row => ({...row, ...recordOfRow(kind, row)}))];
    }),
  );

/** A phone's copy, and that of a first import by the same role on a new phone. */
export const besideFirstImport = async (relay, stable, device) => {
  const {role} = sessionOf(device.runtime);
  const fresh = await importedPhone(relay, stable, role);
  const copies = [device, fresh].map(held =>
    readCopy(held, {hasPrices: role === 'admin'}),
  );
  fresh.sqlite.close();
  return copies;
};

/** Last entered first. */
export const listEnteredCharges = sql =>
  selectCharges(sql, 'WHERE entryNumber IS NOT NULL ORDER BY entryNumber DESC');
