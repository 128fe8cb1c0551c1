import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {
  choose,
  everyWord,
  field,
  fill,
  goHome,
  isShown,
  runExport,
  runImport,
  sees,
  setSignal,
  shareApp,
  signOut,
  tap,
  visit,
} from './testing/appUser';
import {TELL_TALE} from '../backend/testing/smallStable';
import {advanceRecording} from './testing/hardware/nitroSound';
import {setPermission} from './testing/hardware/permissions';
import {openedDatabase} from './testing/hardware/sqlite';
import {offerPhoto} from './testing/media';

const app = shareApp();

const BOLD = "Bold O'Mara (IRE)";

const addCharge = async (values, horse = 'Amber Meridian') => {
  await visit('Charges', 'Add charge');
  await choose('Horse', horse);
  await choose('Charge item', 'Wormer');
  await fill(values);
  await tap('Save');
  await sees('Your charges');
};

const startNote = async () => {
  await visit('Horses', /Amber Meridian/, 'New note');
  await fill({Subject: 'Worked well'});
};

test('1. an Admin’s first import brings horses, owners and charge items', async () => {
  app.install();
  await app.signIn('admin');
  await sees('Import data to begin');
  await runImport();
  await goHome();
  await sees(/^Last import today, \d\d:\d\d$/);
  await visit('Horses');
  await sees('Amber Meridian');
  await visit('Owners');
  await sees('Larkfield Racing');
  await visit('Charges', 'Add charge');
  await choose('Charge item', 'Training day');
  expect(await field('Rate')).toHaveDisplayValue('77.25');
});

test('2. Staff see no balance, rate or amount', async () => {
  await app.start('staff');
  const seen = [];
  await visit('Horses');
  await sees('Amber Meridian');
  seen.push(everyWord());
  await visit('Owners', /Larkfield Racing/);
  await sees('62.5%');
  seen.push(everyWord());
  await visit('Charges', 'Add charge');
  await choose('Charge item', 'Training day');
  seen.push(everyWord());
  expect(seen.join()).not.toMatch(TELL_TALE);
  expect(seen.join()).not.toMatch(/Balance|Rate|Total/);
});

test('3. shares of 60 and 30 block saving', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse', 'Add owner', /Larkfield Racing/);
  await fill({Name: 'Evening Ledger', 'Share of Larkfield Racing': '60'});
  await tap('Add owner');
  await tap(/Hollow Oak Stud/);
  await fill({'Share of Hollow Oak Stud': '30'});
  await tap('Save');
  await sees('Shares must total 100. They total 90.');
  expect(openedDatabase().prepare('SELECT * FROM horses').all()).toHaveLength(
    3,
  );
});

test('4. 3 × 45.50 shows 136.50 and raises the Home counter', async () => {
  await app.start('admin');
  await addCharge({Quantity: '3', Rate: '45.50'});
  await sees('136.50');
  await goHome();
  expect(await sees('1 unexported change')).toHaveLength(1);
});

test('5. a Staff charge shows its default rate to an Admin, whoever imported', async () => {
  const addAsStaffAndViewAsAdmin = async ({hasSignal, horse}) => {
    await addCharge({Quantity: '2'}, horse);
    await signOut();
    await setSignal(hasSignal);
    await app.signIn('admin');
    await visit('Charges');
    await sees(/2 × 20\.00/);
    return sees('40.00');
  };

  await app.start('staff');
  expect(await addAsStaffAndViewAsAdmin({hasSignal: true})).toHaveLength(1);

  await runExport();
  await runImport();
  await signOut();
  await app.signIn('staff');
  expect(
    await addAsStaffAndViewAsAdmin({hasSignal: false, horse: BOLD}),
  ).toHaveLength(2);
});

test('6. a horse’s name stops at 40 characters', async () => {
  await app.start('admin');
  await visit('Horses', 'Add horse');
  for (let typed = 0; typed < 50; typed += 1) {
    await fill({Name: `${(await field('Name')).props.value}x`});
  }
  expect(await field('Name')).toHaveDisplayValue('x'.repeat(40));
  await sees('Limit of 40 characters reached');
});

test('7. a note with a photo and a recording reaches each recipient separately', async () => {
  await app.start('admin');
  await startNote();
  offerPhoto();
  await tap('Take photo');
  await sees('Remove photo');
  await tap('Record');
  await sees('Stop');
  await advanceRecording(3);
  await tap('Stop');
  await sees('Re-record');
  await tap('Send');
  await sees('Sent');

  const mails = app.relay.mails.map(({envelope, to, attachments}) => [
    ...envelope,
    to.text,
    ...attachments.map(({filename}) => filename).sort(),
  ]);
  expect(mails.sort()).toEqual([
    ['notes@example.org', 'notes@example.org', 'Photo.jpg', 'Recording.m4a'],
    ['oak@example.com', 'oak@example.com', 'Photo.jpg', 'Recording.m4a'],
  ]);
});

test('8. a note queued in airplane mode goes out on reconnection', async () => {
  await app.start('staff');
  await setSignal(false);
  await startNote();
  await tap('Send');
  await sees('Queued');
  expect(app.relay.mails).toHaveLength(0);
  await setSignal(true);
  await sees('Sent');
  expect(app.relay.mails).toHaveLength(2);
});

test('9. pending changes hold an import back until the user chooses', async () => {
  await app.start('admin');
  await visit('Owners', /Hollow Oak Stud/, 'Edit');
  await fill({Phone: '01632 960002'});
  await tap('Save');
  await sees('01632 960002');
  await addCharge({Quantity: '1'});
  await addCharge({Quantity: '2'}, BOLD);

  await visit('Import', 'Import now');
  await sees(/^1 owner and 2 charges are not at the office yet/);
  await tap('Cancel');
  expect(app.relay.requestsTo('GET /snapshot')).toHaveLength(1);

  await tap('Import now');
  await tap('Export first');
  await sees('Import complete');
  expect(app.stable.exports()).toMatchObject([
    {owners: [{phone: '01632 960002'}], charges: [{}, {}]},
  ]);
});

test('10. an export that is cut and sent again records each charge once', async () => {
  await app.start('staff');
  await addCharge({Quantity: '1'});
  await addCharge({Quantity: '2'}, BOLD);
  app.relay.failNext('POST /export', 'loseAnswer');
  await visit('Export', 'Send');
  await sees(/Your changes are safe/);
  await tap('Retry');
  await sees('Export complete');
  expect(app.stable.received('charges')).toMatchObject([
    {quantity: 1},
    {quantity: 2},
  ]);
  await goHome();
  await sees('No unexported changes');
});

test('11. a refused microphone is explained, and the note still sends', async () => {
  await app.start('staff');
  setPermission('microphone', 'blocked');
  await startNote();
  await tap('Record');
  await sees(/needs the microphone/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Send');
  await sees('Sent');
});

test('12. a wrong password shows an error and opens no local data', async () => {
  app.install();
  await app.submitLogin('admin', {password: 'wrong'});
  await sees('Serial, username or password incorrect');
  expect(isShown(/Hello/)).toBe(false);
  expect(openedDatabase()).toBeUndefined();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('admin');
});
