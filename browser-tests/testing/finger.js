import {setTimeout as sleep} from 'node:timers/promises';

import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_POINTS,
} from '../../mobile/src/rules/doubleTap.js';

const PRESS_MS = 60;

export const prepareFinger = page =>
  page.addInitScript(() =>
    window.addEventListener('click', click => (window.lastClick = click), true),
  );

const findPauseMs = (element, [ms, points]) => {
  element.scrollIntoViewIfNeeded();
  const {clientX: x, clientY: y, timeStamp} = window.lastClick ?? {};
  const {left, right, top, bottom} = element.getBoundingClientRect();
  const isUnderFinger =
    Math.max(left - x, x - right, top - y, y - bottom) < points;
  return isUnderFinger ? Math.max(0, timeStamp + ms - performance.now()) : 0;
};

/** A person reads what has appeared under their finger before tapping it. */
const readBeforeTapping = async target => {
  await sleep(
    await target.evaluate(findPauseMs, [DOUBLE_TAP_MS + 5, DOUBLE_TAP_POINTS]),
  );
};

export const tapOnce = async target => {
  await readBeforeTapping(target);
  await target.click();
};

export const centreOf = async target => {
  await readBeforeTapping(target);
  const {x, y, width, height} = await target.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

const INPUTS = {
  mouse: (point, isDown) => [
    'Input.dispatchMouseEvent',
    {
      ...point,
      type: isDown ? 'mousePressed' : 'mouseReleased',
      button: 'left',
      clickCount: 1,
    },
  ],
  touch: (point, isDown) => [
    'Input.dispatchTouchEvent',
    {
      type: isDown ? 'touchStart' : 'touchEnd',
      touchPoints: isDown ? [point] : [],
    },
  ],
};

/**
 * Taps each point, whatever is there by then, with `gapMs` off the glass in
 * between. As from hardware, events carry their own times, which a busy machine
 * cannot stretch.
 */
export const tapBlindly = async (page, points, {gapMs, input}) => {
  const devtools = await page.context().newCDPSession(page);
  let time = Date.now();
  for (const point of points) {
    for (const isDown of [true, false]) {
      await sleep(Math.max(0, time - Date.now()));
      const [method, event] = INPUTS[input](point, isDown);
      await devtools.send(method, {...event, timestamp: time / 1000});
      time += isDown ? PRESS_MS : gapMs;
    }
  }
  await devtools.detach();
  // Long enough for what a stray tap began to show.
  await sleep(300);
};
