import * as keychain from '../src/device/keychain';

// Each check gives a key of `browser.obstacle` in the locale, or null.

const TRIAL_FILE = 'room';
const LEAST_ROOM_BYTES = 1024 * 1024;

/** Looks without opening the copy, which another tab may have. */
export const findBrowserObstacle = async () => {
  if (!window.isSecureContext) {
    return 'insecure';
  }
  const needs = [
    navigator.locks,
    navigator.storage?.getDirectory,
    window.WebAssembly,
  ];
  if (!needs.every(Boolean)) {
    return 'unsupported';
  }
  try {
    localStorage.key(0);
    await navigator.storage.getDirectory();
    return null;
  } catch (error) {
    return error.name === 'QuotaExceededError' ? 'full' : 'blocked';
  }
};

// Chromium's estimate of the room left is made up, so this writes a file.
const isFull = async () => {
  const folder = await navigator.storage.getDirectory();
  try {
    const file = await folder.getFileHandle(TRIAL_FILE, {create: true});
    await new Blob([new Uint8Array(LEAST_ROOM_BYTES)])
      .stream()
      .pipeTo(await file.createWritable());
    return false;
  } catch (error) {
    return error.name === 'QuotaExceededError';
  } finally {
    await folder.removeEntry(TRIAL_FILE).catch(() => {});
  }
};

/** The logins are in SQLite too, so reading them tries all that the copy needs. */
export const findDatabaseObstacle = async () => {
  try {
    // After a first use there may be changes, which a full device can still export.
    const isFirstUse = (await keychain.read()) === null;
    return isFirstUse && (await isFull()) ? 'full' : null;
  } catch ({message}) {
    if (message.includes('Missing required OPFS APIs')) {
      return 'unsupported';
    }
    return (await isFull()) ? 'full' : 'unopened';
  }
};
