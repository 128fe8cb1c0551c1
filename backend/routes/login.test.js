import {changePassword, removeStableUser} from '../services/accounts.js';
import {call} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn} from '../testing/standIn.js';

const relay = shareStandIn({trustProxy: '127.0.0.1'});
const logIn = (body, headers) =>
  call(relay.url, 'POST /auth/login', {body, headers});
const snapshotStatus = async token =>
  (await call(relay.url, 'GET /snapshot', {token})).status;

test('a login ignores case and outer spaces, and lasts 30 days', async () => {
  const stable = relay.addStable(smallStable());
  const {json} = await logIn({
    ...stable.login(' Staff '),
    serial: ` ${stable.serial.toLowerCase()} `,
  });
  expect(json.role).toBe('staff');
  expect((new Date(json.expiresAt) - Date.now()) / 864e5).toBeCloseTo(30, 2);
  expect(await snapshotStatus(json.token)).toBe(200);
});

test.each([
  ['serial', {serial: 'NOSUCH'}],
  ['username', {username: 'nobody'}],
  ['password, even by a space', {password: 'correct horse'}],
])('a wrong %s gets the same 401', async (_, wrong) => {
  const answer = await logIn({...relay.addStable().login('admin'), ...wrong});
  expect(answer.status).toBe(401);
  expect(answer.json.message).toBe('Serial, username or password incorrect');
});

test('neither password nor token is stored as given', async () => {
  const {json} = await logIn(relay.addStable().login('admin'));
  const stored = JSON.stringify(
    ['users', 'tokens'].map(table =>
      relay.relay.db.all(`SELECT * FROM ${table}`),
    ),
  );
  expect(stored).not.toContain(json.token);
  expect(stored).not.toContain('correct horse');
});

test('a new password and a removal each revoke tokens', async () => {
  const stable = relay.addStable(smallStable());
  const [admin, staff] = [stable.session('admin'), stable.session('staff')];
  await changePassword(relay.relay.db, {
    ...stable.login('admin'),
    password: 'new',
  });
  expect(await snapshotStatus(admin.token)).toBe(401);
  expect(await snapshotStatus(staff.token)).toBe(200);
  removeStableUser(relay.relay.db, stable.serial, 'staff');
  expect(await snapshotStatus(staff.token)).toBe(401);
});

test('an expired token is refused', async () => {
  const {token, userId} = relay.addStable(smallStable()).session('admin');
  relay.relay.db.run(
    'UPDATE tokens SET expiresAt = 1 WHERE userId = ?',
    userId,
  );
  expect(await snapshotStatus(token)).toBe(401);
});

test('repeated failures get 429, and only from that address behind a proxy', async () => {
  const login = relay.addStable().login('admin');
  const from = address => ({'X-Forwarded-For': address});
  const answers = await Promise.all(
    Array.from({length: 12}, () =>
      logIn({...login, password: 'wrong'}, from('192.0.2.1')),
    ),
  );
  expect(answers.filter(({status}) => status === 429)).toHaveLength(2);
  expect((await logIn(login, from('192.0.2.1'))).status).toBe(429);
  expect((await logIn(login, from('192.0.2.2'))).status).toBe(200);
});

test('successful logins are not throttled', async () => {
  const login = relay.addStable().login('admin');
  for (let count = 0; count < 12; count += 1) {
    expect((await logIn(login)).status).toBe(200);
  }
});

test.each([
  ['{"serial": ', 400, /not JSON/],
  ['null', 422, /The body is not valid/],
  ['{"serial": "A1", "username": "a"}', 422, /^password is missing/],
])('the body %s is refused with its cause', async (body, status, message) => {
  expect(await logIn(body)).toMatchObject({
    status,
    json: {message: expect.stringMatching(message)},
  });
});
