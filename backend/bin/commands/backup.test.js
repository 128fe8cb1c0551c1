import fs from 'node:fs';
import {join} from 'node:path';

import {insertMedia} from '../../database/media.js';
import {addStable} from '../../services/accounts.js';
import {backUpRelay} from '../../services/backup.js';
import {openRelay} from '../../services/relay.js';
import {runCli} from '../../testing/cli.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

let folder;
let relay;
const inFolder = (...names) => join(folder, ...names);
const namesIn = (...names) => fs.readdirSync(inFolder(...names));
const backUp = () =>
  runCli(['backup', inFolder('copy'), '--data', inFolder('data')]);

beforeEach(() => {
  folder = makeTempFolder();
  relay = openRelay({dataDir: inFolder('data')});
  const {stableId} = addStable(relay.db, 'OAK1');
  for (const id of ['a', 'b']) {
    const file = {fileName: `${id}.jpg`, mimeType: 'image/jpeg', bytes: 1};
    insertMedia(relay.db, {...file, id, stableId, uploadedAt: null});
    fs.writeFileSync(inFolder('data/media', file.fileName), id);
  }
});
afterEach(async () => {
  await relay.close();
  fs.rmSync(folder, {recursive: true});
});

test('a backup names a missing file and goes on', async () => {
  fs.rmSync(inFolder('data/media/a.jpg'));
  expect(await backUp()).toEqual({
    code: 0,
    stderr: `warning: ${inFolder('data/media/a.jpg')} is missing.\n`,
    stdout: expect.stringContaining('without the missing media'),
  });
  expect(namesIn()).toEqual(['copy', 'data']);
  expect(namesIn('copy')).toEqual(['media', 'relay.sqlite', 'stables']);
  expect(namesIn('copy/media')).toEqual(['b.jpg']);
});

test('one that fails leaves nothing', async () => {
  fs.rmSync(inFolder('data/media/b.jpg'));
  fs.mkdirSync(inFolder('data/media/b.jpg'));
  expect(await backUp()).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: No backup was made: .*b\.jpg/),
  });
  expect(namesIn()).toEqual(['data']);
});

test.each([
  ['a new folder', () => {}, /^copy\.unfinished-/],
  ['an empty folder', () => fs.mkdirSync(inFolder('copy')), /^copy$/],
])('one that is killed in %s cannot be used', async (_, prepare, name) => {
  prepare();
  let workDir;
  // What a kill would leave at this moment.
  const stableDb = serial => {
    [workDir] = namesIn();
    fs.cpSync(inFolder(workDir), inFolder('killed'), {recursive: true});
    return relay.stableDb(serial);
  };
  backUpRelay({...relay, stableDb}, inFolder('copy'));
  expect(workDir).toMatch(name);
  expect(namesIn('killed')).toContain('UNFINISHED-BACKUP.txt');
  expect(namesIn('copy')).toEqual(['media', 'relay.sqlite', 'stables']);

  for (const command of ['serve --port 0', 'stable add A1', 'stable list']) {
    const args = [...command.split(' '), '--data', inFolder('killed')];
    expect(await runCli(args)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('is a backup that was never finished'),
    });
  }
});
