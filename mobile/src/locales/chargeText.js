import {showDays} from './format';
import {TEXT_LIMITS} from '../../../contract/limits.js';

// A charge by the day carries its dates in its description, for offices that ignore `fromDate`.

export const withDays = (text, charge) =>
  [text.trim(), charge.fromDate && showDays(charge)].filter(Boolean).join(', ');

const LONGEST_DAYS =
  withDays('x', {fromDate: '2026-12-30', date: '2027-01-30'}).length - 1;

export const DAY_TEXT_LIMIT = TEXT_LIMITS.charge.description - LONGEST_DAYS;

/** What a user wrote about a charge: its description without the dates or the item's name. */
export const ownTextOf = charge => {
  const {description, fromDate, itemName} = charge;
  const days = fromDate && showDays(charge);
  const text =
    days && description.endsWith(days)
      ? description.slice(0, -days.length).replace(/, $/, '')
      : description;
  return text === itemName ? '' : text;
};
