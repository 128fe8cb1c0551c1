import {handBack, previewTakeOver, takeOver} from './handOver.js';
import {previewRun} from './preview.js';
import {reverseCharge} from './reverse.js';
import {createRun} from './runs.js';
import {
  addDeskStable,
  amountsOfRun,
  snapshotFor,
} from '../../testing/deskStable.js';
import {call, chargeOf, packageOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();

test('a take-over leaves what its preview said: later charges, and any whose date cannot be read', () => {
  const charges = [
    {date: '2026-11-30', amount: 1000},
    {date: '2026-12-01', amount: 0.1},
    {date: '2026-12-31', amount: 0.2},
    {date: '2026-12-05'},
    {date: '03/11/2026', amount: 4},
    {date: '2026-11-03T10:00', amount: 8},
    {date: null, amount: 16},
  ].map(details => chargeOf(details));
  const db = relay.addStable(smallStable({charges})).db();
  const bounds = {invoicedThrough: '2026-11-30'};
  const left = {count: 6, firstDate: '', lastDate: '2026-12-31', amount: 28.3};
  expect(previewTakeOver(db, bounds)).toEqual(left);
  expect(takeOver(db, bounds)).toEqual(left);
});

test('what is left to bill is what the run bills, however a program gives or omits an amount', () => {
  const charges = [
    {amount: 1e-7},
    {amount: -2.5},
    {amount: 0, rate: 1000},
    {amount: '', rate: 1.005},
    {amount: null, rate: 10},
    {rate: 100, description: 'É "amount":7 "date":"2020-01-01"'},
  ].map(details => chargeOf({date: '2026-12-05', quantity: 1, ...details}));
  const db = relay.addStable(smallStable({charges})).db();
  const bounds = {invoicedThrough: '2026-11-30'};
  const left = {count: 6, amount: 108.51};
  expect(previewTakeOver(db, bounds)).toMatchObject(left);
  expect(takeOver(db, bounds)).toMatchObject(left);
  expect(previewRun(db, {through: '2026-12-31'}).total).toBe(left.amount);
});

test('after a take-over, each of the program’s repeats that is still to bill is one likely double', async () => {
  const onDay = (id, date, details) => chargeOf({id, date, ...details});
  const stable = relay.addStable(
    smallStable({
      charges: [
        onDay('old', '2026-11-02'),
        onDay('old again', '2026-11-02'),
        onDay('days', '2026-12-03', {fromDate: '2026-11-28'}),
        onDay('billed', '2026-11-29'),
        onDay('reversed', '2026-12-10'),
        onDay('its reversal', '2026-12-10', {reverses: 'reversed'}),
        onDay('meant', '2026-12-10'),
        onDay('another horse', '2026-12-10', {horseId: 'bold'}),
        onDay('no horse', '2026-12-10', {horseId: null}),
      ],
    }),
  );
  await call(relay.url, 'POST /export', {
    ...stable.session('staff'),
    body: packageOf({
      charges: [onDay('second', '2026-12-20'), onDay('first', '2026-12-20')],
    }),
  });
  takeOver(stable.db(), {invoicedThrough: '2026-11-30'});
  const {doubles} = previewRun(stable.db(), {through: '2026-12-31'});
  expect(doubles.map(({charge, other}) => [charge.id, other.id])).toEqual([
    ['days', 'billed'],
    ['second', 'first'],
  ]);
});

describe('a stable has one office', () => {
  const through = '2026-12-31';
  let stable;
  let db;
  beforeEach(() => {
    stable = addDeskStable(relay);
    db = stable.db();
  });

  const reverse = chargeId => reverseCharge(db, {user: stable.user, chargeId});
  const asProgram = route =>
    call(relay.url, route, {
      token: stable.officeKey,
      body: route.startsWith('PUT')
        ? smallStable({appliedThrough: 0})
        : undefined,
    });

  test('a program is refused, until a desk that has billed nothing hands back', async () => {
    for (const route of ['PUT /office/snapshot', 'GET /office/exports']) {
      expect((await asProgram(route)).json.message).toContain(
        'run from the desk',
      );
    }
    stable.charge();
    handBack(db);
    expect((await asProgram('GET /office/exports')).json.exports).toHaveLength(
      1,
    );
    expect(() => createRun(db, {through})).toThrow('take over first');
  });

  test.each([() => createRun(db, {through}), id => reverse(id)])(
    'one that has cannot: %#',
    act => {
      act(stable.charge());
      expect(() => handBack(db)).toThrow('could bill a charge twice');
    },
  );

  test('taking over bills what the program has not, and credits what it has', async () => {
    const [charge] = smallStable().charges;
    stable = {
      ...relay.addStable(
        smallStable({
          charges: [{...charge, id: 'old', date: '2026-11-30'}, charge],
        }),
      ),
      user: stable.user,
    };
    db = stable.db();
    const late = packageOf({charges: [chargeOf({date: '2026-11-02'})]});
    await call(relay.url, 'POST /export', {
      ...stable.session('staff'),
      body: late,
    });
    expect(() => takeOver(db, {})).toThrow('the program has invoiced');
    expect(takeOver(db, {invoicedThrough: '2026-11-30'})).toMatchObject({
      count: 2,
      amount: 812.5,
    });
    expect(
      (await snapshotFor(relay, stable, 'admin')).owners[0].balance,
    ).toBeNull();

    reverse('old');
    expect(amountsOfRun(db, createRun(db, {through}))).toEqual({
      lark: [25, -482.81, 482.81],
      oak: [15, -289.69, 289.69],
    });
  });
});
