import {openDatabase} from './sqlite.web';

// A page has no keychain, and localStorage leaves old values in its files on disk.
// SQLite can overwrite them.

const FIRST_RELEASE_KEY = 'horse-trainer logins';

const open = async () => {
  localStorage.removeItem(FIRST_RELEASE_KEY);
  const execute = await openDatabase('logins.sqlite');
  await execute('PRAGMA secure_delete = ON');
  await execute(
    'CREATE TABLE IF NOT EXISTS item (slot INTEGER PRIMARY KEY, value TEXT)',
  );
  return execute;
};

let opening;
const run = async (statement, ...params) =>
  (await (opening ??= open()))(statement, params);

export const read = async () =>
  (await run('SELECT value FROM item'))[0]?.value ?? null;

export const write = value => run('REPLACE INTO item VALUES (1, ?)', value);

export const clear = () => run('DELETE FROM item');
