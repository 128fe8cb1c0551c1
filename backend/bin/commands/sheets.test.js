import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {runCli} from '../../testing/cli.js';
import {samplePath} from '../../testing/sheets.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

const folder = makeTempFolder();
afterAll(() => rmSync(folder, {recursive: true}));

test('load takes back what sheet prints, and says what stops it', async () => {
  const run = (...args) => runCli([...args, '--data', folder]);
  const load = (...args) => run('load', 'OAK1', 'horses', ...args);
  await run('stable', 'add', 'OAK1');
  const sample = samplePath('horses-windows.csv');
  expect((await load(sample, '--dry-run')).stdout).toMatch(
    /Not used: SILKS.\n.* Windows-1252. If “Côte” is wrong.*\nWould load: 3 new horses/,
  );
  expect(
    (await load(sample, '--column', 'BOX=none', '--column', 'Silks=location'))
      .stdout,
  ).toContain('Loaded: 3 new horses, 0 changed, 0 unchanged, 3 new owners.');

  const file = join(folder, 'horses.csv');
  const {stdout: sheet} = await run('sheet', 'OAK1', 'horses');
  expect(sheet).toContain('Amber Quay,Gold,');
  writeFileSync(file, sheet.replace('Larkfield Racing', 'Kestrel Stud'));
  expect(await load(file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--shares-from'),
  });
  expect((await load(file, '--shares-from', 'correction')).stdout).toContain(
    '1 changed, 2 unchanged',
  );
}, 60000);
