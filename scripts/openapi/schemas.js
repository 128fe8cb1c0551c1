import {toJsonSchema} from '@valibot/to-json-schema';
import * as v from 'valibot';

import * as api from '../../contract/api.js';
import {ENTRY_SCHEMAS} from '../../contract/entries.js';
import {
  EXPORTED_KINDS,
  LISTS,
  PRICE_FIELDS,
  SENT_FIELDS,
  SERVED_FIELDS,
  mapValues,
} from '../../contract/fields.js';
import {FIELDS} from '../../contract/fieldTypes.js';
import {shareHistory} from '../../contract/historySchema.js';
import {exportRequest} from '../../contract/packages.js';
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

const text = v.nullish(v.string());
const number = v.nullish(v.number());
const SHAPES = {
  id: v.string(),
  number,
  year: number,
  list: v.nullish(v.array(v.string())),
  history: v.nullish(shareHistory),
};

const shapesOf = (kind, names) =>
  Object.fromEntries(
    names.map(name => [name, SHAPES[FIELDS[kind][name].shape] ?? text]),
  );

const exportedRecord = (kind, isSent) => {
  const {changeState, previous, rateSignature, wasDefaultRate, isMeantTwice} =
    exportRequest.entries[LISTS[kind]].item.entries;
  const fields = ENTRY_SCHEMAS[kind];
  return v.object({
    ...shapesOf(kind, SENT_FIELDS[kind]),
    ...fields,
    ...(isSent &&
      rateSignature && {rateSignature, wasDefaultRate, isMeantTwice}),
    ...(previous && {
      changeState,
      previous: v.optional(
        v.object(mapValues(fields, () => v.optional(v.any()))),
      ),
    }),
  });
};

const listsOf = ({isSent}) =>
  Object.fromEntries(
    EXPORTED_KINDS.map(kind => [
      LISTS[kind],
      v.array(exportedRecord(kind, isSent)),
    ]),
  );
const exportedLists = listsOf({isSent: false});

const snapshot = v.object({
  ...snapshotHead.entries,
  ...mapValues(SNAPSHOT_LISTS, ({kind}) =>
    v.array(v.object(shapesOf(kind, SERVED_FIELDS[kind]))),
  ),
});

const byOwnList = itemOf =>
  v.optional(
    v.object(
      Object.fromEntries(
        Object.entries(SNAPSHOT_LISTS)
          .filter(([, {isUnique}]) => isUnique)
          .map(([list, declared]) => [list, v.array(itemOf(declared))]),
      ),
    ),
  );
const servedSnapshot = v.object({
  ...snapshot.entries,
  office: v.picklist(['program', 'desk']),
  letterhead: v.object({
    name: v.string(),
    replyTo: v.string(),
    signature: v.string(),
  }),
  users: v.record(v.string(), v.string()),
  version: v.string(),
  pricesVersion: v.optional(v.string()),
  removed: byOwnList(() => v.string()),
  prices: byOwnList(({kind, key}) =>
    v.object(shapesOf(kind, [key, ...PRICE_FIELDS[kind]])),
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
    PasswordChange: v.object(ENTRY_SCHEMAS.passwordChange),
    PasswordChanged: api.passwordAnswer,
    Status: api.statusAnswer,
    Snapshot: servedSnapshot,
    Missing: api.missingRequest,
    MissingResult: api.missingAnswer,
    Publish: v.object({
      ...snapshot.entries,
      appliedThrough: api.appliedThrough,
    }),
    Published: v.object({
      snapshotId: v.string(),
      counts: v.object(mapValues(SNAPSHOT_LISTS, () => v.number())),
    }),
    Package: v.object({...exportRequest.entries, ...listsOf({isSent: true})}),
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
