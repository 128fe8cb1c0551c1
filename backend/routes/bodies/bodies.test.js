import {readdirSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';
import {gzipSync} from 'node:zlib';

import {MEGABYTE} from '../../../contract/limits.js';
import {signInAtDesk} from '../../testing/deskVisitor.js';
import {call, chargeOf, packageOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {stallBody} from '../../testing/stalledBody.js';
import {shareStandIn} from '../../testing/standIn.js';

const SHEET = 'POST /desk/lists/horses/upload';
const MULTIPART = {'Content-Type': 'multipart/form-data; boundary=b'};
const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

const relay = shareStandIn({
  trustProxy: '127.0.0.1',
  bodyBounds: {bodiesEach: 5, bytesEach: 12 * MEGABYTE, mostStrangers: 3},
});
const impatient = shareStandIn({bodyBounds: {stallMs: 1000}});

const filesOf = standIn => readdirSync(standIn.relay.mediaDir);
const until = async isSo => {
  while (!(await isSo())) {
    await pause(10);
  }
};

/** What opens `route` for a new stable. */
const accessTo = async (standIn, route) => {
  const stable = standIn.addStable();
  if (route === SHEET) {
    const {cookies} = await signInAtDesk(standIn.url, stable.login('admin'));
    return {headers: {Cookie: `deskSession=${cookies.get('deskSession')}`}};
  }
  return {
    token: route.includes('office')
      ? stable.officeKey
      : stable.session('staff').token,
  };
};

const send = async (route, body, headers) => {
  const access = await accessTo(relay, route);
  const bytes = Buffer.from(body);
  return stallBody(relay.url, route, {
    ...access,
    headers: {...access.headers, ...headers},
    bytes,
    length: bytes.length,
  }).answer;
};

const exportLarge = token =>
  call(relay.url, 'POST /export', {
    token,
    body: packageOf({charges: Array.from({length: 600}, () => chargeOf())}),
  });
const addPhone = () => relay.addStable(smallStable()).session('staff').token;

describe.each(['POST /media', SHEET])('%s', route => {
  test.each([
    ['no boundary', FILE_PART, {'Content-Type': 'multipart/form-data'}],
    ['a cut file', `${FILE_PART}Name`, MULTIPART],
    ['a cut heading', FILE_PART.slice(0, 30), MULTIPART],
    ['no last boundary', `${FILE_PART}Name\r\n--b`, MULTIPART],
    ['no parts', 'Name', MULTIPART],
    ['two files', `${FILE_PART}a\r\n${FILE_PART}b\r\n--b--`, MULTIPART],
  ])('says that multipart with %s is broken', async (_, body, headers) => {
    expect(await send(route, body, headers)).toEqual({
      status: 400,
      text: expect.stringContaining('The multipart form data is broken: '),
    });
    expect(filesOf(relay)).toEqual([]);
  });
});

test.each([
  ['POST /export', {'Content-Encoding': 'gzip'}, 415, 'encoded as gzip'],
  ['POST /auth/login', {'Content-Encoding': 'br'}, 415, 'encoded as br'],
  ['PUT /office/snapshot', {'Content-Encoding': 'zstd'}, 415, 'as zstd'],
  ['POST /media', {...MULTIPART, 'Content-Encoding': 'gzip'}, 415, 'as gzip'],
  [SHEET, {...MULTIPART, 'Content-Encoding': 'gzip'}, 415, 'as gzip'],
  ['POST /export', {}, 400, 'compressed with gzip'],
])('%s with %j names the compression', async (route, headers, status, why) => {
  expect(await send(route, gzipSync('{}'), headers)).toEqual({
    status,
    text: expect.stringContaining(why),
  });
});

test('a stranger’s body is refused from 16 KB', async () => {
  expect(await send('POST /auth/login', ' '.repeat(16385))).toEqual({
    status: 413,
    text: expect.stringContaining('limit of 16 KB'),
  });
});

test.each([
  ['POST /auth/login', 10],
  ['POST /export', 10],
  ['POST /export', MEGABYTE],
  ['PUT /office/snapshot', MEGABYTE],
  ['POST /media', MEGABYTE, MULTIPART],
  [SHEET, MEGABYTE, MULTIPART],
])(
  '%s is dropped when it stalls after %i bytes',
  async (route, size, type = {}) => {
    const access = await accessTo(impatient, route);
    const {answer} = stallBody(impatient.url, route, {
      ...access,
      headers: {...access.headers, ...type},
      bytes: Buffer.from(FILE_PART + ' '.repeat(size)),
    });
    expect(await answer).toEqual({
      status: 408,
      text: expect.stringContaining('The body stopped arriving.'),
    });
    expect(filesOf(impatient)).toEqual([]);
  },
);

test('a slow body arrives, but a trickle does not', async () => {
  const {token} = impatient.addStable(smallStable()).session('staff');
  const bytes = Buffer.from(JSON.stringify(packageOf()));
  const [slow, trickle] = [2048, 1].map(step => ({
    step,
    ...stallBody(impatient.url, 'POST /export', {
      token,
      bytes,
      length: bytes.length + 20 * step,
    }),
  }));
  for (let count = 0; count < 20; count += 1) {
    await pause(100);
    [slow, trickle].forEach(({write, step}) => write(' '.repeat(step)));
  }
  expect((await slow.answer).status).toBe(200);
  expect((await trickle.answer).status).toBe(408);
});

test.each([
  ['bodies', 5, MEGABYTE],
  ['bytes', 2, 6 * MEGABYTE],
])(
  'stalled uploads wait on disk, and use up only their own stable’s %s',
  async (_, count, length) => {
    const token = addPhone();
    const stalled = Array.from({length: count}, () =>
      stallBody(relay.url, 'POST /export', {token, bytes: '{', length}),
    );
    await until(() => filesOf(relay).length === count);
    expect(await exportLarge(token)).toMatchObject({
      status: 503,
      json: {error: 'busy'},
    });
    expect((await exportLarge(addPhone())).status).toBe(200);

    stalled.forEach(({hangUp}) => hangUp());
    await until(() => filesOf(relay).length === 0);
    expect((await exportLarge(token)).status).toBe(200);
  },
);

test('a stable has one large body in memory, also after its sender has left', async () => {
  const token = addPhone();
  const {run} = relay.relay;
  const started = [];
  const spy = jest
    .spyOn(relay.relay, 'run')
    .mockImplementationOnce((...job) =>
      new Promise(resume => started.push(resume)).then(() => run(...job)),
    );
  const bytes = JSON.stringify(packageOf()).padEnd(MEGABYTE);
  const first = stallBody(relay.url, 'POST /export', {
    token,
    bytes,
    length: MEGABYTE,
  });
  await until(() => started.length > 0);
  first.hangUp();
  const second = exportLarge(token);
  await until(() => filesOf(relay).length === 1);
  expect((await exportLarge(addPhone())).status).toBe(200);
  expect(relay.requestsTo('POST /export')).toHaveLength(2);
  started[0]();
  expect((await second).status).toBe(200);
  spy.mockRestore();
});

test('stalled strangers give way to a login', async () => {
  const stalled = [1, 2, 3, 4].map(host =>
    stallBody(relay.url, 'POST /auth/login', {
      bytes: '{',
      headers: {'X-Forwarded-For': `192.0.2.${host}`},
    }),
  );
  const dropped = await Promise.race(stalled.map(({answer}) => answer));
  const {status} = await call(relay.url, 'POST /auth/login', {
    body: relay.addStable().login('staff'),
  });
  stalled.forEach(({hangUp}) => hangUp());
  expect([dropped.status, status]).toEqual([408, 200]);
});
