import {COPY_TABLES} from './copyTables.js';
import {removeKeptRates} from './keptPackages.js';
import {IS_PENDING} from './pending.js';
import {nextRevision, readSyncMeta, updateSyncMeta} from './syncMeta.js';

// What follows a version's first dot names the prices that came with the copy.
const withoutPriceMarks = version => version?.split('.')[0];

/** Leaves the copy as if only Staff had imported it. Unexported charges keep their rates. */
export const deletePrices = async sql => {
  for (const {table, prices, arePricesDerived} of COPY_TABLES) {
    await sql.run(
      `UPDATE ${table} SET ${prices.map(name => `${name} = NULL`)}
       WHERE coalesce(${prices}, NULL) IS NOT NULL
         ${arePricesDerived ? `AND NOT (${IS_PENDING[table]})` : ''}`,
    );
  }
  await removeKeptRates(sql);
  await updateSyncMeta(sql, {
    version: withoutPriceMarks((await readSyncMeta(sql)).version),
    pricesAt: null,
    pricesDue: await nextRevision(sql),
  });
};
