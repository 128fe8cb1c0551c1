import {PASSWORD} from '../../../backend/testing/standIn';
import {
  field,
  fill,
  sees,
  setSignal,
  shareApp,
  signOut,
  tap,
  visit,
} from '../../testing/appUser';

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
  await sees('Version 1.0.0');
  await tap('Sign out');
  await setSignal(false);
  await app.submitLogin('staff');
  await sees('No connection');
  await app.signIn('admin');
  expect(await sees(/^Last import/)).toHaveLength(1);
});

test('a 401 returns to Login with the data kept', async () => {
  await app.start('staff');
  await addHorse();
  app.relay.failNext('POST /export', 401);
  await visit('Export', 'Send');
  await sees('Your session has ended. Sign in again.');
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
