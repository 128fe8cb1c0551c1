import {billingDateOf} from './books.js';
import {changeRecords} from './changeRecords.js';
import {requireDay} from './days.js';
import {markDaysCharged} from '../../database/chargedDays.js';
import {listUnapplied, recordEntry, findEntry} from '../../database/exports.js';
import {collectedThrough} from '../../database/officeCursor.js';
import {findPublish, listRecords} from '../../database/records.js';
import {listRuns} from '../../database/runs.js';
import {
  findOfficeKind,
  readStoredSettings,
  storeOfficeKind,
} from '../../database/settings.js';
import {
  addWaiting,
  clearWaiting,
  summariseWaiting,
} from '../../database/waiting.js';
import {Refusal} from '../refusal.js';

const noteChargedDays = (db, charges) => {
  for (const {reverses} of charges) {
    if (reverses && !findEntry(db, 'reversed', String(reverses))) {
      recordEntry(db, 'reversed', String(reverses));
    }
  }
  for (const charge of charges) {
    if (!charge.reverses && !findEntry(db, 'reversed', charge.id)) {
      markDaysCharged(db, {
        horseId: null,
        itemCode: null,
        date: null,
        ...charge,
      });
    }
  }
};

// Whatever their dates, the program cannot have invoiced charges that it never collected.
const listUninvoiced = (db, charges, invoicedThrough) => {
  const uncollected = new Set(
    listUnapplied(db, collectedThrough(db)).flatMap(exported =>
      exported.charges.map(({id}) => id),
    ),
  );
  return charges.filter(charge => {
    const date = billingDateOf(charge);
    return !date || date > invoicedThrough || uncollected.has(charge.id);
  });
};

// A program's balances would never move again, so they go, unless kept with their time.
const settleBalances = (db, keepsBalances) => {
  const balanceAt = Date.parse(findPublish(db)?.createdAt);
  const settled = list =>
    listRecords(db, list)
      .filter(({balance}) => typeof balance === 'number')
      .map(record => ({
        ...record,
        ...(keepsBalances ? {balanceAt} : {balance: null}),
      }));
  changeRecords(db, {horses: settled('horses'), owners: settled('owners')});
};

/** Makes the desk the stable's office. Gives what is left to bill, as `summariseWaiting` does. */
export const takeOver = (db, {invoicedThrough, keepsBalances}) =>
  db.write(() => {
    const kind = findOfficeKind(db);
    if (kind !== 'desk') {
      const charges = listRecords(db, 'charges');
      if (kind === 'program') {
        requireDay(
          'invoicedThrough',
          'The day through which the program has invoiced',
          invoicedThrough,
        );
      }
      storeOfficeKind(db, 'desk');
      noteChargedDays(db, charges);
      for (const charge of listUninvoiced(db, charges, invoicedThrough ?? '')) {
        addWaiting(db, {
          chargeId: charge.id,
          date: billingDateOf(charge),
          receivedAt: Date.now(),
        });
      }
      settleBalances(db, keepsBalances);
    }
    return summariseWaiting(db);
  });

export const mayHandBack = db =>
  listRuns(db).length === 0 && !readStoredSettings(db).hasReversed;

/** Makes an accounting program the stable's office, which then collects every export that it has not had. */
export const handBack = db =>
  db.write(() => {
    if (!mayHandBack(db)) {
      const message =
        'The desk has created an invoice or a reversal, so a program could bill a charge twice.';
      throw new Refusal(409, 'desk_has_billed', message);
    }
    clearWaiting(db);
    storeOfficeKind(db, 'program');
  });
