import {saveOwner} from './editables';
import {saveHorse} from './horses';
import {sendQueuedNotes} from './noteQueue';
import {call} from '../../../backend/testing/http';
import {shareStandIn} from '../../../backend/testing/standIn';
import {
  ENTERED_FIELDS,
  EXPORTED_KINDS,
  LISTS,
  OPEN_FIELDS,
  PRICE_FIELDS,
  PUBLISHED_KINDS,
  SERVED_FIELDS,
  pickFields,
} from '../../../contract/fields';
import {RECORDS} from '../../../contract/records';
import {importedPhone} from '../../testing/testPhone';
import {findCharge, listChargeItems} from '../database/charges';
import {findEditable} from '../database/editables';
import {withoutPrices} from '../database/withoutPrices';
import {en} from '../locales/en';

// Everything here is made from the declaration, so a new field is tested unasked.

const relay = shareStandIn();

// Padded as an office's fixed-width columns are. They must come back just so.
const KEYS = {
  owner: '     101',
  horse: '007 ',
  chargeItem: 'WORM      ',
  charge: ' c1',
};
const REFERENCES = {
  horseId: KEYS.horse,
  ownerId: KEYS.owner,
  itemCode: KEYS.chargeItem,
};
const PRICE_DIGITS = 777;

// `turn` is 0 for the office's values and 1 for the phone's.
const SAMPLES = {
  id: name => REFERENCES[name],
  reference: name => REFERENCES[name] ?? ` ${name} `,
  text: (name, turn) => `${name} ${turn}`,
  email: (name, turn) => `${name}${turn}@example.com`,
  emails: (name, turn) => [`${name}${turn}@example.com`],
  recipients: () => SAMPLES.emails('noteEmails', 0),
  choice: (name, turn, {choices}) => choices[turn],
  year: (name, turn) => new Date().getFullYear() - 3 + turn,
  date: (name, turn) => `2026-12-1${turn}`,
  number: (name, turn, {isPrice}) => (isPrice ? PRICE_DIGITS : 2) + turn / 2,
  shares: (name, turn) => [
    {ownerId: KEYS.owner, sharePercent: turn ? 100 : 100 / 3},
  ],
  history: (name, turn) => [
    {until: SAMPLES.date(name, turn), ownerships: SAMPLES.shares(name, 0)},
  ],
};

const sampleOf = (kind, names, turn) =>
  Object.fromEntries(
    names.map(name => {
      const field = RECORDS[kind].fields[name];
      return [name, SAMPLES[field.type](name, turn, field)];
    }),
  );
const published = kind => ({
  ...sampleOf(kind, Object.keys(RECORDS[kind].fields), 0),
  [RECORDS[kind].key]: KEYS[kind],
});
const entered = kind => sampleOf(kind, ENTERED_FIELDS[kind], 1);

const FIND = {
  owner: (sql, id) => findEditable(sql, 'owner', id),
  horse: (sql, id) => findEditable(sql, 'horse', id),
  chargeItem: async sql => (await listChargeItems(sql))[0],
  charge: findCharge,
};

const ENTER = {
  owner: ({runtime}, changes) => saveOwner(runtime, {id: KEYS.owner, changes}),
  horse: ({runtime}, changes) => saveHorse(runtime, {id: KEYS.horse, changes}),
  charge: async (device, values) =>
    (await device.addCharges([values, values]))[0],
  note: async (device, values) => {
    await device.queueNote('note', values);
    await sendQueuedNotes(device.runtime);
    return 'note';
  },
};

const COPIED_KINDS = PUBLISHED_KINDS.filter(
  kind => !RECORDS[kind].isPartOfHorse,
);

let stable;
let admin;
beforeEach(async () => {
  stable = relay.addStable({
    snapshotId: 'every field',
    createdAt: '2027-01-05T18:00:00Z',
    ownerships: [{horseId: KEYS.horse, ...published('horse').ownerships[0]}],
    ...Object.fromEntries(
      COPIED_KINDS.map(kind => [
        LISTS[kind],
        [pickFields(published(kind), SERVED_FIELDS[kind])],
      ]),
    ),
  });
  admin = await importedPhone(relay, stable, 'admin');
});

describe.each(COPIED_KINDS)('a published %s', kind => {
  test('reaches an Admin whole', async () => {
    expect(await admin.read(FIND[kind], KEYS[kind])).toMatchObject(
      published(kind),
    );
  });

  test('reaches Staff without its prices, also on an Admin’s phone', async () => {
    const open = pickFields(published(kind), OPEN_FIELDS[kind]);
    const staff = await importedPhone(relay, stable, 'staff');
    expect(await staff.read(FIND[kind], KEYS[kind])).toMatchObject(open);

    const {json} = await call(
      relay.url,
      'GET /snapshot',
      stable.session('staff'),
    );
    const shown = await admin.read(sql =>
      FIND[kind](withoutPrices(sql), KEYS[kind]),
    );
    expect(shown).toMatchObject(open);
    for (const record of [json[LISTS[kind]][0], shown]) {
      expect(JSON.stringify(record)).not.toContain(`${PRICE_DIGITS}`);
      PRICE_FIELDS[kind].forEach(name =>
        expect(record).not.toHaveProperty(name),
      );
    }
  });

  test.each(PRICE_FIELDS[kind])('gives Staff no total of %s', async name => {
    const total = sql =>
      sql.get(`SELECT sum(${name}) AS sum FROM ${LISTS[kind]}`);
    expect(await admin.read(total)).toEqual({sum: PRICE_DIGITS});
    expect(await admin.read(sql => total(withoutPrices(sql)))).toEqual({
      sum: null,
    });
  });
});

describe.each(EXPORTED_KINDS)('an entered %s', kind => {
  test('reaches the office, and other phones before and after it publishes', async () => {
    const id = await ENTER[kind](admin, entered(kind));
    await admin.export();
    const [received] = stable.received(LISTS[kind]);
    expect(received).toMatchObject({id, ...entered(kind)});
    for (const [name, {from}] of Object.entries(RECORDS[kind].fields)) {
      const isLost = from && !received[name] && name !== 'reverses';
      expect([name, isLost]).not.toEqual([name, true]);
    }
    expect(await admin.remarks()).toEqual([]);

    for (const officeStep of FIND[kind]
      ? [() => {}, stable.applyAndPublish]
      : []) {
      officeStep();
      await admin.import();
      for (const device of [admin, await importedPhone(relay, stable)]) {
        expect(await device.read(FIND[kind], id)).toMatchObject(entered(kind));
      }
    }
  });

  test('has a label for each field', () => {
    expect(Object.keys(en.field)).toEqual(
      expect.arrayContaining(ENTERED_FIELDS[kind]),
    );
  });
});

test('a charge with padded codes is priced at the default, for its horse', async () => {
  await admin.addCharge({...entered('charge'), rate: null});
  await admin.export();
  expect(stable.received('charges')).toMatchObject([
    {horseId: KEYS.horse, itemCode: KEYS.chargeItem, rate: PRICE_DIGITS},
  ]);
  expect(await admin.remarks()).toEqual([]);
});

test('a column that nobody declared is out of Staff’s reach', async () => {
  admin.sqlite.exec('ALTER TABLE horses ADD COLUMN total DEFAULT 5');
  expect(
    await admin.read(sql => withoutPrices(sql).get('SELECT * FROM horses')),
  ).not.toHaveProperty('total');
});
