import {pbkdf2Sync} from 'node:crypto';

import * as passwordHash from './passwordHash';
import {sessionOf} from './runtime';
import {
  endSession,
  endSessionIfExpired,
  findLastSerial,
  resumeSession,
  signIn,
  signOut,
} from './signIn';
import {changePassword} from '../../../backend/services/accounts';
import {smallStable} from '../../../backend/testing/smallStable';
import {PASSWORD, shareStandIn} from '../../../backend/testing/standIn';
import {createTestPhone, failureOf} from '../../testing/testPhone';

const relay = shareStandIn();
let stable;
let device;
beforeEach(() => {
  stable = relay.addStable(smallStable());
  device = createTestPhone(relay.url);
});
afterEach(() => jest.restoreAllMocks());

const tryLogin = (username, typed, confirmWipe) =>
  failureOf(
    signIn(device.runtime, {...stable.login(username), ...typed}, confirmWipe),
  );
const whoIsIn = () => sessionOf(device.runtime)?.username;
const skipAhead = ms =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
const reopen = async () => {
  device.restart({keepsSession: false});
  await resumeSession(device.runtime);
};
const whenHashed = () => device.runtime.logins.whenHashed();
const signInAndOut = async username => {
  await tryLogin(username);
  await signOut(device.runtime);
  await whenHashed();
};
const savedItem = async () => JSON.parse(await device.keychain.read());
const setPassword = (username, password) =>
  changePassword(relay.relay.db, {...stable.login(username), password});
const tryOffline = (username, typed) => {
  device.isOnline = false;
  return tryLogin(username, typed);
};

test('a failed sign-in opens no local data', async () => {
  device.onStatement = jest.fn();
  expect(await tryLogin('admin', {password: 'wrong'})).toBe('wrongCredentials');
  device.isOnline = false;
  expect(await tryLogin('admin')).toBe('offline');
  expect(device.onStatement).not.toHaveBeenCalled();
});

test('reopening resumes a login, but not after sign-out', async () => {
  await tryLogin(' Admin ');
  await whenHashed();
  expect(await device.keychain.read()).not.toContain(PASSWORD);
  await reopen();
  expect(whoIsIn()).toBe('admin');
  await signOut(device.runtime);
  await reopen();
  expect(whoIsIn()).toBeUndefined();
});

test('each user of the phone can sign in offline with their own password', async () => {
  await signInAndOut('admin');
  await signInAndOut('staff');
  device.isOnline = false;
  expect(await tryLogin('admin', {password: 'wrong'})).toBe('wrongCredentials');
  await tryLogin('admin');
  expect(sessionOf(device.runtime).role).toBe('admin');
});

test('a relay that is down does not lock the barn out', async () => {
  await signInAndOut('staff');
  relay.failNext('POST /auth/login', 503);
  await tryLogin('staff');
  expect(whoIsIn()).toBe('staff');
});

test('wrong tries offline bring a growing delay, across restarts', async () => {
  await signInAndOut('admin');
  device.isOnline = false;
  const tryRight = () => signIn(device.runtime, stable.login('admin'));
  skipAhead(0);
  for (let tries = 0; tries < 3; tries += 1) {
    await tryLogin('admin', {password: 'wrong'});
  }
  await reopen();
  await expect(tryRight()).rejects.toMatchObject({code: 'locked', seconds: 5});
  skipAhead(5000);
  await tryLogin('admin', {password: 'wrong'});
  await expect(tryRight()).rejects.toMatchObject({code: 'locked', seconds: 10});
  skipAhead(10000);
  await tryRight();
  expect(whoIsIn()).toBe('admin');
});

test('a session ends at 30 days, open or not', async () => {
  await signInAndOut('staff');
  await tryLogin('admin');
  device.isOnline = false;
  skipAhead(29 * 864e5);
  await reopen();
  expect(whoIsIn()).toBe('admin');
  skipAhead(864e5);
  await endSessionIfExpired(device.runtime);
  expect(whoIsIn()).toBeUndefined();
  expect(await tryLogin('staff')).toBe('offline');
});

test('a revoked password stops working offline, but a typo revokes nothing', async () => {
  await signInAndOut('admin');
  await signInAndOut('staff');
  await setPassword('admin', 'new');
  expect(await tryLogin('admin')).toBe('wrongCredentials');
  expect(await tryLogin('staff', {password: 'typo'})).toBe('wrongCredentials');
  device.isOnline = false;
  expect(await tryLogin('admin')).toBe('offline');
  expect(await tryLogin('staff')).toBe('no failure');
});

test('a 401 deletes the login and keeps the data', async () => {
  await tryLogin('admin');
  await device.import();
  await device.addCharge();
  relay.failNext('POST /export', 401);
  await failureOf(device.export());
  expect(await device.keychain.read()).not.toContain('token');
  await tryLogin('admin');
  expect(await device.pending()).toBe(1);
});

test('another serial wipes the phone only once accepted and confirmed', async () => {
  await tryLogin('admin');
  await device.import();
  await device.addCharge();
  await device.runtime.files.keepFile(new Blob([]), 'photo.jpg');
  await device.queueNote('unsent', {mediaFile: 'photo.jpg'});
  await signOut(device.runtime);
  const before = device.dump();
  const other = relay.addStable().login('staff');
  const declines = jest.fn(async () => false);

  await tryLogin('staff', {...other, password: 'wrong'}, declines);
  await tryLogin('staff', other, declines);
  expect(declines.mock.calls).toEqual([
    [{serial: stable.serial, changes: 1, unsentNotes: 1}],
  ]);
  expect([whoIsIn(), device.dump()]).toEqual([undefined, before]);

  await tryLogin('staff', other, async () => true);
  expect(device.dump().flat()).toMatchObject([
    {serial: other.serial, version: null},
  ]);
  expect(await device.runtime.files.listFiles()).toEqual([]);
  expect(await device.keychain.read()).not.toContain(stable.serial);
});

test('a changed password signs in though the flag says offline', async () => {
  await signInAndOut('admin');
  await setPassword('admin', 'new');
  device.connectionFlag = false;
  expect(await tryLogin('admin', {password: 'new'})).toBe('no failure');
});

test.each([302, 401, 403, 404, 429])(
  'a Wi-Fi filter’s %i neither blocks nor erases a saved login',
  async filter => {
    await signInAndOut('admin');
    relay.failNext('POST /auth/login', {filter}, {filter});
    expect(await tryLogin('staff')).toBe('notRelay');
    expect(await tryLogin('admin')).toBe('no failure');
    await signOut(device.runtime);
    expect(await tryOffline('admin')).toBe('no failure');
  },
);

test.each([
  ['the relay', () => endSession(device.runtime, sessionOf(device.runtime))],
  ['its age', () => skipAhead(31 * 864e5)],
])('a session ended by %s leaves its serial and the reason', async (_, end) => {
  const wasEnded = () => device.runtime.account.getState().hasExpired;
  await tryLogin('admin');
  await end();
  await reopen();
  expect([whoIsIn(), wasEnded()]).toEqual([undefined, true]);
  expect(await findLastSerial(device.runtime)).toBe(stable.serial);

  await signInAndOut('admin');
  await reopen();
  expect(wasEnded()).toBe(false);
});

describe('the keychain', () => {
  const refuse = () => Promise.reject(new Error('Keychain error'));

  test('an item of 1.0.0 resumes, and signs in offline', async () => {
    const session = stable.session('admin');
    const hash = pbkdf2Sync(PASSWORD, session.token, 10000, 32, 'sha256');
    await device.keychain.write(
      JSON.stringify({
        current: {serial: stable.serial, username: 'admin'},
        logins: [{session, rounds: 10000, hash: hash.toString('hex')}],
      }),
    );
    await reopen();
    expect(sessionOf(device.runtime)).toEqual(session);
    await signOut(device.runtime);
    expect(await findLastSerial(device.runtime)).toBe(stable.serial);
    expect(await tryOffline('admin')).toBe('no failure');
  });

  test.each([
    ['throws', refuse],
    ['is not JSON', async () => '{"curr'],
    ['has another shape', async () => '{"current":null,"logins":[{}]}'],
  ])('one that %s is empty, and the work is kept', async (_, read) => {
    await tryLogin('admin');
    await device.import();
    await device.addCharge();
    jest.spyOn(device.keychain, 'read').mockImplementation(read);
    await reopen();
    expect(whoIsIn()).toBeUndefined();
    expect(await findLastSerial(device.runtime)).toBe(stable.serial);
    await tryLogin('admin');
    expect([whoIsIn(), await device.pending()]).toEqual(['admin', 1]);
  });

  test('a failed write lets the user in, and keeps no older password', async () => {
    const hasLostLogins = () => device.runtime.account.getState().hasLostLogins;
    await signInAndOut('admin');
    await setPassword('admin', 'new');
    jest.spyOn(device.keychain, 'write').mockImplementationOnce(refuse);
    await tryLogin('admin', {password: 'new'});
    expect([whoIsIn(), hasLostLogins()]).toEqual(['admin', true]);
    expect(await findLastSerial(device.runtime)).toBe(stable.serial);
    await signOut(device.runtime);
    expect(await tryOffline('admin')).toBe('offline');

    device.isOnline = true;
    await tryLogin('admin', {password: 'new'});
    expect(hasLostLogins()).toBe(false);
  });

  test('a login that outlived its stable’s copy erases nothing', async () => {
    await tryLogin('admin');
    const staleItem = await device.keychain.read();
    await signOut(device.runtime);
    await tryLogin('staff', relay.addStable().login('staff'), async () => true);
    await device.keychain.write(staleItem);
    const before = device.dump();
    await reopen();
    expect([whoIsIn(), device.dump()]).toEqual([undefined, before]);
  });

  test('changes made at once on a slow one all last', async () => {
    await signInAndOut('staff');
    await tryLogin('admin');
    await whenHashed();
    const {write} = device.keychain;
    device.keychain.write = value =>
      new Promise(resolve => setTimeout(resolve, 20)).then(() => write(value));
    const [staff, admin] = (await savedItem()).logins;
    await Promise.all([
      device.runtime.logins.forget(staff.session),
      signOut(device.runtime),
    ]);
    expect(await savedItem()).toMatchObject({current: null, logins: [admin]});
  });
});

describe('while the password is still being hashed', () => {
  let finishHashing;
  // Holds the hash's start, since a fast computer would be done too soon.
  const signInUnhashed = async (username, typed) => {
    const {hashPassword} = passwordHash;
    const released = new Promise(resolve => (finishHashing = resolve));
    jest
      .spyOn(passwordHash, 'hashPassword')
      .mockImplementationOnce((...args) =>
        released.then(() => hashPassword(...args)),
      );
    await tryLogin(username, typed);
  };
  const finish = () => {
    finishHashing();
    return whenHashed();
  };

  test('the user is in, and an offline sign-in waits for the hash', async () => {
    await signInUnhashed('admin');
    expect(whoIsIn()).toBe('admin');
    expect((await savedItem()).logins[0].hash).toBeUndefined();
    await signOut(device.runtime);
    const signingIn = tryOffline('admin');
    setTimeout(finishHashing, 50);
    expect(await signingIn).toBe('no failure');
  });

  test('a sign-out lasts', async () => {
    await signInUnhashed('admin');
    await signOut(device.runtime);
    await finish();
    await reopen();
    expect(whoIsIn()).toBeUndefined();
    expect(await tryOffline('admin')).toBe('no failure');
  });

  test('the next user stays current', async () => {
    await signInUnhashed('admin');
    await signOut(device.runtime);
    await tryLogin('staff');
    await finish();
    await reopen();
    expect(whoIsIn()).toBe('staff');
  });

  test('a newer password wins', async () => {
    await signInUnhashed('admin');
    await signOut(device.runtime);
    await setPassword('admin', 'new');
    await tryLogin('admin', {password: 'new'});
    await signOut(device.runtime);
    await finish();
    expect(await tryOffline('admin')).toBe('wrongCredentials');
    expect(await tryOffline('admin', {password: 'new'})).toBe('no failure');
  });

  test('an ended session stays ended', async () => {
    await signInUnhashed('admin');
    await endSession(device.runtime, sessionOf(device.runtime));
    await finish();
    expect(await savedItem()).toMatchObject({current: null, logins: []});
  });

  test('a restart resumes, with no password valid offline', async () => {
    await signInAndOut('admin');
    await setPassword('admin', 'new');
    await signInUnhashed('admin', {password: 'new'});
    await reopen();
    expect(whoIsIn()).toBe('admin');
    await signOut(device.runtime);
    expect(await tryOffline('admin')).toBe('offline');
  });

  test('timers keep running', async () => {
    const tick = jest.fn();
    const timer = setInterval(tick, 1);
    await passwordHash.hashPassword(PASSWORD, 'token', 50000);
    clearInterval(timer);
    expect(tick.mock.calls.length).toBeGreaterThan(1);
  });
});
