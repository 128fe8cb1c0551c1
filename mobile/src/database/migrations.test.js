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

test('the first release’s notes are fixed if they were tried, and a sent one knows who has it', async () => {
  device.sqlite.exec(`
    DELETE FROM notes;
    INSERT INTO notes (id, state, recipients, refused, revision) VALUES
      ('a', 'draft', '["a@x.org"]', '[]', 1),
      ('b', 'queued', '["a@x.org"]', '[]', 2),
      ('c', 'failed', '["a@x.org"]', '[]', 3),
      ('d', 'sent', '["a@x.org","B@x.org"]', '[{"address":"b@x.org"}]', 4),
      ('e', 'sent', '["b@x.org"]', '[{"address":"b@x.org"}]', 5)`);
  expect((await device.read(listNotes)).reverse()).toMatchObject([
    {state: 'draft', isFixed: 0},
    {state: 'queued', isFixed: 1},
    {state: 'failed', isFixed: 1},
    {state: 'sent', isFixed: 1, delivered: ['a@x.org']},
    {state: 'failed', failure: {code: 'nobodyHasIt'}},
  ]);
});
