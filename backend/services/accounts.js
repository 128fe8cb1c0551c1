import {randomUUID} from 'node:crypto';

import {Refusal, refuseProblems} from './refusal.js';
import {hashPassword, hashSecret, newSecret} from './secrets.js';
import {
  ROLES,
  canonicalSerial,
  canonicalUsername,
} from '../../contract/accounts.js';
import {findEntryProblems} from '../../contract/entries.js';
import {problemMessage} from '../../contract/problems.js';
import * as accounts from '../database/accounts.js';

export const checkLoginFields = (values, form = 'login') =>
  refuseProblems(
    findEntryProblems(form, values, Object.keys(values)).map(problem => ({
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
  if (!ROLES.includes(role)) {
    refuseProblems([{field: 'role', message: 'Choose Admin or Staff.'}]);
  }
  const user = {
    id: randomUUID(),
    stableId: requireStableId(db, serial),
    username: canonicalUsername(username),
    role,
    passwordHash: await hashPassword(password, canonicalSerial(serial)),
  };
  db.write(() => {
    if (accounts.findUser(db, user.stableId, user.username)) {
      const message = `Stable ${serial} already has a user ${username}.`;
      const problems = [{field: 'username', message}];
      throw new Refusal(409, 'exists', message, {problems});
    }
    accounts.insertUser(db, user);
  });
};

/** A stable's users, each with the number of `phones` that they are signed in on. */
export const listPeople = (db, stableId) => {
  const users = accounts.listUsers(db, stableId);
  const admins = users.filter(({role}) => role === 'admin');
  return users.map(user => ({
    ...user,
    phones: accounts.countSessions(db, user.id, 'phone', Date.now()),
    isLastAdmin: admins.length === 1 && admins[0] === user,
  }));
};

export const changePassword = async (db, {serial, username, password}) => {
  checkLoginFields({password});
  const {id} = requireUser(db, serial, username);
  const passwordHash = await hashPassword(password, canonicalSerial(serial));
  accounts.updatePasswordHash(db, id, passwordHash);
};

/** On every phone, and at the desk. */
export const signOutEverywhere = (db, serial, username) =>
  accounts.deleteTokensOf(db, requireUser(db, serial, username).id);

// One transaction, so that two Admins cannot remove each other at once.
export const removeStableUser = (db, serial, username) =>
  db.write(() => {
    const {id, stableId} = requireUser(db, serial, username);
    if (listPeople(db, stableId).find(user => user.id === id).isLastAdmin) {
      const message = `${username} is the last Admin, and cannot be removed. Add another Admin first.`;
      throw new Refusal(409, 'last_admin', message);
    }
    accounts.deleteUser(db, id);
  });
