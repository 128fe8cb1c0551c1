import {ownerIdsOf} from './postings.js';
import {completePosting, invoiceNumber} from './runPlan.js';
import {toCents} from '../../../contract/apportion.js';
import {keptWith, remember} from '../../../contract/remember.js';

const presentSharesOf = keptWith(
  ({ownerships}) =>
    new Map(
      ownerships.map(({ownerId, sharePercent}) => [ownerId, sharePercent]),
    ),
);

/** The complete postings that have a line for any of these owners. */
export const postingsFor = (plan, ownerIds) => {
  const wanted = new Set(ownerIds);
  const hasWanted = remember(ids => ids.some(id => wanted.has(id)));
  return plan.postings
    .filter(posting => hasWanted(ownerIdsOf(posting)))
    .map(posting => completePosting(plan, posting));
};

/** The invoices of some of a plan's owners, from their `postings`. `horses` are `[id, name, present share]`. */
export const listInvoices = (
  plan,
  ownerIds,
  postings = postingsFor(plan, ownerIds),
) => {
  const sums = new Map(
    ownerIds.map(id => [id, {cents: 0, lineCount: 0, horses: new Map()}]),
  );
  const sumsOfPayers = new Map();
  for (const {charge, payers, amounts} of postings) {
    if (!sumsOfPayers.has(payers)) {
      const found = payers.map(({ownerId}) => sums.get(ownerId));
      found.forEach(sum => sum?.horses.set(charge.horseId, charge.horse));
      sumsOfPayers.set(payers, found);
    }
    sumsOfPayers.get(payers).forEach((sum, place) => {
      if (sum) {
        sum.cents += toCents(amounts[place]);
        sum.lineCount += 1;
      }
    });
  }
  const shareOf = (ownerId, horseId) => {
    const horse = plan.books.horses.get(horseId);
    return (horse && presentSharesOf(horse).get(ownerId)) ?? null;
  };
  return plan.ownerIds.flatMap((id, place) => {
    const sum = sums.get(id);
    return sum
      ? {
          number: invoiceNumber(plan.settings, place),
          owner: plan.books.owners.get(id),
          total: sum.cents / 100,
          lineCount: sum.lineCount,
          horses: Array.from(sum.horses, ([horseId, name]) => [
            horseId,
            name,
            shareOf(id, horseId),
          ]),
        }
      : [];
  });
};
