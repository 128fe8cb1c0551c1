import {textOf} from './books.js';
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

const addresseeOf = ({id, name, email, address1, address2}) => ({
  id,
  name: textOf(name),
  email: textOf(email),
  address1: textOf(address1),
  address2: textOf(address2),
});

/** The invoices of some of a plan's owners, from their `postings`. `horses` are `[id, name, present share]`. */
export const listInvoices = (
  plan,
  ownerIds,
  postings = postingsFor(plan, ownerIds),
) => {
  const {books, settings} = plan;
  const sums = new Map(
    ownerIds.map(id => [id, {cents: 0, lineCount: 0, horses: []}]),
  );
  const sumsNaming = remember(() => new Set());
  for (const [payers, alike] of groupBy(postings, posting => posting.payers)) {
    const {horseId, horse: name} = alike[0].charge;
    const horse = books.horses.get(horseId);
    const shares = horse && presentSharesOf(horse);
    const named = sumsNaming(horseId);
    payers.forEach(({ownerId}, place) => {
      const sum = sums.get(ownerId);
      if (!sum) {
        return;
      }
      for (const {amounts} of alike) {
        sum.cents += toCents(amounts[place]);
      }
      sum.lineCount += alike.length;
      if (!named.has(sum)) {
        named.add(sum);
        sum.horses.push([horseId, name, shares?.get(ownerId) ?? null]);
      }
    });
  }
  const invoices = [];
  plan.ownerIds.forEach((id, place) => {
    const sum = sums.get(id);
    if (sum) {
      invoices.push({
        number: invoiceNumber(settings, place),
        owner: addresseeOf(books.owners.get(id)),
        total: sum.cents / 100,
        lineCount: sum.lineCount,
        horses: sum.horses,
      });
    }
  });
  return invoices;
};
