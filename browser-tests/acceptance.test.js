import assert from 'node:assert/strict';
import {test} from 'node:test';

import {listDatabaseFiles} from './testing/databaseFiles.js';
import {shareBrowser} from './testing/suite.js';
import {TELL_TALE, smallStable} from '../backend/testing/smallStable.js';

const suite = shareBrowser(smallStable());

const addCharge = async (user, values, horse = 'Amber Meridian') => {
  await user.visit('Charges', 'Add charge');
  await user.choose('Horse', horse);
  await user.choose('Charge item', 'Wormer');
  for (const [label, text] of Object.entries(values)) {
    await user.fill(label, text);
  }
  await user.tap('Save');
  await user.sees('Your charges');
};

const startNote = async user => {
  await user.open('Horses', 'Amber Meridian');
  await user.tap('New note');
  await user.fill('Subject', 'Worked well');
};

test('1. an Admin’s first import brings horses, owners and charge items', async () => {
  const user = await suite.start('admin');
  await user.goHome();
  await user.sees(/^Last import today/);
  await user.open('Owners', 'Larkfield Racing');
  await user.sees('Amber Meridian');
  await user.visit('Charges', 'Add charge');
  await user.choose('Charge item', 'Training day');
  assert.equal(await user.field('Rate').inputValue(), '77.25');
});

test('2. Staff see no balance, rate or amount', async () => {
  const user = await suite.start('staff');
  const pageWords = async () =>
    (await user.page.textContent('body')) +
    (await user.page.locator('body').ariaSnapshot());
  await user.visit('Horses');
  await user.sees('Amber Meridian');
  let seen = await pageWords();
  await user.open('Owners', 'Larkfield Racing');
  await user.tap(/Amber Meridian/);
  await user.tap('Add charge');
  await user.choose('Charge item', 'Training day');
  seen += await pageWords();
  assert.doesNotMatch(seen, TELL_TALE);
  assert.doesNotMatch(seen, /Balance|Rate|Total/);
});

test('3. shares of 60 and 30 block saving', async () => {
  const user = await suite.start('admin');
  await user.visit('Horses', 'Add horse');
  await user.fill('Name', 'Evening Ledger');
  await user.addShare('Larkfield Racing', '60');
  await user.addShare('Hollow Oak Stud', '30');
  await user.tap('Save');
  await user.sees('Shares must total 100. They total 90.');
});

test('4. 3 × 45.50 shows 136.50 and raises the Home counter', async () => {
  const user = await suite.start('admin');
  await addCharge(user, {Quantity: '3', Rate: '45.50'});
  await user.sees('136.50');
  await user.goHome();
  await user.sees('1 unexported change');
});

test('5. a Staff charge shows its default rate to an Admin, whoever imported', async () => {
  const user = await suite.start('staff');
  await addCharge(user, {Quantity: '2'});
  await user.signOut();
  await user.signIn('admin');
  await user.tap('Charges');
  await user.sees('2 × 20.00');
  await user.sees('40.00');

  await user.runExport();
  await user.runImport();
  await user.signOut();
  await user.context.setOffline(true);
  await user.signIn('staff');
  await addCharge(user, {Quantity: '3'}, "Bold O'Mara (IRE)");
  await user.signOut();
  await user.signIn('admin');
  await user.tap('Charges');
  await user.sees('60.00');
});

test('6. a horse’s name stops at 40 characters', async () => {
  const user = await suite.start('admin');
  await user.visit('Horses', 'Add horse');
  await user.field('Name').pressSequentially('abcdefghij'.repeat(5));
  assert.equal(await user.field('Name').inputValue(), 'abcdefghij'.repeat(4));
  await user.sees('Limit of 40 characters reached');
});

test('7. a note with a photo and a recording reaches each recipient separately', async () => {
  const user = await suite.start('admin');
  await startNote(user);
  const choosing = user.page.waitForEvent('filechooser');
  await user.tap('From library');
  await (
    await choosing
  ).setFiles({
    name: 'horse.png',
    mimeType: 'image/png',
    buffer: await user.page.screenshot(),
  });
  await user.sees('Remove photo');
  await user.tap('Record');
  await user.sees('Recording 0:01 of 5:00');
  await user.tap('Stop');
  await user.sees('Re-record');
  await user.tap('Send');
  await user.sees(/^Sent$/);

  await user.page.goto(`${suite.demo.url}/demo`);
  const mails = await user.page.getByRole('article').allInnerTexts();
  assert.deepEqual(mails.map(mail => /^To (.+)$/m.exec(mail)[1]).sort(), [
    'notes@example.org',
    'oak@example.com',
  ]);
  mails.forEach(mail =>
    assert.match(mail, /(?=[^]*Photo\.jpg)(?=[^]*Recording\.)/),
  );
  mails.forEach(mail => assert.match(mail, /From "Demo Racing Stables"/));
  await user.page.frameLocator('iframe').first().getByRole('img').waitFor();
  const link = await user.control('link', 'Photo.jpg').getAttribute('href');
  const photo = await fetch(suite.demo.url + link);
  assert.equal(photo.headers.get('content-type'), 'image/jpeg');
});

test('8. a note queued in airplane mode goes out on reconnection', async () => {
  const user = await suite.start('staff');
  await user.context.setOffline(true);
  await startNote(user);
  await user.tap('Send');
  await user.sees(/^Queued$/);
  await user.context.setOffline(false);
  await user.sees(/^Sent$/);
});

test('9. pending changes hold an import back until the user chooses', async () => {
  const user = await suite.start('admin');
  await user.open('Owners', 'Hollow Oak Stud');
  await user.tap('Edit');
  await user.fill('Phone', '01632 960002');
  await user.tap('Save');
  await user.sees('01632 960002');
  await addCharge(user, {Quantity: '1'});
  await addCharge(user, {Quantity: '2'}, "Bold O'Mara (IRE)");

  await user.visit('Import', 'Import now');
  await user.sees('1 owner and 2 charges are not at the office yet');
  await user.tap('Cancel');
  await user.goHome();
  await user.sees('3 unexported changes');
  await user.visit(
    'Import',
    'Import now',
    'Discard changes',
    'Discard and import',
  );
  await user.sees('Import complete');
  await user.open('Owners', 'Hollow Oak Stud');
  await user.sees('01632 960001');
});

test('10. an export that is cut and sent again records each charge once', async () => {
  const user = await suite.start('staff');
  await addCharge(user, {Quantity: '1'});
  await addCharge(user, {Quantity: '2'}, "Bold O'Mara (IRE)");
  const loseAnswer = route => route.fetch().then(() => route.abort());
  await user.page.route('**/export', loseAnswer, {times: 1});
  await user.visit('Export', 'Send');
  await user.sees('Your changes are safe');
  await user.page.reload();
  await user.runExport();
  assert.deepEqual(
    (await suite.demo.collect('charges')).map(({quantity}) => quantity),
    [1, 2],
  );
  await user.goHome();
  await user.sees('No unexported changes');
});

test('11. a refused microphone is explained, and the note still sends', async () => {
  const user = await suite.start('staff', {permissions: []});
  await startNote(user);
  await user.tap('Record');
  await user.sees(/needs the microphone.*browser’s settings/);
  // Its last line is what the bar with Send could cover.
  await user.page.waitForFunction(alert => {
    const {left, bottom} = alert.getBoundingClientRect();
    return alert.contains(
      alert.ownerDocument.elementFromPoint(left + 2, bottom - 2),
    );
  }, await user.page.getByRole('alert').filter({hasText: 'microphone'}).elementHandle());
  await user.tap('Send');
  await user.sees(/^Sent$/);
});

test('12. a wrong password shows an error and opens no local data', async () => {
  const user = await suite.openApp();
  await user.submitLogin('admin', 'wrong');
  await user.sees('Serial, username or password incorrect');
  assert.deepEqual(await listDatabaseFiles(user), ['/logins.sqlite']);
});
