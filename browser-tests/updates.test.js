import assert from 'node:assert/strict';
import {
  cpSync,
  readFileSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {after, afterEach, before, beforeEach, test} from 'node:test';

import {launchChromium} from './testing/chromium.js';
import {fillCharge, whenStored} from './testing/servedApp.js';
import {openApp} from './testing/user.js';
import {startDemo} from '../backend/demo/demo.js';
import {smallStable} from '../backend/testing/smallStable.js';
import {makeTempFolder} from '../backend/testing/tempFolder.js';

// An idle page takes two offers, a second apart, to reload.
const TIME_TO_UPDATE_MS = 2500;

let browser;
let folder;
let relay;
let user;

const built = (...path) => join(folder, 'dist', ...path);

/** Replaces the build with one whose scripts have other names, and waits until it is stored. */
const deploy = async () => {
  const scripts = readdirSync(built('assets')).filter(name =>
    name.endsWith('.js'),
  );
  for (const name of [
    'index.html',
    'sw.js',
    ...scripts.map(s => `assets/${s}`),
  ]) {
    const text = scripts.reduce(
      (changed, script) => changed.replaceAll(script, `next-${script}`),
      readFileSync(built(name), 'utf8'),
    );
    writeFileSync(
      built(name),
      text.replace('"index.html",revision:"', '$&next'),
    );
  }
  for (const script of scripts) {
    renameSync(built('assets', script), built('assets', `next-${script}`));
    rmSync(built('assets', `${script}.gz`));
  }
  await user.page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    document.dispatchEvent(new Event('visibilitychange'));
    while (!registration.waiting) {
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  });
};

const newScript = page => page.locator('script[src*="next-"]');
const whenUpdated = (page = user.page) =>
  newScript(page).waitFor({state: 'attached'});
const assertStays = async () => {
  await user.page.waitForTimeout(TIME_TO_UPDATE_MS);
  assert.equal(await newScript(user.page).count(), 0);
};

before(async () => {
  browser = await launchChromium();
});
beforeEach(async () => {
  folder = makeTempFolder();
  cpSync('mobile/dist', built(), {recursive: true});
  relay = await startDemo({
    dataDir: join(folder, 'data'),
    host: '127.0.0.1',
    port: 0,
    browserApp: built(),
    snapshot: smallStable(),
  });
  user = await openApp(browser, relay.app.listeningOrigin);
  await whenStored(user);
});
afterEach(async () => {
  await user.context.close();
  await relay.app.close();
  rmSync(folder, {recursive: true});
});
after(() => browser.close());

test('an update waits for a form, a recording and a transfer, and keeps what they made', async () => {
  await user.signIn('staff');
  await user.runImport();
  await fillCharge(user);
  await user.fill('Description', 'Half typed');
  await deploy();
  await assertStays();
  await user.tap('Save');
  await user.sees('Unexported');

  await user.visit('Notes', 'New note');
  await user.fill('Subject', 'A draft');
  await user.tap('Record');
  await assertStays();
  await user.tap('Stop');
  await user.control('button', 'Play recording').waitFor();

  const request = new Promise(resolve => user.page.route('**/export', resolve));
  await user.visit('Export', 'Send');
  const route = await request;
  await user.goHome();
  await assertStays();
  await route.abort();

  await whenUpdated();
  await user.sees('1 unexported change');
  await user.visit('Notes');
  await user.tapRow('A draft');
  await user.control('button', 'Play recording').waitFor();
});

test('Login updates only while it is untouched, and a waiting tab follows', async () => {
  await user.fill('Username', 'sta');
  const second = await user.context.newPage();
  await second.goto(user.page.url());
  await second.getByText('open in another tab').waitFor();
  await deploy();
  await assertStays();
  await user.fill('Username', '');
  await whenUpdated();
  await user.page.close();
  await whenUpdated(second);
  await second.getByText('Welcome to the yard').waitFor();
});
