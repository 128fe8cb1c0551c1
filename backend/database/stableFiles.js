import {statSync} from 'node:fs';
import {join} from 'node:path';

import {LRUCache} from 'lru-cache';

import {openDatabase} from './connection.js';
import {STABLE_MIGRATIONS} from './stableMigrations.js';

/** A serial is only letters and digits, so it is a safe file name. */
export const stableFile = (folder, serial) => join(folder, `${serial}.sqlite`);

/**
 * Gives each stable's database, and keeps the `mostOpen` latest ones open.
 * Without a `folder` they are in memory, and all stay.
 */
export const openStableFiles = ({folder, mostOpen = 16, ...options}) => {
  const open = folder
    ? new LRUCache({max: mostOpen, dispose: db => db.close()})
    : new Map();
  return {
    get: serial => {
      if (!open.has(serial)) {
        const file = folder ? stableFile(folder, serial) : ':memory:';
        open.set(serial, openDatabase(file, STABLE_MIGRATIONS, options));
      }
      return open.get(serial);
    },
    close: () => open.forEach(db => db.close()),
  };
};

const writtenAt = (folder, serial) =>
  Math.max(
    ...['', '-wal'].map(
      ending =>
        statSync(stableFile(folder, serial) + ending, {throwIfNoEntry: false})
          ?.mtimeMs ?? 0,
    ),
  );

/** Those of the `serials` that have a database, the last written first. */
export const byLastWritten = (folder, serials) =>
  serials
    .map(serial => ({serial, time: writtenAt(folder, serial)}))
    .filter(({time}) => time > 0)
    .sort((a, b) => b.time - a.time)
    .map(({serial}) => serial);
