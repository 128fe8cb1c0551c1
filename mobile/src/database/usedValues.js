import {
  asOneLine,
  countCharacters,
  isBlank,
} from '../../../contract/characters.js';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {searchKeyOf} from '../../../contract/nameKeys.js';

/** The values that the stable already uses in a field and that could be saved, commonest first. */
export const listUsedValues = async (sql, field) => {
  const rows = await sql.all(
    `SELECT ${field} AS name FROM horses WHERE ${field} <> ''
     GROUP BY 1 ORDER BY count(*) DESC, 1`,
  );
  const canBeSaved = name =>
    !isBlank(name) && countCharacters(name) <= TEXT_LIMITS.horse[field];
  return [...new Set(rows.map(({name}) => asOneLine(name).trim()))]
    .filter(canBeSaved)
    .map(name => ({name, searchKey: searchKeyOf(name)}));
};
