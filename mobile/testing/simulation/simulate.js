import assert from 'node:assert';

import fc from 'fast-check';

import {takeOver} from '../../../backend/services/desk/handOver.js';
import {smallStable} from '../../../backend/testing/smallStable.js';
import {listNotesIn} from '../../src/database/notes.js';
import {sendQueuedNotes} from '../../src/services/noteQueue.js';
import {readCopy} from '../copies.js';
import {importedPhone} from '../testPhone.js';
import {
  checkEqualsFirstImport,
  checkEqualsOffice,
  checkEntriesArrivedOnce,
  checkNoEditLostUnreported,
  checkReversedOnce,
} from './checks.js';
import {deskActions} from './deskActions.js';
import {checkBilledOnce} from './deskChecks.js';
import {createLedger} from './ledger.js';
import {openBooks, snapshotOf} from './office.js';
import {officeActions} from './officeActions.js';
import {phoneActions} from './phoneActions.js';
import {historiesWith} from './steps.js';

const createWorld = async (relay, hasDesk) => {
  const books = openBooks(smallStable());
  const stable = relay.addStable(snapshotOf(books));
  const ledger = createLedger();
  books.charges.forEach(({id, quantity}) => ledger.charges.set(id, quantity));
  if (hasDesk) {
    takeOver(stable.db(), {invoicedThrough: '2026-11-30'});
  }
  relay.heal();
  return {
    relay,
    stable,
    ledger,
    packages: [],
    backups: [stable.backUp()],
    restores: 0,
    ...(hasDesk
      ? {desk: {runs: [], numbers: new Set(), rebilled: new Set()}}
      : {
          office: {books, published: JSON.stringify(books), removed: new Set()},
        }),
    devices: await Promise.all(
      ['admin', 'staff', 'staff'].map(role =>
        importedPhone(relay, stable, role),
      ),
    ),
  };
};

const exportEverything = async world => {
  for (const device of world.devices) {
    device.isOnline = true;
    await sendQueuedNotes(device.runtime);
    // A note's horse can lose its owners while the note is queued.
    for (const {id, failure} of await device.read(listNotesIn, 'failed')) {
      assert.equal(failure.code, 'noRecipients', 'A note failed');
      world.ledger.notes = world.ledger.notes.filter(held => held !== id);
    }
    await device.export();
    assert.equal(await device.pending(), 0, 'Changes are still pending');
  }
};

const checkDesk = async world => {
  deskActions.deskBills(world, {pick: 0});
  deskActions.deskBillsAfresh(world);
  deskActions.deskBills(world, {pick: 0});
  const [device] = world.devices;
  device.become(world.stable.session('admin'));
  await device.import();
  await checkEqualsFirstImport(world, device);
  checkBilledOnce(world, readCopy(device, {hasPrices: true}));
};

const checkProgram = async world => {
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
export const simulate = (relay, {office, ...options}) =>
  fc.assert(
    fc.asyncProperty(historiesWith(office), async ({hasDesk, steps}) => {
      const world = await createWorld(relay, hasDesk);
      try {
        for (const step of steps) {
          const act = officeActions[step.action] ?? deskActions[step.action];
          await (act
            ? act(world, step)
            : phoneActions[step.action](
                world,
                world.devices[step.device],
                step,
              ));
        }
        await exportEverything(world);
        await (hasDesk ? checkDesk : checkProgram)(world);
      } finally {
        world.devices.forEach(({sqlite}) => sqlite.close());
      }
    }),
    options,
  );
