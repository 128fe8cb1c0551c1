import {cellText} from './cells.js';
import {checkRows, isFilled} from './file.js';
import {
  columnLetter,
  countMatches,
  findField,
  findLikelierList,
  headingKey,
  matchHeadings,
} from './headings.js';
import {SHEETS, downloadFields} from './lists.js';
import {fileRefusal, sheetRefusal} from './refusals.js';
import {SHEET_LIMITS} from '../../../../contract/limits.js';

const MOST_TITLE_ROWS = 30;
const LONGEST_HEADING = 100;
const SECOND_OWNER = /^(owner|client)(name)?2/;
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

const findColumn = (headings, {heading, index}) => {
  const found =
    index ??
    [
      headings.indexOf(heading),
      headings.findIndex(
        text => text && headingKey(text) === headingKey(heading),
      ),
      headings.findIndex((_, at) => columnLetter(at) === heading),
    ].find(at => at >= 0);
  if (!(found in headings)) {
    throw sheetRefusal(
      `The sheet has no column “${
        heading ?? columnLetter(index)
      }”. It has: ${headings.filter(Boolean).join(', ')}.`,
    );
  }
  return found;
};

const readChoices = (list, headings, choices) =>
  new Map(
    choices.map(choice => {
      const field = findField(list, choice.field);
      if (field === undefined) {
        const fields = Object.keys(SHEETS[list].columns).join(', ');
        throw sheetRefusal(
          `“${choice.field}” is not a field of ${list}. Use one of: ${fields}, none.`,
        );
      }
      return [findColumn(headings, choice), field];
    }),
  );

const findColumnProblems = (list, columns, chosen) => {
  const {needs, columns: declared} = SHEETS[list];
  const likelier =
    chosen.size === 0 &&
    findLikelierList(
      list,
      columns.map(({heading}) => heading),
    );
  const clashes = columns.flatMap(first => {
    const second =
      first.field &&
      columns.find(
        other =>
          other !== first &&
          (other.field
            ? other.field === first.field && other.index > first.index
            : !chosen.has(other.index) &&
              !chosen.has(first.index) &&
              other.hasCells &&
              headingKey(other.heading) === headingKey(first.heading)),
      );
    return second
      ? `Columns ${first.letter} and ${second.letter} could both be ${
          declared[first.field].label
        }. Match one of them, and leave the other unused.`
      : [];
  });
  return [
    likelier &&
      `These look like the headings of ${likelier}, not of ${list}. If the file is the right one, match its columns yourself.`,
    !columns.some(({field}) => needs.includes(field)) &&
      `No column is matched to ${
        declared[needs[0]].label
      }. Match one, or give it that heading.`,
    list === 'horses' &&
      columns.some(
        ({heading, index}) =>
          !chosen.has(index) && SECOND_OWNER.test(headingKey(heading)),
      ) &&
      'The sheet has several owners in one row. Give each further owner a row of its own, under one Owner and one Share column.',
    ...clashes,
  ].filter(Boolean);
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

  const hasCells = index => rows.some(({cells}) => isFilled(cells[index]));
  const chosen = readChoices(list, headings, choices);
  const columns = matchHeadings(list, headings, {chosen, hasCells})
    .map((field, index) => ({
      index,
      letter: columnLetter(index),
      heading: headings[index],
      field,
      hasCells: hasCells(index),
    }))
    .filter(column => column.heading || column.hasCells);
  const spilled = grid.separator
    ? rows.filter(({cells}) => cells.findLastIndex(isFilled) >= headings.length)
    : [];
  return {
    sheet: grid.name,
    sheets: grids.flatMap(({name}) => name ?? []),
    headingRow: headingRow.number,
    totalRow: total?.number,
    columns,
    rows,
    problems: [
      ...findColumnProblems(list, columns, chosen).map(message => ({message})),
      ...spilled.map(({number}) => ({
        row: number,
        message: `It has more cells than there are headings. Put quotation marks around a cell that has “${grid.separator}” in it.`,
      })),
    ],
  };
};
