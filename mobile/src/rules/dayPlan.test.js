import fc from 'fast-check';

import {billingMonth} from './dates';
import {listLeavers, planDays} from './dayPlan';
import {addDays} from '../../../contract/days';

const dec = day => addDays('2026-11-30', day);
const days = (first, last) => ({fromDate: dec(first), date: dec(last)});
const period = days(1, 31);
const horse = (id, details) => ({
  id,
  status: 'active',
  arrivedOn: null,
  leftOn: null,
  ...details,
});
const charge = (horseId, details) => ({
  horseId,
  itemCode: 'DAY',
  fromDate: null,
  ...details,
});
const plan = (horses, charges = [], settings) =>
  planDays(horses, charges, {
    period,
    itemCode: 'DAY',
    choices: {},
    ...settings,
  });

test.each([
  ['2027-01-10', period],
  ['2026-12-11', period],
  ['2028-03-01', {fromDate: '2028-02-01', date: '2028-02-29'}],
])('on %s the period is %j', (today, expected) => {
  expect(billingMonth(today)).toEqual(expected);
});

test('exceptions come first, each with its stretches and reason', () => {
  const plans = plan(
    [
      horse('whole'),
      horse('came', {arrivedOn: dec(13)}),
      horse('went', {status: 'departed', leftOn: dec(9)}),
      horse('gap'),
      horse('lump'),
    ],
    [charge('gap', days(10, 14)), charge('lump', {date: dec(31)})],
  );
  expect(plans).toMatchObject([
    {days: 19, reasons: [{code: 'arrived'}], isTicked: true},
    {days: 9, reasons: [{code: 'left'}], isTicked: true},
    {stretches: [days(1, 9), days(15, 31)], reasons: [{code: 'charged'}]},
    {days: 31, reasons: [{code: 'undated'}], isTicked: false},
    {horse: {id: 'whole'}, days: 31, reasons: []},
  ]);
});

test('another item’s days are pointed out, and can be left out', () => {
  const spell = [charge('a', {itemCode: 'SPELL', ...days(20, 40)})];
  expect(plan([horse('a')], spell)).toMatchObject([
    {days: 31, hasOthers: true},
  ]);
  expect(plan([horse('a')], spell, {leavesOutOthers: true})).toMatchObject([
    {stretches: [days(1, 19)]},
  ]);
});

test('changed dates replace the stay, but not what is charged already', () => {
  const choices = {a: {span: days(5, 20)}};
  expect(
    plan([horse('a', {arrivedOn: dec(13)})], [charge('a', days(18, 31))], {
      choices,
    }),
  ).toMatchObject([{stretches: [days(5, 17)]}]);
});

test('horses that left since the period began are offered, and ticked with the whole yard', () => {
  const horses = [
    horse('a'),
    horse('b'),
    ...[0, 9, 33].map(day =>
      horse(`left ${day}`, {status: 'departed', leftOn: dec(day)}),
    ),
  ];
  const offered = ids => plan(listLeavers(horses, ids, period));
  expect(offered(['a', 'b'])).toMatchObject([
    {days: 9, isTicked: true},
    {days: 31, isTicked: true},
  ]);
  expect(offered(['a'])).toMatchObject([{isTicked: false}, {isTicked: false}]);
});

test('a day is planned exactly when the horse was there and it is uncharged', () => {
  const range = fc
    .tuple(fc.integer({min: -5, max: 36}), fc.nat(20))
    .map(([first, length]) => days(first, first + length));
  const covers = (stretches, day) =>
    stretches.filter(({fromDate, date}) => fromDate <= day && day <= date)
      .length;
  fc.assert(
    fc.property(range, fc.array(range, {maxLength: 4}), (stay, charged) => {
      const [{stretches}] = plan(
        [horse('a', {arrivedOn: stay.fromDate, leftOn: stay.date})],
        charged.map(taken => charge('a', taken)),
      );
      for (let day = -6; day < 60; day += 1) {
        const isDue =
          covers([period], dec(day)) &&
          covers([stay], dec(day)) &&
          !covers(charged, dec(day));
        expect(covers(stretches, dec(day))).toBe(Number(isDue));
      }
    }),
    {seed: 1, numRuns: 200},
  );
});
