import {storeSettings} from '../../database/settings.js';
import {readSettings} from '../../services/desk/settings.js';
import {signInAtDesk} from '../../testing/deskVisitor.js';
import {smallStable} from '../../testing/smallStable.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn();
const TAKE_OVER = '/desk/stable/take-over';
let db;
let desk;
beforeEach(async () => {
  const stable = relay.addStable(smallStable());
  db = stable.db();
  desk = await signInAtDesk(relay.url, stable.login('admin'));
});

test('settings are saved, and stay text', async () => {
  const {html, words} = await desk.post('/desk/stable', {
    name: '<b>Oak & Ash',
    signature: 'Yours,\r\n</textarea>',
    dates: '',
    daysToPay: '30',
    office: 'desk',
  });
  expect(words).toContain('Saved the settings.');
  expect(html).not.toContain('<b>');
  expect(html.match(/<\/textarea>/g)).toHaveLength(1);
  expect(readSettings(db)).toMatchObject({
    name: '<b>Oak & Ash',
    signature: 'Yours,\n</textarea>',
    daysToPay: 30,
    office: 'program',
  });
});

test('each problem is beside its field, with nothing saved and nothing typed lost', async () => {
  const {status, html} = await desk.post('/desk/stable', {
    name: 'Oak',
    invoicePrefix: 'ELEVEN-LONG',
    daysToPay: '400',
  });
  expect(status).toBe(422);
  expect(html).toMatch(/invoicePrefix-help">.*Use at most 10 characters/);
  expect(html).toMatch(/daysToPay-help">.*Enter at most 365/);
  expect(html).toMatch(/value="Oak"[^]*value="ELEVEN-LONG"/);
  expect(readSettings(db).name).toBe('');
});

test('taking over shows what is left, and changes nothing until it is confirmed', async () => {
  const preview = async invoicedThrough =>
    (await desk.post(TAKE_OVER, {invoicedThrough})).words;
  expect(await preview('2026-02-30')).toContain('must be a real date');
  expect(await preview('2026-12-31')).toContain('0 charges 0.00 before tax');
  expect(await preview('2026-11-30')).toContain('1 charge 772.50 before tax');
  expect(readSettings(db).office).toBe('program');

  const {words} = await desk.post(TAKE_OVER, {
    invoicedThrough: '2026-11-30',
    confirmed: 'yes',
  });
  expect(words).toContain('The desk has taken over, with 1 charge to bill.');
  expect(words).toContain('Waiting to be invoiced 1 charge 772.50');
});

test.each([
  [false, 200, 'program'],
  [true, 409, 'desk'],
])(
  'handing back, with a reversal made: %s',
  async (hasReversed, status, office) => {
    await desk.post(TAKE_OVER, {
      invoicedThrough: '2026-11-30',
      confirmed: 'yes',
    });
    storeSettings(db, {hasReversed});
    const {words} = await desk.get('/desk/stable');
    expect(words.includes('Hand back to a program')).toBe(!hasReversed);
    expect((await desk.post('/desk/stable/hand-back')).status).toBe(status);
    expect(readSettings(db).office).toBe(office);
  },
);
