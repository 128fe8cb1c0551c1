import {act, waitFor} from '@testing-library/react-native';

import {smallStable} from '../../../backend/testing/smallStable';
import {listFiles} from '../../src/device/mediaFiles';
import {
  choose,
  control,
  field,
  fill,
  isShown,
  runExport,
  sees,
  setSignal,
  runImport,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';
import {viewDocument} from '../../testing/hardware/documentViewer';
import {launchImageLibrary} from '../../testing/hardware/imagePicker';
import {
  advanceRecording,
  finishPlayback,
  isRecording,
  nowPlaying,
} from '../../testing/hardware/nitroSound';
import {setPermission} from '../../testing/hardware/permissions';
import {openedDatabase} from '../../testing/hardware/sqlite';
import {offerPhoto, offerVideo} from '../../testing/media';

const app = shareApp();

const PATIENTLY = {timeout: 20000};
const pass = ms => act(() => new Promise(resolve => setTimeout(resolve, ms)));
const storedNotes = column =>
  openedDatabase().prepare(`SELECT ${column} FROM notes`).pluck().all();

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
  await visit('Notes', /Worked well/, 'Play recording');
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

  await tap('Send');
  await sees('Sent');
  await tap(/Worked well/);
  await sees('Delivered');
  await tap('Play video');
  await sees(/stays on this phone for 7 days/);
  expect(viewDocument).toHaveBeenCalledWith(
    expect.objectContaining({uri: expect.stringMatching(/^file:.*\.mp4$/)}),
  );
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

test('a refused address is explained, mended and sent to again, with the photo', async () => {
  await startNote();
  app.relay.smtpRefusals.set('oak@example.com', 550);
  offerPhoto();
  await tap('Take photo');
  await sees('To 2 owners: Larkfield Racing, Hollow Oak Stud');
  await tap('Send');
  await tap(/Not delivered to oak@example.com/);
  await field('Photo');
  await tap(/The mail server knows no such address/);
  await fill({'E-mail': 'mended@example.com'});
  await tap('Save');
  await tap('Send again');
  await sees('To Hollow Oak Stud');
  await tap('Send');
  await sees('Note queued');
  await waitFor(() => expect(app.relay.mails).toHaveLength(2), PATIENTLY);
  expect(app.relay.mails[1]).toMatchObject({
    envelope: ['mended@example.com'],
    attachments: [{}],
  });
});

test('a draft follows its horse to a new owner, and says so', async () => {
  await startNote();
  await tap(/notes@example.org/, 'checkbox');
  const book = smallStable({snapshotId: 'sold'});
  book.ownerships[1].ownerId = 'long';
  book.owners[2].email = 'buyer@example.com';
  app.stable.publish(book);
  await runImport();
  await visit('Notes', /Worked well/);
  await sees('Added: buyer@example.com. Removed: oak@example.com.');
  await tap('Send');
  await sees('Sent');
  expect(app.relay.mails).toMatchObject([{envelope: ['buyer@example.com']}]);
});

test('with no signal a note can be previewed, followed by another, edited and deleted', async () => {
  await startNote();
  await setSignal(false);
  await tap('Preview e-mail');
  await sees(/Subject: Amber Meridian: Worked well/);
  await tap('Done');
  await tap('Send and write another');
  await sees('No recipients yet');
  expect(await field('Subject')).toHaveDisplayValue('Worked well');
  await choose('Horse', "Bold O'Mara (IRE)");
  await fill({Subject: 'A mistake'});
  await tap('Send');

  await tap(/A mistake/);
  await tap('Delete note');
  await sees('Delete this note?');
  await tap('Delete note');
  await sees('Note deleted');
  await visit('Notes', /Worked well/, 'Edit note');
  await fill({Subject: 'Worked very well'});
  await tap('Send');
  await sees('Queued');
  await setSignal(true);
  await sees('Sent');
  expect(app.relay.mails.map(({subject}) => subject)).toEqual(
    Array(2).fill('Amber Meridian: Worked very well'),
  );
});

describe('Send waits for a file that is being read', () => {
  const sendWhileReading = async () => {
    const answer = launchImageLibrary.getMockImplementation();
    let finishReading;
    launchImageLibrary.mockImplementationOnce(() =>
      new Promise(resolve => (finishReading = resolve)).then(answer),
    );
    await tap('From library');
    await sees('Reading…');
    await tap('Send');
    await pass(300);
    finishReading();
  };

  test('and sends it', async () => {
    await startNote();
    offerPhoto();
    await sendWhileReading();
    await sees('Sent');
    expect(app.relay.mails).toMatchObject([
      {attachments: [{}]},
      {attachments: [{}]},
    ]);
  });

  test('and stops if it cannot be used', async () => {
    await startNote();
    offerVideo({duration: 75});
    await sendWhileReading();
    await sees(/That video lasts 75 seconds/);
    await control('Send');
    expect(storedNotes('state')).not.toContain('queued');
    expect(app.relay.mails).toEqual([]);
  });
});

test('steady typing is stored as it goes', async () => {
  await startNote();
  for (let length = 1; length <= 8; length += 1) {
    await fill({Subject: 'x'.repeat(length)});
    await pass(250);
  }
  expect(storedNotes('subject')[0]).toMatch(/^x{4,}$/);
});

test('deleting a draft that was opened from a horse goes back to the horse', async () => {
  await startNote();
  await visit('Horses', /Amber Meridian/, /Worked well/, 'Delete note');
  await sees('Delete this note?');
  await tap('Delete note');
  await sees('No notes yet');
  await control('Add charge');
  expect(isShown('Your notes')).toBe(false);
});

test('an owner without an address can be given one from the note', async () => {
  await startNote();
  await choose('Horse', "Bold O'Mara (IRE)");
  await tap(/No e-mail address/);
  await fill({'E-mail': 'long@example.com'});
  await tap('Save');
  expect(await control(/long@example.com/, 'checkbox')).toBeChecked();
  expect(await field('Subject')).toHaveDisplayValue('Worked well');
});
