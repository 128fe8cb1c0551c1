import fs from 'node:fs';

import {DocumentDirectoryPath} from './fs';

const items = new Map();
let brokenCalls = [];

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

/** Test control: as on a phone that has never had the app. */
export const eraseKeychain = () => {
  items.clear();
  breakKeychain();
  fs.rmSync(`${DocumentDirectoryPath}/keychain-in-use`, {force: true});
};
