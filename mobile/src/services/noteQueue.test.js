import {saveOwner} from './editables';
import {removeOldFiles, removeUnusedFiles} from './noteMedia';
import {sendQueuedNotes} from './noteQueue';
import {
  removeNote,
  reopenNote,
  retryNote,
  saveDraft,
  startCopy,
  COMPOSED_FIELDS,
} from './notes';
import {smallStable} from '../../../backend/testing/smallStable';
import {shareStandIn} from '../../../backend/testing/standIn';
import {pickFields} from '../../../contract/fields';
import {DAY_MS} from '../../../contract/limits';
import {NOTE, failureOf, importedPhone} from '../../testing/testPhone';
import {findNote, listUnsentNotes} from '../database/notes';
import {NOBODY} from '../rules/recipients';

const relay = shareStandIn({firstPauseMs: 15000});
let stable;
let device;
beforeEach(async () => {
  stable = relay.addStable(smallStable());
  device = await importedPhone(relay, stable, 'staff', {stallMs: 4000});
});
afterEach(() => jest.restoreAllMocks());

const SEND = 'POST /notes/send';
const files = () => device.runtime.files.listFiles();
const runQueue = async () => {
  const nextRunMs = await sendQueuedNotes(device.runtime);
  return {nextRunMs, ...(await device.read(findNote, 'n'))};
};
const skipAhead = ms =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

test('a lost answer uploads and mails nothing twice, and the files stay for a week', async () => {
  await device.queueNote('n', {
    mediaType: 'photo',
    mediaFile: await device.keepPhoto(),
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
  skipAhead(6.9 * DAY_MS);
  await removeOldFiles(device.runtime);
  await removeUnusedFiles(device.runtime);
  expect(await files()).toHaveLength(1);
  const beingAttached = await device.keepPhoto();
  skipAhead(0.2 * DAY_MS);
  await removeOldFiles(device.runtime);
  expect(await files()).toEqual([beingAttached]);
});

describe('in the background', () => {
  const UPLOAD = 'POST /media';
  const queuePhoto = async () =>
    device.queueNote('n', {
      mediaType: 'photo',
      mediaFile: await device.keepPhoto(),
    });
  const beforeEachCall = step => {
    const {request} = device.runtime;
    device.runtime.request = call => {
      step(device.runtime.foreground);
      return request(call);
    };
  };

  test.each(['stall', 408, 502])(
    'an upload that meets %s costs no attempt, and goes again on return',
    async fault => {
      await queuePhoto();
      beforeEachCall(({leave, comeBack}) => {
        leave();
        comeBack();
      });
      relay.failNext(UPLOAD, fault);
      expect(await runQueue()).toMatchObject({
        state: 'queued',
        attempts: 0,
        nextRunMs: 1,
      });
      expect(device.runtime.foreground.holds).toBe(0);
      expect(await runQueue()).toMatchObject({state: 'sent'});
    },
  );

  test('a try that starts there is free too, but not one after the return', async () => {
    await queuePhoto();
    relay.failNext(UPLOAD, 502, 502);
    device.runtime.foreground.leave();
    expect(await runQueue()).toMatchObject({attempts: 0, nextRunMs: 30000});
    device.runtime.foreground.comeBack();
    expect(await runQueue()).toMatchObject({attempts: 1});
  });

  test('a refusal still fails the note', async () => {
    await queuePhoto();
    beforeEachCall(({leave}) => leave());
    relay.failNext(UPLOAD, 400);
    expect(await runQueue()).toMatchObject({state: 'failed'});
  });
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
    mediaFile: await device.keepPhoto(),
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
  await device.queueNote('n');
  await device.queueNote('next');
  relay.failNext(SEND, 400);
  expect(await runQueue()).toMatchObject({
    state: 'failed',
    failure: {reason: 'Fault 400'},
  });
  expect((await device.read(findNote, 'next')).state).toBe('sent');
});

test('media that the relay has lost is uploaded again on Retry', async () => {
  await device.queueNote('n', {
    mediaType: 'photo',
    mediaFile: await device.keepPhoto(),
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

const OAK = 'oak@example.com';
const LARK = 'notes@example.org';
const mailedTo = () => relay.mails.flatMap(({envelope}) => envelope).sort();
const editOwner = (id, changes) => saveOwner(device.runtime, {id, changes});
const sellAmberTo = ownerId =>
  device.sqlite
    .prepare("UPDATE horses SET ownerships = ? WHERE id = 'amber'")
    .run(JSON.stringify([{ownerId, sharePercent: 100}]));
const tryEveryChange = async () => [
  await failureOf(reopenNote(device.runtime, 'n')),
  await failureOf(saveDraft(device.runtime, 'n', NOTE)),
  await failureOf(device.queueNote('n', {body: 'Six furlongs.'})),
  await failureOf(removeNote(device.runtime, 'n')),
];

describe('a note is fixed once the relay may have it', () => {
  test.each([
    ['no signal', () => (device.isOnline = false)],
    [
      'no signal and a wrong flag',
      () => Object.assign(device, {isOnline: false, connectionFlag: true}),
    ],
    ['a Wi-Fi login page', () => relay.failNext('GET /status', 'portal')],
    ['a relay that is down', () => relay.failNext('GET /status', 503)],
    ['a refusal', () => relay.failNext(SEND, 400)],
    ['a daily cap', () => relay.failNext(SEND, 429)],
  ])('so not by %s', async (name, arrange) => {
    await device.queueNote('n');
    arrange();
    await runQueue();
    expect(new Set(await tryEveryChange())).toEqual(new Set(['no failure']));
  });

  test.each([
    [['loseAnswer']],
    [[500]],
    [[{filter: 403}]],
    [['loseAnswer', 400]],
  ])('so by %j', async faults => {
    await device.queueNote('n');
    for (const fault of faults) {
      relay.failNext(SEND, fault);
      await runQueue();
    }
    expect(new Set(await tryEveryChange())).toEqual(new Set(['noteFixed']));
  });

  test('also if the app is killed before the answer', async () => {
    await device.queueNote('n');
    relay.failNext(SEND, {hold: () => device.restart()});
    await failureOf(sendQueuedNotes(device.runtime));
    expect(new Set(await tryEveryChange())).toEqual(new Set(['noteFixed']));
  });

  describe.each(['POST /media', 'GET /status'])('and during %s', route => {
    beforeEach(async () =>
      device.queueNote('n', {
        mediaType: 'photo',
        mediaFile: await device.keepPhoto(),
      }),
    );

    test('a deleted note is not mailed', async () => {
      relay.failNext(route, {hold: () => removeNote(device.runtime, 'n')});
      expect(await runQueue()).toEqual({nextRunMs: null});
      expect(relay.requestsTo(SEND)).toEqual([]);
    });

    test('an edited note is mailed as edited', async () => {
      relay.failNext(route, {
        hold: () => device.queueNote('n', {body: 'Six furlongs.'}),
      });
      expect((await runQueue()).state).toBe('sent');
      expect(relay.mails).toMatchObject([
        {text: expect.stringContaining('Six furlongs.'), attachments: []},
      ]);
    });
  });

  test('and another version at the relay ends it', async () => {
    await device.queueNote('n');
    relay.failNext(SEND, 'loseAnswer');
    await runQueue();
    device.sqlite.exec("UPDATE notes SET body = 'Other'");
    await runQueue();
    await retryNote(device.runtime, 'n');
    expect(await device.read(findNote, 'n')).toMatchObject({
      state: 'failed',
      isFixed: 1,
      failure: {code: 'noteDiffers'},
    });
  });
});

describe('while an address answers 451', () => {
  beforeEach(async () => {
    relay.smtpRefusals.set(OAK, 451);
    await device.queueNote('n', {unticked: NOBODY});
    await runQueue();
  });

  test('the note is fixed, unexported and in nobody’s way, and Sent once all have it', async () => {
    await device.queueNote('next', {
      unticked: {addresses: [OAK], ownerIds: []},
    });
    expect(await runQueue()).toMatchObject({
      state: 'sending',
      delivered: [LARK],
      waiting: [OAK],
    });
    expect(new Set(await tryEveryChange())).toEqual(new Set(['noteFixed']));
    await device.export();
    expect(stable.received('notes')).toMatchObject([{id: 'next'}]);

    relay.smtpRefusals.clear();
    device.restart();
    skipAhead(60000);
    relay.relay.outbox.wake();
    expect(await runQueue()).toMatchObject({
      state: 'sent',
      waiting: [],
      nextRunMs: null,
    });
    expect(mailedTo()).toEqual([LARK, LARK, OAK]);
  });

  test('it is asked about ever less often, and a failure to ask uses no attempt', async () => {
    const pauses = [];
    for (const ms of [6000, 60000, 600000, 6000000]) {
      skipAhead(ms);
      relay.failNext(SEND, 500);
      const {nextRunMs, ...note} = await runQueue();
      expect(note).toMatchObject({state: 'sending', attempts: 0});
      pauses.push(nextRunMs);
      await runQueue();
    }
    expect(relay.requestsTo(SEND)).toHaveLength(5);
    expect(pauses).toEqual(pauses.toSorted((a, b) => a - b));
    expect(pauses.at(-1)).toBe(600000);
  });

  test('a slow answer about it holds up no new note', async () => {
    let next;
    relay.failNext(SEND, {
      hold: async () => {
        await device.queueNote('next', {
          unticked: {addresses: [OAK], ownerIds: []},
        });
        await sendQueuedNotes(device.runtime);
        next = await device.read(findNote, 'next');
      },
    });
    device.restart();
    await runQueue();
    expect(next.state).toBe('sent');
  });
});

describe('recipients', () => {
  test('follow a sale while the note is queued, and the change is recorded', async () => {
    await device.queueNote('n', {unticked: NOBODY});
    await editOwner('long', {email: 'new@example.com'});
    sellAmberTo('long');
    expect(await runQueue()).toMatchObject({
      state: 'sent',
      recipientChange: {added: ['new@example.com'], removed: [LARK, OAK]},
    });
    expect(mailedTo()).toEqual(['new@example.com']);
  });

  test('leave an unticked owner out at a new address, and fail the note if nobody is left', async () => {
    await device.queueNote('n');
    await editOwner('lark', {noteEmails: ['moved@example.org']});
    sellAmberTo('lark');
    expect(await runQueue()).toMatchObject({
      state: 'failed',
      isFixed: 0,
      failure: {code: 'noRecipients'},
    });
  });

  test('stay as they were once the note is fixed', async () => {
    await device.queueNote('n');
    relay.failNext(SEND, 'loseAnswer');
    await runQueue();
    sellAmberTo('long');
    expect(await runQueue()).toMatchObject({state: 'sent', delivered: [OAK]});
  });

  test.each([
    ['a@example.com; b@example.org', ['a@example.com', 'b@example.org']],
    ['Pat <a@example.com>', ['a@example.com']],
    ['\u200ba@example.com', ['a@example.com']],
  ])('in the office’s field %j each get a mail', async (email, addresses) => {
    const book = smallStable({snapshotId: 'odd addresses'});
    book.owners[1].email = email;
    stable.publish(book);
    await device.import();
    await device.queueNote('n');
    expect((await runQueue()).recipients).toEqual(addresses);
    expect(mailedTo()).toEqual(addresses);
  });
});

describe('after a refused address', () => {
  const sendAgain = async () => {
    await editOwner('oak', {email: 'mended@example.com'});
    const copy = await device.read(startCopy, 'n', await files());
    await device.queueNote(copy.id, pickFields(copy, COMPOSED_FIELDS));
    await runQueue();
  };
  beforeEach(() => relay.smtpRefusals.set(OAK, 550));

  test('a copy goes to the mended one alone, and the office learns who has each', async () => {
    await device.queueNote('n', {
      unticked: NOBODY,
      mediaType: 'photo',
      mediaFile: await device.keepPhoto(),
    });
    expect(await runQueue()).toMatchObject({
      state: 'sent',
      refused: [{address: OAK}],
    });
    await sendAgain();
    expect(relay.mails).toMatchObject([
      {envelope: [LARK], attachments: [{}]},
      {envelope: ['mended@example.com'], attachments: [{}]},
    ]);
    await device.export();
    expect(stable.received('notes').map(note => note.recipients)).toEqual([
      [LARK],
      ['mended@example.com'],
    ]);
  });

  test('a note that nobody took is fixed, and unsent until its copy goes', async () => {
    await device.queueNote('n');
    expect(await runQueue()).toMatchObject({
      state: 'failed',
      isFixed: 1,
      refused: [{address: OAK}],
    });
    expect(await device.read(listUnsentNotes)).toHaveLength(1);
    await sendAgain();
    expect(await device.read(listUnsentNotes)).toEqual([]);
  });

  test('deleting a copy leaves the original its media', async () => {
    const media = {mediaType: 'photo', mediaFile: await device.keepPhoto()};
    await device.queueNote('n', media);
    await runQueue();
    await saveDraft(device.runtime, 'copy', {...NOTE, ...media});
    await removeNote(device.runtime, 'copy');
    expect(await files()).toEqual([media.mediaFile]);
  });
});
