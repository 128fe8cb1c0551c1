import {canonicalSerial, canonicalUsername} from '../../../contract/records.js';
import {postLogin} from '../api/login.js';
import {listUnsentNotes} from '../database/notes.js';
import {countPending} from '../database/pending.js';
import {readSyncMeta, startStable} from '../database/syncMeta.js';
import {Failure} from '../failure.js';
import {removeUnusedFiles} from './noteMedia.js';
import {sessionOf} from './runtime.js';
import * as saved from './savedLogins.js';
import {requireValid} from './validation.js';

const FREE_WRONG_TRIES = 2;
const FIRST_DELAY_MS = 5 * 1000;
const LONGEST_DELAY_MS = 15 * 60 * 1000;

// With a login to fall back on, one bar of signal is not worth a long wait.
const PATIENCE_WITH_SAVED_LOGIN_MS = 8 * 1000;
const NO_VERDICT = ['offline', 'stalled', 'cutShort', 'notRelay', 'relayDown'];

const enter = async (runtime, login, {isResuming} = {}) => {
  const {serial} = login.session;
  if ((await runtime.db.read(readSyncMeta)).serial !== serial) {
    await saved.forgetAllLogins(runtime.keychain);
    await runtime.db.write(sql => startStable(sql, serial));
  }
  // Tidying must never keep a user from their data.
  await removeUnusedFiles(runtime).catch(() => {});
  if (!isResuming) {
    await saved.saveLogin(runtime.keychain, login, {isCurrent: true});
  }
  runtime.account.setState({session: login.session, hasExpired: false});
};

const delayAfter = wrongTries =>
  wrongTries <= FREE_WRONG_TRIES
    ? 0
    : Math.min(
        FIRST_DELAY_MS * 2 ** (wrongTries - FREE_WRONG_TRIES - 1),
        LONGEST_DELAY_MS,
      );

const signInOffline = async (runtime, login, password) => {
  const {wrongTries = 0, lockedUntil = 0, ...unlocked} = login;
  // Capped, in case the clock has been put back since.
  const waitMs = lockedUntil - Date.now();
  if (waitMs > 0 && waitMs <= LONGEST_DELAY_MS) {
    throw new Failure('locked', {seconds: Math.ceil(waitMs / 1000)});
  }
  if (await saved.matchesLogin(login, password)) {
    return enter(runtime, unlocked);
  }
  const tried = {
    ...login,
    wrongTries: wrongTries + 1,
    lockedUntil: Date.now() + delayAfter(wrongTries + 1),
  };
  await saved.saveLogin(runtime.keychain, tried, {isCurrent: false});
  throw new Failure('wrongCredentials');
};

const readWhatAWipeLoses = async sql => ({
  serial: (await readSyncMeta(sql)).serial,
  changes: (await countPending(sql)).total,
  unsentNotes: (await listUnsentNotes(sql)).length,
});

/**
 * `confirmWipe` is asked, with what would be lost, when the phone holds another
 * stable. If it says no, nothing changes and nobody is signed in.
 */
export const signIn = async (runtime, typed, confirmWipe) => {
  const {password} = typed;
  const user = {
    serial: canonicalSerial(typed.serial),
    username: canonicalUsername(typed.username),
  };
  requireValid('login', {...user, password});
  const known = await saved.findLogin(runtime.keychain, user);
  const fallback =
    known && !saved.hasExpired(known.session) ? known : undefined;

  let answer;
  try {
    const patienceMs = fallback && PATIENCE_WITH_SAVED_LOGIN_MS;
    answer = await postLogin(runtime.request, {...user, password}, patienceMs);
  } catch (failure) {
    if (fallback && NO_VERDICT.includes(failure.code)) {
      return signInOffline(runtime, fallback, password);
    }
    if (failure.code !== 'unauthorised') {
      throw failure;
    }
    // The saved password has been revoked. A mere typo leaves the login alone.
    if (known && (await saved.matchesLogin(known, password))) {
      await saved.forgetLogin(runtime.keychain, user);
    }
    throw new Failure('wrongCredentials');
  }

  const held = await runtime.db.read(readWhatAWipeLoses);
  if (
    !held.serial ||
    held.serial === user.serial ||
    (await confirmWipe(held))
  ) {
    await enter(runtime, await saved.makeLogin({...user, ...answer}, password));
  }
};

export const resumeSession = async runtime => {
  const login = await saved.findCurrentLogin(runtime.keychain);
  if (login && !saved.hasExpired(login.session)) {
    await enter(runtime, login, {isResuming: true});
  }
};

export const signOut = runtime =>
  saved
    .forgetCurrent(runtime.keychain)
    .finally(() => runtime.account.setState({session: null}));

/** Back to Login. The local copy and its pending changes stay. */
export const endSession = async (runtime, session) => {
  if (sessionOf(runtime) === session) {
    runtime.account.setState({session: null, hasExpired: true});
    await saved.forgetLogin(runtime.keychain, session);
  }
};

export const endSessionIfExpired = async runtime => {
  const session = sessionOf(runtime);
  if (session && saved.hasExpired(session)) {
    await endSession(runtime, session);
  }
};
