import {cellText, isFilled} from './cellText.js';
import {readColumns} from './columns.js';
import {checkRows} from './file.js';
import {countMatches, headingKey} from './headings.js';
import {SHEETS, downloadFields} from './lists.js';
import {fileRefusal, sheetRefusal} from './refusals.js';
import {SHEET_LIMITS} from '../../../../contract/limits.js';

const MOST_TITLE_ROWS = 30;
const LONGEST_HEADING = 100;
const TOTAL = /^(grand |sub-?)?totals?:?$/i;

const headingsOf = ({cells}) =>
  cells
    .slice(0, SHEET_LIMITS.columns)
    .map(cell => cellText(cell).slice(0, LONGEST_HEADING));

const firstBest = candidates =>
  candidates.reduce(
    (best, next) => (!best || next.score > best.score ? next : best),
    undefined,
  );

/** The row with most known headings; failing that, the first of the widest. */
const findHeadingRow = (list, rows, choices) => {
  const chosenKeys = choices.map(({heading = ''}) => headingKey(heading));
  let widest = 1;
  return firstBest(
    rows.map((row, position) => {
      const headings = headingsOf(row);
      const filled = headings.filter(Boolean);
      const known =
        countMatches(list, headings) +
        filled.filter(text => chosenKeys.includes(headingKey(text))).length;
      // Below rows that are as full, a lone "Horse" is a cell like any other.
      const isCell = known === 1 && widest > 1 && filled.length <= widest;
      widest = Math.max(widest, filled.length);
      const score = isCell || known === 0 ? filled.length / 1000 : known;
      return {position, headings, score};
    }),
  );
};

const chooseGrid = (list, grids, {sheet, columns}) => {
  const named = grids.filter(({name}) => !sheet || name === sheet);
  if (named.length === 0) {
    throw sheetRefusal(`The file has no sheet called “${sheet}”.`);
  }
  return firstBest(
    named.flatMap(grid => {
      const rows = grid.firstRows(MOST_TITLE_ROWS);
      const found = findHeadingRow(list, rows, columns);
      if (!found) {
        return [];
      }
      const isNamedSo = grid.name?.toLowerCase().includes(SHEETS[list].one);
      const tieBreak = grid.name
        ? Number(isNamedSo) / 2
        : found.headings.length / 1e6;
      const score = found.score + (found.score >= 1 ? tieBreak : 0);
      return {...found, grid, score};
    }),
  );
};

// A line drawn with signs, such as ----- or =====.
const isRule = ({cells}) =>
  cells.every(cell => !isFilled(cell) || /^\s*[-=_*~`]{3,}\s*$/.test(cell));

const isTotal = ({cells}) => {
  const [first, ...others] = cells.filter(isFilled).map(cellText);
  return TOTAL.test(first) && others.every(text => !/\p{L}/u.test(text));
};

/**
 * Finds the list in a file's `grids`: its `columns`, each with the `field` that it fills, and its
 * `rows`. `options.columns` are the user's matches, as `{heading or index, field}`.
 */
export const readTable = (list, grids, {sheet, columns: choices = []}) => {
  const found = chooseGrid(list, grids, {sheet, columns: choices});
  if (!found) {
    throw fileRefusal('empty');
  }
  const {grid, position} = found;
  const [headingRow, ...below] = grid
    .firstRows(position + SHEET_LIMITS.rows + 2)
    .slice(position);
  if (below.length > SHEET_LIMITS.rows) {
    throw fileRefusal('tooManyRows');
  }
  checkRows([headingRow, ...below]);
  const {headings} = found;
  // Printed lists repeat their headings, and may end with a sum.
  const isHeadings = ({cells}) =>
    headingRow.cells.every((cell, index) => cell === cells[index]);
  const total = below.length > 1 && below.slice(-1).find(isTotal);
  const rows = below.filter(
    row => row !== total && !isHeadings(row) && !isRule(row),
  );
  const isEmptyDownload = downloadFields(list).every(
    (field, index) => SHEETS[list].columns[field].label === headings[index],
  );
  if (rows.length === 0 && !isEmptyDownload) {
    throw fileRefusal('noRows');
  }

  const {columns, faults} = readColumns(list, {headings, rows}, choices);
  const spilled = grid.separator
    ? rows.filter(({cells}) => cells.findLastIndex(isFilled) >= headings.length)
    : [];
  return {
    sheet: grid.name,
    guess: grid.guess,
    sheets: grids.flatMap(({name}) => name ?? []),
    headingRow: headingRow.number,
    totalRow: total?.number,
    columns,
    rows,
    problems: [
      ...faults.map(message => ({message})),
      ...spilled.map(({number}) => ({
        row: number,
        message: `It has more cells than there are headings. Put quotation marks around a cell that has “${grid.separator}” in it.`,
      })),
    ],
  };
};
