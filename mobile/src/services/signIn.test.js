import {sessionOf} from './runtime';
import {endSessionIfExpired, resumeSession, signIn, signOut} from './signIn';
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
const signInAndOut = async username => {
  await tryLogin(username);
  await signOut(device.runtime);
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
  expect(await device.runtime.keychain.read()).not.toContain(PASSWORD);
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
  await changePassword(relay.relay.db, {
    ...stable.login('admin'),
    password: 'new',
  });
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
  expect(await device.runtime.keychain.read()).not.toContain('token');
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
    {serial: other.serial, etag: null},
  ]);
  expect(await device.runtime.files.listFiles()).toEqual([]);
  expect(await device.runtime.keychain.read()).not.toContain(stable.serial);
});
