import {ownerIdsOf} from './postings.js';
import {completePosting, invoiceNumber} from './runPlan.js';
import {toCents} from '../../../contract/apportion.js';
import {groupBy} from '../../../contract/groups.js';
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

const plainLineMaker = (charge, isCredit) => (amount, sharePercent) => ({
  charge,
  amount,
  sharePercent,
  isCredit,
});

/**
 * Gives each invoice its `lines`, by horse and date. `lineMaker(charge, isCredit)` works out what
 * the owners' lines have in common, and gives a function from an amount and a share to a line.
 */
export const withLines = ({invoices, postings}, lineMaker = plainLineMaker) => {
  const lines = new Map(invoices.map(({owner}) => [owner.id, []]));
  const linesOfPayers = remember(payers =>
    payers.map(({ownerId}) => lines.get(ownerId)),
  );
  const addLines = ({charge, payers, amounts}) => {
    const makerOf = remember(isCredit => lineMaker(charge, isCredit));
    linesOfPayers(payers).forEach((own, place) => {
      const {sharePercent, isCredit = false} = payers[place];
      own?.push(makerOf(isCredit)(amounts[place], sharePercent));
    });
  };
  const byHorse = groupBy(postings, ({charge}) => charge.horse);
  for (const horse of [...byHorse.keys()].sort()) {
    byHorse.get(horse).forEach(addLines);
  }
  return invoices.map(invoice => ({
    ...invoice,
    lines: lines.get(invoice.owner.id),
  }));
};
