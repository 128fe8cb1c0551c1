import {createHash} from 'node:crypto';

import {readBooks} from './books.js';
import {requireDay} from './days.js';
import {amountOf, planPostings} from './postings.js';
import {readSettings} from './settings.js';
import {addDays} from '../../../contract/days.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';

const toCents = amount => Math.round(amount * 100);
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

/** One invoice for each owner with a line, in the order of their names. */
const listInvoices = (postings, owners, {invoicePrefix, nextNumber}) => {
  const byOwner = new Map();
  for (const {charge, lines} of postings) {
    for (const {ownerId, amount} of lines) {
      const sum = byOwner.get(ownerId) ?? {
        cents: 0,
        lineCount: 0,
        horses: new Set(),
      };
      byOwner.set(ownerId, sum);
      sum.cents += toCents(amount);
      sum.lineCount += 1;
      sum.horses.add(charge.horse);
    }
  }
  return Array.from(byOwner.keys(), id => [
    sortKeyOf(textOf(owners.get(id).name)),
    id,
  ])
    .sort((a, b) => (a[0] > b[0]) - (a[0] < b[0]))
    .map(([, id], index) => {
      const {cents, lineCount, horses} = byOwner.get(id);
      return {
        number: invoicePrefix + String(nextNumber + index).padStart(4, '0'),
        owner: owners.get(id),
        total: cents / 100,
        lineCount,
        horses: [...horses],
      };
    });
};

/** All that a run through this day would hold. Its `fingerprint` changes whenever an invoice would. */
export const planRun = (db, through) => {
  requireDay('through', 'The last day', through);
  const books = readBooks(db);
  const settings = readSettings(db);
  const {postings, held} = planPostings(db, books, through);
  const describe = charge => describeCharge(charge, books, settings);
  for (const posting of postings) {
    posting.charge = describe(posting.charge);
  }
  const invoices = listInvoices(postings, books.owners, settings);
  const head = {
    through,
    invoiceDate: through,
    dueDate: addDays(through, settings.daysToPay),
    stableName: settings.name,
    prefix: settings.invoicePrefix,
    lastNumber: settings.nextNumber + invoices.length - 1,
    firstInvoice: invoices[0]?.number,
    lastInvoice: invoices.at(-1)?.number,
    invoiceCount: invoices.length,
    chargeCount: postings.filter(({lines}) => lines.length > 0).length,
    total: invoices.reduce((cents, {total}) => cents + toCents(total), 0) / 100,
  };
  const hash = createHash('sha256').update(JSON.stringify(head));
  hash.update(
    postings
      .map(
        ({charge, lines}) =>
          charge.id + lines.map(line => line.ownerId + line.amount),
      )
      .join(),
  );
  return {
    books,
    settings,
    describe,
    postings,
    held,
    invoices,
    head,
    fingerprint: hash.digest('hex'),
  };
};

/** Gives each invoice its `lines`: `{charge, amount, sharePercent, isCredit}`, by horse and date. */
export const withLines = (invoices, postings) => {
  const lines = new Map(invoices.map(({owner}) => [owner.id, []]));
  const byHorse = postings.toSorted(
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
