import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';

// A negative amount is no formula. Text that looks guarded already is guarded
// again, so that `withoutFormulaGuard` gives back exactly what was written.
const FORMULA = /^(?!-\d+(\.\d+)?$)'*\s*[=+\-@]/;

/**
 * Rows of cells as CSV text. Text that a spreadsheet would run gets a leading
 * apostrophe; numbers, also as digits such as "-10.00", stay numbers. Excel needs
 * the byte order mark to read UTF-8.
 */
export const toCsv = (rows, {hasByteOrderMark = true} = {}) =>
  `${hasByteOrderMark ? BYTE_ORDER_MARK : ''}${Papa.unparse(rows, {
    escapeFormulae: FORMULA,
  })}\r\n`;

export const withFormulaGuard = text =>
  FORMULA.test(text) ? `'${text}` : text;

export const withoutFormulaGuard = text =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
