import {listChargeLines} from './chargeLines.js';
import {STANDS, listChargeItems} from './charges.js';
import {IS_ACTIVE} from './horses.js';
import {SEARCH_KEY} from './nameKeys.js';
import {searchKeyOf} from '../../../contract/nameKeys.js';

// Punctuation alone has no key, and is looked for in descriptions only.
const wordCondition = (word, items) => {
  const key = searchKeyOf(word) || null;
  const codes = items
    .filter(({searchKey}) => key && searchKey.includes(key))
    .map(({code}) => code);
  return [
    `(horseId IN (SELECT id FROM horses WHERE instr(${SEARCH_KEY}, ?))
      OR itemCode IN (SELECT value FROM json_each(?))
      OR createdBy IN (SELECT key FROM syncMeta, json_each(users) WHERE instr(lower(value), ?))
      OR instr(lower(charges.description), lower(?)))`,
    key,
    JSON.stringify(codes),
    key,
    word,
  ];
};

/**
 * The Charges list: this phone's, last entered first, or the whole stable's by
 * date. A charge belongs to the `month` of its last day.
 */
export const findChargeLines = async (
  sql,
  {isWholeStable, month, itemCode, typed = ''},
  limit,
) => {
  const words = [...new Set(typed.split(/\s+/))].filter(Boolean);
  const items = words.length > 0 ? await listChargeItems(sql) : [];
  const conditions = [
    !isWholeStable && ['entryNumber IS NOT NULL'],
    month && ['date BETWEEN ? AND ?', month.fromDate, month.date],
    itemCode && ['itemCode = ?', itemCode],
    ...words.map(word => wordCondition(word, items)),
  ].filter(Boolean);
  return listChargeLines(
    sql,
    {
      condition: conditions.map(([text]) => text).join(' AND '),
      params: conditions.flatMap(([, ...params]) => params),
      rank: isWholeStable ? 'date' : 'entryNumber',
    },
    limit,
  );
};

/** The active horses that were in the yard in a month, and have no charge of an item in it. */
export const findHorsesLacking = async (sql, itemCode, month) => {
  const {charged, isByDay} = await sql.get(
    `SELECT json_group_array(horseId) AS charged, count(fromDate) > 0 AS isByDay
     FROM charges WHERE itemCode = ? AND date >= ? AND coalesce(fromDate, date) <= ?
       AND horseId IS NOT NULL AND ${STANDS}`,
    itemCode,
    month.fromDate,
    month.date,
  );
  const {ids, names} = await sql.get(
    `SELECT json_group_array(id ORDER BY sortKey) AS ids,
       json_group_array(name ORDER BY sortKey) AS names FROM horses
     WHERE ${IS_ACTIVE} AND coalesce(date(arrivedOn) <= ?, true)
       AND coalesce(date(leftOn) >= ?, true)
       AND id NOT IN (SELECT value FROM json_each(?))`,
    month.date,
    month.fromDate,
    charged,
  );
  return {
    itemCode,
    month,
    isByDay: Boolean(isByDay),
    horseIds: JSON.parse(ids),
    names: JSON.parse(names),
  };
};
