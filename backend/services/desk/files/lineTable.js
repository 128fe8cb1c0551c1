import {
  billedRateOf,
  centDigits,
  oncePerCharge,
  remarkOf,
  roundShare,
} from './lineText.js';
import {writeWorkbook} from './workbook.js';
import {daysText} from '../../../../contract/dayText.js';
import {toCsv} from '../csv.js';

const COLUMNS = [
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

// The Date column has only a charge's last day.
const descriptionOf = oncePerCharge(charge =>
  [remarkOf(charge), charge.fromDate && daysText(charge)]
    .filter(Boolean)
    .join(', '),
);

const listRows = (run, showAmount) =>
  run.invoices.flatMap(({number, owner, lines}) =>
    lines.map(({charge, amount, sharePercent, isCredit}) => [
      number,
      owner.name,
      charge.horse,
      charge.date,
      charge.item,
      isCredit
        ? ['Credit', descriptionOf(charge)].filter(Boolean).join(': ')
        : descriptionOf(charge),
      charge.quantity,
      billedRateOf(charge),
      roundShare(sharePercent),
      showAmount(amount),
      charge.id,
    ]),
  );

export const writeCsv = (stem, run) => [
  {
    name: `${stem}.csv`,
    bytes: Buffer.from(
      toCsv([
        COLUMNS.map(({heading}) => heading),
        ...listRows(run, centDigits),
      ]),
    ),
  },
];

export const writeXlsx = (stem, run) => [
  {
    name: `${stem}.xlsx`,
    bytes: writeWorkbook('Invoice lines', COLUMNS, listRows(run, Number)),
  },
];
