import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, before, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {openDesk} from './testing/desk.js';
import {startStandIn} from '../backend/testing/standIn.js';

const SAMPLES = 'backend/testing/fixtures/sheets';

let browser;
let relay;
before(async () => {
  [browser, relay] = await Promise.all([launchChromium(), startStandIn()]);
});
after(() => Promise.all([browser.close(), relay.close()]));

const openLists = async options => {
  const login = relay.addStable().login('admin');
  const desk = await openDesk(browser, relay.url, {login, ...options});
  await desk.follow('Lists');
  const upload = async (list, name, text) => {
    await desk.page.getByLabel(`Spreadsheet of ${list}`).setInputFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: text ? Buffer.from(text) : readFileSync(`${SAMPLES}/${name}`),
    });
    await desk.press('Upload and check');
  };
  return {...desk, upload};
};

test('the three lists are loaded, corrected and edited', async () => {
  const desk = await openLists();
  await desk.check('lists-empty');
  await desk.upload('horses', 'list.pdf', '%PDF-1.7');
  await desk.see('This is a PDF');
  await desk.upload('horses', 'horses.xlsx');
  await desk.see('sheet “Horses”');
  await desk.check('lists-check');
  await desk.press('Load 3 horses');
  await desk.see('Loaded: 3 new horses');
  await desk.check('lists-horses');

  await desk.upload(
    'horses',
    'sale.csv',
    'Horse,Box,Client,%,Status\nAmber Meridian,Top yard,Kestrel Stud,1/2,\n,,Larkfield Racing,1/2,\nAsh Wicket,,Kestrel Stud,,Lame',
  );
  await desk.see('“Lame” is not one of');
  await desk.check('lists-problems');
  await desk.page.getByLabel('Match for Status').selectOption('Not used');
  await desk.press('Check again');
  await desk.press('Load 2 horses');
  await desk.see('Give the date from which');
  await desk.check('lists-sale');
  await desk.fill('New shares from', '2025-12-13');
  await desk.press('Load 2 horses');
  await desk.see('Kestrel Stud 50%');

  await desk.follow('Owners');
  await desk.upload('owners', 'owners-xero.csv');
  await desk.see('Check before loading');
  await desk.check('lists-owners-check');
  await desk.press('Load 2 owners');
  await desk.see('farm@example.org');
  await desk.check('lists-owners');

  await desk.follow('Items');
  await desk.upload('items', 'items-xero.csv');
  await desk.press('Load 3 items');
  await desk.follow('Edit 007');
  await desk.fill('Rate', '1,250');
  await desk.press('Save');
  await desk.see('could be 1250 or 1.25');
  await desk.check('lists-item');
  await desk.fill('Rate', '21,50');
  await desk.page.getByLabel('Status').selectOption('Retired');
  await desk.press('Save');
  await desk.see('Saved item 007');
  await desk.check('lists-items');
  assert.match(
    await desk.page.getByRole('row', {name: 'Wormer'}).innerText(),
    /Retired\s+21\.50/,
  );
});

test('a sheet is loaded without scripts', async () => {
  const desk = await openLists({javaScriptEnabled: false});
  await desk.upload('horses', 'horses-windows.csv');
  await desk.press('Load 3 horses');
  await desk.fill('Search horses', 'zephyr');
  await desk.press('Search');
  await desk.see('1 of 3 horses');
});
