import assert from 'node:assert/strict';
import {test} from 'node:test';

import {tapOnce} from './testing/finger.js';
import {shareBrowser} from './testing/suite.js';
import {sampleStable} from '../backend/demo/sampleStable.js';

const snapshot = sampleStable();
const active = name => ({id: name, name, status: 'active'});
snapshot.horses.push(
  active("You're Cool (GB)"),
  active('福穎'),
  {...active('Syndicated'), sex: 'Rig'},
  ...Array.from({length: 500}, (_, index) =>
    active(`Yearling ${1000 + index}`),
  ),
);
snapshot.ownerships.push(
  ...snapshot.owners
    .slice(0, 20)
    .map(({id}) => ({horseId: 'Syndicated', ownerId: id, sharePercent: 4.99})),
);
const suite = shareBrowser(snapshot);

const rows = user =>
  user.page
    .getByRole('button')
    .filter({hasText: /owner yet|Racing|Stud|Syndicate|Bloodstock/});
const scrollsIntoView = async (user, words) =>
  user.page.waitForFunction(element => {
    const {top, bottom} = element.getBoundingClientRect();
    return top > 50 && bottom < 780;
  }, await user.text(words).elementHandle());

for (const role of ['admin', 'staff']) {
  test(`${role}: search, filter and scroll position, with only nearby rows mounted`, async () => {
    const user = await suite.start(role);
    await user.tap('View horses');
    await user.sees('553 of 563 horses');
    await rows(user).first().waitFor();
    assert.ok((await rows(user).count()) < 40);
    assert.equal(
      /\d\.\d\d/.test(await rows(user).first().innerText()),
      role === 'admin',
    );

    for (const [typed, name] of [
      ['cool you’re', "You're Cool (GB)"],
      ['desert', 'Désert Vif (FR)'],
      ['福', '福穎'],
    ]) {
      await user.fill('Search by name', typed);
      await user.sees(name);
      await user.sees('1 of 563 horses');
    }
    await user.fill('Search by name', 'gallows');
    await user.tap('Show all');
    await user.sees('Gallows Humour');

    await user.fill('Search by name', 'yearling');
    await rows(user).first().hover();
    await user.page.mouse.wheel(0, 8000);
    const row = user.text('Yearling 1103');
    await row.click({trial: true});
    const {y} = await row.boundingBox();
    assert.ok((await rows(user).count()) < 40);
    await tapOnce(row);
    await user.tap('Edit');
    await user.fill('Colour', 'Grey');
    await user.tap('Save');
    await user.sees('Unexported edits');
    await user.tap('Back');
    await user.sees('500 of 563 horses');
    await user.sees(/^Edited$/);
    assert.equal((await row.boundingBox()).y, y);
  });

  test(`${role}: a horse with 20 uneven shares is edited, mended and undone`, async () => {
    const user = await suite.start(role);
    await user.open('Horses', 'Syndicated');
    await user.tap('Edit');
    await user.field('Stable location').click();
    await user.tap('Barn A, box 1');
    await user.tap('Save');
    await user.sees('Rig · Barn A, box 1');

    await user.tap('Edit');
    await user.field('Name').press('Enter');
    await user.page.keyboard.type('2024');
    assert.equal(await user.field('Foal year').inputValue(), '2024');
    await user.fill('Share of Blackthorn Racing', '5');
    await user.field('Name').click();
    await user.tap('Save');
    await user.sees('Shares must total 100. They total 99.81.');
    await scrollsIntoView(user, 'Shares must total 100');

    await user.tap('Back');
    await user.tap('Keep editing');
    await user.tap('Split evenly');
    await user.sees('Total 100%');
    await user.control('button', 'Save').dblclick();
    await user.tap('It is a correction');
    await user.sees('Foal year: blank → 2024');
    await user.tap('Undo edits');
    await user.sees('Undo your edits?');
    await user.tap('Undo edits');
    await user.sees('4.99%');
    await user.goHome();
    await user.sees('No unexported changes');
  });
}

test('a barn’s chip and the search narrow the list together', async () => {
  const user = await suite.start('staff');
  await user.tap('View horses');
  await user.tap('Barn C', 'radio');
  await user.sees('10 of 563 horses');
  await user.fill('Search by name', 'box 1');
  await user.sees('6 of 563 horses');
  const topOf = async box =>
    (await user.text(new RegExp(`Barn C, box ${box}$`)).boundingBox()).y;
  assert.ok((await topOf(1)) < (await topOf(11)));
});

test('in the owner list an address keeps to one line, and ends in an ellipsis', async () => {
  const user = await suite.start('admin');
  await user.visit('Owners');
  const address = user.text('chateaulierrebloodstock@example.com');
  assert.ok((await address.boundingBox()).height < 20);
  assert.equal(
    await address.evaluate(text => getComputedStyle(text).textOverflow),
    'ellipsis',
  );
});
