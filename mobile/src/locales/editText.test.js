import {showEdits} from './editText';
import {i18n} from './i18n';

const shares = percents =>
  Object.entries(percents).map(([name, sharePercent]) => ({
    ownerId: name,
    name,
    sharePercent,
  }));
const history = (...days) => days.map(until => ({until, ownerships: []}));
const linesOf = (field, before, after) =>
  showEdits([{field, before, after}]).split('\n');

test('of shares, only those that differ are named', () => {
  expect(
    linesOf(
      'ownerships',
      shares({Ash: 50, Birch: 25, Cedar: 25}),
      shares({Ash: 50, Birch: 40, Damson: 10}),
    ),
  ).toEqual([
    'Birch: 25% → 40%',
    'Cedar: 25% → no share',
    'Damson: no share → 10%',
  ]);
});

test('a syndicate’s changes end in a count', () => {
  const members = Array.from({length: 1250}, (_, at) => [`M${at}`, 0.08]);
  const lines = linesOf('ownerships', shares(Object.fromEntries(members)), []);
  expect(lines).toHaveLength(11);
  expect(lines.at(-1)).toBe('1,240 more shares changed');
});

test('a sale is named by its first day', () => {
  expect(
    linesOf(
      'earlierShares',
      history('2026-05-31', '2026-12-12'),
      history('2026-05-31', '2026-12-01'),
    ),
  ).toEqual(['Sale of 13 Dec 2026 taken back', 'New shares from 2 Dec 2026']);
});

test('counts are grouped in thousands, and years are not', () => {
  expect(i18n.t('count.charges', {count: 30000})).toBe('30,000 charges');
  expect(i18n.t('owner.foaled', {year: 2024})).toBe('Foaled 2024');
});
