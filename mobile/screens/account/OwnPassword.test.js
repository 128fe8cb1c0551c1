import {PASSWORD} from '../../../backend/testing/standIn';
import {ROLES} from '../../../contract/accounts';
import {
  fill,
  sees,
  setSignal,
  shareApp,
  signOut,
  tap,
  visit,
} from '../../testing/appUser';

const app = shareApp();
const NEW_PASSWORD = ' new saddle ';
const CHANGE = 'POST /auth/password';

const openForm = async (role, typed) => {
  app.install();
  await app.signIn(role);
  await visit('Menu', 'Change password');
  await fill({
    'Present password': PASSWORD,
    'New password': NEW_PASSWORD,
    'New password again': NEW_PASSWORD,
    ...typed,
  });
};

const expectOnlyTheNewOneOffline = async role => {
  await signOut();
  await setSignal(false);
  await app.submitLogin(role);
  await sees('Serial, username or password incorrect');
  await app.submitLogin(role, {password: NEW_PASSWORD});
  expect(await sees(`Hello, ${role}`)).toHaveLength(1);
};

test.each(ROLES)('%s changes a password, also for offline', async role => {
  await openForm(role);
  await tap('Save');
  await sees('Password changed');
  await expectOnlyTheNewOneOffline(role);
});

test('each slip and failure is named, and the form and the session stay', async () => {
  await openForm('staff', {'Present password': 'no', 'New password': ''});
  await tap('Save');
  await sees('This is required.');
  await sees('The two passwords differ.');
  expect(app.relay.requestsTo(CHANGE)).toEqual([]);

  await fill({'New password': NEW_PASSWORD});
  await tap('Save');
  await sees('This is not your present password.');

  await fill({'Present password': PASSWORD});
  await setSignal(false);
  await tap('Save');
  await sees(/^No connection/);

  await setSignal(true);
  app.relay.failNext(CHANGE, 404);
  await tap('Save');
  await sees(/^The relay is too old/);

  await tap('Save');
  expect(await sees('Password changed')).toHaveLength(1);
});

test.each(['loseAnswer', 'loseRequest'])(
  'after %s, saving again settles it',
  async fault => {
    await openForm('staff');
    app.relay.failNext(CHANGE, fault);
    await tap('Save');
    await sees(/may have changed already/);
    await tap('Save');
    await sees('Password changed');
    await expectOnlyTheNewOneOffline('staff');
  },
);
