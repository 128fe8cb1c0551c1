import {standingProblems} from './standingProblems.js';

const rowsOf = letters => [...letters].map(typed => ({typed}));

test.each([
  ['mending a row', 'abc', 'aXc', {a: 0, c: 2}],
  ['changing every row', 'abc', 'XYZ', {}],
  ['adding a row', 'ab', 'abX', {a: 0, b: 1}],
  ['removing the first row', 'abc', 'bc', {b: 0, c: 1}],
  ['removing the last row', 'abc', 'ab', {a: 0, b: 1}],
  ['removing one of two alike', 'aac', 'ac', {a: 0, c: 1}],
])('%s leaves the other rows their problems', (_, before, after, left) => {
  const problems = [
    {field: 'name'},
    {field: 'rows'},
    ...[...before].map((code, index) => ({field: 'rows', index, code})),
  ];
  expect(
    standingProblems(problems, {rows: rowsOf(before)}, {rows: rowsOf(after)}),
  ).toEqual([
    {field: 'name'},
    ...Object.entries(left).map(([code, index]) => ({
      field: 'rows',
      index,
      code,
    })),
  ]);
});
