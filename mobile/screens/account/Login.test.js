import {onlineManager} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';

import {PASSWORD} from '../../../backend/testing/standIn';
import {
  field,
  fill,
  returnToApp,
  sees,
  setSignal,
  shareApp,
  signOut,
  tap,
  visit,
} from '../../testing/appUser';
import {breakKeychain} from '../../testing/hardware/keychain';

const app = shareApp();

const addHorse = async () => {
  await visit('Horses', 'Add horse');
  await fill({Name: 'Evening Ledger'});
  await tap('Save');
  await sees('Remove horse');
};

test('the serial is cleaned, and the password is masked and left as typed', async () => {
  app.install();
  await fill({'Serial number': ' ab12-cd34 ', Password: PASSWORD.repeat(50)});
  expect(await field('Serial number')).toHaveDisplayValue('ab12cd34');
  expect((await field('Password')).props).toMatchObject({
    value: PASSWORD.repeat(50),
    secureTextEntry: true,
  });
  await tap('Show password');
  expect((await field('Password')).props.secureTextEntry).toBe(false);
});

test('offline, only a user who has been here before gets in', async () => {
  await app.start('admin');
  await visit('Menu');
  await sees(/^Version \d+\.\d+\.\d+$/);
  await tap('Sign out');
  await setSignal(false);
  await app.submitLogin('staff');
  await sees('No connection');
  await app.signIn('admin');
  expect(await sees(/^Last import/)).toHaveLength(1);
});

test('a 401 returns to Login with the data, and a restart keeps the serial and the reason', async () => {
  await app.start('staff');
  await addHorse();
  app.relay.failNext('POST /export', 401);
  await visit('Export', 'Send');
  await sees('Your session has ended. Sign in again.');
  app.restart();
  await sees('Your session has ended. Sign in again.');
  await screen.findByDisplayValue(app.stable.serial);
  await app.signIn('staff');
  expect(await sees('1 unexported change')).toHaveLength(1);
});

test('another serial asks before it wipes', async () => {
  await app.start('staff');
  await addHorse();
  await signOut();
  await app.submitLogin('admin', app.relay.addStable().login('admin'));
  await sees(/will be erased\. 1 unexported change will be lost\./);
  await tap('Erase and sign in');
  expect(await sees('Import data to begin')).toHaveLength(1);
});

test('the connection flag stays live while signed out, and is refreshed on return to the app', async () => {
  app.install();
  await app.signIn('admin');
  await setSignal(false);
  await signOut();
  await field('Password');
  await setSignal(true);
  expect(onlineManager.isOnline()).toBe(true);

  await setSignal(false);
  await setSignal(true, {isNoticed: false});
  await app.signIn('staff');
  expect(onlineManager.isOnline()).toBe(false);
  await returnToApp();
  expect(onlineManager.isOnline()).toBe(true);
});

test('Login shows progress while it waits', async () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  app.install();
  app.relay.failNext('POST /auth/login', {hold: () => released});
  await field('Password');
  expect(screen.queryByRole('progressbar')).toBeNull();
  await app.submitLogin('admin');
  await screen.findByRole('progressbar');
  release();
  await sees('Hello, admin');
});

test('after a restore that leaves the keychain unreadable, the work is still there', async () => {
  await app.start('staff');
  await addHorse();
  breakKeychain('getItem');
  app.restart();
  await field('Password');
  await screen.findByDisplayValue(app.stable.serial);
  await app.signIn('staff');
  expect(await sees('1 unexported change')).toHaveLength(1);
});

test.each([[['setItem']], [['setItem', 'deleteItem']]])(
  'a keychain that refuses %j says so, and resumes nobody who has signed out',
  async calls => {
    app.install();
    await app.signIn('admin');
    breakKeychain(...calls);
    await signOut();
    await field('Password');
    await sees(/next sign-in will need a signal/);
    app.restart();
    await app.submitLogin('staff');
    await sees('Login not saved');
    await tap('Continue');
    expect(await sees('Hello, staff')).toHaveLength(1);
  },
);
