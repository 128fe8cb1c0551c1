import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';

import {
  listKeptPackages,
  rewriteKeptPackage,
} from '../database/keptPackages.js';
import {newId} from '../database/rows.js';
import {readSyncMeta, updateSyncMeta} from '../database/syncMeta.js';

// A kept package needs its rates after a restore, so they are encrypted instead of
// removed. The copy holds only the key for the next locking, which is the hash of
// the last. So Staff can lock, but only an Admin's rate key leads to the earlier keys.

// A blank rate would be billed at the default. This one is refused.
const LOCKED = 'locked';

const keyAt = (rateKey, {salt, step}) => {
  let key = hmac(sha256, utf8ToBytes(rateKey), utf8ToBytes(`lock ${salt}`));
  for (let taken = 0; taken < step; taken += 1) {
    key = sha256(key);
  }
  return key;
};

// Only browsers get here, and they have Web Crypto. A key locks each package once.
const runCipher = async (action, key, packageId, data) => {
  const {subtle} = globalThis.crypto;
  return subtle[action](
    {name: 'AES-GCM', iv: sha256(utf8ToBytes(packageId)).slice(0, 12)},
    await subtle.importKey('raw', key, 'AES-GCM', false, [action]),
    data,
  );
};

const encryptRates = async ({key, salt, step}, packageId, charges) => {
  const rates = Float64Array.from(charges, ({rate}) => rate);
  const cipher = await runCipher('encrypt', hexToBytes(key), packageId, rates);
  return {salt, step, cipher: bytesToHex(new Uint8Array(cipher))};
};

/** Resolves to null if they were locked under another rate key. */
const decryptRates = (rateKey, {packageId, lockedRates}) =>
  runCipher(
    'decrypt',
    keyAt(rateKey, lockedRates),
    packageId,
    hexToBytes(lockedRates.cipher),
  ).then(
    plain => new Float64Array(plain),
    () => null,
  );

export const startRateLock = async (sql, rateKey) => {
  const lock = {salt: await newId(sql), step: 0};
  await updateSyncMeta(sql, {
    rateLock: {...lock, key: bytesToHex(keyAt(rateKey, lock))},
  });
};

/** Without a lock, as in a copy that a demo left behind, the rates go for good. */
export const lockKeptRates = async sql => {
  const lock = JSON.parse((await readSyncMeta(sql)).rateLock);
  for (const kept of await listKeptPackages(sql, {areLocked: false})) {
    const priced = kept.sent.charges.filter(({rate}) => Number.isFinite(rate));
    if (priced.length > 0) {
      const lockedRates =
        lock && (await encryptRates(lock, kept.packageId, priced));
      priced.forEach(charge => (charge.rate = LOCKED));
      await rewriteKeptPackage(sql, {...kept, lockedRates});
    }
  }
  if (lock) {
    const key = bytesToHex(sha256(hexToBytes(lock.key)));
    await updateSyncMeta(sql, {rateLock: {...lock, step: lock.step + 1, key}});
  }
};

export const unlockKeptRates = async (sql, rateKey) => {
  for (const kept of await listKeptPackages(sql, {areLocked: true})) {
    const rates = await decryptRates(rateKey, kept);
    if (rates) {
      kept.sent.charges
        .filter(({rate}) => rate === LOCKED)
        .forEach((charge, index) => (charge.rate = rates[index]));
      await rewriteKeptPackage(sql, {...kept, lockedRates: null});
    }
  }
};
