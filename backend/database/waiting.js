import {WHOLE_RECORD, textAfter} from './recordRows.js';
import {inOrderOf} from '../../contract/groups.js';

export const addWaiting = (db, {chargeId, date, receivedAt, isRebill = 0}) =>
  db.run(
    `INSERT OR IGNORE INTO waiting SELECT key, ?, ?, ?, ${WHOLE_RECORD}
     FROM records WHERE list = 'charges' AND key = ?`,
    date,
    receivedAt,
    isRebill,
    chargeId,
  );

/** For a charge whose record has changed. */
export const refreshWaiting = (db, chargeId) =>
  db.run(
    `UPDATE waiting SET charge = ${WHOLE_RECORD}
     FROM records WHERE chargeId = ? AND list = 'charges' AND key = chargeId`,
    chargeId,
  );

export const deleteWaiting = (db, chargeIds) =>
  db.run(
    'DELETE FROM waiting WHERE chargeId IN (SELECT value FROM json_each(?))',
    JSON.stringify(chargeIds),
  );

export const clearWaiting = db => db.run('DELETE FROM waiting');

/** What waits with a date up to `through`, as `{date, receivedAt, isRebill, charge}`, oldest first. */
export const listWaiting = (db, through = '9999') => {
  // One piece of JSON is read several times quicker than its rows.
  const {entries} = db.get(
    `SELECT concat('[', group_concat(concat('{"date":', json_quote(date), ',"receivedAt":', receivedAt,
       ',"isRebill":', isRebill, ',"charge":', charge, '}')), ']') AS entries
     FROM waiting NOT INDEXED WHERE date <= ?`,
    through,
  );
  return inOrderOf(JSON.parse(entries), ({date}) => date);
};

const LONGEST_NUMBER = 25;

/** SQL for the count, sum and first and last date of some charges, from the JSON of their `prices` and their `whole`. */
export const summaryOf = ({prices, whole}) => {
  const given = `CAST(${textAfter(prices, 'amount', LONGEST_NUMBER)} AS REAL)`;
  return `count(*) AS count, min(date) AS firstDate, max(date) AS lastDate,
    total(round(coalesce(nullif(${given}, 0), amountOf(${whole})) * 100)) / 100 AS amount`;
};

/** Reversals count against their originals. */
export const summariseWaiting = db =>
  db.get(`SELECT ${summaryOf({prices: 'charge', whole: 'charge'})}
    FROM waiting WHERE NOT isRebill AND NOT EXISTS (
      SELECT 1 FROM lostRuns WHERE date <= through AND receivedAt <= createdAt)`);

const isDue = id =>
  `EXISTS (SELECT 1 FROM waiting WHERE chargeId = ${id} AND date <= :through AND NOT isRebill)`;

// The search stops at the first, since thousands may share a day.
const firstOverlap = (from, condition) =>
  `(SELECT id FROM chargedDays AS other
    WHERE horseId = own.horseId AND itemCode = own.itemCode AND date >= ${from}
      AND firstDay <= own.date AND id <> own.id AND ${condition} ORDER BY date, id LIMIT 1)`;

const OVERLAP = firstOverlap('own.firstDay', 'TRUE');
const DUE_OVERLAP = firstOverlap(
  'max(own.firstDay, (SELECT min(date) FROM waiting))',
  `date <= :through AND ${isDue('other.id')}`,
);

/** Pairs of ids: a repeated charge, and another of its horse and item on one of its days. One of them waits. */
export const listLikelyDoubles = (db, through) =>
  db.all(
    `WITH pairs AS MATERIALIZED (
       SELECT id, date, iif(${isDue(
         'own.id',
       )}, ${OVERLAP}, ${DUE_OVERLAP}) AS otherId
       FROM chargedDays AS own INDEXED BY repeatedDays WHERE isRepeat)
     SELECT id, otherId FROM pairs WHERE otherId IS NOT NULL ORDER BY date, id`,
    {through},
  );
