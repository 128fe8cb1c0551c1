import {readBooks} from './books.js';
import {divideCharge} from '../../../contract/ownerParts.js';
import {keptWith} from '../../../contract/remember.js';
import {listBilledOfHorse} from '../../database/postings.js';
import {listTouchedKeys} from '../../database/records.js';
import {latestRevision} from '../../database/revisions.js';
import {
  findBilledShares,
  listWithoutBilledShares,
  storeBilledShares,
} from '../../database/runs.js';
import {readStoredSettings, storeSettings} from '../../database/settings.js';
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
const listSuspects = (db, horses) => {
  const {sharesComparedAt = 0} = readStoredSettings(db);
  const ids = new Set([
    ...listWithoutBilledShares(db),
    ...listTouchedKeys(db, 'horses', sharesComparedAt),
  ]);
  return [...horses.values()]
    .filter(({id}) => ids.has(id))
    .map(horse => ({horse, agreed: findBilledShares(db, horse.id)}))
    .filter(({horse, agreed}) => !agreed || agreed !== sharesKeyOf(horse));
};

// Each run notes every horse, so any other has no billed charge.
const listChangedOfSuspect = (db, {horse, agreed}) =>
  agreed === undefined ? [] : listChangedOfHorse(db, horse);

/** Billed charges whose parts would now be others, as `{charge, billed, due}`. */
export const listChangedParts = (db, horses) =>
  listSuspects(db, horses).flatMap(suspect =>
    listChangedOfSuspect(db, suspect),
  );

/** Before a run is sealed: its own charges agree with the present shares. */
export const noteAgreeingShares = (db, horses) => {
  for (const suspect of listSuspects(db, horses)) {
    const agrees = listChangedOfSuspect(db, suspect).length === 0;
    // Empty shares match none, which keeps the horse under suspicion.
    storeBilledShares(
      db,
      suspect.horse.id,
      agrees ? sharesKeyOf(suspect.horse) : '',
    );
  }
  storeSettings(db, {sharesComparedAt: latestRevision(db).number});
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
