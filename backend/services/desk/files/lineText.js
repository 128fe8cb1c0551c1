import {asOneLine} from '../../../../contract/characters.js';
import {daysText, ownWordsOf} from '../../../../contract/dayText.js';
import {rateDigits} from '../../../../contract/money.js';
import {csvPiece} from '../csvPieces.js';

/** A mean share, after a sale within a charge's days, has no end of decimals. */
export const roundShare = percent => Math.round(percent * 1e4) / 1e4;

export const remarkOf = charge =>
  asOneLine(ownWordsOf(charge, charge.item)).trim();

/** A reversal's rate is its original's with the sign turned. The line's amount shows that sign. */
export const billedRateOf = ({rate, reverses}) => {
  if (typeof rate !== 'number') {
    return null;
  }
  return reverses ? 0 - rate : rate;
};

const chargeText = charge => {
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
};

/** Gives, for a share, a CSV cell such as "Amber, 1–31 Dec 2026, Training day, 31 × 62.00, 75% share". */
export const textCellMaker = (charge, isCredit) => {
  // Its comma has the cell quoted, so the share goes before the closing mark.
  const opening = csvPiece([
    `${isCredit ? 'Credit: ' : ''}${chargeText(charge)}, `,
  ]).slice(0, -1);
  return sharePercent => `${opening}${roundShare(sharePercent)}% share"`;
};

/** For an amount that is in whole cents already. */
export const centDigits = amount => amount.toFixed(2);

export const orderedDate = (date, order) => {
  const [year, month, day] = date.split('-');
  return order === 'mdy'
    ? `${month}/${day}/${year}`
    : `${day}/${month}/${year}`;
};
