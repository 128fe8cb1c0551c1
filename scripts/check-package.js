// Installs the packed tarball outside the checkout, makes a round trip through its demo,
// and goes from spreadsheets to an invoice. With an argument, such as a git URL, it
// installs that instead.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

import {DEMO_LOGIN} from '../backend/demo/demo.js';
import {runCli, startCli} from '../backend/testing/cli.js';
import {call, jpegBytes, mp4Bytes, uploadOf} from '../backend/testing/http.js';
import {samplePath} from '../backend/testing/sheets.js';
import {makeTempFolder} from '../backend/testing/tempFolder.js';
import {launchChromium} from '../browser-tests/testing/chromium.js';
import {startDemo} from '../browser-tests/testing/demo.js';
import {
  SAMPLE_STABLE,
  makeRoundTrip,
} from '../browser-tests/testing/roundTrip.js';
import {openApp} from '../browser-tests/testing/user.js';
import {addDays, utcToday} from '../contract/days.js';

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

const invoiceFromSheets = async (bin, browser) => {
  const data = ['--data', join(folder, 'data')];
  const run = async (command, ...paths) => {
    const {code, stdout, stderr} = await runCli(
      [...command.split(' '), ...paths, ...data],
      {bin, input: DEMO_LOGIN.password},
    );
    assert.equal(code, 0, stderr);
    return stdout.trim().split('\n').at(-1);
  };
  const {serial} = DEMO_LOGIN;
  await run(`stable add ${serial}`);
  await run(`user add ${serial} admin --role admin`);
  await run(`stable set ${serial} --dates dmy`);
  await run(`load ${serial} owners`, samplePath('owners-xero.csv'));
  await run(`load ${serial} horses`, samplePath('horses.xlsx'));
  await run(`load ${serial} items`, samplePath('items-xero.csv'));

  const relay = await startCli(['serve', '--app', ...data], {bin});
  try {
    const user = await openApp(browser, relay.url);
    await user.signIn('admin');
    await user.runImport();
    await user.open('Horses', 'Amber Meridian');
    await user.tap('Add charge');
    await user.choose('Charge item', 'Training day');
    await user.tap('Save');
    await user.sees('Charge saved');
    await user.runExport();
  } finally {
    await relay.stop();
  }

  const number = await run(
    `invoices create ${serial} --through ${addDays(utcToday(), 1)}`,
  );
  const file = await run(
    `invoices write ${serial} ${number} --format xero --out`,
    folder,
  );
  assert.match(
    readFileSync(file, 'utf8'),
    /^Côte-Verte Farm,.*,1,15\.50,.*\r\nLarkfield Racing,.*,1,46\.50,/m,
  );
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

  const bin = installed('.bin/horse-trainer');
  const demo = await startDemo({bin});
  const browser = await launchChromium();
  try {
    await uploadMedia(demo.url);
    await makeRoundTrip(demo, () => openApp(browser, demo.url), SAMPLE_STABLE);
    await invoiceFromSheets(bin, browser);
  } finally {
    await browser.close();
    await demo.stop();
  }
  console.log('The installed package made the round trip, and an invoice.');
} finally {
  rmSync(folder, {recursive: true});
}
