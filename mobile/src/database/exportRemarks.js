import {findCharge} from './charges.js';
import {findEditable} from './editables.js';
import {findNote} from './notes.js';
import {countRows, insertRow} from './rows.js';
import {withOwnerNames} from './shareNames.js';
import {pickFields} from '../../../contract/fields.js';

// What an export overwrote or was warned of stays here until a user has read
// it, since the app may be closed before the result shows.

const FIND_ENTRY = {charge: findCharge, note: findNote};

const ENTRY_FIELDS = [
  'horseName',
  'itemCode',
  'itemName',
  'fromDate',
  'date',
  'batchId',
];

// The names are stored with the remark, since the next import may take their records away.
const withNames = async (sql, remark) => {
  const entry = await FIND_ENTRY[remark.kind]?.(sql, remark.id);
  const owners = [];
  for (const {id, name} of remark.owners ?? []) {
    owners.push({
      id,
      name: name ?? (await findEditable(sql, 'owner', id))?.name,
    });
  }
  return {
    ...remark,
    ...(entry && pickFields(entry, ENTRY_FIELDS)),
    owners,
  };
};

export const addExportRemarks = async (sql, remarks) => {
  for (const remark of remarks) {
    await insertRow(sql, 'exportRemarks', {
      remark: await withNames(sql, remark),
    });
  }
};

export const listExportRemarks = async sql => {
  const rows = await sql.all('SELECT rowid, remark FROM exportRemarks');
  const remarks = [];
  for (const row of rows) {
    const {lost, kept, ...remark} = JSON.parse(row.remark);
    remarks.push({
      ...remark,
      number: row.rowid,
      lost: await withOwnerNames(sql, remark.field, lost, remark.owners),
      kept: await withOwnerNames(sql, remark.field, kept, remark.owners),
    });
  }
  return remarks;
};

export const countExportRemarks = sql => countRows(sql, 'exportRemarks');

export const deleteExportRemarks = (sql, throughNumber) =>
  sql.run('DELETE FROM exportRemarks WHERE rowid <= ?', throughNumber);
