import {IS_OF_HORSE} from './charges.js';
import {SEARCH_KEY} from './nameKeys.js';
import {countRows} from './rows.js';
import {normaliseField} from '../../../contract/fieldTypes.js';

export const IS_ACTIVE = "lower(trim(status)) = 'active'";

export const HAS_NAMESAKE = `EXISTS (SELECT 1 FROM horses AS namesake
  WHERE namesake.sortKey = horses.sortKey AND namesake.rowid <> horses.rowid)`;

// One JSON text crosses from SQLite much faster than thousands of rows.
const mapOwnersByRow = async sql => {
  const {owners} = await sql.get(
    `SELECT json_group_object(rowid, json_object('name', name, 'sortKey', sortKey))
       AS owners FROM owners`,
  );
  return JSON.parse(owners);
};

/**
 * Every horse by name, with what the list shows and searches. `owners` are in
 * the order of the horse's page, and undefined where the office has removed one.
 */
export const listHorses = async sql => {
  const ownersByRow = await mapOwnersByRow(sql);
  const rows = await sql.all(`
    SELECT id, name, ${SEARCH_KEY} AS searchKey, foalYear, sex, sire, dam,
      location, status, balance, changeState, ${HAS_NAMESAKE} AS hasNamesake,
      (SELECT json_group_array(owners.rowid
          ORDER BY value ->> 'sharePercent' DESC, owners.sortKey)
        FROM json_each(ownerships)
        LEFT JOIN owners ON owners.id = value ->> 'ownerId') AS owners
    FROM horses ORDER BY sortKey, rowid`);
  return rows.map(row => {
    const owners = JSON.parse(row.owners).map(rowid => ownersByRow[rowid]);
    return Object.assign(row, {
      foalYear: normaliseField('horse', 'foalYear', row.foalYear),
      sex: normaliseField('horse', 'sex', row.sex),
      status: normaliseField('horse', 'status', row.status),
      owners,
      ownerCount: owners.length,
      mainOwner: owners[0]?.name,
    });
  });
};

export const listHorseNames = sql =>
  sql.all(`SELECT id, name, ${SEARCH_KEY} AS searchKey, dam, location,
      ${IS_ACTIVE} AS isActive,
      count(*) OVER (PARTITION BY sortKey) > 1 AS hasNamesake
    FROM horses ORDER BY isActive DESC, sortKey`);

export const countActiveHorses = sql => countRows(sql, 'horses', IS_ACTIVE);

/** Largest first. The name is null where the office has removed the owner. */
export const listSharesOfHorse = (sql, horseId) =>
  sql.all(
    `SELECT ownerId, sharePercent, name FROM ownerships
     LEFT JOIN owners ON owners.id = ownerId
     WHERE horseId = ? ORDER BY sharePercent DESC, sortKey`,
    horseId,
  );

export const isHorseReferredTo = async (sql, id) =>
  Boolean(
    await sql.get(
      `SELECT 1 FROM charges WHERE ${IS_OF_HORSE}
       UNION ALL SELECT 1 FROM notes WHERE horseId = ? LIMIT 1`,
      id,
      id,
      id,
    ),
  );
