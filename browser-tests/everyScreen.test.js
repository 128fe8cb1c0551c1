import assert from 'node:assert/strict';
import {test} from 'node:test';

import axe from 'axe-core';

import {shareBrowser} from './testing/suite.js';
import {tourApp} from './testing/tour.js';

const suite = shareBrowser();

const findSeriousViolations = async () => {
  // A toast that is fading in has not reached its contrast yet.
  await new Promise(resolve => setTimeout(resolve, 400));
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`);
};

const findClippedText = () =>
  [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      text =>
        text.checkVisibility() &&
        text.scrollWidth > text.clientWidth + 1 &&
        !text.matches('input') &&
        // In a list, an e-mail address ends in an ellipsis rather than breaking.
        !/^\S+@\S+$/.test(text.textContent),
    )
    .map(text => `clipped: ${text.textContent}`);

for (const [role, colorScheme, width] of [
  ['admin', 'light', 320],
  ['staff', 'dark', 390],
]) {
  test(`${role}, ${colorScheme}, ${width} wide: accessible, quiet and private`, async () => {
    const user = await suite.openApp({
      colorScheme,
      viewport: {width, height: 700},
    });
    await user.page.evaluate(axe.source);
    const findings = [];
    await tourApp(user, role, async screen => {
      for (const check of [findSeriousViolations, findClippedText]) {
        findings.push(
          ...(await user.page.evaluate(check)).map(
            found => `${screen}: ${found}`,
          ),
        );
      }
    });
    assert.deepEqual(findings, []);
    // The tour sends a note and an export without a signal, and the browser remarks on each try.
    assert.deepEqual(
      [...new Set(user.errors)],
      ['Failed to load resource: net::ERR_INTERNET_DISCONNECTED'],
    );
    assert.deepEqual([...user.origins], [suite.demo.url]);
  });
}
