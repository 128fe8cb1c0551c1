import moment from 'moment';

import {OLDEST_HORSE_YEARS} from '../../../contract/limits.js';

export const DATE_FORMAT = 'YYYY-MM-DD';

// A date is read and written in local time, so it never shifts by a time zone.
export const toDateText = date => moment(date).format(DATE_FORMAT);
/** A picker opens on today for a blank, or for a form of the office's own. */
export const fromDateText = text => {
  const date = moment(text, DATE_FORMAT, true);
  return date.isValid() ? date.toDate() : new Date();
};
export const today = () => toDateText(new Date());

/** A slip such as 0027 or 2072. The relay leaves this rule to the phone, since a package may wait. */
export const findYearProblems = (field, day) => {
  const thisYear = new Date().getFullYear();
  const [first, last] = [thisYear - OLDEST_HORSE_YEARS, thisYear + 1];
  const year = parseInt(day, 10);
  return year < first || year > last
    ? [{field, code: 'yearOutOfRange', first, last}]
    : [];
};

/** The first and last day of the month of `day`, or of one `offset` months from it. */
export const monthOf = (day, offset = 0) => {
  const month = moment(day, DATE_FORMAT).add(offset, 'months');
  return {
    fromDate: toDateText(month.clone().startOf('month')),
    date: toDateText(month.endOf('month')),
  };
};

const BILLING_DAYS = 10;

/** Day rates are charged for last month early in a month, and later for this one. */
export const billingMonth = (day = today()) =>
  monthOf(day, Number(day.slice(8)) <= BILLING_DAYS ? -1 : 0);
