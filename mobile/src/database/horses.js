import {IS_OF_HORSE} from './charges.js';
import {SEARCH_KEY} from './nameKeys.js';
import {countRows} from './rows.js';
import {normaliseField} from '../../../contract/fieldTypes.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';

const IS_ACTIVE = "lower(trim(status)) = 'active'";

const asListed = row =>
  Object.assign(row, {
    foalYear: normaliseField('horse', 'foalYear', row.foalYear),
    sex: normaliseField('horse', 'sex', row.sex),
    status: normaliseField('horse', 'status', row.status),
  });

/** Every horse by name, with what a row of the list shows. */
export const listHorses = async sql => {
  const rows = await sql.all(`
    SELECT id, name, ${SEARCH_KEY}, foalYear, sex, location, status, balance,
      changeState, json_array_length(ownerships) AS ownerCount,
      (SELECT owners.name FROM json_each(ownerships)
        JOIN owners ON owners.id = value ->> 'ownerId'
        ORDER BY value ->> 'sharePercent' DESC, owners.sortKey LIMIT 1) AS mainOwner,
      CASE WHEN EXISTS (SELECT 1 FROM horses AS namesake
        WHERE namesake.sortKey = horses.sortKey AND namesake.rowid <> horses.rowid)
        THEN dam END AS namesakeDam
    FROM horses ORDER BY sortKey, rowid`);
  return rows.map(asListed);
};

export const listHorseNames = sql =>
  sql.all(`SELECT id, name, ${SEARCH_KEY}, dam, location,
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

export const hasOtherHorseNamed = async (sql, name, id) =>
  Boolean(
    await sql.get(
      `SELECT 1 FROM horses
       WHERE sortKey = ? AND (sortKey <> '' OR name = ?) AND id IS NOT ?`,
      sortKeyOf(name),
      name,
      id ?? null,
    ),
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
