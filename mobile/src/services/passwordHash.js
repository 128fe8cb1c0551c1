import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

// Each offline sign-in waits for these, on an engine without a JIT.
const HASH_ROUNDS = 10000;
// The screens get their turn after each slice.
const SLICE_MS = 10;

/** The relay's token is random and new at each login, which makes it a salt. */
export const hashPassword = async (password, token, rounds = HASH_ROUNDS) => ({
  rounds,
  hash: bytesToHex(
    await pbkdf2Async(sha256, password.normalize('NFC'), token, {
      c: rounds,
      dkLen: 32,
      asyncTick: SLICE_MS,
    }),
  ),
});

export const matchesLogin = async ({session, rounds, hash}, password) =>
  (await hashPassword(password, session.token, rounds)).hash === hash;
