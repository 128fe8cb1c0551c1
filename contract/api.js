import * as v from 'valibot';

import {ROLES} from './accounts.js';
import {anyText} from './entrySchemas.js';
import {EXPORTED_KINDS, LISTS} from './fields.js';

/** Goes up whenever a phone starts to send what an earlier relay would not understand. */
export const PROTOCOL = 2;

const text = v.string();
const optionalText = v.nullish(text);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

export const sequence = v.pipe(count, v.maxValue(Number.MAX_SAFE_INTEGER / 2));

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
  rateKey: v.optional(text),
});

export const passwordRequest = v.object({password: text, newPassword: text});

export const passwordAnswer = v.object({userId: text});

/** What a phone holds: the version of its copy, and the mark of what it has sent. */
export const heldQuery = v.object({
  since: v.optional(text),
  mark: v.optional(text),
});

export const statusAnswer = v.object({
  protocol: count,
  knowsMark: v.optional(v.boolean()),
  snapshot: v.nullish(
    v.object({
      createdAt: text,
      hasChanges: v.boolean(),
      hasOfficeChanges: v.boolean(),
    }),
  ),
});

export const missingRequest = v.object({packageIds: v.array(text)});

export const missingAnswer = v.object({missing: v.array(text), mark: text});

const recordName = {
  kind: text,
  id: text,
  name: text,
  owners: v.optional(v.array(v.object({id: text, name: optionalText}))),
};

export const exportAnswer = v.object({
  packageId: text,
  // A result from before these existed is given again as it was.
  sequence: v.optional(sequence),
  follows: v.optional(sequence),
  mark: v.optional(text),
  receipt: v.optional(text),
  accepted: v.object(
    Object.fromEntries(EXPORTED_KINDS.map(kind => [LISTS[kind], count])),
  ),
  overwritten: v.array(
    v.object({...recordName, field: text, lost: v.any(), kept: v.any()}),
  ),
  warnings: v.array(
    v.object({
      ...recordName,
      code: text,
      message: text,
      field: v.optional(text),
      lost: v.optional(v.any()),
      kept: v.optional(v.any()),
    }),
  ),
});

export const mediaAnswer = v.object({mediaId: text});

export const noteRequest = v.looseObject({
  noteId: anyText,
  horseName: optionalText,
  mediaIds: v.nullish(v.pipe(v.array(text), v.maxLength(2)), []),
});

const refusedAddresses = v.array(
  v.object({address: text, reason: text, code: v.optional(text)}),
);

export const noteAnswer = v.object({
  noteId: text,
  delivered: v.array(text),
  refused: refusedAddresses,
  waiting: v.optional(v.array(text), []),
});

export const appliedThrough = v.nullish(sequence);

export const errorAnswer = v.object({
  error: text,
  message: text,
  packageId: v.optional(text),
  refused: v.optional(refusedAddresses),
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
