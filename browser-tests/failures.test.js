import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';

import {shareBrowser} from './testing/suite.js';

const suite = shareBrowser();

test('a crash restarts, and it and uncaught errors outlive a reload and are saved as a file', async () => {
  const user = await suite.start('staff');
  await user.goHome();
  await user.page.evaluate(() => {
    setTimeout(() => {
      throw new RangeError('Amber owes 2418.50');
    });
    Promise.reject(new SyntaxError('Amber owes 2418.50'));
    // Each row's disc takes its colour through this.
    const {codePointAt} = String.prototype;
    window.mend = () => {
      Object.assign(String.prototype, {codePointAt});
    };
    Object.assign(String.prototype, {codePointAt: null});
  });
  await user.tap('Horses');
  await user.sees('Your data is safe');
  await user.page.evaluate(() => window.mend());
  await user.tap('Restart');
  await user.visit('Horses');
  await user.sees('Amber Meridian');

  await user.page.reload();
  await user.visit('Menu', 'Failure log');
  await user.sees('Showing a screen');
  const [download] = await Promise.all([
    user.page.waitForEvent('download'),
    user.tap('Share log'),
  ]);
  const text = readFileSync(await download.path(), 'utf8');
  assert.match(text, /render ×1\n {2}TypeError, is not a function\n {4}at /);
  assert.match(text, /uncaught ×1\n {2}RangeError/);
  assert.match(text, /uncaught ×1\n {2}SyntaxError/);
  assert.doesNotMatch(text, /Amber|2418\.5/);
  assert.deepEqual([...user.origins], [suite.demo.url]);
});
