import assert from 'node:assert';

import {applyToBooks, profileOf, snapshotOf} from './office.js';
import {findExport} from '../../../backend/database/exports.js';
import {sessionOf} from '../../src/services/runtime.js';
import {besideFirstImport, readCopy} from '../copies.js';

// Through JSON, since Jest's own Object and Array fail a strict comparison.
const assertSame = (actual, expected, what) =>
  assert.equal(JSON.stringify(actual), JSON.stringify(expected), what);

const byId = records => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));

const comparable = (copy, hasPrices) => ({
  ...Object.fromEntries(
    ['horses', 'owners'].map(list => [
      list,
      byId(copy[list]).map(record => [
        record.id,
        profileOf(list, record),
        hasPrices ? record.balance ?? null : null,
      ]),
    ]),
  ),
  charges: byId(copy.charges).map(({id, quantity, amount}) => [
    id,
    quantity,
    hasPrices ? amount : null,
  ]),
});

export const checkEqualsFirstImport = async ({relay, stable}, device) => {
  const [copy, first] = await besideFirstImport(relay, stable, device);
  assertSame(copy, first, 'A copy differs from a first import');
};

/** After an import, a phone shows the published books with every later export in them. */
export const checkEqualsOffice = ({stable, office}, device) => {
  const books = JSON.parse(office.published);
  stable
    .offered()
    .filter(({sequence}) => sequence > books.appliedThrough)
    .forEach(exported => applyToBooks(books, exported));
  const hasPrices = sessionOf(device.runtime).role === 'admin';
  assertSame(
    comparable(readCopy(device, {hasPrices}), hasPrices),
    comparable(snapshotOf(books), hasPrices),
    'A copy differs from the office',
  );
};

export const checkEntriesArrivedOnce = ({office: {books}, ledger}) => {
  const received = books.charges
    .filter(({reverses}) => !reverses)
    .map(({id, quantity}) => ({id, quantity}));
  const saved = [...ledger.charges].map(([id, quantity]) => ({id, quantity}));
  assertSame(
    byId(received),
    byId(saved),
    'A charge was lost, doubled or altered',
  );
  for (const {id, rate} of books.charges) {
    assert.equal(
      rate,
      ledger.rates.get(id) ?? rate,
      'An Admin’s rate was not billed',
    );
  }
  const notes = books.notes.map(({id}) => id);
  assertSame(notes.sort(), ledger.notes.sort(), 'A note was lost or doubled');
};

export const checkReversedOnce = ({office: {books}, ledger, restores}) => {
  // A restored relay may take a new reversal before it has the first one back.
  assert.ok(
    restores > 0 || books.secondCredits.length === 0,
    'A reversal was doubled',
  );
  const credits = books.charges.filter(({reverses}) => reverses);
  assertSame(
    credits.map(({reverses}) => reverses).sort(),
    [...new Set(ledger.reversals.values())].sort(),
    'A reversal was lost or doubled',
  );
  for (const {reverses, rate} of credits) {
    const original = books.charges.find(({id}) => id === reverses);
    assert.ok(
      rate === 0 || rate === -original.rate,
      'A credit is at another rate',
    );
  }
};

export const checkNoEditLostUnreported = ({
  devices,
  stable,
  office,
  ledger,
  restores,
}) => {
  const {books, removed} = office;
  for (const list of ['horses', 'owners']) {
    for (const record of books[list]) {
      for (const [field, value] of profileOf(list, record)) {
        ledger.account(record.id, field, value);
      }
    }
  }
  const remarks = devices.flatMap(({sqlite}) =>
    sqlite.prepare('SELECT remark FROM exportRemarks').pluck().all(),
  );
  const deskWarnings = stable
    .offered()
    .flatMap(({sequence}) => findExport(stable.db(), sequence).warnings);
  for (const {id, field, lost} of [
    ...remarks.map(text => JSON.parse(text)),
    ...books.overwritten,
    // A second restore can lose the relay's memory of an edit that came ahead of
    // its horse. Then only the office knows that it could not place it. It can also
    // hold a package back until after its sender's answer, and then the desk is told.
    ...(restores > 1 ? [...books.ignored, ...deskWarnings] : []),
  ]) {
    ledger.account(id, field, lost);
  }
  const lost = ledger.lostEdits(id => removed.has(id));
  assertSame(lost, [], `An edit was lost unreported: ${lost}`);
};
