import pLimit from 'p-limit';

import {Failure} from '../failure.js';
import {MIGRATIONS} from './migrations.js';

// Making and deleting the journal would cost every write further syncs.
const JOURNAL_MODE = 'journal_mode = PERSIST';

export const SQLITE_SETTINGS = [
  // Large pages load faster. With one connection, WAL would only write twice.
  'page_size = 16384',
  JOURNAL_MODE,
  'journal_size_limit = 16777216',
  // A saved charge has to survive a flat battery, not only a crash.
  'synchronous = FULL',
  'foreign_keys = ON',
  'temp_store = MEMORY',
  // A month is found by reading every charge, so a large stable's must all fit.
  'cache_size = -32000',
];

const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|quota/i;

const asFailure = error =>
  error instanceof Failure
    ? error
    : new Failure(FULL_DISK.test(error.message) ? 'diskFull' : 'storage', {
        cause: error,
      });

const inTransaction = async (sql, work) => {
  await sql.run('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.run('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await sql.run('ROLLBACK').catch(() => {});
    throw error;
  }
};

const migrate = async sql => {
  const {user_version: version} = await sql.get('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Failure('newerDatabase');
  }
  if (version < MIGRATIONS.length) {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.run(statement);
    }
    await sql.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
  }
};

const prepare = async execute => {
  const all = (statement, ...params) =>
    execute(statement, params).catch(error => {
      throw asFailure(error);
    });
  const sql = {all, run: all, get: async (...args) => (await all(...args))[0]};
  for (const setting of SQLITE_SETTINGS) {
    await sql.run(`PRAGMA ${setting}`);
  }
  await inTransaction(sql, migrate);
  return sql;
};

/** Deleted values linger in free space and in the journal. Not for use in a transaction. */
export const eraseLeftovers = async sql => {
  await sql.run('PRAGMA journal_mode = TRUNCATE');
  try {
    await sql.run('VACUUM');
  } finally {
    await sql.run(`PRAGMA ${JOURNAL_MODE}`);
  }
};

/**
 * The local copy, opened at its first use. `connect` gives a function that runs
 * one statement. Work takes turns, because on a shared connection a stray
 * statement would join someone else's transaction.
 */
export const createDatabase = connect => {
  const listeners = new Set();
  let execute;
  let sql;
  const enqueue = pLimit(1);

  const withConnection = work =>
    enqueue(async () => {
      execute ??= await connect();
      sql ??= await prepare(execute);
      return work(sql);
    });

  return {
    read: withConnection,
    write: async work => {
      const result = await withConnection(() => inTransaction(sql, work));
      listeners.forEach(listener => listener());
      return result;
    },
    onCommit: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
