import {PALETTES} from '../../../mobile/src/theme/tokens.js';
import {signInAtDesk, visitDesk} from '../../testing/deskVisitor.js';
import {shareStandIn} from '../../testing/standIn.js';

const relay = shareStandIn({trustProxy: '127.0.0.1'});

test('an Admin signs in and out', async () => {
  const stable = relay.addStable();
  const desk = await signInAtDesk(relay.url, stable.login('admin'));
  expect((await desk.get('/desk/')).words).toContain(stable.serial);
  expect((await desk.get('/desk/nothing')).words).toContain('Not found');
  expect((await desk.post('/desk/sign-out')).words).toContain('signed out');
  expect((await desk.get('/desk')).words).not.toContain('signed out');
  expect((await desk.get('/desk')).path).toBe('/desk/sign-in');
});

test('the stylesheet has the app’s colours, and its font is served', async () => {
  const {get} = visitDesk(relay.url);
  const {html: css} = await get('/desk/assets/desk.css');
  const declared = [...css.matchAll(/--([\w-]+): (#\w+)/g)];
  expect(declared).toHaveLength(32);
  declared.forEach(([, name, colour], index) => {
    const token = name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
    expect(colour).toBe(PALETTES[index < 16 ? 'light' : 'dark'][token]);
  });
  expect((await get('/desk/fonts/Roboto-Bold.ttf')).status).toBe(200);
});
