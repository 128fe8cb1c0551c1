import moment from 'moment';

import {i18n} from './i18n';
import {asOneLine} from '../../../contract/characters.js';
import {
  DASH,
  showAmount,
  showCount,
  showRate,
} from '../../../contract/figures.js';
import {DATE_FORMAT} from '../rules/dates';

export {DASH, showAmount, showCount, showRate};

const {t} = i18n;

export const showPercent = share => (share === null ? DASH : `${share}%`);

export const showCalendarDate = text => {
  const date = moment(text, DATE_FORMAT, true);
  return date.isValid() ? date.format('D MMM YYYY') : text;
};

export const showMonth = ({date}) =>
  moment(date, DATE_FORMAT).format('MMM YYYY');

export {daysText as showDays} from '../../../contract/dayText.js';

/** "today, 06:10", "yesterday, 18:00" or "3 Jan 2027, 09:15". */
export const showTime = time => {
  const instant = moment(time);
  const daysAgo = moment()
    .startOf('day')
    .diff(instant.clone().startOf('day'), 'days');
  return t(['time.today', 'time.yesterday'][daysAgo] ?? 'time.earlier', {
    date: instant.format('D MMM YYYY'),
    time: instant.format('HH:mm'),
  });
};

export const showSeconds = seconds => moment.utc(seconds * 1000).format('m:ss');

export const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);

export const joinDetails = (...details) =>
  asOneLine(details.filter(Boolean).join(' · '));
