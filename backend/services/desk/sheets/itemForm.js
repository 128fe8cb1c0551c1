import {readRate} from './cells.js';
import {downloadCell} from './download.js';
import {SHEETS} from './lists.js';
import {
  asOneLine,
  countCharacters,
  isBlank,
} from '../../../../contract/characters.js';
import {problemMessage} from '../../../../contract/problems.js';
import {ITEM_STATUSES, RECORDS} from '../../../../contract/records.js';
import {Refusal, refuseProblems} from '../../refusal.js';
import {readItems} from '../books.js';
import {changeRecords} from '../changeRecords.js';

const readText = (field, isRequired) => typed => {
  const value = isBlank(typed) ? '' : asOneLine(typed).trim();
  const {limit} = RECORDS.chargeItem.fields[field];
  const count = countCharacters(value);
  if (count > limit) {
    return {fault: problemMessage({code: 'tooLong', limit, count})};
  }
  return isRequired && !value
    ? {fault: problemMessage({code: 'required'})}
    : {value};
};

const READERS = {
  code: readText('code', true),
  description: readText('description', true),
  defaultRate: readRate,
  accountCode: readText('accountCode'),
  taxType: readText('taxType'),
  status: value =>
    ITEM_STATUSES.includes(value)
      ? {value}
      : {fault: problemMessage({code: 'notListed'})},
};

const asTyped = (item, field) =>
  String(downloadCell(item[field])) || (field === 'status' ? 'active' : '');

const requireItem = (items, code) => {
  if (!items.has(code)) {
    throw new Refusal(404, 'not_found', 'There is no such item.');
  }
  return items.get(code);
};

/** An item's fields as its form shows them. */
export const findItem = (db, {code}) => {
  const item = requireItem(readItems(db), code);
  return Object.fromEntries(
    Object.keys(READERS).map(field => [field, asTyped(item, field)]),
  );
};

/** Adds an item, or changes the one with `code`. What was left alone may be over its limit, as a sheet's text can be. */
export const saveItem = (db, {code, typed}) =>
  db.write(() => {
    const items = readItems(db);
    const held = code === undefined ? undefined : requireItem(items, code);
    const isChanged = field =>
      !held ||
      (field !== 'code' &&
        field in typed &&
        typed[field] !== asTyped(held, field));
    const results = Object.keys(READERS)
      .filter(isChanged)
      .map(field => ({
        field,
        ...READERS[field](typed[field] ?? asTyped({}, field)),
      }));
    const item = {
      ...held,
      ...Object.fromEntries(results.map(({field, value}) => [field, value])),
    };
    const twin =
      !held &&
      [...items.keys()].find(
        other => other.toLowerCase() === item.code?.toLowerCase(),
      );
    refuseProblems(
      [
        ...results,
        {field: 'code', fault: twin && `There is an item ${twin} already.`},
      ]
        .filter(({fault}) => fault)
        .map(({field, fault}) => ({
          field,
          fault,
          message: `${SHEETS.items.columns[field].label}: ${fault}`,
        })),
    );
    changeRecords(db, {chargeItems: [item]});
    return item.code;
  });
