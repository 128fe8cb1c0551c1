import assert from 'node:assert/strict';

import axe from 'axe-core';

import {DEMO_LOGIN} from '../../backend/demo/demo.js';

const WIDTHS = [320, 390, 1280];

const findFaults = async () => {
  await document.fonts.ready;
  // The desk's policy would stop axe from fetching the stylesheet.
  const {violations} = await window.axe.run({preload: false});
  const {scrollWidth, clientWidth} = document.documentElement;
  return [
    ...violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`),
    ...(scrollWidth > clientWidth ? [`${scrollWidth} wide`] : []),
  ];
};

/** An Admin signed in at the desk, by default the demo's. `options` are Playwright's. */
export const openDesk = async (
  browser,
  url,
  {login = {...DEMO_LOGIN, username: 'admin'}, ...options} = {},
) => {
  const context = await browser.newContext({baseURL: url, ...options});
  const page = await context.newPage();
  const blocked = [];
  page.on('console', message => {
    if (/Content Security Policy/.test(message.text())) {
      blocked.push(message.text());
    }
  });
  const control = (role, name) =>
    page.getByRole(role, {name, exact: true}).first();

  const desk = {
    page,
    follow: name => control('link', name).click(),
    press: name => control('button', name).click(),
    fill: (label, text) => page.getByLabel(label, {exact: true}).fill(text),
    see: text => page.getByText(text).first().waitFor(),
    /** Fails on a serious axe-core finding or sideways overflow. With DESK_PICTURES=FOLDER it keeps pictures. */
    check: async name => {
      await page.waitForLoadState();
      await page.evaluate(axe.source);
      for (const width of WIDTHS) {
        await page.setViewportSize({width, height: 800});
        const faults = [...(await page.evaluate(findFaults)), ...blocked];
        if (process.env.DESK_PICTURES) {
          const path = `${process.env.DESK_PICTURES}/${name}-${width}.png`;
          await page.screenshot({path, fullPage: true, caret: 'initial'});
        }
        assert.deepEqual(faults, [], `${name} at ${width}: ${faults}`);
      }
    },
  };

  await page.goto('/desk');
  await desk.fill('Serial number', login.serial);
  await desk.fill('Username', login.username);
  await desk.fill('Password', login.password);
  await desk.press('Sign in');
  await control('button', 'Sign out').waitFor();
  return desk;
};
