import fc from 'fast-check';

import {changeCharges, removeCharges, reverseCharges} from './charges';
import {findSlips} from './chargeSlips';
import {call, chargeOf, packageOf} from '../../../backend/testing/http';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {addDays} from '../../../contract/days';
import {besideFirstImport} from '../../testing/copies';
import {failureOf, importedPhone} from '../../testing/testPhone';
import {findCharge, listChargesById} from '../database/charges';
import {findSealedPackage} from '../database/sealedPackage';
import {today} from '../rules/dates';

const relay = shareStandIn();
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'admin');
});

const HORSES = ['amber', 'bold', 'desert'];
const forAll = details => HORSES.map(horseId => ({horseId, ...details}));
const asStaff = () => device.become(stable.session('staff'));
const reverse = (ids, phone = device) => reverseCharges(phone.runtime, ids);
const send = (role, charges) =>
  call(relay.url, 'POST /export', {
    ...stable.session(role),
    body: packageOf({charges}),
  });
const warningsOf = async phone => (await phone.remarks()).map(({code}) => code);

describe('a batch', () => {
  test('is saved whole or not at all', async () => {
    expect(
      await failureOf(device.addCharges([{}, {horseId: 'bold', quantity: 0}])),
    ).toBe('invalid');
    expect(await device.pending()).toBe(0);
  });

  test('is signed once, and Staff can change and carry it at its rate', async () => {
    const ids = await device.addCharges(forAll({rate: 12.75}));
    expect(
      device.sqlite
        .prepare('SELECT DISTINCT rateSignature FROM charges WHERE batchId = ?')
        .all(ids[0]),
    ).toHaveLength(1);
    asStaff();
    await removeCharges(device.runtime, [ids[0]]);
    await changeCharges(
      device.runtime,
      ids.slice(1).map(id => ({id, quantity: 4})),
    );
    await device.export();
    expect(stable.received('charges')).toMatchObject(
      Array(2).fill({batchId: ids[0], amount: 51}),
    );
  });

  test('lends its signature to no other charge, item or rate', async () => {
    await device.addCharges(forAll({rate: 0}));
    relay.failNext('POST /export', 'loseRequest');
    await failureOf(device.export());
    const [signed] = JSON.parse(
      (await device.read(findSealedPackage)).body,
    ).charges;
    for (const forged of [
      {id: `${signed.id.slice(0, -4)}0003`},
      {
        id: `${signed.id.slice(0, -4)}0003`,
        rateSignature: signed.rateSignature.replace('0.2.', '0.3.'),
      },
      {itemCode: 'DAY'},
      {rate: 1},
      {reverses: 'december'},
    ]) {
      expect((await send('staff', [{...signed, ...forged}])).status).toBe(422);
    }
    expect((await send('staff', [signed])).status).toBe(200);
  });

  test('stores every rate exactly', async () => {
    const rates = fc
      .sample(fc.nat(9999990000), {seed: 1, numRuns: 2000})
      .map(units => units / 10000);
    await device.addCharges(rates.map(rate => ({rate})));
    expect(
      device.sqlite
        .prepare('SELECT rate FROM charges WHERE batchId NOT NULL ORDER BY id')
        .pluck()
        .all(),
    ).toEqual(rates);
  });

  test('keeps its days, its id and its author through an office that drops them', async () => {
    const [id] = await device.addCharges(forAll({fromDate: '2026-12-01'}));
    await device.export();
    const [{sequence, charges}] = stable.exports();
    stable.publish(
      smallStable({
        appliedThrough: sequence,
        charges: charges.map(charge => ({
          ...charge,
          fromDate: undefined,
          batchId: undefined,
          createdBy: undefined,
        })),
      }),
    );
    const other = await importedPhone(relay, stable, 'staff');
    expect(await other.read(findCharge, id)).toMatchObject({
      fromDate: '2026-12-01',
      batchId: id,
      enteredBy: 'admin',
    });
  });
});

test.each([
  {date: '0027-01-06'},
  {date: '2072-01-06'},
  {fromDate: '2027-01-02'},
])('%j is refused', async days => {
  expect(await failureOf(device.addCharge(days))).toBe('invalid');
});

describe('slips', () => {
  const slipsOf = charge =>
    device.read(findSlips, [
      {horseId: 'amber', itemCode: 'WORM', quantity: 1, ...charge},
    ]);

  test('a double shares a day with a charge that stands', async () => {
    const id = await device.addCharge({
      fromDate: '2026-12-10',
      date: '2026-12-20',
    });
    const doublesOf = async charge => (await slipsOf(charge)).doubles;
    expect(await doublesOf({date: '2026-12-20'})).toMatchObject([
      {other: {id, enteredBy: 'admin'}},
    ]);
    expect(
      await doublesOf({fromDate: '2026-12-01', date: '2026-12-10'}),
    ).toHaveLength(1);
    for (const apart of [
      {date: '2026-12-21'},
      {horseId: 'bold'},
      {itemCode: 'DAY'},
      {id},
    ]) {
      expect(await doublesOf({date: '2026-12-15', ...apart})).toEqual([]);
    }
    await device.export();
    await reverse([id]);
    expect(await doublesOf({date: '2026-12-15'})).toEqual([]);
  });

  test.each([
    [{date: today()}, []],
    [{date: addDays(today(), -90)}, []],
    [{date: addDays(today(), 1)}, ['future']],
    [{date: addDays(today(), -91)}, ['old']],
    [{fromDate: addDays(today(), -1), date: today(), quantity: 3}, ['tooMany']],
  ])('%j raises %j', async (charge, raised) => {
    const slips = await slipsOf(charge);
    expect(['future', 'old', 'tooMany'].filter(slip => slips[slip])).toEqual(
      raised,
    );
  });

  test('the second of two phones is told of a double, unless it was meant', async () => {
    const other = await importedPhone(relay, stable, 'staff');
    await device.addCharge();
    await other.addCharge({
      fromDate: '2026-12-30',
      date: '2027-01-02',
      isMeantTwice: false,
    });
    await other.addCharge();
    await device.export();
    await other.export();
    expect(await warningsOf(device)).toEqual([]);
    expect(await other.remarks()).toMatchObject([
      {code: 'likelyDouble', horseName: 'Amber Meridian'},
    ]);
    expect(stable.received('charges')).toHaveLength(3);
  });
});

describe('a reversal', () => {
  const CREDIT = {
    horseId: 'amber',
    itemCode: 'DAY',
    date: '2026-12-31',
    quantity: 10,
    rate: -77.25,
    amount: -772.5,
    reverses: 'december',
  };

  test('needs only its id and its original’s, from an Admin', async () => {
    const bare = {id: 'credit', reverses: 'december'};
    expect((await send('staff', [bare])).json.problems).toMatchObject([
      {id: 'credit', code: 'unsignedRate'},
    ]);
    await send('admin', [bare]);
    expect(stable.received('charges')).toMatchObject([CREDIT]);
  });

  test('can be deleted by an Admin, carried by Staff, and shows only what was credited', async () => {
    await removeCharges(device.runtime, await reverse(['december']));
    const [id] = await reverse(['december']);
    expect(await device.read(listChargesById, ['december'])).toMatchObject([
      {isReversed: 1},
    ]);
    asStaff();
    expect(await failureOf(removeCharges(device.runtime, [id]))).toBe(
      'adminOnly',
    );
    await device.export();
    expect(stable.received('charges')).toMatchObject([CREDIT]);

    device.become(stable.session('admin'));
    expect((await device.read(findCharge, id)).amount).toBeNull();
    await device.fillPrices();
    expect((await device.read(findCharge, id)).amount).toBe(-772.5);
  });

  test('happens once, whoever asks again, and cannot be reversed', async () => {
    const other = await importedPhone(relay, stable);
    const [id] = await reverse(['december']);
    await reverse(['december'], other);
    await device.export();
    await other.export();
    expect(await warningsOf(other)).toEqual(['alreadyReversed']);
    expect(await failureOf(reverse([id]))).toBe('notReversible');
    expect(
      (await send('admin', [{id: 'again', reverses: id}])).json.warnings,
    ).toMatchObject([{code: 'notReversible'}]);
    expect(stable.received('charges')).toHaveLength(1);

    await other.import();
    const [copy, fresh] = await besideFirstImport(relay, stable, other);
    expect(copy).toEqual(fresh);
  });

  test('frees the day, so that entering the charge again is no double', async () => {
    const id = await device.addCharge();
    await device.export();
    await reverse([id]);
    await device.addCharge({quantity: 1, isMeantTwice: false});
    await device.export();
    expect(await warningsOf(device)).toEqual([]);
    expect(stable.received('charges').map(({amount}) => amount)).toEqual([
      40, -40, 20,
    ]);
  });

  test('of an unknown or unpriced charge warns, and credits nothing', async () => {
    await send('admin', [chargeOf({id: 'unpriced', itemCode: 'GONE'})]);
    const {json} = await send('admin', [
      {id: 'a', reverses: 'unpriced'},
      {id: 'b', reverses: 'unknown'},
    ]);
    expect(json.warnings).toMatchObject(
      Array(2).fill({code: 'nothingToCredit'}),
    );
    expect(stable.received('charges').slice(1)).toMatchObject([
      {reverses: 'unpriced', amount: 0},
    ]);
  });

  test('still credits when a restore puts it ahead of its original', async () => {
    const putBack = stable.backUp();
    const other = await importedPhone(relay, stable, 'staff');
    const id = await other.addCharge();
    await other.export();
    await device.import();
    await reverse([id]);
    await device.export();
    putBack();
    await device.import();
    await other.import();
    expect(stable.received('charges').map(({amount}) => amount)).toEqual([
      -40, 40,
    ]);
  });
});
