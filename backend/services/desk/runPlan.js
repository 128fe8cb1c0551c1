import {createHash} from 'node:crypto';

import {readBooks} from './books.js';
import {requireDay} from './days.js';
import {amountOf, planPostings} from './postings.js';
import {readSettings} from './settings.js';
import {addDays} from '../../../contract/days.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';
import {untilChanged} from '../../database/untilChanged.js';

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

/** Sums each owner's lines. `trace` has every line's owner and amount, as numbers that are quick to hash. */
const sumByOwner = (postings, {owners, horses}) => {
  const sums = new Map();
  const trace = [];
  for (const {charge, lines} of postings) {
    const {horseId, horse} = charge;
    const isThisHorse = entry => entry[0] === horseId;
    for (const {ownerId, amount} of lines) {
      let sum = sums.get(ownerId);
      if (!sum) {
        const owner = owners.get(ownerId);
        const sortKey = sortKeyOf(textOf(owner.name));
        sum = {
          owner,
          sortKey,
          place: sums.size,
          cents: 0,
          lineCount: 0,
          horses: [],
        };
        sums.set(ownerId, sum);
      }
      sum.cents += toCents(amount);
      sum.lineCount += 1;
      trace.push(sum.place, amount);
      if (!sum.horses.some(isThisHorse)) {
        const held = horses
          .get(horseId)
          ?.ownerships.find(share => share.ownerId === ownerId);
        sum.horses.push([horseId, horse, held?.sharePercent ?? null]);
      }
    }
  }
  return {sums, trace};
};

/** One invoice an owner, in the order of their names. `horses` are `[id, name, present share]`. */
const listInvoices = (sums, {invoicePrefix, nextNumber}) =>
  [...sums.values()]
    .sort((a, b) =>
      a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey),
    )
    .map(({owner, cents, lineCount, horses}, index) => ({
      number: invoicePrefix + String(nextNumber + index).padStart(4, '0'),
      owner,
      total: cents / 100,
      lineCount,
      horses,
    }));

const fingerprintOf = (head, postings, {sums, trace}) =>
  createHash('sha256')
    .update(JSON.stringify(head))
    .update([...sums.keys()].join())
    .update(postings.map(({charge}) => charge.id).join())
    .update(new Float64Array(trace))
    .digest('hex');

/** All that a run through this day would hold. Its `fingerprint` changes whenever an invoice would. */
export const planRun = untilChanged((db, through) => {
  requireDay('through', 'The last day', through);
  const books = readBooks(db);
  const settings = readSettings(db);
  const {postings, held} = planPostings(db, books, through);
  const describe = charge => describeCharge(charge, books, settings);
  for (const posting of postings) {
    posting.charge = describe(posting.charge);
  }
  const summed = sumByOwner(postings, books);
  const invoices = listInvoices(summed.sums, settings);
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
    untaxedCount: postings.filter(
      ({charge, lines}) => lines.length > 0 && !charge.taxType,
    ).length,
    total: invoices.reduce((cents, {total}) => cents + toCents(total), 0) / 100,
  };
  return {
    books,
    settings,
    describe,
    postings,
    held,
    invoices,
    head,
    fingerprint: fingerprintOf(head, postings, summed),
  };
});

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
