import {
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {dirname, join} from 'node:path';

import {unzipSync} from 'fflate';

import {reverseCharges} from './charges';
import {saveHorse} from './horses';
import {sendQueuedNotes} from './noteQueue';
import {resumeSession, signIn} from './signIn';
import {writeRunFiles} from '../../../backend/services/desk/files/runFiles';
import {previewRun} from '../../../backend/services/desk/preview';
import {firstOffice} from '../../../backend/testing/firstOffice';
import {call} from '../../../backend/testing/http';
import {smallStable} from '../../../backend/testing/smallStable';
import {PASSWORD, startStandIn} from '../../../backend/testing/standIn';
import {makeTempFolder} from '../../../backend/testing/tempFolder';
import {readCopy} from '../../testing/copies';
import {createTestPhone} from '../../testing/testPhone';

const FIXTURES = 'mobile/testing/fixtures';
const RELEASES = readdirSync(FIXTURES).flatMap(
  name => /^stable-(.+)\.zip$/.exec(name)?.[1] ?? [],
);
const loginOf = username => ({serial: 'OAK1', username, password: PASSWORD});

let folder;
let standIn;
let phone;

/** Today's relay and app on what a release stored, an hour later. */
const upgradeFrom = async release => {
  folder = makeTempFolder();
  const archive = unzipSync(readFileSync(`${FIXTURES}/stable-${release}.zip`));
  for (const [name, bytes] of Object.entries(archive)) {
    mkdirSync(dirname(join(folder, name)), {recursive: true});
    writeFileSync(join(folder, name), bytes);
  }
  const held = JSON.parse(readFileSync(join(folder, 'held.json')));
  const realNow = Date.now;
  const shift = held.storedAt + 60 * 60 * 1000 - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);

  standIn = await startStandIn({dataDir: join(folder, 'relay')});
  phone = createTestPhone(standIn.url, {file: join(folder, 'phone.sqlite')});
  await phone.keychain.write(held.keychain);
  for (const [name, base64] of Object.entries(held.files)) {
    await phone.runtime.files.keepFile(
      new Blob([Buffer.from(base64, 'base64')]),
      name,
    );
  }
  await resumeSession(phone.runtime);
  return {
    ...held,
    office: firstOffice(standIn.url, held.officeKey, smallStable()),
  };
};

afterEach(async () => {
  jest.restoreAllMocks();
  phone.sqlite.close();
  await standIn.close();
  rmSync(folder, {recursive: true});
});

const firstImport = async () => {
  const fresh = createTestPhone(standIn.url);
  await signIn(fresh.runtime, loginOf('admin'));
  await fresh.import();
  return readCopy(fresh, {hasPrices: true});
};

const newCharges = ({book}) =>
  book.charges.slice(1).map(({description, amount}) => [description, amount]);

test.each(RELEASES)(
  'a stable that %s left in mid-work goes on, and loses and doubles nothing',
  async release => {
    const {office} = await upgradeFrom(release);
    await sendQueuedNotes(phone.runtime);
    expect(standIn.mails).toMatchObject([
      {
        subject: expect.stringContaining('Queued'),
        envelope: ['oak@example.com'],
        attachments: [{contentType: 'image/jpeg'}],
      },
    ]);

    await phone.export();
    expect(await phone.pending()).toBe(0);
    await office.takeTurn();
    expect(newCharges(office)).toEqual([
      ['Exported', 20],
      ['Sealed', 40],
      ['Pending', 136.5],
    ]);
    expect(office.notes.map(({subject}) => subject)).toEqual([
      'Mailed',
      'Queued',
    ]);
    expect(office.book.horses[0].location).toBe('Paddock');

    await phone.import();
    expect(readCopy(phone, {hasPrices: true})).toEqual(await firstImport());
  },
);

test.each(RELEASES.filter(release => release !== '1.0.0'))(
  'the desk of %s keeps its run and what waits',
  async release => {
    const {desk} = await upgradeFrom(release);
    const db = standIn.relay.stableDb(desk.serial);
    const [{bytes}] = await writeRunFiles(db, {number: 1, format: 'xero'});
    expect(String(bytes)).toBe(desk.xero);
    expect(previewRun(db, {through: '2026-12-31'})).toMatchObject({
      firstInvoice: 'HT-0003',
      total: 20,
    });
  },
);

test('the packages of 1.0.0 phones reach the office', async () => {
  const {office, packages} = await upgradeFrom('1.0.0');
  for (const [username, body] of Object.entries(packages)) {
    const {token} = (
      await call(standIn.url, 'POST /auth/login', {body: loginOf(username)})
    ).json;
    const {json} = await call(standIn.url, 'POST /export', {token, body});
    expect(json).toMatchObject({
      accepted: {horses: 2, owners: 1, charges: 1, notes: 1},
    });
  }
  await office.takeTurn();
  expect(newCharges(office).slice(2)).toEqual([
    ['By admin', 136.5],
    ['By staff', 60],
  ]);
  expect(office.book.horses.slice(1)).toMatchObject([
    {id: 'bold', location: 'Barn C', colour: 'Grey'},
    {id: 'desert'},
    {name: 'Horse of admin'},
    {name: 'Horse of staff'},
  ]);
});

test('an office written for 1.0.0 takes periods, reversals and sales, and erases none of them', async () => {
  const {office} = await upgradeFrom('1.0.0');
  await phone.export();
  await phone.import();
  await phone.addCharge({
    itemCode: 'DAY',
    fromDate: '2027-01-01',
    date: '2027-01-04',
    quantity: 4,
    description: 'Period',
  });
  await reverseCharges(phone.runtime, ['december']);
  await saveHorse(phone.runtime, {
    id: 'amber',
    soldOn: '2027-01-03',
    changes: {
      arrivedOn: '2026-11-01',
      ownerships: [{ownerId: 'oak', sharePercent: 100}],
    },
  });
  await phone.export();
  await office.takeTurn();
  expect(
    newCharges(office)
      .slice(3)
      .map(([, amount]) => amount),
  ).toEqual([309, -772.5]);

  const {horses, charges} = await firstImport();
  expect(horses.find(({id}) => id === 'amber')).toMatchObject({
    arrivedOn: '2026-11-01',
    earlierShares: [{until: '2027-01-02'}],
    ownerships: [{ownerId: 'oak', sharePercent: 100}],
  });
  expect(charges).toEqual(
    expect.arrayContaining([
      expect.objectContaining({fromDate: '2027-01-01', amount: 309}),
      expect.objectContaining({reverses: 'december', amount: -772.5}),
    ]),
  );
});
