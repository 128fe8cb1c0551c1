import {
  showAmount,
  showCounted,
  showDay,
  showRate,
  showShares,
  showTime,
} from './format.js';
import {daysText} from '../../../contract/dayText.js';

const FIELD_NAMES = {
  email: 'E-mail',
  noteEmails: 'Note e-mails',
  address1: 'Address',
  address2: 'Address, line 2',
  location: 'Stable location',
  arrivedOn: 'Arrived',
  leftOn: 'Left',
  ownerships: 'Shares',
};
const UNLISTED_HORSE = 'A horse no longer listed';
const SHARES_IN_VIEW = 12;

const andList = new Intl.ListFormat('en-GB');
const joinDetails = (...details) => details.filter(Boolean).join(' · ');

const nameField = field =>
  FIELD_NAMES[field] ??
  field[0].toUpperCase() +
    field.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();

// Of a large syndicate, only the shares that differ are news.
const withoutCommonShares = (shares, others) => {
  const percents = new Map(
    others.map(share => [share.ownerId, share.sharePercent]),
  );
  return shares.filter(
    share => percents.get(share.ownerId) !== share.sharePercent,
  );
};

const showValue = ({field, ownerNames}, value, other) => {
  const nameOf = id => ownerNames.get(id);
  if (field === 'ownerships' && value?.length > SHARES_IN_VIEW) {
    const shown = withoutCommonShares(value, other ?? []).slice(
      0,
      SHARES_IN_VIEW,
    );
    const rest = showCounted(value.length - shown.length, 'other owner');
    return [showShares(shown, nameOf), rest].filter(Boolean).join(' and ');
  }
  if (field === 'ownerships') {
    return showShares(value ?? [], nameOf);
  }
  if (field === 'earlierShares') {
    return (value ?? [])
      .map(
        ({until, ownerships}) =>
          `${showValue(
            {field: 'ownerships', ownerNames},
            ownerships,
          )} until ${showDay(until)}`,
      )
      .join('; ');
  }
  return ['arrivedOn', 'leftOn'].includes(field)
    ? showDay(value)
    : [value ?? ''].flat().join(', ');
};

const showChange = entry => ({
  label: nameField(entry.field),
  before: showValue(entry, entry.before, entry.after) || 'blank',
  after: showValue(entry, entry.after, entry.before) || 'blank',
});

const nameCharges = ({item, horse, horseCount}) =>
  joinDetails(
    item,
    horseCount > 1 ? showCounted(horseCount, 'horse') : horse ?? UNLISTED_HORSE,
  );

const LINES = {
  overwritten: entry => ({
    pill: {text: 'Overwritten', tone: 'pending'},
    subject: entry.name,
    change: showChange(entry),
    detail: 'Someone else had changed this too. The later export stands.',
  }),
  warnings: entry => {
    const {kind, name, charge, count, message} = entry;
    const one = charge ? nameCharges(charge) : name;
    return {
      pill: {text: 'Warning', tone: 'pending'},
      subject: count > 1 ? showCounted(count, kind) : one,
      change: entry.field && showChange(entry),
      detail: message,
    };
  },
  record: ({kind, name, isNew, values}) => ({
    pill: isNew && {text: `New ${kind}`, tone: 'success'},
    subject: name,
    detail: joinDetails(
      ...values.map(
        value => `${nameField(value.field)}: ${showValue(value, value.after)}`,
      ),
    ),
  }),
  change: entry => ({
    subject: entry.name,
    change: showChange(entry),
    detail: entry.saleDay && `From ${showDay(entry.saleDay)}`,
  }),
  charges: entry => {
    const {quantity, rate, amount, description, item} = entry;
    return {
      pill: entry.isReversal && {text: 'Reversal', tone: ''},
      subject: nameCharges(entry),
      detail: joinDetails(
        daysText({fromDate: entry.firstDay, date: entry.lastDay}),
        Number.isFinite(rate) && `${quantity} × ${showRate(rate)}`,
        description !== item && description,
      ),
      amount: amount === null ? 'No rate' : showAmount(amount),
    };
  },
  note: ({horse, subject, recipientCount}) => ({
    pill: {text: 'Note', tone: ''},
    subject: horse ?? UNLISTED_HORSE,
    detail: joinDetails(
      subject,
      `to ${showCounted(recipientCount, 'address', 'addresses')}`,
    ),
  }),
};

/** The view for the `export` partial. */
export const exportView = ({
  sequence,
  counts,
  entries,
  leftOut,
  hasGroups,
  ...exported
}) => {
  const contents = andList.format(
    counts
      .filter(({count}) => count > 0)
      .map(({kind, count}) => showCounted(count, kind)),
  );
  return {
    heading: `${exported.exportedBy} exported ${contents || 'nothing new'}`,
    time: showTime(exported.receivedAt),
    isResent: exported.isResent,
    isUncollected: exported.isUncollected,
    lines: entries.map(entry => LINES[entry.type](entry)),
    href: `/desk/exports/${sequence}`,
    more:
      leftOut > 0
        ? `Show all, with ${showCounted(leftOut, 'more line')}`
        : hasGroups && 'Show one by one',
  };
};
