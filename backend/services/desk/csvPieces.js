import {toCsv} from './csv.js';
import {remember} from '../../../contract/remember.js';

// Most cells of a long file repeat, so rows are joined from pieces that are each quoted once.

/** Some cells of a row, as CSV. */
export const csvPiece = cells =>
  toCsv([cells], {hasByteOrderMark: false}).slice(0, -2);

/** Gives a function from one value to its cell, for a file in which values repeat. */
export const createCellWriter = () => remember(value => csvPiece([value]));

/** Rows that all begin with the cells of `start`. Their `ends` are CSV already. */
export const csvRows = (start, ends) => {
  const opening = `${csvPiece(start)},`;
  return `${opening}${ends.join(`\r\n${opening}`)}\r\n`;
};

/** `rowsOf(group)` gives the text of a group's rows. */
export const csvBytes = (firstRow, groups, rowsOf) =>
  Buffer.concat([
    Buffer.from(firstRow),
    ...groups.map(group => Buffer.from(rowsOf(group))),
  ]);
