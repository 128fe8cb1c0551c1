import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';

import {sendNote} from './sendNote.js';
import {DAY_MS} from '../../../contract/limits.js';
import {listMailsOfNote} from '../../database/outbox.js';
import {startCli} from '../../testing/cli.js';
import {call, mp4Bytes} from '../../testing/http.js';
import {createStableMaker} from '../../testing/standIn.js';
import {
  smtpError,
  startStrictMailServer,
} from '../../testing/strictMailServer.js';
import {makeTempFolder} from '../../testing/tempFolder.js';
import {storeMedia} from '../media/upload.js';
import {openRelay} from '../relay.js';

const ANN = 'ann@example.com';
const SENDER = {from: 'notes@example.com', publicUrl: 'https://relay.example'};
const owners = count =>
  Array.from({length: count}, (_, index) => `o${index}@example.com`);
const noteTo = (recipients, details) => ({
  noteId: randomUUID(),
  horseId: 'amber',
  horseName: 'Amber',
  subject: 'Worked well',
  recipients,
  ...details,
});
const until = async holds => {
  while (!holds()) {
    await pause(10);
  }
};

let server;
let dataDir;
let relay;
let addStable;
const open = async mail => {
  relay = openRelay({dataDir, mail});
  addStable = await createStableMaker(relay);
};
beforeEach(async () => {
  // The mail server warns that its test certificate is public.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server = await startStrictMailServer({size: 100000});
  dataDir = makeTempFolder();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await relay.close();
  await server.close();
  rmSync(dataDir, {recursive: true});
});

describe('the outbox', () => {
  let user;
  const send = (note, sender = user) => sendNote(relay, sender, note);
  beforeEach(async () => {
    await open({...SENDER, smtpUrl: server.smtpUrl, firstPauseMs: 20});
    user = {...addStable(), username: 'staff'};
  });

  test('waits out greylisting, and uses two connections at most', async () => {
    const seen = new Set();
    server.onRecipient = address =>
      seen.has(address)
        ? undefined
        : seen.add(address) && smtpError(451, '4.7.1 Greylisted');
    expect(await send(noteTo(owners(12)))).toMatchObject({
      delivered: owners(12),
      waiting: [],
    });
    expect(server.mails).toHaveLength(12);
    expect(server.mostConnections).toBeLessThanOrEqual(3);
    expect(relay.outbox.transport.transporter.options.maxConnections).toBe(2);
  });

  test('lets no stable wait behind another’s long note', async () => {
    server.onMail = () => pause(20);
    const long = send(noteTo(owners(30)));
    await until(() => server.mails.length > 2);
    const before = server.mails.length;
    await send(noteTo([ANN]), {...addStable(), username: 'admin'});
    expect(
      server.mails.findIndex(({address}) => address === ANN) - before,
    ).toBeLessThan(5);
    await long;
  });

  test.each([
    [550, '5.1.1 User unknown', 'noMailbox'],
    [550, 'No such user here', 'noMailbox'],
    [552, '5.2.2 Mailbox full', 'mailboxFull'],
    [550, '5.4.5 Daily sending quota exceeded', undefined],
    [550, 'Sending limit reached', undefined],
    [554, '5.7.1 Relay access denied', undefined],
    [553, '5.1.8 Sender address rejected', undefined],
  ])('%i %s is final as %s', async (status, text, code) => {
    const errors = [smtpError(status, text)];
    server.onRecipient = address =>
      address === ANN ? errors.pop() : undefined;
    const {refused} = await send(noteTo([ANN, ...owners(1)]));
    expect(refused[0]?.code).toBe(code);
    expect(server.mails).toHaveLength(code ? 1 : 2);
  });

  test('gives up after 24 hours', async () => {
    const now = jest.spyOn(Date, 'now');
    const note = noteTo([ANN]);
    let tries = 0;
    server.onRecipient = () => {
      if (++tries === 3) {
        now.mockReturnValue(new Date().getTime() + DAY_MS);
      }
      return smtpError(451, 'Later');
    };
    await expect(send(note)).rejects.toMatchObject({
      body: {refused: [{code: 'gaveUp'}]},
    });
    expect(tries).toBe(3);
  });

  test('sends links after a 552', async () => {
    const upload = [mp4Bytes(200000)];
    const {mediaId} = await storeMedia(relay, user.stableId, upload);
    expect(
      (await send(noteTo(owners(3), {mediaIds: [mediaId]}))).delivered,
    ).toHaveLength(3);
    expect(server.mails).toMatchObject(
      Array(3).fill({
        attachments: [],
        html: expect.stringContaining('Watch the video</a>'),
      }),
    );
  });

  test.each([
    [1, undefined],
    [9, 'unconfirmed'],
  ])(
    'tries once more, under one Message-ID, when %i answers are lost',
    async (drops, code) => {
      let left = drops;
      server.onMail = () => left-- > 0 && 'drop';
      const {refused} = await send(noteTo([ANN])).catch(({body}) => body);
      expect(refused[0]?.code).toBe(code);
      expect(server.mails).toHaveLength(2);
      expect(server.mails[0].messageId).toBe(server.mails[1].messageId);
    },
  );

  test('sends nothing that it cannot record, and nothing twice, while the disk is full', async () => {
    const {run} = relay.db;
    server.onMail = () => {
      jest.spyOn(relay.db, 'run').mockImplementation(() => {
        throw new Error('database or disk is full');
      });
    };
    const sending = send(noteTo(owners(6)));
    await until(() => server.mails.length === 2);
    await pause(200);
    expect(server.mails).toHaveLength(2);

    server.onMail = undefined;
    relay.db.run = run;
    relay.outbox.wake();
    expect((await sending).delivered).toEqual(owners(6));
    expect(server.mails).toHaveLength(6);
  });
});

describe('the relay’s process', () => {
  const serve = () =>
    startCli(['serve', '--data', dataDir], {
      env: {
        SMTP_URL: server.smtpUrl,
        MAIL_FROM: SENDER.from,
        PUBLIC_URL: SENDER.publicUrl,
      },
    });
  const startMailing = async note => {
    await open();
    const stable = addStable();
    const running = await serve();
    call(running.url, 'POST /notes/send', {
      ...stable.session('staff'),
      body: note,
    }).catch(() => {});
    return {
      running,
      states: () =>
        listMailsOfNote(relay.db, {...stable, ...note}).map(({state}) => state),
    };
  };

  test('finishes a note after being killed in mid-mailing, without the phone', async () => {
    server.onMail = () => server.mails.length > 5 && new Promise(() => {});
    const {running, states} = await startMailing(noteTo(owners(20)));
    await until(() => server.mails.length === 7);
    await running.stop('SIGKILL');

    server.onMail = undefined;
    const again = await serve();
    await until(() => states().every(state => state === 'delivered'));
    await again.stop();
    expect(server.mails).toHaveLength(22);
    expect(new Set(server.mails.map(({messageId}) => messageId)).size).toBe(20);
  }, 60000);

  test('ends on SIGTERM although SMTP hangs', async () => {
    server.onMail = () => new Promise(() => {});
    const {running, states} = await startMailing(noteTo([ANN]));
    await until(() => server.mails.length === 1);
    expect(await running.stop()).toBe(0);
    expect(states()).toEqual(['sending']);
  }, 30000);
});
