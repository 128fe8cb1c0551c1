import moment from 'moment';

import {amountDigits, rateDigits} from '../../../contract/money.js';
import {SEXES, STATUSES} from '../../../contract/records.js';
import {i18n} from './i18n';

const DATE_FORMAT = 'YYYY-MM-DD';
const DASH = '–';
const {t} = i18n;

const grouped = digits =>
  digits
    .replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace(/^-(?=.*[1-9])/, '−')
    .replace('-', '');

export const showCount = count => grouped(String(count));
export const showAmount = amount =>
  amount === null ? DASH : grouped(amountDigits(amount));
export const showRate = rate =>
  rate === null ? DASH : grouped(rateDigits(rate));
export const showPercent = share => (share === null ? DASH : `${share}%`);

// A date is read and written in local time, so it never shifts by a time zone.
export const toDateText = date => moment(date).format(DATE_FORMAT);
export const fromDateText = text => moment(text, DATE_FORMAT).toDate();
export const today = () => toDateText(new Date());

export const showDate = text => {
  const date = moment(text, DATE_FORMAT, true);
  return date.isValid() ? date.format('D MMM YYYY') : text;
};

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

/** A listed sex or status is translated; any other word of the office's is shown as it is. */
export const showWord = word =>
  SEXES.includes(word) || STATUSES.includes(word) ? t(`word.${word}`) : word;

export const showAge = age =>
  age === null ? '' : t('horse.age', {count: age});
export const showName = name => name || t('common.noName');
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** "1 owner and 2 charges", from counts by list. */
export const showCounts = counts => {
  const parts = ['horses', 'owners', 'charges', 'notes']
    .filter(list => counts[list] > 0)
    .map(list => t(`count.${list}`, {count: counts[list]}));
  const last = parts.pop() ?? '';
  return parts.length > 0
    ? t('common.and', {first: parts.join(', '), last})
    : last;
};

/** The value of one field of a horse or an owner. Shares carry their owners' names. */
export const showFieldValue = (field, value) => {
  const showShare = ({name, sharePercent}) =>
    `${name ?? t('horse.removedOwner')} ${showPercent(sharePercent)}`;
  const shown = {
    ownerships: () => value.map(showShare).join(', '),
    noteEmails: () => value.join(', '),
    sex: () => showWord(value),
    status: () => showWord(value),
  }[field];
  return (shown ? shown() : String(value ?? '')) || t('common.blank');
};

export const showProblem = problem =>
  t(`problem.${problem.code}`, {replace: problem});

export const showFailure = failure =>
  t([`failure.${failure.code}`, 'failure.unexpected'], {replace: {...failure}});

/** "Stable location: Barn A → Barn B". */
export const showEdit = ({field, before, after}) =>
  t('export.change', {
    field: t(`field.${field}`),
    before: showFieldValue(field, before),
    after: showFieldValue(field, after),
  });

/** Staff's view models have no price at all, and then nothing shows. */
export const showPriceOf = (record, field) =>
  field in record ? showAmount(record[field]) : undefined;

export const showHorseOf = ({horseName}) =>
  horseName ?? t('horse.removedHorse');

export const showChargeName = ({description, itemName, itemCode}) =>
  description || itemName || itemCode || t('charge.title');

/** "3 × 45.50", or the quantity alone without a price. */
export const showQuantity = charge =>
  'rate' in charge
    ? `${charge.quantity ?? DASH} × ${showRate(charge.rate)}`
    : t('charge.quantity', {quantity: charge.quantity ?? DASH});
