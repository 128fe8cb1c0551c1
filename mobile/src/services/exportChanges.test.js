import {removeCharges} from './charges';
import {saveOwner} from './editables';
import {saveHorse} from './horses';
import {sendQueuedNotes} from './noteQueue';
import {revertHorse} from './revert';
import {sessionOf} from './runtime';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {failureOf, importedPhone} from '../../testing/testPhone';
import {findCharge} from '../database/charges';
import {listPending} from '../database/pending';
import {
  RECORDS_PER_PACKAGE,
  findSealedPackage,
} from '../database/sealedPackage';

const relay = shareStandIn();
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'admin', {stallMs: 4000});
});

const EXPORT = 'POST /export';
const exportInto = fault => {
  relay.failNext(EXPORT, fault);
  return failureOf(device.export());
};

describe('agreed values', () => {
  test('an edit that is typed back is no change, and shares are one field', async () => {
    const {ownerships} = await device.horse('amber');
    const sold = [{ownerId: 'oak', sharePercent: 100}];
    await device.editHorse('amber', {location: 'Paddock', ownerships: sold});
    expect(await device.horse('amber')).toMatchObject({
      changeState: 'modified',
      previous: {location: 'Barn A', ownerships},
    });
    await device.editHorse('amber', {
      location: 'Barn A',
      ownerships: ownerships.toReversed(),
    });
    expect(await device.pending()).toBe(0);
  });

  test('one package carries horses, owners, shares, charges and sent notes', async () => {
    const ownerId = await saveOwner(device.runtime, {
      changes: {name: 'Kestrel'},
    });
    const ownerships = [{ownerId, sharePercent: 100}];
    const horseId = await device.addHorse({name: 'Evening Ledger', ownerships});
    await saveOwner(device.runtime, {id: 'oak', changes: {phone: '1'}});
    await device.addCharge({horseId, quantity: 3, rate: 45.5});
    await device.queueNote('sent');
    await sendQueuedNotes(device.runtime);
    await device.queueNote('still queued');

    expect(await device.export()).toEqual({
      horses: 1,
      owners: 2,
      charges: 1,
      notes: 1,
    });
    expect(stable.exports()).toMatchObject([
      {
        horses: [{id: horseId, changeState: 'new', ownerships}],
        owners: [
          {id: ownerId},
          {id: 'oak', phone: '1', previous: {phone: '01632 960001'}},
        ],
        charges: [
          {horseId, amount: 136.5, createdBy: sessionOf(device.runtime).userId},
        ],
        notes: [{id: 'sent', horseName: 'Amber Meridian'}],
      },
    ]);
    expect(await device.pending()).toBe(0);
    expect(await device.remarks()).toEqual([]);
  });

  test.each([
    ['edited', 'Box 9'],
    ['edited back', 'Barn A'],
  ])(
    'a horse %s in flight sends its last value in the same tap',
    async (_, location) => {
      await device.editHorse('amber', {location: 'Paddock'});
      await exportInto({hold: () => device.editHorse('amber', {location})});
      expect(stable.received('horses')).toMatchObject([
        {location: 'Paddock'},
        {location, previous: {location: 'Paddock'}},
      ]);
      expect(await device.pending()).toBe(0);
    },
  );

  test('a backlog goes in several packages, each horse ahead of its charges', async () => {
    for (let count = 0; count < RECORDS_PER_PACKAGE; count += 1) {
      await device.addCharge();
    }
    await device.addCharge({horseId: await device.addHorse({name: 'Late'})});
    expect((await device.export()).charges).toBe(RECORDS_PER_PACKAGE + 1);
    expect(stable.exports()).toHaveLength(2);
    expect(await device.remarks()).toEqual([]);
  });
});

describe('sealing', () => {
  test('a lost answer, a restart, another user and another charge double nothing', async () => {
    const first = await device.addCharge({rate: 45.5});
    expect(await exportInto('loseAnswer')).toBe('offline');
    device.restart();
    device.become(stable.session('staff'));
    const second = await device.addCharge();
    await device.export();

    const [original, retry] = relay.requestsTo(EXPORT);
    expect(retry.body).toEqual(original.body);
    expect(stable.received('charges')).toMatchObject([
      {id: first, rate: 45.5},
      {id: second, rate: 20},
    ]);
    expect(await device.pending()).toBe(0);
  });

  test('nothing is sealed while the phone knows that it is offline', async () => {
    const id = await device.addCharge();
    device.isOnline = false;
    expect(await failureOf(device.export())).toBe('offline');
    expect(await failureOf(device.editCharge(id, {quantity: 5}))).toBe(
      'no failure',
    );
  });

  test.each([
    [
      'an earlier protocol',
      {body: JSON.stringify({protocol: 1})},
      'relayTooOld',
    ],
    ['no such call', 404, 'relayTooOld'],
    ['a Wi-Fi login page', 'portal', 'notRelay'],
    ['nothing', 'loseRequest', 'offline'],
  ])(
    'nothing is sealed when the relay answers with %s',
    async (_, fault, code) => {
      await device.addCharge();
      relay.failNext('GET /status', fault);
      expect(await failureOf(device.export())).toBe(code);
      expect(await device.read(findSealedPackage)).toBeNull();
      expect(relay.requestsTo(EXPORT)).toEqual([]);
    },
  );

  const otherResult = JSON.stringify({
    packageId: 'another',
    accepted: {horses: 0, owners: 0, charges: 1, notes: 0},
    overwritten: [],
    warnings: [],
  });
  test.each([
    ['loseRequest', 'offline'],
    ['loseAnswer', 'offline'],
    ['stall', 'stalled'],
    [503, 'relayDown'],
    [{filter: 401}, 'notRelay'],
    ['portal', 'notRelay'],
    [{body: otherResult}, 'notRelay'],
  ])(
    'after %j its records are locked until it settles',
    async (fault, code) => {
      const horseId = await device.addHorse({name: 'New'});
      const id = await device.addCharge();
      expect(await exportInto(fault)).toBe(code);

      expect(await failureOf(device.editCharge(id, {quantity: 5}))).toBe(
        'sealed',
      );
      expect(await failureOf(removeCharges(device.runtime, [id]))).toBe(
        'sealed',
      );
      expect(await failureOf(revertHorse(device.runtime, horseId))).toBe(
        'sealed',
      );
      expect(await device.pending()).toBe(2);

      await device.export();
      expect(stable.received('charges')).toMatchObject([{id, quantity: 2}]);
      expect(await failureOf(device.editCharge(id, {quantity: 5}))).toBe(
        'exported',
      );
    },
  );

  test('the relay’s refusal unseals the package and points at the record', async () => {
    const id = await device.addCharge();
    device.sqlite.exec(
      "UPDATE charges SET quantity = 0 WHERE exportState = 'pending'",
    );
    await expect(device.export()).rejects.toMatchObject({
      code: 'recordRefused',
      problems: [{kind: 'charge', id, field: 'quantity'}],
    });
    await device.editCharge(id, {quantity: 1});
    await device.export();
    expect(stable.received('charges')).toMatchObject([{id, quantity: 1}]);
  });

  test('an answer that comes after a change of user is dropped', async () => {
    const id = await device.addCharge();
    expect(
      await exportInto({hold: () => device.become(stable.session('staff'))}),
    ).toBe('cancelled');
    expect((await device.read(findCharge, id)).exportState).toBe('sealed');
    await device.export();
    expect(stable.received('charges')).toHaveLength(1);
  });

  test.each([
    [401, 'unauthorised'],
    [413, 'refused'],
    [429, 'throttled'],
  ])(
    'the relay’s %d unseals a first send, but not a later one',
    async (status, code) => {
      const id = await device.addCharge();
      expect(await exportInto(status)).toBe(code);
      expect(sessionOf(device.runtime) === null).toBe(status === 401);
      expect((await device.read(findCharge, id)).exportState).toBe('pending');

      device.become(stable.session('admin'));
      await exportInto('loseAnswer');
      expect(await exportInto(status)).toBe(code);
      expect((await device.read(findCharge, id)).exportState).toBe('sealed');
    },
  );

  test('a horse that goes in two packages is one horse', async () => {
    const id = await device.addHorse({name: 'New'});
    await exportInto('loseAnswer');
    await device.editHorse(id, {dam: 'Later'});
    expect((await device.export()).horses).toBe(1);
    expect(stable.offered()).toHaveLength(2);
  });

  test('a second tap joins the first, and an import has to wait', async () => {
    await device.addCharge();
    const taps = [device.export(), device.export()];
    expect(await failureOf(device.import())).toBe('busy');
    await Promise.all(taps);
    expect(relay.requestsTo(EXPORT)).toHaveLength(1);
  });
});

describe('merging', () => {
  test('two phones that change different fields both survive', async () => {
    const other = await importedPhone(relay, stable, 'staff');
    await device.editHorse('amber', {location: 'Paddock'});
    await other.editHorse('amber', {colour: 'Grey'});
    await device.export();
    await other.import({exportFirst: true});
    expect(await other.horse('amber')).toMatchObject({
      location: 'Paddock',
      colour: 'Grey',
    });
    expect(await other.remarks()).toEqual([]);
  });

  test('on one field the later export wins, and the lost value is kept to be shown', async () => {
    const other = await importedPhone(relay, stable, 'staff');
    await other.editHorse('amber', {location: 'Box 9'});
    await device.editHorse('amber', {location: 'Paddock'});
    await device.export();
    await other.export();
    other.restart();
    expect(await other.remarks()).toMatchObject([
      {
        name: 'Amber Meridian',
        field: 'location',
        lost: 'Paddock',
        kept: 'Box 9',
      },
    ]);
    await device.import();
    expect((await device.horse('amber')).location).toBe('Box 9');
  });

  test('the office’s new name survives an edit from an older copy', async () => {
    const renamed = smallStable();
    renamed.horses[0].name = 'Amber Renamed';
    stable.publish(renamed);
    await device.editHorse('amber', {location: 'Paddock'});
    await device.export();
    stable.applyAndPublish();
    await device.import();
    expect(await device.horse('amber')).toMatchObject({
      name: 'Amber Renamed',
      location: 'Paddock',
    });
  });

  test('a charge for a horse that the office removed goes through with a warning', async () => {
    await device.addCharge();
    stable.publish(smallStable({horses: []}));
    await device.export();
    expect(stable.received('charges')).toHaveLength(1);
    expect(await device.remarks()).toMatchObject([
      {
        kind: 'charge',
        code: 'horseRemoved',
        horseName: 'Amber Meridian',
        date: '2027-01-01',
      },
    ]);
  });

  test('a remark names owners that are new to this phone, or gone from the office', async () => {
    const other = await importedPhone(relay, stable, 'staff');
    const wholly = ownerId => ({ownerships: [{ownerId, sharePercent: 100}]});
    const kestrel = await saveOwner(other.runtime, {
      changes: {name: 'Kestrel'},
    });
    await other.editHorse('amber', wholly(kestrel));
    await other.export();
    stable.publish(smallStable({appliedThrough: 0, owners: []}));
    await device.editHorse('amber', wholly('oak'));
    await device.import({exportFirst: true});
    expect(await device.remarks()).toMatchObject([
      {lost: [{name: 'Kestrel'}], kept: [{name: 'Hollow Oak Stud'}]},
      {code: 'ownerRemoved', owners: [{name: 'Hollow Oak Stud'}]},
    ]);
  });

  test('saving a form that an import has overtaken is reported like any overwrite', async () => {
    const seen = await device.horse('amber');
    const moved = smallStable();
    Object.assign(moved.horses[0], {location: 'Box 9', dam: 'Another'});
    stable.publish(moved);
    await device.import();
    await saveHorse(device.runtime, {
      id: 'amber',
      seen,
      changes: {location: 'Paddock', colour: 'Grey'},
    });
    expect(await device.remarks()).toMatchObject([
      {
        name: 'Amber Meridian',
        field: 'location',
        lost: 'Box 9',
        kept: 'Paddock',
      },
    ]);
  });

  test('a clock that is a day out changes neither a date nor the order', async () => {
    const ids = [await device.addCharge()];
    jest.useFakeTimers({
      now: Date.now() - 864e5,
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate'],
    });
    ids.push(await device.addCharge());
    jest.useRealTimers();
    expect((await device.read(listPending)).charges.map(({id}) => id)).toEqual(
      ids,
    );
    await device.export();
    expect(stable.received('charges')).toMatchObject(
      ids.map(id => ({id, date: '2027-01-01'})),
    );
  });
});
