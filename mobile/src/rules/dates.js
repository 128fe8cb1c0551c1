import moment from 'moment';

export const DATE_FORMAT = 'YYYY-MM-DD';

// A date is read and written in local time, so it never shifts by a time zone.
export const toDateText = date => moment(date).format(DATE_FORMAT);
export const fromDateText = text => moment(text, DATE_FORMAT).toDate();
export const today = () => toDateText(new Date());
