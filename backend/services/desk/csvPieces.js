import {toCsv} from './csv.js';
import {remember} from '../../../contract/remember.js';

// Most cells of a long file repeat, so rows are joined from pieces that are each quoted once.

/** Some cells of a row, as CSV. */
export const csvPiece = cells =>
  toCsv([cells], {hasByteOrderMark: false}).slice(0, -2);

/** Gives a function from one value to its cell, for a file in which values repeat. */
export const createCellWriter = () => remember(value => csvPiece([value]));

/** The first cells of several rows, with the comma that follows them. */
export const csvOpening = cells => `${csvPiece(cells)},`;
