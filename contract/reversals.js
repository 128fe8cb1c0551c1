import {asNumber} from './decimals.js';
import {amountOf} from './money.js';

export const COPIED_FIELDS = [
  'horseId',
  'itemCode',
  'fromDate',
  'date',
  'quantity',
];

const opposite = value => (value === null ? null : 0 - value);

/** What cancels a charge: its horse, item, days and quantity, at the opposite price. */
export const reversalOf = charge => ({
  ...Object.fromEntries(
    COPIED_FIELDS.map(field => [field, charge[field] ?? null]),
  ),
  rate: opposite(asNumber(charge.rate)),
  amount: opposite(amountOf(charge)),
});
