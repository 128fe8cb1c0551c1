import {readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';

import {utcToday} from '../../../contract/days.js';
import {openDatabase} from '../../database/connection.js';
import {listRuns} from '../../database/runs.js';
import {stableFile} from '../../database/stableFiles.js';
import {STABLE_MIGRATIONS} from '../../database/stableMigrations.js';
import {listWaiting} from '../../database/waiting.js';
import {holdInvoicing} from '../../services/backup.js';
import {makeDataFolder} from '../../services/dataFolder.js';
import {changeRecords} from '../../services/desk/changeRecords.js';
import {readRun} from '../../services/desk/runs.js';
import {changeSettings} from '../../services/desk/settings.js';
import {openRelay} from '../../services/relay.js';
import {runCli, startCli} from '../../testing/cli.js';
import {addDeskStable, sharesOf} from '../../testing/deskStable.js';
import {signInAtDesk, visitDesk} from '../../testing/deskVisitor.js';
import {chargeOf} from '../../testing/http.js';
import {smallStable} from '../../testing/smallStable.js';
import {createStableMaker, shareStandIn} from '../../testing/standIn.js';
import {makeTempFolder} from '../../testing/tempFolder.js';

const relay = shareStandIn();
const through = '2026-12-31';
const PREVIEW = `/desk/invoices?through=${through}`;
const RUN = '/desk/invoices/runs/1';

const formOf = ({html}) => ({
  through,
  fingerprint: /name="fingerprint" value="(\w+)"/.exec(html)[1],
});
const create = async visitor =>
  visitor.post('/desk/invoices/runs', formOf(await visitor.get(PREVIEW)));

describe('at the desk', () => {
  let stable;
  let desk;
  beforeEach(async () => {
    stable = addDeskStable(relay);
    desk = await signInAtDesk(relay.url, stable.login('admin'));
  });

  test('Overview leads to this month’s charges when no earlier one waits', async () => {
    stable.charge({date: utcToday()});
    const {html} = await desk.get('/desk');
    expect(html).toContain(`${utcToday()}">Invoice the owners`);
    stable.charge({date: '2025-01-01'});
    expect((await desk.get('/desk')).html).toContain(
      'invoices">Invoice the owners',
    );
  });

  test('two clicks make one run, and a stale preview none', async () => {
    stable.charge();
    const stale = formOf(await desk.get(PREVIEW));
    stable.charge({horseId: 'bold'});
    const again = await desk.post('/desk/invoices/runs', stale);
    expect(again.words).toMatch(/Nothing was created.* 40\.00 before tax/);
    expect((await desk.post('/desk/invoices/runs', {through})).words).toContain(
      'Nothing was created',
    );
    const answers = await Promise.all(
      [1, 2].map(() => desk.post('/desk/invoices/runs', formOf(again))),
    );
    expect(answers.map(({path}) => path)).toEqual([RUN, RUN]);
    expect(listRuns(stable.db())).toMatchObject([
      {total: 40, createdBy: 'admin'},
    ]);
  });

  test('no other stable, and nobody signed out, reaches a run', async () => {
    const chargeId = stable.charge();
    await create(desk);
    const other = await signInAtDesk(
      relay.url,
      addDeskStable(relay).login('admin'),
    );
    for (const path of [
      '',
      '/print',
      '/invoice',
      '/withdraw',
      '/files/csv',
      '/files/xero',
    ]) {
      expect((await desk.get(RUN + path)).status).toBe(200);
      expect((await other.get(RUN + path)).status).toBe(404);
      expect((await visitDesk(relay.url).get(RUN + path)).path).toBe(
        '/desk/sign-in',
      );
    }
    expect((await other.post(`${RUN}/withdraw`, {})).status).toBe(404);
    expect(
      (await other.post('/desk/invoices/reverse', {through, chargeId})).status,
    ).toBe(404);
    expect(readRun(stable.db(), 1).total).toBe(20);
  });

  test('names stay text, and each page of a long run has its own owners', async () => {
    const ids = Array.from({length: 101}, (_, index) => `n${100 + index}`);
    changeRecords(stable.db(), {
      owners: ids.map(id => ({id, name: `<b>${id}`})),
      horses: ids.map(id => ({
        id,
        name: '<b>',
        ownerships: sharesOf({[id]: 100}),
      })),
    });
    stable.send({
      charges: ids.map(horseId => chargeOf({horseId, date: through})),
    });
    const pages = [
      await desk.get(`${PREVIEW}&page=2`),
      await desk.get(`/desk/invoices/draft?through=${through}&owner=n200`),
    ];
    await create(desk);
    for (const path of ['?page=2', '/print?page=2', '/invoice?page=101']) {
      pages.push(await desk.get(RUN + path));
    }
    for (const {html, words} of pages) {
      expect(html).not.toContain('<b>');
      expect(words).toMatch(/<b>n200 .* 40\.00/);
      expect(words).not.toContain('n199');
    }
  });

  test.each([
    ['?through=2026-02-30', 422, 'must be a real date'],
    ['/check', 422, 'must be a real date'],
    [`/draft?through=${through}&owner=nobody`, 404, 'nothing to be invoiced'],
    ['/runs/one', 404, 'no run with that number'],
    ['/runs/1/files/constructor', 404, 'no such kind of file'],
  ])('%s is refused in words', async (path, status, words) => {
    expect(await desk.get(`/desk/invoices${path}`)).toMatchObject({
      status,
      words: expect.stringContaining(words),
    });
  });

  test('after a restore, a mistake in the form keeps what was typed', async () => {
    stable.charge();
    holdInvoicing(stable.db(), '2027-01-01T00:00:00Z');
    const {path} = await desk.get(PREVIEW);
    const refused = await desk.post(path, {
      nextNumber: '77',
      through0: through,
      createdAt0: '',
    });
    expect(refused.words).toContain('The run’s time must be');
    expect(refused.html).toMatch(/value="77"[^]*value="2026-12-31"/);
    await desk.post(path, {nextNumber: '77', through0: '', createdAt0: ''});
    expect((await create(desk)).words).toContain('HT-0077 to HT-0078');
  });
});

test('a program’s stable is told where to take over, and cannot create a run', async () => {
  const desk = await signInAtDesk(
    relay.url,
    relay.addStable(smallStable()).login('admin'),
  );
  expect((await desk.get(PREVIEW)).html).toContain(
    'href="/desk/stable#office"',
  );
  expect((await desk.post('/desk/invoices/runs', {through})).status).toBe(409);
});

test('a relay killed in the middle of a run leaves it whole or absent, and the command writes the page’s bytes', async () => {
  const dataDir = makeTempFolder();
  const stored = openRelay({dataDir});
  const stable = addDeskStable({addStable: await createStableMaker(stored)});
  const db = stable.db();
  changeSettings(db, {dates: 'dmy'});
  stable.send({
    charges: Array.from({length: 2000}, (_, index) =>
      chargeOf({itemCode: `I${index}`, date: through, rate: 1}),
    ),
  });
  const watcher = openDatabase(
    stableFile(makeDataFolder(dataDir).stablesDir, stable.serial),
    STABLE_MIGRATIONS,
    {waitMs: 0},
  );
  const isBeingWritten = () => {
    try {
      return watcher.write(() => false);
    } catch (error) {
      return error.code === 'SQLITE_BUSY';
    }
  };
  let server = await startCli(['serve', '--data', dataDir]);
  try {
    let desk = await signInAtDesk(server.url, stable.login('admin'));
    const form = formOf(await desk.get(PREVIEW));
    const creating = desk.post('/desk/invoices/runs', form).catch(() => {});
    while (!isBeingWritten() && listRuns(db).length === 0) {
      await nextTurn();
    }
    await server.stop('SIGKILL');
    await creating;
    const {postings} = db.get('SELECT count(*) AS postings FROM postings');
    expect([
      [0, 0, 2000],
      [1, 2000, 0],
    ]).toContainEqual([listRuns(db).length, postings, listWaiting(db).length]);

    server = await startCli(['serve', '--data', dataDir]);
    desk = await signInAtDesk(server.url, stable.login('admin'));
    expect((await desk.post('/desk/invoices/runs', form)).words).toMatch(
      /Run 1 · HT-0001 to HT-0002.* 4,000\.00 before tax/,
    );
    const out = join(dataDir, 'out');
    const {stdout} = await runCli(
      [
        'invoices',
        'write',
        stable.serial,
        '1',
        '--format',
        'xlsx',
        '--out',
        out,
        '--data',
        dataDir,
      ],
      {env: {TZ: 'Pacific/Auckland'}},
    );
    expect(stdout).toBe(`${join(out, 'run-1.xlsx')}\n`);
    expect(
      readFileSync(stdout.trim()).equals(
        (await desk.get(`${RUN}/files/xlsx`)).bytes,
      ),
    ).toBe(true);
  } finally {
    await server.stop();
    watcher.close();
    stored.close();
    rmSync(dataDir, {recursive: true});
  }
}, 60000);
