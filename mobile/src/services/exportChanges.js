import {catchUpRelay} from './resendPackages.js';
import {createSentTally} from './sentTally.js';
import {runTransfer} from './transfer.js';
import {postPackage} from '../api/exports.js';
import {addExportRemarks} from '../database/exportRemarks.js';
import {keepPackage} from '../database/keptPackages.js';
import {
  findSealedPackage,
  sealPackage,
  setChargesAside,
  settlePackage,
  unsealPackage,
} from '../database/sealedPackage.js';
import {Failure} from '../failure.js';

/** Gives what is left to send of a package that the relay did not take, or throws. */
const afterFailure = async (task, sealed, failure) => {
  const {refusal, reason, status} = failure;
  const isAboutPackage =
    status === 422 && refusal?.packageId === sealed.packageId;
  const problems = isAboutPackage ? refusal.problems ?? [] : [];
  const unsigned = problems.filter(({code}) => code === 'unsignedRate');
  if (unsigned.length > 0) {
    const ids = unsigned.map(({id}) => id);
    const rest = await task.write(sql => setChargesAside(sql, sealed, ids));
    return rest && {...sealed, ...rest};
  }

  // Any other refusal says nothing of an earlier try, which may have got through.
  if (isAboutPackage || (sealed.isFirstSend && refusal && status < 500)) {
    await task.write(sql => unsealPackage(sql, sealed));
  }
  throw isAboutPackage
    ? new Failure('recordRefused', {reason, problems})
    : failure;
};

/** Sends a sealed package and, only on the relay's word about it, lets go of it. */
export const finishPackage = async (task, sealed, tally) => {
  task.report({stage: 'sending', fraction: 0});
  let result;
  try {
    result = await postPackage(task.request, sealed, ({fraction, isDownload}) =>
      task.report({stage: 'sending', fraction: isDownload ? 1 : fraction}),
    );
  } catch (failure) {
    const rest = await afterFailure(task, sealed, failure);
    return rest && finishPackage(task, rest, tally);
  }

  await task.write(async sql => {
    await settlePackage(sql, sealed, result);
    await keepPackage(sql, sealed, result);
    await addExportRemarks(sql, [...result.overwritten, ...result.warnings]);
  });
  return tally.add(sealed, result);
};

/** Sends package after package until nothing is left that this user can export. */
export const sendPending = async (task, tally) => {
  // Sealing waits for an answer, so that charges stay editable without a signal.
  await catchUpRelay(task);
  const nextPackage = async sql => {
    const earlier = await findSealedPackage(sql);
    const sealed = earlier ?? (await sealPackage(sql, task.session));
    return sealed && {...sealed, isFirstSend: !earlier};
  };
  for (let sealed; (sealed = await task.write(nextPackage)); ) {
    await finishPackage(task, sealed, tally);
  }
};

/** Resolves to how many records of each list went. */
export const exportChanges = runtime =>
  runTransfer(runtime, 'export', async task => {
    const tally = createSentTally();
    await sendPending(task, tally);
    return tally.counts();
  });
