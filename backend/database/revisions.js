/** `isOpen` says that it changed something that Staff can see. Gives `{number, token}`. */
export const addRevision = (db, {isOpen, isPublish}) =>
  db.get(
    `INSERT INTO revisions (createdAt, isOpen, isPublish) VALUES (?, ?, ?)
     RETURNING number, token`,
    Date.now(),
    Number(isOpen),
    Number(isPublish),
  );

export const latestRevision = db =>
  db.get('SELECT number, token FROM revisions ORDER BY number DESC LIMIT 1');

export const latestOpenRevision = db =>
  db.get(
    'SELECT number, token FROM revisions WHERE isOpen ORDER BY number DESC LIMIT 1',
  );

export const findRevisionNumber = (db, token = '') =>
  db.get('SELECT number FROM revisions WHERE token = ?', token)?.number;

export const listRevisionsAfter = (db, number) =>
  db.all('SELECT * FROM revisions WHERE number > ?', number);

/** Forgets the revisions that were already outdated at `time`, and what was removed by then. */
export const forgetHistoryBefore = (db, time) => {
  const {oldest} = db.get(
    'SELECT max(number) AS oldest FROM revisions WHERE isOpen AND createdAt < ?',
    time,
  );
  if (db.run('DELETE FROM revisions WHERE number < ?', oldest).changes > 0) {
    db.run('DELETE FROM records WHERE open IS NULL AND changedAt <= ?', oldest);
  }
};
