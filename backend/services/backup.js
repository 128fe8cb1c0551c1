import {copyFileSync, existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

import {makeDataFolder, openAccounts} from './dataFolder.js';
import {listSerials} from '../database/accounts.js';
import {stampBackup, takeBackupStamp} from '../database/backups.js';
import {forgetUntakenFile, listMediaFileNames} from '../database/media.js';
import {findOfficeKind, storeSettings} from '../database/settings.js';
import {openStableFiles, stableFile} from '../database/stableFiles.js';

/** The desk may have invoiced since, and must not do so again unasked. */
export const holdInvoicing = (db, takenAt) =>
  findOfficeKind(db) === 'desk' && storeSettings(db, {restoredFrom: takenAt});

/** Writes a folder that `--data` can use as it is. */
export const backUpRelay = (relay, targetDir) => {
  if (existsSync(targetDir) && readdirSync(targetDir).length > 0) {
    throw new Error(`${targetDir} is not empty. Name a new folder.`);
  }
  const target = makeDataFolder(targetDir);
  relay.db.copyTo(target.accountsFile);
  const copy = openAccounts(target);
  const copies = openStableFiles({folder: target.stablesDir, mostOpen: 1});
  try {
    const takenAt = new Date().toISOString();
    stampBackup(copy, takenAt);
    for (const serial of listSerials(copy)) {
      relay.stableDb(serial).copyTo(stableFile(target.stablesDir, serial));
      holdInvoicing(copies.get(serial), takenAt);
    }
    // A file is in place, and clean, before its row says so.
    for (const name of listMediaFileNames(copy)) {
      try {
        copyFileSync(join(relay.mediaDir, name), join(target.mediaDir, name));
      } catch (error) {
        // The sweep may have removed it since.
        if (error.code !== 'ENOENT' || !forgetUntakenFile(copy, name)) {
          throw error;
        }
      }
    }
  } finally {
    copy.close();
    copies.close();
  }
};

/** What to tell the operator, if this is the first start on a backup. */
export const takeRestoreNotice = ({db}) => {
  const takenAt = takeBackupStamp(db);
  return (
    takenAt &&
    `This data is a backup of ${takenAt}. Everyone has to sign in again, and phones will then send again what it lacks. Redo what has changed since: remove the users who were removed, set the passwords and office keys that were changed, and add the stables and users that were added. At each desk, load the sheets and make the reversals again; invoicing there waits for an Admin.`
  );
};
