import {asOneLine} from '../../../../contract/characters.js';
import {daysText, ownWordsOf} from '../../../../contract/dayText.js';
import {rateDigits} from '../../../../contract/money.js';
import {keptWith} from '../../../../contract/remember.js';

/** Works something out once for a line without its owner and amount, which equal shares have in common. */
export const oncePerShare = work => {
  const resultsOf = keptWith(() => new Map());
  return line => {
    const results = resultsOf(line.charge);
    const key = line.isCredit ? -line.sharePercent : line.sharePercent;
    if (!results.has(key)) {
      results.set(key, work(line));
    }
    return results.get(key);
  };
};

/** A mean share, after a sale within a charge's days, has no end of decimals. */
export const roundShare = percent => Math.round(percent * 1e4) / 1e4;

export const remarkOf = keptWith(charge =>
  asOneLine(ownWordsOf(charge, charge.item)).trim(),
);

/** A reversal's rate is its original's with the sign turned. The line's amount shows that sign. */
export const billedRateOf = ({rate, reverses}) => {
  if (typeof rate !== 'number') {
    return null;
  }
  return reverses ? 0 - rate : rate;
};

const chargeText = keptWith(charge => {
  const rate = billedRateOf(charge);
  const remark = remarkOf(charge);
  return asOneLine(
    [
      charge.horse,
      daysText(charge),
      remark ? `${charge.item} (${remark})` : charge.item,
      rate !== null &&
        typeof charge.quantity === 'number' &&
        `${charge.quantity} × ${rateDigits(rate)}`,
    ]
      .filter(Boolean)
      .join(', '),
  );
});

/** "Amber, 1–31 Dec 2026, Training day, 31 × 62.00, 75% share". */
export const lineText = ({charge, sharePercent, isCredit}) =>
  `${isCredit ? 'Credit: ' : ''}${chargeText(charge)}, ${roundShare(
    sharePercent,
  )}% share`;

/** For an amount that is in whole cents already. */
export const centDigits = amount => amount.toFixed(2);

export const orderedDate = (date, order) => {
  const [year, month, day] = date.split('-');
  return order === 'mdy'
    ? `${month}/${day}/${year}`
    : `${day}/${month}/${year}`;
};
