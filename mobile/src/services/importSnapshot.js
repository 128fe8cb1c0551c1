import {finishPackage, sendPending} from './exportChanges.js';
import {catchUpRelay, hasResendsToRetry} from './resendPackages.js';
import {createSentTally} from './sentTally.js';
import {runSessionTask} from './sessionTask.js';
import {explainingFaults} from './snapshotFaults.js';
import {runTransfer} from './transfer.js';
import {HORSE_BIRTHDAYS} from '../../../contract/records.js';
import {getSnapshot} from '../api/snapshot.js';
import {getStatus} from '../api/status.js';
import {discardPending, listBlocking} from '../database/pending.js';
import {findSealedPackage} from '../database/sealedPackage.js';
import {loadStagedSnapshot} from '../database/snapshotLoad.js';
import {withStagedSnapshot} from '../database/snapshotStage.js';
import {
  nextRevision,
  readSyncMeta,
  updateSyncMeta,
} from '../database/syncMeta.js';
import {Failure} from '../failure.js';

/** Gives the changes in an import's way, provided that the user agreed to lose each of them. */
const requireDiscardable = async (sql, discardThrough = -1) => {
  const blocking = await listBlocking(sql);
  if (
    Object.values(blocking)
      .flat()
      .some(({revision}) => revision > discardThrough)
  ) {
    throw new Failure('pendingChanges');
  }
  return blocking;
};

/** It is all one transaction, so any failure leaves the old copy. */
export const updateCopy = (task, text, discardThrough) => {
  const hasPrices = task.session.role === 'admin';

  const update = async (sql, head) => {
    await discardPending(sql, await requireDiscardable(sql, discardThrough));
    const isFirst = (await readSyncMeta(sql)).snapshotId === null;
    const lists = await loadStagedSnapshot(sql, {...head, hasPrices, isFirst});
    await updateSyncMeta(sql, {
      snapshotId: head.snapshotId,
      snapshotAt: head.createdAt,
      version: head.version,
      users: head.users,
      letterhead: head.letterhead,
      office: head.office ?? 'program',
      horseBirthday: head.horseBirthday ?? HORSE_BIRTHDAYS[0],
      lastImportAt: new Date().toISOString(),
      ...(hasPrices
        ? {pricesAt: head.createdAt, pricesDue: null}
        : {pricesDue: await nextRevision(sql)}),
    });
    return {lists, snapshotAt: head.createdAt, isFirst};
  };

  return explainingFaults(
    text,
    task.write(sql => withStagedSnapshot(sql, text, head => update(sql, head))),
  );
};

// Nothing may leave the copy that the relay does not have.
const sendWhatMustGo = async (task, {exportFirst, discardThrough}, tally) => {
  if (exportFirst) {
    return sendPending(task, tally);
  }
  // It may be at the office already, so it can only be finished, not dropped.
  const sealed =
    discardThrough !== undefined && (await task.read(findSealedPackage));
  if (sealed || (await hasResendsToRetry(task))) {
    await catchUpRelay(task);
  }
  return sealed && finishPackage(task, sealed, tally);
};

const fetchChanges = (task, held) => {
  task.report({stage: 'downloading', bytes: 0});
  return getSnapshot(task.request, {
    ...held,
    onProgress: ({bytes}) => task.report({stage: 'downloading', bytes}),
  });
};

const download = async (task, discardThrough) => {
  await task.read(sql => requireDiscardable(sql, discardThrough));
  const {version, mark} = await task.read(readSyncMeta);
  // Sending the mark along saves asking first whether the relay was restored.
  const text = await fetchChanges(task, {since: version, mark}).catch(
    async failure => {
      if (failure.refusal?.error !== 'unknown_mark') {
        throw failure;
      }
      await catchUpRelay(task);
      const {version: since} = await task.read(readSyncMeta);
      return fetchChanges(task, {since});
    },
  );
  task.report({stage: 'saving'});
  return updateCopy(task, text, discardThrough);
};

/**
 * With pending changes it needs `exportFirst`, or `discardThrough`: the
 * revision up to which the user has seen and given up the changes. The result,
 * and a failure too, has in `sent` what was exported on the way.
 */
export const importSnapshot = (runtime, options = {}) =>
  runTransfer(runtime, 'import', async task => {
    const tally = createSentTally();
    try {
      await sendWhatMustGo(task, options, tally);
      return {
        ...(await download(task, options.discardThrough)),
        sent: tally.counts(),
      };
    } catch (failure) {
      throw Object.assign(failure, {sent: tally.counts()});
    }
  });

/** The time of the relay's snapshot and whether the copy is behind it, or null if there is none. */
export const peekSnapshot = runtime =>
  runSessionTask(runtime, async task => {
    const {version} = await task.read(readSyncMeta);
    return (await getStatus(task.request, {since: version})).snapshot;
  });
