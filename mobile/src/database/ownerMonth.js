import {IS_REVERSED, LOOKED_UP_RATE, isOfHorse} from './charges.js';
import {recordOfRow} from './recordRows.js';
import {apportion, toCents} from '../../../contract/apportion.js';
import {chargeAmount} from '../../../contract/money.js';
import {createScales} from '../../../contract/ownerParts.js';
import {remember} from '../../../contract/remember.js';

// A reversed pair cancels. A reversal whose original the office no longer lists is a credit.
const COUNTS = `NOT ${IS_REVERSED} AND NOT EXISTS (
  SELECT 1 FROM charges AS original WHERE original.id = charges.reverses)`;

// Each charge is a short array, since an owner may have the whole stable's.
const CHARGES_OF_HORSE = `
  SELECT json_group_array(json_array(coalesce(nullif(fromDate, ''), date), date,
    amount, quantity, ${LOOKED_UP_RATE}))
  FROM charges
  WHERE ${isOfHorse('horses.id')}
    AND date BETWEEN ? AND ? AND ${COUNTS}`;

// Looking for the id in the text is far quicker than parsing every horse's shares.
const listHorsesEverOwned = (sql, ownerId, month) =>
  sql.all(
    `SELECT id, name, ownerships, earlierShares, (${CHARGES_OF_HORSE}) AS charges
     FROM horses WHERE instr(ownerships || earlierShares, json_quote(?)) ORDER BY sortKey`,
    month.fromDate,
    month.date,
    ownerId,
  );

const hasSoldBefore = (day, horse, ownerId) =>
  ![horse, ...horse.earlierShares.filter(({until}) => until >= day)].some(
    ({ownerships}) => ownerships.some(share => share.ownerId === ownerId),
  );

/** For a charge's first day and then its last: the owners' weights, and this one's place among them. */
const createWeigher = (horse, ownerId) => {
  const scales = createScales(horse);
  return remember(fromDate =>
    remember(date => {
      const weighed = scales({fromDate, date});
      return weighed
        ? {weights: weighed.weights, place: weighed.ownerIds.indexOf(ownerId)}
        : {isUndivided: !hasSoldBefore(fromDate, horse, ownerId)};
    }),
  );
};

const estimateHorse = ({charges, ...row}, ownerId) => {
  const weigh = createWeigher(recordOfRow('horse', row), ownerId);
  let [priced, unpriced, undivided, cents] = [0, 0, 0, 0];
  for (const [fromDate, date, billed, quantity, rate] of JSON.parse(charges)) {
    const {weights, place, isUndivided} = weigh(fromDate)(date);
    const amount = billed ?? chargeAmount(quantity, rate);
    if (isUndivided) {
      undivided += 1;
    } else if (place >= 0 && amount === null) {
      unpriced += 1;
    } else if (place >= 0) {
      priced += 1;
      cents += toCents(
        weights.length > 1 ? apportion(amount, weights)[place] : amount,
      );
    }
  }
  return {
    id: row.id,
    name: row.name,
    count: priced + unpriced + undivided,
    amount: priced > 0 ? cents / 100 : null,
    unpriced,
    undivided,
  };
};

const sumOf = (records, valueOf) =>
  records.reduce((sum, record) => sum + valueOf(record), 0);

/** An owner's part of a month's charges, horse by horse, with counts of those it leaves out. */
export const readOwnerMonth = async (sql, ownerId, month) => {
  const horses = (await listHorsesEverOwned(sql, ownerId, month))
    .map(row => estimateHorse(row, ownerId))
    .filter(({count}) => count > 0);
  const priced = horses.filter(({amount}) => amount !== null);
  return {
    month,
    horses,
    amount:
      horses.length > 0 && priced.length === 0
        ? null
        : sumOf(priced, ({amount}) => toCents(amount)) / 100,
    leftOut: sumOf(horses, ({unpriced, undivided}) => unpriced + undivided),
  };
};
