import assert from 'node:assert';

import fc from 'fast-check';

import {smallStable} from '../../../backend/testing/smallStable.js';
import {sendQueuedNotes} from '../../src/services/noteQueue.js';
import {importedPhone} from '../testPhone.js';
import {
  checkCopy,
  checkEntriesArrivedOnce,
  checkNoEditLostUnreported,
} from './checks.js';
import {createLedger} from './ledger.js';
import {officeActions} from './officeActions.js';
import {phoneActions} from './phoneActions.js';
import {histories} from './steps.js';

const createWorld = async relay => {
  const book = smallStable({appliedThrough: 0});
  const stable = relay.addStable(book);
  relay.heal();
  return {
    relay,
    stable,
    ledger: createLedger(),
    packages: [],
    office: {
      book,
      published: JSON.stringify(book),
      overwritten: [],
      removed: new Set(),
    },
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
  await officeActions.officeCollects(world, {});
  await officeActions.officePublishes(world);
  for (const device of world.devices) {
    await device.import();
    checkCopy(world, device);
  }
  checkEntriesArrivedOnce(world);
  await checkNoEditLostUnreported(world);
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
