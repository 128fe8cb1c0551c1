import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {openDesk} from './testing/desk.js';
import {holdInvoicing} from '../backend/services/backup.js';
import {changeRecords} from '../backend/services/desk/changeRecords.js';
import {createRun} from '../backend/services/desk/runs.js';
import {changeSettings} from '../backend/services/desk/settings.js';
import {addDeskStable, sharesOf} from '../backend/testing/deskStable.js';
import {smallStable} from '../backend/testing/smallStable.js';
import {startStandIn} from '../backend/testing/standIn.js';

const relay = await startStandIn({withMail: false});
const browser = await launchChromium();
after(async () => {
  await browser.close();
  await relay.close();
});

const openInvoices = async stable => {
  const desk = await openDesk(browser, relay.url, {
    login: stable.login('admin'),
  });
  await desk.follow('Invoices');
  return desk;
};

/** November is billed, by shares that were then corrected. December has a double and a horse without an owner. */
const addUntidyStable = () => {
  const stable = addDeskStable(relay);
  const db = stable.db();
  changeSettings(db, {name: 'Oak Lane Racing'});
  stable.charge({horseId: 'bold', date: '2026-11-10', rate: 100});
  createRun(db, {through: '2026-11-30'});
  changeRecords(db, {
    horses: [
      {id: 'cinder', name: 'Cinder Path (USA)', ownerships: []},
      {
        id: 'bold',
        name: "Bold O'Mara (IRE)",
        ownerships: sharesOf({lark: 60, oak: 40}),
      },
    ],
  });
  stable.charge({
    itemCode: 'DAY',
    fromDate: '2026-12-01',
    date: '2026-12-31',
    quantity: 31,
    description: 'Full work, 1–31 Dec 2026',
  });
  ['amber', 'amber', 'cinder'].forEach(horseId => stable.charge({horseId}));
  return stable;
};

test('a month is checked, invoiced, downloaded, printed and withdrawn', async () => {
  const desk = await openInvoices(addUntidyStable());
  const {page} = desk;
  await desk.fill('Charges up to', '2026-12-31');
  await desk.press('Show');
  await desk.see('1 charge is held back. Cinder Path (USA) has no owner.');
  await desk.see('no tax type, which Xero needs');
  await desk.check('invoices');

  await desk.follow('Show held back');
  await desk.see('Give the horse its shares');
  await desk.check('invoices-held');
  await desk.follow('Likely doubles · 1');
  await page.locator('summary').last().click();
  await desk.check('invoices-doubles');
  await desk.press('Reverse this charge');
  await desk.see('Likely doubles · 0');
  await desk.follow('Changed shares · 1');
  await desk.see('Larkfield Racing: 50.00 → 60.00');
  await desk.check('invoices-changed');
  await desk.press("Bill afresh for Bold O'Mara (IRE)");
  await desk.see('The next run bills those charges afresh.');
  await desk.follow('Back to Invoices');
  await desk.follow('Larkfield Racing');
  await desk.see('1,652.50');
  await desk.check('invoices-draft');
  await desk.follow('Back to Invoices');

  await desk.press('Create 2 invoices');
  await desk.see('HT-0003 to HT-0004');
  await desk.check('invoices-run');
  await desk.follow('Download for Xero');
  await page.getByLabel('Day first').check();
  await desk.check('invoices-date-order');
  await desk.press('Save');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    desk.follow('Download for Xero'),
  ]);
  assert.equal(download.suggestedFilename(), 'run-2-xero.csv');
  assert.match(
    readFileSync(await download.path(), 'utf8'),
    /HT-0004,.*,31\/12\/2026,.*,1627\.50,/,
  );

  await desk.follow('Print');
  await desk.see('Invoice HT-0004');
  await desk.check('invoices-print');
  const pictures = process.env.DESK_PICTURES;
  const pdf = await page.pdf({
    path: pictures && `${pictures}/invoices.pdf`,
    format: 'A4',
  });
  assert.equal(String(pdf).match(/\/Type \/Page\b/g).length, 2);

  await desk.follow('Back to the run');
  await desk.follow('Withdraw this run');
  await desk.see('void them there too');
  await desk.check('invoices-withdraw');
  await desk.press('Withdraw the run');
  await desk.see('HT-0005 to HT-0006');
});

test('the wait after a restore ends with a form', async () => {
  const stable = addUntidyStable();
  holdInvoicing(stable.db(), '2026-12-01T06:00:00Z');
  const desk = await openInvoices(stable);
  await desk.fill('Next invoice number', '2');
  await desk.press('Add another run');
  await desk.page
    .getByRole('group', {name: 'Run 2 since the backup'})
    .waitFor();
  await desk.press('Go on invoicing');
  await desk.see('Run 1 has used the numbers up to 2.');
  await desk.check('invoices-resume');
  await desk.fill('Next invoice number', '40');
  await desk.press('Go on invoicing');
  await desk.see('HT-0040 to HT-0041');
});

test('a new stable and a program’s are told why they have no invoices', async () => {
  for (const [name, snapshot, words] of [
    ['empty', undefined, 'Nothing to invoice up to'],
    [
      'program',
      smallStable(),
      'An accounting program is this stable’s office.',
    ],
  ]) {
    const desk = await openInvoices(relay.addStable(snapshot));
    await desk.see(words);
    await desk.check(`invoices-${name}`);
  }
});
