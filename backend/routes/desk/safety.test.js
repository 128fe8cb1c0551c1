import {rmSync} from 'node:fs';

import * as accounts from '../../services/accounts.js';
import {backUpRelay} from '../../services/backup.js';
import {openRelay} from '../../services/relay.js';
import {findDeskUser} from '../../services/sessions.js';
import {addDeskStable} from '../../testing/deskStable.js';
import {signInAtDesk, visitDesk} from '../../testing/deskVisitor.js';
import {call, uploadOf} from '../../testing/http.js';
import {shareStandIn} from '../../testing/standIn.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

const relay = shareStandIn({trustProxy: '127.0.0.1'});
const SIGN_IN = '/desk/sign-in';
const PAGES = ['', '/notes', '/people', '/stable'].map(page => `/desk${page}`);

const open = async (stable = relay.addStable()) => ({
  stable,
  desk: await signInAtDesk(relay.url, stable.login('admin')),
});

test('without a session, every page and form leads to the sign-in', async () => {
  const {get, post} = visitDesk(relay.url);
  for (const page of [...PAGES, '/desk/exports/1']) {
    expect((await get(page)).path).toBe(SIGN_IN);
  }
  const answer = await post('/desk/stable', {name: 'Oak'});
  expect(answer.words).toContain('nothing was changed. Sign in');
});

test('Staff cannot sign in, and a wrong try keeps all but the password', async () => {
  const stable = relay.addStable();
  const visitor = visitDesk(relay.url);
  const staff = await visitor.post(SIGN_IN, stable.login('staff'));
  expect(staff.status).toBe(403);
  expect(staff.words).toContain('The desk is for Admins');
  const wrong = await visitor.post(SIGN_IN, {
    ...stable.login('admin'),
    password: 'guessed',
  });
  expect(wrong.status).toBe(401);
  expect(wrong.html).toContain(`value="${stable.serial}"`);
  expect(wrong.html).not.toContain('guessed');
  expect((await visitor.post(SIGN_IN, {})).words).toContain(
    'This is required.',
  );
  expect(visitor.setCookies).toEqual([]);
});

test('a phone’s token opens no desk, and the desk’s makes no call', async () => {
  const {stable, desk} = await open();
  const token = desk.cookies.get('deskSession');
  expect((await call(relay.url, 'GET /status', {token})).status).toBe(401);
  for (const role of ['staff', 'admin']) {
    desk.cookies.set('deskSession', stable.session(role).token);
    expect((await desk.get('/desk')).path).toBe(SIGN_IN);
  }
});

test('the app and the desk share one allowance of wrong tries', async () => {
  const login = relay.addStable().login('admin');
  const wrong = {...login, password: 'wrong'};
  const atDesk = body => visitDesk(relay.url).post(SIGN_IN, body);
  const inApp = body => call(relay.url, 'POST /auth/login', {body});
  await Promise.all(
    Array.from({length: 5}, () => [atDesk(wrong), inApp(wrong)]).flat(),
  );
  expect((await inApp(login)).status).toBe(429);
  expect(await atDesk(login)).toMatchObject({
    status: 429,
    words: expect.stringContaining('Too many wrong tries'),
  });
});

test.each([
  ['plain HTTP', {}, false],
  ['a named TLS proxy', {'X-Forwarded-Proto': 'https'}, true],
  [
    'an unnamed one',
    {Origin: 'https://relay.example', 'Sec-Fetch-Site': 'same-origin'},
    true,
  ],
])('the cookie over %s', async (_, headers, isSecure) => {
  const {post, setCookies} = visitDesk(relay.url);
  await post(SIGN_IN, relay.addStable().login('admin'), headers);
  expect(setCookies[0].split('; ').slice(1).sort()).toEqual(
    ['HttpOnly', 'Path=/desk', 'SameSite=Lax', isSecure && 'Secure'].filter(
      Boolean,
    ),
  );
});

test.each([
  {Origin: 'https://other.example'},
  {Origin: 'null'},
  {'Sec-Fetch-Site': 'cross-site'},
  {'Sec-Fetch-Site': 'same-site'},
])('no form is taken with %j', async headers => {
  const {stable, desk} = await open();
  for (const [path, fields] of [
    ['/desk/stable', {name: 'Planted'}],
    ['/desk/lists/horses', uploadOf('Name\nPlanted', 'text/csv')],
    [SIGN_IN, stable.login('admin')],
    ['/desk/sign-out', {}],
  ]) {
    expect(await desk.post(path, fields, headers)).toMatchObject({
      status: 403,
      words: expect.stringContaining('sent from another site'),
    });
  }
  const after = await desk.get('/desk/stable');
  expect(after.path).toBe('/desk/stable');
  expect(after.html).not.toContain('Planted');
});

test('no page is cached or framed, or may run a script', async () => {
  const {desk} = await open();
  for (const page of [...PAGES, SIGN_IN, '/desk/nothing']) {
    const {headers, html} = await desk.get(page);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none';.*form-action 'self'; frame-ancestors 'none'/,
    );
    expect(html).not.toMatch(/<script| style=|https?:/);
  }
});

test('no stable sees or changes another’s people or exports', async () => {
  const other = addDeskStable(relay);
  other.charge();
  const [{sequence}] = other.offered();
  const {userId, token} = other.session('staff');
  const {desk} = await open();

  for (const page of PAGES) {
    expect((await desk.get(page)).html).not.toMatch(
      new RegExp(`Amber|${other.serial}|${userId}`),
    );
  }
  expect((await desk.get(`/desk/exports/${sequence}`)).status).toBe(404);
  expect((await desk.get(`/desk/people/${userId}`)).status).toBe(404);
  for (const action of ['password', 'sign-out', 'remove']) {
    const path = `/desk/people/${userId}/${action}`;
    expect((await desk.post(path, {password: 'a', repeated: 'a'})).status).toBe(
      404,
    );
  }
  expect((await call(relay.url, 'GET /status', {token})).status).toBe(200);
});

test.each(
  Object.entries({
    'a new password': (db, login) =>
      accounts.changePassword(db, {...login, password: 'new'}),
    'a sign-out everywhere': (db, {serial}) =>
      accounts.signOutEverywhere(db, serial, 'admin'),
    'a removal': async (db, login) => {
      await accounts.addUser(db, {...login, username: 'next', role: 'admin'});
      accounts.removeStableUser(db, login.serial, 'admin');
    },
    'half a day': db =>
      db.run('UPDATE tokens SET expiresAt = expiresAt - 12 * 3600000'),
    'signing out, even if the cookie is kept,': (db, login, desk) =>
      visitDesk(relay.url, {
        Cookie: `deskSession=${desk.cookies.get('deskSession')}`,
      }).post('/desk/sign-out'),
  }),
)('%s ends a desk session', async (_, end) => {
  const {stable, desk} = await open();
  await end(relay.relay.db, stable.login('admin'), desk);
  expect((await desk.get('/desk')).path).toBe(SIGN_IN);
});

test('a backup holds no desk session', async () => {
  const token = (await open()).desk.cookies.get('deskSession');
  const dataDir = makeTempFolder();
  backUpRelay(relay.relay, dataDir);
  const restored = openRelay({dataDir});
  const found = [relay.relay, restored].map(({db}) => findDeskUser(db, token));
  restored.close();
  rmSync(dataDir, {recursive: true});
  expect(found.map(user => user?.username)).toEqual(['admin', undefined]);
});
