import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';

import {BYTE_LIMITS} from '../../contract/limits.js';
import {changeSettings} from '../services/desk/settings.js';
import {
  call,
  jpegBytes,
  m4aBytes,
  mp4Bytes,
  packageOf,
  uploadOf,
} from '../testing/http.js';
import {smallStable} from '../testing/smallStable.js';
import {shareStandIn, startStandIn} from '../testing/standIn.js';

const relay = shareStandIn();
let stable;
let session;
beforeEach(() => {
  stable = relay.addStable(smallStable());
  session = stable.session('staff');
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
    await uploadedId(m4aBytes(), 'video/mp4'),
  ];
  await send(noteOf({mediaIds, recipients: [' ANN@example.com', ANN, BOB]}));

  expect(mailedTo()).toEqual([ANN, BOB]);
  for (const {envelope, raw, to, text, attachments} of relay.mails) {
    expect(to.text).toBe(envelope[0]);
    expect(raw).not.toContain(envelope[0] === ANN ? BOB : ANN);
    expect(text).toContain('Amber Meridian\nWorked well\n\nFive furlongs.');
    expect(attachments).toMatchObject([
      {filename: 'Photo.jpg', contentType: 'image/jpeg'},
      {filename: 'Recording.m4a', contentType: 'audio/mp4'},
    ]);
  }
});

test('a mail comes from the stable, names the horse, and shows its photo and signature', async () => {
  changeSettings(stable.db(), {
    name: 'Oak "Lane" Racing',
    replyTo: 'office@example.net',
    signature: 'The yard\n01632 960001',
  });
  await send(
    noteOf({mediaIds: [await uploadedId(jpegBytes())], recipients: [ANN]}),
  );
  await send(noteOf({subject: 'amber meridian won', recipients: [ANN]}));
  const [mail, second] = relay.mails;
  expect(mail.from.value).toEqual([
    {name: 'Oak "Lane" Racing', address: 'notes@example.com'},
  ]);
  expect(mail.replyTo.value).toMatchObject([{address: 'office@example.net'}]);
  expect([mail.subject, second.subject]).toEqual([
    'Amber Meridian: Worked well',
    'amber meridian won',
  ]);
  expect(mail.attachments).toMatchObject([{related: true}]);
  expect(mail.html).toMatch(
    /<img src="data:image\/jpeg[^]*The yard<br>01632 960001/,
  );
  expect(mail.html).not.toMatch(/https?:/);
  expect(mail.text).toMatch(
    /The photo is attached.\n\nThe yard\n01632 960001\s*$/,
  );
});

test('subjects and bodies stay text', async () => {
  await send(
    noteOf({
      subject: 'Hi\r\nBcc: eve@example.net',
      body: '<b>bold</b>\r\n.\r\nmore',
      horseId: 'unknown to the relay',
      recipients: [ANN],
    }),
  );
  const [{envelope, subject, html, text}] = relay.mails;
  expect([envelope, subject]).toEqual([[ANN], 'Hi Bcc: eve@example.net']);
  expect(html).toContain('&lt;b&gt;bold');
  expect(text).toContain('<b>bold</b>\n.\nmore');
});

test('each address in an office’s field gets its own mail', async () => {
  const {json} = await send(
    noteOf({
      recipients: [
        `${ANN}; ${BOB}`,
        '"Stud, The" <stud@example.com>',
        'farm@\u200bexample.org yard@example.org',
        'ask at the yard',
      ],
    }),
  );
  expect(mailedTo()).toEqual([
    ANN,
    BOB,
    'farm@example.org',
    'stud@example.com',
    'yard@example.org',
  ]);
  expect(json.refused).toMatchObject([
    {address: 'ask at the yard', code: 'notAddress'},
  ]);
});

test('a note is fixed once the relay has it, and asking again mails nobody twice', async () => {
  const note = noteOf();
  relay.smtpRefusals.set(BOB, 451);
  const answers = await Promise.all([send(note), send(note)]);
  expect(answers).toMatchObject(
    Array(2).fill({json: {delivered: [ANN], waiting: [BOB], refused: []}}),
  );
  for (const change of [{body: 'Six.'}, {recipients: [ANN]}]) {
    expect((await send({...note, ...change})).json.error).toBe('note_fixed');
  }
  expect(mailedTo()).toEqual([ANN]);
});

test('a refused address is named and holds up nobody', async () => {
  relay.smtpRefusals.set(ANN, 550);
  expect((await send(noteOf())).json).toMatchObject({
    delivered: [BOB],
    refused: [{address: ANN, reason: 'The mail server knows no such address.'}],
  });
  const alone = await send(noteOf({recipients: [ANN]}));
  expect(alone.status).toBe(422);
  expect(alone.json.message).toContain(ANN);
});

test('media past 7 MB goes as a link that serves ranges', async () => {
  const mediaIds = [
    await uploadedId(mp4Bytes(BYTE_LIMITS.attachments + 4096)),
    await uploadedId(jpegBytes()),
  ];
  await send(noteOf({mediaIds, recipients: [ANN]}));
  const [{text, attachments}] = relay.mails;
  expect(attachments).toMatchObject([{filename: 'Photo.jpg'}]);

  const link = /Watch the video: (\S+\/media\/[0-9a-f]{48}\.mp4)/.exec(text)[1];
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
