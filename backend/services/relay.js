import {openData} from './dataFolder.js';
import {openMediaStore} from './media/store.js';
import {startOutbox} from './notes/outbox.js';
import {STABLE_JOBS} from './stableJobs.js';
import {DEFAULT_DAILY_MAIL_CAP} from '../../contract/limits.js';

/**
 * What the routes work on. Without `mail`, notes are refused.
 * `run` does one of STABLE_JOBS, in this thread unless given `startThreads`.
 */
export const openRelay = ({
  dataDir,
  inMemory,
  mail,
  mediaQuota,
  startThreads,
}) => {
  const data = openData(dataDir, {inMemory});
  const threads = startThreads?.(data.stablesDir);
  const relay = {
    ...data,
    media: openMediaStore(mediaQuota),
    run:
      threads?.run ??
      (async (serial, job, input) =>
        STABLE_JOBS[job].run(data.stableDb(serial), input)),
    mail: mail && {...mail, dailyCap: mail.dailyCap ?? DEFAULT_DAILY_MAIL_CAP},
    close: async () => {
      relay.media.cleaner.stop();
      if (relay.outbox) {
        await relay.outbox.close();
      }
      data.close();
      return threads?.close();
    },
  };
  relay.outbox = mail && startOutbox(relay, mail);
  return relay;
};
