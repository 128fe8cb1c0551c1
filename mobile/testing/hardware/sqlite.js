import fs from 'node:fs';

import {LibraryDirectoryPath} from './fs';
import {openNodeSqlite} from '../nodeSqlite';

// op-sqlite's interface on real SQLite. The database outlives a restart of the app.
let database = null;

export const openAsync = async ({name}) => {
  // The data stays in memory. These mark where iOS would have it.
  for (const file of [name, `${name}-journal`]) {
    fs.writeFileSync(`${LibraryDirectoryPath}/${file}`, '');
  }
  database ??= openNodeSqlite();
  const {execute} = database;
  return {execute: async (...args) => ({rows: await execute(...args)})};
};

export const openedDatabase = () => database?.sqlite;

export const eraseDatabase = () => {
  database = null;
};
