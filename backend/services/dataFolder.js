import {existsSync, mkdirSync} from 'node:fs';
import {resolve} from 'node:path';

import {openDatabase} from '../database/connection.js';
import {relayMigrations} from '../database/migrations.js';
import {openStableFiles} from '../database/stableFiles.js';

const layoutOf = dataDir => ({
  accountsFile: resolve(dataDir, 'relay.sqlite'),
  stablesDir: resolve(dataDir, 'stables'),
  mediaDir: resolve(dataDir, 'media'),
});

export const hasRelayData = dataDir =>
  existsSync(layoutOf(dataDir).accountsFile);

export const makeDataFolder = dataDir => {
  const layout = layoutOf(dataDir);
  for (const folder of [layout.stablesDir, layout.mediaDir]) {
    mkdirSync(folder, {recursive: true, mode: 0o700});
  }
  return layout;
};

export const openAccounts = ({accountsFile, stablesDir}, {inMemory} = {}) =>
  openDatabase(
    inMemory ? ':memory:' : accountsFile,
    relayMigrations(stablesDir),
  );

/** The stored data, without what a running relay adds to it. `db` has the accounts. */
export const openData = (dataDir, {inMemory = false} = {}) => {
  const folders = makeDataFolder(dataDir);
  const db = openAccounts(folders, {inMemory});
  const stables = openStableFiles({folder: !inMemory && folders.stablesDir});
  return {
    ...folders,
    db,
    stableDb: stables.get,
    close: () => {
      db.close();
      stables.close();
    },
  };
};
