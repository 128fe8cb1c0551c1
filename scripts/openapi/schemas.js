import {toJsonSchema} from '@valibot/to-json-schema';
import * as v from 'valibot';

import * as api from '../../contract/api.js';
import {ENTRY_SCHEMAS} from '../../contract/entries.js';
import {EXPORT_LISTS, pickFields} from '../../contract/records.js';
import {SNAPSHOT_LISTS, snapshotHead} from '../../contract/snapshot.js';

// Checks written as functions have no JSON Schema. A text limit carries its number as metadata.
const convert = schema =>
  toJsonSchema(schema, {
    target: 'draft-2020-12',
    errorMode: 'ignore',
    overrideAction: ({valibotAction, jsonSchema}) =>
      valibotAction.type === 'metadata'
        ? {...jsonSchema, ...valibotAction.metadata}
        : undefined,
  });

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

const exportedRecord = kind => {
  const {id, changeState, previous, ...others} =
    api.exportRequest.entries[EXPORT_LISTS[kind]].item.entries;
  const fields = ENTRY_SCHEMAS[kind];
  return v.object({
    id,
    ...(previous ? {changeState} : others),
    ...fields,
    ...(previous && {
      previous: v.optional(
        v.object(mapValues(fields, () => v.optional(v.any()))),
      ),
    }),
  });
};

const exportedLists = Object.fromEntries(
  Object.entries(EXPORT_LISTS).map(([kind, list]) => [
    list,
    v.array(exportedRecord(kind)),
  ]),
);

const text = v.nullish(v.string());
const SNAPSHOT_DETAILS = {
  horses: {
    ...mapValues(
      pickFields(ENTRY_SCHEMAS.horse, [
        'name',
        'sex',
        'colour',
        'sire',
        'dam',
        'location',
        'status',
      ]),
      () => text,
    ),
    remoteId: text,
    foalYear: v.nullish(v.number()),
  },
  owners: {
    ...mapValues(ENTRY_SCHEMAS.owner, () => text),
    remoteId: text,
    noteEmails: v.nullish(v.array(v.string())),
  },
  chargeItems: {description: text},
  charges: {horseId: text, itemCode: text, date: text, description: text},
};
const snapshot = v.object({
  ...snapshotHead.entries,
  ...mapValues(SNAPSHOT_LISTS, ({schema}, list) =>
    v.array(v.object({...schema.entries, ...SNAPSHOT_DETAILS[list]})),
  ),
});

const collectedCharge = v.object({
  ...exportedLists.charges.item.entries,
  amount: v.nullable(v.number()),
});

export const SCHEMAS = mapValues(
  {
    Login: v.object(ENTRY_SCHEMAS.login),
    Session: api.loginAnswer,
    Snapshot: snapshot,
    Publish: v.object({
      ...snapshot.entries,
      appliedThrough: api.appliedThrough,
    }),
    Published: v.object({
      snapshotId: v.string(),
      counts: v.object(mapValues(SNAPSHOT_LISTS, () => v.number())),
    }),
    Package: v.object({...api.exportRequest.entries, ...exportedLists}),
    PackageResult: api.exportAnswer,
    Exports: v.object({
      exports: v.array(
        v.object({
          sequence: v.number(),
          packageId: v.string(),
          receivedAt: v.string(),
          exportedBy: v.string(),
          ...exportedLists,
          charges: v.array(collectedCharge),
        }),
      ),
      more: v.boolean(),
    }),
    Media: api.mediaAnswer,
    Note: v.object({...api.noteRequest.entries, ...ENTRY_SCHEMAS.note}),
    NoteResult: api.noteAnswer,
    Error: api.errorAnswer,
  },
  schema => ({...convert(schema), $schema: undefined}),
);
