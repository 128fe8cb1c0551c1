import {ownTextOf} from './chargeText';
import {
  DASH,
  joinDetails,
  showAmount,
  showCalendarDate,
  showPercent,
  showRate,
} from './format';
import {i18n} from './i18n';
import {isBlank} from '../../../contract/characters.js';
import {RECORDS, SEXES, STATUSES} from '../../../contract/records.js';

// The words for records, their values and what went wrong.

const {t} = i18n;

/** A listed sex or status is translated; any other word of the office's is shown as it is. */
export const showWord = word =>
  SEXES.includes(word) || STATUSES.includes(word) ? t(`word.${word}`) : word;

export const showAge = age =>
  age === null ? '' : t('horse.age', {count: age});
export const showName = name =>
  isBlank(name ?? '') ? t('common.noName') : name;

const MOST_NAMES = 10;

/** "Amber, Bold, … and 3 more". */
export const showSomeNames = names => {
  const first = names.slice(0, MOST_NAMES).map(showName).join(', ');
  const number = names.length - MOST_NAMES;
  return number > 0 ? `${first} ${t('import.more', {number})}` : first;
};

export const showOwnerName = name =>
  typeof name === 'string' ? showName(name) : t('horse.removedOwner');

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

export const showShares = shares =>
  shares
    .map(
      ({name, sharePercent}) =>
        `${showOwnerName(name)} ${showPercent(sharePercent)}`,
    )
    .join(', ');

const showHistory = history =>
  history
    .map(({until, ownerships}) =>
      t('sale.heldUntil', {
        shares: showShares(ownerships),
        date: showCalendarDate(until),
      }),
    )
    .join('; ');

const SHOW_BY_TYPE = {
  shares: showShares,
  history: showHistory,
  emails: addresses => addresses.join(', '),
  choice: showWord,
  date: showCalendarDate,
};

/** The value of one field of a horse or an owner. Shares carry their owners' names. */
export const showFieldValue = (field, value) => {
  const {type} = RECORDS.horse.fields[field] ?? RECORDS.owner.fields[field];
  return (SHOW_BY_TYPE[type] ?? String)(value ?? '') || t('common.blank');
};

export const showProblem = problem =>
  t(`problem.${problem.code}`, {
    replace: {...problem, date: showCalendarDate(problem.date)},
  });

export const showFailure = failure =>
  t([`failure.${failure.code}`, 'failure.unexpected'], {replace: {...failure}});

/** Staff's view models have no price at all, and then nothing shows. */
export const showPriceOf = (record, field) =>
  field in record ? showAmount(record[field]) : undefined;

/** The office has no balance for a horse or owner that it has never had. */
export const showBalanceOf = record =>
  record.changeState === 'new' ? undefined : showPriceOf(record, 'balance');

export const showItemOf = ({itemName, itemCode}) => itemName || itemCode;

export const showHorseOf = ({horseName}) =>
  typeof horseName === 'string' ? showName(horseName) : t('horse.removedHorse');

/** The item, which always shows, and then what a user wrote about the charge. */
export const showChargeName = charge => {
  const item = showItemOf(charge);
  const text = ownTextOf({...charge, description: charge.description ?? ''});
  const what =
    joinDetails(!text.startsWith(item) && item, text) || t('charge.title');
  return charge.reverses ? t('reversal.of', {what}) : what;
};

/** "3 × 45.50", or the quantity alone without a price. */
export const showQuantity = charge =>
  'rate' in charge
    ? `${charge.quantity ?? DASH}\u00a0×\u00a0${showRate(charge.rate)}`
    : t('charge.quantity', {quantity: charge.quantity ?? DASH});
