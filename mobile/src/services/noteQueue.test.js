import {keepMedia, removeUnusedFiles} from './noteMedia';
import {sendQueuedNotes} from './noteQueue';
import {removeNote, retryNote, saveDraft} from './notes';
import {jpegBytes} from '../../../backend/testing/http';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {NOTE, failureOf, importedPhone} from '../../testing/testPhone';
import {findNote} from '../database/notes';

const relay = shareStandIn();
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'staff', {stallMs: 4000});
});
afterEach(() => jest.restoreAllMocks());

const SEND = 'POST /notes/send';
const keepPhoto = details =>
  keepMedia(device.runtime, {
    source: new Blob([jpegBytes()]),
    type: 'photo',
    extension: 'jpg',
    ...details,
  });
const files = () => device.runtime.files.listFiles();
const runQueue = async () => {
  const nextRunMs = await sendQueuedNotes(device.runtime);
  return {nextRunMs, ...(await device.read(findNote, 'n'))};
};
const skipAhead = ms =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

test('a lost answer uploads and mails nothing twice, and the files go once sent', async () => {
  await device.queueNote('n', {
    mediaType: 'photo',
    mediaFile: await keepPhoto(),
  });
  relay.failNext(SEND, 'loseAnswer');
  expect(await runQueue()).toMatchObject({
    state: 'queued',
    attempts: 0,
    nextRunMs: 30000,
  });
  expect(await runQueue()).toMatchObject({state: 'sent', nextRunMs: null});
  expect(relay.requestsTo('POST /media')).toHaveLength(1);
  expect(relay.mails).toMatchObject([{attachments: [{filename: 'Photo.jpg'}]}]);
  expect(await files()).toEqual([]);
});

test('being offline and a 401 use up no attempt', async () => {
  await device.queueNote('n');
  device.isOnline = false;
  expect(await runQueue()).toMatchObject({state: 'queued', attempts: 0});
  device.isOnline = true;
  relay.failNext(SEND, 401);
  expect(await failureOf(runQueue())).toBe('unauthorised');
  expect(await device.read(findNote, 'n')).toMatchObject({
    state: 'queued',
    attempts: 0,
  });
});

test('Send and Retry are tried though the flag says offline', async () => {
  device.connectionFlag = false;
  await device.queueNote('n');
  relay.failNext(SEND, 422);
  expect((await runQueue()).state).toBe('failed');
  await retryNote(device.runtime, 'n');
  expect((await runQueue()).state).toBe('sent');
});

test('a Wi-Fi filter, or silence while the flag says offline, uses up no attempt', async () => {
  await device.queueNote('n');
  device.connectionFlag = false;
  relay.failNext(SEND, {filter: 403}, 'stall');
  expect(await runQueue()).toMatchObject({state: 'queued', attempts: 0});
  expect(await runQueue()).toMatchObject({state: 'queued', attempts: 0});
});

test('a reconnection during a failing try brings the next one at once', async () => {
  await device.queueNote('n');
  device.connectionFlag = false;
  relay.failNext(SEND, {
    filter: 403,
    hold: () => (device.connectionFlag = true),
  });
  expect(await runQueue()).toMatchObject({state: 'queued', nextRunMs: 1});
});

test('a file over a proxy’s size limit is not uploaded for ever', async () => {
  await device.queueNote('n', {
    mediaType: 'photo',
    mediaFile: await keepPhoto(),
  });
  relay.failNext('POST /media', {filter: 413});
  expect(await runQueue()).toMatchObject({state: 'failed', nextRunMs: null});
});

test.each(['stall', 408, 429, 503])(
  '%s uses one of three attempts, with a pause between',
  async fault => {
    await device.queueNote('n');
    relay.failNext(SEND, fault, 500, 500);
    skipAhead(0);
    expect(await runQueue()).toMatchObject({
      state: 'queued',
      attempts: 1,
      nextRunMs: 10000,
    });
    expect(await runQueue()).toMatchObject({attempts: 1});
    skipAhead(10000);
    expect(await runQueue()).toMatchObject({
      state: 'queued',
      attempts: 2,
      nextRunMs: 60000,
    });
    skipAhead(60000);
    expect(await runQueue()).toMatchObject({
      state: 'failed',
      attempts: 3,
      nextRunMs: null,
    });
    await retryNote(device.runtime, 'n');
    expect((await runQueue()).state).toBe('sent');
  },
);

test('any other 4xx fails at once with its reason, and holds up no other note', async () => {
  relay.smtpRefusals.set('gone@example.com', 550);
  await device.queueNote('n', {recipients: ['gone@example.com']});
  await device.queueNote('next', {
    recipients: ['gone@example.com', 'ann@example.com'],
  });
  expect(await runQueue()).toMatchObject({
    state: 'failed',
    failure: {reason: expect.stringContaining('gone@example.com')},
  });
  expect(await device.read(findNote, 'next')).toMatchObject({
    state: 'sent',
    refused: [{address: 'gone@example.com'}],
  });
});

test('media that the relay has lost is uploaded again on Retry', async () => {
  await device.queueNote('n', {
    mediaType: 'photo',
    mediaFile: await keepPhoto(),
  });
  device.sqlite.exec("UPDATE notes SET mediaId = 'lost'");
  expect((await runQueue()).state).toBe('failed');
  await retryNote(device.runtime, 'n');
  expect((await runQueue()).state).toBe('sent');
});

test('a note left sending by a crash is queued again', async () => {
  await device.queueNote('n');
  relay.failNext(SEND, {hold: () => device.restart()});
  await failureOf(sendQueuedNotes(device.runtime));
  expect((await device.read(findNote, 'n')).state).toBe('sending');
  device.isOnline = false;
  expect((await runQueue()).state).toBe('queued');
  device.isOnline = true;
  expect((await runQueue()).state).toBe('sent');
  expect(relay.mails).toHaveLength(1);
});

test.each([
  [{type: 'video', seconds: 60, bytes: 50 * 1024 * 1024}, 'no failure'],
  [{type: 'video', seconds: 61}, 'videoTooLong'],
  [{type: 'video', seconds: 5, bytes: 50 * 1024 * 1024 + 1}, 'mediaTooLarge'],
  [{type: 'audio', seconds: 300}, 'no failure'],
  [{type: 'audio', seconds: 301}, 'audioTooLong'],
])('keeping %j ends in %s', async (media, outcome) => {
  expect(await failureOf(keepPhoto(media))).toBe(outcome);
});

test('a file is removed when nothing needs it', async () => {
  const [first, second, orphan] = [
    await keepPhoto(),
    await keepPhoto(),
    await keepPhoto(),
  ];
  await saveDraft(device.runtime, 'n', {...NOTE, mediaFile: first});
  await saveDraft(device.runtime, 'n', {...NOTE, mediaFile: second});
  expect(await files()).toEqual([second, orphan]);
  await removeUnusedFiles(device.runtime);
  expect(await files()).toEqual([second]);
  await removeNote(device.runtime, 'n');
  expect(await files()).toEqual([]);
});
