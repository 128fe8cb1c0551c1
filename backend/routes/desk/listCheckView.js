import {fieldView} from './fields.js';
import {showCount, showCounted} from './format.js';
import {countTile} from './tiles.js';
import {SHEETS} from '../../services/desk/sheets/lists.js';
import {
  describeDoubts,
  describeProblem,
} from '../../services/desk/sheets/wording.js';

const describeColumn = (list, {index, letter, heading, field}) => ({
  index,
  heading: heading || `Column ${letter}`,
  options: [
    ['', {label: 'Not used'}],
    ...Object.entries(SHEETS[list].columns),
  ].map(([value, {label}]) => ({value, label, isChosen: value === field})),
});

const describeRow = (list, columns, {cells, others, ...row}) => ({
  ...row,
  cells: cells.map(({text, was = ''}, at) => ({
    text,
    was,
    isUnused: !columns[at].field,
  })),
  others: others.map(other => ({
    ...other,
    label: SHEETS[list].columns[other.field].label,
  })),
});

const describeSale = ({counts, sharesFromFault}, typed, isLoading) => ({
  horses: showCounted(counts.sold, 'horse'),
  isCorrection: typed.sharesKind === 'correction',
  date: {
    ...fieldView(
      {
        name: 'sharesDate',
        label: 'New shares from',
        type: 'date',
        hint: 'Charges before this day stay with the old owners.',
      },
      typed,
    ),
    error: (isLoading && sharesFromFault) || '',
  },
});

/** The view for the page that shows what a file would do. `typed` is that page's own form. */
export const checkView = ({list, upload, outcome, typed, isLoading}) => {
  const {counts, columns, problems, review, sheet, sheets} = outcome;
  const {one} = SHEETS[list];
  const loaded = counts.added + counts.changed;
  return {
    title: 'Check before loading',
    list,
    upload: upload.id,
    fingerprint: outcome.fingerprint,
    sheet,
    source: [
      upload.name,
      sheet && `sheet “${sheet}”`,
      `headings found in row ${outcome.headingRow}`,
      outcome.totalRow && `row ${outcome.totalRow} is a total, and is left out`,
    ]
      .filter(Boolean)
      .join(' · '),
    sheetChoice:
      sheets.length > 1 &&
      fieldView(
        {
          name: 'sheet',
          label: 'Sheet',
          options: sheets.map(value => ({value, label: value})),
        },
        {sheet},
      ),
    isStale: isLoading && outcome.isStale,
    needsDate:
      isLoading && !outcome.isStale && Boolean(outcome.sharesFromFault),
    tiles: [
      countTile(counts.added, `new ${one}`),
      countTile(counts.changed, 'changed', 'changed'),
      list === 'horses'
        ? countTile(counts.newOwners, 'new owner')
        : countTile(counts.unchanged, 'unchanged', 'unchanged'),
      countTile(counts.problems, 'problem'),
    ],
    doubts: describeDoubts(list, outcome),
    hasProblems: counts.problems > 0,
    problems: problems.map(describeProblem),
    unlisted:
      counts.problems > problems.length &&
      showCount(counts.problems - problems.length),
    columns: columns.map(column => describeColumn(list, column)),
    unused: columns
      .filter(({field}) => !field)
      .map(({heading, letter}) => heading || letter)
      .join(', '),
    rows: review.rows.map(row => describeRow(list, columns, row)),
    paging: review.pages > 1 && {
      position: `Page ${showCount(review.page)} of ${showCount(review.pages)}`,
      previous: review.page - 1,
      next: review.page < review.pages && review.page + 1,
    },
    unchanged:
      counts.unchanged > 0 &&
      showCounted(
        counts.unchanged,
        `unchanged ${one} is`,
        `unchanged ${list} are`,
      ),
    sale: counts.sold > 0 && describeSale(outcome, typed, isLoading),
    isNothingNew: counts.problems === 0 && loaded === 0,
    loadLabel:
      counts.problems === 0 && loaded > 0 && `Load ${showCounted(loaded, one)}`,
  };
};
