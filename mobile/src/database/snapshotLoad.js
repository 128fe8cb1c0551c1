import {sortKeyOf} from './nameKeys.js';
import {countRows} from './rows.js';
import {countStaged, field, stagedList} from './snapshotStage.js';

const fromFields = (read, ...names) =>
  Object.fromEntries(names.map(name => [name, read(name)]));

const SHARES_OF_HORSE = `(
  SELECT json_group_array(json_object('ownerId', ownerId, 'sharePercent', sharePercent))
  FROM temp.shares WHERE horseId = ${field.id('id')})`;

// A difference in `compared` makes a row "changed"; one in `carried` does not.
// A price counts only when both copies have it, since a Staff import has none.
const TABLES = {
  horses: {
    key: 'id',
    compared: {
      ...fromFields(
        field.text,
        'name',
        'sex',
        'colour',
        'sire',
        'dam',
        'location',
        'status',
      ),
      foalYear: `nullif(${field.plain('foalYear')}, '')`,
      ownerships: SHARES_OF_HORSE,
    },
    carried: {
      ...fromFields(field.plain, 'remoteId', 'updatedAt'),
      balance: field.number('balance'),
    },
  },
  owners: {
    key: 'id',
    compared: {
      ...fromFields(
        field.text,
        'name',
        'phone',
        'email',
        'address1',
        'address2',
      ),
      noteEmails: field.list('noteEmails'),
    },
    carried: {
      ...fromFields(field.plain, 'remoteId', 'updatedAt'),
      balance: field.number('balance'),
    },
  },
  chargeItems: {
    key: 'code',
    compared: fromFields(field.text, 'description'),
    prices: fromFields(field.number, 'defaultRate'),
  },
  charges: {
    key: 'id',
    compared: {
      ...fromFields(field.plain, 'horseId', 'itemCode', 'date'),
      quantity: field.number('quantity'),
      description: field.text('description'),
    },
    prices: fromFields(field.number, 'rate', 'amount'),
  },
};

const differs = (columns, operator, before, after) =>
  Object.keys(columns).map(
    name => `${before}.${name} ${operator} ${after}.${name}`,
  );

// Rows that are already right are not written, which is most of them on most days.
const upsertRows = (sql, table, keepsPrices) => {
  const {key, compared, carried, prices} = TABLES[table];
  const inserted = {...compared, ...carried, ...prices};
  const updated = keepsPrices ? compared : inserted;
  const assignments = Object.keys(updated).map(
    name => `${name} = excluded.${name}`,
  );
  if ('name' in updated) {
    assignments.push('sortKey = iif(name = excluded.name, sortKey, NULL)');
  }
  // OR ROLLBACK spares SQLite the journal for undoing this one statement.
  return sql.run(`
    INSERT OR ROLLBACK INTO ${table} (${key}, ${Object.keys(inserted)})
    SELECT ${field.id(key)}, ${Object.values(inserted)}
    FROM ${stagedList(table)} WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${assignments}
    WHERE ${differs(updated, 'IS NOT', table, 'excluded').join(' OR ')}`);
};

const deleteMissingRows = (sql, table) => {
  const {key} = TABLES[table];
  return sql.run(`
    DELETE FROM ${table} WHERE rowid NOT IN (
      SELECT held.rowid FROM ${stagedList(table)}
      CROSS JOIN ${table} AS held ON held.${key} = ${field.id(key)})`);
};

const countChangedRows = async (sql, table, work) => {
  const {compared, prices = {}} = TABLES[table];
  const differences = [
    ...differs(compared, 'IS NOT', 'old', 'new'),
    ...differs(prices, '<>', 'old', 'new'),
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

const stageShares = async sql => {
  await sql.run(`CREATE TEMP TABLE shares (
    horseId CHECK (typeof(horseId) = 'text' AND horseId <> ''),
    ownerId CHECK (typeof(ownerId) = 'text' AND ownerId <> ''),
    sharePercent NUMERIC CHECK (typeof(sharePercent) <> 'text'),
    position,
    PRIMARY KEY (horseId, ownerId, position)) WITHOUT ROWID`);
  await sql.run(`INSERT INTO temp.shares
    SELECT ${field.id('horseId')}, ${field.id('ownerId')}, ${field.number(
    'sharePercent',
  )}, key
    FROM ${stagedList('ownerships')}`);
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

const loadTable = async (sql, table, {hasPrices}) => {
  const held = await countRows(sql, table);
  await deleteMissingRows(sql, table);
  const kept = await countRows(sql, table);
  const upsert = () =>
    upsertRows(sql, table, table === 'chargeItems' && !hasPrices);
  let changed = 0;
  if (kept > 0) {
    changed = await countChangedRows(sql, table, upsert);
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
  await stageShares(sql);
  const lists = {};
  for (const table of Object.keys(TABLES)) {
    lists[table] = await loadTable(sql, table, options);
  }
  await sql.run('DROP TABLE temp.shares');
  await fillSortKeys(sql, 'horses');
  await fillSortKeys(sql, 'owners');
  return lists;
};

export const countCopy = async sql => {
  const lists = {};
  for (const table of Object.keys(TABLES)) {
    lists[table] = {total: await countRows(sql, table)};
  }
  return lists;
};
