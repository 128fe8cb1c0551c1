import {matchesLogin} from './passwordHash.js';
import {postLogin} from '../api/login.js';
import {Failure} from '../failure.js';

const FREE_WRONG_TRIES = 2;
const FIRST_DELAY_MS = 5 * 1000;
const LONGEST_DELAY_MS = 15 * 60 * 1000;

// With a login to fall back on, one bar of signal is not worth a long wait.
const PATIENCE_WITH_SAVED_LOGIN_MS = 8 * 1000;
const NO_VERDICT = ['offline', 'stalled', 'cutShort', 'notRelay', 'relayDown'];

export const hasExpired = session =>
  Date.parse(session.expiresAt) <= Date.now();

const delayAfter = wrongTries =>
  wrongTries <= FREE_WRONG_TRIES
    ? 0
    : Math.min(
        FIRST_DELAY_MS * 2 ** (wrongTries - FREE_WRONG_TRIES - 1),
        LONGEST_DELAY_MS,
      );

const findHashedLogin = async (runtime, user) => {
  await runtime.logins.whenHashed();
  const login = await runtime.logins.find(user);
  return login?.hash ? login : undefined;
};

const unlockOffline = async (runtime, login, password) => {
  const {wrongTries = 0, lockedUntil = 0, ...unlocked} = login;
  // Capped, in case the clock has been put back since.
  const waitMs = lockedUntil - Date.now();
  if (waitMs > 0 && waitMs <= LONGEST_DELAY_MS) {
    throw new Failure('locked', {seconds: Math.ceil(waitMs / 1000)});
  }
  if (await matchesLogin(login, password)) {
    return unlocked;
  }
  await runtime.logins.update(login.session, {
    wrongTries: wrongTries + 1,
    lockedUntil: Date.now() + delayAfter(wrongTries + 1),
  });
  throw new Failure('wrongCredentials');
};

/** Resolves to a new login from the relay or, without its verdict, to a saved one. */
export const authenticate = async (runtime, user, password) => {
  const known = await runtime.logins.find(user);
  const canFallBack = known && !hasExpired(known.session);
  try {
    const patienceMs = canFallBack ? PATIENCE_WITH_SAVED_LOGIN_MS : undefined;
    const answer = await postLogin(
      runtime.request,
      {...user, password},
      patienceMs,
    );
    return {session: {...user, ...answer}};
  } catch (failure) {
    const login = canFallBack && (await findHashedLogin(runtime, user));
    if (login && NO_VERDICT.includes(failure.code)) {
      return unlockOffline(runtime, login, password);
    }
    if (failure.code !== 'unauthorised') {
      throw failure;
    }
    // The saved password has been revoked. A mere typo leaves the login alone.
    if (login && (await matchesLogin(login, password))) {
      await runtime.logins.forget(login.session);
    }
    throw new Failure('wrongCredentials');
  }
};
