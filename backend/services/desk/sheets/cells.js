import {textInColumn} from './cellText.js';
import {createDateReader, readYear} from './dates.js';
import {SHEETS} from './lists.js';
import {asShown, createNumberReader} from './numbers.js';
import {findNumberProblem} from '../../../../contract/entries.js';
import {isEmailAddress} from '../../../../contract/entrySchemas.js';
import {LARGEST_NUMBER, NUMBER_LIMITS} from '../../../../contract/limits.js';
import {searchKeyOf} from '../../../../contract/nameKeys.js';
import {plainAddress} from '../../../../contract/plainAddress.js';
import {problemMessage} from '../../../../contract/problems.js';
import {ITEM_STATUSES, SEXES, STATUSES} from '../../../../contract/records.js';
import {WHOLE_HORSE} from '../../../../contract/shares.js';

const FORMULA_ERROR =
  /^#(REF!|NAME\?|VALUE!|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|#+)$/;
const FRACTION = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)(?:ths?)?$/;
const PERCENT_SIGN = / ?(%|per ?cent)$/i;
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

// As a fraction, 50/50 would be the whole horse.
const isSplit = text =>
  text.includes('/') &&
  text.split('/').reduce((total, part) => total + parseFloat(part), 0) ===
    WHOLE_HORSE;

/** Gives `{size, isPercent}`, since only a horse's total says what a bare 0.25 is. */
const shareReader = cells => {
  const read = numberReader(cells, {
    most: WHOLE_HORSE,
    digitsOf: text => text.replace(PERCENT_SIGN, ''),
  });
  return (text, cell) => {
    const hasSign = PERCENT_SIGN.test(text);
    if (isSplit(text)) {
      return {
        fault: `“${text}” looks like the shares of several owners. Give each owner a row of their own.`,
      };
    }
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

/** Reads one rate as a form gives it. */
export const readRate = typed => {
  const text = textInColumn(typed, 'rate');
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
      text: textInColumn(cell, type),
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
