import {recordOfRow} from './recordRows.js';
import {deleteRow, insertRow, updateRow} from './rows.js';
import {nextRevision} from './syncMeta.js';
import {LISTS, pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {changedFields, withPartners} from '../../../contract/merge.js';
import {sortKeyOf} from '../../../contract/nameKeys.js';

// Horses and owners are edited, tracked and exported alike.

export const asEditable = (kind, row) => ({
  ...recordOfRow(kind, row),
  changeState: row.changeState,
  isSealed: Boolean(row.isSealed),
  previous: JSON.parse(row.previous),
  revision: row.revision,
});

export const findEditable = async (sql, kind, id) => {
  const row = await sql.get(`SELECT * FROM ${LISTS[kind]} WHERE id = ?`, id);
  return row ? asEditable(kind, row) : null;
};

/** The agreed value of each field that differs from it, or null if none does. */
const previousOf = (kind, agreed, current) => {
  const fields = withPartners(kind, changedFields(kind, agreed, current));
  return fields.length > 0 ? pickFields(agreed, fields) : null;
};

const stamped = async (sql, changes) => ({
  ...changes,
  ...('name' in changes && {sortKey: sortKeyOf(changes.name)}),
  revision: await nextRevision(sql),
});

export const insertEditable = async (sql, kind, id, values) =>
  insertRow(sql, LISTS[kind], {
    id,
    isNew: 1,
    ...(await stamped(sql, normaliseFields(kind, values))),
  });

export const changeEditable = async (sql, kind, record, changes) => {
  const agreed = {...record, ...record.previous};
  const previous =
    record.changeState === 'new'
      ? null
      : previousOf(kind, agreed, {...record, ...changes});
  await updateRow(sql, LISTS[kind], record.id, {
    ...(await stamped(sql, changes)),
    previous,
  });
};

/** Takes a record back to what the relay knows of it, which for a new one is nothing. */
export const revertEditable = (sql, kind, record) =>
  record.changeState === 'new'
    ? deleteRow(sql, LISTS[kind], record.id)
    : changeEditable(sql, kind, record, record.previous ?? {});

/** The sent values become the agreed ones, so an edit made since stays pending. */
export const agreeEditable = async (sql, kind, sent) =>
  updateRow(sql, LISTS[kind], sent.id, {
    isNew: 0,
    isSealed: 0,
    previous: previousOf(kind, sent, await findEditable(sql, kind, sent.id)),
  });
