import {once} from 'node:events';
import {createServer} from 'node:http';

import {saveOwner} from './editables';
import {sendQueuedNotes} from './noteQueue';
import {cancelTransfer} from './transfer';
import {BROKEN_SNAPSHOTS} from '../../../backend/testing/brokenSnapshots';
import {call, chargeOf, packageOf} from '../../../backend/testing/http';
import {
  LONG_OWNER_NAME,
  smallStable,
} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {besideFirstImport, listEnteredCharges} from '../../testing/copies';
import {
  createTestPhone,
  failureOf,
  importedPhone,
} from '../../testing/testPhone';
import {listChargesOfHorse} from '../database/charges';
import {findEditable} from '../database/editables';
import {listHorses} from '../database/horses';
import {findNote} from '../database/notes';
import {readSyncMeta} from '../database/syncMeta';

const relay = shareStandIn();
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'admin', {stallMs: 4000});
});

const SNAPSHOT = 'GET /snapshot';
const publishAgain = overrides =>
  stable.publish(smallStable({appliedThrough: 0, ...overrides}));

describe('what is imported', () => {
  test('the office’s data is taken as it is', async () => {
    const odd = smallStable({horseBirthday: '08-01', extra: {}});
    odd.horses.push({
      id: 'bare',
      name: "'); DROP TABLE horses; --",
      status: 'ACTIVE',
      foalYear: '',
      balance: '',
    });
    odd.ownerships.push(
      {horseId: 'gone', ownerId: 'oak', sharePercent: 100},
      {horseId: 'bare', ownerId: 'gone', sharePercent: 50},
    );
    odd.charges.push(
      {
        id: 'credit',
        horseId: 'bare',
        itemCode: 'OLD',
        quantity: 1,
        rate: -5,
        amount: -5,
      },
      {id: 'orphan', horseId: 'gone'},
    );
    stable.publish(odd);
    const {lists} = await device.import();

    expect(lists.charges.total).toBe(3);
    expect(await device.read(listHorses)).toMatchObject([
      {id: 'amber', sex: 'filly', mainOwner: 'Larkfield Racing', ownerCount: 2},
      {id: 'bold', sex: 'Rig', balance: -177},
      {id: 'desert', sex: 'mare', ownerCount: 0},
      {
        name: odd.horses[3].name,
        status: 'active',
        foalYear: null,
        balance: null,
        ownerCount: 1,
      },
    ]);
    expect(await device.read(findEditable, 'owner', 'long')).toMatchObject({
      name: LONG_OWNER_NAME,
      email: '',
    });
    expect(await device.read(listChargesOfHorse, 'bare')).toMatchObject([
      {amount: -5, itemName: null},
    ]);
    expect((await device.read(readSyncMeta)).horseBirthday).toBe('08-01');
  });

  test.each(['changes', 'a whole snapshot'])(
    'from %s it counts and names what differs, and a balance is no change',
    async answer => {
      if (answer !== 'changes') {
        device.sqlite.exec('UPDATE syncMeta SET version = NULL');
      }
      const next = smallStable();
      next.horses.push({id: 'foal', name: 'Foal'});
      next.horses[1].balance = 5;
      next.horses[2].name = 'Aardvark';
      next.ownerships[0].sharePercent = 50;
      next.owners.pop();
      next.chargeItems[0].defaultRate = 80;
      stable.publish(next);
      expect((await device.import()).lists).toEqual({
        horses: {
          ...{total: 4, added: 1, changed: 2, removed: 0},
          named: [
            {effect: 'added', id: 'foal', name: 'Foal'},
            {effect: 'changed', id: 'desert', name: 'Aardvark'},
            {effect: 'changed', id: 'amber', name: 'Amber Meridian'},
          ],
        },
        owners: {
          ...{total: 2, added: 0, changed: 0, removed: 1},
          named: [{effect: 'removed', id: 'long', name: LONG_OWNER_NAME}],
        },
        chargeItems: {total: 2, added: 0, changed: 1, removed: 0, named: []},
        charges: {total: 1, added: 0, changed: 0, removed: 0, named: []},
      });
      expect((await device.read(listHorses))[0].name).toBe('Aardvark');
      expect((await device.horse('bold')).balance).toBe(5);
    },
  );

  test('an unchanged snapshot writes no record', async () => {
    const statements = [];
    device.onStatement = statement => statements.push(statement);
    expect((await device.import()).lists.horses).toMatchObject({
      total: 3,
      changed: 0,
    });
    expect(statements.join()).not.toContain('INTO horses');
  });

  test('what the relay ignored is put right', async () => {
    const id = await device.addCharge();
    await call(relay.url, 'POST /export', {
      ...stable.session('admin'),
      body: packageOf({charges: [chargeOf({id, quantity: 9})]}),
    });
    publishAgain({appliedThrough: stable.exports()[0].sequence});
    // As if it had imported since, so that the removal is no news to it.
    const {json} = await call(
      relay.url,
      'GET /snapshot',
      stable.session('admin'),
    );
    device.sqlite.prepare('UPDATE syncMeta SET version = ?').run(json.version);

    await device.import({exportFirst: true});
    const [copy, first] = await besideFirstImport(relay, stable, device);
    expect(copy).toEqual(first);
    expect(copy.charges).toHaveLength(1);
  });

  test('exported changes show once, before and after the office has published them', async () => {
    await device.editHorse('amber', {
      ownerships: [{ownerId: 'oak', sharePercent: 100}],
    });
    await saveOwner(device.runtime, {id: 'oak', changes: {phone: '1'}});
    const horseId = await device.addHorse({name: 'Evening Ledger'});
    const id = await device.addCharge();
    await device.export();

    for (const officeStep of [() => {}, publishAgain, stable.applyAndPublish]) {
      officeStep();
      const {lists} = await device.import();
      expect(Object.values(lists)).toMatchObject(
        [3, 4, 2, 2].map(total => ({total, added: 0, changed: 0, removed: 0})),
      );
      expect(await device.read(listEnteredCharges)).toMatchObject([
        {id, exportState: 'exported', amount: 40},
      ]);
    }
    expect((await device.horse(horseId)).remoteId).toMatch(/^H-/);
    expect((await device.horse('amber')).balance).toBe(2517.5);

    publishAgain({appliedThrough: stable.exports()[0].sequence});
    await device.import();
    expect(await device.read(listEnteredCharges)).toEqual([]);
  });

  test('notes outlast their horse and a discard, and never stop an import', async () => {
    await device.queueNote('note');
    await sendQueuedNotes(device.runtime);
    publishAgain({horses: []});
    await device.import();
    await device.discardAndImport();
    expect(await device.read(findNote, 'note')).toMatchObject({
      horseName: 'Amber Meridian',
      exportState: 'pending',
    });
    expect(await device.pending()).toBe(1);
  });
});

describe('pending changes', () => {
  test('they block an import', async () => {
    await device.addCharge();
    expect(await failureOf(device.import())).toBe('pendingChanges');
  });

  test.each(['import', 'discardAndImport'])(
    'a record saved during %s’s download is not replaced',
    async start => {
      publishAgain();
      relay.failNext(SNAPSHOT, {
        hold: () => device.editHorse('amber', {dam: 'Typed'}),
      });
      expect(await failureOf(device[start]())).toBe('pendingChanges');
      expect((await device.horse('amber')).dam).toBe('Typed');
    },
  );

  test('“Export first” says what it sent, even if the download fails', async () => {
    await device.addCharge();
    relay.failNext(SNAPSHOT, 500);
    await expect(device.import({exportFirst: true})).rejects.toMatchObject({
      code: 'relayDown',
      sent: {charges: 1},
    });
  });

  test('discarding drops them even when the snapshot is unchanged', async () => {
    await device.editHorse('amber', {name: 'Zed'});
    await device.addCharge({horseId: await device.addHorse({name: 'New'})});
    const {lists} = await device.discardAndImport();
    expect(lists.horses).toMatchObject({
      total: 3,
      added: 0,
      changed: 0,
      removed: 0,
    });
    expect((await device.read(listHorses))[0].name).toBe('Amber Meridian');
    expect(await device.pending()).toBe(0);
    expect(stable.exports()).toEqual([]);
  });

  test('a sealed package is finished, and only what came after it is discarded', async () => {
    const sealed = await device.addCharge();
    await device.editHorse('amber', {dam: 'Sealed'});
    relay.failNext('POST /export', 'loseRequest');
    await failureOf(device.export());
    await device.addCharge();
    await device.editHorse('amber', {dam: 'Later'});
    expect((await device.discardAndImport()).sent).toMatchObject({
      charges: 1,
      horses: 1,
    });
    expect(stable.received('charges')).toMatchObject([{id: sealed}]);
    expect((await device.horse('amber')).dam).toBe('Sealed');
    expect(await device.pending()).toBe(0);
  });
});

describe('failures', () => {
  const expectCopyKept = async (failure, cause) => {
    await device.addCharge();
    const before = device.dump();
    cause();
    await expect(device.discardAndImport()).rejects.toMatchObject(failure);
    expect(device.dump()).toEqual(before);
    device.onStatement = null;
    device.sqlite.pragma('max_page_count = 100000');
    expect((await device.discardAndImport()).lists.horses.total).toBe(3);
  };

  test.each([
    ['loseRequest', 'offline'],
    ['stall', 'stalled'],
    [500, 'relayDown'],
    [{filter: 304}, 'notRelay'],
    ['portal', 'notRelay'],
    ['cut', 'cutShort'],
    [{body: JSON.stringify(smallStable()).slice(0, -40)}, 'cutShort'],
  ])('fault %# discards nothing and leaves the copy whole', (fault, code) =>
    expectCopyKept({code}, () => relay.failNext(SNAPSHOT, fault)),
  );

  test.each(BROKEN_SNAPSHOTS)(
    'a broken snapshot is refused: %s',
    (message, snapshot) =>
      expectCopyKept(
        {code: 'brokenSnapshot', reason: expect.stringContaining(message)},
        () => relay.failNext(SNAPSHOT, {body: JSON.stringify(snapshot)}),
      ),
  );

  test.each(BROKEN_SNAPSHOTS)(
    'a first import refuses it too: %s',
    async (message, snapshot) => {
      const fresh = createTestPhone(relay.url);
      fresh.become(stable.session('admin'));
      relay.failNext(SNAPSHOT, {body: JSON.stringify(snapshot)});
      await expect(fresh.import()).rejects.toMatchObject({
        reason: expect.stringContaining(message),
      });
      expect((await fresh.import()).lists.horses.total).toBe(3);
    },
  );

  test('so does a full disk', () =>
    expectCopyKept({code: 'diskFull'}, () => {
      const [charge] = smallStable().charges;
      publishAgain({
        charges: Array.from({length: 2000}, (_, id) => ({
          ...charge,
          id: `${id}`,
        })),
      });
      device.sqlite.pragma('max_page_count = 1');
    }));

  test('so does Cancel, up to the last moment', () =>
    expectCopyKept({code: 'cancelled'}, () => {
      device.onStatement = statement =>
        /DROP TABLE temp.snapshot/.test(statement) &&
        cancelTransfer(device.runtime);
    }));

  test('nothing published yet says so', async () => {
    device.become(relay.addStable().session('admin'));
    expect(await failureOf(device.import())).toBe('notPublished');
  });

  test('a slow download does not time out while it progresses', async () => {
    const pieces = JSON.stringify(smallStable()).match(/.{1,200}/g);
    const slow = createServer((request, response) => {
      response.writeHead(200, {
        ETag: '"slow"',
        'Content-Type': 'application/json',
      });
      const timer = setInterval(
        () =>
          pieces.length > 0 ? response.write(pieces.shift()) : response.end(),
        300,
      );
      response.on('close', () => clearInterval(timer));
    });
    await once(slow.listen(0, '127.0.0.1'), 'listening');
    const patient = createTestPhone(`http://127.0.0.1:${slow.address().port}`, {
      stallMs: 1500,
    });
    patient.become(stable.session('admin'));
    expect(pieces.length * 300).toBeGreaterThan(1500);
    expect((await patient.import()).lists.horses.total).toBe(3);
    slow.close();
  });
});
