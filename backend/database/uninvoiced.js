import {WHOLE_RECORD, textAfter} from './recordRows.js';
import {summaryOf} from './waiting.js';

const IS_READABLE = `found GLOB '"${'dddd-dd-dd'.replaceAll('d', '[0-9]')}"'`;
const IS_INVOICED = `(found <= :quotedDay AND ${IS_READABLE})`;

// LIMIT has each date found once.
const chargesOf = (table, condition) => `
  SELECT key, open, prices, iif(${IS_READABLE}, substr(found, 2, 10), '') AS date
  FROM (SELECT key, open, prices, ${textAfter('open', 'date', 12)} AS found
    FROM ${table} WHERE list = 'charges' AND open IS NOT NULL AND ${condition} LIMIT -1)`;

// The stored charges that are dated after the day or in another form, or are among :ids.
const UNINVOICED = `(
  ${chargesOf('records NOT INDEXED', 'TRUE')} WHERE NOT ${IS_INVOICED}
  UNION ALL
  ${chargesOf(
    'records',
    'key IN (SELECT value FROM json_each(:ids))',
  )} WHERE ${IS_INVOICED})`;

const asParameters = ({day, ids}) => ({
  quotedDay: JSON.stringify(day),
  ids: JSON.stringify(ids),
});

export const addUninvoicedToWaiting = (db, bounds) =>
  db.run(
    `INSERT OR IGNORE INTO waiting SELECT key, date, :now, 0, ${WHOLE_RECORD} FROM ${UNINVOICED}`,
    {...asParameters(bounds), now: Date.now()},
  );

export const summariseUninvoiced = (db, bounds) =>
  db.get(
    `SELECT ${summaryOf({prices: 'prices', whole: WHOLE_RECORD})}
     FROM ${UNINVOICED}`,
    asParameters(bounds),
  );
