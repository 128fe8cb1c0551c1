import {amountDigits, chargeAmount, rateDigits} from './money.js';

test.each([
  [3, 45.5, '136.50'],
  [1, 1.005, '1.01'],
  [8.33, 49.5, '412.34'],
  [1, -1.005, '-1.01'],
  [9999, 999999, '9998990001.00'],
])('%d × %d = %s', (quantity, rate, digits) => {
  expect(amountDigits(chargeAmount(quantity, rate))).toBe(digits);
});

test('an unknown rate gives no amount, rather than 0', () => {
  expect(chargeAmount(2, null)).toBeNull();
});

test('a rate shows all of its decimals', () => {
  expect([20, 45.5, 1.005].map(rateDigits)).toEqual([
    '20.00',
    '45.50',
    '1.005',
  ]);
});
