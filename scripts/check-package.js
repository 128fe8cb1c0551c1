// Installs the packed tarball outside the checkout and makes a round trip through
// its demo. With an argument, such as a git URL, it installs that instead.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {DEMO_LOGIN} from '../backend/demo/demo.js';
import {call, jpegBytes, mp4Bytes, uploadOf} from '../backend/testing/http.js';
import {makeTempFolder} from '../backend/testing/tempFolder.js';
import {launchChromium} from '../browser-tests/testing/chromium.js';
import {startDemo} from '../browser-tests/testing/demo.js';
import {
  SAMPLE_STABLE,
  makeRoundTrip,
} from '../browser-tests/testing/roundTrip.js';
import {openApp} from '../browser-tests/testing/user.js';

const TOOLCHAIN = [
  'react-native',
  'react',
  'metro',
  'vite',
  'jest',
  '@react-native',
];

const folder = makeTempFolder();
const npm = (args, cwd) =>
  execFileSync('npm', [...args, '--loglevel', 'error'], {
    cwd,
    stdio: 'inherit',
  });

const pack = () => {
  npm(['pack', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
};

// Only an upload loads the media libraries, and sharp's binary.
const uploadMedia = async url => {
  const login = {...DEMO_LOGIN, username: 'staff'};
  const {token} = (await call(url, 'POST /auth/login', {body: login})).json;
  for (const bytes of [jpegBytes(), mp4Bytes()]) {
    const {status, text} = await call(url, 'POST /media', {
      token,
      body: uploadOf(bytes),
    });
    assert.equal(status, 200, text);
  }
};

try {
  const source = process.argv[2] ?? pack();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', source], folder);
  const installed = name => join(folder, 'node_modules', name);
  assert.deepEqual(
    TOOLCHAIN.filter(name => existsSync(installed(name))),
    [],
  );

  const demo = await startDemo({bin: installed('.bin/horse-trainer')});
  const browser = await launchChromium();
  try {
    await uploadMedia(demo.url);
    await makeRoundTrip(demo, () => openApp(browser, demo.url), SAMPLE_STABLE);
  } finally {
    await browser.close();
    await demo.stop();
  }
  console.log('The installed package made the round trip.');
} finally {
  rmSync(folder, {recursive: true});
}
