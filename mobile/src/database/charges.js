import {deleteRow, insertRow, updateRow} from './rows.js';
import {nextRevision} from './syncMeta.js';
import {SERVED_FIELDS} from '../../../contract/fields.js';
import {chargeAmount} from '../../../contract/money.js';
import {searchKeyOf} from '../../../contract/nameKeys.js';

// An unexported charge without a rate of its own is shown at the default that the
// phone holds. Once exported, only the relay knows what it was billed at.
const SELECT_CHARGES = `
  SELECT ${SERVED_FIELDS.charge.map(name =>
    name === 'rate'
      ? "coalesce(rate, iif(exportState = 'exported', NULL, defaultRate)) AS rate"
      : `charges.${name}`,
  )},
    horses.name AS horseName, chargeItems.description AS itemName,
    exportState, charges.revision, isSetAside,
    coalesce(wasDefaultRate, rate IS NULL) AS wasDefaultRate
  FROM charges
  LEFT JOIN horses ON horses.id = horseId
  LEFT JOIN chargeItems ON code = itemCode`;

/** Takes the horse's id twice. The first part finds it in the index. */
export const IS_OF_HORSE =
  'substr(horseId, -4) = substr(?, -4) AND horseId = ?';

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

export const listEnteredCharges = sql =>
  selectCharges(sql, 'WHERE entryNumber IS NOT NULL ORDER BY entryNumber DESC');

export const listChargesOfHorse = (sql, horseId, limit = -1) =>
  selectCharges(
    sql,
    `WHERE ${IS_OF_HORSE} ORDER BY date DESC, charges.rowid DESC LIMIT ?`,
    horseId,
    horseId,
    limit,
  );

export const listChargeItems = async sql => {
  const items = await sql.all(`SELECT ${SERVED_FIELDS.chargeItem},
      coalesce(nullif(description, ''), code) AS name
    FROM chargeItems ORDER BY name COLLATE NOCASE, code`);
  return items.map(item => ({
    ...item,
    searchKey: searchKeyOf(`${item.name} ${item.code}`),
  }));
};

const stamped = async (sql, values) => ({
  ...values,
  revision: await nextRevision(sql),
});

export const insertCharge = async (sql, values) => {
  const row = await stamped(sql, values);
  await insertRow(sql, 'charges', {
    ...row,
    entryNumber: row.revision,
    exportState: 'pending',
  });
};

export const updateCharge = async (sql, id, changes) =>
  updateRow(sql, 'charges', id, await stamped(sql, changes));

export const deleteCharge = (sql, id) => deleteRow(sql, 'charges', id);
