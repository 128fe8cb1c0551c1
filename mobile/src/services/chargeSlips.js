import {addDays, countDays} from '../../../contract/days.js';
import {listChargesDuring} from '../database/charges.js';
import {today} from '../rules/dates.js';
import {overlaps, spanOf} from '../rules/dayPlan.js';

export const USUAL_DELAY_DAYS = 90;

const findDoubles = async (sql, charges) => {
  const ownIds = new Set(charges.map(({id}) => id));
  const byHorse = new Map(charges.map(({horseId}) => [horseId, []]));
  for (const held of await listChargesDuring(sql, spanOf(charges), {
    itemCode: charges[0].itemCode,
  })) {
    if (!ownIds.has(held.id)) {
      byHorse.get(held.horseId)?.push(held);
    }
  }
  return charges.flatMap(charge => {
    const other = byHorse
      .get(charge.horseId)
      .find(held => overlaps(held, charge));
    return other ? [{charge, other}] : [];
  });
};

/** What is allowed but probably not meant about charges of one item that are to be saved. */
export const findSlips = async (sql, charges) => {
  const now = today();
  const longAgo = addDays(now, -USUAL_DELAY_DAYS);
  return {
    doubles: await findDoubles(sql, charges),
    future: charges.find(({date}) => date > now),
    old: charges.find(({date}) => date < longAgo),
    tooMany: charges.find(
      ({fromDate, date, quantity}) =>
        fromDate && quantity > countDays(fromDate, date),
    ),
  };
};
