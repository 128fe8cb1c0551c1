import assert from 'node:assert/strict';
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

for (const [timezoneId, time] of [
  ['America/Los_Angeles', '2027-01-01T23:30:00-08:00'],
  ['Pacific/Auckland', '2027-01-01T00:30:00+13:00'],
]) {
  test(`a charge entered on New Year’s Day in ${timezoneId} keeps its date`, async () => {
    const user = await suite.openApp({timezoneId});
    await user.page.clock.setSystemTime(time);
    await user.signIn('staff');
    await user.runImport();
    await user.visit('Charges', 'Add charge');
    await user.fill('Find a horse', 'desert');
    await user.tap('Désert Vif (FR)');
    await user.choose('Charge item', 'Wormer');
    await user.tap('Save');
    await user.sees('1 Jan 2027');
    await user.runExport();
    assert.equal((await suite.demo.collect('charges'))[0].date, '2027-01-01');
  });
}
