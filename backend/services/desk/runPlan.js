import {createHash} from 'node:crypto';

import {readBooks, textOf} from './books.js';
import {requireDay} from './days.js';
import {rollOf} from './ownerRoll.js';
import {dividePosting, ownerIdsOf, planPostings} from './postings.js';
import {readSettings} from './settings.js';
import {toCents} from '../../../contract/apportion.js';
import {addDays} from '../../../contract/days.js';
import {amountOf} from '../../../contract/money.js';
import {keptWith, remember} from '../../../contract/remember.js';
import {untilChanged} from '../../database/untilChanged.js';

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

/** The ids of the owners who get an invoice, in the order of their names. */
const listInvoicedOwners = (postings, owners) => {
  const ids = new Set();
  for (const ownerIds of new Set(postings.map(ownerIdsOf))) {
    ownerIds.forEach(id => ids.add(id));
  }
  return rollOf(owners).ids.filter(id => ids.has(id));
};

export const invoiceNumber = ({invoicePrefix, nextNumber}, place) =>
  invoicePrefix + String(nextNumber + place).padStart(4, '0');

const centsOf = posting =>
  posting.lines?.reduce((cents, {amount}) => cents + toCents(amount), 0) ??
  toCents(posting.amount);

const traceOf = keptWith(({ownerIds, weights}) => `${ownerIds} ${weights}`);

const fingerprintOf = (head, postings) => {
  const numbers = new Map();
  const numberOf = remember(() => numbers.size, numbers);
  const traces = postings.map(({charge, lines, amount, weighed}) =>
    weighed
      ? `${charge.id} ${toCents(amount)} ${numberOf(weighed)}`
      : `${charge.id} ${JSON.stringify(lines)}`,
  );
  return createHash('sha256')
    .update(JSON.stringify(head))
    .update(traces.join())
    .update(Array.from(numbers.keys(), traceOf).join(';'))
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
  const {payers, amounts} = dividePosting(posting);
  const {waited, charge, parts} = posting;
  return {waited, charge: plan.describe(charge), payers, amounts, parts};
};
