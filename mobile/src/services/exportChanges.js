import {postPackage} from '../api/exports.js';
import {getStatus} from '../api/status.js';
import {addExportRemarks} from '../database/exportRemarks.js';
import {
  findSealedPackage,
  sealPackage,
  settlePackage,
  unsealPackage,
} from '../database/sealedPackage.js';
import {Failure} from '../failure.js';
import {runTransfer} from './transfer.js';

/** Sends a sealed package and, only on the relay's word about it, lets go of it. */
export const finishPackage = async (task, sealed) => {
  task.report({stage: 'sending', fraction: 0});
  let result;
  try {
    result = await postPackage(task.request, sealed, ({fraction, isDownload}) =>
      task.report({stage: 'sending', fraction: isDownload ? 1 : fraction}),
    );
  } catch (failure) {
    if (
      failure.status === 422 &&
      failure.refusal?.packageId === sealed.packageId
    ) {
      await task.write(sql => unsealPackage(sql, sealed));
      const {reason, refusal} = failure;
      throw new Failure('recordRefused', {
        reason,
        problems: refusal.problems ?? [],
      });
    }
    throw failure;
  }

  await task.write(async sql => {
    await settlePackage(sql, sealed);
    await addExportRemarks(sql, [...result.overwritten, ...result.warnings]);
  });
  return result;
};

/** Sends package after package until nothing is pending, and counts what went. */
export const sendPending = async task => {
  // Sealing waits for an answer, so that charges stay editable without a signal.
  await getStatus(task.request);
  const nextPackage = async sql =>
    (await findSealedPackage(sql)) ?? sealPackage(sql);

  const sent = {horses: 0, owners: 0, charges: 0, notes: 0};
  for (let sealed; (sealed = await task.write(nextPackage)); ) {
    const {accepted} = await finishPackage(task, sealed);
    Object.keys(sent).forEach(list => (sent[list] += accepted[list]));
  }
  return sent;
};

export const exportChanges = runtime =>
  runTransfer(runtime, 'export', sendPending);
