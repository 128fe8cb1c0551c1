import assert from 'node:assert';

import {checkEqualsFirstImport, checkEqualsOffice} from './checks.js';
import {listChargesById, selectCharges} from '../../src/database/charges.js';
import {findEditable} from '../../src/database/editables.js';
import {listHorses} from '../../src/database/horses.js';
import {listPending} from '../../src/database/pending.js';
import {NOBODY} from '../../src/rules/recipients.js';
import {
  isReversible,
  removeCharges,
  reverseCharges,
} from '../../src/services/charges.js';
import {saveOwner} from '../../src/services/editables.js';
import {saveHorse} from '../../src/services/horses.js';
import {sendQueuedNotes} from '../../src/services/noteQueue.js';
import {revertHorse} from '../../src/services/revert.js';
import {sessionOf} from '../../src/services/runtime.js';

export const HORSE_FIELDS = ['location', 'colour', 'ownerships'];
const CHARGE_DATES = ['2026-12-10', '2026-12-20', '2027-01-01'];
const TRANSFER_FAILURES = [
  'offline',
  'relayDown',
  'notRelay',
  'pendingChanges',
];

export const choose = (list, pick) => list[pick % list.length];

export const freshValue = (ledger, field) => {
  const number = ledger.nextNumber();
  return field === 'ownerships'
    ? [
        {ownerId: 'lark', sharePercent: number / 4},
        {ownerId: 'oak', sharePercent: 100 - number / 4},
      ]
    : `value ${number}`;
};

/** Resolves to whether `work` succeeded. Only the named failures are in order. */
const succeeds = (work, ...allowed) =>
  work.then(
    () => true,
    failure => assert.ok(allowed.includes(failure.code), failure) ?? false,
  );

const chooseHorse = async (device, pick) =>
  device.horse(choose(await device.read(listHorses), pick).id);

const giveUp = (ledger, record) => {
  const fields =
    record.changeState === 'new'
      ? [...HORSE_FIELDS, 'name']
      : Object.keys(record.previous ?? {});
  fields.forEach(field => ledger.account(record.id, field, record[field]));
};

const changeCharge =
  change =>
  async (world, device, {pick}) => {
    const charge = choose(
      await device.read(
        selectCharges,
        'WHERE entryNumber NOT NULL AND reverses IS NULL ORDER BY entryNumber DESC LIMIT 2',
      ),
      pick,
    );
    if (charge) {
      await succeeds(
        change(world.ledger, device, charge.id),
        'sealed',
        'exported',
      );
    }
  };

const withTrouble = async (world, device, {route, trouble}, transfer) => {
  const {fault, meanwhile, killAtStatement} = trouble;
  const {runtime} = device;
  const act = () => phoneActions[meanwhile.action](world, device, meanwhile);
  let acting;
  if (fault || meanwhile) {
    world.relay.failNext(route, fault ?? {hold: () => (acting = act())});
  }
  let statements = 0;
  device.onStatement = () =>
    statements++ === killAtStatement && device.restart();
  const outcome = await transfer().then(
    () => true,
    failure =>
      assert.ok(
        device.runtime !== runtime || TRANSFER_FAILURES.includes(failure.code),
        failure,
      ) ?? false,
  );
  device.onStatement = null;
  await acting;
  world.packages.push(...world.relay.requestsTo('POST /export'));
  world.relay.heal();
  return outcome;
};

/** What a user does on a phone, through the app's real services. */
export const phoneActions = {
  editHorse: async ({ledger}, device, step) => {
    const horse = await chooseHorse(device, step.pick);
    const field = HORSE_FIELDS[step.field];
    const value = freshValue(ledger, field);
    await device.editHorse(horse.id, {[field]: value});
    ledger.noteEdit(horse.id, field, {seen: horse[field], value});
  },
  sellShares: async ({ledger}, device, {pick, field}) => {
    const {id} = await chooseHorse(device, pick);
    const changes = {ownerships: freshValue(ledger, 'ownerships')};
    const soldOn = `2026-12-${field}${1 + (pick % 9)}`;
    await succeeds(saveHorse(device.runtime, {id, changes, soldOn}), 'invalid');
  },
  typeBack: async ({ledger}, device, {pick}) => {
    const horse = await chooseHorse(device, pick);
    // The office's old value may be one that could not be typed.
    if (
      horse.previous &&
      (await succeeds(device.editHorse(horse.id, horse.previous), 'invalid'))
    ) {
      giveUp(ledger, horse);
    }
  },
  revertHorse: async ({ledger}, device, {pick}) => {
    const horse = await chooseHorse(device, pick);
    if (
      await succeeds(
        revertHorse(device.runtime, horse.id),
        'sealed',
        'horseInUse',
      )
    ) {
      giveUp(ledger, horse);
    }
  },
  addHorse: async ({ledger}, device) => {
    const name = freshValue(ledger, 'name');
    ledger.noteEdit(await device.addHorse({name}), 'name', {value: name});
  },
  editOwner: async ({ledger}, device, step) => {
    const owner = await device.read(
      findEditable,
      'owner',
      choose(['lark', 'long'], step.pick),
    );
    const field = choose(['phone', 'address1'], step.field);
    const value = freshValue(ledger, field);
    await saveOwner(device.runtime, {id: owner.id, changes: {[field]: value}});
    ledger.noteEdit(owner.id, field, {seen: owner[field], value});
  },
  addCharge: async ({ledger}, device, {pick}) => {
    const quantity = ledger.nextNumber();
    const horseId = (await chooseHorse(device, pick)).id;
    const isPriced =
      sessionOf(device.runtime).role === 'admin' && pick % 2 === 0;
    const rate = isPriced ? ledger.nextNumber() : null;
    const id = await device.addCharge({
      horseId,
      date: choose(CHARGE_DATES, pick),
      quantity,
      rate,
    });
    ledger.charges.set(id, quantity);
    ledger.rates.set(id, rate);
  },
  addBatch: async ({ledger}, device, {pick}) => {
    const isPriced =
      sessionOf(device.runtime).role === 'admin' && pick % 2 === 0;
    const rate = isPriced ? ledger.nextNumber() : null;
    const charges = (await device.read(listHorses)).map(({id}) => ({
      horseId: id,
      fromDate: pick % 3 === 0 ? '2026-12-01' : null,
      quantity: ledger.nextNumber(),
      rate,
    }));
    (await device.addCharges(charges)).forEach((id, index) => {
      ledger.charges.set(id, charges[index].quantity);
      ledger.rates.set(id, rate);
    });
  },
  reverseCharges: async ({ledger}, device, {pick, field}) => {
    const reversible = (
      await device.read(selectCharges, 'ORDER BY quantity')
    ).filter(isReversible);
    const originals = reversible.slice(pick % 3, (pick % 3) + field + 1);
    if (originals.length > 0 && sessionOf(device.runtime).role === 'admin') {
      const ids = await reverseCharges(
        device.runtime,
        originals.map(({id}) => id),
      );
      for (const {id, reverses} of await device.read(listChargesById, ids)) {
        ledger.reversals.set(id, reverses);
      }
    }
  },
  editCharge: changeCharge(async (ledger, device, id) => {
    const quantity = ledger.nextNumber();
    await device.editCharge(id, {quantity});
    ledger.charges.set(id, quantity);
  }),
  deleteCharge: changeCharge(async (ledger, device, id) => {
    await removeCharges(device.runtime, [id]);
    ledger.charges.delete(id);
  }),
  sendNote: async ({ledger}, device, {pick}) => {
    const id = `note ${ledger.nextNumber()}`;
    const horseId = (await chooseHorse(device, pick)).id;
    // A horse without owners has nobody to write to.
    if (
      await succeeds(
        device.queueNote(id, {horseId, unticked: NOBODY}),
        'invalid',
      )
    ) {
      ledger.notes.push(id);
    }
    await sendQueuedNotes(device.runtime);
  },

  export: (world, device, {trouble}) =>
    withTrouble(world, device, {route: 'POST /export', trouble}, device.export),
  import: async (world, device, {mode, trouble}) => {
    const listed = await device.read(listPending);
    const transfer = () =>
      mode === 'discard'
        ? device.discardAndImport()
        : device.import({exportFirst: mode === 'exportFirst'});
    if (
      !(await withTrouble(
        world,
        device,
        {route: 'GET /snapshot', trouble},
        transfer,
      ))
    ) {
      return;
    }
    if (mode === 'discard') {
      [...listed.horses, ...listed.owners].forEach(record =>
        giveUp(world.ledger, record),
      );
      listed.charges
        .filter(charge => charge.exportState === 'pending')
        .forEach(({id}) => {
          world.ledger.charges.delete(id);
          world.ledger.reversals.delete(id);
        });
    }
    // What was entered after the import had committed is still there.
    if (!trouble.meanwhile) {
      await checkEqualsFirstImport(world, device);
      // After a restore, the relay knows less than the office until everyone is back.
      if (world.office && world.restores === 0) {
        checkEqualsOffice(world, device);
      }
    }
  },
  fetchPrices: (world, device) => succeeds(device.fillPrices(), 'offline'),

  restart: (world, device) => device.restart(),
  toggleSignal: (world, device) => (device.isOnline = !device.isOnline),
  switchUser: ({stable}, device) =>
    device.become(
      stable.session(
        sessionOf(device.runtime).role === 'admin' ? 'staff' : 'admin',
      ),
    ),
};
