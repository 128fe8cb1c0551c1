import {hasRecords} from '../../database/records.js';
import {findLatestRun} from '../../database/runs.js';
import {summariseWaiting} from '../../database/waiting.js';

/** How far a stable has got at the desk, and what is `waiting` to be invoiced. */
export const readProgress = db =>
  db.read(() => ({
    hasOwners: hasRecords(db, 'owners'),
    hasHorses: hasRecords(db, 'horses'),
    hasItems: hasRecords(db, 'chargeItems'),
    hasCharges: hasRecords(db, 'charges'),
    lastRun: findLatestRun(db),
    waiting: summariseWaiting(db),
  }));
