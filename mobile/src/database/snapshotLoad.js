import {COPY_TABLES, differIn} from './copyTables.js';
import {watchingChanges} from './importChanges.js';
import {IS_PENDING} from './pending.js';
import {countRows} from './rows.js';
import {updatePrices} from './snapshotPrices.js';
import {countStaged, stagedList, withStagedShares} from './snapshotStage.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';

// OR ROLLBACK spares SQLite the journal for undoing this one statement.
const insertStaged = ({table, key, read, open, prices}) => {
  const columns = [key, ...open, ...prices];
  return `INSERT OR ROLLBACK INTO ${table} (${columns})
    SELECT ${columns.map(read)} FROM ${stagedList(table)}`;
};

const writeStaged = (sql, {kind}, statement) =>
  kind === 'horse'
    ? withStagedShares(sql, () => sql.run(statement))
    : sql.run(statement);

// Rows that are already right are not written. Staff's have no prices, and keep those held.
const upsertRows = (sql, described, hasPrices) => {
  const {table, key, open, prices, compared} = described;
  const updated = hasPrices ? [...open, ...prices] : open;
  const assignments = updated.map(name => `${name} = excluded.${name}`);
  if (!hasPrices && described.arePricesDerived) {
    const hasChanged = differIn(compared, table, 'excluded');
    assignments.push(
      ...prices.map(name => `${name} = iif(${hasChanged}, NULL, ${name})`),
    );
  }
  if (described.isTracked) {
    assignments.push('sortKey = iif(name = excluded.name, sortKey, NULL)');
  }
  return writeStaged(
    sql,
    described,
    `${insertStaged(described)} WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${assignments}
    WHERE ${differIn(updated, table, 'excluded')}`,
  );
};

const deleteGoneRows = (sql, {table, key, read}, isWhole) =>
  sql.run(
    isWhole
      ? `DELETE FROM ${table} WHERE rowid NOT IN (
           SELECT held.rowid FROM ${stagedList(table)}
           CROSS JOIN ${table} AS held ON held.${key} = ${read(key)})`
      : `DELETE FROM ${table}
         WHERE ${key} IN (SELECT value FROM ${stagedList(`removed.${table}`)})`,
  );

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

const fillSortKeys = async (sql, {table, isTracked}) => {
  if (!isTracked) {
    return;
  }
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

const loadFirstRows = async (sql, described) => {
  const {table} = described;
  await withoutIndexes(sql, table, async () => {
    await writeStaged(sql, described, insertStaged(described));
    await fillSortKeys(sql, described);
  });
  const total = await countRows(sql, table);
  return {total, added: total};
};

const loadChangedRows = async (
  sql,
  described,
  {isWhole, hasItems, hasPrices},
) => {
  const {table} = described;
  const held = await countRows(sql, table);
  const mayRemove = isWhole || hasItems(`removed.${table}`);
  const takePrices = () =>
    hasItems(`prices.${table}`) &&
    updatePrices(sql, described, `prices.${table}`);
  // A new balance, which is all that most days bring a horse, counts as no change.
  const mayChange =
    hasItems(table) || (!described.isTracked && hasItems(`prices.${table}`));
  if (!mayRemove && !mayChange) {
    await takePrices();
    return {total: held};
  }

  let kept = held;
  const changes = await watchingChanges(sql, described, async () => {
    if (mayRemove) {
      await deleteGoneRows(sql, described, isWhole);
      kept = await countRows(sql, table);
    }
    await upsertRows(sql, described, hasPrices);
    await takePrices();
  });
  if (hasItems(table)) {
    await fillSortKeys(sql, described);
  }
  const total = await countRows(sql, table);
  if (isWhole && total !== (await countStaged(sql, table))) {
    throw new Error(`An id is repeated in ${table}`);
  }
  return {total, added: total - kept, removed: held - kept, ...changes};
};

// Those still unexported wait for an Admin. They are no part of the office's copy.
const withoutUnexportedCharges = async (sql, work) => {
  const unexported = `FROM charges WHERE ${IS_PENDING.charges}`;
  if (!(await sql.get(`SELECT 1 ${unexported}`))) {
    return work();
  }
  await sql.run(`CREATE TEMP TABLE unexported AS SELECT * ${unexported}`);
  await sql.run(`DELETE ${unexported}`);
  await work();
  await sql.run('INSERT OR IGNORE INTO charges SELECT * FROM temp.unexported');
  await sql.run('DROP TABLE temp.unexported');
};

/**
 * Brings the copy up to the staged answer, a whole snapshot or its changes, and
 * counts the differences by list. `staged` is its head, with `hasPrices` and `isFirst`.
 */
export const loadStagedSnapshot = async (sql, staged) => {
  const lists = {};
  const loadTables = async () => {
    for (const described of COPY_TABLES) {
      const {table} = described;
      const isEmpty = staged.isFirst && (await countRows(sql, table)) === 0;
      const load = isEmpty ? loadFirstRows : loadChangedRows;
      lists[table] = {
        ...{added: 0, changed: 0, removed: 0, named: []},
        ...(await load(sql, described, staged)),
      };
    }
  };
  await withoutUnexportedCharges(sql, loadTables);
  return lists;
};
