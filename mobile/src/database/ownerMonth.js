import {IS_OF_HORSE, IS_REVERSED, selectCharges} from './charges.js';
import {recordOfRow} from './recordRows.js';
import {firstDayOf} from '../../../contract/chargeDays.js';
import {totalAmount} from '../../../contract/money.js';
import {divideCharge} from '../../../contract/ownerParts.js';

// A reversed pair cancels. A reversal whose original the office no longer lists is a credit.
const COUNTS = `NOT ${IS_REVERSED} AND NOT EXISTS (
  SELECT 1 FROM charges AS original WHERE original.id = charges.reverses)`;

// Looking for the id in the text is far quicker than parsing every horse's shares.
const listHorsesEverOwned = async (sql, ownerId) => {
  const rows = await sql.all(
    `SELECT id, name, ownerships, earlierShares FROM horses
     WHERE instr(ownerships || earlierShares, json_quote(?)) ORDER BY sortKey`,
    ownerId,
  );
  return rows.map(row => recordOfRow('horse', row));
};

const hasSoldBefore = (day, horse, ownerId) =>
  ![horse, ...horse.earlierShares.filter(({until}) => until >= day)].some(
    ({ownerships}) => ownerships.some(share => share.ownerId === ownerId),
  );

const estimateHorse = (horse, charges, ownerId) => {
  const amounts = [];
  const leftOut = {unpriced: 0, undivided: 0};
  for (const charge of charges) {
    const parts = divideCharge({...charge, amount: charge.amount ?? 0}, horse);
    const part = parts?.find(each => each.ownerId === ownerId);
    if (!parts && !hasSoldBefore(firstDayOf(charge), horse, ownerId)) {
      leftOut.undivided += 1;
    } else if (part && charge.amount === null) {
      leftOut.unpriced += 1;
    } else if (part) {
      amounts.push(part.amount);
    }
  }
  return {
    id: horse.id,
    name: horse.name,
    count: amounts.length + leftOut.unpriced + leftOut.undivided,
    amount: amounts.length > 0 ? totalAmount(amounts) : null,
    ...leftOut,
  };
};

/** An owner's part of a month's charges, horse by horse, with counts of those it leaves out. */
export const readOwnerMonth = async (sql, ownerId, month) => {
  const horses = [];
  for (const horse of await listHorsesEverOwned(sql, ownerId)) {
    const charges = await selectCharges(
      sql,
      `WHERE ${IS_OF_HORSE} AND date BETWEEN ? AND ? AND ${COUNTS}`,
      horse.id,
      horse.id,
      month.fromDate,
      month.date,
    );
    const estimate = estimateHorse(horse, charges, ownerId);
    if (estimate.count > 0) {
      horses.push(estimate);
    }
  }
  const known = horses
    .map(({amount}) => amount)
    .filter(amount => amount !== null);
  return {
    month,
    horses,
    amount: horses.length > 0 && known.length === 0 ? null : totalAmount(known),
    leftOut: horses.reduce(
      (sum, horse) => sum + horse.unpriced + horse.undivided,
      0,
    ),
  };
};
