import {storedRecords} from './stableRecords.js';
import {utcToday} from '../../contract/days.js';
import {KEPT_FIELDS, pickFields} from '../../contract/fields.js';
import {exportedFields} from '../../contract/merge.js';
import {historyFor} from '../../contract/shareHistory.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';
import {iterateValues} from '../database/records.js';

// An office or a phone that knows nothing of a field must not make it vanish.

const keepShareHistories = (lists, held) => {
  for (const [id, [horse]] of lists.horses) {
    const before =
      horse.earlierShares === undefined && held.findTracked('horse', id);
    if (before) {
      const earlierShares = historyFor(
        before,
        lists.ownerships.get(id),
        utcToday(),
      );
      lists.horses.set(id, [{...horse, earlierShares}]);
    }
  }
};

/** Gives each record of a new snapshot the values that it leaves out and the relay holds. */
export const keepOmittedFields = (db, lists) => {
  keepShareHistories(lists, storedRecords(db));
  for (const [list, {kind}] of Object.entries(SNAPSHOT_LISTS)) {
    const groups = [...lists[list].values()];
    for (const field of KEPT_FIELDS[kind]) {
      const isOmitted = groups.some(([record]) => record[field] === undefined);
      for (const {key, json} of isOmitted
        ? iterateValues(db, list, field)
        : []) {
        const [record] = lists[list].get(key) ?? [];
        if (record && record[field] === undefined) {
          lists[list].set(key, [{...record, [field]: JSON.parse(json)}]);
        }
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
    earlierShares: historyFor(held, exported.ownerships, utcToday()) ?? [],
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
