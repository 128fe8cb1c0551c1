import {stayAwake} from '../../src/device/foreground';
import {
  choose,
  control,
  fill,
  returnToApp,
  sees,
  setSignal,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';
import {activateKeepAwake, isKeptAwake} from '../../testing/hardware/keepAwake';
import {openedDatabase} from '../../testing/hardware/sqlite';
import {offerPhoto} from '../../testing/media';

const app = shareApp();

const sendPhoto = async () => {
  await visit('Notes', 'New note');
  await choose('Horse', 'Amber Meridian');
  await fill({Subject: 'Worked well'});
  offerPhoto();
  await tap('From library');
  await sees('Remove photo');
  await tap('Send');
};

test.each(['Stop', 'Back'])(
  'the screen stays on for a recording until %s, though an upload ends meanwhile',
  async button => {
    await app.start('staff');
    await visit('Notes', 'New note');
    const endUpload = stayAwake();
    await tap('Record');
    await control('Stop');
    endUpload();
    endUpload();
    expect(isKeptAwake()).toBe(true);
    await tap(button);
    await sees(button === 'Stop' ? 'Re-record' : 'Draft');
    expect(isKeptAwake()).toBe(false);
  },
);

test('the screen stays on for an import and an upload, but not for tries with no signal', async () => {
  const seen = [];
  const look = {hold: () => seen.push(isKeptAwake())};
  app.relay.failNext('GET /snapshot', look);
  app.relay.failNext('POST /media', look);
  await app.start('staff');

  await setSignal(false);
  activateKeepAwake.mockClear();
  await sendPhoto();
  await sees('Queued');
  await returnToApp();
  expect(activateKeepAwake).not.toHaveBeenCalled();

  await setSignal(true);
  await sees('Sent');
  expect(seen).toEqual([true, true]);
  expect(isKeptAwake()).toBe(false);
});

test('an upload that breaks while the app is away goes again on return, at no cost', async () => {
  await app.start('staff');
  let reach;
  let fail;
  const reached = new Promise(resolve => (reach = resolve));
  app.relay.failNext('POST /media', {
    filter: 502,
    hold: () => new Promise(resolve => reach((fail = resolve))),
  });
  await sendPhoto();
  await sees('Sending');
  await reached;
  await returnToApp();
  fail();
  await sees('Sent');
  expect(openedDatabase().prepare('SELECT attempts FROM notes').all()).toEqual([
    {attempts: 0},
  ]);
});
