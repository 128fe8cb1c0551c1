import {randomUUID} from 'node:crypto';

import * as v from 'valibot';

import {collectAll} from './collect.js';
import {refuseProblems} from './refusal.js';
import {stableRecords} from './stableRecords.js';
import {appliedThrough as sequenceSchema} from '../../contract/api.js';
import {HORSE_BIRTHDAYS} from '../../contract/records.js';
import {SNAPSHOT_LISTS, findSnapshotProblems} from '../../contract/snapshot.js';
import {lastSequence} from '../database/exports.js';
import {rememberRate, replacePublish} from '../database/records.js';

const refuseAppliedThrough = message =>
  refuseProblems([{kind: 'snapshot', field: 'appliedThrough', message}]);

export const checkSnapshot = snapshot => {
  refuseProblems(findSnapshotProblems(snapshot));
  if (!v.is(sequenceSchema, snapshot.appliedThrough)) {
    refuseAppliedThrough('appliedThrough must be an export’s sequence, or 0.');
  }
};

const groupBy = (records, field) => {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) {
      groups.set(record[field], []);
    }
    groups.get(record[field]).push(record);
  }
  return groups;
};

export const publishSnapshot = (db, stableId, snapshot) => {
  checkSnapshot(snapshot);
  const {snapshotId, createdAt} = snapshot;
  const appliedThrough = snapshot.appliedThrough ?? null;

  return db.write(() => {
    if (appliedThrough === null && lastSequence(db, stableId) > 0) {
      refuseAppliedThrough(
        'appliedThrough is required, since this stable has exports. Give the last sequence that the snapshot contains, or 0 for none.',
      );
    }
    replacePublish(db, {
      stableId,
      publishId: randomUUID(),
      snapshotId,
      createdAt,
      horseBirthday: snapshot.horseBirthday ?? HORSE_BIRTHDAYS[0],
      appliedThrough: appliedThrough ?? 0,
    });

    const records = stableRecords(db, stableId);
    const counts = {};
    for (const [list, {key}] of Object.entries(SNAPSHOT_LISTS)) {
      groupBy(snapshot[list], key).forEach((group, groupKey) =>
        records.store(list, groupKey, group),
      );
      counts[list] = snapshot[list].length;
    }
    for (const {code, defaultRate} of snapshot.chargeItems) {
      if (typeof defaultRate === 'number') {
        rememberRate(db, stableId, code, defaultRate);
      }
    }

    for (const exported of collectAll(db, stableId, appliedThrough ?? 0)) {
      exported.owners.forEach(owner => records.applyEdit('owner', owner));
      exported.horses.forEach(horse => records.applyEdit('horse', horse));
      exported.charges.forEach(records.addCharge);
    }
    return {snapshotId, counts};
  });
};
