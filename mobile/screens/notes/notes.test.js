import {act} from '@testing-library/react-native';

import {listFiles} from '../../src/device/mediaFiles';
import {
  choose,
  control,
  field,
  fill,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';
import {
  advanceRecording,
  finishPlayback,
  isRecording,
  nowPlaying,
} from '../../testing/hardware/nitroSound';
import {setPermission} from '../../testing/hardware/permissions';
import {offerVideo} from '../../testing/media';

const app = shareApp();

const startNote = async () => {
  await app.start('staff');
  await visit('Notes', 'New note');
  await choose('Horse', 'Amber Meridian');
  await fill({Subject: 'Worked well'});
};

test('a draft keeps its text, choices and a running recording, across a restart', async () => {
  await startNote();
  await tap(/oak@example.com/, 'checkbox');
  await tap('Record');
  await control('Stop');
  await tap('Back');
  await sees('Draft');
  expect(isRecording()).toBe(false);

  app.restart();
  await visit('Notes', /Worked well/, 'Play');
  await control('Stop');
  expect(nowPlaying()).toMatch(/\.m4a$/);
  act(finishPlayback);
  expect(await field('Subject')).toHaveDisplayValue('Worked well');

  await tap('Re-record');
  await control('Stop');
  act(() => advanceRecording(300));
  await tap('Send');
  await sees('Sent');
  expect(app.relay.mails).toMatchObject([
    {envelope: ['notes@example.org'], attachments: [{}]},
  ]);
  await runExport();
  expect(await listFiles()).toEqual([]);
  expect(app.stable.received('notes')).toHaveLength(1);
  expect(app.relay.mails).toHaveLength(1);
});

test('a video from the library is held to 60 seconds, and a refused camera is explained', async () => {
  await startNote();
  offerVideo({duration: 75});
  await tap('From library');
  await sees('That video lasts 75 seconds. The limit is 60 seconds.');
  setPermission('camera', 'blocked');
  await tap('Film video');
  await sees(/needs the camera/);
  offerVideo({duration: 60});
  await tap('From library');
  await sees('Video attached');
  expect(await listFiles()).toHaveLength(1);
});

test('a note needs a subject and a recipient', async () => {
  await app.start('staff');
  await visit('Notes', 'New note');
  await choose('Horse', 'Désert Vif · not active');
  await sees('This horse has no owners to write to.');
  await tap('Send');
  await sees('This is required.');
  expect(await sees('Choose at least one recipient.')).toHaveLength(1);
});

test('a refused note shows its reason and Retry, and a refused address is named', async () => {
  await startNote();
  app.relay.smtpRefusals
    .set('oak@example.com', 550)
    .set('notes@example.org', 550);
  await sees('oak@example.com');
  await tap('Send');
  await sees(/No address took the note/);
  app.relay.smtpRefusals.delete('notes@example.org');
  await tap('Retry');
  await sees(/^Not delivered to oak@example.com/);
  expect(isShown('Sent')).toBe(true);
});
