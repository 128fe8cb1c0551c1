import {showAmount, showCalendarDate, showRate} from './format';
import {showCounts, showFailure} from './phrases';
import {fromDateText, toDateText} from '../rules/dates';

test('money is grouped, and an unknown price is a dash', () => {
  expect([2418.5, -120, -0.001, 0, null].map(showAmount)).toEqual([
    '2,418.50',
    '−120.00',
    '0.00',
    '0.00',
    '–',
  ]);
  expect(showRate(1234.0055)).toBe('1,234.0055');
});

test('a date stays the same day, and one in another form is shown as it is', () => {
  expect(toDateText(fromDateText('2027-01-01'))).toBe('2027-01-01');
  expect(['2027-01-01', '01/02/2027'].map(showCalendarDate)).toEqual([
    '1 Jan 2027',
    '01/02/2027',
  ]);
});

test('counts read as a sentence', () => {
  expect(showCounts({horses: 2, owners: 1, charges: 0, notes: 3})).toBe(
    '2 horses, 1 owner and 3 notes',
  );
});

test('text from outside stays text', () => {
  const reason = '$t(common.save) {{reason}} <b>';
  expect(showFailure({code: 'refused', reason})).toBe(
    `The relay refused: ${reason}`,
  );
});
