import {searchKeyOf} from '../../../contract/nameKeys.js';

/** The values that the stable already uses in a field, commonest first. */
export const listUsedValues = async (sql, field) => {
  const rows = await sql.all(
    `SELECT ${field} AS name FROM horses WHERE ${field} <> ''
     GROUP BY 1 ORDER BY count(*) DESC, 1`,
  );
  return rows.map(({name}) => ({name, searchKey: searchKeyOf(name)}));
};
