import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';

import {simpleParser} from 'mailparser';

import {copyInMemory} from './copyInMemory.js';
import {addFaultSwitches} from './faults.js';
import {listExports} from './offeredExports.js';
import {applyAndPublish} from './programOffice.js';
import {makeTempFolder} from './tempFolder.js';
import {ROLES} from '../../contract/accounts.js';
import {insertUser} from '../database/accounts.js';
import {startInbox} from '../demo/inbox.js';
import {buildServer} from '../routes/server.js';
import {addStable} from '../services/accounts.js';
import {collectAll} from '../services/collect.js';
import {publishSnapshot} from '../services/publish.js';
import {openRelay} from '../services/relay.js';
import {hashPassword} from '../services/secrets.js';
import {startSession} from '../services/sessions.js';

export const PASSWORD = 'correct horse ';

/** Adds stables with users `admin` and `staff`, sparing each the slow hash. */
export const createStableMaker = async relay => {
  const {db} = relay;
  const passwordHash = await hashPassword(PASSWORD);

  return snapshot => {
    const stable = addStable(db, `S${randomUUID().slice(-12)}`);
    const {stableId, serial} = stable;
    const users = {};
    for (const role of ROLES) {
      // A random id could hold the digits of a price that a test looks for.
      users[role] = {id: `${role}-${stableId}`, stableId, username: role, role};
      insertUser(db, {...users[role], passwordHash});
    }
    const stableDb = () => relay.stableDb(serial);
    if (snapshot) {
      publishSnapshot(stableDb(), snapshot);
    }
    return {
      ...stable,
      login: username => ({serial, username, password: PASSWORD}),
      session: role => ({
        serial,
        username: role,
        ...startSession(db, users[role]),
      }),
      db: stableDb,
      publish: book => publishSnapshot(stableDb(), book),
      applyAndPublish: () => applyAndPublish(stableDb()),
      /** Collects them, as the office would. */
      exports: after => collectAll(stableDb(), after),
      /** These two only look. */
      offered: () => listExports(stableDb()),
      received: list => listExports(stableDb()).flatMap(sent => sent[list]),
      /** Gives a function that puts the stable's data back as it is now. */
      backUp: () => copyInMemory(stableDb()),
    };
  };
};

/** The real relay, in memory unless given `dataDir`, with an inbox and fault switches. */
export const startStandIn = async ({
  dataDir,
  withMail = true,
  firstPauseMs,
  ...options
} = {}) => {
  const folder = dataDir ?? makeTempFolder();
  const mails = [];
  const smtpRefusals = new Map();
  const inbox = await startInbox({
    onMail: async (raw, {rcptTo}) => {
      const envelope = rcptTo.map(({address}) => address);
      mails.push({...(await simpleParser(raw)), raw: String(raw), envelope});
    },
    checkRecipient: address =>
      smtpRefusals.has(address)
        ? Object.assign(new Error('Mailbox unavailable'), {
            responseCode: smtpRefusals.get(address),
          })
        : undefined,
  });
  const relay = openRelay({
    dataDir: folder,
    inMemory: !dataDir,
    mail: withMail
      ? {smtpUrl: inbox.smtpUrl, from: 'notes@example.com', firstPauseMs}
      : undefined,
  });
  const app = buildServer(relay, {logLevel: 'silent', ...options});
  const faults = addFaultSwitches(app);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  if (relay.mail) {
    relay.mail.publicUrl = url;
  }

  return {
    ...faults,
    url,
    relay,
    mails,
    smtpRefusals,
    addStable: await createStableMaker(relay),
    heal: () => {
      faults.heal();
      mails.length = 0;
      smtpRefusals.clear();
    },
    close: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await relay.close();
      await inbox.close();
      if (!dataDir) {
        rmSync(folder, {recursive: true});
      }
    },
  };
};

/** One stand-in for a whole Jest file, healed before each test. */
export const shareStandIn = options => {
  const standIn = {};
  beforeAll(async () => Object.assign(standIn, await startStandIn(options)));
  beforeEach(() => standIn.heal());
  afterAll(() => standIn.close());
  return standIn;
};
