import {
  canonicalSerial,
  canonicalUsername,
} from '../../../contract/accounts.js';
import {postLogin} from '../api/login.js';
import {listUnsentNotes} from '../database/notes.js';
import {countPending} from '../database/pending.js';
import {readSyncMeta, startStable} from '../database/syncMeta.js';
import {Failure} from '../failure.js';
import {removeUnusedFiles} from './noteMedia.js';
import {matchesLogin} from './passwordHash.js';
import {handCopyTo, isCopyHeldFor, removePrices} from './priceRemoval.js';
import {sessionOf} from './runtime.js';
import {requireValid} from './validation.js';

const FREE_WRONG_TRIES = 2;
const FIRST_DELAY_MS = 5 * 1000;
const LONGEST_DELAY_MS = 15 * 60 * 1000;

// With a login to fall back on, one bar of signal is not worth a long wait.
const PATIENCE_WITH_SAVED_LOGIN_MS = 8 * 1000;
const NO_VERDICT = ['offline', 'stalled', 'cutShort', 'notRelay', 'relayDown'];

const hasExpired = session => Date.parse(session.expiresAt) <= Date.now();

const readHeldSerial = async runtime =>
  (await runtime.db.read(readSyncMeta)).serial;

const openCopy = async (runtime, session) => {
  const {serial} = session;
  if ((await readHeldSerial(runtime)) !== serial) {
    await runtime.db.write(sql => startStable(sql, serial));
  }
  await handCopyTo(runtime, session);
  // Tidying must never keep a user from their data.
  await removeUnusedFiles(runtime).catch(() => {});
};

/** Never rejects: the account's `removal` says how it went, and the next start tries again. */
const forgetUsers = async runtime => {
  runtime.account.setState({removal: 'running'});
  await runtime.logins.forgetAll();
  try {
    await removePrices(runtime);
    runtime.account.setState({removal: 'done'});
  } catch (failure) {
    runtime.logFailure('signIn', failure);
    runtime.account.setState({removal: 'failed'});
  }
};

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
const authenticate = async (runtime, user, password) => {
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
  const login = await authenticate(runtime, user, password);

  const held = await runtime.db.read(readWhatAWipeLoses);
  if (
    held.serial &&
    held.serial !== user.serial &&
    !(await confirmWipe(held))
  ) {
    return;
  }
  if (runtime.forgetsUsers()) {
    await runtime.logins.forgetAll();
  }
  await openCopy(runtime, login.session);
  runtime.account.setState({hasLostLogins: false, removal: null});
  await runtime.logins.saveAsCurrent(login);
  runtime.account.setState({session: login.session, hasExpired: false});
  if (!login.hash) {
    // Not awaited: it takes seconds on a phone, and only offline sign-in needs it.
    runtime.logins.addHash(login.session, password);
  }
};

export const resumeSession = async runtime => {
  const session = (await runtime.logins.findCurrent())?.session;
  const isLive = session && !hasExpired(session);
  if (!isLive) {
    const {hasEnded} = await runtime.logins.read();
    runtime.account.setState({hasExpired: Boolean(session || hasEnded)});
  }
  if (
    runtime.forgetsUsers() &&
    !(isLive && (await isCopyHeldFor(runtime, session)))
  ) {
    await forgetUsers(runtime);
    // At a start, only a failure is news.
    runtime.account.setState(({removal}) => ({
      removal: removal === 'failed' ? removal : null,
    }));
    return;
  }
  // Only a sign-in, which asks first, may erase another stable's copy.
  if (
    isLive &&
    [null, session.serial].includes(await readHeldSerial(runtime))
  ) {
    await openCopy(runtime, session);
    runtime.account.setState({session});
  }
};

/** The serial last used here. The local copy is asked only if the keychain has lost it. */
export const findLastSerial = async runtime => {
  const {serial, logins, isNewInstall} = await runtime.logins.read();
  return isNewInstall && !runtime.account.getState().hasLostLogins
    ? null
    : serial ?? logins[0]?.session.serial ?? readHeldSerial(runtime);
};

export const signOut = async runtime => {
  await runtime.logins.forgetCurrent();
  runtime.account.setState({session: null});
  if (runtime.forgetsUsers()) {
    await forgetUsers(runtime);
  }
};

/** Back to Login. The local copy and its pending changes stay. */
export const endSession = async (runtime, session) => {
  if (sessionOf(runtime) === session) {
    runtime.account.setState({session: null, hasExpired: true});
    await runtime.logins.markEnded(session);
    if (runtime.forgetsUsers()) {
      await forgetUsers(runtime);
    }
  }
};

export const endSessionIfExpired = async runtime => {
  const session = sessionOf(runtime);
  if (session && hasExpired(session)) {
    await endSession(runtime, session);
  }
};
