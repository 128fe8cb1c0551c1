import {postMissing, postPackage} from '../api/exports.js';
import {getStatus} from '../api/status.js';
import {addExportRemarks} from '../database/exportRemarks.js';
import * as kept from '../database/keptPackages.js';
import {readSyncMeta} from '../database/syncMeta.js';

/** Resolves to whether the relay took it. One that it refuses is set aside. */
const resend = async (task, packageId) => {
  task.report({stage: 'resending'});
  const sent = await task.write(async sql => {
    await kept.setAwaitsAnswer(sql, packageId, true);
    return kept.readResend(sql, packageId);
  });
  try {
    const {overwritten, warnings} = await postPackage(task.request, sent);
    const remark = {code: 'resent', counts: kept.countRecordsIn(sent)};
    await task.write(async sql => {
      await kept.setAwaitsAnswer(sql, packageId, false);
      await addExportRemarks(sql, [remark, ...overwritten, ...warnings]);
    });
    return true;
  } catch (failure) {
    if (failure.code !== 'refused') {
      throw failure;
    }
    await task.write(sql => kept.setResendAside(sql, sent, failure.reason));
    return false;
  }
};

const resendMissing = async (task, packageIds) => {
  const {missing, mark} = await postMissing(task.request, packageIds);
  // The relay has a resend whose answer was lost, but its warnings are still unread.
  const unanswered = await task.read(kept.listUnansweredResends);
  const dueIds = new Set([...missing, ...unanswered]);
  const due = packageIds.filter(id => dueIds.has(id));
  if (due.length === 0) {
    return task.write(sql => kept.confirmKeptPackages(sql, packageIds, mark));
  }
  const refused = [];
  for (const packageId of due) {
    if (!(await resend(task, packageId))) {
      refused.push(packageId);
    }
  }
  // Asking again gives a mark that covers them all.
  return resendMissing(
    task,
    packageIds.filter(id => !refused.includes(id)),
  );
};

const isAdmin = ({session}) => session.role === 'admin';

/** What was refused from Staff may be taken from an Admin. */
export const hasResendsToRetry = async task =>
  isAdmin(task) && (await task.read(kept.listRefusedResends)).length > 0;

/**
 * Resolves once the relay has answered in a protocol that suits, and has every
 * package that it once accepted from this phone. A restored one may lack some.
 */
export const catchUpRelay = async task => {
  const {mark} = await task.read(readSyncMeta);
  const {knowsMark} = await getStatus(task.request, {mark});
  if (!knowsMark || (await hasResendsToRetry(task))) {
    const packageIds = await task.read(sql =>
      kept.listKeptPackageIds(sql, {withRefused: isAdmin(task)}),
    );
    if (packageIds.length > 0) {
      await resendMissing(task, packageIds);
    }
  }
};
