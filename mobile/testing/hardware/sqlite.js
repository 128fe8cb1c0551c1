import {openNodeSqlite} from '../nodeSqlite';

// op-sqlite's interface on real SQLite. The database outlives a restart of the app.
let database = null;

export const openAsync = async () => {
  database ??= openNodeSqlite();
  const {execute} = database;
  return {execute: async (...args) => ({rows: await execute(...args)})};
};

export const openedDatabase = () => database?.sqlite;

export const eraseDatabase = () => {
  database = null;
};
