import {
  ENTERED_BY,
  IS_REVERSED,
  LOOKED_UP_RATE,
  selectCharges,
} from './charges.js';
import {chargeAmount, totalAmount} from '../../../contract/money.js';

// A line of a list is one charge, or the listed charges of a batch. It has a
// charge's fields, null where they differ, and counts of what it stands for.

const PRICE = `quantity, ${LOOKED_UP_RATE} AS rate, amount,
  coalesce(amount, quantity * ${LOOKED_UP_RATE}) * 100 AS cents`;

// Floating point rounds every amount rightly but those at half a cent, which
// are handed to the money rule.
const IS_TIE = 'abs(cents - round(cents)) > 0.49';
const TOTAL = `
  iif(count(cents) < count(*), NULL,
    total(round(cents)) FILTER (WHERE NOT ${IS_TIE}) / 100) AS amount,
  json_group_array(json_array(iif(amount IS NULL, quantity, 1), coalesce(amount, rate)))
    FILTER (WHERE ${IS_TIE}) AS ties`;

const withTiesAdded = ({ties, ...row}) => {
  if (typeof row.amount === 'number' && ties !== '[]') {
    row.amount = totalAmount([
      row.amount,
      ...JSON.parse(ties).map(tie => chargeAmount(...tie)),
    ]);
  }
  return row;
};

const shared = name =>
  `iif(min(${name}) = max(${name}) AND count(${name}) = count(*), min(${name}), NULL)`;

const SUMMARY = `
  min(id) AS id, batchId, min(reverses) AS reverses, count(*) AS count,
  count(DISTINCT horseId) AS horses, min(horseName) AS horseName,
  count(DISTINCT itemCode) AS items, min(itemCode) AS itemCode, min(itemName) AS itemName,
  iif(count(fromDate) > 0 OR min(date) < max(date), min(coalesce(fromDate, date)), NULL) AS fromDate,
  max(date) AS date, ${shared('quantity')} AS quantity, ${shared(
  'rate',
)} AS rate,
  coalesce(${shared('description')}, '') AS description,
  (SELECT ${ENTERED_BY} FROM (SELECT author AS createdBy)) AS enteredBy,
  sum(exportState = 'pending') AS pending, sum(exportState = 'exported') AS exported,
  CASE WHEN max(exportState = 'pending') THEN 'pending'
    WHEN max(exportState = 'sealed') THEN 'sealed' ELSE 'exported' END AS exportState,
  max(isSetAside) AS isSetAside, sum(isReversed) AS reversed, min(isReversed) AS isReversed,
  ${TOTAL}`;

/** `lines` is JSON: the rowids of each line's charges. */
const summarise = async (sql, lines) => {
  const rows = await sql.all(
    `SELECT ${SUMMARY} FROM (
       SELECT line.key AS line, charges.id, batchId, reverses, horseId, itemCode,
         horses.name AS horseName, chargeItems.description AS itemName, fromDate, date,
         ${PRICE}, charges.description,
         createdBy AS author, exportState, isSetAside, ${IS_REVERSED} AS isReversed
       FROM json_each(?) AS line CROSS JOIN json_each(line.value) AS member
       CROSS JOIN charges ON charges.rowid = member.value
       LEFT JOIN horses ON horses.id = horseId
       LEFT JOIN chargeItems ON code = itemCode)
     GROUP BY line ORDER BY line`,
    lines,
  );
  return rows.map(withTiesAdded);
};

/**
 * The first `limit` lines of the charges that meet `condition`, highest `rank`
 * first, with the count and amount of them all. No index serves a month, so
 * this reads the table only once.
 */
export const listChargeLines = async (
  sql,
  {condition, params = [], rank},
  limit,
) => {
  const {page, ...all} = await sql.get(
    `SELECT * FROM (
       WITH listed AS MATERIALIZED (
         SELECT charges.rowid AS number, batchId, ${rank} AS rank,
           ${PRICE}
         FROM charges WHERE ${condition}),
       lines AS (
         SELECT max(rank) AS rank, max(number) AS number, json_group_array(number) AS members
         FROM listed WHERE batchId IS NOT NULL GROUP BY batchId
         UNION ALL SELECT rank, number, NULL FROM listed WHERE batchId IS NULL)
       SELECT count(*) AS count, ${TOTAL},
         (SELECT json_group_array(json(coalesce(members, json_array(number)))
             ORDER BY rank DESC, number DESC)
           FROM (SELECT * FROM lines ORDER BY rank DESC, number DESC LIMIT ?)) AS page
       FROM listed)`,
    ...params,
    limit,
  );
  const lines = await summarise(sql, page);
  const shown = lines.reduce((sum, {count}) => sum + count, 0);
  return {...withTiesAdded(all), lines, hasMore: shown < all.count};
};

/** A batch as one line, with its first `limit` charges by horse. Null once it is gone. */
export const readBatch = async (sql, batchId, limit) => {
  const {members} = await sql.get(
    'SELECT json_group_array(rowid) AS members FROM charges WHERE batchId = ?',
    batchId,
  );
  const [line] = await summarise(sql, `[${members}]`);
  return line
    ? {
        ...line,
        hasMore: line.count > limit,
        charges: await selectCharges(
          sql,
          `WHERE charges.rowid IN (SELECT value FROM json_each(?))
           ORDER BY horses.sortKey, horseId, charges.date LIMIT ?`,
          members,
          limit,
        ),
      }
    : null;
};
