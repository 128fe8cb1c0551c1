import Big from 'big.js';

const UNIT_SYMBOLS = {
  money: /^(?:[A-Z]{0,2}\$|[£€¥])\s*|\s*[$£€¥]$/,
  percent: /\s*%$/,
};

// Each form captures the whole part and the fraction.
const NUMBER_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[. '’]\d{3})+),(\d*)$/,
];
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2},\d{3}$/;

export const decimalPlaces = number => {
  const {c: digits, e: exponent} = new Big(number);
  return Math.max(0, digits.length - exponent - 1);
};

/**
 * Reads a number as people type it. Gives `{value}`, which is null for a blank,
 * or `{problem}` with a code from problems.js.
 */
export const parseNumber = (typed, {unit, decimals}) => {
  const trimmed = typed.normalize('NFKC').trim();
  if (trimmed === '') {
    return {value: null};
  }
  const text = unit ? trimmed.replace(UNIT_SYMBOLS[unit], '') : trimmed;
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const [whole, decimal] = ['', '.'].map(mark => text.replace(',', mark));
    return {problem: {code: 'ambiguousNumber', typed: text, whole, decimal}};
  }
  if (/^[-−]\D?\d/.test(text)) {
    return {problem: {code: 'negativeNumber'}};
  }
  const parts = NUMBER_FORMS.map(form => form.exec(text)).find(Boolean);
  if (!parts || !/\d/.test(text)) {
    return {problem: {code: 'unreadableNumber', typed: trimmed}};
  }
  const exact = new Big(`0${parts[1].replace(/\D/g, '')}.${parts[2] ?? ''}0`);
  // Checked before it becomes a float, which would round a long fraction away.
  if (decimalPlaces(exact) > decimals) {
    return {problem: {code: 'tooManyDecimals', limit: decimals}};
  }
  return {value: exact.toNumber()};
};
