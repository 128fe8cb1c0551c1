import {Share} from 'react-native';

import * as disc from './components/InitialsDisc';
import * as logFile from './src/device/logFile';
import {fill, isShown, sees, shareApp, tap, visit} from './testing/appUser';
import {openedDatabase} from './testing/hardware/sqlite';

const app = shareApp();

beforeEach(() => logFile.write('[]'));
afterEach(() => jest.restoreAllMocks());

const shareLog = async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({});
  const shared = new Promise(resolve => sheet.mockImplementation(resolve));
  await tap('Share log');
  return (await shared).message;
};

const editAmber = async () => {
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({Colour: 'Roan'});
};

test('a crash says that the data is safe, can be shared, and restarts with the changes', async () => {
  await app.start('staff');
  await editAmber();
  await tap('Save');
  await sees('Unexported edits');

  await visit();
  console.error.mockImplementation(() => {});
  const fault = jest.spyOn(disc, 'InitialsDisc').mockImplementation(() => {
    throw new RangeError('Amber Meridian owes 2418.50');
  });
  await tap('Horses');
  await sees(/Your data is safe/);
  console.error.mockClear();
  const shared = await shareLog();
  expect(shared).toMatch(/Z render ×1\n {2}RangeError\n {4}at /);
  expect(shared).not.toMatch(/Amber|2418/);

  fault.mockRestore();
  await tap('Restart');
  await sees('1 unexported change');
  await visit('Horses');
  await sees('Edited');
});

test('sign-in, import, export, a note and a broken database are logged, past a restart', async () => {
  app.install();
  await app.submitLogin('staff', {password: 'Sesame-Seed'});
  await sees('Serial, username or password incorrect');
  expect(openedDatabase()).toBeUndefined();
  await app.signIn('staff');

  app.relay.failNext('GET /snapshot', 503);
  await visit('Import', 'Import now', 'Retry');
  await sees('Import complete');

  app.relay.failNext('POST /notes/send', 400);
  await visit('Horses', /Amber Meridian/, 'New note');
  await sees('oak@example.com');
  await fill({Subject: 'Worked well'});
  await tap('Send');
  await sees('Failed');

  await editAmber();
  openedDatabase().pragma('query_only = ON');
  await tap('Save');
  await sees(/storage failed/);
  openedDatabase().pragma('query_only = OFF');
  await tap('Save');
  await sees('Unexported edits');

  app.relay.failNext('POST /export', 500);
  await visit('Export', 'Send');
  await sees(/The relay has a problem/);

  app.restart();
  await visit('Menu', 'Failure log');
  await sees('Signing in');
  expect(isShown('Error, readonly database')).toBe(true);
  const shared = await shareLog();
  expect(shared.match(/(?<=Z ).*\n.*/g)).toEqual([
    'export ×1\n  relayDown, HTTP 500',
    'save ×1\n  storage',
    'note ×1\n  refused, HTTP 400',
    'import ×1\n  relayDown, HTTP 503',
    'signIn ×1\n  wrongCredentials',
  ]);
  expect(shared).not.toMatch(/Sesame|Amber|Roan|Worked|example\.com/);
});

test('an uncaught error is in the file before React Native ends the app', async () => {
  const original = global.ErrorUtils.getGlobalHandler();
  const ended = new Promise(resolve =>
    global.ErrorUtils.setGlobalHandler((error, isFatal) =>
      resolve(Promise.all([isFatal, logFile.read()])),
    ),
  );
  await app.start('admin');
  global.ErrorUtils.reportFatalError(new TypeError('x is not a function'));
  const [isFatal, text] = await ended;
  global.ErrorUtils.setGlobalHandler(original);
  expect(isFatal).toBe(true);
  expect(JSON.parse(text)).toMatchObject([
    {stage: 'uncaught', causes: ['TypeError, is not a function']},
  ]);
});

test('a share sheet that fails says so', async () => {
  await app.start('admin');
  app.relay.failNext('GET /snapshot', 503);
  await visit('Import', 'Import now');
  await sees(/The relay has a problem/);
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await visit('Menu', 'Failure log', 'Share log');
  await sees('The log could not be shared. Try again.');
});
