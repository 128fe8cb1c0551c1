import {endOfMonthBefore, utcToday} from '../../../contract/days.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {refuseProblems} from '../refusal.js';

export const isRealDay = date =>
  findEntryProblems('charge', {date}, ['date']).length === 0;

export const requireDay = (field, label, date) => {
  if (!isRealDay(date)) {
    refuseProblems([
      {field, message: `${label} must be a real date, as YYYY-MM-DD.`},
    ]);
  }
};

/** The day through which Invoices opens. */
export const usualLastDay = () => endOfMonthBefore(utcToday());
