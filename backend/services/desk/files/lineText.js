import {asOneLine} from '../../../../contract/characters.js';
import {ownWordsOf} from '../../../../contract/dayText.js';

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

/** For an amount that is in whole cents already. */
export const centDigits = amount => amount.toFixed(2);

export const orderedDate = (date, order) => {
  const [year, month, day] = date.split('-');
  return order === 'mdy'
    ? `${month}/${day}/${year}`
    : `${day}/${month}/${year}`;
};
