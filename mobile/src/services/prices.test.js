import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {importedPhone} from '../../testing/testPhone';
import {findCharge} from '../database/charges';
import {readSyncMeta} from '../database/syncMeta';

const relay = shareStandIn();
let stable;
beforeEach(() => {
  stable = relay.addStable(smallStable());
});

const priceOf = async (device, id) => {
  const {rate, amount} = await device.read(findCharge, id);
  return [rate, amount];
};

const withDefault = defaultRate =>
  smallStable({appliedThrough: 0, chargeItems: [{code: 'WORM', defaultRate}]});
const as = (device, role) => device.become(stable.session(role));

test('a Staff charge shows at the default held, then as a dash, then as it was billed', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  as(device, 'staff');
  const id = await device.addCharge({rate: 1});
  expect(await priceOf(device, id)).toEqual([20, 40]);

  stable.publish(withDefault(25));
  await device.export();
  expect(stable.received('charges')).toMatchObject([{rate: 25, amount: 50}]);
  expect(await priceOf(device, id)).toEqual([null, null]);
  await device.import();
  expect(await priceOf(device, id)).toEqual([null, null]);

  stable.publish(withDefault(30));
  as(device, 'admin');
  await device.fillPrices();
  expect(await priceOf(device, id)).toEqual([25, 50]);
});

test('a Staff import keeps the prices held, with their time, except on a changed charge', async () => {
  const book = smallStable();
  book.charges.push({...book.charges[0], id: 'corrected'});
  stable.publish(book);
  const device = await importedPhone(relay, stable, 'admin');
  Object.assign(book.horses[0], {dam: 'Another', balance: 1});
  Object.assign(book.charges[1], {quantity: 1, amount: 77.25});
  stable.publish({...book, createdAt: '2027-01-06T08:00:00Z'});

  as(device, 'staff');
  for (const version of ['version', 'NULL']) {
    device.sqlite.exec(`UPDATE syncMeta SET version = ${version}`);
    await device.import();
    expect(await device.horse('amber')).toMatchObject({
      dam: 'Another',
      balance: 2477.5,
    });
    expect(await priceOf(device, 'december')).toEqual([77.25, 772.5]);
    expect(await priceOf(device, 'corrected')).toEqual([null, null]);
    expect((await device.read(readSyncMeta)).pricesAt).toBe(book.createdAt);
  }
});

test('a price that belongs to a newer form of a charge waits for the import', async () => {
  const device = await importedPhone(relay, stable, 'staff');
  const book = smallStable();
  Object.assign(book.charges[0], {quantity: 1, amount: 77.25});
  stable.publish(book);
  const fillAsAdmin = () => {
    as(device, 'admin');
    return device.fillPrices();
  };
  await fillAsAdmin();
  expect(await priceOf(device, 'december')).toEqual([null, null]);
  as(device, 'staff');
  await device.import();
  await fillAsAdmin();
  expect(await priceOf(device, 'december')).toEqual([77.25, 77.25]);
});

test.each([
  [true, 15, ['defaultChanged']],
  [true, 20, []],
  [false, 15, []],
])(
  'a saved rate is billed; untouched: %s, default now %d',
  async (wasDefaultRate, defaultRate, codes) => {
    const device = await importedPhone(relay, stable, 'admin');
    const id = await device.addCharge();
    await device.editCharge(id, {rate: 20}, {wasDefaultRate});
    stable.publish(withDefault(defaultRate));
    as(device, 'staff');
    await device.export();
    expect(stable.received('charges')).toMatchObject([{rate: 20, amount: 40}]);
    const remarks = await device.remarks();
    expect(remarks.map(({code}) => code)).toEqual(codes);
    remarks.forEach(({message}) => expect(message).not.toMatch(/\d/));
  },
);

test('an unsigned rate waits for an Admin, through imports and a discard, and holds up nothing', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  device.become({...stable.session('admin'), rateKey: undefined});
  const waiting = await device.addCharge({rate: 45.5});
  as(device, 'staff');
  const other = await device.addCharge();
  expect((await device.export()).charges).toBe(1);
  expect(stable.received('charges')).toMatchObject([{id: other}]);

  await device.export();
  await device.import();
  device.sqlite.exec('UPDATE syncMeta SET version = NULL');
  await device.discardAndImport();
  expect(relay.requestsTo('POST /export')).toHaveLength(2);
  expect(await device.read(findCharge, waiting)).toMatchObject({
    exportState: 'pending',
    isSetAside: 1,
    rate: 45.5,
  });

  as(device, 'admin');
  await device.export();
  expect(stable.received('charges')).toMatchObject([
    {},
    {id: waiting, rate: 45.5},
  ]);
  expect(await device.pending()).toBe(0);
});

test('an Admin gets the prices that a Staff import left out, and nothing else changes', async () => {
  const device = await importedPhone(relay, stable, 'staff');
  const id = await device.addCharge();
  await device.editHorse('amber', {location: 'Paddock'});
  await device.fillPrices();
  expect(await priceOf(device, id)).toEqual([null, null]);

  const renamed = smallStable();
  renamed.horses[0].name = 'Renamed';
  stable.publish(renamed);
  device.become(stable.session('admin'));
  await device.fillPrices();
  await device.fillPrices();

  expect(await priceOf(device, id)).toEqual([20, 40]);
  expect(await priceOf(device, 'december')).toEqual([77.25, 772.5]);
  expect(await device.horse('amber')).toMatchObject({
    name: 'Amber Meridian',
    location: 'Paddock',
    balance: 2477.5,
  });
  expect(await device.pending()).toBe(2);
  expect(relay.requestsTo('GET /snapshot')).toHaveLength(2);
  await device.discardAndImport();
  expect((await device.horse('amber')).name).toBe('Renamed');
});

test('a Staff edit keeps an Admin’s rate unless the item changes', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  const id = await device.addCharge({rate: 45.5});
  device.become(stable.session('staff'));
  await device.editCharge(id, {quantity: 3, itemCode: 'WORM', rate: 1});
  expect(await priceOf(device, id)).toEqual([45.5, 136.5]);
  await device.editCharge(id, {itemCode: 'DAY'});
  expect(await priceOf(device, id)).toEqual([77.25, 231.75]);
});

test('an Admin’s own rate is carried by Staff, and outlasts their import', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  const id = await device.addCharge({rate: 45.5});
  device.become(stable.session('staff'));
  await device.import({exportFirst: true});
  expect(stable.received('charges')).toMatchObject([{rate: 45.5}]);
  expect(await priceOf(device, id)).toEqual([45.5, 91]);
});
