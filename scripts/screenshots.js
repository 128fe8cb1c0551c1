// Takes the README's pictures from the demo.
import {launchChromium} from '../browser-tests/testing/chromium.js';
import {startDemo} from '../browser-tests/testing/demo.js';
import {openDesk} from '../browser-tests/testing/desk.js';
import {tourApp} from '../browser-tests/testing/tour.js';
import {openApp} from '../browser-tests/testing/user.js';

const TOAST_GONE_MS = 3000;
const SITTINGS = [
  ['admin', 'light', ['home', 'horses', 'horse-edit', 'export']],
  ['staff', 'dark', ['horse']],
];

const browser = await launchChromium();
for (const [role, colorScheme, screens] of SITTINGS) {
  const demo = await startDemo();
  const user = await openApp(browser, demo.url, {colorScheme});
  await tourApp(user, role, async screen => {
    if (screens.includes(screen)) {
      await user.page.mouse.move(0, 0);
      await user.page.waitForTimeout(TOAST_GONE_MS);
      await user.page.screenshot({path: `docs/screenshots/${screen}.png`});
    }
  });
  await demo.stop();
}

const demo = await startDemo();
const desk = await openDesk(browser, demo.url, {
  viewport: {width: 1000, height: 640},
});
await desk.follow('Invoices');
await desk.see('Invoice the owners');
await desk.page.screenshot({path: 'docs/screenshots/desk.png'});
await demo.stop();
await browser.close();
