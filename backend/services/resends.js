import {nextSequence} from './collect.js';
import {createRemarks} from './intake/remarks.js';
import {KEPT_FIELDS, LISTS, TRACKED_KINDS} from '../../contract/fields.js';
import {exportedFields, isSame} from '../../contract/merge.js';
import {hasPackage} from '../database/exports.js';
import {
  listLostCursors,
  wasCollectedBeforeRestore,
} from '../database/officeCursor.js';
import * as resends from '../database/resends.js';
import {latestOpenRevision} from '../database/revisions.js';

// After a restore, phones send again the packages that the backup lacks.

/** A relay that still knows `mark` has every package that this one has now. */
export const findMissingPackages = (db, packageIds) =>
  db.read(() => ({
    missing: packageIds.filter(packageId => !hasPackage(db, packageId)),
    mark: latestOpenRevision(db).token,
  }));

/** Whether the office is to be offered a package, or had it before the restore. */
export const standingOf = (db, records, {resent, charges}) => {
  if (!resent) {
    return 'offered';
  }
  if (
    charges.length > 0 &&
    charges.every(({id}) => records.find('charges', id))
  ) {
    return 'applied';
  }
  return wasCollectedBeforeRestore(db, resent.sequence)
    ? 'presumed'
    : 'offered';
};

/**
 * Takes out of an exported horse or owner what has been edited since
 * `firstSequence`, and remarks on each value given up. A record's creation comes
 * before every edit of it, whenever it arrives, and so takes them all on.
 */
export const yieldToLaterEdits = (
  {db, remarks, firstSequence},
  kind,
  exported,
  {isCreation},
) => {
  const edited = isCreation ? [] : exportedFields(kind, exported);
  const record = structuredClone(exported);
  const superseded = [];
  for (const {field, value} of resends.listFieldEditsAfter(
    db,
    LISTS[kind],
    record.id,
    isCreation ? 0 : firstSequence,
  )) {
    if (edited.includes(field) && !isSame(kind, field, record[field], value)) {
      superseded.push({field, lost: record[field], kept: value});
    }
    record[field] = value;
    delete record.previous?.[field];
  }
  superseded.forEach(loss => remarks.noteSuperseded(kind, record, loss));
  return record;
};

export const listEditedFields = (db, kind, {id}) =>
  resends.listFieldEditsAfter(db, LISTS[kind], id, 0).map(({field}) => field);

export const rememberEdit = (db, kind, record, sequence) => {
  for (const field of exportedFields(kind, record)) {
    resends.rememberFieldEdit(db, {
      list: LISTS[kind],
      key: record.id,
      field,
      sequence,
      value: record[field],
    });
  }
};

// Each result named the export before it, so these lead back from the office's cursor.
const listProvenSequences = db => {
  const before = resends.readFirstOrder(db);
  const proven = new Set();
  for (let sequence of listLostCursors(db)) {
    for (
      ;
      before.has(sequence) && !proven.has(sequence);
      sequence = before.get(sequence)
    ) {
      proven.add(sequence);
    }
  }
  return proven;
};

const showsIn = (records, exported) => {
  if (exported.charges.length > 0) {
    return exported.charges.some(({id}) => records.find('charges', id));
  }
  const areEditsThere = TRACKED_KINDS.flatMap(kind =>
    exported[LISTS[kind]].map(record => {
      const held = records.findTracked(kind, record.id);
      return (
        held &&
        (record.changeState === 'new' ||
          exportedFields(kind, record).every(
            field =>
              KEPT_FIELDS[kind].includes(field) ||
              isSame(kind, field, held[field], record[field]),
          ))
      );
    }),
  );
  return exported.notes.length === 0 && areEditsThere.every(Boolean);
};

// Its sender has had an answer already, so what gives way now is told at the desk.
const offerAfterAll = (db, records, exported, firstSequence) => {
  const offered = {...exported, sequence: nextSequence(db)};
  const remarks = createRemarks(records, {isResent: true});
  for (const kind of TRACKED_KINDS) {
    offered[LISTS[kind]] = exported[LISTS[kind]].map(record =>
      yieldToLaterEdits({db, remarks, firstSequence}, kind, record, {
        isCreation: record.changeState === 'new',
      }),
    );
  }
  resends.restateExport(db, offered, 'offered');
  remarks.warnings.forEach(warning =>
    resends.addWarning(db, offered.packageId, warning),
  );
};

/**
 * A cursor can also come from another restore, and then covers packages that the
 * office never had. So one that is neither proven to have come before the cursor,
 * nor shows in the office's new snapshot, is offered after all.
 */
export const reviewPresumed = (db, records, appliedThrough) => {
  const proven = listProvenSequences(db);
  for (const {firstSequence, exported} of resends.listPresumed(
    db,
    appliedThrough,
  )) {
    if (proven.has(firstSequence) || showsIn(records, exported)) {
      resends.restateExport(db, exported, 'applied');
    } else {
      offerAfterAll(db, records, exported, firstSequence);
    }
  }
};
