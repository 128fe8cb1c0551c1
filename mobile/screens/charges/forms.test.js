import {act, screen} from '@testing-library/react-native';

import {smallStable} from '../../../backend/testing/smallStable';
import {addDays} from '../../../contract/days';
import {DateInput} from '../../components/fields/DateInput';
import {today} from '../../src/rules/dates';
import {
  choose,
  everyWord,
  field,
  fill,
  isShown,
  sees,
  shareApp,
  signOut,
  tap,
  visit,
} from '../../testing/appUser';
import {openedDatabase} from '../../testing/hardware/sqlite';

const app = shareApp();
const ago = days => addDays(today(), -days);

const saved = () =>
  openedDatabase()
    .prepare(
      "SELECT * FROM charges WHERE exportState = 'pending' ORDER BY rowid",
    )
    .all();
const pickDay = async (label, day) => {
  await field(label);
  const input = screen
    .UNSAFE_getAllByType(DateInput)
    .findLast(({props}) => props.label === label);
  await act(async () => input.props.onChange(day));
};
const startFor = async item => {
  await visit('Horses', /Amber Meridian/, 'Add charge');
  await choose('Charge item', item);
};
const startForAll = async item => {
  await visit('Charges', 'Add charge', 'Several horses', 'Select all', 'Done');
  await choose('Charge item', item);
};
const save = async (label = 'Save') => {
  await tap(label);
  await sees(/[Cc]harges? saved/);
};
const openSaved = () => visit('Horses', /Amber Meridian/, /Unexported/);

test('a double names who entered the first, and a batch can skip it', async () => {
  await app.start('admin');
  await startFor('Wormer');
  await save();
  await signOut();
  await app.signIn('staff');

  await startForAll('Wormer');
  expect(isShown('Split a total')).toBe(false);
  await tap('Save 2 charges');
  await sees(/^Amber Meridian already has Wormer for .*, entered by admin\.$/);
  await save('Skip those');
  expect(saved()).toMatchObject([
    {horseId: 'amber'},
    {horseId: 'bold', isMeantTwice: null},
  ]);
});

test('a far date is questioned, and an impossible year refused', async () => {
  await app.start('staff');
  await startFor('Wormer');
  await pickDay('Date', '2072-01-06');
  await tap('Save');
  await sees(/^Enter a year from/);
  for (const [day, words] of [
    [ago(-1), /is after today/],
    [ago(91), /is over 90 days ago/],
  ]) {
    await pickDay('Date', day);
    await tap('Save');
    await sees(words);
    await tap('Keep editing');
  }
  expect(saved()).toEqual([]);
});

test('a typed rate stays, an untouched one follows the item, and no old text lingers', async () => {
  await app.start('admin');
  const valueOf = async label => (await field(label)).props.value;
  await startFor('Wormer');
  await sees('Staff can read this.');
  await fill({Description: 'Wormer, second dose'});
  await choose('Charge item', 'Training day');
  expect([await valueOf('Rate'), await valueOf('Description')]).toEqual([
    '77.25',
    'second dose',
  ]);
  await tap('Back');
  await tap('Leave without saving');

  await tap('Add charge');
  await fill({Rate: '55'});
  await choose('Charge item', 'Wormer');
  await save();
  expect(saved()).toMatchObject([
    {rate: 55, wasDefaultRate: 0, description: ''},
  ]);
});

test('Staff are told, without a figure, that another item drops an Admin’s rate', async () => {
  await app.start('admin');
  await startFor('Wormer');
  await fill({Rate: '177'});
  await save();
  await signOut();
  await app.signIn('staff');
  await openSaved();
  await choose('Charge item', 'Training day');
  await sees(/^An Admin set the rate/);
  expect(everyWord().replaceAll(app.stable.serial, '')).not.toMatch(/77/);
  await save();
  expect(saved()).toMatchObject([{itemCode: 'DAY', rate: null}]);
});

test('"Save and add another" keeps the horses and the date, and offers the last item first', async () => {
  await app.start('staff');
  await startForAll('Wormer');
  await pickDay('Date', ago(3));
  await save('Save and add another');
  await tap('Charge item');
  expect(everyWord()).toMatch(/Choose\nWormer\nTraining day/);
  await tap('Done');
  await choose('Charge item', 'Training day');
  await tap('Save 2 charges');
  await sees('Your charges');
  expect(
    saved().map(
      ({horseId, itemCode, date}) => `${horseId} ${itemCode} ${date}`,
    ),
  ).toEqual(
    ['amber WORM', 'bold WORM', 'amber DAY', 'bold DAY'].map(
      line => `${line} ${ago(3)}`,
    ),
  );
});

test('by the day leaves out what is charged, and keeps the dates in the description true', async () => {
  const [charge] = smallStable().charges;
  const charges = [
    {...charge, id: 'days', fromDate: ago(16), date: ago(14)},
    {...charge, id: 'spell', itemCode: 'WORM', fromDate: ago(11), date: ago(5)},
  ];
  await app.start('staff', smallStable({charges}));
  await startFor('Training day');
  await tap('By the day', 'radio');
  await pickDay('From', ago(20));
  await pickDay('To', ago(10));
  await fill({Description: 'x'.repeat(100)});
  await sees('8 days');
  await tap('Leave those days out');
  await sees('6 days');
  await save('Save 2 charges');
  expect(saved()).toMatchObject([
    {fromDate: ago(20), date: ago(17), quantity: 4},
    {fromDate: ago(13), date: ago(12), quantity: 2},
  ]);
  saved().forEach(({description}) =>
    expect(description).toMatch(/^x{70,}, \d.*\d{4}$/),
  );

  await openSaved();
  await fill({Description: 'Grass'});
  await pickDay('To', ago(20));
  expect((await field('Quantity')).props.value).toBe('1');
  await fill({Quantity: '3'});
  await tap('Save');
  await sees('The quantity is 3, but the period has 1 day.');
  await save('Save anyway');
  expect(saved()[0].description).toMatch(/^Grass, \d+ \w{3} \d{4}$/);
});

test('a total to split must be there, in whole cents', async () => {
  await app.start('admin');
  await startForAll('Wormer');
  await tap('Split a total', 'radio');
  await tap('Save 2 charges');
  await sees('This is required.');
  await fill({Total: '10.0051'});
  await tap('Save 2 charges');
  await sees('Use at most 2 decimals.');
  await fill({Total: '45.55'});
  await save('Save 2 charges · 45.55');
  expect(saved()).toMatchObject([{rate: 22.78}, {rate: 22.77}]);
});
