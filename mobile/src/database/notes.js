import {deleteRow, insertRow, updateRow} from './rows.js';
import {nextRevision} from './syncMeta.js';

export const selectNotes = async (sql, clauses, ...params) => {
  const rows = await sql.all(`SELECT * FROM notes ${clauses}`, ...params);
  return rows.map(row => ({
    ...row,
    recipients: JSON.parse(row.recipients),
    refused: JSON.parse(row.refused),
    failure: JSON.parse(row.failure),
  }));
};

export const findNote = async (sql, id) =>
  (await selectNotes(sql, 'WHERE id = ?', id))[0] ?? null;

/** By horse, the one with the latest note first. */
export const listNotes = sql =>
  selectNotes(
    sql,
    'ORDER BY max(rowid) OVER (PARTITION BY horseId) DESC, rowid DESC',
  );

export const listNotesOfHorse = (sql, horseId) =>
  selectNotes(sql, 'WHERE horseId = ? ORDER BY rowid DESC', horseId);

export const listUnsentNotes = sql =>
  selectNotes(sql, "WHERE state <> 'sent' ORDER BY revision");

export const listNotesIn = (sql, state) =>
  selectNotes(sql, 'WHERE state = ? ORDER BY revision', state);

export const insertNote = async (sql, values) =>
  insertRow(sql, 'notes', {...values, revision: await nextRevision(sql)});

export const updateNote = async (sql, id, changes) =>
  updateRow(sql, 'notes', id, {...changes, revision: await nextRevision(sql)});

export const deleteNote = (sql, id) => deleteRow(sql, 'notes', id);
