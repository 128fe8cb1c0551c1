import nodemailer from 'nodemailer';

import {makeDataFolder, openAccounts} from './dataFolder.js';
import {STABLE_JOBS} from './stableJobs.js';
import {openStableFiles} from '../database/stableFiles.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
export const DEFAULT_DAILY_MAIL_CAP = 2000;

// Without this, anyone on the way could hide STARTTLS and read the password.
const needsTls = smtpUrl => {
  const {password, hostname} = new URL(smtpUrl);
  return password !== '' && !LOOPBACK_HOSTS.includes(hostname);
};

const openMail = ({smtpUrl, dailyCap = DEFAULT_DAILY_MAIL_CAP, ...sender}) => ({
  ...sender,
  dailyCap,
  transport: nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    requireTLS: needsTls(smtpUrl),
    // The pool would otherwise resend a message whose answer it never got.
    maxRequeues: 0,
    connectionTimeout: 20000,
    socketTimeout: 120000,
  }),
});

/**
 * What the routes and commands work on. Without `mail`, notes are refused.
 * `run` does one of STABLE_JOBS, in this thread unless given `startThreads`.
 */
export const openRelay = ({dataDir, inMemory = false, mail, startThreads}) => {
  const folders = makeDataFolder(dataDir);
  const db = openAccounts(folders, {inMemory});
  const stables = openStableFiles({folder: !inMemory && folders.stablesDir});
  const threads = startThreads?.(folders.stablesDir);
  const relay = {
    mediaDir: folders.mediaDir,
    db,
    stableDb: stables.get,
    run:
      threads?.run ??
      (async (serial, job, input) =>
        STABLE_JOBS[job].run(stables.get(serial), input)),
    mail: mail && openMail(mail),
    close: () => {
      relay.mail?.transport.close();
      db.close();
      stables.close();
      return threads?.close();
    },
  };
  return relay;
};
