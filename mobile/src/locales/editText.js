import {showCalendarDate, showPercent} from './format';
import {i18n} from './i18n';
import {showFieldValue, showOwnerName} from './phrases';
import {addDays} from '../../../contract/days.js';
import {gather} from '../rules/groups';

const {t} = i18n;
const MOST_OWNERS = 10;

const showChange = (field, before, after) =>
  t('export.change', {field, before, after});

const showShareChanges = ({before, after}) => {
  const earlier = new Set(before);
  const showSum = shares =>
    shares.map(({sharePercent}) => showPercent(sharePercent)).join(' + ') ||
    t('shares.none');
  const changes = gather([...before, ...after], ({ownerId}) => ownerId)
    .map(shares => ({
      name: shares[0].name,
      was: showSum(shares.filter(share => earlier.has(share))),
      is: showSum(shares.filter(share => !earlier.has(share))),
    }))
    .filter(({was, is}) => was !== is);
  const count = changes.length - MOST_OWNERS;
  return [
    ...changes
      .slice(0, MOST_OWNERS)
      .map(({name, was, is}) => showChange(showOwnerName(name), was, is)),
    count > 0 && t('shares.moreChanges', {count}),
  ];
};

const showSalesOnlyIn = (history, other) => {
  const shared = new Set(other.map(({until}) => until));
  return history
    .filter(({until}) => !shared.has(until))
    .map(({until}) => showCalendarDate(addDays(until, 1)))
    .join(', ');
};

const showSaleChanges = ({before, after}) => {
  const dropped = showSalesOnlyIn(before, after);
  const added = showSalesOnlyIn(after, before);
  return [
    dropped && t('sale.dropped', {date: dropped}),
    added && t('sale.added', {date: added}),
  ];
};

const showValueChange = ({field, before, after}) => [
  showChange(
    t(`field.${field}`),
    showFieldValue(field, before),
    showFieldValue(field, after),
  ),
];

const SHOW_BY_FIELD = {
  ownerships: showShareChanges,
  earlierShares: showSaleChanges,
};

/**
 * A record's unexported edits, a line each: "Stable location: Barn A → Barn B".
 * Of shares and sales, only those that differ are named.
 */
export const showEdits = edits =>
  edits
    .flatMap(edit => (SHOW_BY_FIELD[edit.field] ?? showValueChange)(edit))
    .filter(Boolean)
    .join('\n');
