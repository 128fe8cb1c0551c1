import {copyFileSync, existsSync, mkdirSync, readdirSync} from 'node:fs';
import {join, resolve} from 'node:path';

import nodemailer from 'nodemailer';

import {openDatabase} from '../database/connection.js';
import {listMediaFileNames} from '../database/mail.js';

const DATABASE_FILE = 'relay.sqlite';
const MEDIA_FOLDER = 'media';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
export const DEFAULT_DAILY_MAIL_CAP = 2000;

export const hasRelayData = dataDir => existsSync(join(dataDir, DATABASE_FILE));

const makeDataFolder = dataDir => {
  const mediaDir = resolve(dataDir, MEDIA_FOLDER);
  mkdirSync(mediaDir, {recursive: true, mode: 0o700});
  return mediaDir;
};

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

/** What the routes and commands work on. Without `mail`, notes are refused. */
export const openRelay = ({dataDir, inMemory = false, mail}) => {
  const mediaDir = makeDataFolder(dataDir);
  const relay = {
    mediaDir,
    db: openDatabase(inMemory ? ':memory:' : join(dataDir, DATABASE_FILE)),
    mail: mail && openMail(mail),
    close: () => {
      relay.mail?.transport.close();
      relay.db.close();
    },
  };
  return relay;
};

/** Writes a folder that `--data` can use as it is. */
export const backUpRelay = ({db, mediaDir}, targetDir) => {
  if (existsSync(targetDir) && readdirSync(targetDir).length > 0) {
    throw new Error(`${targetDir} is not empty. Name a new folder.`);
  }
  const targetMediaDir = makeDataFolder(targetDir);
  db.copyTo(join(targetDir, DATABASE_FILE));
  // Files never change and precede their rows, so all that the copy names exist.
  for (const fileName of listMediaFileNames(db)) {
    copyFileSync(join(mediaDir, fileName), join(targetMediaDir, fileName));
  }
};
