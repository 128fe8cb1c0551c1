import {requireDay} from './days.js';
import {changeSettings} from './settings.js';
import {insertLostRun} from '../../database/runs.js';
import {storeSettings} from '../../database/settings.js';
import {refuseProblems} from '../refusal.js';

const DAY_AND_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;
const ZONE = /Z$|[+-]\d\d:\d\d$/;

const readPastTime = text => {
  const time = Date.parse(ZONE.test(text) ? text : `${text}Z`);
  if (!(DAY_AND_TIME.test(text) && time <= Date.now())) {
    const message =
      'The run’s time must be a past one in UTC, such as 2027-01-05T09:30.';
    refuseProblems([{field: 'createdAt', message}]);
  }
  return time;
};

/** Ends the wait after a restore. `lostRuns` are `{through, createdAt}` of those made since the backup. */
export const resumeInvoicing = (db, {nextNumber, lostRuns = []}) =>
  db.write(() => {
    changeSettings(db, {nextNumber: nextNumber ?? ''});
    for (const {through, createdAt} of lostRuns) {
      requireDay('through', 'The run’s last day', through);
      insertLostRun(db, {through, createdAt: readPastTime(createdAt)});
    }
    storeSettings(db, {restoredFrom: null});
  });
