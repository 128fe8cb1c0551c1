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
