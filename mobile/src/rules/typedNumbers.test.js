import {readNumber} from './typedNumbers.js';

test.each([
  ['rate', '45,50', 45.5],
  ['rate', ' 45.5 ', 45.5],
  ['rate', '$45.50', 45.5],
  ['rate', '45,50 €', 45.5],
  ['rate', '1,250.00', 1250],
  ['rate', '1.250,00', 1250],
  ['rate', '1 250', 1250],
  ['rate', '1.005', 1.005],
  ['rate', '0,125', 0.125],
  ['rate', '.5', 0.5],
  ['rate', '４５', 45],
  ['rate', '0', 0],
  ['rate', '999999', 999999],
  ['rate', '', null],
  ['quantity', '0.001', 0.001],
  ['quantity', '9999.0000', 9999],
  ['sharePercent', '50%', 50],
  ['sharePercent', '33.3333', 33.3333],
  ['foalYear', ' 2024 ', 2024],
])('%s “%s” is %s', (name, typed, value) => {
  expect(readNumber(name, typed)).toEqual({value});
});

test.each([
  ['rate', '1,250', 'ambiguousNumber'],
  ['rate', '$1,250', 'ambiguousNumber'],
  ['rate', '1e3', 'unreadableNumber'],
  ['rate', 'abc', 'unreadableNumber'],
  ['rate', '1.2.3', 'unreadableNumber'],
  ['rate', '4 5', 'unreadableNumber'],
  ['rate', '.', 'unreadableNumber'],
  ['rate', '-2', 'negativeNumber'],
  ['rate', '999999.0001', 'tooLarge'],
  ['rate', '1.00005', 'tooManyDecimals'],
  ['rate', '1.00000000000000000001', 'tooManyDecimals'],
  ['quantity', '50%', 'unreadableNumber'],
  ['quantity', '0', 'notAbove'],
  ['quantity', '9999.001', 'tooLarge'],
  ['quantity', '1.0005', 'tooManyDecimals'],
  ['sharePercent', '0', 'notAbove'],
  ['sharePercent', '100.0001', 'tooLarge'],
  ['foalYear', '24', 'notYear'],
  ['foalYear', '20245', 'notYear'],
  ['foalYear', '2,024', 'notYear'],
])('%s “%s” is refused as %s', (name, typed, code) => {
  expect(readNumber(name, typed).problem.code).toBe(code);
});
