import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';

import Papa from 'papaparse';

import {shareBrowser} from './testing/suite.js';

const suite = shareBrowser();
const login = {serial: 'NEW1', username: 'trainer', password: 'gallops'};

const uploadSheets = async desk => {
  for (const [link, file] of [
    ['Owners', 'owners-xero.csv'],
    ['Horses', 'horses.xlsx'],
    ['Items', 'items-xero.csv'],
  ]) {
    await desk.follow('Lists');
    await desk.follow(link);
    await desk.page
      .getByLabel(`Spreadsheet of ${link.toLowerCase()}`)
      .setInputFiles(`backend/testing/fixtures/sheets/${file}`);
    await desk.press('Upload and check');
    await desk.page.getByRole('button', {name: /^Load \d/}).click();
    await desk.see('Loaded: 3 new');
  }
};

const chargeDecember = async user => {
  await user.visit(
    'Charges',
    'Add charge',
    'Several horses',
    'Select all',
    'Done',
  );
  await user.choose('Charge item', 'Training day');
  await user.tap('By the day', 'radio');
  await user.sees('3,844.00');
  await user.tap('Save and add another');
  await user.sees('2 charges saved');

  await user.choose('Charge item', 'Air transport');
  await user.tap('Split a total', 'radio');
  await user.fill('Date', '2026-12-20');
  await user.fill('Total', '100.01');
  await user.tap('Save 2 charges · 100.01');
  await user.sees('Your charges');
};

const sellAQuarter = async user => {
  await user.open('Horses', 'Bold O’Mara (IRE)');
  await user.tap('Edit');
  await user.fill('Share of Hollow Oak Racing', '75');
  await user.addShare('Larkfield Racing', '25');
  await user.tap('Save');
  await user.fill('New shares from', '2026-12-13');
  await user.tap('Save from this day');
  await user.sees('Owners since 13 Dec 2026');
};

const downloadForXero = async desk => {
  await desk.follow('Invoices');
  await desk.fill('Charges up to', '2026-12-31');
  await desk.press('Show');
  await desk.press('Create 3 invoices');
  await desk.follow('Download for Xero');
  await desk.page.getByLabel('Day first').check();
  await desk.press('Save');
  const downloading = desk.page.waitForEvent('download');
  await desk.follow('Download for Xero');
  const text = readFileSync(await (await downloading).path(), 'utf8');
  return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
};

test('a new stable goes from its spreadsheets to its owners’ invoices', async () => {
  await suite.demo.run(['stable', 'add', login.serial]);
  await suite.demo.run(
    ['user', 'add', login.serial, login.username, '--role', 'admin'],
    login.password,
  );
  const desk = await suite.openDesk({login});
  await uploadSheets(desk);

  const user = await suite.openApp();
  await user.page.clock.setSystemTime('2027-01-06T09:00');
  await user.submitLogin(login.username, login.password, login.serial);
  await user.sees('Hello, trainer');
  await user.runImport();
  await chargeDecember(user);
  await sellAQuarter(user);
  await user.runExport();

  const cents = {};
  for (const line of await downloadForXero(desk)) {
    const invoice = `${line['*InvoiceNumber']} ${line['*ContactName']} ${line['*InvoiceDate']}`;
    cents[invoice] =
      (cents[invoice] ?? 0) + Math.round(line['*UnitAmount'] * 100);
  }
  // Each horse has 31 × 62.00, and Amber 50.01 of the fee. Larkfield has three quarters
  // of Amber, and a quarter of Bold for 19 days: 1,441.50 + 37.51 + 294.50 + 12.50.
  assert.deepEqual(cents, {
    'HT-0001 Côte-Verte Farm 31/12/2026': 48050 + 1250,
    'HT-0002 Hollow Oak Racing 31/12/2026': 162750 + 3750,
    'HT-0003 Larkfield Racing 31/12/2026': 178601,
  });
});
