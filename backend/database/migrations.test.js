import {rmSync} from 'node:fs';
import {join} from 'node:path';

import {listMediaFileNames} from './media.js';
import {listMailedNotes} from './notes.js';
import {findLastRate} from './records.js';
import {publishSnapshot} from '../services/publish.js';
import {receiveExport} from '../services/receiveExport.js';
import {openRelay} from '../services/relay.js';
import {authenticateUser, logIn} from '../services/sessions.js';
import {buildSnapshot} from '../services/snapshot.js';
import {packageOf} from '../testing/http.js';
import {listExports} from '../testing/offeredExports.js';
import {smallStable} from '../testing/smallStable.js';
import {PASSWORD} from '../testing/standIn.js';
import {unpackFixture} from '../testing/storedFixture.js';
import {makeTempFolder} from '../testing/tempFolder.js';

let dataDir;
const unpackRelease = () =>
  unpackFixture(
    'backend/testing/fixtures/relay-1.0.0.sqlite.gz',
    join(dataDir, 'relay.sqlite'),
  );
beforeEach(() => {
  dataDir = makeTempFolder();
  unpackRelease();
});
afterEach(() => rmSync(dataDir, {recursive: true}));

test('a 1.0.0 database opens whole', async () => {
  const {db, stableDb, close} = openRelay({dataDir});
  const {token} = await logIn(db, {
    serial: 'OAK1',
    username: 'admin',
    password: PASSWORD,
  });
  const user = authenticateUser(db, token);

  const records = stableDb('OAK1');
  const [exported] = listExports(records);
  expect(exported).toMatchObject({
    horses: [{id: 'amber', previous: {location: 'Barn A'}}],
    charges: [{amount: 5}],
    notes: [{id: 'sent'}],
  });
  const expected = smallStable({horseBirthday: '01-01'});
  expected.horses[0].location = 'Paddock';
  expected.charges.push(...exported.charges);
  expect(JSON.parse(buildSnapshot(records, user))).toEqual({
    office: 'program',
    letterhead: {name: '', replyTo: '', signature: ''},
    ...expected,
    version: expect.any(String),
  });

  expect(
    receiveExport(records, user, {packageId: exported.packageId}).accepted
      .charges,
  ).toBe(1);
  expect(
    receiveExport(records, user, packageOf({charges: exported.charges}))
      .accepted.charges,
  ).toBe(0);
  expect(findLastRate(records, 'DAY')).toBe(77.25);
  expect(listMediaFileNames(db)).toHaveLength(1);
  close();
});

test('what was exported before the upgrade counts as collected, and its data as unchanged', () => {
  const {stableDb, close} = openRelay({dataDir});
  const db = stableDb('OAK1');
  const versionNow = () =>
    JSON.parse(buildSnapshot(db, {role: 'admin'})).version;
  const before = versionNow();
  publishSnapshot(db, smallStable({appliedThrough: 0}));
  expect(versionNow()).toBe(before);
  const [{sequence}] = listExports(db);
  expect(() =>
    publishSnapshot(db, smallStable({appliedThrough: sequence})),
  ).not.toThrow();
  close();
});

test('an upgrade that was cut short starts again', () => {
  openRelay({dataDir}).close();
  unpackRelease();
  const {stableDb, close} = openRelay({dataDir});
  expect(listExports(stableDb('OAK1'))).toHaveLength(1);
  close();
});

test('a database from a later release is refused', () => {
  const {db, close} = openRelay({dataDir});
  db.run('PRAGMA user_version = 999');
  close();
  expect(() => openRelay({dataDir})).toThrow('newer relay');
});

test('a note that 1.0.0 mailed is listed with its words', () => {
  const {db, close} = openRelay({dataDir});
  const notes = listMailedNotes(db, 1, {offset: 0, limit: 10});
  close();
  expect(notes).toMatchObject([
    {
      subject: 'Worked well',
      horseName: 'Amber Meridian',
      body: 'Five furlongs.',
      mails: [{address: 'ann@example.com', state: 'delivered'}],
      sentBy: null,
    },
  ]);
});
