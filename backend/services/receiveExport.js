import {nextSequence} from './collect.js';
import {takeCharge} from './intake/charges.js';
import {takeEdit} from './intake/edits.js';
import {takeNote} from './intake/notes.js';
import {writeReceipt} from './intake/receipts.js';
import {createRemarks} from './intake/remarks.js';
import {checkPackage} from './packageCheck.js';
import {standingOf} from './resends.js';
import {storedRecords} from './stableRecords.js';
import {
  EXPORTED_KINDS,
  LISTS,
  PUBLISHED_KINDS,
  mapValues,
} from '../../contract/fields.js';
import {
  findResult,
  insertExport,
  lastOfferedSequence,
} from '../database/exports.js';
import {findPublish} from '../database/records.js';
import {addRevision} from '../database/revisions.js';
import {findOfficeKind} from '../database/settings.js';

// Each gives the record as the office will collect it, or nothing for one that it has.
const TAKE = {
  owner: takeEdit,
  horse: takeEdit,
  charge: takeCharge,
  note: takeNote,
};

// In the declared order, each record finds those of the same package that it refers to.
const takeLists = (intake, sent) =>
  Object.fromEntries(
    EXPORTED_KINDS.map(kind => [
      LISTS[kind],
      sent[LISTS[kind]].flatMap(record => {
        // Even if the record is ignored, the next import must set the phone's copy right.
        if (PUBLISHED_KINDS.includes(kind)) {
          intake.records.touch(LISTS[kind], record.id);
        }
        return TAKE[kind](intake, record, kind) ?? [];
      }),
    ]),
  );

const recordPackage = (db, user, sent) => {
  const {packageId} = sent;
  const sequence = nextSequence(db);
  const resent = sent.resent && {
    ...sent.resent,
    sequence: Math.min(sent.resent.sequence, sequence),
  };
  const revision = addRevision(db, {isOpen: true, isPublish: false});
  const records = storedRecords(db, revision.number);
  const standing = standingOf(db, records, sent);
  const isForDesk = findOfficeKind(db) === 'desk';
  const isResent = Boolean(resent);
  const remarks = createRemarks(records, {isResent});

  const lists = takeLists(
    {
      db,
      user,
      records,
      remarks,
      isResent,
      isForDesk,
      firstSequence: resent?.sequence ?? sequence,
      isInSnapshot:
        !isForDesk &&
        standing !== 'offered' &&
        resent.sequence <= findPublish(db)?.appliedThrough,
    },
    sent,
  );
  const result = {
    packageId,
    sequence,
    follows: lastOfferedSequence(db),
    mark: revision.token,
    ...(sent.charges.length > 0 && {
      receipt: writeReceipt(user.rateKey, sent, lists.charges),
    }),
    accepted: mapValues(lists, list => list.length),
    overwritten: remarks.overwritten,
    warnings: remarks.warnings,
  };
  const exported = {
    sequence,
    packageId,
    receivedAt: new Date().toISOString(),
    exportedBy: user.username,
    ...lists,
  };
  insertExport(db, exported, result, {standing, resent});
  return result;
};

/** Stores a package and its result together. A known package gets its first result. */
export const receiveExport = (db, user, body) =>
  db.write(() => {
    const packageId =
      typeof body?.packageId === 'string' ? body.packageId : undefined;
    return (
      (packageId && findResult(db, packageId)) ||
      recordPackage(db, user, checkPackage(user, body, packageId))
    );
  });
