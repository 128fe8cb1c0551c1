import {agreeEditable, asEditable} from './editables.js';
import {IS_PENDING, selectPendingRows} from './pending.js';
import {insertRow, newId, updateRows} from './rows.js';
import {nextRevision, updateSyncMeta} from './syncMeta.js';
import {
  EDITABLE_FIELDS,
  EXPORT_LISTS,
  pickFields,
} from '../../../contract/records.js';

// Keeps a package of the longest possible notes under the relay's size limit.
export const RECORDS_PER_PACKAGE = 500;

const exportedEditable = kind => row => {
  const record = asEditable(kind, row);
  return {
    ...pickFields(record, [
      'id',
      'remoteId',
      'changeState',
      ...EDITABLE_FIELDS[kind],
    ]),
    ...(record.previous && {previous: record.previous}),
  };
};

const CHARGE_FIELDS = [
  'id',
  'horseId',
  'itemCode',
  'date',
  'quantity',
  'rate',
  'description',
  'createdBy',
];
const NOTE_FIELDS = ['id', 'horseId', 'horseName', 'subject', 'body', 'sentAt'];

const AS_EXPORTED = {
  owners: exportedEditable('owner'),
  horses: exportedEditable('horse'),
  charges: row => pickFields(row, CHARGE_FIELDS),
  notes: row => ({
    ...pickFields(row, NOTE_FIELDS),
    recipients: JSON.parse(row.recipients),
  }),
};

const markRecords = (sql, table, records, values) =>
  updateRows(
    sql,
    table,
    values,
    'id IN (SELECT value FROM json_each(?))',
    JSON.stringify(records.map(({id}) => id)),
  );

const markSealed = async (sql, lists, isSealed, values) => {
  for (const table of Object.keys(IS_PENDING)) {
    const mark = ['owners', 'horses'].includes(table)
      ? {isSealed: Number(isSealed)}
      : {exportState: isSealed ? 'sealed' : 'pending'};
    await markRecords(sql, table, lists[table], {...mark, ...values});
  }
};

export const findSealedPackage = async sql =>
  (await sql.get('SELECT packageId, revision, body FROM sealedPackage')) ??
  null;

/** Fixes the id and the exact body of the next package. Null if nothing is pending. */
export const sealPackage = async sql => {
  const lists = {};
  let room = RECORDS_PER_PACKAGE;
  // In this order, no record travels ahead of one that it refers to.
  for (const table of Object.values(EXPORT_LISTS)) {
    const rows = await selectPendingRows(sql, table, room);
    lists[table] = rows.map(AS_EXPORTED[table]);
    room -= rows.length;
  }
  if (room === RECORDS_PER_PACKAGE) {
    return null;
  }

  const packageId = await newId(sql);
  const sealed = {
    packageId,
    revision: await nextRevision(sql),
    body: JSON.stringify({packageId, ...lists}),
  };
  await insertRow(sql, 'sealedPackage', sealed);
  await markSealed(sql, lists, true);
  return sealed;
};

export const unsealPackage = async (sql, {body}) => {
  // A new revision, so that a Discard which did not list these cannot drop them.
  const revision = await nextRevision(sql);
  await markSealed(sql, JSON.parse(body), false, {revision});
  await sql.run('DELETE FROM sealedPackage');
};

export const settlePackage = async (sql, {body}) => {
  const sent = JSON.parse(body);
  for (const kind of Object.keys(EDITABLE_FIELDS)) {
    for (const record of sent[EXPORT_LISTS[kind]]) {
      await agreeEditable(sql, kind, record);
    }
  }
  for (const table of ['charges', 'notes']) {
    await markRecords(sql, table, sent[table], {exportState: 'exported'});
  }
  await sql.run('DELETE FROM sealedPackage');
  // The copy is no longer the snapshot that the ETag named.
  await updateSyncMeta(sql, {
    etag: null,
    lastExportAt: new Date().toISOString(),
  });
};
