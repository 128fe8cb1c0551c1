import {readBooks} from './books.js';
import {divideCharge} from '../../../contract/ownerParts.js';
import {keptWith} from '../../../contract/remember.js';
import {listBilledOfHorse} from '../../database/postings.js';
import {readBilledShares, storeBilledShares} from '../../database/runs.js';
import {addWaiting} from '../../database/waiting.js';
import {claimOffice} from '../office.js';

// A back-dated sale or a correction can change the parts of charges that are billed.

const sharesKeyOf = keptWith(({earlierShares, ownerships}) =>
  JSON.stringify([earlierShares, ownerships]),
);
const amountsOf = parts =>
  JSON.stringify(parts.map(({ownerId, amount}) => [ownerId, amount]));

const listChangedOfHorse = (db, horse) =>
  listBilledOfHorse(db, horse.id).flatMap(({charge, parts: billed}) => {
    const due = divideCharge(charge, horse);
    return due && amountsOf(due) !== amountsOf(billed)
      ? [{charge, billed, due}]
      : [];
  });

// Only a horse whose shares have changed since they were last compared needs a look.
const listSuspects = (agreed, horses) =>
  horses.filter(horse => agreed.get(horse.id) !== sharesKeyOf(horse));

/** Billed charges whose parts would now be others, as `{charge, billed, due}`. */
export const listChangedParts = (db, horses) => {
  const agreed = readBilledShares(db);
  // Each run notes every horse, so any other has no billed charge.
  const billed = [...horses.values()].filter(({id}) => agreed.has(id));
  return listSuspects(agreed, billed).flatMap(horse =>
    listChangedOfHorse(db, horse),
  );
};

/** Before a run is sealed: its own charges agree with the present shares. */
export const noteAgreeingShares = (db, horses) => {
  for (const horse of listSuspects(readBilledShares(db), [
    ...horses.values(),
  ])) {
    // Empty shares match none, which keeps the horse under suspicion.
    storeBilledShares(
      db,
      horse.id,
      listChangedOfHorse(db, horse).length === 0 ? sharesKeyOf(horse) : '',
    );
  }
};

/** Bills a horse's changed charges afresh in the next run, or else leaves them as they were billed. */
export const settleChangedParts = (db, {horseId, billsAfresh}) =>
  db.write(() => {
    claimOffice(db, 'desk');
    const horse = readBooks(db).horses.get(horseId);
    if (horse && billsAfresh) {
      for (const {charge} of listChangedOfHorse(db, horse)) {
        addWaiting(db, {
          chargeId: charge.id,
          date: charge.date,
          receivedAt: Date.now(),
          isRebill: 1,
        });
      }
    } else if (horse) {
      storeBilledShares(db, horseId, sharesKeyOf(horse));
    }
  });
