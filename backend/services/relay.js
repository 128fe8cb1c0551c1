import {makeDataFolder, openAccounts} from './dataFolder.js';
import {openMediaStore} from './media/store.js';
import {startOutbox} from './notes/outbox.js';
import {STABLE_JOBS} from './stableJobs.js';
import {openStableFiles} from '../database/stableFiles.js';

export const DEFAULT_DAILY_MAIL_CAP = 2000;

/**
 * What the routes and commands work on. Without `mail`, notes are refused.
 * `run` does one of STABLE_JOBS, in this thread unless given `startThreads`.
 */
export const openRelay = ({
  dataDir,
  inMemory = false,
  mail,
  mediaQuota,
  startThreads,
}) => {
  const folders = makeDataFolder(dataDir);
  const db = openAccounts(folders, {inMemory});
  const stables = openStableFiles({folder: !inMemory && folders.stablesDir});
  const threads = startThreads?.(folders.stablesDir);
  const relay = {
    mediaDir: folders.mediaDir,
    media: openMediaStore(mediaQuota),
    db,
    stableDb: stables.get,
    run:
      threads?.run ??
      (async (serial, job, input) =>
        STABLE_JOBS[job].run(stables.get(serial), input)),
    mail: mail && {...mail, dailyCap: mail.dailyCap ?? DEFAULT_DAILY_MAIL_CAP},
    close: async () => {
      relay.media.cleaner.stop();
      if (relay.outbox) {
        await relay.outbox.close();
      }
      db.close();
      stables.close();
      return threads?.close();
    },
  };
  relay.outbox = mail && startOutbox(relay, mail);
  return relay;
};
