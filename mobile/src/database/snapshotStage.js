import {SERVED_FIELDS} from '../../../contract/fields.js';
import {FIELDS} from '../../../contract/fieldTypes.js';
import {SNAPSHOT_LISTS} from '../../../contract/snapshot.js';

// SQLite parses and loads the snapshot itself. That is as fast as prepared
// inserts, needs no JIT, and keeps the work off the JavaScript thread.

// As JSON text, a number keeps every digit, and `true` or "5" fails a column's check.
const numberText = name => `nullif(nullif(value -> '$.${name}', 'null'), '""')`;

const listText = name => `coalesce(nullif(value -> '$.${name}', 'null'), '[]')`;

const READERS = {
  id: name => `jsonb_extract(value, '$.${name}')`,
  plain: name => `value ->> '$.${name}'`,
  year: name => `nullif(value ->> '$.${name}', '')`,
  text: name => `coalesce(value ->> '$.${name}', '')`,
  list: listText,
  history: listText,
  number: numberText,
  shares: () => `(
    SELECT json_group_array(json_object('ownerId', ownerId, 'sharePercent', json(sharePercent)))
    FROM temp.shares WHERE horseId = ${READERS.id('id')})`,
};

/** SQL that reads a field of the list element `value`. */
export const stagedField = (kind, name) =>
  READERS[FIELDS[kind][name].shape](name);

/** Runs `work` with the shares sorted by horse, where `stagedField` finds them. */
export const withStagedShares = async (sql, work) => {
  // The share stays text, since some versions of SQLite print only 15 digits.
  await sql.run(`CREATE TEMP TABLE shares (
    horseId CHECK (typeof(horseId) = 'text' AND horseId <> ''),
    ownerId CHECK (typeof(ownerId) = 'text' AND ownerId <> ''),
    sharePercent CHECK (sharePercent GLOB '[-0-9]*'),
    position,
    PRIMARY KEY (horseId, ownerId, position)) WITHOUT ROWID`);
  const names = SERVED_FIELDS.ownership;
  await sql.run(`INSERT INTO temp.shares (${names}, position)
    SELECT ${names.map(name => stagedField('ownership', name))}, key
    FROM ${stagedList('ownerships')}`);
  const result = await work();
  await sql.run('DROP TABLE temp.shares');
  return result;
};

export const stagedList = list =>
  `jsonb_each((SELECT part FROM temp.snapshot WHERE name = '${list}'))`;

export const countStaged = async (sql, list) =>
  (
    await sql.get(
      'SELECT json_array_length(part) AS count FROM temp.snapshot WHERE name = ?',
      list,
    )
  ).count;

const HEAD_FIELDS = [
  'snapshotId',
  'createdAt',
  'horseBirthday',
  'office',
  'version',
  'pricesVersion',
];

const readHead = async sql => {
  const parts = await sql.all(
    `SELECT name, type, CASE WHEN type = 'text' THEN part WHEN name IN ('users', 'letterhead') AND type = 'object' THEN json(part) END AS text,
       length(part) > length(jsonb('[]')) AS isFilled
     FROM temp.snapshot`,
  );
  const find = (name, type) =>
    parts.find(part => part.name === name && part.type === type);
  const head = Object.fromEntries(
    HEAD_FIELDS.map(name => [name, find(name, 'text')?.text]),
  );
  const hasLists = Object.keys(SNAPSHOT_LISTS).every(list =>
    find(list, 'array'),
  );
  if (!hasLists || !head.snapshotId || !head.createdAt) {
    throw new Error('The snapshot lacks a part');
  }
  return {
    ...head,
    users: find('users', 'object')?.text ?? '{}',
    letterhead: find('letterhead', 'object')?.text ?? '{}',
    isWhole: !find('removed', 'object'),
    hasItems: list => Boolean(find(list, 'array')?.isFilled),
  };
};

/**
 * Runs `work` with the relay's answer in a temporary table. The lists inside
 * `removed` and `prices` are named like "removed.horses". Needs a transaction.
 */
export const withStagedSnapshot = async (sql, text, work) => {
  await sql.run('CREATE TEMP TABLE snapshot (name, type, part)');
  await sql.run(
    'INSERT OR ROLLBACK INTO temp.snapshot SELECT key, type, value FROM jsonb_each(?)',
    text,
  );
  await sql.run(`
    INSERT OR ROLLBACK INTO temp.snapshot
    SELECT name || '.' || key, member.type, value
    FROM temp.snapshot AS parent, jsonb_each(part) AS member
    WHERE name IN ('removed', 'prices') AND parent.type = 'object'`);
  const result = await work(await readHead(sql));
  await sql.run('DROP TABLE temp.snapshot');
  return result;
};
