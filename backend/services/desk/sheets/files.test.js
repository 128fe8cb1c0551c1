import {strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';

import {sampleSheet, sheetsOf} from '../../../testing/sheets.js';
import {shareStandIn} from '../../../testing/standIn.js';

const relay = shareStandIn({withMail: false});
let desk;
beforeEach(() => (desk = sheetsOf(relay.addStable().db())));

const CLEAN = String(sampleSheet('horses.csv'));
const HORSES = [
  [
    'Amber Meridian',
    2024,
    'filly',
    'Bay',
    'Northern Tally',
    'Amber Quay',
    'Barn A, box 1',
    'active',
    {'Larkfield Racing': 75, 'Côte-Verte Farm': 25},
  ],
  [
    'Bold O’Mara (IRE)',
    2022,
    'gelding',
    'Grey',
    'Iron Ledger',
    'Mara’s Song',
    'Barn B, box 4',
    'active',
    {'Hollow Oak Racing': 100},
  ],
  [
    'Zéphyr du Val (FR)',
    2021,
    'colt',
    'Chestnut',
    'Vent Debout',
    'Belle du Val',
    'Barn B, box 5',
    'retired',
    {'Côte-Verte Farm': 87.5, 'Hollow Oak Racing': 12.5},
  ],
];
const FIELDS = 'name foalYear sex colour sire dam location status shares'.split(
  ' ',
);
const separatedBy = separator => CLEAN.replace(/,(?! )/g, separator);

test.each([
  ['clean CSV', CLEAN],
  ['Windows CSV', sampleSheet('horses-windows.csv')],
  ['XLSX', sampleSheet('horses.xlsx')],
  ['UTF-16 with tabs', iconv.encode(separatedBy('\t'), 'utf16')],
  ['bars and old Mac line ends', separatedBy('|').replace(/\r?\n/g, '\r')],
  ['a separator line', `sep=;\n${separatedBy(';')}`],
  ['loose accents', CLEAN.normalize('NFD')],
  [
    'a title, a rule and a total',
    `Our horses\n\n${CLEAN}-----\nTotal,,,,,,,,,300\n`,
  ],
  ['repeated headings', CLEAN.replace('Bold', `${CLEAN.split('\n')[0]}\nBold`)],
])(
  '%s gives the three horses, and changes nothing the second time',
  async (_, file) => {
    expect(await desk.load('horses', file)).toMatchObject({
      added: 3,
      newOwners: 3,
    });
    expect(
      desk.horses().map(horse => FIELDS.map(field => horse[field])),
    ).toEqual(HORSES);
    expect(await desk.load('horses', file)).toMatchObject({
      unchanged: 3,
      newOwners: 0,
    });
  },
);

test('one accent in English prose, or far into a file, is read rightly', async () => {
  await desk.load(
    'items',
    'Code,Description\nT,Training and the stabling of the horse for the day\nX,Transport to the station and the café',
  );
  expect(desk.items()[1].description).toMatch(/café$/);
  const plain = Array.from(
    {length: 3000},
    (_, index) => `Owner number ${index}\n`,
  );
  await desk.load(
    'owners',
    iconv.encode(`Name\n${plain.join('')}Côte, O’Mara`, 'cp1252'),
  );
  expect(desk.owners()[0].name).toBe('Côte, O’Mara');
});

test.each([
  ['Peña', 'Peña'],
  ['Åsa Sørensen', 'Åsa'],
  ['Crème Brûlée', 'Crème'],
  ['Bel Œil', 'Œil'],
  ['Niccolò', 'Niccolò'],
])(
  '%s in Windows-1252 is read rightly, with a word to check',
  async (name, word) => {
    const {guess} = await desk.attempt(
      'owners',
      iconv.encode(`Name\r\n${name}`, 'cp1252'),
    );
    expect(desk.owners()[0].name).toBe(name);
    expect(guess).toEqual({encoding: 'Windows-1252', word});
  },
);

test('Xero’s contacts', async () => {
  await desk.load('owners', sampleSheet('owners-xero.csv'));
  expect(desk.owners()).toMatchObject([
    {
      name: 'Côte-Verte Farm',
      phone: '+44 7700 900002',
      email: 'farm@example.org',
      noteEmails: ['farm@example.org'],
      address1: '2 rue du Val',
      address2: 'Chantilly, 60500',
    },
    {name: 'Hollow Oak Racing'},
    {
      name: 'Larkfield Racing',
      phone: '01632 960001',
      email: 'lark@example.com',
      noteEmails: ['lark@example.com', 'accounts@example.com'],
      address2: 'Newmarket, CB8 0AA',
    },
  ]);
});

test.each(['items-xero.csv', 'items-quickbooks.csv'])(
  '%s gives sales prices',
  async name => {
    await desk.load('items', sampleSheet(name));
    expect(desk.items()).toMatchObject([
      {code: '007', description: 'Wormer', defaultRate: 20},
      {code: 'FLY', description: 'Air transport', defaultRate: 1250},
      {code: 'TRAIN', description: 'Training day', defaultRate: 62},
    ]);
  },
);

const workbookWith = change => {
  const parts = unzipSync(sampleSheet('horses.xlsx'));
  const name = 'xl/worksheets/sheet2.xml';
  return zipSync(
    {...parts, [name]: strToU8(change(String(Buffer.from(parts[name]))))},
    {level: 1},
  );
};
const FAR_CELL =
  '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';

test.each([
  ['empty', () => ''],
  ['empty', () => ' \r\n,,\r\n'],
  ['no rows', () => 'Name,Dam\n'],
  ['PDF', () => '%PDF-1.7'],
  ['old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['not an XLSX or CSV', () => '<html><table><tr><td>Name'],
  [
    'not an XLSX or CSV',
    () => Buffer.from('ffd8ffe000104a46494600010a', 'hex'),
  ],
  ['not an XLSX or CSV', () => zipSync({'a.txt': strToU8('Name')})],
  ['damaged', () => sampleSheet('horses.xlsx').subarray(0, 3000)],
  ['over 10 MB', () => Buffer.alloc(10 * 2 ** 20 + 1, 'a')],
  ['over 20,000 rows', () => `Name\n${'A\n'.repeat(20001)}`],
  ['over 250 columns', () => `Name,Dam\nA${',x'.repeat(250)}`],
  ['Row 2: a cell has over', () => `Name\n${'A'.repeat(40000)}`],
  [
    'Row 2: a cell starts with a quotation',
    () => 'Name,Dam\n"Amber,Quay\nBold,Song',
  ],
  [
    'unpacks to over 50 MB',
    () => workbookWith(xml => xml + ' '.repeat(51 * 2 ** 20)),
  ],
  [
    'far outside',
    () => workbookWith(xml => xml.replace('</sheetData>', FAR_CELL)),
  ],
])('refused: %s (%#)', async (words, makeFile) => {
  await expect(desk.load('horses', makeFile())).rejects.toThrow(words);
  expect(desk.horses()).toEqual([]);
});

test.each([
  ['A6', '#REF!', 'Row 6, column “Horse name”: #REF! is a spreadsheet’s error'],
  ['B6', '#SPILL!', '#SPILL! is a spreadsheet’s error'],
])(
  'a formula’s error in cell %s of a workbook is a problem',
  async (place, error, words) => {
    const file = workbookWith(xml =>
      xml.replace(
        new RegExp(`<c r="${place}".*?</c>`),
        `<c r="${place}" t="e"><f>Z1</f><v>${error}</v></c>`,
      ),
    );
    expect(await desk.faults('horses', file)).toContain(words);
    expect(desk.horses()).toEqual([]);
  },
);

test('text that looks like an error cell’s markup stays as it is', async () => {
  const file = workbookWith(xml =>
    xml.replace(
      /<c r="A6".*?<\/c>/,
      '<c r="A6" t="inlineStr"><is><t>A t="e"</t></is></c>',
    ),
  );
  await desk.load('horses', file);
  expect(desk.horses()[0].name).toBe('A t="e"');
});

describe('columns', () => {
  test('are matched by hand, by heading or letter', async () => {
    const file = 'Écurie\nCheval;Mère;Box\nZéphyr;Belle;4';
    expect(await desk.faults('horses', file)).toContain(
      'No column is matched to Name',
    );
    const columns = [
      {heading: 'cheval', field: 'Name'},
      {heading: 'B', field: 'dam'},
      {heading: 'Box', field: 'none'},
    ];
    await desk.load('horses', file, {columns});
    expect(desk.horses()).toMatchObject([{name: 'Zéphyr', dam: 'Belle'}]);
    expect(desk.horses()[0].location).toBeUndefined();
  });

  test.each([
    [
      'horses',
      'Name,Owner,Owner\nA,B,C',
      'Columns B and C could both be Owner',
    ],
    [
      'horses',
      'Name,Owner 1,Share 1,Owner 2,Share 2\nA,B,50,C,50',
      'a row of its own',
    ],
    ['horses', 'Name,Phone,Email,Address\nPat,1,,', 'headings of owners'],
    ['items', 'Code,Rate\nFLY,1,250.00', 'Row 2: It has more cells'],
  ])('of %s in %j are a problem', async (list, file, words) => {
    expect(await desk.faults(list, file)).toContain(words);
  });
});

describe('cells', () => {
  const balances = texts =>
    `Name;Balance\n${texts.map((text, at) => `O${at};${text}`).join('\n')}`;

  test.each([
    [
      ['1,250', '45.50'],
      [1250, 45.5],
    ],
    [
      ['1.250', '45,50 €'],
      [1250, 45.5],
    ],
    [
      ['£1,250', '62'],
      [1250, 62],
    ],
    [
      ['1\u00a0250,5', '1’000', '６２'],
      [1250.5, 1000, 62],
    ],
    [
      ['(1,250.00)', '-£5', '5.50-', '7.00 CR', '−2', '£-'],
      [-1250, -5, -5.5, -7, -2, 0],
    ],
    [
      ['6.2E+01', '1,25,000.00'],
      [62, 125000],
    ],
  ])('%j are %j', async (texts, values) => {
    await desk.load('owners', balances(texts));
    expect(desk.owners().map(({balance}) => balance)).toEqual(values);
  });

  test.each([
    [
      ['1,250', '62'],
      'Row 2, column “Balance”: “1,250” could be 1250 or 1.25.',
    ],
    [
      ['1.5', '2.5', '3,5'],
      'Row 4, column “Balance”: “3,5” has a decimal comma, but “1.5”',
    ],
    [['ten'], '“ten” is not a number'],
    [['#REF!'], 'a spreadsheet’s error'],
  ])('%j are a problem', async (texts, words) => {
    expect(await desk.faults('owners', balances(texts))).toContain(words);
    expect(desk.owners()).toEqual([]);
  });

  test.each([
    '2024-02-14T00:00:00',
    '14/02/24',
    '2/14/2024',
    '14.2.2024',
    '14-Feb-24',
    'Wed, February 14th, 2024',
    '20240214',
    '45336',
  ])('%s is a day', async text => {
    await desk.load('horses', `Name;DOB;Arrived\nA;${text};${text}`);
    expect(desk.horses()).toMatchObject([
      {foalYear: 2024, arrivedOn: '2024-02-14'},
    ]);
  });

  test('the order of day and month comes from the column, or is asked for', async () => {
    const file = 'Name,Arrived\nA,03/04/2024';
    expect(await desk.faults('horses', file)).toContain(
      'could be 2024-04-03 or 2024-03-04',
    );
    await desk.load('horses', `${file}\nB,12/25/2024`);
    expect(desk.horses()[0].arrivedOn).toBe('2024-03-04');
  });
});
