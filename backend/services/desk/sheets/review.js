import {cellText} from './cellText.js';
import {downloadCell} from './download.js';
import {showAmount, showRate} from '../../../../contract/figures.js';
import {showShares} from '../wording.js';

const ROWS_PER_PAGE = 100;
const LONGEST_CELL = 200;

const shortened = text =>
  text.length > LONGEST_CELL ? `${text.slice(0, LONGEST_CELL)}…` : text;

const MONEY = {balance: showAmount, defaultRate: showRate};

const shown = (record, field) =>
  MONEY[field] && typeof record[field] === 'number'
    ? MONEY[field](record[field])
    : shortened(String(downloadCell(record[field])));

const describeCell = (
  {index, field},
  {entry, row, isFirst, position},
  owners,
) => {
  const {held, record, changed = []} = entry;
  const text = shortened(cellText(row.cells[index]));
  if (row.read[field]?.fault) {
    return {text};
  }
  if (field === 'share' && (!held || changed.includes('ownerships'))) {
    const percent = record.ownerships?.[position]?.sharePercent;
    return {text: percent === undefined ? text : `${percent}%`};
  }
  if (field === 'owner' && isFirst && entry.replacesShares) {
    return {
      text,
      was: shortened(showShares(held.ownerships, id => owners.get(id)?.name)),
    };
  }
  if (!(field in record) || !isFirst) {
    return {text: field in record ? '' : text};
  }
  return {
    text: shown(record, field) || text,
    was: changed.includes(field) ? shown(held, field) || 'empty' : undefined,
  };
};

// While the columns are wrong, a few rows show what each holds.
const asWritten = ({columns}, {number, cells}) => ({
  number,
  cells: columns.map(({index}) => ({text: shortened(cellText(cells[index]))})),
  others: [],
});

/**
 * One page of the rows that add or change something, changes first, with each cell as it
 * would be stored and what it `was`. `others` are changes that have no column of their own.
 */
export const reviewRows = (
  {table, added, changed, unread, books},
  askedPage,
) => {
  const all = [...changed, ...added].flatMap(entry => {
    let position = -1;
    return entry.rows.map((row, index) => ({
      entry,
      row,
      isFirst: index === 0,
      position: row.read.owner || row.read.ownerId ? ++position : undefined,
    }));
  });
  const pages = Math.max(1, Math.ceil(all.length / ROWS_PER_PAGE));
  const page = Math.min(Math.max(1, askedPage || 1), pages);
  const hasColumn = field =>
    field === 'ownerships' ||
    table.columns.some(column => column.field === field);
  const rows = all
    .slice((page - 1) * ROWS_PER_PAGE, page * ROWS_PER_PAGE)
    .map(item => {
      const {held, record, changed: fields = []} = item.entry;
      return {
        number: item.row.number,
        isNew: item.isFirst && !held,
        isChanged: item.isFirst && Boolean(held),
        cells: table.columns.map(column =>
          describeCell(column, item, books.owners),
        ),
        others: (item.isFirst ? fields : [])
          .filter(field => !hasColumn(field))
          .map(field => ({
            field,
            was: shown(held, field) || 'empty',
            text: shown(record, field) || 'empty',
          })),
      };
    });
  return {
    rows: [...rows, ...unread.map(row => asWritten(table, row))],
    page,
    pages,
  };
};
