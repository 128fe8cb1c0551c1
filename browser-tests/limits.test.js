import assert from 'node:assert/strict';
import {test} from 'node:test';

import {shareBrowser} from './testing/suite.js';
import {LONG_OWNER_NAME, smallStable} from '../backend/testing/smallStable.js';

const LONG_SIRE = 'Wonderful Meadow Wanderer Of The Western Marches (IRE)';
const stable = smallStable();
Object.assign(stable.horses[0], {sire: LONG_SIRE, location: 'Barn B\nBox 8'});

const suite = shareBrowser(stable);
const letters = count => 'a'.repeat(count);

const openField = async (label, ...path) => {
  const user = await suite.start('admin');
  await user.visit(...path);
  const field = user.field(label);
  await field.click();
  const {keyboard} = user.page;
  return {
    user,
    keyboard,
    holds: async text => assert.equal(await field.inputValue(), text),
    cursor: () => field.evaluate(input => input.selectionStart),
    replaceWith: async text => {
      await keyboard.press('ControlOrMeta+A');
      await user.paste(text);
    },
  };
};

test('a paste is cut between whole characters, with a notice and no jump', async () => {
  const {user, holds, replaceWith} = await openField(
    'Name',
    'Horses',
    'Add horse',
  );
  const below = () => user.field('Stable location').boundingBox();
  const before = await below();
  await replaceWith(letters(34));
  await user.sees('34 / 40');
  await replaceWith('b'.repeat(2 ** 20));
  await holds('b'.repeat(40));
  await user.page
    .locator('[aria-live]', {
      hasText: 'Pasted text was shortened to 40 characters',
    })
    .waitFor();
  assert.deepEqual(await below(), before);

  for (const [last, kept] of [
    ['🐎', '🐎'],
    ['👩‍👩‍👧', ''],
    ['e\u0301', ''],
  ]) {
    await replaceWith(letters(39) + last);
    await holds(letters(39) + kept);
  }
  await replaceWith('one\ntwo\tthree\u0007');
  await holds('one two three');
});

test('an edit in the middle loses no text and keeps the cursor', async () => {
  const {user, keyboard, holds, cursor} = await openField(
    'Name',
    'Horses',
    'Add horse',
  );
  await keyboard.type('Bold Mara');
  for (let step = 0; step < 4; step += 1) {
    await keyboard.press('ArrowLeft');
  }
  await user.paste('x'.repeat(50));
  const full = `Bold ${'x'.repeat(31)}Mara`;
  await holds(full);
  assert.equal(await cursor(), 36);
  await keyboard.type('yz');
  await holds(full);
  assert.equal(await cursor(), 36);

  await keyboard.press('Shift+ArrowRight');
  await keyboard.press('Shift+ArrowRight');
  await user.paste('12345');
  await holds(`Bold ${'x'.repeat(31)}12ra`);
});

test('composing Japanese is not interrupted, and never ends over the limit', async () => {
  const {user, holds, replaceWith} = await openField(
    'Colour',
    'Horses',
    'Add horse',
  );
  const ime = await user.context.newCDPSession(user.page);
  const compose = async (steps, text) => {
    for (const step of steps) {
      await ime.send('Input.imeSetComposition', {
        text: step,
        selectionStart: step.length,
        selectionEnd: step.length,
      });
    }
    await ime.send('Input.insertText', {text});
  };
  await compose(['く', 'くり', 'くりげ'], '栗毛');
  await holds('栗毛');
  await replaceWith(letters(18));
  await compose(['く', 'くり', 'くりげ'], '栗毛色');
  assert.match(await user.field('Colour').inputValue(), /^a{18}.{2}$/);
});

test('the note body keeps its line breaks', async () => {
  const {user, holds, replaceWith} = await openField(
    'Message',
    'Notes',
    'New note',
  );
  await replaceWith('line\n'.repeat(500));
  await holds('line\n'.repeat(400));
  await user.sees('2000 / 2000');
});

test('a long imported name can shrink but not grow, and a cut address does not save', async () => {
  const {user, keyboard, holds, replaceWith} = await openField(
    'Name',
    'Owners',
    /The Very Long Name/,
    'Edit',
  );
  await keyboard.press('ControlOrMeta+End');
  await keyboard.type('s');
  await holds(LONG_OWNER_NAME);
  await keyboard.press('Backspace');
  await holds(LONG_OWNER_NAME.slice(0, -1));

  await user.field('E-mail').click();
  await replaceWith('@example.com.au'.padStart(83, 'a'));
  await user.tap('Save');
  await user.sees('Use at most 60 characters. This has 89.');
  await user.sees('did not fit in 80 characters');
});

test('a pasted serial loses its spaces and dashes', async () => {
  const user = await suite.openApp();
  await user.field('Serial number').click();
  await user.paste(' ab12-cd34 ');
  assert.equal(await user.field('Serial number').inputValue(), 'ab12cd34');
});

test('in a full field, the next letter or a paste moves nothing', async () => {
  const {user, keyboard, holds, cursor} = await openField(
    'Colour',
    'Horses',
    'Add horse',
  );
  await user.paste('Dappled grey or roan');
  await keyboard.press('Home');
  await keyboard.press('ArrowRight');
  await keyboard.press('ArrowRight');
  await keyboard.type('ppp');
  assert.equal(await cursor(), 2);
  await user.paste('ppled');
  assert.equal(await cursor(), 2);
  await user.sees('Limit of 20 characters reached');
  await keyboard.press('Backspace');
  await holds('Dppled grey or roan');
});

test('the notices of two fields side by side can both be read', async () => {
  const {user} = await openField('Sire', 'Horses', 'Add horse');
  await user.paste(letters(50));
  await user.field('Dam').click();
  await user.paste(letters(50));
  const notices = user.text('Pasted text was shortened to 40 characters');
  await notices.nth(1).waitFor();
  const sire = await notices.nth(0).boundingBox();
  const dam = await notices.nth(1).boundingBox();
  assert.ok(sire.x + sire.width <= dam.x);
});

test('the office’s long value shows whole, and its line break as a space', async () => {
  const {user, keyboard, holds} = await openField(
    'Stable location',
    'Horses',
    /Amber Meridian/,
    'Edit',
  );
  await keyboard.press('End');
  await keyboard.type('1');
  await holds('Barn B Box 81');
  assert.equal(await user.field('Sire').inputValue(), LONG_SIRE);
  for (const width of [390, 320]) {
    await user.page.setViewportSize({width, height: 844});
    const hidden = await user
      .field('Sire')
      .evaluate(input => input.scrollHeight - input.clientHeight);
    assert.equal(hidden, 0);
  }
});

test('where a dot groups thousands, 1.250 is ambiguous and a saved 1.125 is not', async () => {
  const user = await suite.start('admin', {locale: 'de-DE'});
  await user.visit('Horses', /Amber Meridian/, 'Add charge');
  await user.choose('Charge item', 'Wormer');
  await user.fill('Rate', '1.250');
  await user.tap('Save');
  await user.sees('“1.250” is ambiguous. Type 1250 or 1.25 instead.');
  await user.fill('Rate', '1.1250');
  await user.tap('Save');
  await user.sees('Charge saved');
  await user.visit('Charges', /Amber Meridian/);
  assert.equal(await user.field('Rate').inputValue(), '1.1250');
});
