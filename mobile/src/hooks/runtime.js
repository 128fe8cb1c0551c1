import {focusManager, onlineManager} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {logFailure} from './failureLog';
import {RELAY_URL} from '../config';
import * as foreground from '../device/foreground';
import * as keychain from '../device/keychain';
import * as files from '../device/mediaFiles';
import {watchConnection} from '../device/network';
import {connect} from '../device/sqlite';
import {forgetsUsers} from '../device/storagePolicy';
import {createRuntime} from '../services/runtime';

const keepWatching = () => {};

/** The services' runtime, on this device's real parts. */
export const startRuntime = () => {
  onlineManager.setEventListener(watchConnection);
  // It stops watching when its last subscriber leaves, as at sign-out.
  onlineManager.subscribe(keepWatching);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return createRuntime({
    relayUrl: RELAY_URL,
    connect,
    keychain,
    files,
    foreground,
    logFailure,
    forgetsUsers,
    isOnline: () => onlineManager.isOnline(),
  });
};

export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useSession = () =>
  useStore(useRuntime().account, account => account.session);

export const useSeesPrices = () => useSession()?.role === 'admin';
