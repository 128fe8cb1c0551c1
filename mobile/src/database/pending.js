import {listChargeLines} from './chargeLines.js';
import {deleteCharges, selectCharges} from './charges.js';
import {asEditable, revertEditable} from './editables.js';
import {selectNotes} from './notes.js';
import {countRows} from './rows.js';
import {withOwnerNames} from './shareNames.js';
import {LISTS, TRACKED_KINDS} from '../../../contract/fields.js';
import {isSame} from '../../../contract/merge.js';

/** What is not yet at the office. Each condition has its own partial index. */
export const IS_PENDING = {
  owners: "changeState <> 'clean'",
  horses: "changeState <> 'clean'",
  charges: "exportState <> 'exported'",
  notes: "state = 'sent' AND exportState <> 'exported'",
};

const COUNT_PENDING = `SELECT ${Object.entries(IS_PENDING).map(
  ([table, condition]) =>
    `(SELECT count(*) FROM ${table} WHERE ${condition}) AS ${table}`,
)}`;

export const countPending = async sql => {
  const counts = await sql.get(COUNT_PENDING);
  return {...counts, total: Object.values(counts).reduce((a, b) => a + b)};
};

/** The pending rows of a table, oldest change first. */
export const selectPendingRows = (sql, table, limit = -1, condition = 'true') =>
  sql.all(
    `SELECT * FROM ${table} WHERE ${IS_PENDING[table]} AND ${condition} ORDER BY revision LIMIT ?`,
    limit,
  );

export const listPending = async sql => ({
  owners: (await selectPendingRows(sql, 'owners')).map(row =>
    asEditable('owner', row),
  ),
  horses: (await selectPendingRows(sql, 'horses')).map(row =>
    asEditable('horse', row),
  ),
  charges: await selectCharges(
    sql,
    `WHERE ${IS_PENDING.charges} ORDER BY charges.revision`,
  ),
  notes: await selectNotes(sql, `WHERE ${IS_PENDING.notes} ORDER BY revision`),
});

export const isWaitingForAdmin = ({isSetAside, exportState}) =>
  Boolean(isSetAside) && exportState === 'pending';

export const countWaitingForAdmin = sql =>
  countRows(
    sql,
    'charges',
    `${IS_PENDING.charges} AND isSetAside AND exportState = 'pending'`,
  );

/** What stands in an import's way. A charge that waits for an Admin does not, nor does a note. */
export const listBlocking = async sql => {
  const {owners, horses, charges} =
    (await countPending(sql)).total > 0
      ? await listPending(sql)
      : {owners: [], horses: [], charges: []};
  return {
    owners,
    horses,
    charges: charges.filter(charge => !isWaitingForAdmin(charge)),
  };
};

/** Each changed field of a horse or owner, as `{field, before, after}`. */
export const listEdits = async (sql, kind, record) => {
  const edits = [];
  for (const [field, before] of Object.entries(record.previous ?? {})) {
    if (!isSame(kind, field, before, record[field])) {
      edits.push({
        field,
        before: await withOwnerNames(sql, field, before),
        after: await withOwnerNames(sql, field, record[field]),
      });
    }
  }
  return edits;
};

/** What Export shows of each list: its count, and its first `limit` records, a batch being one. */
export const readPendingPages = async (sql, limit) => {
  const counts = await countPending(sql);
  const pageOf = (list, records) => ({
    count: counts[list],
    records,
    hasMore: counts[list] > limit,
  });
  const {lines, hasMore} = await listChargeLines(
    sql,
    {condition: IS_PENDING.charges, rank: '-revision'},
    limit,
  );
  const pages = {
    charges: {...pageOf('charges', lines), hasMore},
    notes: pageOf(
      'notes',
      await selectNotes(
        sql,
        `WHERE ${IS_PENDING.notes} ORDER BY revision LIMIT ?`,
        limit,
      ),
    ),
  };
  for (const kind of TRACKED_KINDS) {
    const list = LISTS[kind];
    const records = [];
    for (const row of await selectPendingRows(sql, list, limit)) {
      const record = asEditable(kind, row);
      records.push({...record, edits: await listEdits(sql, kind, record)});
    }
    const added = await countRows(
      sql,
      list,
      `${IS_PENDING[list]} AND changeState = 'new'`,
    );
    pages[list] = {
      ...pageOf(list, records),
      added,
      changed: counts[list] - added,
    };
  }
  return {pages, total: counts.total};
};

export const discardPending = async (sql, {owners, horses, charges}) => {
  await deleteCharges(
    sql,
    charges.map(({id}) => id),
  );
  for (const horse of horses) {
    await revertEditable(sql, 'horse', horse);
  }
  for (const owner of owners) {
    await revertEditable(sql, 'owner', owner);
  }
};
