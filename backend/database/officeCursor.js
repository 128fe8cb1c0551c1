export const collectedThrough = db =>
  db.get('SELECT collectedThrough FROM office').collectedThrough;

export const raiseCollectedThrough = (db, sequence) =>
  db.run(
    'UPDATE office SET collectedThrough = :sequence WHERE collectedThrough < :sequence',
    {sequence},
  );

export const findFirstUncollected = db =>
  db.get(
    `SELECT sequence FROM exports, office
     WHERE sequence > collectedThrough AND standing = 'offered' ORDER BY sequence LIMIT 1`,
  )?.sequence;

/** Remembers a cursor unless it is one of this relay's sequences. Says whether it is new. */
export const rememberIfLost = (db, cursor) =>
  db.run(
    `INSERT OR IGNORE INTO lostCursors
     SELECT :cursor, lastKept FROM (
       SELECT coalesce(max(sequence), 0) AS lastKept FROM exports WHERE sequence <= :cursor)
     WHERE lastKept < :cursor`,
    {cursor},
  ).changes > 0;

export const listLostCursors = db =>
  db.all('SELECT cursor FROM lostCursors').map(({cursor}) => cursor);

const coversSequence = sequence =>
  `EXISTS (SELECT 1 FROM lostCursors WHERE lastKept < ${sequence} AND ${sequence} <= cursor)`;

export const wasCollectedBeforeRestore = (db, firstSequence) =>
  Boolean(
    db.get(`SELECT 1 WHERE ${coversSequence(':firstSequence')}`, {
      firstSequence,
    }),
  );

/**
 * Presumes that the office has the uncollected exports that a lost cursor covers:
 * the backup's own, which it would pass over, and the resends.
 */
export const presumeCovered = (db, cursor) =>
  db.run(
    `UPDATE exports SET standing = 'presumed',
       firstSequence = coalesce(firstSequence, sequence),
       firstFollows = coalesce(firstFollows, result ->> 'follows')
     WHERE sequence > (SELECT collectedThrough FROM office) AND standing = 'offered'
       AND (sequence <= ? OR ${coversSequence('firstSequence')})`,
    cursor,
  );
