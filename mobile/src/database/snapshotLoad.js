import {COPY_TABLES} from './copyTables.js';
import {sortKeyOf} from './nameKeys.js';
import {countRows} from './rows.js';
import {countStaged, stagedList, withStagedShares} from './snapshotStage.js';

const differs = (columns, operator, before, after) =>
  columns.map(name => `${before}.${name} ${operator} ${after}.${name}`);

// Rows that are already right are not written, which is most of them on most days.
const upsertRows = (sql, {table, key, read, open, prices}, keepsPrices) => {
  const inserted = [key, ...open, ...prices];
  const updated = keepsPrices ? open : [...open, ...prices];
  const assignments = updated.map(name => `${name} = excluded.${name}`);
  if (updated.includes('name')) {
    assignments.push('sortKey = iif(name = excluded.name, sortKey, NULL)');
  }
  // OR ROLLBACK spares SQLite the journal for undoing this one statement.
  return sql.run(`
    INSERT OR ROLLBACK INTO ${table} (${inserted})
    SELECT ${inserted.map(read)} FROM ${stagedList(table)} WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${assignments}
    WHERE ${differs(updated, 'IS NOT', table, 'excluded').join(' OR ')}`);
};

const deleteMissingRows = (sql, {table, key, read}) =>
  sql.run(`
    DELETE FROM ${table} WHERE rowid NOT IN (
      SELECT held.rowid FROM ${stagedList(table)}
      CROSS JOIN ${table} AS held ON held.${key} = ${read(key)})`);

// A price counts only when both copies have it, since a Staff import has none.
const countChangedRows = async (
  sql,
  {table, compared, comparedPrices},
  work,
) => {
  const differences = [
    ...differs(compared, 'IS NOT', 'old', 'new'),
    ...differs(comparedPrices, '<>', 'old', 'new'),
  ];
  await sql.run('CREATE TEMP TABLE changedRows (row)');
  await sql.run(`CREATE TEMP TRIGGER noteChange AFTER UPDATE ON ${table}
    WHEN ${differences.join(' OR ')}
    BEGIN INSERT INTO changedRows VALUES (new.rowid); END`);
  await work();
  const changed = await countRows(sql, 'temp.changedRows');
  await sql.run('DROP TRIGGER temp.noteChange');
  await sql.run('DROP TABLE temp.changedRows');
  return changed;
};

// Building an index over a full table is quicker than growing it row by row.
const withoutIndexes = async (sql, table, work) => {
  const indexes = await sql.all(
    `SELECT name, sql AS definition FROM sqlite_schema
     WHERE type = 'index' AND tbl_name = ? AND sql NOT LIKE '% WHERE %'`,
    table,
  );
  for (const {name} of indexes) {
    await sql.run(`DROP INDEX ${name}`);
  }
  await work();
  for (const {definition} of indexes) {
    await sql.run(definition);
  }
};

const fillSortKeys = async (sql, table) => {
  const {names} = await sql.get(
    `SELECT json_group_array(json_array(rowid, name)) AS names
     FROM ${table} WHERE sortKey IS NULL`,
  );
  const keys = JSON.parse(names).map(([rowid, name]) => [
    rowid,
    sortKeyOf(name),
  ]);
  await sql.run(
    `UPDATE ${table} SET sortKey = value ->> 1
     FROM jsonb_each(?) WHERE ${table}.rowid = value ->> 0`,
    JSON.stringify(keys),
  );
};

const loadTable = async (sql, described, {hasPrices}) => {
  const {table} = described;
  const held = await countRows(sql, table);
  await deleteMissingRows(sql, described);
  const kept = await countRows(sql, table);
  const upsert = () =>
    upsertRows(sql, described, table === 'chargeItems' && !hasPrices);
  let changed = 0;
  if (kept > 0) {
    changed = await countChangedRows(sql, described, upsert);
  } else {
    await withoutIndexes(sql, table, upsert);
  }
  const total = await countRows(sql, table);
  if (total !== (await countStaged(sql, table))) {
    throw new Error(`An id is repeated in ${table}`);
  }
  return {total, added: total - kept, changed, removed: held - kept};
};

/** Makes the copy match the staged snapshot, and counts the differences by list. */
export const loadStagedSnapshot = async (sql, options) => {
  const lists = {};
  await withStagedShares(sql, async () => {
    for (const described of COPY_TABLES) {
      lists[described.table] = await loadTable(sql, described, options);
    }
  });
  await fillSortKeys(sql, 'horses');
  await fillSortKeys(sql, 'owners');
  return lists;
};

export const countCopy = async sql => {
  const lists = {};
  for (const {table} of COPY_TABLES) {
    lists[table] = {total: await countRows(sql, table)};
  }
  return lists;
};
