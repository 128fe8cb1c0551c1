import {field, stagedList} from './snapshotStage.js';

const PRICES = {
  horses: {key: 'id', columns: ['balance']},
  owners: {key: 'id', columns: ['balance']},
  chargeItems: {key: 'code', columns: ['defaultRate']},
  charges: {
    key: 'id',
    columns: ['rate', 'amount'],
    condition: "exportState = 'exported'",
  },
};

/** Copies the staged snapshot's prices, and nothing else, into the rows held. */
export const loadStagedPrices = async sql => {
  for (const [table, {key, columns, condition = 'true'}] of Object.entries(
    PRICES,
  )) {
    await sql.run(`
      UPDATE ${table} SET ${columns.map(
      name => `${name} = ${field.number(name)}`,
    )}
      FROM ${stagedList(table)}
      WHERE ${table}.${key} = ${field.id(key)} AND ${condition}`);
  }
};
