import {csvBytes, csvPiece, csvRows} from '../csvPieces.js';
import {billedRateOf, centDigits, remarkOf, roundShare} from './lineText.js';
import {writeWorkbook} from './workbook.js';
import {daysText} from '../../../../contract/dayText.js';
import {toCsv} from '../csv.js';
import {withLines} from '../invoices.js';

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

/** The cells from Horse to Rate. */
const chargeCells = (charge, isCredit) => {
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

const csvLineMaker = (charge, isCredit) => {
  const cells = csvPiece(chargeCells(charge, isCredit));
  const id = csvPiece([charge.id]);
  return (amount, sharePercent) =>
    [cells, roundShare(sharePercent), centDigits(amount), id].join();
};

export const writeCsv = (stem, run) => [
  {
    name: `${stem}.csv`,
    bytes: csvBytes(
      toCsv([COLUMNS.map(({heading}) => heading)]),
      withLines(run, csvLineMaker),
      ({number, owner, lines}) => csvRows([number, owner.name], lines),
    ),
  },
];

const sheetLineMaker = (charge, isCredit) => {
  const cells = {values: chargeCells(charge, isCredit)};
  const id = {values: [charge.id]};
  return (amount, sharePercent) => ({cells, id, amount, sharePercent});
};

function* iterateRows(run) {
  for (const {number, owner, lines} of withLines(run, sheetLineMaker)) {
    const start = {values: [number, owner.name]};
    for (const {cells, id, amount, sharePercent} of lines) {
      yield [start, cells, {values: [roundShare(sharePercent), amount]}, id];
    }
  }
}

export const writeXlsx = async (stem, run) => [
  {
    name: `${stem}.xlsx`,
    bytes: await writeWorkbook('Invoice lines', COLUMNS, iterateRows(run)),
  },
];
