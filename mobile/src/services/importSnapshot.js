import {HORSE_BIRTHDAYS} from '../../../contract/records.js';
import {getSnapshot, headSnapshot} from '../api/snapshot.js';
import {discardPending, listPending} from '../database/pending.js';
import {findSealedPackage} from '../database/sealedPackage.js';
import {countCopy, loadStagedSnapshot} from '../database/snapshotLoad.js';
import {withStagedSnapshot} from '../database/snapshotStage.js';
import {readSyncMeta, updateSyncMeta} from '../database/syncMeta.js';
import {Failure} from '../failure.js';
import {finishPackage, sendPending} from './exportChanges.js';
import {runSessionTask} from './sessionTask.js';
import {explainingFaults} from './snapshotFaults.js';
import {runTransfer} from './transfer.js';

/** Gives the pending changes, provided that the user agreed to lose each of them. */
const requireDiscardable = async (sql, discardThrough = -1) => {
  const {owners, horses, charges} = await listPending(sql);
  if (
    [...owners, ...horses, ...charges].some(r => r.revision > discardThrough)
  ) {
    throw new Failure('pendingChanges');
  }
  return {owners, horses, charges};
};

/** The whole replacement is one transaction, so any failure leaves the old copy. */
export const replaceCopy = (task, {text, etag}, discardThrough) => {
  const hasPrices = task.session.role === 'admin';

  const replace = async (sql, {snapshotId, createdAt, horseBirthday}) => {
    await discardPending(sql, await requireDiscardable(sql, discardThrough));
    const isFirst = (await readSyncMeta(sql)).snapshotId === null;
    const lists = await loadStagedSnapshot(sql, {hasPrices});
    await updateSyncMeta(sql, {
      snapshotId,
      etag,
      snapshotAt: createdAt,
      pricesAt: hasPrices ? createdAt : null,
      horseBirthday: horseBirthday ?? HORSE_BIRTHDAYS[0],
      lastImportAt: new Date().toISOString(),
    });
    return {lists, snapshotAt: createdAt, isFirst};
  };

  return explainingFaults(
    text,
    task.write(sql =>
      withStagedSnapshot(sql, text, head => replace(sql, head)),
    ),
  );
};

const keepCopy = task =>
  task.write(async sql => {
    await updateSyncMeta(sql, {lastImportAt: new Date().toISOString()});
    const {snapshotAt} = await readSyncMeta(sql);
    return {lists: await countCopy(sql), snapshotAt, isFirst: false};
  });

/**
 * With pending changes it needs `exportFirst`, or `discardThrough`: the
 * revision up to which the user has seen and given up the changes.
 */
export const importSnapshot = (runtime, {exportFirst, discardThrough} = {}) =>
  runTransfer(runtime, 'import', async task => {
    const isDiscarding = discardThrough !== undefined;
    if (exportFirst) {
      await sendPending(task);
    }
    // It may be at the office already, so it can only be finished, not dropped.
    const sealed = isDiscarding && (await task.read(findSealedPackage));
    if (sealed) {
      await finishPackage(task, sealed);
    }
    await task.read(sql => requireDiscardable(sql, discardThrough));

    task.report({stage: 'downloading', bytes: 0});
    const snapshot = await getSnapshot(task.request, {
      heldEtag: isDiscarding ? null : (await task.read(readSyncMeta)).etag,
      onProgress: ({bytes}) => task.report({stage: 'downloading', bytes}),
    });
    task.report({stage: 'saving'});
    return snapshot
      ? replaceCopy(task, snapshot, discardThrough)
      : keepCopy(task);
  });

export const peekSnapshot = runtime =>
  runSessionTask(runtime, task => headSnapshot(task.request));
