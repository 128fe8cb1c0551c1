import {SHEETS} from './lists.js';
import {showCounted, showFirst} from '../wording.js';

const WITHOUT_KEY_COLUMN = {
  horses: 'No column is matched to Name, so a new horse is called “ex DAM”.',
  items:
    'No column is matched to Code, so a new item’s description is its code.',
};

export const describeCounts = (list, {added, changed, unchanged, newOwners}) =>
  [
    showCounted(added, `new ${SHEETS[list].one}`),
    showCounted(changed, 'changed', 'changed'),
    showCounted(unchanged, 'unchanged', 'unchanged'),
    ...(list === 'horses' ? [showCounted(newOwners, 'new owner')] : []),
  ].join(', ');

export const describeProblem = ({row, column, message}) =>
  row
    ? `Row ${row}${column ? `, column “${column}”` : ''}: ${message}`
    : message;

/** What does not stop a load, but may have been read otherwise than it was meant. */
export const describeDoubts = (
  list,
  {guess, unlistedOwners, columns, counts},
) =>
  [
    counts.added > 0 &&
      !columns.some(({field}) => field === SHEETS[list].needs[0]) &&
      WITHOUT_KEY_COLUMN[list],
    guess &&
      `The file is not UTF-8, and was read as ${guess.encoding}. If “${guess.word}” is wrong, save it as “CSV UTF-8” or XLSX.`,
    unlistedOwners.length > 0 &&
      `New to your owners: ${showFirst(
        unlistedOwners,
        counts.newOwners,
      )}. A listed owner under another spelling would get two invoices.`,
  ].filter(Boolean);
