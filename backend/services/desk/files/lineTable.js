import {csvBytes, csvPiece} from './csvPieces.js';
import {
  billedRateOf,
  centDigits,
  oncePerShare,
  remarkOf,
  roundShare,
} from './lineText.js';
import {writeWorkbook} from './workbook.js';
import {daysText} from '../../../../contract/dayText.js';
import {keptWith} from '../../../../contract/remember.js';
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
const descriptionOf = keptWith(charge =>
  [remarkOf(charge), charge.fromDate && daysText(charge)]
    .filter(Boolean)
    .join(', '),
);

/** The cells from Horse to Share. */
const chargeCells = oncePerShare(({charge, sharePercent, isCredit}) => [
  charge.horse,
  charge.date,
  charge.item,
  isCredit
    ? ['Credit', descriptionOf(charge)].filter(Boolean).join(': ')
    : descriptionOf(charge),
  charge.quantity,
  billedRateOf(charge),
  roundShare(sharePercent),
]);

const chargePiece = oncePerShare(line => csvPiece(chargeCells(line)));
const idPiece = keptWith(({id}) => csvPiece([id]));

const csvRowsOf = ({number, owner, lines}) => {
  const start = csvPiece([number, owner.name]);
  return lines.map(
    line =>
      `${start},${chargePiece(line)},${centDigits(line.amount)},${idPiece(
        line.charge,
      )}`,
  );
};

export const writeCsv = (stem, run) => [
  {
    name: `${stem}.csv`,
    bytes: csvBytes(
      toCsv([COLUMNS.map(({heading}) => heading)]),
      run.invoices,
      csvRowsOf,
    ),
  },
];

function* iterateRows({invoices}) {
  for (const {number, owner, lines} of invoices) {
    for (const line of lines) {
      yield [
        number,
        owner.name,
        ...chargeCells(line),
        line.amount,
        line.charge.id,
      ];
    }
  }
}

export const writeXlsx = (stem, run) => [
  {
    name: `${stem}.xlsx`,
    bytes: writeWorkbook('Invoice lines', COLUMNS, iterateRows(run)),
  },
];
