import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';

import {createSavedLogins} from './savedLogins.js';
import {createRelayClient} from '../api/client.js';
import {createDatabase} from '../database/database.js';

/**
 * Everything that the services work on, built from the device's parts. A
 * restart of the app is a new one of these on the same parts.
 * `forgetsUsers()` is true where storage is open to whoever holds the device.
 */
export const createRuntime = ({
  relayUrl,
  connect,
  keychain,
  files,
  foreground,
  isOnline,
  stallMs,
  logFailure = () => {},
  forgetsUsers = () => false,
}) => {
  const account = createStore(() => ({
    session: null,
    hasExpired: false,
    hasLostLogins: false,
    removal: null,
  }));
  return {
    db: createDatabase(connect),
    request: createRelayClient({url: relayUrl, stallMs}),
    logins: createSavedLogins(keychain, {
      forgetsUsers,
      onLost: cause => {
        logFailure('keychain', cause);
        account.setState({hasLostLogins: true});
      },
    }),
    files,
    foreground,
    logFailure,
    isOnline,
    forgetsUsers,
    enqueueRemoval: pLimit(1),
    account,
    transfer: createStore(() => ({running: null, progress: null})),
    noteQueue: {enqueue: pLimit(1), pausedUntil: new Map()},
  };
};

export const sessionOf = runtime => runtime.account.getState().session;
