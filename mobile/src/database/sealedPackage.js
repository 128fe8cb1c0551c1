import {agreeEditable} from './editables.js';
import {selectPendingRows} from './pending.js';
import {recordOfRow} from './recordRows.js';
import {insertRow, newId, updateRows} from './rows.js';
import {nextRevision, updateSyncMeta} from './syncMeta.js';
import {
  EXPORTED_KINDS,
  LISTS,
  SENT_FIELDS,
  TRACKED_KINDS,
  pickFields,
} from '../../../contract/fields.js';

// Keeps a package of the longest possible notes under the relay's size limit.
export const RECORDS_PER_PACKAGE = 500;

const asSent = (kind, row) => ({
  ...pickFields(recordOfRow(kind, row), SENT_FIELDS[kind]),
  ...(kind === 'note' && {recipients: JSON.parse(row.delivered)}),
  ...(row.changeState && {changeState: row.changeState}),
  ...(row.previous && {previous: JSON.parse(row.previous)}),
  ...(row.rateSignature && {rateSignature: row.rateSignature}),
  ...(row.wasDefaultRate && {wasDefaultRate: true}),
  ...(row.isMeantTwice && {isMeantTwice: true}),
});

const markRecords = (sql, table, records, values) =>
  updateRows(
    sql,
    table,
    values,
    'id IN (SELECT value FROM json_each(?))',
    JSON.stringify(records.map(({id}) => id)),
  );

const markSealed = async (sql, lists, isSealed, values) => {
  for (const kind of EXPORTED_KINDS) {
    const table = LISTS[kind];
    const mark = TRACKED_KINDS.includes(kind)
      ? {isSealed: Number(isSealed)}
      : {exportState: isSealed ? 'sealed' : 'pending'};
    await markRecords(sql, table, lists[table], {...mark, ...values});
  }
};

export const findSealedPackage = async sql =>
  (await sql.get('SELECT packageId, revision, body FROM sealedPackage')) ??
  null;

/** Fixes the id and the exact body of the next package. Null if nothing is pending. */
export const sealPackage = async (sql, {role}) => {
  const lists = {};
  let room = RECORDS_PER_PACKAGE;
  // In this order, no record travels ahead of one that it refers to.
  for (const kind of EXPORTED_KINDS) {
    const rows = await selectPendingRows(
      sql,
      LISTS[kind],
      room,
      kind === 'charge' && role !== 'admin' ? 'isSetAside IS NULL' : undefined,
    );
    lists[LISTS[kind]] = rows.map(row => asSent(kind, row));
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

/** Takes charges that only an Admin can export out of a refused package. Gives the rest, if any. */
export const setChargesAside = async (sql, sealed, ids) => {
  const sent = JSON.parse(sealed.body);
  const aside = sent.charges.filter(({id}) => ids.includes(id));
  await markRecords(sql, 'charges', aside, {
    exportState: 'pending',
    isSetAside: 1,
  });
  sent.charges = sent.charges.filter(({id}) => !ids.includes(id));
  if (EXPORTED_KINDS.every(kind => sent[LISTS[kind]].length === 0)) {
    await sql.run('DELETE FROM sealedPackage');
  } else {
    await updateRows(
      sql,
      'sealedPackage',
      {body: JSON.stringify(sent)},
      'true',
    );
  }
  return findSealedPackage(sql);
};

export const settlePackage = async (sql, {body}, {mark, warnings}) => {
  const sent = JSON.parse(body);
  for (const kind of TRACKED_KINDS) {
    for (const record of sent[LISTS[kind]]) {
      await agreeEditable(sql, kind, record);
    }
  }
  await markRecords(sql, 'notes', sent.notes, {exportState: 'exported'});
  await markRecords(sql, 'charges', sent.charges, {
    exportState: 'exported',
    isSetAside: null,
  });
  // The relay kept other values for these, so the phone's rate is not what was billed.
  const differing = warnings.filter(({code}) => code === 'chargeDiffers');
  // It also works out a reversal's price itself.
  const reversals = sent.charges.filter(({reverses}) => reverses);
  await markRecords(sql, 'charges', [...differing, ...reversals], {
    rate: null,
    amount: null,
  });
  await sql.run('DELETE FROM sealedPackage');
  await updateSyncMeta(sql, {
    mark,
    lastExportAt: new Date().toISOString(),
    ...(sent.charges.length > 0 && {pricesDue: await nextRevision(sql)}),
  });
};
