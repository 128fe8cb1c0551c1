import {LISTS} from '../../../contract/fields.js';
import {comparableName} from '../../../contract/nameKeys.js';

/** `searchKeyOf` in SQL, from a stored sort key. */
export const SEARCH_KEY = "replace(sortKey, ' ', '')";

/** Whether a horse or owner other than `id` has this name, as the search compares. */
export const isNameInUse = async (sql, kind, name, id) =>
  Boolean(
    await sql.get(
      `SELECT 1 FROM ${LISTS[kind]}
       WHERE iif(sortKey = '', trim(name), ${SEARCH_KEY}) = ? AND id IS NOT ?`,
      comparableName(name),
      id ?? null,
    ),
  );
