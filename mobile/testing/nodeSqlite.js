import Sqlite from 'better-sqlite3';

/**
 * Real SQLite behind the interface of src/device/sqlite.js. Like the phone's,
 * it prepares every statement anew.
 */
export const openNodeSqlite = (file = ':memory:') => {
  const sqlite = new Sqlite(file);
  const execute = async (statement, params) => {
    const prepared = sqlite.prepare(statement);
    if (prepared.reader) {
      return prepared.all(params);
    }
    prepared.run(params);
    return [];
  };
  return {sqlite, execute};
};
