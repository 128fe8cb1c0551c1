import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

// The keychain holds one item: who is signed in, and for each user of this
// phone their session and a hash of their password.

// Each sign-in pays for these, on an engine without a JIT.
const HASH_ROUNDS = 10000;

// The relay's token is random and new at each login, which makes it a salt.
const hashPassword = async (password, token, rounds) =>
  bytesToHex(
    await pbkdf2Async(sha256, password.normalize('NFC'), token, {
      c: rounds,
      dkLen: 32,
    }),
  );

const readItem = async keychain =>
  JSON.parse(await keychain.read()) ?? {current: null, logins: []};

const changeItem = async (keychain, change) =>
  keychain.write(JSON.stringify(change(await readItem(keychain))));

const isFor =
  ({serial, username}) =>
  ({session}) =>
    session.serial === serial && session.username === username;

export const hasExpired = session =>
  Date.parse(session.expiresAt) <= Date.now();

export const findLogin = async (keychain, user) =>
  (await readItem(keychain)).logins.find(isFor(user));

export const findCurrentLogin = async keychain => {
  const {current, logins} = await readItem(keychain);
  return current && logins.find(isFor(current));
};

export const makeLogin = async (session, password) => ({
  session,
  rounds: HASH_ROUNDS,
  hash: await hashPassword(password, session.token, HASH_ROUNDS),
});

export const matchesLogin = async ({session, rounds, hash}, password) =>
  (await hashPassword(password, session.token, rounds)) === hash;

const without = (logins, user) => logins.filter(login => !isFor(user)(login));

export const saveLogin = (keychain, login, {isCurrent}) => {
  const {serial, username} = login.session;
  return changeItem(keychain, ({logins}) => ({
    current: isCurrent ? {serial, username} : null,
    logins: [...without(logins, login.session), login],
  }));
};

export const forgetLogin = (keychain, user) =>
  changeItem(keychain, ({logins}) => ({
    current: null,
    logins: without(logins, user),
  }));

export const forgetCurrent = keychain =>
  changeItem(keychain, ({logins}) => ({current: null, logins}));

export const forgetAllLogins = keychain =>
  changeItem(keychain, () => ({current: null, logins: []}));

export const findLastUser = async keychain =>
  (await readItem(keychain)).logins.pop()?.session;
