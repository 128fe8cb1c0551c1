import {redateSale, saveHorse, takeBackSale} from './horses';
import {call, packageOf} from '../../../backend/testing/http';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {addDays} from '../../../contract/days';
import {importedPhone} from '../../testing/testPhone';
import {today} from '../rules/dates';

const relay = shareStandIn();
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'staff');
});

const shares = (lark, oak) => [
  {ownerId: 'lark', sharePercent: lark},
  {ownerId: 'oak', sharePercent: oak},
];
const AT_FIRST = shares(62.5, 37.5);
const RELAYS_YESTERDAY = addDays(new Date().toISOString().slice(0, 10), -1);

const sell = (soldOn, ownerships, id = 'amber', phone = device) =>
  saveHorse(phone.runtime, {id, changes: {ownerships}, soldOn});
const problemOf = work => work.catch(({problems}) => problems[0].code);
const served = async (id = 'amber') =>
  (await importedPhone(relay, stable)).horse(id);
const publishAfterCollecting = (change = book => book) =>
  stable.publish(
    change(
      smallStable({appliedThrough: stable.exports().at(-1)?.sequence ?? 0}),
    ),
  );
const withAmberShares = ownerships => book => ({
  ...book,
  ownerships: ownerships.map(share => ({...share, horseId: 'amber'})),
});

test('two sales before one export both reach the office, and a share may be 0', async () => {
  await sell('2026-12-13', shares(75, 25));
  await sell('2026-12-20', shares(100, 0));
  await device.export();
  expect(stable.received('horses')).toMatchObject([
    {
      ownerships: shares(100, 0),
      earlierShares: [
        {until: '2026-12-12', ownerships: AT_FIRST},
        {until: '2026-12-19', ownerships: shares(75, 25)},
      ],
      previous: {ownerships: AT_FIRST, earlierShares: []},
    },
  ]);
});

test('a correction is no sale, and a day’s second sale replaces its first', async () => {
  await sell(undefined, shares(60, 40));
  await device.export();
  expect((await served()).earlierShares).toEqual([]);

  await sell('2026-12-13', shares(75, 25));
  await sell('2026-12-13', shares(80, 20));
  expect((await device.horse('amber')).earlierShares).toEqual([
    {until: '2026-12-12', ownerships: shares(60, 40)},
  ]);
});

test.each([
  [addDays(today(), 1), 'futureDay'],
  ['2026-12-12', 'beforeLastSale'],
  ['0027-01-01', 'yearOutOfRange'],
  ['2026-02-30', 'notDate'],
])('a sale on %s is refused', async (day, code) => {
  await sell('2026-12-13', shares(75, 25));
  expect(await problemOf(sell(day, shares(50, 50)))).toBe(code);
});

test('a sale is re-dated and taken back after export, to shares that could not be typed', async () => {
  const {ownerships} = await device.horse('bold');
  await sell('2026-12-13', shares(75, 25), 'bold');
  await device.export();
  await redateSale(device.runtime, 'bold', '2026-12-02');
  await device.export();
  expect((await served('bold')).earlierShares).toEqual([
    {until: '2026-12-01', ownerships},
  ]);

  await takeBackSale(device.runtime, 'bold');
  await device.export();
  expect(await served('bold')).toMatchObject({ownerships, earlierShares: []});
});

test('a sale that is taken back before export is no change', async () => {
  await sell('2026-12-13', shares(75, 25));
  await takeBackSale(device.runtime, 'amber');
  expect(await device.pending()).toBe(0);
});

test('shares and their history merge as one', async () => {
  const other = await importedPhone(relay, stable);
  await sell('2026-12-13', shares(75, 25));
  await device.export();
  await sell(undefined, shares(60, 40), 'amber', other);
  await other.export();
  expect(await served()).toMatchObject({
    ownerships: shares(60, 40),
    earlierShares: [],
  });
  expect((await other.remarks())[1]).toMatchObject({
    field: 'earlierShares',
    lost: [{until: '2026-12-12', ownerships: [{name: 'Larkfield Racing'}, {}]}],
  });
});

test('a last day cannot come before the arrival', async () => {
  await device.editHorse('amber', {arrivedOn: '2026-12-13'});
  expect(
    await problemOf(device.editHorse('amber', {leftOn: '2026-12-12'})),
  ).toBe('beforeArrival');
});

describe('with an office that knows no dates', () => {
  const DATED = {
    arrivedOn: '2026-11-02',
    earlierShares: [{until: '2026-12-12', ownerships: AT_FIRST}],
  };
  const dateAmber = async () => {
    await device.editHorse('amber', {arrivedOn: DATED.arrivedOn});
    await sell('2026-12-13', shares(75, 25));
    await device.export();
  };

  test('the relay keeps them, before and after the office applies the export', async () => {
    await dateAmber();
    stable.publish(smallStable({appliedThrough: 0}));
    expect(await served()).toMatchObject(DATED);
    publishAfterCollecting(withAmberShares(shares(75, 25)));
    expect(await served()).toMatchObject(DATED);

    await device.import();
    publishAfterCollecting(withAmberShares(shares(75, 25)));
    expect((await device.import()).lists.horses.changed).toBe(0);
  });

  test('a restored relay gets them back from the phone', async () => {
    const putBack = stable.backUp();
    await dateAmber();
    const [{sequence}] = stable.exports();
    putBack();
    stable.exports(sequence);
    stable.publish(
      withAmberShares(shares(75, 25))(smallStable({appliedThrough: sequence})),
    );
    await device.import();
    expect(await served()).toMatchObject(DATED);
  });

  test('its own change of shares is a sale on the day received', async () => {
    publishAfterCollecting(withAmberShares(shares(50, 50)));
    expect((await served()).earlierShares).toEqual([
      {until: RELAYS_YESTERDAY, ownerships: AT_FIRST},
    ]);
  });

  test('a null clears a date', async () => {
    await dateAmber();
    publishAfterCollecting(book => ({
      ...book,
      horses: book.horses.map(horse => ({...horse, arrivedOn: null})),
    }));
    expect((await served()).arrivedOn).toBeNull();
  });
});

test('shares from a 1.0.0 phone are a sale on the day received', async () => {
  const horse = {
    id: 'amber',
    ownerships: shares(50, 50),
    previous: {ownerships: AT_FIRST},
  };
  const {json} = await call(relay.url, 'POST /export', {
    ...stable.session('staff'),
    body: packageOf({horses: [horse]}),
  });
  expect(json.overwritten).toEqual([]);
  expect((await served()).earlierShares).toEqual([
    {until: RELAYS_YESTERDAY, ownerships: AT_FIRST},
  ]);
});

test('a published history carries nothing undeclared, and a broken one is refused', async () => {
  const publish = earlierShares =>
    publishAfterCollecting(book => ({
      ...book,
      horses: [{...book.horses[0], earlierShares}],
    }));
  publish([
    {
      until: '2026-12-12',
      price: 777,
      ownerships: [{ownerId: 'oak', paid: 777}],
    },
  ]);
  const {text} = await call(
    relay.url,
    'GET /snapshot',
    stable.session('staff'),
  );
  expect(text).toContain('2026-12-12');
  expect(text).not.toMatch(/price|paid/);
  expect(() => publish([{until: '12/12/2026', ownerships: []}])).toThrow(
    'earlierShares must be a list',
  );
});
