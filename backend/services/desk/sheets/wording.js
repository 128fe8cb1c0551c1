import {SHEETS} from './lists.js';
import {showCount} from '../../../../contract/figures.js';

export const countOf = (count, one, many = `${one}s`) =>
  `${showCount(count)} ${count === 1 ? one : many}`;

export const describeCounts = (list, {added, changed, unchanged, newOwners}) =>
  [
    countOf(added, `new ${SHEETS[list].one}`),
    countOf(changed, 'changed', 'changed'),
    countOf(unchanged, 'unchanged', 'unchanged'),
    ...(list === 'horses' ? [countOf(newOwners, 'new owner')] : []),
  ].join(', ');

export const describeProblem = ({row, column, message}) =>
  row
    ? `Row ${row}${column ? `, column “${column}”` : ''}: ${message}`
    : message;
