import {isFilled} from './cellText.js';
import {
  findField,
  findLikelierList,
  headingKey,
  matchHeadings,
} from './headings.js';
import {SHEETS} from './lists.js';
import {sheetRefusal} from './refusals.js';

const SECOND_OWNER = /^(owner|client)(name)?2/;

/** A column's name in a spreadsheet: A, B, … AA. */
const columnLetter = index =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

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

/** A later column with the same field, or an unused one that has cells under the same heading. */
const findRival = (first, columns, chosen) =>
  columns.find(other =>
    other.field
      ? other.field === first.field && other.index > first.index
      : !chosen.has(other.index) &&
        !chosen.has(first.index) &&
        other.hasCells &&
        headingKey(other.heading) === headingKey(first.heading),
  );

const findFaults = (list, columns, chosen) => {
  const {needs, columns: declared} = SHEETS[list];
  const matched = columns.filter(({field}) => field);
  const likelier =
    chosen.size === 0 &&
    findLikelierList(
      list,
      columns.map(({heading}) => heading),
    );
  const hasSecondOwner = columns.some(
    ({heading, index}) =>
      !chosen.has(index) && SECOND_OWNER.test(headingKey(heading)),
  );
  return [
    likelier &&
      `These look like the headings of ${likelier}, not of ${list}. If the file is the right one, match its columns yourself.`,
    !matched.some(({field}) => needs.includes(field)) &&
      `No column is matched to ${
        declared[needs[0]].label
      }. Match one, or give it that heading.`,
    list === 'horses' &&
      hasSecondOwner &&
      'The sheet has several owners in one row. Give each further owner a row of its own, under one Owner and one Share column.',
    ...matched.map(first => {
      const rival = findRival(first, columns, chosen);
      return (
        rival &&
        `Columns ${first.letter} and ${rival.letter} could both be ${
          declared[first.field].label
        }. Match one of them, and leave the other unused.`
      );
    }),
  ].filter(Boolean);
};

/** A table's `columns`, each with the `field` that it fills, and the `faults` of those matches. */
export const readColumns = (list, {headings, rows}, choices) => {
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
  return {columns, faults: findFaults(list, columns, chosen)};
};
