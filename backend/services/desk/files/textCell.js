import {billedRateOf, remarkOf, roundShare} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {daysText} from '../../../../contract/dayText.js';
import {rateDigits} from '../../../../contract/money.js';
import {remember} from '../../../../contract/remember.js';
import {csvPiece} from '../csvPieces.js';

const chargeText = (charge, rateTextOf) => {
  const rate = billedRateOf(charge);
  const remark = remarkOf(charge);
  return asOneLine(
    [
      charge.horse,
      daysText(charge),
      remark ? `${charge.item} (${remark})` : charge.item,
      rate !== null &&
        typeof charge.quantity === 'number' &&
        `${charge.quantity} × ${rateTextOf(rate)}`,
    ]
      .filter(Boolean)
      .join(', '),
  );
};

/**
 * For one file's cells such as "Amber, 1–31 Dec 2026, Training day, 31 × 62.00, 75% share": gives a function from
 * a charge to the CSV before the share. Its comma has the cell quoted, and `textClosing` has the closing mark.
 */
export const createTextOpener = () => {
  const rateTextOf = remember(rateDigits);
  return (charge, isCredit) =>
    csvPiece([
      `${isCredit ? 'Credit: ' : ''}${chargeText(charge, rateTextOf)}, `,
    ]).slice(0, -1);
};

export const textClosing = percent => `${roundShare(percent)}% share"`;
