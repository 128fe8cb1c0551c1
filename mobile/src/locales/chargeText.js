import {showDays} from './format';
import {ownWordsOf} from '../../../contract/dayText.js';
import {TEXT_LIMITS} from '../../../contract/limits.js';

// A charge by the day carries its dates in its description, for offices that ignore `fromDate`.

export const withDays = (text, charge) =>
  [text.trim(), charge.fromDate && showDays(charge)].filter(Boolean).join(', ');

const LONGEST_DAYS =
  withDays('x', {fromDate: '2026-12-30', date: '2027-01-30'}).length - 1;

export const DAY_TEXT_LIMIT = TEXT_LIMITS.charge.description - LONGEST_DAYS;

export const ownTextOf = charge => ownWordsOf(charge, charge.itemName);
