import {COLUMNS, chargeCells} from './lineTable.js';
import {centDigits, roundShare} from './lineText.js';
import {toCsv} from '../csv.js';
import {csvOpening, csvPiece} from '../csvPieces.js';
import {walkLines} from '../invoiceLines.js';
import {PieceWriter} from '../pieceWriter.js';

export const writeFiles = (stem, run) => {
  const file = new PieceWriter();
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) => ({
      cells: file.keep(csvOpening(chargeCells(charge, isCredit))),
      end: file.keep(`,${csvPiece([charge.id])}\r\n`),
    }),
    shareOf: percent => file.keep(`${roundShare(percent)},`),
  });
  file.addText(toCsv([COLUMNS.map(({heading}) => heading)]));
  for (const invoice of run.invoices) {
    const start = file.keep(csvOpening([invoice.number, invoice.owner.name]));
    eachLine(invoice, ({cells, end}, share, amount) => {
      file.add(start);
      file.add(cells);
      file.add(share);
      file.addDigits(centDigits(amount));
      file.add(end);
    });
  }
  return [{name: `${stem}.csv`, bytes: file.take()}];
};
