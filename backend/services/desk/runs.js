import {withLines} from './invoiceLines.js';
import {listInvoices} from './invoices.js';
import {noteAgreeingShares} from './rebills.js';
import {completePosting, planRun} from './runPlan.js';
import {readSettings} from './settings.js';
import {
  deletePostings,
  insertPostings,
  listPostings,
  listWaited,
} from '../../database/postings.js';
import * as runs from '../../database/runs.js';
import {storeSettings} from '../../database/settings.js';
import {addWaiting, deleteWaiting} from '../../database/waiting.js';
import {claimOffice} from '../office.js';
import {Refusal} from '../refusal.js';

const requireInvoicing = db => {
  claimOffice(db, 'desk');
  const {restoredFrom} = readSettings(db);
  if (restoredFrom) {
    const message = `This data is a backup of ${restoredFrom}. Invoicing waits until an Admin confirms the next invoice number and any run made since.`;
    throw new Refusal(409, 'restored', message);
  }
};

/**
 * Seals a run, and gives its number. With a preview's `fingerprint`, asking twice
 * makes one run, and it is refused as `stale_preview` if it would now be another.
 */
export const createRun = (db, {through, fingerprint, createdBy = null}) =>
  db.write(() => {
    requireInvoicing(db);
    const made = fingerprint && runs.findRunNumber(db, fingerprint);
    if (made) {
      return made;
    }
    const plan = planRun(db, through);
    if (fingerprint && fingerprint !== plan.fingerprint) {
      throw new Refusal(
        409,
        'stale_preview',
        'Charges or shares have changed since this was shown. Check it again.',
      );
    }
    if (plan.ownerIds.length === 0) {
      const held =
        plan.held.length > 0 ? ` Charges held back: ${plan.held.length}.` : '';
      throw new Refusal(
        409,
        'nothing_to_invoice',
        `There is nothing to invoice up to ${through}.${held}`,
      );
    }

    noteAgreeingShares(db, plan.books.horses);
    const postings = plan.postings.map(posting =>
      completePosting(plan, posting),
    );
    const number = runs.insertRun(db, {
      fingerprint: plan.fingerprint,
      head: {...plan.head, createdAt: new Date().toISOString(), createdBy},
      invoices: listInvoices(plan, plan.ownerIds, postings),
    });
    insertPostings(db, number, postings);
    deleteWaiting(
      db,
      postings.map(({charge}) => charge.id),
    );
    storeSettings(db, {nextNumber: plan.head.lastNumber + 1});
    return number;
  });

export const requireRun = (db, number) => {
  const run = Number.isInteger(number) && runs.findRun(db, number);
  if (!run || run.isWithdrawn) {
    const message = run
      ? `Run ${number} was withdrawn.`
      : 'There is no run with that number.';
    throw new Refusal(404, 'unknown_run', message);
  }
  return run;
};

/** A sealed run with its `invoices`, which have no lines. */
export const readRunTotals = (db, number) =>
  db.read(() => ({
    ...requireRun(db, number),
    invoices: runs.readInvoices(db, number),
  }));

/** A sealed run with the `invoices` that `wants` picks, and the `postings` that hold their lines. */
export const readRunPostings = (db, number, wants) =>
  db.read(() => {
    const run = readRunTotals(db, number);
    const invoices = wants ? run.invoices.filter(wants) : run.invoices;
    const horseIds =
      wants && invoices.flatMap(({horses}) => horses.map(([id]) => id));
    return {
      ...run,
      invoices,
      postings: listPostings(db, number, horseIds),
    };
  });

/** The same, with each invoice's lines in place of the postings. */
export const readRun = (db, number, wants) => {
  const {invoices, postings, ...run} = readRunPostings(db, number, wants);
  return {...run, invoices: withLines({invoices, postings})};
};

/** The order of day and month in a run's files. It is fixed with the first, so that none ever changes. */
export const fixDateOrder = (db, number) =>
  db.write(() => {
    const order = requireRun(db, number).dateOrder ?? readSettings(db).dates;
    if (!order) {
      const message =
        'Choose the stable’s date order first, on the Stable page or with “stable set --dates”: day before month (dmy), or month before day (mdy).';
      throw new Refusal(409, 'no_date_order', message);
    }
    runs.storeDateOrder(db, number, order);
    return order;
  });

/** Frees the charges of the latest run. Its invoice numbers are never used again. */
export const withdrawRun = (db, number) =>
  db.write(() => {
    requireInvoicing(db);
    requireRun(db, number);
    if (runs.findLatestRun(db).number !== number) {
      throw new Refusal(
        409,
        'not_latest',
        'Only the latest run can be withdrawn.',
      );
    }
    const freed = listWaited(db, number);
    // One that was to be billed afresh is now unbilled again.
    deleteWaiting(
      db,
      freed.map(({chargeId}) => chargeId),
    );
    freed.forEach(waited => addWaiting(db, waited));
    deletePostings(db, number);
    runs.markWithdrawn(db, number);
  });
