import {after, afterEach, before, beforeEach} from 'node:test';

import {launchChromium} from './chromium.js';
import {startDemo} from './demo.js';
import {openDesk} from './desk.js';
import {openApp} from './user.js';

/** One Chromium for a test file, and a new demo for each of its tests. */
export const shareBrowser = snapshot => {
  let browser;
  const suite = {
    openApp: options => openApp(browser, suite.demo.url, options),
    openDesk: (options, url = suite.demo.url) =>
      openDesk(browser, url, options),
    /** Signed in and imported. */
    start: async (username, options) => {
      const user = await suite.openApp(options);
      await user.signIn(username);
      await user.runImport();
      return user;
    },
  };
  before(async () => {
    browser = await launchChromium();
  });
  beforeEach(async () => {
    suite.demo = await startDemo({snapshot});
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    await suite.demo.stop();
  });
  after(() => browser.close());
  return suite;
};
