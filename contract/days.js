import {DAY_MS} from './limits.js';

// A day is its YYYY-MM-DD text, which sorts rightly and has no time zone.

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Both ends count. */
export const countDays = (first, last) =>
  (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;

/** The relay's day. A phone goes by its own time zone. */
export const utcToday = () => new Date().toISOString().slice(0, 10);

/** The last day of the month before the one that `day` is in. */
export const endOfMonthBefore = day => addDays(`${day.slice(0, 8)}01`, -1);
