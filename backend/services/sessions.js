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

const SESSION_MS = SESSION_DAYS * DAY_MS;

const unauthorised = message => new Refusal(401, 'unauthorised', message);

export const startSession = (db, user) => {
  const token = newSecret();
  const expiresAt = Date.now() + SESSION_MS;
  const stored = {hash: hashSecret(token), userId: user.id, expiresAt};
  accounts.insertToken(db, stored, Date.now());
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

export const logIn = async (db, {serial, username, password}) => {
  checkLoginFields({serial: serial.trim(), username: username.trim()});
  const lookUp = () =>
    accounts.findUser(
      db,
      accounts.findStableId(db, canonicalSerial(serial)) ?? null,
      canonicalUsername(username),
    );
  const user = lookUp();
  // An unknown user costs a hash too, so that timing does not reveal who exists.
  const matches = user
    ? await matchesPassword(password, user.passwordHash)
    : await hashPassword(password).then(() => false);
  // The password may have been revoked while it was being hashed.
  if (!matches || lookUp()?.passwordHash !== user.passwordHash) {
    throw unauthorised('Serial, username or password incorrect');
  }
  return startSession(db, user);
};

export const authenticateUser = (db, token) => {
  const user = accounts.findUserByToken(db, hashSecret(token), Date.now());
  if (!user) {
    throw unauthorised('The session has ended. Sign in again.');
  }
  return user;
};

/** Gives the serial of the office's stable. */
export const authenticateOffice = (db, officeKey) => {
  const serial = accounts.findSerialByOfficeKey(db, hashSecret(officeKey));
  if (!serial) {
    throw unauthorised('The office key is missing or wrong.');
  }
  return serial;
};
