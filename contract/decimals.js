import Big from 'big.js';

export const decimalPlaces = number => {
  const {c: digits, e: exponent} = new Big(number);
  return Math.max(0, digits.length - exponent - 1);
};

export const asNumber = value => (typeof value === 'number' ? value : null);
