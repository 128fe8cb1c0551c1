import pLimit from 'p-limit';
import * as v from 'valibot';

import {hashPassword} from './passwordHash.js';

const userFields = {serial: v.string(), username: v.string()};

// The keychain holds this one item. A login has no hash until it has been made.
const keychainItem = v.object({
  serial: v.optional(v.string()),
  current: v.nullable(v.object(userFields)),
  hasEnded: v.optional(v.boolean()),
  logins: v.array(
    v.looseObject({
      session: v.looseObject({
        ...userFields,
        token: v.string(),
        expiresAt: v.string(),
      }),
    }),
  ),
});

const EMPTY = {current: null, logins: []};

const readItem = async keychain => {
  try {
    const text = await keychain.read();
    return text === null
      ? {...EMPTY, isNewInstall: true}
      : v.parse(keychainItem, JSON.parse(text));
  } catch {
    // As after a restore onto another phone. The next sign-in writes over it.
    return EMPTY;
  }
};

const isFor =
  ({serial, username}) =>
  ({session}) =>
    session.serial === serial && session.username === username;

// By token, so that slow work on one login never touches the user's next.
const isOf =
  ({token}) =>
  ({session}) =>
    session.token === token;

const without = (logins, isUnwanted) =>
  logins.filter(login => !isUnwanted(login));

/**
 * Who is signed in, and each user's session and password hash. Reads and changes
 * take turns and never reject: a failed write calls `onLost`.
 */
export const createSavedLogins = (keychain, {onLost, forgetsUsers}) => {
  const enqueue = pLimit(1);
  const enqueueHashing = pLimit(1);
  const read = () => enqueue(readItem, keychain);

  /** `changesTo` gives the fields to replace, or nothing to leave the item alone. */
  const change = changesTo =>
    enqueue(async () => {
      const item = await readItem(keychain);
      const changes = changesTo(item);
      if (!changes) {
        return;
      }
      try {
        await keychain.write(
          JSON.stringify(v.parse(keychainItem, {...item, ...changes})),
        );
      } catch (cause) {
        // Left as it was, it could resume a user who has signed out.
        await keychain.clear().catch(() => {});
        onLost(cause);
      }
    });

  const update = (session, fields) =>
    change(
      ({logins}) =>
        logins.some(isOf(session)) && {
          logins: logins.map(login =>
            isOf(session)(login) ? {...login, ...fields} : login,
          ),
        },
    );

  return {
    read,
    update,
    find: async user => (await read()).logins.find(isFor(user)),
    findCurrent: async () => {
      const {current, logins} = await read();
      return current && logins.find(isFor(current));
    },

    /** Replaces the user's earlier login, and those of any other stable. */
    saveAsCurrent: login => {
      const {serial, username} = login.session;
      return change(({logins}) => ({
        serial,
        current: {serial, username},
        hasEnded: false,
        logins: [
          ...without(logins, isFor(login.session)).filter(
            ({session}) => session.serial === serial,
          ),
          login,
        ],
      }));
    },
    /** A login that ends at sign-out is never unlocked offline, so it gets no hash to be guessed at. */
    addHash: (session, password) =>
      enqueueHashing(
        async () =>
          forgetsUsers() ||
          update(session, await hashPassword(password, session.token)),
      ),
    whenHashed: () => enqueueHashing(() => {}),

    forgetCurrent: () => change(() => ({current: null})),
    forgetAll: () => change(({logins}) => logins.length > 0 && EMPTY),
    forget: session =>
      change(({logins}) => ({logins: without(logins, isOf(session))})),
    markEnded: session =>
      change(({logins}) => ({
        serial: session.serial,
        current: null,
        hasEnded: true,
        logins: without(logins, isOf(session)),
      })),
  };
};
