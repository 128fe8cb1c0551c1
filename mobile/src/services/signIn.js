import {authenticate, hasExpired} from './authenticate.js';
import {removeUnusedFiles} from './noteMedia.js';
import {handCopyTo, isCopyHeldFor, removePrices} from './priceRemoval.js';
import {sessionOf} from './runtime.js';
import {requireValid} from './validation.js';
import {
  canonicalSerial,
  canonicalUsername,
} from '../../../contract/accounts.js';
import {listUnsentNotes} from '../database/notes.js';
import {countPending} from '../database/pending.js';
import {readSyncMeta, startStable} from '../database/syncMeta.js';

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
