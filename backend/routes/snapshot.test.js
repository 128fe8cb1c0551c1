import {BROKEN_SNAPSHOTS} from '../testing/brokenSnapshots.js';
import {call, chargeOf, packageOf} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
const get = ({token}, headers) =>
  call(relay.url, 'GET /snapshot', {token, headers});
const publish = (stable, body) =>
  call(relay.url, 'PUT /office/snapshot', {token: stable.officeKey, body});
const exportCharge = ({token}) =>
  call(relay.url, 'POST /export', {
    token,
    body: packageOf({charges: [chargeOf()]}),
  });

test('it is 404 until the office publishes, then served whole and compressed', async () => {
  const stable = relay.addStable();
  const admin = stable.session('admin');
  expect((await get(admin)).json.error).toBe('not_published');

  expect((await publish(stable, smallStable())).json.counts.horses).toBe(3);
  const {json, headers} = await get(admin);
  expect(json).toEqual({
    ...smallStable(),
    horseBirthday: '01-01',
    office: 'program',
    letterhead: {name: '', replyTo: '', signature: ''},
    users: {[admin.userId]: 'admin', [stable.session('staff').userId]: 'staff'},
    version: expect.any(String),
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'last-modified': 'Tue, 05 Jan 2027 18:00:00 GMT',
  });
  expect((await get(admin, {'Accept-Encoding': 'identity'})).json).toEqual(
    json,
  );
});

test('Staff get no price, however the office names or nests it', async () => {
  const snapshot = smallStable({turnover: 77});
  snapshot.horses[0].value = 77;
  snapshot.horses[0].location = {box: 4, rent: 77};
  snapshot.owners[0].noteEmails.push({fee: 77});
  const {text, json} = await get(relay.addStable(snapshot).session('staff'));
  expect(json.charges).toHaveLength(1);
  expect(text.replace(json.version, '')).not.toMatch(/77|rate|amount|balance/i);
});

test('the ETag covers the publish, the last export and the role', async () => {
  const stable = relay.addStable(smallStable());
  const admin = stable.session('admin');
  const etagOf = async session => (await get(session)).headers.get('etag');
  const first = await etagOf(admin);
  expect((await get(admin, {'If-None-Match': first})).status).toBe(304);
  const head = await call(relay.url, 'HEAD /snapshot', admin);
  expect(head.headers.get('etag')).toBe(first);

  const etags = [first, await etagOf(stable.session('staff'))];
  await exportCharge(admin);
  etags.push(await etagOf(admin));
  stable.applyAndPublish();
  etags.push(await etagOf(admin));
  expect(new Set(etags).size).toBe(4);
});

test('an unchanged snapshot is built and compressed once', async () => {
  const stable = relay.addStable(smallStable());
  const admin = stable.session('admin');
  const run = jest.spyOn(relay.relay, 'run');
  const builds = () =>
    run.mock.calls.filter(([, job]) => job === 'buildSnapshot');
  await get(admin);
  await get(admin);
  expect(builds()).toHaveLength(1);
  await exportCharge(admin);
  expect((await get(admin)).json.charges).toHaveLength(2);
  run.mockRestore();
});

test('tokens and keys reach only their own stable and their own calls', async () => {
  const ours = relay.addStable(smallStable());
  const theirs = relay.addStable();
  const admin = ours.session('admin');
  await exportCharge(admin);
  expect((await get(theirs.session('admin'))).status).toBe(404);
  const collect = token => call(relay.url, 'GET /office/exports', {token});
  expect((await collect(theirs.officeKey)).json.exports).toEqual([]);
  expect((await collect(admin.token)).status).toBe(401);
  expect((await get({token: ours.officeKey})).status).toBe(401);
});

test.each(BROKEN_SNAPSHOTS)(
  'publishing refuses: %s',
  async (message, snapshot) => {
    const stable = relay.addStable(smallStable({snapshotId: 'good'}));
    const answer = await publish(stable, snapshot);
    expect(answer.status).toBe(422);
    expect(answer.json.message).toContain(message);
    expect((await get(stable.session('admin'))).json.snapshotId).toBe('good');
  },
);

test('appliedThrough is required once there are exports', async () => {
  const stable = relay.addStable(smallStable());
  await exportCharge(stable.session('staff'));
  expect((await publish(stable, smallStable())).json.message).toMatch(
    /^appliedThrough is required/,
  );
  expect((await publish(stable, smallStable({appliedThrough: 0}))).status).toBe(
    200,
  );
  expect((await get(stable.session('admin'))).json.charges).toHaveLength(2);
});

test('appliedThrough may cover only what the office has collected', async () => {
  const stable = relay.addStable(smallStable());
  const admin = stable.session('admin');
  const refusalOf = async appliedThrough =>
    (await publish(stable, smallStable({appliedThrough}))).json.message;
  await exportCharge(admin);
  const [{sequence}] = stable.offered();

  expect(await refusalOf(Date.now())).toMatch(
    `covers export ${sequence}, which has never been collected`,
  );
  expect(await refusalOf(Date.now() + 60000)).toMatch('lies in the future');
  stable.exports(Date.now() * 1000);
  expect(await refusalOf(sequence)).toMatch('never been collected');
  expect((await get(admin)).json.charges).toHaveLength(2);

  stable.exports();
  expect(await refusalOf(sequence)).toBeUndefined();
});

const NESTED = '['.repeat(1500) + ']'.repeat(1500);

test.each([
  [
    '"remoteId":"AMBER"',
    `"remoteId":${NESTED}`,
    'remoteId is nested too deeply',
  ],
  ['"name":"Amber Meridian"', `"name":${NESTED}`, 'name is nested too deeply'],
  ['"id":"amber"', `"id":${NESTED}`, 'id must be text'],
  ['"id":"amber"', '"id":"\\ud800"', 'id must be text'],
  ['"defaultRate":20', '"defaultRate":1e999', 'defaultRate is too large'],
  ['"defaultRate":20', '"defaultRate":-1e308', 'defaultRate is too large'],
  ['"foalYear":2022', '"foalYear":1e999', 'foalYear is too large'],
])(
  'a monstrous value in place of %s is refused: %#',
  async (sound, monstrous, message) => {
    const body = JSON.stringify(smallStable()).replace(sound, monstrous);
    expect(await publish(relay.addStable(), body)).toMatchObject({
      status: 422,
      json: {message: expect.stringContaining(message)},
    });
  },
);
