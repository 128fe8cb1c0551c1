import {act, screen} from '@testing-library/react-native';

import {addDays} from '../../../contract/days';
import {DateInput} from '../../components/fields/DateInput';
import {showCalendarDate} from '../../src/locales/format';
import {today} from '../../src/rules/dates';
import {
  choose,
  fill,
  isShown,
  runExport,
  sees,
  shareApp,
  tap,
  visit,
} from '../../testing/appUser';

const app = shareApp();
const TODAY = showCalendarDate(today());

const pickDay = day =>
  act(async () =>
    screen.UNSAFE_getAllByType(DateInput).at(-1).props.onChange(day),
  );

const changeShares = async () => {
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({
    'Share of Larkfield Racing': '75',
    'Share of Hollow Oak Stud': '25',
  });
  await tap('Save');
  await sees('Your accounting program may ignore this date.');
};

test('changed shares ask for their day, which can be moved or taken back', async () => {
  await app.start('staff');
  await changeShares();
  await pickDay(addDays(today(), 1));
  await tap('Save from this day');
  await sees('Choose today or an earlier day.');
  await pickDay('2026-12-13');
  await tap('Save from this day');
  await sees('Owners since 13 Dec 2026');
  await sees('Larkfield Racing 62.5%, Hollow Oak Stud 37.5%');

  await tap('Change date');
  await pickDay('2026-12-02');
  await tap('Save from this day');
  await sees('Until 1 Dec 2026');
  await visit('Export');
  await sees(/^Larkfield Racing: 62.5% → .* New shares from 2 Dec 2026$/);

  await visit('Horses', /Amber Meridian/, 'Take back sale');
  await sees('Take back the sale of 2 Dec 2026?');
  await tap('Take back sale');
  await sees('Sale taken back');
  await visit();
  await sees('No unexported changes');
});

test('the question can be cancelled, or answered with a correction', async () => {
  await app.start('admin');
  await changeShares();
  await tap('Cancel');
  await tap('Save');
  await tap('It is a correction');
  await sees('Unexported edits');
  expect(isShown('Earlier shares')).toBe(false);
});

test('the running total is the true sum, also of shares that break a rule', async () => {
  await app.start('staff');
  await visit('Horses', /Amber Meridian/, 'Edit');
  await fill({
    'Share of Larkfield Racing': '100',
    'Share of Hollow Oak Stud': '150',
  });
  await sees('Total 250%');
  await fill({
    'Share of Larkfield Racing': '33.33333',
    'Share of Hollow Oak Stud': '33.33333',
  });
  await sees('Total 66.66666%');
});

test('a horse’s page has its owners and charges above its pedigree', async () => {
  await app.start('staff');
  await visit('Horses', /Amber Meridian/);
  await sees('Profile');
  const headings = screen.getAllByText(/^(Owners|Recent charges|Sire)$/);
  expect(headings.map(({props}) => props.children)).toEqual([
    'Owners',
    'Recent charges',
    'Sire',
  ]);
});

test('a horse arrives, leaves and returns today unless told otherwise', async () => {
  await app.start('staff');
  await visit('Horses', 'Add horse');
  await fill({Name: 'Evening Ledger'});
  await tap('Save');
  await sees('Profile');

  await visit('Horses', /Amber Meridian/, 'Edit');
  await choose('Status', 'Departed');
  await sees(TODAY);
  await pickDay('2026-12-09');
  await tap('Save');
  await sees(/Last day: blank → 9 Dec 2026/);
  await runExport();

  await visit('Horses');
  await tap('All', 'radio');
  await tap(/Amber Meridian/);
  await tap('Edit');
  await choose('Status', 'Active');
  await tap('Save');
  await sees(/No day rate covers 1–9 Dec 2026/);
  await tap('Charge those days');
  await choose('Charge item', 'Training day');
  await sees('9 days');
  await tap('Save');
  await sees('Charge saved');
  await tap('Save');
  await sees(/Last day: 9 Dec 2026 → blank/);
  await runExport();
  expect(app.stable.received('horses')).toMatchObject([
    {name: 'Evening Ledger', arrivedOn: today(), leftOn: null},
    {status: 'departed', leftOn: '2026-12-09'},
    {status: 'active', arrivedOn: today(), leftOn: null},
  ]);
});
