import {chargeAmount} from './money.js';

export const COPIED_FIELDS = [
  'horseId',
  'itemCode',
  'fromDate',
  'date',
  'quantity',
];

const asNumber = value => (typeof value === 'number' ? value : null);
const opposite = value => (value === null ? null : 0 - value);

/** What cancels a charge: its horse, item, days and quantity, at the opposite price. */
export const reversalOf = charge => {
  const rate = asNumber(charge.rate);
  return {
    ...Object.fromEntries(
      COPIED_FIELDS.map(field => [field, charge[field] ?? null]),
    ),
    rate: opposite(rate),
    amount: opposite(
      asNumber(charge.amount) ?? chargeAmount(asNumber(charge.quantity), rate),
    ),
  };
};
