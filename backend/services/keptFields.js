import {KEPT_FIELDS, pickFields} from '../../contract/fields.js';
import {exportedFields} from '../../contract/merge.js';
import {historyFor} from '../../contract/shareHistory.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';

// An office or a phone that knows nothing of a field must not make it vanish.

const today = () => new Date().toISOString().slice(0, 10);

/** Gives each record of a new snapshot the values that it leaves out and the relay holds. */
export const keepOmittedFields = (lists, held) => {
  for (const [list, {kind}] of Object.entries(SNAPSHOT_LISTS)) {
    const fields = KEPT_FIELDS[kind];
    for (const [key, [record]] of fields.length > 0 ? lists[list] : []) {
      const omitted = fields.filter(field => record[field] === undefined);
      const before = omitted.length > 0 && held.findTracked(kind, key);
      if (before) {
        const kept = pickFields(before, omitted);
        if (omitted.includes('earlierShares')) {
          kept.earlierShares = historyFor(
            before,
            lists.ownerships.get(key),
            today(),
          );
        }
        lists[list].set(key, [{...record, ...kept}]);
      }
    }
  }
};

/** An exported horse whose shares changed without their history, as a sale today. */
export const withShareHistory = (kind, exported, held) => {
  const fields = exportedFields(kind, exported);
  if (
    !held ||
    !fields.includes('ownerships') ||
    fields.includes('earlierShares')
  ) {
    return exported;
  }
  return {
    ...exported,
    earlierShares: historyFor(held, exported.ownerships, today()) ?? [],
    ...(exported.previous && {
      previous: {...exported.previous, earlierShares: held.earlierShares ?? []},
    }),
  };
};

/** The part of an edit that a snapshot may lack although the office has applied it. */
export const keptPartOf = (kind, exported) => ({
  id: exported.id,
  ...pickFields(
    exported,
    exportedFields(kind, exported).filter(field =>
      KEPT_FIELDS[kind].includes(field),
    ),
  ),
});
