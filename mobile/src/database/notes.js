import {deleteRow, insertRow, updateRow} from './rows.js';
import {nextRevision} from './syncMeta.js';
import {DAY_MS} from '../../../contract/limits.js';

/** How long a note's media stays on the phone after the relay's last word on it. */
export const MEDIA_KEPT_DAYS = 7;

const JSON_COLUMNS = [
  'recipients',
  'unticked',
  'recipientChange',
  'delivered',
  'waiting',
  'refused',
  'failure',
];

const IS_CURRENT = '(settledAt IS NULL OR settledAt > ?)';
const currentSince = () =>
  new Date(Date.now() - MEDIA_KEPT_DAYS * DAY_MS).toISOString();

export const selectNotes = async (sql, clauses, ...params) => {
  const rows = await sql.all(`SELECT * FROM notes ${clauses}`, ...params);
  return rows.map(row => ({
    ...row,
    ...Object.fromEntries(
      JSON_COLUMNS.map(name => [name, JSON.parse(row[name])]),
    ),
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

/** A note that has failed for good counts until it is sent again or its media goes. */
export const listUnsentNotes = sql =>
  selectNotes(
    sql,
    `WHERE state <> 'sent' AND ${IS_CURRENT} AND NOT (state = 'failed' AND id IN
       (SELECT copyOf FROM notes WHERE copyOf IS NOT NULL AND state <> 'draft'))
     ORDER BY revision`,
    currentSince(),
  );

/** The media of the notes that still need theirs, and of those that no longer do. */
export const listNoteFiles = sql =>
  sql.all(
    `SELECT mediaFile, audioFile, ${IS_CURRENT} AS isNeeded FROM notes
     WHERE coalesce(mediaFile, audioFile) IS NOT NULL`,
    currentSince(),
  );

export const listNotesIn = (sql, state) =>
  selectNotes(sql, 'WHERE state = ? ORDER BY revision', state);

export const insertNote = async (sql, values) =>
  insertRow(sql, 'notes', {...values, revision: await nextRevision(sql)});

export const updateNote = async (sql, id, changes) =>
  updateRow(sql, 'notes', id, {...changes, revision: await nextRevision(sql)});

export const deleteNote = (sql, id) => deleteRow(sql, 'notes', id);
