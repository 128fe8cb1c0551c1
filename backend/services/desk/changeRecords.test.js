import {changeRecords} from './changeRecords.js';
import {addDeskStable, snapshotFor} from '../../testing/deskStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();

test('a change of rate or balance at the desk is invisible to Staff', async () => {
  const stable = addDeskStable(relay);
  const before = await snapshotFor(relay, stable, 'staff');
  changeRecords(stable.db(), {
    chargeItems: [{code: 'WORM', description: 'Wormer', defaultRate: 21}],
    owners: [{id: 'oak', name: 'Hollow Oak Stud', balance: 5, balanceAt: 1}],
  });
  expect(await snapshotFor(relay, stable, 'staff')).toEqual(before);
  expect(
    (await snapshotFor(relay, stable, 'admin')).chargeItems[1].defaultRate,
  ).toBe(21);
});
