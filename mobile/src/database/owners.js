import {asEditable} from './editables.js';
import {HAS_NAMESAKE, IS_ACTIVE} from './horses.js';
import {SEARCH_KEY} from './nameKeys.js';
import {recordOfRow} from './recordRows.js';
import {countRows} from './rows.js';

export const listOwners = sql =>
  sql.all(`SELECT id, name, ${SEARCH_KEY} AS searchKey, phone, email, balance, changeState
    FROM owners ORDER BY sortKey, rowid`);

export const countOwners = sql => countRows(sql, 'owners');

/** Those in training first. */
export const listHorsesOfOwner = async (sql, ownerId) => {
  const rows = await sql.all(
    `SELECT horses.id, name, status, leftOn, dam, foalYear, location,
       ${HAS_NAMESAKE} AS hasNamesake, value ->> 'sharePercent' AS sharePercent
     FROM horses, json_each(ownerships)
     WHERE value ->> 'ownerId' = ? ORDER BY ${IS_ACTIVE} DESC, sortKey`,
    ownerId,
  );
  return rows.map(row => ({...row, ...recordOfRow('horse', row)}));
};

export const listOwnersOfHorse = async (sql, horseId) => {
  const rows = await sql.all(
    `SELECT owners.* FROM ownerships JOIN owners ON owners.id = ownerId
     WHERE horseId = ? ORDER BY sharePercent DESC, sortKey`,
    horseId,
  );
  return rows.map(row => asEditable('owner', row));
};
