import {randomUUID} from 'node:crypto';

import {hasRow} from '../../database/records.js';
import {storeSettings} from '../../database/settings.js';
import {claimOffice} from '../office.js';
import {receiveExport} from '../receiveExport.js';
import {Refusal} from '../refusal.js';

/** Reverses a charge as an Admin's phone would, so that it follows the same rules and shows among the exports. */
export const reverseCharge = (db, {user, chargeId}) =>
  db.write(() => {
    claimOffice(db, 'desk');
    if (!hasRow(db, 'charges', chargeId)) {
      throw new Refusal(404, 'unknown_charge', 'There is no such charge.');
    }
    const {accepted, warnings} = receiveExport(db, user, {
      packageId: randomUUID(),
      horses: [],
      owners: [],
      notes: [],
      charges: [{id: randomUUID(), reverses: chargeId}],
    });
    if (accepted.charges === 0) {
      throw new Refusal(409, 'not_reversed', warnings[0].message);
    }
    storeSettings(db, {hasReversed: true});
  });
