import {LISTS, OPEN_FIELDS, PRICE_FIELDS} from '../../../contract/fields.js';

const TRACKING = ['sortKey', 'revision', 'isSealed', 'previous', 'changeState'];

// The phone's own columns that screens need. Any other is out of their reach.
const OPEN_BOOKKEEPING = {
  horse: TRACKING,
  owner: [...TRACKING, 'createdForHorse'],
  chargeItem: [],
  charge: [
    'entryNumber',
    'revision',
    'exportState',
    'wasDefaultRate',
    'isSetAside',
  ],
};

const mask = (table, open, hidden) =>
  `${table} AS NOT MATERIALIZED (
    SELECT rowid AS rowid, ${[
      ...open,
      ...hidden.map(name => `NULL AS ${name}`),
    ]}
    FROM main.${table})`;

const MASKS = [
  ...Object.entries(OPEN_BOOKKEEPING).map(([kind, columns]) =>
    mask(LISTS[kind], [...OPEN_FIELDS[kind], ...columns], PRICE_FIELDS[kind]),
  ),
  mask('sealedPackage', ['packageId', 'revision'], ['body']),
  mask('keptPackages', ['packageId', 'refusal'], ['body']),
];
const PRICE_NAMES = Object.values(PRICE_FIELDS).flat();

const dropPriceNames = rows => {
  const names = Object.keys(rows[0] ?? {});
  const kept = names.filter(name => !PRICE_NAMES.includes(name));
  return kept.length === names.length
    ? rows
    : rows.map(row => {
        const open = {};
        for (const name of kept) {
          open[name] = row[name];
        }
        return open;
      });
};

/**
 * The copy as Staff may read it. Each table is replaced by one with only its
 * open columns, so a query cannot show a price under any name, or add some up.
 */
export const withoutPrices = sql => {
  const all = async (statement, ...params) =>
    dropPriceNames(await sql.all(`WITH ${MASKS} ${statement}`, ...params));
  return {all, get: async (...args) => (await all(...args))[0]};
};
