import {withOwnerNames} from './owners.js';
import {countRows, insertRow} from './rows.js';

// What an export overwrote or was warned of stays here until a user has read
// it, since the app may be closed before the result shows.

export const addExportRemarks = async (sql, remarks) => {
  for (const remark of remarks) {
    await insertRow(sql, 'exportRemarks', {remark});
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
      lost: await withOwnerNames(sql, remark.field, lost),
      kept: await withOwnerNames(sql, remark.field, kept),
    });
  }
  return remarks;
};

export const countExportRemarks = sql => countRows(sql, 'exportRemarks');

export const deleteExportRemarks = (sql, throughNumber) =>
  sql.run('DELETE FROM exportRemarks WHERE rowid <= ?', throughNumber);
