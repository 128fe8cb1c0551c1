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
  return plan.postings
    .filter(posting => ownerIdsOf(posting).some(id => wanted.has(id)))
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
  for (const {charge, lines} of postings) {
    for (const {ownerId, amount} of lines) {
      const sum = sums.get(ownerId);
      if (sum) {
        sum.cents += toCents(amount);
        sum.lineCount += 1;
        sum.horses.set(charge.horseId, charge.horse);
      }
    }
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

const plainLineMaker =
  (charge, isCredit) =>
  ({amount, sharePercent}) => ({charge, amount, sharePercent, isCredit});

/**
 * Gives each invoice its `lines`, by horse and date. `lineMaker(charge, isCredit)` works out
 * what the owners' lines have in common, and gives a function from one part to its line.
 */
export const withLines = ({invoices, postings}, lineMaker = plainLineMaker) => {
  const lines = new Map(invoices.map(({owner}) => [owner.id, []]));
  const byHorse = groupBy(postings, ({charge}) => charge.horse);
  for (const horse of [...byHorse.keys()].sort()) {
    for (const {charge, lines: parts} of byHorse.get(horse)) {
      const makerOf = remember(isCredit => lineMaker(charge, isCredit));
      for (const part of parts) {
        lines.get(part.ownerId)?.push(makerOf(Boolean(part.isCredit))(part));
      }
    }
  }
  return invoices.map(invoice => ({
    ...invoice,
    lines: lines.get(invoice.owner.id),
  }));
};
