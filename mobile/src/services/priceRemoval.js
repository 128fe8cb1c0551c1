import {lockKeptRates, startRateLock, unlockKeptRates} from './rateLocks.js';
import {eraseLeftovers} from '../database/database.js';
import {deletePrices} from '../database/priceRemoval.js';
import {readSyncMeta, updateSyncMeta} from '../database/syncMeta.js';

// The copy's `heldFor` says whose prices it may hold: one user's, anyone's, or
// nobody's. It says nobody's only when a removal is complete, so that the next
// start finishes one that was cut off.
const ANYONE = 'anyone';
const NOBODY = null;

const holderOf = ({role, userId}) => `${role} ${userId}`;

const readHolder = async ({db}) => (await db.read(readSyncMeta)).heldFor;

export const isCopyHeldFor = async (runtime, session) =>
  (await readHolder(runtime)) === holderOf(session);

export const removePrices = runtime =>
  runtime.enqueueRemoval(async () => {
    const {db} = runtime;
    if ((await readHolder(runtime)) === NOBODY) {
      return;
    }
    await db.write(async sql => {
      await lockKeptRates(sql);
      await deletePrices(sql);
      await updateSyncMeta(sql, {heldFor: ANYONE});
    });
    await db.read(eraseLeftovers);
    await db.write(sql => updateSyncMeta(sql, {heldFor: NOBODY}));
  });

/** Readies the copy for a user. Where users are forgotten, the last one's prices go first. */
export const handCopyTo = async (runtime, session) => {
  const {role, rateKey} = session;
  const heldFor = runtime.forgetsUsers() ? holderOf(session) : ANYONE;
  const isNewHolder = (await readHolder(runtime)) !== heldFor;
  const isPrivate = isNewHolder && heldFor !== ANYONE;
  if (isPrivate) {
    await removePrices(runtime).catch(failure => {
      // An Admin may see what is left, and may need to export from a full disk.
      if (role !== 'admin') {
        throw failure;
      }
    });
  }
  await runtime.db.write(async sql => {
    if (rateKey) {
      await unlockKeptRates(sql, rateKey);
    }
    if (rateKey && isPrivate) {
      await startRateLock(sql, rateKey);
    }
    if (isNewHolder) {
      await updateSyncMeta(sql, {heldFor});
    }
  });
};
