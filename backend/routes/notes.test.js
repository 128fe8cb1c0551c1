import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';

import {BYTE_LIMITS} from '../../contract/limits.js';
import {
  call,
  jpegBytes,
  mp4Bytes,
  packageOf,
  uploadOf,
} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn, startStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
let session;
beforeEach(() => {
  session = relay.addStable(smallStable()).session('staff');
});

const [ANN, BOB] = ['ann@example.com', 'bob@example.org'];
const noteOf = details => ({
  noteId: randomUUID(),
  horseId: 'amber',
  subject: 'Worked well',
  body: 'Five furlongs.',
  mediaIds: [],
  recipients: [ANN, BOB],
  ...details,
});
const send = (body, {token} = session) =>
  call(relay.url, 'POST /notes/send', {token, body});
const upload = (bytes, type) =>
  call(relay.url, 'POST /media', {
    token: session.token,
    body: uploadOf(bytes, type),
  });
const uploadedId = async (bytes, type) =>
  (await upload(bytes, type)).json.mediaId;
const mailedTo = () => relay.mails.flatMap(mail => mail.envelope).sort();

test('each distinct recipient gets one message that names nobody else', async () => {
  const mediaIds = [
    await uploadedId(jpegBytes(), 'text/html'),
    await uploadedId(mp4Bytes(), 'audio/mp4'),
  ];
  await send(noteOf({mediaIds, recipients: [' ANN@example.com', ANN, BOB]}));

  expect(mailedTo()).toEqual([ANN, BOB]);
  for (const {envelope, raw, to, text, attachments} of relay.mails) {
    expect(to.text).toBe(envelope[0]);
    expect(raw).not.toContain(envelope[0] === ANN ? BOB : ANN);
    expect(text).toContain('Horse: Amber Meridian\n\nFive furlongs.');
    expect(attachments).toMatchObject([
      {filename: 'Photo.jpg', contentType: 'image/jpeg'},
      {filename: 'Recording.m4a', contentType: 'audio/mp4'},
    ]);
  }
});

test('subjects, bodies and addresses stay text', async () => {
  const twoInOne = `${BOB}, eve@example.net`;
  const {json} = await send(
    noteOf({
      subject: 'Hi\r\nBcc: eve@example.net',
      body: '<b>bold</b>\r\n.\r\nmore',
      horseId: 'unknown to the relay',
      recipients: [ANN, twoInOne],
    }),
  );
  expect(json.refused).toMatchObject([{address: twoInOne}]);
  expect(relay.mails).toMatchObject([
    {envelope: [ANN], subject: 'Hi Bcc: eve@example.net', html: false},
  ]);
  expect(relay.mails[0].text.trim()).toBe('<b>bold</b>\n.\nmore');
});

test('a retry after a partial failure, or at the same time, mails nobody twice', async () => {
  const note = noteOf();
  relay.smtpRefusals.set(BOB, 451);
  expect((await send(note)).status).toBe(502);
  expect(mailedTo()).toEqual([ANN]);
  relay.smtpRefusals.clear();
  const [{json}] = await Promise.all([send(note), send(note)]);
  expect(json.delivered).toEqual([ANN, BOB]);
  expect(mailedTo()).toEqual([ANN, BOB]);
});

test('a refused address is named and holds up nobody', async () => {
  relay.smtpRefusals.set(ANN, 550);
  expect((await send(noteOf())).json).toMatchObject({
    delivered: [BOB],
    refused: [{address: ANN, reason: expect.stringContaining('550')}],
  });
  const alone = await send(noteOf({recipients: [ANN]}));
  expect(alone.status).toBe(422);
  expect(alone.json.message).toContain(ANN);
});

test('media past 15 MB goes as a link that serves ranges', async () => {
  const mediaIds = [
    await uploadedId(mp4Bytes(BYTE_LIMITS.attachments)),
    await uploadedId(jpegBytes()),
  ];
  await send(noteOf({mediaIds, recipients: [ANN]}));
  const [{text, attachments}] = relay.mails;
  expect(attachments).toMatchObject([{filename: 'Photo.jpg'}]);

  const link = /Video: (\S+\/media\/[0-9a-f]{48}\.mp4)/.exec(text)[1];
  const part = await fetch(link, {headers: {Range: 'bytes=4-7'}});
  expect(part.status).toBe(206);
  expect(part.headers.get('content-type')).toBe('video/mp4');
  expect(await part.text()).toBe('ftyp');
  expect((await call(relay.url, `GET /media/${mediaIds[0]}`)).status).toBe(404);
});

test('one stable cannot use another’s media', async () => {
  const mediaIds = [await uploadedId(jpegBytes())];
  const {json} = await send(
    noteOf({mediaIds}),
    relay.addStable().session('admin'),
  );
  expect(json.error).toBe('unknown_media');
  expect(relay.mails).toEqual([]);
});

test.each([
  ['a web page', () => Buffer.from('<html></html>'), 415],
  ['one byte too many', () => mp4Bytes(BYTE_LIMITS.mediaFile + 1), 413],
])('an upload of %s is refused and not kept', async (_, bytes, status) => {
  const before = readdirSync(relay.relay.mediaDir);
  expect((await upload(bytes(), 'image/jpeg')).status).toBe(status);
  expect(readdirSync(relay.relay.mediaDir)).toEqual(before);
});

test('recipients and daily mail are capped', async () => {
  const recipients = Array.from(
    {length: 201},
    (_, index) => `o${index}@example.com`,
  );
  expect((await send(noteOf({recipients}))).json.message).toMatch(
    /At most 200/,
  );

  jest.replaceProperty(relay.relay.mail, 'dailyCap', 3);
  expect((await send(noteOf())).status).toBe(200);
  expect(await send(noteOf())).toMatchObject({
    status: 429,
    json: {error: 'mail_cap'},
  });
  expect(relay.mails).toHaveLength(2);
  jest.restoreAllMocks();
});

test('exporting a note mails nobody', async () => {
  const {horseId, subject, recipients} = noteOf();
  const body = packageOf({notes: [{id: 'n', horseId, subject, recipients}]});
  const {json} = await call(relay.url, 'POST /export', {
    token: session.token,
    body,
  });
  expect(json.accepted.notes).toBe(1);
  expect(relay.mails).toEqual([]);
});

test('without SMTP a note is refused with the reason', async () => {
  const silent = await startStandIn({withMail: false});
  const {token} = silent.addStable().session('admin');
  const answer = await call(silent.url, 'POST /notes/send', {
    token,
    body: noteOf(),
  });
  await silent.close();
  expect(answer).toMatchObject({
    status: 409,
    json: {error: 'mail_not_configured'},
  });
});
