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
      await deletePrices(sql);
      await updateSyncMeta(sql, {heldFor: ANYONE});
    });
    await db.read(eraseLeftovers);
    await db.write(sql => updateSyncMeta(sql, {heldFor: NOBODY}));
  });

/** Readies the copy for a user. Where users are forgotten, the last one's prices go first. */
export const handCopyTo = async (runtime, session) => {
  const heldFor = runtime.forgetsUsers() ? holderOf(session) : ANYONE;
  if ((await readHolder(runtime)) === heldFor) {
    return;
  }
  if (heldFor !== ANYONE) {
    await removePrices(runtime).catch(failure => {
      // An Admin may see what is left, and may need to export from a full disk.
      if (session.role !== 'admin') {
        throw failure;
      }
    });
  }
  await runtime.db.write(sql => updateSyncMeta(sql, {heldFor}));
};
