import Big from 'big.js';

import {decimalPlaces} from '../../../contract/decimals.js';
import {findNumberProblem} from '../../../contract/entries.js';
import {NUMBER_LIMITS} from '../../../contract/limits.js';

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
const MINUS = /^[-−](?=\D?\d)/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

// Hermes has no formatToParts on iOS, and some regions leave four digits ungrouped.
const regionGroupsWithDot = () => (1000000).toLocaleString().includes('.');

const hasTwoReadings = text =>
  THOUSANDS_OR_DECIMALS.test(text) &&
  (text.includes(',') || regionGroupsWithDot());

/** A number's digits as a field should start with them, so that they read back as that number. */
export const asTypedNumber = digits =>
  hasTwoReadings(digits) ? `${digits}0`.replace(/\.?00+$/, '') : digits;

const withoutUnit = (text, unit) =>
  unit ? text.replace(UNIT_SYMBOLS[unit], '') : text;

const parseDigits = text => {
  const parts = NUMBER_FORMS.map(form => form.exec(text)).find(Boolean);
  return (
    parts &&
    /\d/.test(text) &&
    new Big(`0${parts[1].replace(/\D/g, '')}.${parts[2] ?? ''}0`)
  );
};

const judge = (name, exact) => {
  const {decimals} = NUMBER_LIMITS[name];
  const number = exact.toNumber();
  // Decimals are counted on the exact number, since a float rounds a long fraction away.
  const problem =
    decimalPlaces(exact) > decimals
      ? {code: 'tooManyDecimals', limit: decimals}
      : findNumberProblem(name, number);
  return problem ? {problem, number} : {value: number, number};
};

/**
 * Reads what was typed for one of NUMBER_LIMITS. Gives `value`, which is null
 * for a blank, or a `problem` with a code from problems.js. `number` is what
 * was read, even if it breaks the field's rules.
 */
export const readNumber = (name, typed) => {
  const {unit, max} = NUMBER_LIMITS[name];
  const trimmed = typed.normalize('NFKC').trim();
  if (trimmed === '') {
    return {value: null};
  }
  if (name === 'foalYear' && !/^\d{4}$/.test(trimmed)) {
    return {problem: {code: 'notYear'}};
  }
  const text = withoutUnit(trimmed, unit);
  if (MINUS.test(text)) {
    const size = parseDigits(withoutUnit(text.slice(1), unit));
    return {problem: {code: 'negativeNumber'}, ...(size && {number: -size})};
  }
  const whole = text.replace(/[.,]/, '');
  if (hasTwoReadings(text) && Number(whole) <= max) {
    const decimal = asTypedNumber(text.replace(',', '.'));
    return {problem: {code: 'ambiguousNumber', typed: text, whole, decimal}};
  }
  const exact = parseDigits(text);
  return exact
    ? judge(name, exact)
    : {problem: {code: 'unreadableNumber', typed: trimmed}};
};
