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
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Reads a number as people type it. Gives `{value}`, which is null for a blank,
 * or `{problem}` with a code from problems.js.
 */
const parseNumber = (typed, {unit, decimals}) => {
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

/** Reads what was typed for one of NUMBER_LIMITS, as `{value}` or `{problem}`. */
export const readNumber = (name, typed) => {
  if (
    name === 'foalYear' &&
    !/^(\d{4})?$/.test(typed.normalize('NFKC').trim())
  ) {
    return {problem: {code: 'notYear'}};
  }
  const parsed = parseNumber(typed, NUMBER_LIMITS[name]);
  const found = findNumberProblem(name, parsed.value);
  return found ? {problem: found} : parsed;
};
