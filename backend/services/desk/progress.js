import {hasRecords} from '../../database/listedRecords.js';
import {listRuns} from '../../database/runs.js';
import {summariseWaiting} from '../../database/waiting.js';

/** How far a stable has got at the desk, and what is `waiting` to be invoiced. */
export const readProgress = db =>
  db.read(() => ({
    hasOwners: hasRecords(db, 'owners'),
    hasHorses: hasRecords(db, 'horses'),
    hasItems: hasRecords(db, 'chargeItems'),
    hasCharges: hasRecords(db, 'charges'),
    lastRun: listRuns(db).find(({isWithdrawn}) => !isWithdrawn),
    waiting: summariseWaiting(db),
  }));
