import * as v from 'valibot';

import {findEntryProblems, recordId} from './entries.js';
import {exportedFields} from './merge.js';
import {problemMessage} from './problems.js';
import {EDITABLE_FIELDS, EXPORT_LISTS, ROLES} from './records.js';

const text = v.string();
const optionalText = v.nullish(text);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

// The envelopes. What users entered inside them is checked by entries.js.
const shares = v.nullish(v.array(v.looseObject({})));
const editableRecord = v.looseObject({
  id: recordId,
  changeState: v.nullish(v.picklist(['new', 'modified', 'clean'])),
  ownerships: shares,
  previous: v.nullish(v.looseObject({ownerships: shares})),
});
const chargeRecord = v.looseObject({id: recordId, createdBy: optionalText});
const noteRecord = v.looseObject({
  id: recordId,
  horseName: optionalText,
  sentAt: optionalText,
});

export const loginRequest = v.object({
  serial: text,
  username: text,
  password: text,
});

export const loginAnswer = v.object({
  userId: text,
  role: v.picklist(ROLES),
  token: text,
  expiresAt: text,
});

export const exportRequest = v.object({
  packageId: recordId,
  horses: v.array(editableRecord),
  owners: v.array(editableRecord),
  charges: v.array(chargeRecord),
  notes: v.array(noteRecord),
});

const recordName = {kind: text, id: text, name: text};

export const exportAnswer = v.object({
  packageId: text,
  accepted: v.object({
    horses: count,
    owners: count,
    charges: count,
    notes: count,
  }),
  overwritten: v.array(
    v.object({...recordName, field: text, lost: v.any(), kept: v.any()}),
  ),
  warnings: v.array(v.object({...recordName, code: text, message: text})),
});

export const mediaAnswer = v.object({mediaId: text});

export const noteRequest = v.looseObject({
  noteId: recordId,
  horseName: optionalText,
  mediaIds: v.nullish(v.pipe(v.array(text), v.maxLength(2)), []),
});

export const noteAnswer = v.object({
  noteId: text,
  delivered: v.array(text),
  refused: v.array(v.object({address: text, reason: text})),
});

export const appliedThrough = v.nullish(
  v.pipe(count, v.maxValue(Number.MAX_SAFE_INTEGER / 2)),
);

export const errorAnswer = v.object({
  error: text,
  message: text,
  packageId: v.optional(text),
  problems: v.optional(
    v.array(
      v.looseObject({
        kind: v.optional(text),
        id: v.any(),
        field: v.optional(text),
        message: text,
      }),
    ),
  ),
});

export const nameOfRecord = record =>
  String(record.name || record.subject || record.description || record.id);

/** The entry problems of one record, each naming the record and the field. */
export const findRecordProblems = (kind, record) => {
  const changedOnly = kind in EDITABLE_FIELDS && record.previous;
  const fields = changedOnly ? exportedFields(kind, record) : undefined;
  const name = nameOfRecord(record).slice(0, 100);
  return findEntryProblems(kind, record, fields).map(problem => ({
    kind,
    id: record.id,
    name,
    ...problem,
    message: `${kind} “${name}”, ${problem.field}: ${problemMessage(problem)}`,
  }));
};

export const findPackageProblems = exported =>
  Object.entries(EXPORT_LISTS).flatMap(([kind, list]) =>
    exported[list].flatMap(record => findRecordProblems(kind, record)),
  );
