import fc from 'fast-check';

import {writeSheet} from './download.js';
import {LIST_NAMES} from './lists.js';
import {describeDoubts} from './wording.js';
import {latestRevision} from '../../../database/revisions.js';
import {addDeskStable, sharesOf} from '../../../testing/deskStable.js';
import {sheetsOf} from '../../../testing/sheets.js';
import {shareStandIn} from '../../../testing/standIn.js';
import {changeRecords} from '../changeRecords.js';

const relay = shareStandIn({withMail: false});
const emptyDesk = () => sheetsOf(relay.addStable().db());
let desk;
beforeEach(() => (desk = emptyDesk()));

const loadHorses = (rows, options) =>
  desk.load('horses', `Name,Dam,YOB,Box\n${rows}`, options);
const horseFaults = rows => desk.faults('horses', `Name,Dam,YOB,Box\n${rows}`);
const shareRows = shares =>
  `Name;Owner;Share\n${shares
    .map((share, at) => `Amber;O${at};${share}`)
    .join('\n')}`;

describe('shares', () => {
  test.each([
    [
      ['25', '75%'],
      [25, 75],
    ],
    [
      ['1/4', '¾'],
      [25, 75],
    ],
    [
      ['0,25', '0,75'],
      [25, 75],
    ],
    [
      ['0.5', '99.5'],
      [0.5, 99.5],
    ],
    [
      ['12 1/2%', '87½'],
      [12.5, 87.5],
    ],
    [
      ['33,333', '66,667'],
      [33.333, 66.667],
    ],
    [
      ['1/3', '1/3', '1/3'],
      [33.3334, 33.3333, 33.3333],
    ],
    [['1'], [100]],
    [[''], [100]],
  ])('%j are %j', async (shares, percents) => {
    await desk.load('horses', shareRows(shares));
    expect(Object.values(desk.horses()[0].shares)).toEqual(percents);
    expect(await desk.load('horses', shareRows(shares))).toMatchObject({
      unchanged: 1,
    });
  });

  test.each([
    [
      shareRows(['50', '40']),
      'Row 2, column “Share”: The shares of Amber total 90',
    ],
    [
      shareRows(['100', '']),
      'Row 3, column “Share”: The horse has several owners',
    ],
    [shareRows(['04-Jan', '75']), 'is a date'],
    [shareRows(['150', '-50']), '-50 is not from 0 to 100'],
    ['Name,Owner,Share\nA,Pat,50\nA,pat,50', 'in row 2 already'],
    ['Name,Owner,Share\nA,,100', 'needs an owner'],
    ['Name,Owner,Share\n,Pat,100', 'needs a name'],
  ])('%j is a problem, and nothing is stored', async (file, words) => {
    expect(await desk.faults('horses', file)).toContain(words);
    expect([...desk.horses(), ...desk.owners()]).toEqual([]);
  });

  test('a change is a sale on a day, or a correction', async () => {
    desk = sheetsOf(addDeskStable(relay).db());
    const file = share =>
      `Name,Owner,Share\nAmber Meridian,Larkfield Racing,${share}\n,Hollow Oak Stud,${
        100 - share
      }`;
    const faultsFrom = sharesFrom =>
      desk.faults('horses', file(50), {sharesFrom});
    expect(await faultsFrom()).toContain('Give the date');
    expect(await faultsFrom('2026-02-30')).toContain('a real one');
    expect(await faultsFrom('2999-01-01')).toContain('today or an earlier');
    expect(await faultsFrom('2026-12-01')).toContain('last sold on 2026-12-13');
    await desk.load('horses', file(60), {sharesFrom: 'correction'});
    await desk.load('horses', file(50), {sharesFrom: '2026-12-20'});
    expect(desk.horses()[0]).toMatchObject({
      ownerships: sharesOf({lark: 50, oak: 50}),
      earlierShares: [
        {until: '2026-12-12'},
        {until: '2026-12-19', ownerships: sharesOf({lark: 60, oak: 40})},
      ],
    });
  });

  test('a buyer typed over the seller in a download gets the share', async () => {
    await desk.load('horses', shareRows(['100']));
    const edited = String(writeSheet(desk.db, 'horses')).replace('O0', 'Buyer');
    await desk.load('horses', edited, {sharesFrom: 'correction'});
    expect(desk.horses()[0].shares).toEqual({Buyer: 100});
    expect(desk.owners()).toHaveLength(2);
  });
});

describe('matching', () => {
  test('a name is compared as in a search, and an empty cell changes nothing', async () => {
    await loadHorses('Zéphyr O’Mara,Belle,2021,1');
    expect(await loadHorses("ZEPHYR O'MARA,,2022,")).toMatchObject({
      added: 0,
      changed: 1,
    });
    expect(desk.horses()).toMatchObject([
      {name: 'Zéphyr O’Mara', dam: 'Belle', foalYear: 2022, location: '1'},
    ]);
  });

  test('dam and foal year tell namesakes apart, and otherwise it is a problem', async () => {
    await loadHorses('Star,Belle,2021,1');
    expect(await loadHorses('Star,Quay,2022,2')).toMatchObject({added: 1});
    expect(await loadHorses('Star,,2022,3')).toMatchObject({changed: 1});
    expect(await horseFaults('Star,,,4')).toContain(
      'any of several listed horses',
    );
    expect(await horseFaults('Moon,A,,\nMoon,B,,\nMoon,,,4')).toContain(
      'row 2 or of row 3',
    );
    expect(await horseFaults('Sun,,,1\nSun,,,2')).toContain(
      '“2” differs from “1” in row 2',
    );
  });

  test('a nameless foal is named after its dam until a row names it', async () => {
    const foals = ',Belle,2024,\n,Belle,2025,';
    expect(await horseFaults(',,2024,')).toContain(
      'needs a name, or else a dam',
    );
    await loadHorses(foals);
    await loadHorses('Zephyr,Belle (FR),2024,');
    await loadHorses(foals);
    expect(desk.horses()).toMatchObject([
      {name: 'ex Belle', foalYear: 2025},
      {name: 'Zephyr', foalYear: 2024},
    ]);
  });

  test('a download’s id renames, and its codes and phones survive Excel', async () => {
    await desk.load('owners', 'Name,Phone\nPat,01632960001');
    await desk.load(
      'owners',
      String(writeSheet(desk.db, 'owners')).replace('Pat,0', 'Patricia,'),
    );
    expect(desk.owners()).toMatchObject([
      {name: 'Patricia', phone: '01632960001'},
    ]);
    await desk.load('items', 'Code,Rate\n007,20\nDAY,60');
    await desk.load('items', 'Code,Rate\n7,21\nday,62');
    expect(desk.items()).toMatchObject([
      {code: '007', defaultRate: 21},
      {code: 'DAY', defaultRate: 62},
    ]);
  });

  test('a horse that returns loses its departure', async () => {
    await desk.load(
      'horses',
      'Name,Status,Arrived,Left\nA,departed,2025-01-01,2025-03-01',
    );
    expect(await desk.faults('horses', 'Name,Left\nA,2024-01-01')).toContain(
      'before it arrives',
    );
    await desk.load('horses', 'Name,Status,Arrived\nA,active,2025-06-01');
    expect(desk.horses()[0].leftOn).toBeUndefined();
  });
});

test('a balance keeps its time until it changes', async () => {
  changeRecords(desk.db, {
    owners: [{id: 'p', name: 'Pat', balance: 5.5, balanceAt: 1}],
  });
  await desk.load('owners', 'Name,Balance,Phone\nPat,5.50,1');
  expect(desk.owners()[0].balanceAt).toBe(1);
  await desk.load('owners', 'Name,Balance\nPat,0');
  expect(desk.owners()[0].balanceAt).toBeGreaterThan(1);
});

test('a formula stays text in a download, and comes back as itself in another stable', async () => {
  await desk.load('horses', 'Name,Owner\n=1+1,@Pat');
  const download = String(writeSheet(desk.db, 'horses'));
  expect(download).toContain(`"'=1+1"`);
  const other = emptyDesk();
  await other.load('horses', download);
  expect(other.horses()).toMatchObject([{name: '=1+1', shares: {'@Pat': 100}}]);
});

test('whatever an office left in the lists, their downloads change nothing', async () => {
  const text = fc.oneof(
    fc.constantFrom(
      'Unnamed',
      'Total',
      'Name',
      '-',
      '',
      null,
      'Horse',
      '#REF!',
      ' a\nb ',
      "'=1",
      '007',
      '1.0',
      'é;"',
      '---',
    ),
    fc.string(),
  );
  const number = fc.constantFrom(
    null,
    0,
    1,
    0.5,
    1.005,
    33.33,
    33.333333333,
    50,
    100,
    -1.25,
    1250,
  );
  const listOf = (key, fields) =>
    fc
      .array(fc.record(fields), {minLength: 1, maxLength: 4})
      .map(records =>
        records.map((record, at) => ({...record, [key]: `k${at}`})),
      );
  const lists = fc.record({
    horses: listOf('id', {
      name: text,
      dam: text,
      sex: text,
      status: text,
      foalYear: fc.constantFrom(null, 2020, 1066),
      ownerships: fc.array(
        fc.record({
          ownerId: fc.constantFrom('k0', 'k1', 'gone'),
          sharePercent: number,
        }),
        {maxLength: 3},
      ),
    }),
    owners: listOf('id', {
      name: text,
      phone: text,
      email: text,
      noteEmails: fc.array(text, {maxLength: 2}),
      address2: text,
      balance: number,
    }),
    chargeItems: listOf('code', {
      description: text,
      defaultRate: number,
      accountCode: text,
    }),
  });
  await fc.assert(
    fc.asyncProperty(lists, async records => {
      const {db, load} = emptyDesk();
      changeRecords(db, records);
      const before = latestRevision(db);
      for (const list of LIST_NAMES) {
        await load(list, writeSheet(db, list));
      }
      expect(latestRevision(db)).toEqual(before);
    }),
    {seed: 14, numRuns: 60},
  );
});

test.each(LIST_NAMES)('the download of no %s loads back', async list => {
  expect(await desk.load(list, writeSheet(desk.db, list))).toMatchObject({
    added: 0,
  });
});

test('a file that is checked again meets the lists as they are then', async () => {
  const check = async () =>
    (await desk.attempt('horses', 'Name,Box\nAmber,2', {isDryRun: true}))
      .counts;
  expect(await check()).toMatchObject({added: 1, changed: 0});
  changeRecords(desk.db, {
    horses: [{id: 'amber', name: 'Amber', status: 'active'}],
  });
  expect(await check()).toMatchObject({added: 0, changed: 1});
});

test('50/50 is not taken for a whole share', async () => {
  expect(
    await desk.faults('horses', 'Name,Owner,Share\nStar,Ann & Bob,50/50'),
  ).toContain('“50/50” looks like the shares of several owners.');
});

test('owners that a horses sheet adds to a list are named', async () => {
  const check = async owner =>
    (
      await desk.attempt('horses', `Name,Owner\nStar,${owner}`, {
        isDryRun: true,
      })
    ).unlistedOwners;
  expect(await check('Friday Club')).toEqual([]);
  await desk.load('owners', 'Name\nThe Friday Club');
  expect(await check('the friday club')).toEqual([]);
  expect(await check('Friday Club')).toEqual(['Friday Club']);
});

test('a price list without codes reprices the items of its descriptions', async () => {
  await desk.load('items', 'Code,Description,Rate\nT,Training fee,55');
  const list = 'Service,Price\ntraining fee,£58\nGallops,£4.50';
  expect(await desk.load('items', list)).toMatchObject({added: 1, changed: 1});
  expect(desk.items()).toMatchObject([
    {code: 'Gallops', description: 'Gallops', defaultRate: 4.5},
    {code: 'T', defaultRate: 58},
  ]);
  expect(await desk.load('items', list)).toMatchObject({unchanged: 2});
});

test('a check says when horses will be named after their dams', async () => {
  const outcome = await desk.attempt('horses', 'Cheval,Dam\nStar,Quay', {
    isDryRun: true,
  });
  expect(describeDoubts('horses', outcome)).toEqual([
    expect.stringContaining('No column is matched to Name'),
  ]);
});

test('columns that cannot be matched are shown with their first rows', async () => {
  const {review} = await desk.attempt('owners', 'Wer,Wo\nAnn,Köln');
  expect(review.rows).toMatchObject([
    {number: 2, cells: [{text: 'Ann'}, {text: 'Köln'}]},
  ]);
});
