import {randomUUID} from 'node:crypto';

import {Refusal, refuseProblems} from './refusal.js';
import {hashPassword, hashSecret, newSecret} from './secrets.js';
import {canonicalSerial, canonicalUsername} from '../../contract/accounts.js';
import {findEntryProblems} from '../../contract/entries.js';
import {problemMessage} from '../../contract/problems.js';
import * as accounts from '../database/accounts.js';

export const checkLoginFields = values =>
  refuseProblems(
    findEntryProblems('login', values, Object.keys(values)).map(problem => ({
      ...problem,
      fault: problemMessage(problem),
      message: `${problem.field}: ${problemMessage(problem)}`,
    })),
  );

export const requireStableId = (db, serial) => {
  const stableId = accounts.findStableId(db, canonicalSerial(serial));
  if (!stableId) {
    const message = `No stable has the serial ${serial.trim()}.`;
    throw new Refusal(404, 'unknown_stable', message);
  }
  return stableId;
};

export const requireUser = (db, serial, username) => {
  const stableId = requireStableId(db, serial);
  const user = accounts.findUser(db, stableId, canonicalUsername(username));
  if (!user) {
    const message = `Stable ${serial} has no user ${username}.`;
    throw new Refusal(404, 'unknown_user', message);
  }
  return user;
};

export const addStable = (db, typedSerial) => {
  checkLoginFields({serial: typedSerial.trim()});
  const serial = canonicalSerial(typedSerial);
  if (accounts.findStableId(db, serial)) {
    throw new Refusal(409, 'exists', `Stable ${serial} already exists.`);
  }
  const officeKey = newSecret();
  const stableId = accounts.insertStable(db, {
    serial,
    officeKeyHash: hashSecret(officeKey),
    rateKey: newSecret(),
  });
  return {stableId, serial, officeKey};
};

export const replaceOfficeKey = (db, serial) => {
  const officeKey = newSecret();
  const stableId = requireStableId(db, serial);
  accounts.updateOfficeKey(db, stableId, hashSecret(officeKey));
  return officeKey;
};

export const addUser = async (db, {serial, username, role, password}) => {
  checkLoginFields({username: username.trim(), password});
  const user = {
    id: randomUUID(),
    stableId: requireStableId(db, serial),
    username: canonicalUsername(username),
    role,
  };
  if (accounts.findUser(db, user.stableId, user.username)) {
    const message = `Stable ${serial} already has a user ${username}.`;
    throw new Refusal(409, 'exists', message);
  }
  accounts.insertUser(db, {
    ...user,
    passwordHash: await hashPassword(password),
  });
};

export const changePassword = async (db, {serial, username, password}) => {
  checkLoginFields({password});
  const {id} = requireUser(db, serial, username);
  accounts.updatePasswordHash(db, id, await hashPassword(password));
};

export const removeStableUser = (db, serial, username) =>
  accounts.deleteUser(db, requireUser(db, serial, username).id);
