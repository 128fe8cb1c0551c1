export const insertMedia = (db, media) =>
  db.run(
    'INSERT INTO media VALUES (:id, :stableId, :fileName, :mimeType, :bytes)',
    media,
  );

export const findMedia = (db, stableId, id) =>
  db.get('SELECT * FROM media WHERE stableId = ? AND id = ?', stableId, id);

export const findMediaByFileName = (db, fileName) =>
  db.get('SELECT * FROM media WHERE fileName = ?', fileName);

export const listMediaFileNames = db =>
  db.all('SELECT fileName FROM media').map(row => row.fileName);

export const listDeliveredAddresses = (db, stableId, noteId) =>
  db
    .all(
      'SELECT address FROM deliveries WHERE stableId = ? AND noteId = ?',
      stableId,
      noteId,
    )
    .map(row => row.address);

export const countDeliveriesSince = (db, stableId, time) =>
  db.get(
    'SELECT count(*) AS count FROM deliveries WHERE stableId = ? AND sentAt > ?',
    stableId,
    time,
  ).count;

export const insertDelivery = (db, delivery) =>
  db.run(
    'INSERT INTO deliveries VALUES (:stableId, :noteId, :address, :sentAt)',
    delivery,
  );

/** A retry leaves the note as it was first mailed. */
export const insertMailedNote = (db, note) =>
  db.run(
    `INSERT OR IGNORE INTO mailedNotes
     VALUES (:stableId, :noteId, :sentAt, :sentBy, :horseName, :subject, :body)`,
    note,
  );

export const countMailedNotes = (db, stableId) =>
  db.get(
    'SELECT count(*) AS count FROM mailedNotes WHERE stableId = ?',
    stableId,
  ).count;

/** Newest first, each with the `addresses` that have it. */
export const listMailedNotes = (db, stableId, {offset, limit}) =>
  db
    .all(
      'SELECT * FROM mailedNotes WHERE stableId = ? ORDER BY sentAt DESC, rowid DESC LIMIT ? OFFSET ?',
      stableId,
      limit,
      offset,
    )
    .map(note => ({
      ...note,
      addresses: listDeliveredAddresses(db, stableId, note.noteId),
    }));
