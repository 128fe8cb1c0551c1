import {readdirSync, rmSync} from 'node:fs';
import {readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';

import {PARTIAL} from './store.js';
import {findCleanMedia} from './stored.js';
import {DAY_MS, UNTAKEN_MEDIA_DAYS} from '../../../contract/limits.js';
import {
  deleteUntakenMedia,
  listMediaFileNames,
  listUncleanMedia,
} from '../../database/media.js';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

/** Removes old uploads that no note took, and old files that a crash left without a row. */
export const sweepMedia = async ({db, mediaDir}) => {
  const before = Date.now() - UNTAKEN_MEDIA_DAYS * DAY_MS;
  const expired = new Set(deleteUntakenMedia(db, before));
  const kept = new Set(listMediaFileNames(db));
  for (const name of await readdir(mediaDir)) {
    const path = join(mediaDir, name);
    const file = !kept.has(name) && (await stat(path).catch(() => null));
    if (file && file.isFile() && (expired.has(name) || file.mtimeMs < before)) {
      await rm(path, {force: true});
    }
  }
};

/**
 * For the serving process alone, since a command would take its uploads for half-written
 * files. Sweeps, and cleans the first release's files. Gives a function that stops it.
 */
export const startMediaUpkeep = (relay, log) => {
  readdirSync(relay.mediaDir)
    .filter(name => name.endsWith(PARTIAL))
    .forEach(name => rmSync(join(relay.mediaDir, name), {force: true}));

  let isStopped = false;
  const report = err => isStopped || log.warn({err}, 'Media upkeep failed.');
  const sweep = () => sweepMedia(relay).catch(report);
  const cleanOldFiles = async () => {
    for (const {stableId, id} of listUncleanMedia(relay.db)) {
      if (!(await findCleanMedia(relay, stableId, id))) {
        log.warn(
          {mediaId: id},
          'A stored file cannot be cleaned, and is withheld.',
        );
      }
      if (isStopped) {
        return;
      }
    }
  };

  sweep();
  cleanOldFiles().catch(report);
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
};
