import {COPY_TABLES} from './copyTables.js';
import {stagedList} from './snapshotStage.js';

/** Copies the staged snapshot's prices, and nothing else, into the rows held. */
export const loadStagedPrices = async sql => {
  for (const {table, key, read, prices} of COPY_TABLES) {
    const condition = table === 'charges' ? "exportState = 'exported'" : 'true';
    await sql.run(`
      UPDATE ${table} SET ${prices.map(name => `${name} = ${read(name)}`)}
      FROM ${stagedList(table)}
      WHERE ${table}.${key} = ${read(key)} AND ${condition}`);
  }
};
