import {changeRecords} from './changeRecords.js';
import {requireDay} from './days.js';
import {markAllDaysCharged} from '../../database/chargedDays.js';
import {listUnapplied, recordEntry, findEntry} from '../../database/exports.js';
import {collectedThrough} from '../../database/officeCursor.js';
import {
  findPublish,
  listRecords,
  listReversedIds,
} from '../../database/records.js';
import {listRuns} from '../../database/runs.js';
import {
  findOfficeKind,
  readStoredSettings,
  storeOfficeKind,
} from '../../database/settings.js';
import {
  addUninvoicedToWaiting,
  summariseUninvoiced,
} from '../../database/uninvoiced.js';
import {clearWaiting, summariseWaiting} from '../../database/waiting.js';
import {Refusal} from '../refusal.js';

const noteChargedDays = db => {
  for (const id of listReversedIds(db)) {
    if (id && !findEntry(db, 'reversed', String(id))) {
      recordEntry(db, 'reversed', String(id));
    }
  }
  markAllDaysCharged(db);
};

const boundsOfUninvoiced = (db, invoicedThrough) => {
  if (findOfficeKind(db) === 'program') {
    requireDay(
      'invoicedThrough',
      'The day through which the program has invoiced',
      invoicedThrough,
    );
  }
  // Whatever their dates, the program cannot have invoiced charges that it never collected.
  const uncollected = listUnapplied(db, collectedThrough(db)).flatMap(
    ({charges}) => charges.map(({id}) => id),
  );
  return {day: invoicedThrough ?? '', ids: uncollected};
};

/** What `takeOver` would leave to bill. */
export const previewTakeOver = (db, {invoicedThrough}) =>
  db.read(() =>
    summariseUninvoiced(db, boundsOfUninvoiced(db, invoicedThrough)),
  );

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
    if (findOfficeKind(db) !== 'desk') {
      addUninvoicedToWaiting(db, boundsOfUninvoiced(db, invoicedThrough));
      storeOfficeKind(db, 'desk');
      noteChargedDays(db);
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
