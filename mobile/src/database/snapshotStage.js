import {SNAPSHOT_LISTS} from '../../../contract/snapshot.js';

// SQLite parses and loads the snapshot itself. That is as fast as prepared
// inserts, needs no JIT, and keeps the work off the JavaScript thread.

/** SQL that reads a field of the list element `value`. */
export const field = {
  id: name => `jsonb_extract(value, '$.${name}')`,
  plain: name => `value ->> '$.${name}'`,
  text: name => `coalesce(value ->> '$.${name}', '')`,
  list: name => `coalesce(nullif(value -> '$.${name}', 'null'), '[]')`,
  // As JSON text, only a number turns into one; `true` and "5" fail the column's check.
  number: name => `nullif(nullif(value -> '$.${name}', 'null'), '""')`,
};

export const stagedList = list =>
  `jsonb_each((SELECT part FROM temp.snapshot WHERE name = '${list}'))`;

export const countStaged = async (sql, list) =>
  (await sql.get('SELECT length FROM temp.snapshot WHERE name = ?', list))
    .length;

const readHead = async sql => {
  const parts = await sql.all(
    "SELECT name, type, iif(type = 'text', part, NULL) AS text FROM temp.snapshot",
  );
  const find = (name, type) =>
    parts.find(p => p.name === name && p.type === type);
  const head = {
    snapshotId: find('snapshotId', 'text')?.text,
    createdAt: find('createdAt', 'text')?.text,
    horseBirthday: find('horseBirthday', 'text')?.text,
  };
  const hasLists = Object.keys(SNAPSHOT_LISTS).every(list =>
    find(list, 'array'),
  );
  if (!hasLists || !head.snapshotId || !head.createdAt) {
    throw new Error('The snapshot lacks a part');
  }
  return head;
};

/** Runs `work` with the snapshot in a temporary table. Needs a transaction. */
export const withStagedSnapshot = async (sql, text, work) => {
  await sql.run('CREATE TEMP TABLE snapshot (name, type, length, part)');
  await sql.run(
    `INSERT INTO temp.snapshot
     SELECT key, type, iif(type = 'array', json_array_length(value), NULL), value
     FROM jsonb_each(?)`,
    text,
  );
  const result = await work(await readHead(sql));
  await sql.run('DROP TABLE temp.snapshot');
  return result;
};
