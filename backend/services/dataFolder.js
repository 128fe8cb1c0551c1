import {existsSync, mkdirSync} from 'node:fs';
import {rm, writeFile} from 'node:fs/promises';
import {resolve} from 'node:path';

import {openDatabase} from '../database/connection.js';
import {relayMigrations} from '../database/migrations.js';
import {openStableFiles} from '../database/stableFiles.js';

/** A backup holds this file until it is whole. */
export const UNFINISHED_MARK = 'UNFINISHED-BACKUP.txt';

// About what a small export writes.
const TRIAL_BYTES = 64 * 1024;

const refuseUnfinished = dataDir => {
  if (existsSync(resolve(dataDir, UNFINISHED_MARK))) {
    throw new Error(
      `${dataDir} is a backup that was never finished. Use another, and delete this one.`,
    );
  }
};

const layoutOf = dataDir => ({
  accountsFile: resolve(dataDir, 'relay.sqlite'),
  stablesDir: resolve(dataDir, 'stables'),
  mediaDir: resolve(dataDir, 'media'),
});

export const hasRelayData = dataDir => {
  refuseUnfinished(dataDir);
  return existsSync(layoutOf(dataDir).accountsFile);
};

export const makeDataFolder = dataDir => {
  refuseUnfinished(dataDir);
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

/** Rejects unless the accounts and each folder, which may be a disk of its own, take a write. */
export const tryWriting = async ({db, stablesDir, mediaDir}) => {
  for (const folder of [stablesDir, mediaDir]) {
    const file = resolve(folder, '.trial');
    try {
      await writeFile(file, Buffer.alloc(TRIAL_BYTES), {flush: true});
    } finally {
      await rm(file, {force: true});
    }
  }
  db.rewriteVersion();
};
