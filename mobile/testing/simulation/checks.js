import assert from 'node:assert';

import {applyExport, sharesOf} from '../../../backend/demo/officeBook.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';

// Through JSON, since Jest's own Object and Array fail a strict comparison.
const assertSame = (actual, expected, what) =>
  assert.equal(JSON.stringify(actual), JSON.stringify(expected), what);

const byId = records => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));

const comparable = ({horses, owners, charges}, hasPrices) => ({
  horses: byId(horses).map(horse => [
    horse.id,
    normaliseFields('horse', horse),
  ]),
  owners: byId(owners).map(owner => [
    owner.id,
    normaliseFields('owner', owner),
  ]),
  charges: byId(charges).map(({id, quantity, amount}) => [
    id,
    quantity,
    hasPrices ? amount : null,
  ]),
});

/** After an import, a phone shows the published book with every later export in it. */
export const checkCopy = ({stable, office}, device) => {
  const book = JSON.parse(office.published);
  stable
    .exports(book.appliedThrough)
    .forEach(exported => applyExport(book, exported));
  const [horses, owners, , charges, , [{pricesAt}]] = device.dump();
  const copy = {
    horses: horses.map(row => ({
      ...row,
      ownerships: JSON.parse(row.ownerships),
    })),
    owners: owners.map(row => ({
      ...row,
      noteEmails: JSON.parse(row.noteEmails),
    })),
    charges,
  };
  const expected = {
    ...book,
    horses: book.horses.map(horse => ({
      ...horse,
      ownerships: sharesOf(book, horse.id),
    })),
  };
  assertSame(
    comparable(copy, true),
    comparable(expected, pricesAt),
    'A copy differs from the office',
  );
};

export const checkEntriesArrivedOnce = ({stable, ledger}) => {
  const saved = [...ledger.charges].map(([id, quantity]) => ({id, quantity}));
  const received = stable
    .received('charges')
    .map(({id, quantity}) => ({id, quantity}));
  assertSame(
    byId(received),
    byId(saved),
    'A charge was lost, doubled or altered',
  );
  const notes = stable.received('notes').map(({id}) => id);
  assertSame(notes.sort(), ledger.notes.sort(), 'A note was lost or doubled');
};

export const checkNoEditLostUnreported = async ({devices, office, ledger}) => {
  const {book} = office;
  const finals = [
    ...book.horses.map(horse => [
      'horse',
      {...horse, ownerships: sharesOf(book, horse.id)},
    ]),
    ...book.owners.map(owner => ['owner', owner]),
  ];
  for (const [kind, record] of finals) {
    for (const [field, value] of Object.entries(
      normaliseFields(kind, record),
    )) {
      ledger.account(record.id, field, value);
    }
  }
  const stored = devices.flatMap(({sqlite}) =>
    sqlite.prepare('SELECT remark FROM exportRemarks').pluck().all(),
  );
  for (const {id, field, lost} of [
    ...stored.map(text => JSON.parse(text)),
    ...office.overwritten,
  ]) {
    ledger.account(id, field, lost);
  }
  const lost = ledger.lostEdits(id => office.removed.has(id));
  assertSame(lost, [], `An edit was lost unreported: ${lost}`);
};
