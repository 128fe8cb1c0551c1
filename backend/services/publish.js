import * as v from 'valibot';

import {checkAppliedThrough} from './collect.js';
import {keepOmittedFields} from './keptFields.js';
import {claimOffice} from './office.js';
import {storeDifferences} from './recordDifferences.js';
import {refuseProblems} from './refusal.js';
import {reviewPresumed} from './resends.js';
import {stableRecords} from './stableRecords.js';
import {appliedThrough as sequenceSchema} from '../../contract/api.js';
import {LISTS, TRACKED_KINDS, mapValues} from '../../contract/fields.js';
import {groupBy} from '../../contract/groups.js';
import {DAY_MS, HISTORY_DAYS} from '../../contract/limits.js';
import {HORSE_BIRTHDAYS} from '../../contract/records.js';
import {SNAPSHOT_LISTS, findSnapshotProblems} from '../../contract/snapshot.js';
import {listUnapplied} from '../database/exports.js';
import {rememberRate, replacePublish} from '../database/records.js';
import {forgetHistoryBefore} from '../database/revisions.js';

export const checkSnapshot = snapshot => {
  refuseProblems(findSnapshotProblems(snapshot));
  if (!v.is(sequenceSchema, snapshot.appliedThrough)) {
    const message = 'appliedThrough must be an export’s sequence, or 0.';
    refuseProblems([{kind: 'snapshot', field: 'appliedThrough', message}]);
  }
};

const layOver = (records, exported) => {
  for (const kind of TRACKED_KINDS) {
    exported[LISTS[kind]].forEach(record => records.applyEdit(kind, record));
  }
  exported.charges.forEach(records.addCharge);
};

export const publishSnapshot = (db, snapshot) => {
  checkSnapshot(snapshot);
  const {snapshotId, createdAt} = snapshot;
  const appliedThrough = snapshot.appliedThrough ?? 0;
  const lists = mapValues(SNAPSHOT_LISTS, ({key}, list) =>
    groupBy(snapshot[list], record => record[key]),
  );
  const records = stableRecords({
    findAll: (list, key) => lists[list].get(key) ?? [],
    store: (list, key, group) => lists[list].set(key, group),
  });

  db.write(() => {
    claimOffice(db, 'program');
    checkAppliedThrough(db, snapshot.appliedThrough ?? null);
    replacePublish(db, {
      snapshotId,
      createdAt,
      horseBirthday: snapshot.horseBirthday ?? HORSE_BIRTHDAYS[0],
      appliedThrough,
    });
    for (const {code, defaultRate} of snapshot.chargeItems) {
      if (typeof defaultRate === 'number') {
        rememberRate(db, code, defaultRate);
      }
    }
    keepOmittedFields(db, lists);
    reviewPresumed(db, records, appliedThrough);
    listUnapplied(db, appliedThrough).forEach(sent => layOver(records, sent));
    storeDifferences(db, lists);
    forgetHistoryBefore(db, Date.now() - HISTORY_DAYS * DAY_MS);
  });
  return {
    snapshotId,
    counts: mapValues(SNAPSHOT_LISTS, (_, list) => snapshot[list].length),
  };
};
