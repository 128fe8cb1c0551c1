export const insertMedia = (db, media) =>
  db.run(
    'INSERT INTO media VALUES (:id, :stableId, :fileName, :mimeType, :bytes, 1, :uploadedAt)',
    media,
  );

export const findMedia = (db, stableId, id) =>
  db.get('SELECT * FROM media WHERE stableId = ? AND id = ?', stableId, id);

export const findMediaByFileName = (db, fileName) =>
  db.get('SELECT * FROM media WHERE fileName = ?', fileName);

export const listMediaFileNames = db =>
  db.all('SELECT fileName FROM media').map(row => row.fileName);

export const listUncleanMedia = db =>
  db.all('SELECT stableId, id FROM media WHERE NOT isClean');

export const sumMediaBytes = (db, stableId) =>
  db.get('SELECT total(bytes) AS bytes FROM media WHERE stableId = ?', stableId)
    .bytes;

export const markClean = (db, media) =>
  db.run(
    'UPDATE media SET isClean = 1, mimeType = :mimeType, bytes = :bytes WHERE id = :id',
    media,
  );

/** Says whether the stable has such a clean file. */
export const markTaken = (db, stableId, id) =>
  db.run(
    'UPDATE media SET untakenSince = NULL WHERE stableId = ? AND id = ? AND isClean',
    stableId,
    id,
  ).changes > 0;

/** Gives the names of their files. */
export const deleteUntakenMedia = (db, before) =>
  db
    .all('DELETE FROM media WHERE untakenSince < ? RETURNING fileName', before)
    .map(row => row.fileName);

/** Says whether there was such a file that no note had taken. */
export const forgetUntakenFile = (db, fileName) =>
  db.run(
    'DELETE FROM media WHERE fileName = ? AND untakenSince IS NOT NULL',
    fileName,
  ).changes > 0;
