import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () =>
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

export const launchChromium = () => {
  const executablePath = findChromium();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--disable-quic'],
  });
};
