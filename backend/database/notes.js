import {listMailsOfNote} from './outbox.js';

export const findNote = (db, stableId, noteId) => {
  const row = db.get(
    'SELECT * FROM mailedNotes WHERE stableId = ? AND noteId = ?',
    stableId,
    noteId,
  );
  return (
    row && {
      ...row,
      letterhead: JSON.parse(row.letterhead),
      mediaIds: JSON.parse(row.mediaIds),
    }
  );
};

export const storeNote = (db, note) =>
  db.run(
    `REPLACE INTO mailedNotes VALUES (:stableId, :noteId, :sentAt, :sentBy,
       :horseName, :subject, :body, :fingerprint, :letterhead, :mediaIds, 0)`,
    {
      ...note,
      letterhead: JSON.stringify(note.letterhead),
      mediaIds: JSON.stringify(note.mediaIds),
    },
  );

export const switchToLinks = (db, {stableId, noteId}) =>
  db.run(
    'UPDATE mailedNotes SET usesLinks = 1 WHERE stableId = ? AND noteId = ?',
    stableId,
    noteId,
  );

export const countMailedNotes = (db, stableId) =>
  db.get(
    'SELECT count(*) AS count FROM mailedNotes WHERE stableId = ?',
    stableId,
  ).count;

/** Newest first, each with its `mails`. */
export const listMailedNotes = (db, stableId, {offset, limit}) =>
  db
    .all(
      'SELECT * FROM mailedNotes WHERE stableId = ? ORDER BY sentAt DESC, rowid DESC LIMIT ? OFFSET ?',
      stableId,
      limit,
      offset,
    )
    .map(note => ({...note, mails: listMailsOfNote(db, note)}));
