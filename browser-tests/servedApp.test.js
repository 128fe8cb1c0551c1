import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {afterEach, beforeEach, test} from 'node:test';

import {withProfile} from './testing/chromium.js';
import {fillCharge, serveApp, whenStored} from './testing/servedApp.js';
import {openApp} from './testing/user.js';
import {makeTempFolder} from '../backend/testing/tempFolder.js';
import {MARKED, markedStable} from '../mobile/testing/markedPrices.js';
import {findStored} from '../mobile/testing/storedBytes.js';

let folder;
let relay;
let user;

const profile = () => join(folder, 'profile');
const launch = async () => {
  user = await openApp(withProfile(profile()), relay.url);
};
const signOut = async () => {
  await user.signOut();
  await user.sees('Signing in again needs a signal');
  await user.tap('Sign out');
};
const billedRates = async () =>
  (await relay.listCharges()).map(({rate}) => rate);

/** Closes the browser, so that everything is on disk. */
const findOnDisk = async values => {
  await user.context.close();
  return findStored(profile(), values);
};

beforeEach(async () => {
  folder = makeTempFolder();
  relay = await serveApp(join(folder, 'data'), markedStable());
  await launch();
});
afterEach(async () => {
  await user.context.close();
  await relay.stop();
  rmSync(folder, {recursive: true});
});

test('it can be installed, and opens and takes a charge with the relay stopped', async () => {
  await user.signIn('staff');
  await user.runImport();
  await whenStored(user);
  const devTools = await user.context.newCDPSession(user.page);
  assert.deepEqual(await devTools.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });
  assert.deepEqual(user.errors, []);
  await devTools.send('Network.clearBrowserCache');
  await user.context.close();
  await relay.stop();

  await launch();
  await fillCharge(user);
  await user.tap('Save');
  await user.sees('Unexported');
  assert.equal(await user.page.evaluate(() => document.fonts.size), 4);
  await relay.start();
  await user.runExport();
  assert.equal((await relay.listCharges()).length, 1);

  for (const path of [
    '/desk',
    '/demo',
    '/snapshot',
    '/media/a-link.jpg',
    '/app-settings',
  ]) {
    const response = await user.page.goto(relay.url + path);
    assert.equal(response.fromServiceWorker(), false, path);
  }
  const cached = await user.page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(stores.map(store => store.keys()));
    return requests.flat().map(({url}) => new URL(url).pathname);
  });
  assert.deepEqual(
    cached.filter(path => !/^\/(assets|icons)\//.test(path)).sort(),
    ['/index.html', '/manifest.webmanifest'],
  );
});

test('files carry their headers, and the page may reach only its relay', async () => {
  const headerOf = async (path, name) =>
    (await fetch(relay.url + path)).headers.get(name);
  const script = await user.page.locator('script[src]').getAttribute('src');
  assert.match(await headerOf(script, 'cache-control'), /immutable/);
  assert.equal(await headerOf(script, 'content-encoding'), 'gzip');
  for (const path of ['/', '/sw.js', '/assets/sqlite3.wasm']) {
    assert.equal(await headerOf(path, 'cache-control'), 'no-cache', path);
  }
  for (const path of ['/app-settings', '/assets/gone.js']) {
    assert.equal(await headerOf(path, 'cache-control'), 'no-store', path);
  }

  // The same relay under another name is another origin.
  const elsewhere = relay.url.replace('127.0.0.1', 'localhost');
  const reach = url =>
    user.page.evaluate(
      address =>
        fetch(`${address}/health`, {mode: 'no-cors'}).then(
          () => true,
          () => false,
        ),
      url,
    );
  assert.deepEqual(
    [await reach(relay.url), await reach(elsewhere)],
    [true, false],
  );
});

test('after signing out offline, the profile on disk holds only the unexported rate', async () => {
  const answer = user.page.waitForResponse('**/auth/login');
  await user.signIn('admin');
  const {token, rateKey} = await (await answer).json();
  const secrets = {...MARKED, token, rateKey};
  await user.runImport();
  await fillCharge(user, MARKED.exportedRate);
  await user.tap('Save');
  await user.sees('Unexported');
  await user.runExport();
  await fillCharge(user, MARKED.unexportedRate);
  await user.tap('Save');
  await user.tap('Save anyway');
  await user.sees('Unexported');
  await whenStored(user);
  assert.deepEqual(await findOnDisk(secrets), Object.keys(secrets));

  await relay.stop();
  await launch();
  await signOut();
  await user.sees('have been removed');
  assert.deepEqual(await findOnDisk(secrets), ['unexportedRate']);

  await relay.start();
  await launch();
  await user.signIn('staff');
  await user.runExport();
  assert.deepEqual(await billedRates(), [
    MARKED.exportedRate,
    MARKED.unexportedRate,
  ]);
});

/** As if the tab died just after the copy's first page was written for the nth time. */
const dieMidCommit = nth => {
  const handle = self.FileSystemSyncAccessHandle.prototype;
  const {write, read} = handle;
  const nameOf = file => {
    const header = new Uint8Array(64);
    read.call(file, header, {at: 0});
    return new TextDecoder().decode(header).split('\0')[0];
  };
  let left = nth;
  handle.write = function (bytes, {at}) {
    const written = write.call(this, bytes, {at});
    if (
      at === 4096 &&
      nameOf(this) === '/horse-trainer.sqlite' &&
      --left === 0
    ) {
      handle.write = handle.truncate = () => {
        throw new Error('The tab is gone');
      };
    }
    return written;
  };
};

for (const [nth, step] of [
  [1, 'prices are deleted'],
  [2, 'the file is rewritten'],
]) {
  test(`a tab that dies while ${step} loses nothing, and the next start finishes`, async () => {
    await user.signIn('admin');
    await user.runImport();
    await fillCharge(user, MARKED.unexportedRate);
    await user.tap('Save');
    await user.sees('Unexported');
    await user.page.workers()[0].evaluate(dieMidCommit, nth);
    await signOut();
    await user.sees('could not be removed');
    await user.page.reload();
    await user.sees('Welcome to the yard');
    assert.deepEqual(await findOnDisk(MARKED), ['unexportedRate']);

    await launch();
    await user.signIn('staff');
    await user.runExport();
    assert.deepEqual(await billedRates(), [MARKED.unexportedRate]);
  });
}
