import {createSnapshotCache} from '../services/snapshot.js';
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
  expect(json).toEqual({...smallStable(), horseBirthday: '01-01'});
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
  expect(text).not.toMatch(/77|rate|amount|balance/i);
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
  const getSnapshot = createSnapshotCache(relay.relay.db);
  const reader = {stableId: stable.stableId, role: 'admin'};
  const first = getSnapshot(reader).gzipped;
  expect(getSnapshot(reader).gzipped).toBe(first);
  await exportCharge(stable.session('staff'));
  expect(getSnapshot(reader).gzipped).not.toBe(first);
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
