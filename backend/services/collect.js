import * as v from 'valibot';

import {refuseProblems} from './refusal.js';
import {sequence} from '../../contract/api.js';
import {DAY_MS} from '../../contract/limits.js';
import {lastSequence, readOfferedPage} from '../database/exports.js';
import * as cursors from '../database/officeCursor.js';
import {findPublish} from '../database/records.js';
import {findOfficeKind} from '../database/settings.js';

const PAGE = {count: 200, characters: 5_000_000};

// The machine that a backup is restored on may keep another time than the old one.
const CLOCK_SLACK_MS = DAY_MS;

const highestKnown = db =>
  Math.max(lastSequence(db), cursors.collectedThrough(db));

/** Following the clock keeps sequences from repeating after a backup is restored. */
export const nextSequence = db =>
  Math.max(
    highestKnown(db) + 1,
    (findPublish(db)?.appliedThrough ?? 0) + 1,
    Date.now(),
  );

const noteCursor = (db, cursor) => {
  if (cursor <= Math.max(highestKnown(db), Date.now() + CLOCK_SLACK_MS)) {
    if (cursors.rememberIfLost(db, cursor)) {
      cursors.presumeCovered(db, cursor);
    }
    cursors.raiseCollectedThrough(db, cursor);
  }
};

/** Hands the office the exports after its cursor. Gives the answer as JSON. */
export const collectPage = (db, after, page = PAGE) =>
  db.write(() => {
    // The desk has every export as it arrives, so a reader's cursor means nothing to it.
    if (findOfficeKind(db) !== 'desk') {
      noteCursor(db, after);
    }
    const {rows, more} = readOfferedPage(db, after, page);
    cursors.raiseCollectedThrough(db, rows.at(-1)?.sequence ?? 0);
    return `{"exports":[${rows.map(({body}) => body)}],"more":${more}}`;
  });

const EVERYTHING = {count: Infinity, characters: Infinity};

export const collectAll = (db, after = 0) =>
  JSON.parse(collectPage(db, after, EVERYTHING)).exports;

const findAppliedThroughFault = (db, appliedThrough) => {
  if (appliedThrough === null) {
    return (
      lastSequence(db) > 0 &&
      'is required, since this stable has exports. Give the last sequence that the snapshot contains, or 0 for none.'
    );
  }
  if (appliedThrough > Math.max(highestKnown(db), Date.now())) {
    return 'lies in the future. Give the sequence of the last export that the snapshot contains.';
  }
  const uncollected = cursors.findFirstUncollected(db);
  return (
    uncollected <= appliedThrough &&
    `covers export ${uncollected}, which has never been collected. Collect and apply it first, and give the last sequence applied, not the time.`
  );
};

/** Exports that it covers leave the phones' copies, so the office must really have them. */
export const checkAppliedThrough = (db, appliedThrough) => {
  const fault = findAppliedThroughFault(db, appliedThrough);
  if (fault) {
    const message = `appliedThrough ${fault}`;
    refuseProblems([{kind: 'snapshot', field: 'appliedThrough', message}]);
  }
};

export const parseSequence = (after = '0') => {
  if (!/^\d{1,16}$/.test(after) || !v.is(sequence, Number(after))) {
    const message = 'after must be an export’s sequence, or 0.';
    refuseProblems([{field: 'after', message}]);
  }
  return Number(after);
};
