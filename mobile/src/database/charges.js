import {nextRevision} from './syncMeta.js';
import {SERVED_FIELDS} from '../../../contract/fields.js';
import {chargeAmount} from '../../../contract/money.js';
import {searchKeyOf} from '../../../contract/nameKeys.js';

// An unexported charge without a rate of its own is shown at the default that the
// phone holds. Once exported, only the relay knows what it was billed at.
const SHOWN_RATE = `coalesce(rate,
  iif(exportState = 'exported' OR reverses IS NOT NULL, NULL, defaultRate))`;

// The same without a join: the item is looked up only for a charge that needs its default.
export const LOOKED_UP_RATE = `coalesce(rate,
  (SELECT ${SHOWN_RATE} FROM chargeItems WHERE code = itemCode))`;

export const IS_REVERSED =
  'EXISTS (SELECT 1 FROM charges AS reversal WHERE reversal.reverses = charges.id)';

/** Neither a reversal nor its original counts as a charged day, or as a double. */
export const STANDS = `charges.reverses IS NULL AND NOT ${IS_REVERSED}`;

export const ENTERED_BY =
  '(SELECT value FROM syncMeta, json_each(users) WHERE key = createdBy)';

const SELECT_CHARGES = `
  SELECT ${SERVED_FIELDS.charge.map(name =>
    name === 'rate' ? `${SHOWN_RATE} AS rate` : `charges.${name}`,
  )},
    horses.name AS horseName, chargeItems.description AS itemName,
    ${ENTERED_BY} AS enteredBy,
    exportState, charges.revision, isSetAside, ${IS_REVERSED} AS isReversed,
    wasDefaultRate IS NOT NULL AS hasOwnRate,
    coalesce(wasDefaultRate, rate IS NULL) AS wasDefaultRate
  FROM charges
  LEFT JOIN horses ON horses.id = horseId
  LEFT JOIN chargeItems ON code = itemCode`;

/** The first part finds the horse in the index. */
export const isOfHorse = id =>
  `substr(horseId, -4) = substr(${id}, -4) AND horseId = ${id}`;

/** Takes the horse's id twice. */
export const IS_OF_HORSE = isOfHorse('?');

export const selectCharges = async (sql, clauses, ...params) => {
  const rows = await sql.all(`${SELECT_CHARGES} ${clauses}`, ...params);
  for (const row of rows) {
    if (row.amount === null) {
      row.amount = chargeAmount(row.quantity, row.rate);
    }
  }
  return rows;
};

export const findCharge = async (sql, id) =>
  (await selectCharges(sql, 'WHERE charges.id = ?', id))[0] ?? null;

export const listChargesOfHorse = (sql, horseId, limit = -1) =>
  selectCharges(
    sql,
    `WHERE ${IS_OF_HORSE} ORDER BY date DESC, charges.rowid DESC LIMIT ?`,
    horseId,
    horseId,
    limit,
  );

/** The reversal of a charge, or the original of a reversal. */
export const findCounterpart = async (sql, {id, reverses}) =>
  (
    await selectCharges(
      sql,
      'WHERE reverses = ? OR charges.id = ?',
      id,
      reverses,
    )
  )[0] ?? null;

const RECENT_ITEMS = 5;

/** Those last used on this phone come first. */
export const listChargeItems = async sql => {
  const items = await sql.all(`SELECT ${SERVED_FIELDS.chargeItem},
      coalesce(nullif(description, ''), code) AS name, lastUse
    FROM chargeItems LEFT JOIN (
      SELECT itemCode, max(entryNumber) AS lastUse FROM charges
      WHERE entryNumber IS NOT NULL AND reverses IS NULL
      GROUP BY itemCode ORDER BY lastUse DESC LIMIT ${RECENT_ITEMS}) ON itemCode = code
    ORDER BY lastUse DESC, name COLLATE NOCASE, code`);
  return items.map(item => ({
    ...item,
    searchKey: searchKeyOf(`${item.name} ${item.code}`),
  }));
};

export const listChargesById = (sql, ids) =>
  selectCharges(
    sql,
    `WHERE charges.id IN (SELECT value FROM json_each(?))
     ORDER BY horses.sortKey, charges.date`,
    JSON.stringify(ids),
  );

export const listChargesOfBatch = (sql, batchId) =>
  selectCharges(
    sql,
    'WHERE batchId = ? ORDER BY horses.sortKey, charges.date',
    batchId,
  );

/** The charges of an item that stand for any day of a period, or also others' by the day. */
export const listChargesDuring = (
  sql,
  period,
  {itemCode, withOthersByDay = false},
) =>
  selectCharges(
    sql,
    `WHERE date >= ? AND coalesce(fromDate, date) <= ?
       AND (itemCode = ? OR ? AND fromDate IS NOT NULL) AND ${STANDS}`,
    period.fromDate,
    period.date,
    itemCode,
    Number(withOthersByDay),
  );

// Many charges go in one statement, as rows of JSON. All have the same fields.
const asRows = charges => {
  const columns = Object.keys(charges[0]);
  const rows = charges.map(charge => columns.map(name => charge[name]));
  return {
    columns,
    values: columns.map((_, index) => `value ->> ${index}`),
    json: JSON.stringify(rows),
  };
};

export const insertCharges = async (sql, charges) => {
  const {columns, values, json} = asRows(charges);
  const revision = await nextRevision(sql);
  await sql.run(
    `INSERT INTO charges (${columns}, revision, entryNumber, exportState)
     SELECT ${values}, ?, ?, 'pending' FROM jsonb_each(?)`,
    revision,
    revision,
    json,
  );
};

/** Each of `changes` has its charge's `id`. */
export const updateCharges = async (sql, changes) => {
  const {columns, values, json} = asRows(changes);
  await sql.run(
    `UPDATE charges SET (${columns}, revision) = (${values}, ?)
     FROM jsonb_each(?) WHERE charges.id = ${values[columns.indexOf('id')]}`,
    await nextRevision(sql),
    json,
  );
};

export const deleteCharges = (sql, ids) =>
  sql.run(
    'DELETE FROM charges WHERE id IN (SELECT value FROM json_each(?))',
    JSON.stringify(ids),
  );

export const findLastDayCharged = async (sql, horseId) =>
  (
    await sql.get(
      `SELECT max(date) AS day FROM charges WHERE ${IS_OF_HORSE} AND fromDate IS NOT NULL AND ${STANDS}`,
      horseId,
      horseId,
    )
  ).day;
