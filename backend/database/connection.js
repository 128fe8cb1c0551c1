import Sqlite from 'better-sqlite3';

import {MIGRATIONS} from './migrations.js';

const migrate = sqlite => {
  const version = sqlite.pragma('user_version', {simple: true});
  if (version > MIGRATIONS.length) {
    throw new Error(
      'This data was written by a newer relay. Upgrade this one.',
    );
  }
  if (version < MIGRATIONS.length) {
    MIGRATIONS.slice(version).forEach(step => sqlite.exec(step));
    sqlite.pragma(`user_version = ${MIGRATIONS.length}`);
  }
};

export const openDatabase = file => {
  const sqlite = new Sqlite(file, {timeout: 20000});
  sqlite.pragma('journal_mode = WAL');
  // An accepted export has to survive a power cut, not only a crash.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.transaction(migrate).immediate(sqlite);

  const statements = new Map();
  const prepared = sql => {
    if (!statements.has(sql)) {
      statements.set(sql, sqlite.prepare(sql));
    }
    return statements.get(sql);
  };

  return {
    run: (sql, ...params) => prepared(sql).run(...params),
    get: (sql, ...params) => prepared(sql).get(...params),
    all: (sql, ...params) => prepared(sql).all(...params),
    iterate: (sql, ...params) => prepared(sql).iterate(...params),
    read: work => sqlite.transaction(work).deferred(),
    write: work => sqlite.transaction(work).immediate(),
    ping: () => prepared('SELECT 1 FROM stables LIMIT 1').get(),
    copyTo: destination => sqlite.prepare('VACUUM INTO ?').run(destination),
    close: () => sqlite.close(),
  };
};
