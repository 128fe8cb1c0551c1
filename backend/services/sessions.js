import {checkLoginFields} from './accounts.js';
import {Refusal} from './refusal.js';
import {
  hashPassword,
  hashSecret,
  matchesPassword,
  newSecret,
} from './secrets.js';
import {canonicalSerial, canonicalUsername} from '../../contract/accounts.js';
import {DAY_MS, SESSION_DAYS} from '../../contract/limits.js';
import * as accounts from '../database/accounts.js';

const SESSION_MS = {phone: SESSION_DAYS * DAY_MS, desk: DAY_MS / 2};

const unauthorised = message => new Refusal(401, 'unauthorised', message);

/** The one kind of refusal that the login throttle counts. */
export class WrongGuess extends Refusal {}

const issueToken = (db, user, kind) => {
  const token = newSecret();
  const expiresAt = Date.now() + SESSION_MS[kind];
  const stored = {hash: hashSecret(token), userId: user.id, expiresAt, kind};
  accounts.insertToken(db, stored, Date.now());
  return {token, expiresAt};
};

const findUser = (db, token, kind) =>
  accounts.findUserByToken(db, hashSecret(token), kind, Date.now());

export const startSession = (db, user) => {
  const {token, expiresAt} = issueToken(db, user, 'phone');
  return {
    userId: user.id,
    role: user.role,
    token,
    expiresAt: new Date(expiresAt).toISOString(),
    ...(user.role === 'admin' && {
      rateKey: accounts.findRateKey(db, user.stableId),
    }),
  };
};

const checkCredentials = async (db, {serial, username, password}) => {
  checkLoginFields({serial: serial.trim(), username: username.trim()});
  const stable = canonicalSerial(serial);
  const lookUp = () =>
    accounts.findUser(
      db,
      accounts.findStableId(db, stable) ?? null,
      canonicalUsername(username),
    );
  const user = lookUp();
  // An unknown user costs a hash too, so that timing does not reveal who exists.
  const matches = user
    ? await matchesPassword(password, user.passwordHash, stable)
    : await hashPassword(password, stable).then(() => false);
  // The password may have been revoked while it was being hashed.
  if (!matches || lookUp()?.passwordHash !== user.passwordHash) {
    const message = 'Serial, username or password incorrect';
    throw new WrongGuess(401, 'unauthorised', message);
  }
  return user;
};

export const logIn = async (db, credentials) =>
  startSession(db, await checkCredentials(db, credentials));

/** Gives the token for the desk's cookie. */
export const startDeskSession = async (db, credentials) => {
  const user = await checkCredentials(db, credentials);
  if (user.role !== 'admin') {
    const message = 'The desk is for Admins. Staff use the app.';
    throw new Refusal(403, 'forbidden', message);
  }
  return issueToken(db, user, 'desk').token;
};

export const findDeskUser = (db, token) => findUser(db, token, 'desk');

export const endSession = (db, token) =>
  accounts.deleteToken(db, hashSecret(token));

export const authenticateUser = (db, token) => {
  const user = findUser(db, token, 'phone');
  if (!user) {
    throw unauthorised('The session has ended. Sign in again.');
  }
  return user;
};

/** The session of `token` goes on, and the user's others end. */
export const changeOwnPassword = async (db, token, {password, newPassword}) => {
  checkLoginFields({password, newPassword}, 'passwordChange');
  const {id, stableId, serial, username} = authenticateUser(db, token);
  const {passwordHash} = accounts.findUser(db, stableId, username);
  if (!(await matchesPassword(password, passwordHash, serial))) {
    // Not 401, which would end the session.
    const message = 'The present password is wrong.';
    throw new WrongGuess(403, 'wrong_password', message);
  }
  const newHash = await hashPassword(newPassword, serial);
  db.write(() => {
    // An Admin may have set another password meanwhile, and that one stands.
    authenticateUser(db, token);
    accounts.updatePasswordHash(db, id, newHash, hashSecret(token));
  });
};

/** Gives the serial of the office's stable. */
export const authenticateOffice = (db, officeKey) => {
  const serial = accounts.findSerialByOfficeKey(db, hashSecret(officeKey));
  if (!serial) {
    throw unauthorised('The office key is missing or wrong.');
  }
  return serial;
};
