import {comparableName, sortKeyOf} from './nameKeys.js';

test('names sort without regard to case and accents', () => {
  const sorted = ['alpha', 'Éclair', 'EDEN', 'Île de Brume', 'zed'];
  expect(sorted.map(sortKeyOf).sort()).toEqual(sorted.map(sortKeyOf));
});

test.each([
  ["O'Dalaigh Stud", 'O’Dálaigh Stud', true],
  ['O Dalaigh', 'O’Dalaigh', true],
  [' tom  smith', 'Tom Smith', true],
  ['Sea-Bird', 'Sea Bird', true],
  ['?', '? ', true],
  ['Tom Smith', 'Smith Tom', false],
  ['Tom Smith', 'Tom Smithson', false],
  ['?', '!', false],
])('“%s” and “%s” are one name: %s', (one, other, isSame) => {
  expect(comparableName(one) === comparableName(other)).toBe(isSame);
});
