import {SERVED_FIELDS, mapValues} from '../../contract/fields.js';
import {FIELDS} from '../../contract/fieldTypes.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';

const PARTS = mapValues(SNAPSHOT_LISTS, ({kind}) => {
  const fields = SERVED_FIELDS[kind].map(name => ({
    name,
    ...FIELDS[kind][name],
  }));
  return {
    open: fields.filter(({isPrice}) => !isPrice),
    prices: fields.filter(({isPrice}) => isPrice),
  };
});

const isPlain = value => value === null || typeof value !== 'object';

// Only declared fields are kept. A nested object could carry a price past them.
const membersOf = (record, fields) => {
  const picked = {};
  for (const {name, shape, normalise, isKept} of fields) {
    // Most records lack these, so a blank is not stored.
    const value = isKept ? record[name] ?? undefined : record[name];
    if (isPlain(value)) {
      picked[name] = value;
    } else if (shape === 'list' && Array.isArray(value)) {
      picked[name] = value.filter(isPlain);
    } else if (shape === 'history') {
      picked[name] = normalise(value);
    }
  }
  return JSON.stringify(picked).slice(1, -1);
};

/**
 * The records under one key, as the pieces of JSON between the first brace and
 * the last. Only shares come several to a key, and they have no prices.
 */
export const toRow = (list, key, records) => {
  if (records.length === 0) {
    return {list, key};
  }
  const {open, prices} = PARTS[list];
  const priced = membersOf(records[0], prices);
  return {
    list,
    key,
    open: records.map(record => membersOf(record, open)).join('},{'),
    prices: priced && `,${priced}`,
  };
};

/**
 * SQL for the `length` bytes that follow a field's name in some stored JSON, which
 * is several times quicker than parsing it. Without the field, it gives ''.
 */
export const textAfter = (json, field, length) => {
  const [bytes, name] = [json, `'"${field}":'`].map(
    text => `CAST(${text} AS BLOB)`,
  );
  const place = `nullif(instr(${bytes}, ${name}), 0) + length(${name})`;
  return `coalesce(CAST(substr(${bytes}, ${place}, ${length}) AS TEXT), '')`;
};

/** SQL for a row's record as JSON, with its prices. */
export const WHOLE_RECORD = "concat('{', open, prices, '}')";

export const fromRow = row =>
  row ? JSON.parse(`[{${row.open}${row.prices}}]`) : [];
