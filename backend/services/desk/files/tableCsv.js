import {createRowAdder} from './csvLines.js';
import {COLUMNS, chargeCells} from './lineTable.js';
import {roundShare} from './lineText.js';
import {toCsv} from '../csv.js';
import {csvOpening, csvPiece} from '../csvPieces.js';
import {PieceWriter} from '../pieceWriter.js';

export const writeFiles = (stem, run) => {
  const file = new PieceWriter();
  const addRows = createRowAdder(file, run, {
    textOf: (charge, isCredit) => csvOpening(chargeCells(charge, isCredit)),
    shareOf: percent => `${roundShare(percent)},`,
    endOf: ({id}) => `,${csvPiece([id])}`,
  });
  file.addText(toCsv([COLUMNS.map(({heading}) => heading)]));
  for (const invoice of run.invoices) {
    addRows(invoice, [invoice.number, invoice.owner.name]);
  }
  return [{name: `${stem}.csv`, bytes: file.take()}];
};
