import {createHash, randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

import {sharePlaces} from './turns.js';

const SCRYPT_COST = {N: 2 ** 15, r: 8, p: 1};
const KEY_BYTES = 32;

// Node hashes in the four threads that also read files and compress, so two stay free.
const inStablesTurn = sharePlaces(2);

const derive = (password, salt, cost, serial) =>
  inStablesTurn(serial, () =>
    promisify(scrypt)(password.normalize('NFC'), salt, KEY_BYTES, {
      ...cost,
      maxmem: 256 * cost.N * cost.r,
    }),
  );

export const newSecret = () => randomBytes(24).toString('hex');

/** For random secrets, which need no slow hash. */
export const hashSecret = secret =>
  createHash('sha256').update(secret).digest('hex');

export const isSameSecret = (first, second) =>
  timingSafeEqual(
    Buffer.from(hashSecret(first)),
    Buffer.from(hashSecret(second)),
  );

// The cost is stored with each hash, so that it can be raised later.
export const hashPassword = async (password, serial) => {
  const salt = newSecret();
  const key = await derive(password, salt, SCRYPT_COST, serial);
  return JSON.stringify({cost: SCRYPT_COST, salt, key: key.toString('hex')});
};

export const matchesPassword = async (password, passwordHash, serial) => {
  const {cost, salt, key} = JSON.parse(passwordHash);
  return timingSafeEqual(
    await derive(password, salt, cost, serial),
    Buffer.from(key, 'hex'),
  );
};
