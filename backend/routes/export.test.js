import {request} from 'node:http';

import {BYTE_LIMITS, RECORDS_PER_EXPORT} from '../../contract/limits.js';
import {createSigner} from '../../contract/rateSignature.js';
import {call, chargeOf, packageOf} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
let stable;
let admin;
beforeEach(() => {
  stable = relay.addStable(smallStable());
  admin = stable.session('admin');
});

const send = (body, {token} = admin) =>
  call(relay.url, 'POST /export', {token, body});
const sendLists = (lists, session) => send(packageOf(lists), session);
const served = async () => (await call(relay.url, 'GET /snapshot', admin)).json;

test('a known package id gets its first result, before any validation', async () => {
  const body = packageOf({charges: [chargeOf()]});
  const first = await send(body);
  expect(first.json).toEqual({
    packageId: body.packageId,
    sequence: stable.offered()[0].sequence,
    follows: 0,
    mark: expect.any(String),
    receipt: expect.any(String),
    accepted: {horses: 0, owners: 0, charges: 1, notes: 0},
    overwritten: [],
    warnings: [],
  });
  expect((await send({packageId: body.packageId})).json).toEqual(first.json);
  expect(stable.exports()).toHaveLength(1);
});

test('a known charge id is never recorded again, and other values warn', async () => {
  const charge = chargeOf();
  await sendLists({charges: [charge, charge]});
  stable.publish(smallStable({appliedThrough: stable.exports()[0].sequence}));
  expect((await sendLists({charges: [charge]})).json.warnings).toEqual([]);
  const {json} = await sendLists({
    charges: [{...charge, quantity: 3}, chargeOf({id: 'december'})],
  });
  expect(json.warnings.map(({code}) => code)).toEqual([
    'chargeDiffers',
    'chargeDiffers',
  ]);
  expect(stable.received('charges')).toHaveLength(1);
});

test.each([
  [{quantity: 2}, 20, 40],
  [{quantity: 2, rate: null, amount: 1}, 20, 40],
  [{quantity: 2, rate: 0}, 0, 0],
  [{quantity: 1, rate: 1.005}, 1.005, 1.01],
  [{quantity: 8.33, rate: 49.5, amount: 1}, 49.5, 412.34],
])('%j is billed at %d for %d', async (details, rate, amount) => {
  await sendLists({charges: [chargeOf(details)]});
  expect(stable.received('charges')).toMatchObject([{rate, amount}]);
});

test('from Staff, a rate counts only with an Admin’s signature of that very charge', async () => {
  const staff = stable.session('staff');
  expect(staff).not.toHaveProperty('rateKey');
  const charge = chargeOf({id: 'c', rate: 0});
  const rateSignature = createSigner(admin.rateKey)(charge);
  const otherKey = relay.addStable().session('admin').rateKey;

  for (const changes of [
    {},
    {rateSignature: createSigner(otherKey)(charge)},
    {rateSignature, rate: 1},
    {rateSignature, itemCode: 'DAY'},
    {rateSignature, id: 'another'},
  ]) {
    const sent = {...charge, ...changes};
    expect(await sendLists({charges: [sent]}, staff)).toMatchObject({
      status: 422,
      json: {problems: [{id: sent.id, name: 'Wormer', code: 'unsignedRate'}]},
    });
  }
  await sendLists({charges: [{...charge, rateSignature, quantity: 5}]}, staff);
  expect(stable.received('charges')).toMatchObject([
    {...charge, quantity: 5, amount: 0, createdBy: staff.userId},
  ]);
});

test('a package over the limit on records is refused unread', async () => {
  const body = packageOf({charges: Array(RECORDS_PER_EXPORT + 1).fill({})});
  expect((await send(body)).json).toMatchObject({
    message: 'A package can hold 5000 records. This one has more.',
  });
});

test('brackets and quotes in text are not counted as records', async () => {
  const description = '\\"]}{{['.repeat(12);
  const charges = Array.from({length: 300}, () => chargeOf({description}));
  expect((await sendLists({charges})).json.accepted.charges).toBe(300);
});

test('known charges under a new package id cost the same work each', async () => {
  const db = relay.relay.stableDb(stable.serial);
  const charactersRead = async count => {
    const charges = Array.from({length: count}, () => chargeOf());
    await sendLists({charges});
    const spies = ['get', 'all', 'iterate'].map(read => jest.spyOn(db, read));
    expect((await sendLists({charges})).json.accepted.charges).toBe(0);
    const read = JSON.stringify(spies.map(({mock}) => mock.results)).length;
    expect(spies[2]).not.toHaveBeenCalled();
    spies.forEach(spy => spy.mockRestore());
    return read;
  };
  expect(await charactersRead(1000)).toBeLessThan(
    11 * (await charactersRead(100)),
  );
});

test.each([
  ['remoteId', '['.repeat(1500) + ']'.repeat(1500)],
  ['name', '['.repeat(1500) + ']'.repeat(1500)],
  ['foalYear', '1e999'],
])(
  'a monstrous %s is refused, even where it is not a change',
  async (field, value) => {
    const horses = [{id: 'amber', [field]: 'MONSTER', previous: {dam: ''}}];
    const body = JSON.stringify(packageOf({horses})).replace(
      '"MONSTER"',
      value,
    );
    expect(await send(body)).toMatchObject({
      status: 422,
      json: {problems: [{field: `horses.0.${field}`}]},
    });
  },
);

test('a removed item is priced at its last rate, and the answer has no price', async () => {
  stable.publish(smallStable({chargeItems: []}));
  const {json} = await sendLists({
    charges: [chargeOf({id: 'c', itemCode: 'DAY'})],
  });
  expect(json.warnings).toMatchObject([{id: 'c', code: 'itemRemoved'}]);
  expect(JSON.stringify(json.warnings)).not.toMatch(/77|154/);
  expect(stable.received('charges')).toMatchObject([
    {rate: 77.25, amount: 154.5},
  ]);
});

test('a record written from the spec alone counts whole, and keeps shares and balance', async () => {
  const horse = {...smallStable().horses[0], location: 'Paddock', balance: 1};
  await sendLists({horses: [{...horse, changeState: 'modified'}]});
  const snapshot = await served();
  expect(snapshot.horses[0]).toMatchObject({
    location: 'Paddock',
    balance: 2477.5,
  });
  expect(snapshot.ownerships).toEqual(smallStable().ownerships);
});

test('an edit of a removed horse is passed on but does not revive it', async () => {
  const edit = {
    id: 'amber',
    name: 'Amber',
    dam: 'New',
    previous: {dam: 'Late Entry'},
  };
  await sendLists({horses: [edit]});
  stable.publish(smallStable({horses: [], appliedThrough: 0}));
  const {json} = await sendLists({horses: [edit]});
  expect(json.warnings).toMatchObject([{name: 'Amber', code: 'recordRemoved'}]);
  expect(stable.received('horses')).toHaveLength(2);
  expect((await served()).horses).toEqual([]);
});

test('a share of a removed owner is passed on with a warning', async () => {
  const ownerships = [{ownerId: 'gone', sharePercent: 100}];
  const horse = {id: 'new', name: 'New', status: 'active', ownerships};
  const {json} = await sendLists({horses: [horse]});
  expect(json.warnings).toMatchObject([{id: 'new', code: 'ownerRemoved'}]);
});

test.each([
  [{charges: [chargeOf({date: '2027-02-30'})]}, 'date'],
  [{charges: [chargeOf({date: '2027-13-01'})]}, 'date'],
  [{charges: [chargeOf({quantity: '2'})]}, 'quantity'],
  [{horses: [{id: 'h', name: '  ', status: 'active'}]}, 'name'],
  [
    {horses: [{id: 'h', name: 'A', status: 'active', ownerships: 5}]},
    'horses.0.ownerships',
  ],
  [
    {
      horses: [
        {id: 'h', ownerships: [{ownerId: 'oak'}], previous: {ownerships: []}},
      ],
    },
    'ownerships',
  ],
  [{owners: [{id: 'o', name: 'A', email: 'not an address'}]}, 'email'],
  [{notes: null}, 'notes'],
  [{invoices: []}, 'invoices'],
  [{charges: [chargeOf({discount: 5})]}, 'discount'],
  [{horses: [{id: 'h', name: 'A', status: 'active', silks: 'Navy'}]}, 'silks'],
  [{horses: [{id: 'amber', silks: 'Navy', previous: {silks: ''}}]}, 'silks'],
  [{horses: [{id: 'amber', balance: 0, previous: {balance: 1}}]}, 'balance'],
  [
    {
      horses: [
        {id: 'h', ownerships: [{ownerId: 'oak', sharePercent: 100, since: 1}]},
      ],
    },
    'horses.0.ownerships.0.since',
  ],
])('%j is refused whole, naming the package and %s', async (lists, field) => {
  const body = packageOf({owners: [{id: 'fine', name: 'Fine'}], ...lists});
  expect(await send(body)).toMatchObject({
    status: 422,
    json: {packageId: body.packageId, problems: [{field}]},
  });
  expect(stable.exports()).toEqual([]);
});

test('the office collects oldest first, in pages, and reading removes nothing', async () => {
  for (let count = 0; count < 201; count += 1) {
    await sendLists({charges: [chargeOf({id: `c${count}`})]});
  }
  const collect = async after =>
    (
      await call(relay.url, `GET /office/exports?after=${after}`, {
        token: stable.officeKey,
      })
    ).json;
  const first = await collect(0);
  expect(first.more).toBe(true);
  expect(first.exports[0]).toMatchObject({
    exportedBy: 'admin',
    charges: [{id: 'c0'}],
  });
  expect(await collect(first.exports.at(-1).sequence)).toMatchObject({
    exports: [{charges: [{id: 'c200'}]}],
    more: false,
  });
  expect(await collect(0)).toEqual(first);
  expect((await collect('soon')).message).toMatch(/^after must be/);
});

test.each([
  ['POST /export', 'export', '20 MB'],
  ['PUT /office/snapshot', 'snapshot', '100 MB'],
  ['POST /media', 'mediaFile', '50 MB'],
])(
  '%s refuses an oversized body before it is sent',
  async (route, limit, stated) => {
    const [method, path] = route.split(' ');
    const headers = {
      Authorization: `Bearer ${
        method === 'PUT' ? stable.officeKey : admin.token
      }`,
      'Content-Type':
        path === '/media'
          ? 'multipart/form-data; boundary=b'
          : 'application/json',
      'Content-Length': BYTE_LIMITS[limit] + 100000,
    };
    const response = await new Promise(resolve =>
      request(relay.url + path, {method, headers}, resolve).flushHeaders(),
    );
    expect(response.statusCode).toBe(413);
    expect(String(await response.toArray())).toContain(stated);
  },
);
