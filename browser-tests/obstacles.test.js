import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {startDemo} from './testing/demo.js';
import {openApp} from './testing/user.js';

let browser;
let demo;
before(async () => {
  browser = await launchChromium([
    '--host-resolver-rules=MAP relay.test 127.0.0.1',
    '--no-proxy-server',
  ]);
  demo = await startDemo();
});
afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);
after(() => Promise.all([browser.close(), demo.stop()]));

const assertTold = async (user, words) => {
  await user.sees(words);
  assert.equal(await user.field('Password').count(), 0);
};

test('plain HTTP off localhost', async () => {
  const user = await openApp(
    browser,
    demo.url.replace('127.0.0.1', 'relay.test'),
  );
  await assertTold(user, 'This address is not secure');
});

const refuse = () => {
  navigator.storage.getDirectory = async () => {
    throw new DOMException('', 'SecurityError');
  };
};

for (const [name, cripple, words] of [
  [
    'no file system',
    () => delete StorageManager.prototype.getDirectory,
    'cannot store the data',
  ],
  ['no WebAssembly', () => delete window.WebAssembly, 'cannot store the data'],
  ['a private window', refuse, 'blocks storage'],
]) {
  test(name, async () => {
    const user = await openApp(browser, 'about:blank');
    await user.page.addInitScript(cripple);
    await user.page.goto(demo.url);
    await assertTold(user, words);
  });
}

test('no room', async () => {
  const user = await openApp(browser, `${demo.url}/health`);
  const devTools = await user.context.newCDPSession(user.page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: demo.url,
    quotaSize: 1000,
  });
  await user.page.goto(demo.url);
  await assertTold(user, 'no room');
});

test('files that are still in use are left alone, and open on a retry', async () => {
  const user = await openApp(browser, demo.url);
  await user.signIn('staff');
  await user.runImport();
  await user.page.goto(`${demo.url}/health`);

  // As the worker of a page that is closing does, this one holds an empty file of SQLite's pool.
  const holder = await user.context.newPage();
  await holder.goto(`${demo.url}/health`);
  await holder.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    const files = await pool.getDirectoryHandle('.opaque');
    for await (const file of files.values()) {
      if (!window.held && (await file.getFile()).size === 4096) {
        window.held = await file.createWritable({keepExistingData: true});
      }
    }
  });
  await user.page.goto(demo.url);
  await assertTold(user, 'did not open');
  await holder.evaluate(() => window.held.abort());
  await user.tap('Retry');
  await user.sees('Last import');
});
