import {createHash} from 'node:crypto';

import {readBooks} from './books.js';
import {requireDay} from './days.js';
import {linesOf, ownerIdsOf, planPostings} from './postings.js';
import {readSettings} from './settings.js';
import {toCents} from '../../../contract/apportion.js';
import {addDays} from '../../../contract/days.js';
import {amountOf} from '../../../contract/money.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';
import {keptWith} from '../../../contract/remember.js';
import {untilChanged} from '../../database/untilChanged.js';

const textOf = value => String(value ?? '');

/** A charge with the names and codes that its invoice lines need, as they are now. */
const describeCharge = (charge, {horses, items}, settings) => {
  const item = items.get(charge.itemCode);
  return {
    id: charge.id,
    horseId: textOf(charge.horseId),
    horse: textOf(horses.get(charge.horseId)?.name),
    fromDate: charge.fromDate ?? null,
    date: charge.date,
    itemCode: textOf(charge.itemCode),
    item: textOf(item?.description || charge.itemCode),
    description: textOf(charge.description),
    quantity: charge.quantity ?? null,
    rate: charge.rate ?? null,
    amount: amountOf(charge),
    reverses: charge.reverses ?? null,
    accountCode: textOf(item?.accountCode || settings.accountCode),
    taxType: textOf(item?.taxType || settings.taxType),
  };
};

const sortKeyOfOwner = keptWith(({name}) => sortKeyOf(textOf(name)));

/** The ids of the owners who get an invoice, in the order of their names. */
const listInvoicedOwners = (postings, owners) => {
  const ids = new Set();
  for (const ownerIds of new Set(postings.map(ownerIdsOf))) {
    ownerIds.forEach(id => ids.add(id));
  }
  return Array.from(ids, id => [sortKeyOfOwner(owners.get(id)), id])
    .sort((a, b) => (a[0] < b[0] ? -1 : Number(a[0] > b[0])))
    .map(([, id]) => id);
};

const invoiceNumber = ({invoicePrefix, nextNumber}, place) =>
  invoicePrefix + String(nextNumber + place).padStart(4, '0');

const centsOf = posting =>
  posting.lines?.reduce((cents, {amount}) => cents + toCents(amount), 0) ??
  toCents(posting.amount);

const fingerprintOf = (head, postings) => {
  const seen = new Map();
  const traces = postings.map(({charge, lines, amount, weighed}) => {
    if (weighed && !seen.has(weighed)) {
      seen.set(weighed, seen.size);
      return `${charge.id} ${amount} ${weighed.ownerIds} ${weighed.weights}`;
    }
    return `${charge.id} ${amount} ${
      seen.get(weighed) ?? JSON.stringify(lines)
    }`;
  });
  return createHash('sha256')
    .update(JSON.stringify(head))
    .update(traces.join())
    .digest('hex');
};

/** All that a run through this day would hold. Its `fingerprint` changes whenever an invoice would. */
export const planRun = untilChanged((db, through) => {
  requireDay('through', 'The last day', through);
  const books = readBooks(db);
  const settings = readSettings(db);
  const {postings, held} = planPostings(db, books, through);
  const ownerIds = listInvoicedOwners(postings, books.owners);
  const billed = postings.filter(posting => ownerIdsOf(posting).length > 0);
  const head = {
    through,
    invoiceDate: through,
    dueDate: addDays(through, settings.daysToPay),
    stableName: settings.name,
    prefix: settings.invoicePrefix,
    lastNumber: settings.nextNumber + ownerIds.length - 1,
    firstInvoice: invoiceNumber(settings, 0),
    lastInvoice: invoiceNumber(settings, ownerIds.length - 1),
    invoiceCount: ownerIds.length,
    chargeCount: billed.length,
    untaxedCount: billed.filter(
      ({charge}) =>
        !settings.taxType && !books.items.get(charge.itemCode)?.taxType,
    ).length,
    total: billed.reduce((cents, posting) => cents + centsOf(posting), 0) / 100,
  };
  return {
    books,
    settings,
    describe: charge => describeCharge(charge, books, settings),
    postings,
    held,
    ownerIds,
    head,
    fingerprint: fingerprintOf(head, postings),
  };
});

/** A planned posting as it is sealed: divided, and with its charge described. */
export const completePosting = (plan, posting) => {
  const lines = linesOf(posting);
  return {
    waited: posting.waited,
    charge: plan.describe(posting.charge),
    lines,
    parts: posting.parts ?? lines,
  };
};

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
    ownerIds.map(id => [id, {cents: 0, lineCount: 0, horses: []}]),
  );
  for (const {
    charge: {horseId, horse},
    lines,
  } of postings) {
    const isThisHorse = entry => entry[0] === horseId;
    for (const {ownerId, amount} of lines.filter(line =>
      sums.has(line.ownerId),
    )) {
      const sum = sums.get(ownerId);
      sum.cents += toCents(amount);
      sum.lineCount += 1;
      if (!sum.horses.some(isThisHorse)) {
        const held = plan.books.horses
          .get(horseId)
          ?.ownerships.find(share => share.ownerId === ownerId);
        sum.horses.push([horseId, horse, held?.sharePercent ?? null]);
      }
    }
  }
  return plan.ownerIds.flatMap((id, place) => {
    const {cents, lineCount, horses} = sums.get(id) ?? {};
    return horses
      ? [
          {
            number: invoiceNumber(plan.settings, place),
            owner: plan.books.owners.get(id),
            total: cents / 100,
            lineCount,
            horses,
          },
        ]
      : [];
  });
};

/** Gives each invoice its `lines`: `{charge, amount, sharePercent, isCredit}`, by horse and date. */
export const withLines = (invoices, postings) => {
  const lines = new Map(invoices.map(({owner}) => [owner.id, []]));
  const byHorse = postings
    .filter(posting => posting.lines.some(({ownerId}) => lines.has(ownerId)))
    .sort(
      ({charge: a}, {charge: b}) => (a.horse > b.horse) - (a.horse < b.horse),
    );
  for (const {charge, lines: parts} of byHorse) {
    for (const {ownerId, amount, sharePercent, isCredit = false} of parts) {
      lines.get(ownerId)?.push({charge, amount, sharePercent, isCredit});
    }
  }
  return invoices.map(invoice => ({
    ...invoice,
    lines: lines.get(invoice.owner.id),
  }));
};
