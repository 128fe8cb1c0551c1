import fc from 'fast-check';

import {readBatch} from './chargeLines';
import {findChargeLines, findHorsesLacking} from './chargeMonth';
import {readOwnerMonth} from './ownerMonth';
import {readPendingPages} from './pending';
import {withoutPrices} from './withoutPrices';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {chargeAmount, totalAmount} from '../../../contract/money';
import {importedPhone} from '../../testing/testPhone';
import {monthOf} from '../rules/dates';
import {reverseCharges} from '../services/charges';

const relay = shareStandIn();
const DECEMBER = monthOf('2026-12-01');

const charge = (id, values) => ({
  id,
  horseId: 'amber',
  itemCode: 'WORM',
  date: '2026-12-20',
  quantity: 1,
  rate: 20,
  description: '',
  ...values,
});
const phoneWith = overrides =>
  importedPhone(relay, relay.addStable(smallStable(overrides)));
const december = (device, filter, limit = 50) =>
  device.read(
    findChargeLines,
    {isWholeStable: true, month: DECEMBER, ...filter},
    limit,
  );
const idsOf = ({lines}) => lines.map(({id}) => id);

test('a month is paged by line, and counts and adds up all of it', async () => {
  const device = await phoneWith({
    charges: [
      charge('before', {date: '2026-11-30'}),
      charge('first', {date: '2026-12-01'}),
      charge('last', {date: '2026-12-31', amount: 19.5}),
      charge('after', {date: '2027-01-01'}),
    ],
  });
  const [batchId] = await device.addCharges(
    ['amber', 'bold', 'desert'].map(horseId => ({horseId, date: '2026-12-15'})),
  );
  expect(await december(device, {}, 2)).toMatchObject({
    count: 5,
    amount: 159.5,
    hasMore: true,
    lines: [
      {id: 'last', count: 1},
      {
        batchId,
        count: 3,
        horses: 3,
        quantity: 2,
        rate: 20,
        amount: 120,
        enteredBy: 'admin',
      },
    ],
  });
  expect((await december(device, {}, 3)).hasMore).toBe(false);
  expect(idsOf(await device.read(findChargeLines, {}, 50))).toEqual([batchId]);

  const forStaff = await device.read(sql =>
    findChargeLines(withoutPrices(sql), {}, 50),
  );
  expect(forStaff.count).toBe(3);
  expect(JSON.stringify(forStaff)).not.toMatch(/"(rate|amount|ties)"/);
});

test('a total follows the money rule to the cent, and is unknown if a price is', async () => {
  const prices = fc
    .sample(
      fc.tuple(
        fc.integer({min: 1, max: 400}),
        fc.integer({min: -9999, max: 99999}),
      ),
      {seed: 1, numRuns: 500},
    )
    .map(([halves, mills]) => ({quantity: halves / 2, rate: mills / 1000}));
  const device = await phoneWith({
    charges: [
      ...prices.map((price, index) => charge(`${index}`, price)),
      charge('tie', {rate: 1.005}),
      charge('unpriced', {itemCode: 'DAY', rate: null}),
    ],
  });
  expect((await december(device, {itemCode: 'WORM'})).amount).toBe(
    totalAmount([
      1.01,
      ...prices.map(({quantity, rate}) => chargeAmount(quantity, rate)),
    ]),
  );
  expect((await december(device)).amount).toBeNull();
});

test('every word of a search is in the horse, item, description or user', async () => {
  const device = await phoneWith({
    charges: [
      charge('a', {description: '50% Newbury'}),
      charge('b', {horseId: 'desert', itemCode: 'DAY'}),
      charge('c', {horseId: 'bold'}),
    ],
  });
  const own = await device.addCharge({horseId: 'bold', date: '2026-12-01'});
  const found = async typed => idsOf(await december(device, {typed}));
  expect(await found('desert train')).toEqual(['b']);
  expect(await found('worm newb')).toEqual(['a']);
  expect(await found('o’mara')).toEqual(['c', own]);
  expect(await found('Admin')).toEqual([own]);
  expect(await found('%')).toEqual(['a']);
  expect(await found("'; --")).toEqual([]);
});

test('a batch counts horses, and what is unexported or reversed', async () => {
  const device = await phoneWith();
  const days = (horseId, fromDate, date) => ({
    horseId,
    fromDate,
    date,
    itemCode: 'DAY',
  });
  const ids = await device.addCharges([
    days('bold', '2026-12-01', '2026-12-31'),
    days('amber', '2026-12-01', '2026-12-09'),
    days('amber', '2026-12-20', '2026-12-31'),
  ]);
  await device.export();
  await reverseCharges(device.runtime, [ids[1]]);
  device.sqlite
    .prepare("UPDATE charges SET exportState = 'pending' WHERE id = ?")
    .run(ids[0]);
  expect(await device.read(readBatch, ids[0], 2)).toMatchObject({
    count: 3,
    horses: 2,
    fromDate: '2026-12-01',
    date: '2026-12-31',
    exportState: 'pending',
    pending: 1,
    exported: 2,
    reversed: 1,
    isReversed: 0,
    hasMore: true,
    charges: [{id: ids[1]}, {id: ids[2]}],
  });
  expect(await device.read(readBatch, 'gone', 2)).toBeNull();
  const {pages} = await device.read(readPendingPages, 1);
  expect(pages.charges).toMatchObject({
    count: 2,
    hasMore: true,
    records: [{id: ids[0], count: 1}],
  });
});

test('a horse lacks an item unless a charge of it stands, or it had not arrived', async () => {
  const [amber] = smallStable().horses;
  const horse = (id, values) => ({
    ...amber,
    id,
    remoteId: id,
    name: id,
    ...values,
  });
  const device = await phoneWith({
    horses: [
      ...['charged', 'overlapping', 'reversed'].map(id => horse(id)),
      horse('arrived', {arrivedOn: '2026-12-31'}),
      horse('later', {arrivedOn: '2027-01-01'}),
      horse('retired', {status: 'retired'}),
    ],
    ownerships: [],
    charges: [
      charge('a', {horseId: 'charged'}),
      charge('b', {
        horseId: 'overlapping',
        fromDate: '2026-12-25',
        date: '2027-01-02',
      }),
      charge('c', {horseId: 'reversed'}),
    ],
  });
  await reverseCharges(device.runtime, ['c']);
  expect(await device.read(findHorsesLacking, 'WORM', DECEMBER)).toMatchObject({
    horseIds: ['arrived', 'reversed'],
    isByDay: true,
  });
  expect((await device.read(findHorsesLacking, 'DAY', DECEMBER)).isByDay).toBe(
    false,
  );
});

test('an owner’s month follows a sale, and counts what it leaves out', async () => {
  const [amber, bold] = smallStable().horses;
  const share = (horseId, ownerId, sharePercent) => ({
    horseId,
    ownerId,
    sharePercent,
  });
  const device = await phoneWith({
    horses: [
      {
        ...amber,
        earlierShares: [
          {
            until: '2026-12-12',
            ownerships: [{ownerId: 'long', sharePercent: 100}],
          },
        ],
      },
      bold,
    ],
    ownerships: [
      share('amber', 'lark', 75),
      share('amber', 'oak', 25),
      share('bold', 'oak', 60),
    ],
    charges: [
      charge('days', {
        fromDate: '2026-12-01',
        date: '2026-12-31',
        quantity: 31,
        rate: 62,
      }),
      charge('unpriced', {rate: null}),
      charge('mistake'),
      charge('undivided', {horseId: 'bold'}),
    ],
  });
  await reverseCharges(device.runtime, ['mistake']);
  expect(await device.read(readOwnerMonth, 'oak', DECEMBER)).toMatchObject({
    amount: 294.5,
    leftOut: 2,
    horses: [
      {id: 'amber', amount: 294.5, count: 2, unpriced: 1},
      {id: 'bold', amount: null, undivided: 1},
    ],
  });
  expect(await device.read(readOwnerMonth, 'long', DECEMBER)).toMatchObject({
    amount: 744,
    leftOut: 0,
    horses: [{id: 'amber', count: 1}],
  });
  expect(
    await device.read(readOwnerMonth, 'oak', monthOf('2026-11-01')),
  ).toMatchObject({amount: 0, horses: []});
});
