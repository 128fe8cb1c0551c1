import * as v from 'valibot';

import {sequence} from './api.js';
import {findPeriodProblems} from './chargeDays.js';
import {findEntryProblems} from './entries.js';
import {opaqueId} from './entrySchemas.js';
import {
  ENTERED_FIELDS,
  EXPORTED_KINDS,
  LISTS,
  SENT_FIELDS,
  mapValues,
} from './fields.js';
import {FIELDS} from './fieldTypes.js';
import {shareHistory} from './historySchema.js';
import {exportedFields} from './merge.js';
import {problemMessage} from './problems.js';
import {RECORDS} from './records.js';
import {fieldsToCheck} from './shareHistory.js';

// What a phone may keep about a record for itself. It means nothing to an office.
const BOOKKEEPING = [
  'changeState',
  'updatedAt',
  'exportState',
  'state',
  'mediaPath',
  'mediaType',
  'audioPath',
];

// A value that the user did not change may be the office's own, and break every
// entry rule. It still has to have its field's shape.
const plain = v.nullish(
  v.union([v.string(), v.pipe(v.number(), v.finite()), v.boolean()]),
);
const SHAPES = {
  list: v.nullish(v.array(plain)),
  history: v.nullish(shareHistory),
  shares: v.nullish(
    v.array(
      v.strictObject(
        Object.fromEntries(SENT_FIELDS.ownership.map(name => [name, plain])),
      ),
    ),
  ),
};

const shapesOf = (kind, names) =>
  Object.fromEntries(
    names.map(name => [name, SHAPES[FIELDS[kind][name].shape] ?? plain]),
  );

// What travels beside a record's fields, and is meant for the relay.
const envelopeOf = kind => ({
  ...(RECORDS[kind].isTracked && {
    changeState: v.nullish(v.picklist(['new', 'modified', 'clean'])),
    previous: v.nullish(v.looseObject(shapesOf(kind, ENTERED_FIELDS[kind]))),
  }),
  ...(kind === 'charge' && {
    rateSignature: v.nullish(v.string()),
    wasDefaultRate: v.nullish(v.boolean()),
    isMeantTwice: v.nullish(v.boolean()),
  }),
});

const KNOWN_NAMES = mapValues(FIELDS, (fields, kind) => [
  ...Object.keys({...fields, ...envelopeOf(kind)}),
  ...BOOKKEEPING,
]);

const sentRecord = kind =>
  v.looseObject({
    ...shapesOf(kind, SENT_FIELDS[kind]),
    id: opaqueId,
    ...envelopeOf(kind),
  });

/** The structure of a package. `findPackageProblems` checks what is in it. */
export const exportRequest = v.strictObject({
  packageId: opaqueId,
  resent: v.optional(
    v.strictObject({
      sequence,
      follows: sequence,
      receipt: v.nullish(v.string()),
    }),
  ),
  ...Object.fromEntries(
    EXPORTED_KINDS.map(kind => [LISTS[kind], v.array(sentRecord(kind))]),
  ),
});

export const nameOfRecord = ({name, subject, description, id}) =>
  [name, subject, description, id].find(
    text => text && typeof text === 'string',
  );

/** Makes a problem of one record name that record, and say itself in words. */
export const describeProblem = (kind, record, problem) => {
  const name = nameOfRecord(record).slice(0, 100);
  return {
    kind,
    id: record.id,
    name,
    ...problem,
    message: `${kind} “${name}”, ${problem.field}: ${problemMessage(problem)}`,
  };
};

const findValueProblems = (kind, record) => {
  if (kind === 'charge') {
    // A reversal takes its values from the original, whatever the rules say of them.
    return record.reverses
      ? []
      : [...findEntryProblems(kind, record), ...findPeriodProblems(record)];
  }
  const fields =
    RECORDS[kind].isTracked && record.previous
      ? fieldsToCheck(record.previous, record, exportedFields(kind, record))
      : undefined;
  return findEntryProblems(kind, record, fields);
};

export const findRecordProblems = (kind, record) => {
  const isEdit = RECORDS[kind].isTracked && record.previous;
  const known = isEdit ? ENTERED_FIELDS[kind] : KNOWN_NAMES[kind];
  // Taking the rest and dropping this would lose what someone entered.
  const unknown = Object.keys(isEdit ? record.previous : record).find(
    field => !known.includes(field),
  );
  const problems =
    unknown === undefined
      ? findValueProblems(kind, record)
      : [{field: unknown.slice(0, 100), code: 'unknownField'}];
  return problems.map(problem => describeProblem(kind, record, problem));
};
