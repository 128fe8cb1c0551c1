import {ROLES} from '../../contract/accounts.js';
import {
  changePassword,
  removeStableUser,
  signOutEverywhere,
} from '../services/accounts.js';
import {changeOwnPassword} from '../services/sessions.js';
import {call} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {PASSWORD, shareStandIn} from '../testing/standIn.js';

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

const statusesOf = async calls =>
  (await Promise.all(calls)).map(({status}) => status);

test('25 correct logins at once all succeed, and leave the whole allowance', async () => {
  const login = relay.addStable().login('admin');
  const burst = (length, body) => Array.from({length}, () => logIn(body));
  expect(await statusesOf(burst(25, login))).toEqual(Array(25).fill(200));
  expect(await statusesOf(burst(10, {...login, password: 'wrong'}))).toEqual(
    Array(10).fill(401),
  );
});

test('a burst over many stables gets an address 100 guesses and no more', async () => {
  const statuses = await statusesOf(
    Array.from({length: 110}, (_, index) =>
      logIn(
        {serial: `S${index}`, username: 'admin', password: 'wrong'},
        {'X-Forwarded-For': '192.0.2.3'},
      ),
    ),
  );
  expect(statuses.sort()).toEqual([
    ...Array(100).fill(401),
    ...Array(10).fill(429),
  ]);
});

test.each([
  ['one address', () => '192.0.2.4'],
  ['many addresses', index => `192.0.2.${10 + index}`],
])(
  'one stable’s logins from %s let another’s through',
  async (_, addressOf) => {
    const [busy, other] = [relay.addStable(), relay.addStable()];
    let answered = 0;
    const crowd = Array.from({length: 12}, (__, index) =>
      logIn(busy.login('staff'), {'X-Forwarded-For': addressOf(index)}).then(
        () => (answered += 1),
      ),
    );
    await Promise.race(crowd);
    await logIn(other.login('staff'), {'X-Forwarded-For': '192.0.2.4'});
    expect(answered).toBeLessThan(8);
    await Promise.all(crowd);
  },
);

describe('changing your own password', () => {
  const change = (token, password, newPassword = ' new one ') =>
    call(relay.url, 'POST /auth/password', {
      token,
      body: {password, newPassword},
    });

  test.each(ROLES)('as %s ends only the user’s other sessions', async role => {
    const stable = relay.addStable(smallStable());
    const colleague = ROLES.find(other => other !== role);
    const tokens = [role, role, colleague].map(
      name => stable.session(name).token,
    );
    expect((await change(tokens[0], PASSWORD)).status).toBe(200);
    expect(await Promise.all(tokens.map(snapshotStatus))).toEqual([
      200, 401, 200,
    ]);
    expect(
      await statusesOf(
        [PASSWORD, ' new one '].map(password =>
          logIn({...stable.login(role), password}),
        ),
      ),
    ).toEqual([401, 200]);
  });

  test('wrong tries keep the session, and count as wrong logins', async () => {
    const stable = relay.addStable(smallStable());
    const {token} = stable.session('staff');
    expect((await change(token, PASSWORD, '')).json.message).toBe(
      'newPassword: This is required.',
    );
    const tries = Array.from({length: 11}, () => change(token, 'wrong'));
    expect((await statusesOf(tries)).sort()).toEqual([
      ...Array(10).fill(403),
      429,
    ]);
    expect((await logIn(stable.login('staff'))).status).toBe(429);
    expect(await snapshotStatus(token)).toBe(200);
  });

  test('does not undo a sign-out that comes while it hashes', async () => {
    const {db} = relay.relay;
    const stable = relay.addStable();
    const changing = changeOwnPassword(db, stable.session('staff').token, {
      password: PASSWORD,
      newPassword: 'new',
    });
    signOutEverywhere(db, stable.serial, 'staff');
    await expect(changing).rejects.toMatchObject({status: 401});
    expect((await logIn(stable.login('staff'))).status).toBe(200);
  });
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
