import {summaryOf} from './waiting.js';

const DATE = 'dddd-dd-dd"'.replaceAll('d', '[0-9]');

// The stored charges that are dated after :day or in another form, or are among :ids.
// Finding the date in the text is quicker than parsing it, and LIMIT has it found once.
const UNINVOICED = `(
  SELECT key, prices, iif(found GLOB '${DATE}', substr(found, 1, 10), '') AS date
  FROM (SELECT key, prices, substr(open, instr(open, '"date":"') + 8, 11) AS found
    FROM records NOT INDEXED WHERE list = 'charges' AND open IS NOT NULL LIMIT -1)
  LIMIT -1)
  WHERE date = '' OR date > :day OR key IN (SELECT value FROM json_each(:ids))`;

const asParameters = ({day, ids}) => ({day, ids: JSON.stringify(ids)});

export const listUninvoiced = (db, bounds) =>
  db.all(
    `SELECT key AS chargeId, date FROM ${UNINVOICED}`,
    asParameters(bounds),
  );

export const summariseUninvoiced = (db, bounds) =>
  db.get(
    `SELECT ${summaryOf(`concat('{"":0', prices, '}')`)} FROM ${UNINVOICED}`,
    asParameters(bounds),
  );
