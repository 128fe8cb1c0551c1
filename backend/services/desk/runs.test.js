import {changeRecords} from './changeRecords.js';
import {previewRun} from './preview.js';
import {settleChangedParts} from './rebills.js';
import {resumeInvoicing} from './resume.js';
import {reverseCharge} from './reverse.js';
import {createRun, readRun, withdrawRun} from './runs.js';
import {changeSettings} from './settings.js';
import {
  addDeskStable,
  amountsOfRun,
  sharesOf,
} from '../../testing/deskStable.js';
import {chargeOf} from '../../testing/http.js';
import {shareStandIn} from '../../testing/standIn.js';
import {holdInvoicing} from '../backup.js';

const relay = shareStandIn();
const through = '2026-12-31';
let stable;
let db;
beforeEach(() => {
  stable = addDeskStable(relay);
  db = stable.db();
});

const preview = () => previewRun(db, {through});
const bill = () => amountsOfRun(db, createRun(db, {through}));
const reverse = chargeId => reverseCharge(db, {user: stable.user, chargeId});
const correctBold = percents =>
  stable.send({
    horses: [
      {
        id: 'bold',
        ownerships: sharesOf(percents),
        earlierShares: [],
        previous: {ownerships: [], earlierShares: []},
      },
    ],
  });

test('a run bills each charge up to its day once, by the shares of its days, with consecutive numbers', () => {
  stable.charge({
    itemCode: 'DAY',
    fromDate: '2026-12-01',
    date: through,
    quantity: 31,
  });
  stable.charge({horseId: 'bold', rate: 45.55});
  stable.charge({date: '2027-01-01'});
  const number = createRun(db, {through});
  expect(amountsOfRun(db, number)).toEqual({
    lark: [1627.5, 22.78],
    oak: [294.5, 22.77],
  });
  expect(readRun(db, number)).toMatchObject({
    total: 1967.55,
    dueDate: '2027-01-14',
    invoices: [
      {number: 'HT-0001', total: 317.27},
      {number: 'HT-0002', total: 1650.28},
    ],
  });
  expect(() => createRun(db, {through})).toThrow('nothing to invoice');

  stable.charge({date: '2026-12-01'});
  expect(readRun(db, createRun(db, {through})).invoices).toMatchObject([
    {number: 'HT-0003', total: 20},
  ]);
});

test('a sealed run does not change with the lists', () => {
  stable.charge();
  const number = createRun(db, {through});
  const sealed = readRun(db, number);
  changeRecords(db, {
    owners: [{id: 'lark', name: 'Other'}],
    chargeItems: [{code: 'WORM', accountCode: '9'}],
  });
  changeSettings(db, {name: 'Renamed', daysToPay: '1'});
  expect(readRun(db, number)).toEqual(sealed);
});

test('one preview makes one run, and none once its charges or shares have changed', () => {
  stable.charge({horseId: 'bold'});
  const stale = preview();
  correctBold({lark: 60, oak: 40});
  expect(() => createRun(db, stale)).toThrow('have changed');

  const shown = preview();
  stable.charge({date: '2027-01-02'});
  expect([createRun(db, shown), createRun(db, shown)]).toEqual([1, 1]);
});

test('only the latest run can be withdrawn, and its numbers are not used again', () => {
  for (const date of ['2026-12-01', '2026-12-02']) {
    stable.charge({date});
    createRun(db, {through});
  }
  expect(() => withdrawRun(db, 1)).toThrow('Only the latest');
  withdrawRun(db, 2);
  expect(() => readRun(db, 2)).toThrow('was withdrawn');
  expect(() => changeSettings(db, {nextNumber: '2'})).toThrow(
    'has used the numbers up to 2',
  );
  expect(readRun(db, createRun(db, {through}))).toMatchObject({
    number: 3,
    firstInvoice: 'HT-0003',
    total: 20,
  });
});

test('what cannot be billed is held back with its cause, holds up nothing, and follows once mended', () => {
  changeRecords(db, {
    chargeItems: [{code: 'VET'}],
    owners: [
      {id: 'pat', name: 'Mill Race Stud'},
      {id: 'twin', name: 'mill-race stud'},
    ],
    horses: [
      {id: 'alone', name: 'Alone'},
      {id: 'half', name: 'Half', ownerships: sharesOf({lark: 50})},
      {id: 'lost', name: 'Lost', ownerships: sharesOf({gone: 100})},
      {id: 'twins', name: 'Twins', ownerships: sharesOf({pat: 100})},
    ],
  });
  stable.charge({itemCode: 'VET'});
  ['alone', 'half', 'lost', 'twins', 'unlisted', 'bold'].forEach(horseId =>
    stable.charge({horseId}),
  );
  expect(bill()).toEqual({lark: [10], oak: [10]});
  expect(preview().held.map(({cause}) => cause)).toEqual([
    'noRate',
    'noOwner',
    'sharesNotWhole',
    'ownerGone',
    'namesake',
    'horseGone',
  ]);

  changeRecords(db, {
    chargeItems: [{code: 'VET', defaultRate: 80}],
    owners: [{id: 'twin', name: 'Mill Race Racing'}],
  });
  expect(bill()).toEqual({lark: [60], oak: [20], pat: [20]});
});

describe('a reversed charge', () => {
  test('appears nowhere if it was not billed, even without a price', () => {
    reverse(stable.charge());
    reverse(stable.charge({itemCode: 'UNKNOWN'}));
    expect(preview()).toMatchObject({invoices: [], held: []});
  });

  test('is credited to those who paid it, whoever owns the horse now', () => {
    const id = stable.charge({horseId: 'bold', rate: 45.55});
    bill();
    correctBold({oak: 100});
    reverse(id);
    expect(() => reverse(id)).toThrow('reversed already');
    expect(preview().changedParts).toEqual([]);
    expect(bill()).toEqual({lark: [-22.78], oak: [-22.77]});
  });
});

test('a likely double is shown until one of the two is reversed', () => {
  const first = stable.charge();
  bill();
  const second = stable.charge();
  const third = stable.charge({horseId: 'bold'});
  const fourth = stable.charge({horseId: 'bold'});
  expect(
    preview()
      .doubles.map(({charge, other}) => [charge.id, other.id])
      .sort(),
  ).toEqual(
    [
      [second, first],
      [fourth, third],
    ].sort(),
  );
  [second, third].forEach(reverse);
  expect(preview().doubles).toEqual([]);
});

describe('when a back-dated change alters billed parts', () => {
  beforeEach(() => {
    stable.charge({horseId: 'bold'});
    bill();
    correctBold({lark: 80, oak: 20});
    stable.charge();
    bill();
    expect(preview().changedParts).toMatchObject([
      {billed: [{amount: 10}, {amount: 10}], due: [{amount: 16}, {amount: 4}]},
    ]);
  });

  test('they can be billed afresh, as credits and new lines', () => {
    settleChangedParts(db, {horseId: 'bold', billsAfresh: true});
    expect(bill()).toEqual({lark: [-10, 16], oak: [-10, 4]});
    expect(preview().changedParts).toEqual([]);
    withdrawRun(db, 3);
    expect(bill()).toEqual({lark: [-10, 16], oak: [-10, 4]});
  });

  test('or left as they were', () => {
    settleChangedParts(db, {horseId: 'bold', billsAfresh: false});
    expect(preview()).toMatchObject({changedParts: [], invoices: []});
  });
});

test('after a restore invoicing waits, and what a lost run covered is not billed again', () => {
  const kept = stable.charge({horseId: 'bold'});
  holdInvoicing(db, '2027-01-01T00:00:00Z');
  expect(() => createRun(db, {through})).toThrow('Invoicing waits');
  const runAt = Date.now() + 5;
  jest.spyOn(Date, 'now').mockReturnValue(runAt + 1000);
  resumeInvoicing(db, {
    nextNumber: '40',
    lostRuns: [{through, createdAt: new Date(runAt).toISOString()}],
  });
  stable.send({
    resent: {sequence: runAt - 1, follows: 0},
    charges: [chargeOf({date: '2026-12-02'})],
  });
  stable.charge({date: '2026-12-03', rate: 7});
  reverse(kept);
  jest.restoreAllMocks();

  const number = createRun(db, {through});
  expect(readRun(db, number).firstInvoice).toBe('HT-0040');
  expect(amountsOfRun(db, number)).toEqual({lark: [7, -10], oak: [-10]});
});

test('each repeat is one likely double, also beside a billed or a later charge', () => {
  const pairs = () =>
    preview().doubles.map(({charge, other}) => [charge.id, other.id]);
  const billed = stable.charge({date: '2026-12-05'});
  bill();
  const again = stable.charge({date: '2026-12-05'});
  expect(pairs()).toEqual([[again, billed]]);
  bill();
  expect(pairs()).toEqual([]);

  const due = stable.charge({date: through});
  const later = stable.charge({
    fromDate: through,
    date: '2027-01-01',
    quantity: 2,
  });
  expect(pairs()).toEqual([[later, due]]);
  [1, 2, 3].forEach(() => stable.charge({horseId: 'bold'}));
  expect(pairs()).toHaveLength(3);
});
