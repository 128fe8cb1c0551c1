import {asEditable} from './editables.js';
import {SEARCH_KEY} from './nameKeys.js';
import {countRows} from './rows.js';

export const listOwners = sql =>
  sql.all(`SELECT id, name, ${SEARCH_KEY}, phone, email, balance, changeState
    FROM owners ORDER BY sortKey, rowid`);

export const countOwners = sql => countRows(sql, 'owners');

export const listHorsesOfOwner = (sql, ownerId) =>
  sql.all(
    `SELECT horses.id, name, value ->> 'sharePercent' AS sharePercent
     FROM horses, json_each(ownerships)
     WHERE value ->> 'ownerId' = ? ORDER BY sortKey`,
    ownerId,
  );

export const listOwnersOfHorse = async (sql, horseId) => {
  const rows = await sql.all(
    `SELECT owners.* FROM ownerships JOIN owners ON owners.id = ownerId
     WHERE horseId = ? ORDER BY sharePercent DESC, sortKey`,
    horseId,
  );
  return rows.map(row => asEditable('owner', row));
};

/**
 * A field's value for display: if it is a horse's shares, each gets its owner's
 * name, from the copy or else from `otherOwners`.
 */
export const withOwnerNames = async (sql, field, value, otherOwners = []) => {
  if (field !== 'ownerships') {
    return value;
  }
  const shares = await sql.all(
    `SELECT value ->> 'ownerId' AS ownerId, name, value ->> 'sharePercent' AS sharePercent
     FROM json_each(?) LEFT JOIN owners ON owners.id = ownerId
     ORDER BY sharePercent DESC, sortKey`,
    JSON.stringify(value),
  );
  return shares.map(share => ({
    ...share,
    name: share.name ?? otherOwners.find(({id}) => id === share.ownerId)?.name,
  }));
};
