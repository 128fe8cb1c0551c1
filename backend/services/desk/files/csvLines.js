import {centDigits} from './lineText.js';
import {csvOpening} from '../csvPieces.js';
import {walkLines} from '../invoiceLines.js';

/**
 * Gives `addRows(invoice, startCells)`, which writes a row to `file` for each line: those cells, and then the
 * CSV of `textOf(charge, isCredit)`, `shareOf(percent)`, the amount and `endOf(charge)`, with their commas.
 */
export const createRowAdder = (file, run, {textOf, shareOf, endOf}) => {
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) => ({
      text: file.keep(textOf(charge, isCredit)),
      end: file.keep(`${endOf(charge)}\r\n`),
    }),
    shareOf: percent => file.keep(shareOf(percent)),
  });
  return (invoice, startCells) => {
    const start = file.keep(csvOpening(startCells));
    eachLine(invoice, ({text, end}, share, amount) => {
      file.add(start);
      file.add(text);
      file.add(share);
      file.addDigits(centDigits(amount));
      file.add(end);
    });
  };
};
