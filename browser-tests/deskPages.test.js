import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {openDesk} from './testing/desk.js';
import {addDeskStable, sharesOf} from '../backend/testing/deskStable.js';
import {call, chargeOf} from '../backend/testing/http.js';
import {LONG_OWNER_NAME, smallStable} from '../backend/testing/smallStable.js';
import {startStandIn} from '../backend/testing/standIn.js';

let browser;
let relay;
before(async () => {
  [browser, relay] = await Promise.all([launchChromium(), startStandIn()]);
});
after(() => Promise.all([browser.close(), relay.close()]));

const signIn = (stable, options) =>
  openDesk(browser, relay.url, {login: stable.login('admin'), ...options});

const workADay = async stable => {
  const move = location => ({
    id: 'amber',
    changeState: 'modified',
    location,
    previous: {location: null},
  });
  stable.send({horses: [move('Barn A')]});
  stable.send({
    owners: [
      {
        id: 'long',
        changeState: 'new',
        name: LONG_OWNER_NAME.slice(0, 60),
        email: `${'x'.repeat(60)}@example.com`,
      },
    ],
    horses: [
      move('Barn B, box 2'),
      {
        id: 'bold',
        changeState: 'modified',
        ownerships: sharesOf({lark: 50, long: 50}),
        previous: {ownerships: sharesOf({lark: 50, oak: 50})},
      },
    ],
    charges: [
      ...['amber', 'bold'].map(horseId => chargeOf({horseId, batchId: 'b'})),
      chargeOf({description: 'Second dose'}),
    ],
  });
  for (const count of [1, 5]) {
    await call(relay.url, 'POST /notes/send', {
      token: stable.session('staff').token,
      body: {
        noteId: `note${count}`,
        horseId: 'amber',
        subject: 'Worked well this morning',
        body: 'Six furlongs, on the bridle.\nShe runs on Saturday.',
        recipients: Array.from(
          {length: count},
          (_, n) => `owner${n}@example.com`,
        ),
        mediaIds: [],
      },
    });
  }
};

for (const colorScheme of ['light', 'dark']) {
  test(`an Admin runs the office, ${colorScheme}`, async () => {
    const stable = addDeskStable(relay);
    const desk = await signIn(stable, {colorScheme});
    const check = name => desk.check(`${colorScheme}-${name}`);
    await check('steps');

    await desk.follow('Name your stable');
    await desk.fill('Name', 'Oak Lane Racing');
    await desk.fill('Days to pay', '400');
    await desk.press('Save');
    await desk.see('Enter at most 365.');
    await check('stable');
    await desk.fill('Days to pay', '30');
    await desk.press('Save');
    await desk.see('Saved the settings.');

    await workADay(stable);
    await desk.follow('Overview');
    await desk.see('Overwritten');
    await check('overview');
    await desk.page.getByRole('link', {name: /^Show/}).click();
    await check('export');
    await desk.follow('Notes');
    await check('notes');

    await desk.follow('People');
    await desk.fill('Username', 'rider');
    await desk.fill('Password', 'stirrup');
    await desk.fill('Password again', 'stirrup');
    await desk.press('Add user');
    await desk.see('Added rider as Staff.');
    await check('people');
    await desk.follow('rider');
    await check('person');
    await desk.follow('Remove user');
    await check('remove');
    await desk.press('Remove rider');
    await desk.see('Removed rider.');

    await desk.page.goto('/desk/exports/1');
    await check('refusal');
    await desk.press('Sign out');
    await desk.see('You have signed out.');
    await check('sign-in');
  });
}

test('the desk takes over from a program, and hands back', async () => {
  const desk = await signIn(relay.addStable(smallStable()));
  await desk.check('program');
  await desk.follow('take over');
  await desk.follow('Take over at the desk');
  await desk.fill('The program has invoiced through', '2026-11-30');
  await desk.check('take-over');
  await desk.press('Show what is left to bill');
  await desk.see('772.50');
  await desk.check('left-to-bill');
  await desk.press('Take over');
  await desk.see('with 1 charge to bill');

  await desk.follow('Stable');
  await desk.follow('Hand back to a program');
  await desk.press('Hand back');
  await desk.see('An accounting program is now the office.');
});

test('a form on a page from elsewhere changes nothing', async () => {
  const {page} = await signIn(relay.addStable());
  await page.goto('about:blank');
  await page.setContent(
    `<form method="post" action="${relay.url}/desk/stable"><button name="name" value="Planted">Go</button></form>`,
  );
  await page.getByRole('button').click();
  assert.match(await page.getByRole('alert').innerText(), /another site/);
});
