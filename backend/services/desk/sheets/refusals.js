import {
  BYTE_LIMITS,
  SHEET_LIMITS,
  inMegabytes,
} from '../../../../contract/limits.js';
import {Refusal} from '../../refusal.js';

const SAVE_AGAIN = 'Save it as XLSX or CSV.';
const SPLIT = 'Split it into smaller files.';

const MESSAGES = {
  empty: 'The file is empty.',
  noRows: 'The file has headings, but no rows below them.',
  oldExcel: `This is an old .xls workbook, or one with a password. ${SAVE_AGAIN}`,
  pdf: 'This is a PDF. Use the spreadsheet that it was made from, as XLSX or CSV.',
  notSheet: `This is not an XLSX or CSV file, or it is damaged. ${SAVE_AGAIN}`,
  tooLarge: `The file is over ${inMegabytes(BYTE_LIMITS.sheet)} MB. ${SPLIT}`,
  unpacksTooLarge: `The workbook unpacks to over ${inMegabytes(
    BYTE_LIMITS.unpackedWorkbook,
  )} MB. Save the one sheet as CSV.`,
  tooSparse:
    'The workbook has too many cells, or cells far outside its list. Copy the list into a new workbook.',
  tooManyRows: `The sheet has over ${SHEET_LIMITS.rows.toLocaleString(
    'en',
  )} rows. ${SPLIT}`,
  tooManyColumns: `The sheet has over ${SHEET_LIMITS.columns} columns. Delete those that are not needed.`,
};

export const sheetRefusal = message => new Refusal(422, 'bad_sheet', message);

/** Why a whole file cannot be read. */
export const fileRefusal = cause => sheetRefusal(MESSAGES[cause]);
