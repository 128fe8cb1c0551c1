import Sqlite from 'better-sqlite3';

import {amountOf} from '../../contract/money.js';

const LONGEST_WAIT_MS = 60 * 1000;

const wrap = sqlite => {
  const statements = new Map();
  const prepared = sql => {
    if (!statements.has(sql)) {
      statements.set(sql, sqlite.prepare(sql));
    }
    return statements.get(sql);
  };
  sqlite.function('amountOf', charge => amountOf(JSON.parse(charge)));
  const transaction = sqlite.transaction(work => work());

  return {
    run: (sql, ...params) => prepared(sql).run(...params),
    get: (sql, ...params) => prepared(sql).get(...params),
    all: (sql, ...params) => prepared(sql).all(...params),
    iterate: (sql, ...params) => prepared(sql).iterate(...params),
    exec: script => sqlite.exec(script),
    read: transaction.deferred,
    write: transaction.immediate,
    /** A real write that changes nothing. */
    rewriteVersion: () =>
      transaction.immediate(() =>
        sqlite.pragma(
          `user_version = ${sqlite.pragma('user_version', {simple: true})}`,
        ),
      ),
    copyTo: destination => sqlite.prepare('VACUUM INTO ?').run(destination),
    close: () => sqlite.close(),
  };
};

const migrate = (db, migrations) => {
  const readVersion = () => db.get('PRAGMA user_version').user_version;
  if (readVersion() > migrations.length) {
    throw new Error(
      'This data was written by a newer relay. Upgrade this one.',
    );
  }
  if (readVersion() < migrations.length) {
    // Asked again under the lock, since another thread may have got there first.
    db.write(() => {
      migrations.slice(readVersion()).forEach(step => step(db));
      db.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
};

/** Each of `migrations` is a function of the database. `waitMs` is for another writer's lock. */
export const openDatabase = (
  file,
  migrations,
  {waitMs = LONGEST_WAIT_MS, cacheKilobytes = 16000} = {},
) => {
  const db = wrap(new Sqlite(file, {timeout: waitMs}));
  try {
    // With FULL, an accepted export survives a power cut, not only a crash.
    db.exec(`
      PRAGMA journal_mode = WAL;
      PRAGMA synchronous = FULL;
      PRAGMA journal_size_limit = 4194304;
      PRAGMA foreign_keys = ON;
      PRAGMA cache_size = -${cacheKilobytes}`);
    migrate(db, migrations);
  } catch (error) {
    db.close();
    throw error;
  }
  return db;
};
