import * as v from 'valibot';

import {date, opaqueId} from './entrySchemas.js';

/** Earlier shares are a record of what was, so they need only their shape and real days. */
export const shareHistory = v.array(
  v.object({
    until: date,
    ownerships: v.array(
      v.object({
        ownerId: opaqueId,
        sharePercent: v.nullish(v.pipe(v.number(), v.finite())),
      }),
    ),
  }),
);
