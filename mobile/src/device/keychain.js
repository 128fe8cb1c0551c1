import {
  DocumentDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

const KEY = 'logins';
// Without 'none' each read would ask for a fingerprint or a face.
const OPTIONS = {service: 'horse-trainer', accessControl: 'none'};

// The iOS keychain outlives an uninstall and this file does not, so an item
// without it belongs to an earlier install.
const INSTALL_MARK = `${DocumentDirectoryPath}/keychain-in-use`;

/** Null on a new install, and blank if the item has gone, as after a restore. */
export const read = async () =>
  (await exists(INSTALL_MARK))
    ? (await getItem(KEY, OPTIONS))?.value ?? ''
    : null;

export const write = async value => {
  await setItem(KEY, value, OPTIONS);
  await writeFile(INSTALL_MARK, '');
};

// If the keychain refuses this too, the item is disowned instead.
export const clear = () =>
  deleteItem(KEY, OPTIONS).catch(() => unlink(INSTALL_MARK));
