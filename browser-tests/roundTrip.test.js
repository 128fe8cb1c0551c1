import {test} from 'node:test';

import {SAMPLE_STABLE, makeRoundTrip} from './testing/roundTrip.js';
import {shareBrowser} from './testing/suite.js';

const suite = shareBrowser();

test('the sample stable makes the round trip', () =>
  makeRoundTrip(suite.demo, suite.openApp, SAMPLE_STABLE));

test('a second tab waits for the first, and harms nothing', async () => {
  const user = await suite.start('admin');
  const second = await user.context.newPage();
  await second.goto(suite.demo.url);
  await second.getByText('open in another tab').waitFor();
  await user.page.close();
  await second.getByText('Last import').waitFor();
});
