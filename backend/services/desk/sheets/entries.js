import {textInColumn} from './cellText.js';
import {downloadCell} from './download.js';
import {SHEETS, recordFields} from './lists.js';
import {comparableName} from '../../../../contract/nameKeys.js';
import {withFormulaGuard} from '../csv.js';

// An entry is what a sheet says about one record: its `rows`, the cells `read` from
// them with the `row` of each, and once matched, the record `held` for it, if any.

export const startEntry = () => ({rows: [], read: {}});

const sayTheSame = (a, b) =>
  a.text === b.text ||
  (a.value !== undefined && String(a.value) === String(b.value)) ||
  (typeof a.value === 'string' &&
    comparableName(a.text) === comparableName(b.text));

/** Adds a row's `fields` to an entry, whose rows must not contradict each other. */
export const addRow = (entry, row, fields, report) => {
  entry.rows.push(row);
  for (const field of fields) {
    const [earlier, cell] = [entry.read[field], row.read[field]];
    if (cell && !earlier) {
      const {text, value, fault} = cell;
      entry.read[field] = {text, value, fault, row: row.number};
    } else if (cell && !sayTheSame(earlier, cell)) {
      report(
        row.number,
        field,
        `“${cell.text}” differs from “${earlier.text}” in row ${
          earlier.row
        }, which has the same ${
          row.read.id ? 'desk id' : row.read.code ? 'code' : 'name'
        }.`,
      );
    }
  }
};

export const firstRowOf = entry => entry.rows[0].number;

const readBack = (value, type) =>
  textInColumn(withFormulaGuard(String(downloadCell(value))), type);

/** Records by their key as a cell would give it. */
export const byCellKey = records =>
  new Map(
    Array.from(records, ([key, record]) => [readBack(key, 'key'), record]),
  );

export const withoutLeadingZeros = text => text.replace(/^\+?0*(?=\d+$)/, '');

/**
 * Whether a cell has what our own download would, or what Excel leaves of that. Such a
 * cell changes nothing, even if it could not be loaded afresh.
 */
const isAsHeld = (list, field, text, held) => {
  const {type} = SHEETS[list].columns[field];
  const written = readBack(held[field], type);
  return (
    text === written ||
    (type === 'digits' && text === withoutLeadingZeros(written))
  );
};

/** The values that an entry gives its record's fields, without those that it has already. */
export const newValues = (list, {read, held}, report) => {
  const values = {};
  for (const field of recordFields(list).filter(name => read[name])) {
    const {text, value, fault, row} = read[field];
    if (held && isAsHeld(list, field, text, held)) {
      continue;
    }
    if (fault) {
      report(row, field, fault);
    } else {
      values[field] = value;
    }
  }
  return values;
};

/** The fields that `record` has otherwise than `held`. */
export const changedFields = (list, held, record) =>
  recordFields(list).filter(
    field =>
      String(downloadCell(held[field])) !== String(downloadCell(record[field])),
  );
