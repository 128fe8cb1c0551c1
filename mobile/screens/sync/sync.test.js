import {fireEvent, screen} from '@testing-library/react-native';

import {call, packageOf} from '../../../backend/testing/http';
import {smallStable} from '../../../backend/testing/smallStable';
import {
  control,
  fill,
  goHome,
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
