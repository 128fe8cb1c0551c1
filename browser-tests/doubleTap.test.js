import assert from 'node:assert/strict';
import {test} from 'node:test';

import {centreOf, tapBlindly} from './testing/finger.js';
import {shareBrowser} from './testing/suite.js';

const suite = shareBrowser();

const nameAt = (user, point) =>
  user.page.evaluate(({x, y}) => {
    const button = document.elementFromPoint(x, y).closest('[role="button"]');
    return button?.ariaLabel ?? button?.innerText;
  }, point);

const countShown = (user, words) => user.text(words).count();

const startHorse = async (user, owners) => {
  await user.visit('Horses', 'Add horse');
  await user.fill('Name', 'Evening Ledger');
  for (const owner of owners) {
    await user.addShare(owner, '50');
  }
};

for (const [input, gapMs] of [
  ['touch', 150],
  ['mouse', 300],
  ['touch', 450],
]) {
  test(`${input}, ${gapMs} ms apart: what appears under a double tap ignores it`, async () => {
    const user = await suite.start('admin', {hasTouch: input === 'touch'});
    // Without a control underneath, a step would prove nothing.
    const tapTwice = async (name, underneath) => {
      const point = await centreOf(user.control('button', name));
      await tapBlindly(user.page, [point, {...point, x: point.x + 4}], {
        gapMs,
        input,
      });
      assert.match(String(await nameAt(user, point)), underneath, name);
    };

    await user.goHome();
    await tapTwice('Owners', /Racing|Stud|Syndicate|Bloodstock/);
    await user.sees('Your owners');

    await startHorse(user, ['Blackthorn Racing', 'Blackthorn Stud']);
    await user.tap('Add owner');
    await user.fill('Find or name an owner', 'Pat Quill');
    await tapTwice('Create owner “Pat Quill”', /^Save$/);
    assert.equal(await countShown(user, /must total|Remove horse/), 0);
    assert.equal(await user.field('Share of Pat Quill').inputValue(), '');

    // Scrolled to its end, the page would slide down instead of the rows up.
    await user.field('Name').scrollIntoViewIfNeeded();
    await tapTwice('Remove Blackthorn Racing', /^Remove Blackthorn Stud$/);
    await user.fill('Share of Pat Quill', '50');
    await user.tap('Save');

    await user.sees('Remove horse');
    await user.visit('Import', 'Import now');
    await tapTwice('Discard changes', /^Discard and import$/);
    await user.sees('Discard for good?');
    await user.tap('Cancel');

    await startHorse(user, []);
    await user.tap('Back');
    await tapTwice('Leave without saving', /Racing|Stud|Syndicate|Bloodstock/);
    await user.sees('Your horses');
    assert.deepEqual(user.errors, []);
  });
}

test('quick taps on a neighbour or on the same control, and quick keys, all count', async () => {
  const user = await suite.start('admin', {hasTouch: true});
  const quickly = {gapMs: 150, input: 'touch'};
  await user.tap('View horses');
  const [all, active] = ['All', 'Active'].map(name =>
    user.control('radio', name),
  );
  const chips = [await centreOf(all), await centreOf(active)];
  await tapBlindly(user.page, [...chips, chips[0], chips[1]], quickly);
  assert.equal(await active.isChecked(), true);

  await user.open('Horses', 'Amber Meridian');
  await user.tap('New note');
  const recipient = user.page.getByRole('checkbox').first();
  const box = await centreOf(recipient);
  await tapBlindly(user.page, [box, box], quickly);
  assert.equal(await recipient.isChecked(), true);
  await tapBlindly(user.page, [box, box, box], quickly);
  assert.equal(await recipient.isChecked(), false);

  await startHorse(user, ['Blackthorn Racing', 'Blackthorn Stud']);
  await user.control('button', 'Remove Blackthorn Racing').press('Enter');
  await user.control('button', 'Remove Blackthorn Stud').press('Enter');
  assert.equal(await countShown(user, /Blackthorn/), 0);
});
