import fs from 'node:fs';
import path from 'node:path';

import {DocumentDirectoryPath} from './fs';

const items = new Map();
let brokenCalls = [];
let locklessAndroidApi = null;

const CRYPTO_MANAGER = path.join(
  __dirname,
  '../../../node_modules/react-native-sensitive-info',
  'android/src/main/java/com/sensitiveinfo/internal/crypto/CryptoManager.kt',
);

// Read from the installed library, so that this follows its patch.
const keysNeedUnlockingFrom = () => {
  const [, level] =
    /SDK_INT >= (\S+)\) \{\s+try \{\s+builder.setUnlockedDeviceRequired/.exec(
      fs.readFileSync(CRYPTO_MANAGER, 'utf8'),
    );
  return level === 'Build.VERSION_CODES.P' ? 28 : Number(level);
};

// Android 12 to 14 cannot make such a key on a phone that has no screen lock.
const cannotMakeKey = api =>
  api >= 31 && api <= 34 && api >= keysNeedUnlockingFrom();

const failIfBroken = call => {
  if (brokenCalls.includes(call)) {
    throw new Error(`The keychain refused ${call}`);
  }
};

export const getItem = async key => {
  failIfBroken('getItem');
  return items.has(key) ? {key, value: items.get(key)} : null;
};

export const setItem = async (key, value, {accessControl}) => {
  failIfBroken('setItem');
  if (accessControl !== 'none') {
    throw new Error('The phone would ask for a fingerprint here');
  }
  if (cannotMakeKey(locklessAndroidApi)) {
    throw new Error('Keystore operation failed');
  }
  items.set(key, value);
};

export const deleteItem = async key => {
  failIfBroken('deleteItem');
  return items.delete(key);
};

/** Test control: the named calls throw, and the others work again. */
export const breakKeychain = (...calls) => {
  brokenCalls = calls;
};

/** Test control: an Android phone of this API level, with no screen lock. */
export const removeScreenLock = api => {
  locklessAndroidApi = api;
};

/** Test control: as on a phone that has never had the app. */
export const eraseKeychain = () => {
  items.clear();
  breakKeychain();
  locklessAndroidApi = null;
  fs.rmSync(`${DocumentDirectoryPath}/keychain-in-use`, {force: true});
};
