import {rmSync} from 'node:fs';
import {join} from 'node:path';

import {listChargeItems} from './charges';
import {listHorses} from './horses';
import {listNotes} from './notes';
import {listOwners} from './owners';
import {readSyncMeta} from './syncMeta';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {unpackFixture} from '../../../backend/testing/storedFixture';
import {makeTempFolder} from '../../../backend/testing/tempFolder';
import {listEnteredCharges} from '../../testing/copies';
import {createTestPhone, failureOf} from '../../testing/testPhone';

const relay = shareStandIn();
let folder;
let device;
beforeEach(() => {
  folder = makeTempFolder();
  const file = join(folder, 'phone.sqlite');
  unpackFixture('mobile/testing/fixtures/phone-1.0.0.sqlite.gz', file);
  device = createTestPhone(relay.url, {file});
});
afterEach(() => rmSync(folder, {recursive: true}));

test('a 1.0.0 database opens whole, and its pending changes still export', async () => {
  expect(await device.read(readSyncMeta)).toMatchObject({
    serial: 'OAK1',
    snapshotId: 'small',
  });
  expect(await device.read(listHorses)).toMatchObject([
    {
      id: 'amber',
      location: 'Paddock',
      balance: 2477.5,
      ownerCount: 2,
      changeState: 'clean',
    },
    {id: 'bold', sex: 'Rig'},
    {id: 'desert'},
    {name: 'Evening Ledger', mainOwner: 'Hollow Oak Stud', changeState: 'new'},
  ]);
  expect(await device.read(listOwners)).toMatchObject([
    {id: 'oak', changeState: 'modified'},
    {id: 'lark'},
    {id: 'long'},
  ]);
  expect(await device.read(listChargeItems)).toMatchObject([
    {defaultRate: 20},
    {defaultRate: 77.25},
  ]);
  expect(await device.read(listEnteredCharges)).toMatchObject([
    {amount: 136.5, exportState: 'pending'},
    {amount: 40, exportState: 'sealed'},
    {amount: 5, exportState: 'exported'},
  ]);
  expect(await device.read(listNotes)).toMatchObject([
    {state: 'draft', audioFile: 'a.m4a'},
    {state: 'sent', exportState: 'exported', recipients: ['ann@example.com']},
  ]);
  expect(await device.remarks()).toMatchObject([{code: 'itemRemoved'}]);

  const stable = relay.addStable(smallStable());
  device.become(stable.session('admin'));
  await device.export();
  expect(stable.exports()).toMatchObject([
    {charges: [{amount: 40}]},
    {
      charges: [{amount: 136.5}],
      horses: [{name: 'Evening Ledger'}],
      owners: [{previous: {phone: '01632 960001'}}],
    },
  ]);
});

test('a database from a later release is refused', async () => {
  device.sqlite.pragma('user_version = 999');
  expect(await failureOf(device.pending())).toBe('newerDatabase');
});
