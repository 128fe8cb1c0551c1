import {updateRow} from './rows.js';

// What becomes of owners whom the office has never had.

// A new owner's id is a UUID, so finding it in a horse's JSON is as good as parsing that.
const namesOwner = (...columns) =>
  `(${columns
    .map(column => `instr(horses.${column}, json_quote(owners.id))`)
    .join(' OR ')})`;
const REFERS_TO_OWNER = namesOwner('ownerships', 'earlierShares', 'previous');

/** Whether any horse names a new owner: in its shares, its earlier shares or what an undo would bring back. */
export const isNewOwnerReferredTo = async (sql, id) =>
  Boolean(
    await sql.get(
      `SELECT 1 FROM owners, horses WHERE owners.id = ? AND ${REFERS_TO_OWNER}`,
      id,
    ),
  );

export const markCreatedFor = (sql, ownerId, horseId) =>
  updateRow(sql, 'owners', ownerId, {createdForHorse: horseId});

/**
 * The owners who go when a horse is undone or removed: made in a horse's form,
 * and of no use to any other. One added on the owner list always stays.
 */
export const listOwnersLeftOver = (sql, horseId) =>
  sql.all(
    `SELECT id, name FROM owners
     WHERE changeState <> 'clean' AND changeState = 'new' AND NOT isSealed
       AND createdForHorse IS NOT NULL
       AND (createdForHorse = ? OR EXISTS
         (SELECT 1 FROM horses WHERE horses.id = ? AND ${REFERS_TO_OWNER}))
       AND NOT EXISTS (SELECT 1 FROM horses
         WHERE iif(horses.id = ?, ${namesOwner(
           'previous',
         )}, ${REFERS_TO_OWNER}))
     ORDER BY revision`,
    horseId,
    horseId,
    horseId,
  );
