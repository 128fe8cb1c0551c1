import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {runCli} from '../../testing/cli.js';
import {chargeOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

const folder = makeTempFolder();
afterAll(() => rmSync(folder, {recursive: true}));

const run = line => runCli([...line.split(' '), '--data', folder]);

test('a stable is taken over, and a month is checked, invoiced and listed', async () => {
  const file = join(folder, 'snapshot.json');
  const charge = horseId =>
    chargeOf({horseId, date: '2026-12-09', rate: 20, amount: 40});
  writeFileSync(
    file,
    JSON.stringify({
      ...smallStable(),
      horses: [
        {id: 'star', name: 'Star'},
        {id: 'moon', name: 'Moon'},
      ],
      owners: [{id: 'ann', name: 'Ann'}],
      ownerships: [{horseId: 'star', ownerId: 'ann', sharePercent: 100}],
      charges: ['star', 'star', 'moon'].map(charge),
      appliedThrough: 0,
    }),
  );
  await run('stable add OAK1');
  await runCli(['publish', 'OAK1', file, '--data', folder]);
  expect((await run('stable set OAK1 --office desk')).stderr).toContain(
    '--invoiced-through',
  );
  await run('stable set OAK1 --office desk --invoiced-through 2026-11-30');

  const create = 'invoices create OAK1 --through 2026-12-31';
  expect((await run(`${create} --dry-run`)).stdout.trim().split('\n')).toEqual([
    'HT-0001  Ann: 80.00',
    expect.stringMatching(/^Held back: Moon, .*9 Dec 2026. Moon has no owner./),
    expect.stringMatching(/^Likely double: Star, /),
    expect.stringMatching(/^2 charges have no tax type/),
    'Would create HT-0001, for 80.00.',
  ]);
  expect((await run(create)).stdout).toMatch(/Likely double[^]*\n1\n$/);
  expect((await run('invoices list OAK1')).stdout).toBe(
    'Run 1, up to 2026-12-31: HT-0001, for 80.00\n',
  );
}, 60000);
