import {asTypedNumber, readNumber} from './typedNumbers.js';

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
  ['quantity', '0.001', 0.001],
  ['quantity', '9999.0000', 9999],
  ['sharePercent', '50%', 50],
  ['sharePercent', '0', 0],
  ['sharePercent', '33.3333', 33.3333],
  ['sharePercent', '33,333', 33.333],
  ['sharePercent', '1,250 %', 1.25],
  ['quantity', '12,500', 12.5],
  ['foalYear', ' 2024 ', 2024],
])('%s “%s” is %s', (name, typed, value) => {
  expect(readNumber(name, typed)).toEqual({value, number: value});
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
  ['quantity', '1,250', 'ambiguousNumber'],
  ['sharePercent', '133,333', 'tooLarge'],
  ['quantity', '50%', 'unreadableNumber'],
  ['quantity', '0', 'notAbove'],
  ['quantity', '9999.001', 'tooLarge'],
  ['quantity', '1.0005', 'tooManyDecimals'],
  ['sharePercent', '100.0001', 'tooLarge'],
  ['foalYear', '24', 'notYear'],
  ['foalYear', '20245', 'notYear'],
  ['foalYear', '2,024', 'notYear'],
])('%s “%s” is refused as %s', (name, typed, code) => {
  expect(readNumber(name, typed).problem.code).toBe(code);
});

test('a blank is no number, and no problem', () => {
  expect(readNumber('rate', ' ')).toEqual({value: null});
});

test.each([
  ['150', 150],
  ['33.33333', 33.33333],
  ['-5%', -5],
  ['abc', undefined],
])('the refused share “%s” still counts as %s', (typed, number) => {
  expect(readNumber('sharePercent', typed)).toEqual({
    problem: expect.anything(),
    number,
  });
});

describe.each([
  ['de-DE', true],
  ['es-ES', true],
  ['pt-BR', true],
  ['en-IE', false],
  ['fr-FR', false],
  ['de-CH', false],
])('in the region %s', (locale, groupsWithDot) => {
  beforeEach(() => {
    const {format} = new Intl.NumberFormat(locale);
    jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockImplementation(function () {
        return format(this);
      });
  });
  afterEach(() => jest.restoreAllMocks());

  test(`1.250 is ${groupsWithDot ? 'ambiguous' : '1.25'}`, () => {
    const problem = {code: 'ambiguousNumber', whole: '1250', decimal: '1.25'};
    for (const name of ['rate', 'quantity']) {
      expect(readNumber(name, '1.250')).toMatchObject(
        groupsWithDot ? {problem} : {value: 1.25},
      );
    }
    expect(readNumber('sharePercent', '33.333').value).toBe(33.333);
  });

  test.each([
    ['1,255', 1255, 1.255],
    ['10,500', 10500, 10.5],
    ['100,000', 100000, 100],
  ])('both spellings offered for %s are accepted', (typed, ...numbers) => {
    const {whole, decimal} = readNumber('rate', typed).problem;
    expect(
      [whole, decimal].map(text => readNumber('rate', text).value),
    ).toEqual(numbers);
  });

  test.each(['1.125', '45.50', '0.125', '1250'])(
    'a field that starts with %s reads it back',
    digits => {
      expect(readNumber('rate', asTypedNumber(digits)).value).toBe(
        Number(digits),
      );
    },
  );
});
