import {createDateReader, readYear} from './dates.js';
import {SHEETS} from './lists.js';
import {asShown, createNumberReader} from './numbers.js';
import {asMultiline, isBlank} from '../../../../contract/characters.js';
import {findNumberProblem} from '../../../../contract/entries.js';
import {isEmailAddress} from '../../../../contract/entrySchemas.js';
import {LARGEST_NUMBER, NUMBER_LIMITS} from '../../../../contract/limits.js';
import {searchKeyOf} from '../../../../contract/nameKeys.js';
import {plainAddress} from '../../../../contract/plainAddress.js';
import {problemMessage} from '../../../../contract/problems.js';
import {ITEM_STATUSES, SEXES, STATUSES} from '../../../../contract/records.js';
import {WHOLE_HORSE} from '../../../../contract/shares.js';
import {withoutFormulaGuard} from '../csv.js';

const CLEAN_TEXT = /^[!-&(-<>-~]+( [!-~]+)*$/;
const NOTHING = /^([-–—]+|#?n\/a|null|nan)$/i;
const FORMULA_ERROR = /^#(REF!|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!|#+)$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)(?:ths?)?$/;
const PERCENT_SIGN = / ?(%|per ?cent)$/i;
const FULL_WIDTH = /[！-～]/g;
const LONGEST_VALUE = 60;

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

const wordsFor = (choices, others) =>
  new Map([...choices.map(word => [word, word]), ...Object.entries(others)]);

const SEX_WORDS = wordsFor(SEXES, {
  c: 'colt',
  f: 'filly',
  g: 'gelding',
  m: 'mare',
  h: 'stallion',
  horse: 'stallion',
  entire: 'stallion',
  geld: 'gelding',
  broodmare: 'mare',
});

const statusReader = (choices, others) => {
  const words = wordsFor(choices, others);
  return () => text =>
    words.has(searchKeyOf(text))
      ? {value: words.get(searchKeyOf(text))}
      : {
          fault: `“${text}” is not one of ${choices.join(
            ', ',
          )}. Change it, or leave the column unused.`,
        };
};

const readEmails = text => {
  const addresses = (text.match(/(?:"[^"]*"|[^;,])+/g) ?? [])
    .flatMap(entry =>
      entry.includes('<') ? entry : entry.split(/ (?:[/&|] |and |or )?/),
    )
    .map(plainAddress)
    .filter(Boolean);
  return addresses.length > 0 && addresses.every(isEmailAddress)
    ? {value: [...new Set(addresses)]}
    : {fault: `“${text}” is not an e-mail address, such as name@example.com.`};
};

const isWritten = cell => typeof cell !== 'number';

/** A workbook's own numbers need no reading, and say nothing about its text. */
const numberReader = (cells, {most, findFault, digitsOf = text => text}) => {
  const read = createNumberReader(
    cells.filter(({cell}) => isWritten(cell)).map(({text}) => digitsOf(text)),
    most,
  );
  return (text, cell) => {
    const found = isWritten(cell)
      ? read(digitsOf(text))
      : {value: asShown(cell)};
    const fault = found.fault ?? findFault?.(found.value);
    return fault ? {fault} : found;
  };
};

const rateFault = rate => {
  const problem = findNumberProblem('rate', rate);
  return problem && `${rate} cannot be a rate. ${problemMessage(problem)}`;
};

/** Gives `{size, isPercent}`, since only a horse's total says what a bare 0.25 is. */
const shareReader = cells => {
  const read = numberReader(cells, {
    most: WHOLE_HORSE,
    digitsOf: text => text.replace(PERCENT_SIGN, ''),
  });
  return (text, cell) => {
    const hasSign = PERCENT_SIGN.test(text);
    const [, whole, over, under] =
      FRACTION.exec(
        text
          .replace(PERCENT_SIGN, '')
          .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/, ' ')
          .normalize('NFKC'),
      ) ?? [];
    if (under) {
      const scale = hasSign || whole ? 1 : WHOLE_HORSE;
      const size = Number(whole ?? 0) + (scale * over) / under;
      return {value: {size, isPercent: true}};
    }
    if (
      cell instanceof Date ||
      /^\d\d?-\p{L}{3}$|^\p{L}{3}-\d\d$/u.test(text)
    ) {
      return {
        fault: `“${text}” is a date, which a spreadsheet makes of a share such as 1/4. Write 25%.`,
      };
    }
    const {value: size, fault} = read(text, cell);
    return fault ? {fault} : {value: {size, isPercent: hasSign}};
  };
};

const asText = () => value => ({value});

// Each makes, from a column's filled cells, a function that reads one as `{value}` or `{fault}`.
const READERS = {
  text: asText,
  key: asText,
  lines: asText,
  digits: () => text =>
    /^\d[.,]\d+E\+\d+$/i.test(text)
      ? {
          fault: `A spreadsheet has shortened this to ${text}. Format the column as text, and type it again.`,
        }
      : {value: text},
  year: () => readYear,
  date: (cells, {dates}) =>
    createDateReader(
      cells.map(({text}) => text),
      dates,
    ),
  // Another word, such as Rig, is kept as any office's is.
  sex: () => text => ({value: SEX_WORDS.get(searchKeyOf(text)) ?? text}),
  horseStatus: statusReader(STATUSES, {
    intraining: 'active',
    current: 'active',
    left: 'departed',
    gone: 'departed',
  }),
  itemStatus: statusReader(ITEM_STATUSES, {
    inactive: 'retired',
    notactive: 'retired',
    archived: 'retired',
  }),
  emails: () => readEmails,
  rate: cells =>
    numberReader(cells, {most: NUMBER_LIMITS.rate.max, findFault: rateFault}),
  balance: cells =>
    numberReader(cells, {
      findFault: value =>
        Math.abs(value) >= LARGEST_NUMBER && `${value} is too large.`,
    }),
  share: shareReader,
};

const SHORT_TYPES = ['year', 'date', 'rate', 'balance', 'share'];

/** The text of a cell in a column of this type, which is '' for one that says nothing. */
export const textOf = (cell, type) => {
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

/** Reads one rate as a form gives it. */
export const readRate = typed => {
  const text = textOf(typed, 'rate');
  return text ? READERS.rate([{text}])(text) : {value: null};
};

/**
 * The rows that have something in a matched column. Each has `cells` as they were, and
 * `read`, which has for each filled field its `text`, and a `value` or a `fault`.
 */
export const readRows = (list, table, settings) => {
  const rows = table.rows.map(({number, cells}) => ({number, cells, read: {}}));
  for (const {index, field} of table.columns.filter(column => column.field)) {
    const {type = 'text'} = SHEETS[list].columns[field];
    // Most cells repeat, and each is read once.
    const distinct = new Set(rows.map(({cells}) => cells[index]));
    const filled = Array.from(distinct, cell => ({
      cell,
      text: textOf(cell, type),
    })).filter(({text}) => text);
    const read = READERS[type](filled, settings);
    const results = new Map();
    for (const {cell, text} of filled) {
      const {value, fault} = FORMULA_ERROR.test(text)
        ? {fault: `${text} is a spreadsheet’s error, not a value.`}
        : read(text, cell);
      results.set(cell, {text, value, fault});
    }
    for (const row of rows) {
      row.read[field] = results.get(row.cells[index]);
    }
  }
  return rows.filter(({read}) => Object.values(read).some(Boolean));
};
