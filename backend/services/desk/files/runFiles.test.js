import {createHash} from 'node:crypto';

import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';

import {FORMATS} from './formats.js';
import {writeRunDownload, writeRunFiles} from './runFiles.js';
import {addDeskStable, sharesOf} from '../../../testing/deskStable.js';
import {chargeOf} from '../../../testing/http.js';
import {shareStandIn} from '../../../testing/standIn.js';
import {changeRecords} from '../changeRecords.js';
import {reverseCharge} from '../reverse.js';
import {createRun} from '../runs.js';
import {changeSettings} from '../settings.js';

const relay = shareStandIn();
const through = '2026-12-31';
let stable;
let db;
beforeEach(() => {
  stable = addDeskStable(relay);
  db = stable.db();
  changeSettings(db, {dates: 'dmy', taxType: 'OUTPUT2'});
});

const seal = () => createRun(db, {through});
const textOf = ({bytes}) => Buffer.from(bytes).toString();
const linesOf = async (number, format) =>
  textOf((await writeRunFiles(db, {number, format}))[0])
    .trimEnd()
    .split('\r\n');
const tablesOf = async (number, format) =>
  Object.fromEntries(
    (await writeRunFiles(db, {number, format})).map(file => [
      file.name,
      Papa.parse(textOf(file), {header: true, skipEmptyLines: true}).data,
    ]),
  );
const column = (rows, heading) => rows.map(row => row[heading]);
const times = (length, make) => Array.from({length}, (_, index) => make(index));

const chargeDecember = () =>
  stable.charge({
    id: 'days',
    itemCode: 'DAY',
    fromDate: '2026-12-01',
    date: through,
    quantity: 31,
    description: 'Full work, 1–31 Dec 2026',
  });

/** Owners with a horse each, and that many charges of 1.01 for it. */
const addOwners = counts => {
  const ids = counts.map((_, index) => `n${1000 + index}`);
  changeRecords(db, {
    owners: ids.map(id => ({id, name: id})),
    horses: ids.map(id => ({id, name: id, ownerships: sharesOf({[id]: 100})})),
  });
  stable.send({
    charges: ids.flatMap((horseId, index) =>
      times(counts[index], () =>
        chargeOf({horseId, date: through, quantity: 1, rate: 1.01}),
      ),
    ),
  });
};

test('each format has its headings, and a line says its dates once', async () => {
  chargeDecember();
  const number = seal();
  const text =
    '"Amber Meridian, 1–31 Dec 2026, Training day (Full work), 31 × 62.00, 84.6774% share"';
  const [xeroHeadings, , xero] = await linesOf(number, 'xero');
  expect(xeroHeadings.split(',')).toHaveLength(27);
  expect(xeroHeadings).toMatch(/^\*ContactName,/);
  expect(xero).toBe(
    `Larkfield Racing,lark@example.com,1 Gallops Road,,,,,,,,HT-0002,Charges up to 31 Dec 2026,31/12/2026,14/01/2027,,${text},1,1627.50,,200,OUTPUT2,,,,,,`,
  );
  expect((await linesOf(number, 'quickbooks')).toSpliced(1, 1)).toEqual([
    '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,ItemTaxCode,Service Date',
    `HT-0002,Larkfield Racing,31/12/2026,14/01/2027,,,Charges up to 31 Dec 2026,Training day,${text},1,1627.50,1627.50,OUTPUT2,31/12/2026`,
  ]);
  expect((await linesOf(number, 'csv')).toSpliced(1, 1)).toEqual([
    '\ufeffInvoice,Owner,Horse,Date,Item,Description,Quantity,Rate,Share,Amount,Charge id',
    'HT-0002,Larkfield Racing,Amber Meridian,2026-12-31,Training day,"Full work, 1–31 Dec 2026",31,62,84.6774,1627.50,days',
  ]);
});

test('an item’s codes come before the stable’s, and only Xero and QuickBooks need a date order', async () => {
  changeSettings(db, {dates: ''});
  changeRecords(db, {
    chargeItems: [
      {
        code: 'WORM',
        description: 'Wormer',
        defaultRate: 20,
        accountCode: '260',
        taxType: 'NONE',
      },
    ],
  });
  stable.charge();
  const number = seal();
  expect(await linesOf(number, 'csv')).toHaveLength(3);
  await expect(linesOf(number, 'quickbooks')).rejects.toThrow('date order');
  changeSettings(db, {dates: 'mdy'});
  expect((await tablesOf(number, 'xero'))['run-1-xero.csv'][0]).toMatchObject({
    '*InvoiceDate': '12/31/2026',
    '*AccountCode': '260',
    '*TaxType': 'NONE',
  });
});

test('a credit reads as one, and QuickBooks has every negative line apart, under its own number', async () => {
  const chargeId = stable.charge({horseId: 'bold'});
  seal();
  reverseCharge(db, {user: stable.user, chargeId});
  stable.charge({date: '2026-12-01', rate: 50});
  const number = seal();
  const xero = (await tablesOf(number, 'xero'))['run-2-xero.csv'];
  expect(column(xero, '*UnitAmount')).toEqual(['-10.00', '50.00', '-10.00']);
  expect(xero[0]['*Description']).toBe(
    "Credit: Bold O'Mara (IRE), 20 Dec 2026, Wormer, 1 × 20.00, 50% share",
  );
  expect(await tablesOf(number, 'quickbooks')).toMatchObject({
    'run-2-quickbooks.csv': [{'*InvoiceNo': 'HT-0004', '*ItemAmount': '50.00'}],
    'run-2-quickbooks-credits.csv': [
      {'*InvoiceNo': 'HT-0003-CR', '*ItemAmount': '-10.00'},
      {'*InvoiceNo': 'HT-0004-CR', '*ItemAmount': '-10.00'},
    ],
  });
});

test('formulas and markup stay text, and negative amounts stay numbers', async () => {
  changeRecords(db, {
    owners: [{id: 'lark', name: '=1+1'}],
    horses: [
      {
        id: 'amber',
        name: '<b>&"Désert\u0007',
        ownerships: sharesOf({lark: 100}),
      },
    ],
  });
  const chargeId = stable.charge({rate: 5.5});
  seal();
  reverseCharge(db, {user: stable.user, chargeId});
  const number = seal();
  for (const format of ['xero', 'quickbooks', 'csv']) {
    expect((await linesOf(number, format))[1]).toMatch(/"'=1\+1",.*,-5\.50,/);
  }
  const [{bytes}] = await writeRunFiles(db, {number, format: 'xlsx'});
  expect((await readSheet(Buffer.from(bytes)))[1]).toEqual([
    ...[
      'HT-0002',
      '=1+1',
      '<b>&"Désert',
      new Date('2026-12-20'),
      'Wormer',
      'Credit',
    ],
    ...[1, 5.5, 100, -5.5, expect.any(String)],
  ]);
});

test('files are split at each program’s limits, between invoices, and download as one zip', async () => {
  addOwners([600, 399, ...times(499, () => 1)]);
  const number = seal();
  const lengths = async format =>
    Object.values(await tablesOf(number, format)).map(rows => rows.length);
  expect(await lengths('xero')).toEqual([1497, 1]);
  expect(await lengths('quickbooks')).toEqual([999, 100, 100, 100, 100, 99]);
  const {name, bytes} = await writeRunDownload(db, {number, format: 'xero'});
  expect([name, ...Object.keys(unzipSync(bytes))]).toEqual([
    'run-1-xero.zip',
    'run-1-xero-1-of-2.csv',
    'run-1-xero-2-of-2.csv',
  ]);
});

test('an invoice too long for any QuickBooks file has its like lines combined', async () => {
  addOwners([1000]);
  stable.charge({horseId: 'n1000', itemCode: 'DAY'});
  expect(await tablesOf(seal(), 'quickbooks')).toMatchObject({
    'run-1-quickbooks.csv': [
      {'*ItemAmount': '62.00'},
      {
        '*ItemAmount': '1010.00',
        ItemDescription: 'n1000, Wormer, 1000 lines of the printed invoice',
      },
    ],
  });
});

test('a run’s files outlast later changes, and this release', async () => {
  chargeDecember();
  stable.charge({id: 'wormer', horseId: 'bold'});
  const number = seal();
  // How a workbook is compressed depends on Node's zlib.
  const unpacked = ({name, bytes}) =>
    name.endsWith('.xlsx')
      ? Buffer.concat(Object.values(unzipSync(bytes)))
      : bytes;
  const digests = () =>
    Promise.all(
      Object.keys(FORMATS).map(async format =>
        createHash('sha256')
          .update(unpacked(await writeRunDownload(db, {number, format})))
          .digest('hex')
          .slice(0, 12),
      ),
    );
  const first = await digests();
  changeSettings(db, {dates: 'mdy', taxType: 'X', daysToPay: '1', name: 'New'});
  changeRecords(db, {
    owners: [{id: 'lark', name: 'Renamed'}],
    horses: [{id: 'amber', name: 'Renamed', ownerships: sharesOf({oak: 100})}],
    chargeItems: [{code: 'DAY', description: 'Renamed', defaultRate: 1}],
  });
  expect(await digests()).toEqual(first);
  // A change here would alter the files of runs that stables have already sealed.
  expect(first).toMatchInlineSnapshot(`
    [
      "c25109855795",
      "b9e61327bf40",
      "4d3711079782",
      "ddaeab9b7801",
    ]
  `);
});
