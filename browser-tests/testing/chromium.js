import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

const launchOptions = (args = []) => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM.',
    );
  }
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--disable-quic', ...args],
  };
};

export const launchChromium = args => chromium.launch(launchOptions(args));

/** Stands in for a browser, and keeps its one context's storage in `folder`. */
export const withProfile = folder => ({
  newContext: options =>
    chromium.launchPersistentContext(folder, {...launchOptions(), ...options}),
});
