import {existsSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {runCli, startCli} from '../testing/cli.js';
import {
  call,
  chargeOf,
  jpegBytes,
  packageOf,
  uploadOf,
} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {makeTempFolder} from '../testing/tempFolder.js';

const folder = makeTempFolder();
const inFolder = name => join(folder, name);
const writeFile = (name, content) => {
  writeFileSync(inFolder(name), content);
  return inFolder(name);
};
const snapshotFile = writeFile(
  'small.json',
  `\ufeff${JSON.stringify(smallStable())}`,
);
const data = ['--data', inFolder('data')];
const login = {serial: 'OAK1', username: 'ann', password: ' two words '};

let officeKey;
beforeAll(async () => {
  const {stdout} = await runCli(['stable', 'add', 'oak1', ...data]);
  officeKey = stdout.trim().split('\n').at(-1);
  await runCli(['user', 'add', 'OAK1', 'Ann', '--role', 'admin', ...data], {
    input: `${login.password}\n`,
  });
  await runCli(['publish', 'OAK1', snapshotFile, ...data]);
});
afterAll(() => rmSync(folder, {recursive: true}));

const logIn = async (url, body = login) =>
  (await call(url, 'POST /auth/login', {body})).json.token;
const exportCharge = (url, token, id) =>
  call(url, 'POST /export', {
    token,
    body: packageOf({charges: [chargeOf({id})]}),
  });
const collect = async (...args) =>
  JSON.parse((await runCli(['collect', ...args])).stdout).exports;

test('serve logs no secret, and stops cleanly on SIGTERM', async () => {
  const relay = await startCli(['serve', ...data]);
  expect((await call(relay.url, 'GET /health')).json).toEqual({status: 'ok'});
  const token = await logIn(relay.url);
  await call(relay.url, 'POST /media', {token, body: uploadOf(jpegBytes())});
  const [fileName] = readdirSync(inFolder('data/media'));
  expect((await call(relay.url, `GET /media/${fileName}`)).status).toBe(200);
  await call(relay.url, `GET /media/${fileName}/mistyped`);
  const office = await call(relay.url, 'GET /office/exports', {
    token: officeKey,
  });
  expect(office.status).toBe(200);

  expect(await relay.stop()).toBe(0);
  expect(relay.output()).toContain('"route":"/media/:fileName"');
  for (const secret of [token, officeKey, login.password, fileName]) {
    expect(relay.output()).not.toContain(secret);
  }
});

test('a backup of a running relay restores whole, with nobody signed in, and sequences carry on', async () => {
  const restored = ['--data', inFolder('backup')];
  const relay = await startCli(['serve', ...data]);
  let token = await logIn(relay.url);
  await call(relay.url, 'POST /media', {token, body: uploadOf(jpegBytes())});
  await exportCharge(relay.url, token, 'before');
  await runCli(['backup', inFolder('backup'), ...data]);
  await exportCharge(relay.url, token, 'after');
  await relay.stop();
  const collectedThrough = (await collect('OAK1', ...data)).at(-1).sequence;

  const again = await startCli(['serve', ...restored]);
  expect((await call(again.url, 'GET /snapshot', {token})).status).toBe(401);
  token = await logIn(again.url);
  const {json} = await call(again.url, 'GET /snapshot', {token});
  const fileName = readdirSync(inFolder('data/media')).at(-1);
  const media = await call(again.url, `GET /media/${fileName}`);
  await exportCharge(again.url, token, 'restored');
  await again.stop();
  const later = await startCli(['serve', ...restored]);
  await later.stop();

  expect(again.output()).toMatch(
    /is a backup of 20\d\d-.*removed.*passwords and office keys/,
  );
  expect(later.output()).not.toContain('backup');
  expect(json.charges.map(({id}) => id)).toEqual(['december', 'before']);
  expect(media.status).toBe(200);
  expect(
    await collect('OAK1', '--after', `${collectedThrough}`, ...restored),
  ).toMatchObject([{charges: [{id: 'restored'}]}]);
});

test('users and office keys can be changed and removed', async () => {
  await runCli(['user', 'add', 'OAK1', 'bob', '--role', 'staff', ...data], {
    input: 'old',
  });
  await runCli(['user', 'password', 'OAK1', 'bob', ...data], {
    input: 'new\r\n',
  });
  const relay = await startCli(['serve', ...data]);
  const bob = {...login, username: 'bob', password: 'new'};
  const tokens = [await logIn(relay.url, bob)];
  await runCli(['user', 'remove', 'OAK1', 'bob', ...data]);
  tokens.push(await logIn(relay.url, bob));
  await runCli(['stable', 'key', 'OAK1', ...data]);
  const office = await call(relay.url, 'GET /office/exports', {
    token: officeKey,
  });
  await relay.stop();
  expect(tokens).toEqual([expect.any(String), undefined]);
  expect(office.status).toBe(401);
});

test('a user can be signed out everywhere, and the last Admin cannot be removed', async () => {
  const relay = await startCli(['serve', ...data]);
  const token = await logIn(relay.url);
  const user = ['OAK1', login.username, ...data];
  await runCli(['user', 'sign-out', ...user]);
  const {status} = await call(relay.url, 'GET /status', {token});
  await relay.stop();
  expect([typeof token, status]).toEqual(['string', 401]);
  expect(await runCli(['user', 'remove', ...user])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is the last Admin'),
  });
});

test('the demo keeps its data across a restart, and says so', async () => {
  const args = ['demo', '--snapshot', snapshotFile, '--data', inFolder('demo')];
  const first = await startCli(args);
  const token = await logIn(first.url, {
    serial: 'demo1',
    username: 'staff',
    password: 'paddock',
  });
  const horses = [{id: 'x', name: '<b>Tag</b>', status: 'active'}];
  await call(first.url, 'POST /export', {token, body: packageOf({horses})});
  const taken = await runCli([
    'demo',
    '--port',
    new URL(first.url).port,
    '--data',
    inFolder('no'),
  ]);
  expect(await first.stop()).toBe(0);
  expect(taken.stderr).toMatch(
    /^error: Port \d+ is already in use\. [^\n]+\n$/,
  );
  expect(existsSync(inFolder('no'))).toBe(false);

  const second = await startCli(args);
  const copy = await call(second.url, 'GET /snapshot', {token});
  await second.stop();
  expect(second.output()).toContain('already has data, which was kept');
  expect(copy.json.horses.at(-1)).toMatchObject(horses[0]);
});

test.each([
  [['collect', 'NOSUCH', ...data], 'No stable has the serial NOSUCH.'],
  [['collect', 'OAK1'], 'There is no stable in'],
  [['demo', '--snapshot', inFolder('missing.json')], 'no such file'],
  [['demo', '--snapshot', folder], 'directory'],
  [
    ['demo', '--snapshot', writeFile('cut.json', '{"horses":\n[\n}')],
    'is not JSON',
  ],
  [
    [
      'demo',
      '--snapshot',
      writeFile('latin.json', Buffer.from('"é"', 'latin1')),
    ],
    'UTF-8',
  ],
  [
    ['demo', '--snapshot', writeFile('bare.json', '{}')],
    'snapshotId is missing',
  ],
  [['stable', 'add', 'A-1'], 'letters and digits only'],
  [['stable', 'add', 'OAK1', ...data], 'already exists'],
  [
    ['user', 'add', 'OAK1', 'cy', '--role', 'staff', ...data],
    'password: This is required',
  ],
  [['backup', folder, ...data], 'is not empty'],
  [['serve', '--port', 'x'], 'A port is a number'],
])('%j fails with one line and stores nothing', async (args, cause) => {
  const unused = args.includes('--data') ? [] : ['--data', inFolder('unused')];
  const {code, stderr} = await runCli([...args, ...unused]);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^error: [^\n]+\n$/);
  expect(stderr).toContain(cause);
  expect(existsSync(inFolder('unused'))).toBe(false);
});

test('serve will not start with half its mail settings', async () => {
  const env = {SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'a@example.com'};
  expect((await runCli(['serve', ...data], {env})).stderr).toContain(
    'set PUBLIC_URL',
  );
});

test.each([
  'demo',
  'serve',
  'stable add',
  'user add',
  'publish',
  'collect',
  'backup',
])('%s has help', async command => {
  const {stdout} = await runCli([...command.split(' '), '--help']);
  expect(stdout).toContain('--data <dir>');
});
