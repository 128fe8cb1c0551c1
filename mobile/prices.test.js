import {QueryClientProvider} from '@tanstack/react-query';
import {screen} from '@testing-library/react-native';

import {SIGNED_IN_SCREENS} from './navigation/AppNavigator';
import {
  choose,
  control,
  everyWord,
  fill,
  sees,
  shareApp,
  signOut,
  tap,
  visit,
} from './testing/appUser';
import {TELL_TALE, smallStable} from '../backend/testing/smallStable';

const app = shareApp();

const cachedData = () =>
  screen
    .UNSAFE_getByType(QueryClientProvider)
    .props.client.getQueryCache()
    .getAll()
    .map(({state}) => state.data);

const openScreens = () =>
  Object.keys(SIGNED_IN_SCREENS).filter(
    name => screen.UNSAFE_queryAllByType(SIGNED_IN_SCREENS[name]).length > 0,
  );

const BATCH = /Wormer · 2 horses/;
const SEVERAL = ['Charges', 'Add charge', 'Several horses', 'Select all'];

// Each stop is the taps from Home, a name or `[name, role]`, and words that show once it has loaded.
const EVERY_SCREEN = [
  [[], /unexported changes/],
  [['Horses'], 'Amber Meridian'],
  [['Horses', /Amber Meridian/], 'Recent charges'],
  [['Horses', /Amber Meridian/, 'See all charges'], /31 Dec 2026/],
  [['Horses', /Amber Meridian/, 'Edit'], 'Total 100%'],
  [['Horses', /Amber Meridian/, 'Add charge'], 'Amber Meridian'],
  [['Horses', /Amber Meridian/, 'New note'], 'oak@example.com'],
  [['Owners'], 'Larkfield Racing'],
  [['Owners', /Larkfield Racing/], '62.5%'],
  [['Owners', /Larkfield Racing/, 'Edit'], 'Add e-mail for notes'],
  [['Charges'], 'Unexported'],
  [['Charges', /^Unexported$/], 'Delete charge'],
  [['Charges', /^Exported$/], /has been exported/],
  [['Charges', BATCH], 'Change 2 charges'],
  [['Charges', BATCH, 'Change 2 charges'], /applies to all/],
  [['Charges', /Reversal of/], 'The charge that it cancels'],
  [['Charges', /Reversal of/, /Reversed/], 'Cancelled by'],
  [['Charges', ['Whole stable', 'radio']], /^\d+ charges$/],
  [[...SEVERAL, 'Done'], '2 horses'],
  [[...SEVERAL, 'Done', ['By the day', 'radio']], /^\d+ days$/],
  [SEVERAL, '2 horses chosen'],
  [['Notes'], 'Sent'],
  [['Notes', /Worked well/], 'Delivered'],
  [['Notes', /Worked well/, 'Send again', 'Preview e-mail'], 'What owners get'],
  [['Export'], 'Training day'],
  [['Import'], 'Your last import'],
  [['Menu', 'Change password'], 'Save'],
  [['Menu', 'Failure log'], /Nothing has failed|stays on the phone/],
];

const leaveForm = async taps => {
  if (taps === SEVERAL) {
    await tap('Done');
  }
  if (taps.includes('Select all')) {
    await tap('Back');
    await tap('Leave without saving');
  }
};

const walkEveryScreen = async () => {
  const words = [];
  const cached = [];
  const visited = new Set();
  for (const [taps, loaded] of EVERY_SCREEN) {
    await visit();
    for (const step of taps) {
      await tap(...[step].flat());
    }
    await sees(loaded);
    // The serial is random, and may hold the tell-tale digits.
    words.push(everyWord().replaceAll(app.stable.serial, ''));
    openScreens().forEach(name => visited.add(name));
    cached.push(...cachedData());
    await leaveForm(taps);
  }
  expect([...visited].sort()).toEqual(Object.keys(SIGNED_IN_SCREENS).sort());
  return {words: words.join('\n'), cached};
};

test('Staff find no price on any screen, straight after an Admin has used the phone', async () => {
  const [charge] = smallStable().charges;
  const charges = [1, 2, 3, 4, 5, 6].map(id => ({...charge, id: `${id}`}));
  await app.start('admin', smallStable({charges}));
  for (const nextStop of [['Export', 'Send', 'Done'], []]) {
    await visit('Horses', /Amber Meridian/, 'Add charge');
    await choose('Charge item', 'Training day');
    await fill({Rate: '177.77'});
    await tap('Save');
    if (nextStop.length === 0) {
      await tap('Save anyway');
    }
    await control('New note');
    await visit(...nextStop);
  }
  await visit(...SEVERAL, 'Done');
  await choose('Charge item', 'Wormer');
  await fill({Rate: '17.77'});
  await tap(/^Save 2 charges/);
  await sees(BATCH);
  await visit(
    'Horses',
    /Amber Meridian/,
    /31 Dec 2026/,
    'Reverse charge',
    'Reverse only',
  );
  await sees('Cancelled by');
  await visit('Horses', /Amber Meridian/, 'New note');
  await fill({Subject: 'Worked well'});
  await tap('Send');
  await sees('Sent');
  expect((await walkEveryScreen()).words).toMatch(
    /2,477\.50[^]*1,277\.25[^]*Estimate[^]*177\.77/,
  );

  await signOut();
  await app.signIn('staff');
  const {words, cached} = await walkEveryScreen();
  expect(words).not.toMatch(TELL_TALE);
  expect(words).not.toMatch(
    /Balance|Rate|×|Estimate|Split a total|^Total (?!100%)/m,
  );
  expect(cached.length).toBeGreaterThan(10);
  expect(JSON.stringify(cached)).not.toMatch(
    /"(rate|defaultRate|amount|balance)"|77\.(25|77)|772\.5/,
  );
}, 240000);
