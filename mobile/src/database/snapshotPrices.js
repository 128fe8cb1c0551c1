import {COPY_TABLES} from './copyTables.js';
import {stagedList} from './snapshotStage.js';

/** Copies the prices of a staged list, and nothing else, into the rows held. */
export const updatePrices = async (sql, described, list, conditions = []) => {
  const {table, key, read, prices} = described;
  await sql.run(`
    UPDATE ${table} SET ${prices.map(name => `${name} = ${read(name)}`)}
    FROM ${stagedList(list)}
    WHERE ${[`${table}.${key} = ${read(key)}`, ...conditions].join(' AND ')}`);
};

/** Takes every price of the staged answer that fits a record as the phone has it. */
export const loadStagedPrices = async sql => {
  for (const described of COPY_TABLES) {
    const {table, compared, read, arePricesDerived} = described;
    const isExported = arePricesDerived ? ["exportState = 'exported'"] : [];
    const isUnchanged = arePricesDerived
      ? compared.map(name => `${table}.${name} IS ${read(name)}`)
      : [];
    await updatePrices(sql, described, `prices.${table}`, isExported);
    await updatePrices(sql, described, table, [...isExported, ...isUnchanged]);
  }
};
