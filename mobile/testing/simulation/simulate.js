import assert from 'node:assert';

import fc from 'fast-check';

import {smallStable} from '../../../backend/testing/smallStable.js';
import {sendQueuedNotes} from '../../src/services/noteQueue.js';
import {importedPhone} from '../testPhone.js';
import {
  checkEqualsFirstImport,
  checkEqualsOffice,
  checkEntriesArrivedOnce,
  checkNoEditLostUnreported,
  checkReversedOnce,
} from './checks.js';
import {createLedger} from './ledger.js';
import {openBooks, snapshotOf} from './office.js';
import {officeActions} from './officeActions.js';
import {phoneActions} from './phoneActions.js';
import {histories} from './steps.js';

const createWorld = async relay => {
  const books = openBooks(smallStable());
  const stable = relay.addStable(snapshotOf(books));
  const ledger = createLedger();
  books.charges.forEach(({id, quantity}) => ledger.charges.set(id, quantity));
  relay.heal();
  return {
    relay,
    stable,
    ledger,
    packages: [],
    backups: [stable.backUp()],
    restores: 0,
    office: {books, published: JSON.stringify(books), removed: new Set()},
    devices: await Promise.all(
      ['admin', 'staff', 'staff'].map(role =>
        importedPhone(relay, stable, role),
      ),
    ),
  };
};

const healAndCheck = async world => {
  for (const device of world.devices) {
    device.isOnline = true;
    await sendQueuedNotes(device.runtime);
    await device.export();
    assert.equal(await device.pending(), 0, 'Changes are still pending');
  }
  // A publish can make the relay offer what it had held back, so it takes two rounds.
  for (let round = 0; round < 2; round += 1) {
    await officeActions.officeCollects(world, {});
    await officeActions.officePublishes(world);
  }
  checkEntriesArrivedOnce(world);
  checkReversedOnce(world);
  checkNoEditLostUnreported(world);
  for (const device of world.devices) {
    await device.import();
    checkEqualsOffice(world, device);
    // Whoever imported, an Admin who signs in next gets every price right.
    device.become(world.stable.session('admin'));
    await device.fillPrices();
    checkEqualsOffice(world, device);
  }
  await checkEqualsFirstImport(world, world.devices[1]);
};

/** Plays random histories against `relay`, and throws the first that breaks a promise. */
export const simulate = (relay, options) =>
  fc.assert(
    fc.asyncProperty(histories, async history => {
      const world = await createWorld(relay);
      try {
        for (const step of history) {
          await (officeActions[step.action]?.(world, step) ??
            phoneActions[step.action]?.(
              world,
              world.devices[step.device],
              step,
            ));
        }
        await healAndCheck(world);
      } finally {
        world.devices.forEach(({sqlite}) => sqlite.close());
      }
    }),
    options,
  );
