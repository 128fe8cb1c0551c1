import {billedRateOf, remarkOf} from './lineText.js';
import {daysText} from '../../../../contract/dayText.js';

export const COLUMNS = [
  {heading: 'Invoice', width: 12},
  {heading: 'Owner', width: 28},
  {heading: 'Horse', width: 26},
  {heading: 'Date', width: 12, format: 'date'},
  {heading: 'Item', width: 22},
  {heading: 'Description', width: 34},
  {heading: 'Quantity', width: 10},
  {heading: 'Rate', width: 11, format: 'rate'},
  {heading: 'Share', width: 10},
  {heading: 'Amount', width: 13, format: 'money'},
  {heading: 'Charge id', width: 38},
];

/** The cells from Horse to Rate. */
export const chargeCells = (charge, isCredit) => {
  // The Date column has only a charge's last day.
  const description = [remarkOf(charge), charge.fromDate && daysText(charge)]
    .filter(Boolean)
    .join(', ');
  return [
    charge.horse,
    charge.date,
    charge.item,
    isCredit ? ['Credit', description].filter(Boolean).join(': ') : description,
    charge.quantity,
    billedRateOf(charge),
  ];
};
