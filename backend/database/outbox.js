export const insertMail = (db, mail) =>
  db.run(
    `INSERT OR IGNORE INTO outbox (stableId, noteId, address, state, refusal, queuedAt)
     VALUES (:stableId, :noteId, :address, :state, :refusal, :queuedAt)`,
    mail,
  );

export const updateMail = (db, mail) =>
  db.run(
    `UPDATE outbox SET state = :state, refusal = :refusal, dueAt = :dueAt,
       tries = :tries, isInDoubt = :isInDoubt WHERE id = :id`,
    mail,
  );

export const listMailsOfNote = (db, {stableId, noteId}) =>
  db.all(
    'SELECT * FROM outbox WHERE stableId = ? AND noteId = ? ORDER BY id',
    stableId,
    noteId,
  );

export const listMailsUnderWay = db =>
  db.all("SELECT * FROM outbox WHERE state = 'sending'");

export const countMailsSince = (db, stableId, time) =>
  db.get(
    'SELECT count(*) AS count FROM outbox WHERE stableId = ? AND queuedAt > ?',
    stableId,
    time,
  ).count;

/** The mail that is due longest, of the first stable after this one that has any. */
export const findDueMail = (db, afterStableId, now) =>
  db.get(
    `SELECT * FROM outbox INDEXED BY waitingMail
     WHERE state = 'waiting' AND stableId > ? AND dueAt <= ?
     ORDER BY stableId, dueAt LIMIT 1`,
    afterStableId,
    now,
  );

export const findNextDueTime = db =>
  db.get(
    "SELECT min(dueAt) AS time FROM outbox INDEXED BY waitingMail WHERE state = 'waiting'",
  ).time;
