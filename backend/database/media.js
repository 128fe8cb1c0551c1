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
