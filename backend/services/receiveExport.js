import {createIntake} from './intake.js';
import {parseRequest, refuseProblems} from './refusal.js';
import {exportRequest, findPackageProblems} from '../../contract/packages.js';
import {findResult, insertExport, lastSequence} from '../database/exports.js';
import {findPublish} from '../database/records.js';

// Following the clock keeps sequences from repeating after a backup is restored.
const nextSequence = (db, stableId) =>
  Math.max(
    lastSequence(db, stableId) + 1,
    (findPublish(db, stableId)?.appliedThrough ?? 0) + 1,
    Date.now(),
  );

const recordPackage = (db, user, sent) => {
  const intake = createIntake(db, user);
  // In this order, each record finds those of the same package that it refers to.
  const owners = sent.owners.map(owner => intake.takeEdit('owner', owner));
  const horses = sent.horses.map(horse => intake.takeEdit('horse', horse));
  const charges = sent.charges.map(intake.takeCharge).filter(Boolean);
  const notes = sent.notes.map(intake.takeNote).filter(Boolean);

  const result = {
    packageId: sent.packageId,
    accepted: {
      horses: horses.length,
      owners: owners.length,
      charges: charges.length,
      notes: notes.length,
    },
    overwritten: intake.overwritten,
    warnings: intake.warnings,
  };
  const exported = {
    sequence: nextSequence(db, user.stableId),
    packageId: sent.packageId,
    receivedAt: new Date().toISOString(),
    exportedBy: user.username,
    horses,
    owners,
    charges,
    notes,
  };
  insertExport(db, user.stableId, exported, result);
  return result;
};

/** Stores a package and its result together. A known package gets its first result. */
export const receiveExport = (db, user, body) =>
  db.write(() => {
    const packageId =
      typeof body?.packageId === 'string' ? body.packageId : undefined;
    const firstResult = packageId && findResult(db, user.stableId, packageId);
    if (firstResult) {
      return firstResult;
    }
    // A refusal names the package, which tells the phone that it may unseal it.
    const sent = parseRequest(exportRequest, body, {packageId});
    refuseProblems(findPackageProblems(sent), {packageId});
    return recordPackage(db, user, sent);
  });
