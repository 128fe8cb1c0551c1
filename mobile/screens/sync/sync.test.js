import {fireEvent, screen} from '@testing-library/react-native';

import {call, packageOf} from '../../../backend/testing/http';
import {
  LONG_OWNER_NAME,
  smallStable,
} from '../../../backend/testing/smallStable';
import {
  choose,
  control,
  field,
  fill,
  goHome,
  isShown,
  returnToApp,
  signOut,
  runExport,
  runImport,
  sees,
  setSignal,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';
import {openedDatabase} from '../../testing/hardware/sqlite';

const app = shareApp();

const moveAmber = async () => {
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({'Stable location': 'Paddock'});
  await tap('Save');
  await sees('Unexported edits');
};

const holdNext = route => {
  const held = {};
  const released = new Promise(resolve => (held.release = resolve));
  app.relay.failNext(route, {hold: () => released});
  return held;
};

test('Import shows the snapshot’s time first, and afterwards what changed', async () => {
  await app.start('staff');
  await visit('Import');
  await sees('This phone has the latest');
  await tap('Import now');
  await sees('No record has changed');

  const next = smallStable({createdAt: '2020-03-04T12:00:00Z'});
  next.horses.push({id: 'foal', name: 'Foal'});
  next.horses[0].dam = 'Another';
  next.owners.pop();
  app.stable.publish(next);
  await visit('Import');
  await sees(/Mar 2020/);
  await tap('Import now');
  await sees('1 new · 1 changed');
  expect(await sees('1 removed')).toHaveLength(1);
  await sees('Foal');
  await sees(LONG_OWNER_NAME);
  await tap(/Amber Meridian/);
  await sees('Another');
});

const importTileSays = words =>
  screen.findByHintText(words, {}, {timeout: 20000});

test('Home says when the office has newer data, and when an import failed unseen', async () => {
  await app.start('staff');
  app.stable.publish(smallStable({owners: []}));
  await goHome();
  await importTileSays('The office has newer data');

  const download = holdNext('GET /snapshot');
  await visit('Import', 'Import now');
  await sees('Downloading…');
  await goHome();
  openedDatabase().pragma('query_only = ON');
  download.release();
  await importTileSays('Import did not finish');
  openedDatabase().pragma('query_only = OFF');
  await tap('Import');
  await sees(/storage failed/);
  await tap('Retry');
  await sees('Import complete');
  await goHome();
  expect(await importTileSays('Get the office’s data')).toBeVisible();
});

test('“Export first” says what it sent, even if the download then fails', async () => {
  await app.start('staff');
  await moveAmber();
  app.relay.failNext('GET /snapshot', 500);
  await visit('Import', 'Import now', 'Export first');
  await sees(/The relay has a problem/);
  expect(await sees('1 horse went to the office.')).toHaveLength(1);
});

test('Discard says that a sealed package is sent, before and after', async () => {
  await app.start('staff');
  await moveAmber();
  app.relay.failNext('POST /export', 'loseRequest');
  await visit('Export', 'Send');
  await sees(/Your changes are safe/);
  await visit('Import', 'Import now', 'Discard changes', 'Send and import');
  await sees('1 horse went to the office.');
  expect(app.stable.received('horses')).toHaveLength(1);
});

const addWormer = async () => {
  await visit('Horses', /Amber Meridian/, 'Add charge');
  await choose('Charge item', 'Wormer');
  await tap('Save');
  await sees('Unexported');
};
const raiseWormer = () => {
  const book = smallStable({appliedThrough: 0});
  book.chargeItems[1].defaultRate = 25;
  app.stable.publish(book);
};
const switchTo = async username => {
  await signOut();
  await app.signIn(username);
};

test('the rate that an Admin saw and saved is billed, and Export names the charge', async () => {
  await app.start('admin');
  await switchTo('staff');
  await addWormer();
  await switchTo('admin');
  await visit('Charges', /Wormer/);
  expect(await field('Rate')).toHaveDisplayValue('20.00');
  await tap('Save');
  await sees('Your charges');
  raiseWormer();
  await runExport();
  expect(app.stable.received('charges')).toMatchObject([{amount: 20}]);

  await sees('Amber Meridian');
  await sees(/^Wormer · \d+ \w+ 20\d\d$/);
  await tap(/changed this item’s default/);
  await sees(/has been exported/);
});

test('an Admin sees what the relay billed straight after the export', async () => {
  await app.start('admin');
  await switchTo('staff');
  await addWormer();
  await switchTo('admin');
  raiseWormer();
  await runExport();
  await visit('Charges');
  expect(await sees(/1 × 25\.00/)).toHaveLength(1);
});

test('a charge that only an Admin can export waits, and an import does not ask about it', async () => {
  await app.start('admin');
  await addWormer();
  openedDatabase().exec('UPDATE charges SET rateSignature = NULL');
  await switchTo('staff');
  await runExport();
  await sees(/^1 charge is kept for an Admin/);
  await sees('For an Admin');
  await runImport();
  await switchTo('admin');
  await runExport();
  expect(app.stable.received('charges')).toMatchObject([{rate: 20}]);
});

test('after a restore, Import says what it sent again and shows what was refused', async () => {
  await app.start('admin');
  const restore = app.stable.backUp();
  await moveAmber();
  await runExport();
  await addWormer();
  openedDatabase().exec('UPDATE charges SET rateSignature = NULL');
  await runExport();
  restore();
  openedDatabase().exec('UPDATE keptPackages SET receipt = NULL');

  await switchTo('staff');
  await runImport();
  await sees('1 earlier export was sent again');
  await sees(/^1 horse, which the relay had lost/);
  await sees(/^Wormer · .* · Quantity 1$/);
  await switchTo('admin');
  await runExport();
  expect(app.stable.received('charges')).toHaveLength(1);
  expect(isShown('Set aside')).toBe(false);
});

test('a form that an import overtook reports the value that it replaced', async () => {
  await app.start('admin');
  const moved = smallStable();
  moved.horses[0].location = 'Box 9';
  app.stable.publish(moved);
  const download = holdNext('GET /snapshot');
  await visit('Import', 'Import now');
  await sees('Downloading…');
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({'Stable location': 'Paddock'});
  download.release();
  while (
    !openedDatabase()
      .prepare("SELECT 1 FROM horses WHERE location = 'Box 9'")
      .get()
  ) {
    await field('Name');
  }
  await tap('Save');
  await sees('Unexported edits');
  await visit('Export');
  expect(await sees(/changed it to “Box 9”\. Yours, “Paddock”/)).toHaveLength(
    1,
  );
});

test('each import failure says what happened and that the data is safe, with Retry', async () => {
  app.install(null);
  await app.signIn('admin');
  await visit('Import');
  await sees('Not published yet');
  await tap('Import now');
  await sees(/has not published any data yet.*are safe\.$/);

  app.stable.publish(smallStable());
  for (const [fault, words] of [
    [500, /The relay has a problem/],
    ['portal', /Wi-Fi login page/],
    ['cut', /cut off or damaged/],
    [
      {body: JSON.stringify(smallStable({owners: [{name: 'Ann'}]}))},
      /owners\[0\] \(Ann\): id is missing/,
    ],
  ]) {
    app.relay.failNext('GET /snapshot', fault);
    await tap('Retry');
    await sees(words);
  }
  await setSignal(false);
  await tap('Retry');
  await sees(/^No connection/);
  await setSignal(true);
  await tap('Retry');
  expect(await sees('Import complete')).toHaveLength(1);
});

test('Discard says what will go, and Cancel during the download keeps it', async () => {
  await app.start('admin');
  await moveAmber();
  const download = holdNext('GET /snapshot');
  await visit('Import', 'Import now', 'Discard changes');
  await sees(/Your edits to Amber Meridian/);
  await tap('Discard and import');
  await sees('Downloading…');
  await tap('Cancel');
  await control('Import now');
  download.release();
  await goHome();
  await sees('1 unexported change');

  await visit('Import', 'Import now', 'Discard changes', 'Discard and import');
  await sees('Import complete');
  await goHome();
  await sees('No unexported changes');
  expect(app.stable.exports()).toEqual([]);
});

test('Export lists old → new, opens the record, and survives a double tap and leaving', async () => {
  await app.start('staff');
  await moveAmber();
  await visit('Export');
  await sees('1 changed');
  await tap(/Stable location: Barn A → Paddock/);
  await sees('Recent charges');
  await tap('Back');

  const upload = holdNext('POST /export');
  const send = await control('Send');
  fireEvent.press(send);
  fireEvent.press(send);
  await sees('Sending your changes…');
  await visit('Export');
  await sees('Sending your changes…');
  upload.release();
  await sees('1 horse went to the office.');
  expect(app.relay.requestsTo('POST /export')).toHaveLength(1);
});

test('what was overwritten shows after “Export first” too, until it has been read', async () => {
  await app.start('staff');
  const horses = [
    {id: 'amber', location: 'Box 9', previous: {location: 'Barn A'}},
  ];
  await call(app.relay.url, 'POST /export', {
    ...app.stable.session('admin'),
    body: packageOf({horses}),
  });
  await moveAmber();
  await visit('Import', 'Import now', 'Export first');
  await sees('Import complete');
  await sees(/someone else had changed it to “Box 9”\. Yours, “Paddock”/);

  app.restart();
  await screen.findByHintText('A result to check');
  await visit('Export', 'Got it');
  await goHome();
  expect(await screen.findByHintText('Send your changes')).toBeVisible();
});

test('a refused record is named and can be opened', async () => {
  await app.start('staff');
  await moveAmber();
  openedDatabase().exec(
    "UPDATE horses SET location = printf('%41s', 'x') WHERE id = 'amber'",
  );
  await visit('Export', 'Send');
  await tap(/Stable location: Use at most 40 characters/);
  await tap('Edit');
  await fill({'Stable location': 'x'});
  await tap('Save');
  await runExport();
  await runImport();
  expect(app.stable.received('horses')).toMatchObject([{location: 'x'}]);
});

test('an export that is overtaken by a change still says that it went through', async () => {
  await app.start('staff');
  await moveAmber();
  await runExport();
  openedDatabase().exec("UPDATE owners SET isNew = 1 WHERE id = 'oak'");
  await returnToApp();
  await sees(/^The export went through/);
  await control('Send');
});
