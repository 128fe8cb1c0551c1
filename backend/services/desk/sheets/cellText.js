import {asShown} from './numbers.js';
import {asMultiline, isBlank} from '../../../../contract/characters.js';
import {withoutFormulaGuard} from '../csv.js';

const CLEAN_TEXT = /^[!-&(-<>-~]+( [!-~]+)*$/;
const NOTHING = /^([-–—]+|#?n\/a|null|nan)$/i;
const FULL_WIDTH = /[！-～]/g;
const LONGEST_VALUE = 60;

export const isFilled = cell =>
  typeof cell === 'string' ? !isBlank(cell) : (cell ?? null) !== null;

/** A cell as one line of text. `lineBreak` stands for those that it had. */
export const cellText = (cell, lineBreak = ' ') => {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 10) ?? '';
  }
  const raw = String((typeof cell === 'number' ? asShown(cell) : cell) ?? '');
  if (raw === '' || CLEAN_TEXT.test(raw)) {
    return raw;
  }
  const text = asMultiline(withoutFormulaGuard(raw))
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // How programs keep a code's zeros from Excel.
    .replace(/^="(\d+)"$|^'(\d+)$/, '$1$2')
    .replace(/,? ?\n\s*/g, end =>
      lineBreak === ' ' && end[0] === ',' ? ', ' : lineBreak,
    );
  return isBlank(text) ? '' : text;
};

const SHORT_TYPES = ['year', 'date', 'rate', 'balance', 'share'];

/** The text of a cell in a column of this type, which is '' for one that says nothing. */
export const textInColumn = (cell, type) => {
  const text = cellText(
    cell,
    type === 'lines' || type === 'emails' ? ', ' : ' ',
  );
  if (type !== 'key' && NOTHING.test(text)) {
    return '';
  }
  if (!SHORT_TYPES.includes(type)) {
    return type === 'digits' ? text.replace(/^(\d+)\.0$/, '$1') : text;
  }
  return text.length > LONGEST_VALUE
    ? `${text.slice(0, LONGEST_VALUE)}…`
    : text.replace(FULL_WIDTH, sign => sign.normalize('NFKC'));
};
