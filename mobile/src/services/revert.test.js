import {saveOwner} from './editables';
import {saveHorse} from './horses';
import {revertHorse, revertOwner} from './revert';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {failureOf, importedPhone} from '../../testing/testPhone';
import {listPending} from '../database/pending';
import {sealPackage} from '../database/sealedPackage';
import {today} from '../rules/dates';

const relay = shareStandIn();
const TOM = {id: 'tom', name: 'Tom Smith'};
let device;

beforeEach(async () => {
  device = await importedPhone(relay, relay.addStable(smallStable()));
});

const giveTo = (ownerId, id, more) =>
  saveHorse(device.runtime, {
    id,
    changes: {
      ...(!id && {name: 'Evening Ledger', status: 'active'}),
      ownerships: [{ownerId, sharePercent: 100}],
    },
    ...more,
  });
const pendingOwners = async () =>
  (await device.read(listPending)).owners.map(({name}) => name);

test.each([['amber'], [undefined]])(
  'an owner created in the form goes with the horse (%s), also after losing the share',
  async horseId => {
    const id = await giveTo('tom', horseId, {newOwners: [TOM]});
    await giveTo('pat', id, {newOwners: [{id: 'pat', name: 'Pat Doe'}]});
    await revertHorse(device.runtime, id);
    expect(await device.pending()).toBe(0);
  },
);

test('a created owner stays until the last horse that names them is undone', async () => {
  await giveTo('tom', 'amber', {newOwners: [TOM]});
  await giveTo('tom', 'desert');
  await giveTo('oak', 'desert', {soldOn: today()});
  await revertHorse(device.runtime, 'amber');
  expect(await pendingOwners()).toEqual(['Tom Smith']);
  expect(await failureOf(revertOwner(device.runtime, 'tom'))).toBe(
    'ownerInUse',
  );
  await revertHorse(device.runtime, 'desert');
  expect(await device.pending()).toBe(0);
});

test('an owner whom an undo would bring back cannot be removed', async () => {
  const id = await saveOwner(device.runtime, {changes: {name: 'Tom Smith'}});
  device.sqlite
    .prepare("UPDATE horses SET previous = ? WHERE id = 'amber'")
    .run(JSON.stringify({ownerships: [{ownerId: id, sharePercent: 100}]}));
  expect(await failureOf(revertOwner(device.runtime, id))).toBe('ownerInUse');
});

test('an owner added on the owner list outlasts an undo, and can then be removed', async () => {
  const id = await saveOwner(device.runtime, {changes: {name: 'Tom Smith'}});
  await giveTo(id, 'amber');
  await revertHorse(device.runtime, 'amber');
  expect(await pendingOwners()).toEqual(['Tom Smith']);
  await revertOwner(device.runtime, id);
  expect(await device.pending()).toBe(0);
});

test('an owner who may have reached the office stays', async () => {
  await giveTo('tom', 'amber', {newOwners: [TOM]});
  await device.runtime.db.write(sql => sealPackage(sql, {role: 'admin'}));
  expect(await failureOf(revertOwner(device.runtime, 'tom'))).toBe('sealed');
  await device.export();
  await giveTo('oak', 'amber');
  await revertHorse(device.runtime, 'amber');
  expect(
    device.sqlite.prepare("SELECT name FROM owners WHERE id = 'tom'").all(),
  ).toHaveLength(1);
});
