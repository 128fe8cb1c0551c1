import Papa from 'papaparse';

import {isFilled} from './cellText.js';
import {decode} from './encoding.js';
import {fileRefusal, sheetRefusal} from './refusals.js';
import {BYTE_LIMITS, SHEET_LIMITS} from '../../../../contract/limits.js';
import {remember} from '../../../../contract/remember.js';

// Tab comes first, so that a single column keeps its commas.
const SEPARATORS = ['\t', ',', ';', '|'];
const REFUSED_STARTS = [
  ['%PDF', 'pdf'],
  ['\xd0\xcf\x11\xe0', 'oldExcel'],
  ['\xff\xd8\xff', 'notSheet'],
  ['\x89PNG', 'notSheet'],
];
const ONLY_SEPARATORS = /^[\s,;|]*$/;
const ZIP_START = 'PK\x03\x04';
const NOT_CSV =
  /^[^\n]*\0|^\s*(<(\?xml|!doctype|html|table)|\{\\rtf|\[?\s*\{\s*")/i;

const checkRow = ({number, cells, isBadlyQuoted}) => {
  if (isBadlyQuoted) {
    throw sheetRefusal(
      `Row ${number}: a cell starts with a quotation mark, but does not end with one.`,
    );
  }
  if (cells.findLastIndex(isFilled) >= SHEET_LIMITS.columns) {
    throw fileRefusal('tooManyColumns');
  }
  if (cells.some(cell => cell?.length > SHEET_LIMITS.cellLength)) {
    throw sheetRefusal(
      `Row ${number}: a cell has over ${SHEET_LIMITS.cellLength} characters.`,
    );
  }
};

const parseCsv = (text, delimiter, most) => {
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({data: cells, errors}, parser) => {
      number += 1;
      if (cells.some(cell => isFilled(cell) && !ONLY_SEPARATORS.test(cell))) {
        rows.push({number, cells, isBadlyQuoted: errors.length > 0});
      }
      if (rows.length >= most) {
        parser.abort();
      }
    },
  });
  return rows;
};

const csvGrids = bytes => {
  const {text, guess} = decode(bytes);
  if (NOT_CSV.test(text)) {
    throw fileRefusal('notSheet');
  }
  const lines = text.replace(/\r+\n|\r/g, '\n');
  return SEPARATORS.map(separator => ({
    separator,
    guess,
    firstRows: remember(most => parseCsv(lines, separator, most)),
  }));
};

const workbookGrids = async bytes => {
  const {readWorkbook} = await import('./workbook.js');
  return (await readWorkbook(bytes)).map(({sheet, data}) => {
    const rows = data
      .map((cells, index) => ({number: index + 1, cells}))
      .filter(({cells}) => cells.some(isFilled));
    return {name: sheet, firstRows: most => rows.slice(0, most)};
  });
};

/**
 * The grids that a file may hold: a workbook's sheets by `name`, or a CSV file as each
 * `separator` divides it. `firstRows(most)` gives those that hold something, as `{number, cells}`.
 */
export const readGrids = async content => {
  const bytes = Buffer.from(content.buffer, content.byteOffset, content.length);
  const start = bytes.toString('latin1', 0, 4);
  if (bytes.length === 0 || bytes.length > BYTE_LIMITS.sheet) {
    throw fileRefusal(bytes.length === 0 ? 'empty' : 'tooLarge');
  }
  const [, cause] =
    REFUSED_STARTS.find(([sign]) => start.startsWith(sign)) ?? [];
  if (cause) {
    throw fileRefusal(cause);
  }
  return start === ZIP_START ? workbookGrids(bytes) : csvGrids(bytes);
};

export const checkRows = rows => rows.forEach(checkRow);
