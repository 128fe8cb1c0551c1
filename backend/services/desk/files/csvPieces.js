import {toCsv} from '../csv.js';

// Most cells of a run repeat, so rows are joined from pieces that are each quoted once.

/** Some cells of a row, as CSV. */
export const csvPiece = cells =>
  toCsv([cells], {hasByteOrderMark: false}).slice(0, -2);

/** An invoice's rows, which all have the same `start`. */
export const csvRows = (start, ends) => {
  const opening = `${csvPiece(start)},`;
  return `${opening}${ends.join(`\r\n${opening}`)}\r\n`;
};

/** `rowsOf(invoice)` gives the text of its rows. */
export const csvBytes = (firstRow, invoices, rowsOf) =>
  Buffer.concat([
    Buffer.from(firstRow),
    ...invoices.map(invoice => Buffer.from(rowsOf(invoice))),
  ]);
