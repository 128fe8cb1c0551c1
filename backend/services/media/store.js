import {rm} from 'node:fs/promises';
import {join} from 'node:path';

import {startCleaner} from './cleaner.js';
import {BYTE_LIMITS} from '../../../contract/limits.js';
import {newSecret} from '../secrets.js';

export const PARTIAL = '.partial';

/** What a running relay knows of its media beyond the database. */
export const openMediaStore = (quotaBytes = BYTE_LIMITS.stableMedia) => ({
  quotaBytes,
  cleaner: startCleaner(),
  /** By stable: the bytes of uploads that are not stored yet. */
  arriving: new Map(),
  /** By id: the cleaning of a first-release file, while under way or if it failed. */
  lateCleanings: new Map(),
});

/** Lends `work` a path in the media folder, and removes what it leaves there. */
export const withPartialFile = async ({mediaDir}, work) => {
  const path = join(mediaDir, newSecret() + PARTIAL);
  try {
    return await work(path);
  } finally {
    await rm(path, {force: true});
  }
};
