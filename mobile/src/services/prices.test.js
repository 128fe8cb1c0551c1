import {fillPrices} from './fillPrices';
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

test('a Staff charge shows at the default held and is billed at the current one', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  device.become(stable.session('staff'));
  await device.import();
  const id = await device.addCharge({rate: 1});
  expect(await priceOf(device, id)).toEqual([20, 40]);
  expect(await priceOf(device, 'december')).toEqual([null, null]);

  stable.publish(smallStable({chargeItems: [{code: 'WORM', defaultRate: 25}]}));
  await device.export();
  expect(stable.received('charges')).toMatchObject([{rate: 25, amount: 50}]);
});

test('an Admin gets the prices that a Staff import left out, and nothing else changes', async () => {
  const device = await importedPhone(relay, stable, 'staff');
  const id = await device.addCharge();
  await device.editHorse('amber', {location: 'Paddock'});
  await fillPrices(device.runtime);
  expect(await priceOf(device, id)).toEqual([null, null]);
  const {etag} = await device.read(readSyncMeta);

  const renamed = smallStable();
  renamed.horses[0].name = 'Renamed';
  stable.publish(renamed);
  device.become(stable.session('admin'));
  await fillPrices(device.runtime);
  await fillPrices(device.runtime);

  expect(await priceOf(device, id)).toEqual([20, 40]);
  expect(await priceOf(device, 'december')).toEqual([77.25, 772.5]);
  expect(await device.horse('amber')).toMatchObject({
    name: 'Amber Meridian',
    location: 'Paddock',
    balance: 2477.5,
  });
  expect(await device.pending()).toBe(2);
  expect((await device.read(readSyncMeta)).etag).toBe(etag);
  expect(relay.requestsTo('GET /snapshot')).toHaveLength(2);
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

test('an Admin’s own rate is never shown as the default after a Staff import', async () => {
  const device = await importedPhone(relay, stable, 'admin');
  const id = await device.addCharge({rate: 45.5});
  device.become(stable.session('staff'));
  await device.import({exportFirst: true});
  expect(await priceOf(device, id)).toEqual([null, null]);
});
