import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {startDemo} from './testing/demo.js';
import {openApp} from './testing/user.js';

let demo;
let browser;
before(async () => {
  [demo, browser] = await Promise.all([startDemo(), launchChromium()]);
});
after(() => Promise.all([browser.close(), demo.stop()]));

const noteLocks = () => {
  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  window.locks = [];
  navigator.wakeLock.request = async kind => {
    window.locks.push(await request(kind));
    return window.locks.at(-1);
  };
};

test('a recording holds the screen awake, also after the browser took the lock back', async () => {
  const user = await openApp(browser, demo.url);
  const {page, context} = user;
  const session = await browser.newBrowserCDPSession();
  const {targetInfo} = await (
    await context.newCDPSession(page)
  ).send('Target.getTargetInfo');
  // Playwright has no name for this permission.
  await session.send('Browser.grantPermissions', {
    browserContextId: targetInfo.browserContextId,
    permissions: ['wakeLockScreen', 'audioCapture'],
  });
  const holds = count =>
    page.waitForFunction(
      wanted => window.locks.filter(lock => !lock.released).length === wanted,
      count,
    );

  await user.signIn('staff');
  await user.runImport();
  await user.visit('Notes', 'New note');
  await page.evaluate(noteLocks);
  await user.tap('Record');
  await holds(1);
  await page.evaluate(async () => {
    await window.locks[0].release();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await holds(1);
  await user.sees(/Recording 0:01/);
  await user.tap('Stop');
  await holds(0);
  assert.deepEqual(user.errors, []);
});
