import fs from 'node:fs';
import {dirname, join, resolve} from 'node:path';

import {UNFINISHED_MARK, makeDataFolder, openAccounts} from './dataFolder.js';
import {listSerials} from '../database/accounts.js';
import {stampBackup, takeBackupStamp} from '../database/backups.js';
import {forgetUntakenFile, listMediaFileNames} from '../database/media.js';
import {findOfficeKind, storeSettings} from '../database/settings.js';
import {openStableFiles, stableFile} from '../database/stableFiles.js';

/** The desk may have invoiced since, and must not do so again unasked. */
export const holdInvoicing = (db, takenAt) =>
  findOfficeKind(db) === 'desk' && storeSettings(db, {restoredFrom: takenAt});

const flush = path => {
  const file = fs.openSync(path, 'r+');
  fs.fsyncSync(file);
  fs.closeSync(file);
};

/** Gives the paths of the files that are missing. */
const copyMedia = (relay, copy, mediaDir) => {
  const missing = [];
  // A file is in place, and clean, before its row says so.
  for (const name of listMediaFileNames(copy)) {
    const [from, to] = [relay.mediaDir, mediaDir].map(dir => join(dir, name));
    try {
      fs.copyFileSync(from, to, fs.constants.COPYFILE_FICLONE);
      flush(to);
    } catch (error) {
      if (fs.existsSync(from)) {
        throw error;
      }
      // The sweep may have removed it since.
      if (!forgetUntakenFile(copy, name)) {
        missing.push(from);
      }
    }
  }
  return missing;
};

const copyRelay = (relay, target) => {
  relay.db.copyTo(target.accountsFile);
  const copy = openAccounts(target);
  const copies = openStableFiles({folder: target.stablesDir, mostOpen: 1});
  try {
    const takenAt = new Date().toISOString();
    stampBackup(copy, takenAt);
    for (const serial of listSerials(copy)) {
      const file = stableFile(target.stablesDir, serial);
      relay.stableDb(serial).copyTo(file);
      holdInvoicing(copies.get(serial), takenAt);
    }
    return {missing: copyMedia(relay, copy, target.mediaDir)};
  } finally {
    copy.close();
    copies.close();
  }
};

/**
 * Writes a folder that `--data` can use as it is, and gives the media files that are
 * `missing` from it. Until it is whole, its name and a file in it say that it is not.
 */
export const backUpRelay = (relay, typedDir) => {
  const targetDir = resolve(typedDir);
  // One that exists may be a disk's mount point, which cannot be renamed.
  const isInPlace = fs.existsSync(targetDir);
  if (isInPlace && fs.readdirSync(targetDir).length > 0) {
    throw new Error(`${typedDir} is not empty. Name a new folder.`);
  }
  fs.mkdirSync(dirname(targetDir), {recursive: true});
  const workDir = isInPlace
    ? targetDir
    : fs.mkdtempSync(`${targetDir}.unfinished-`);
  const mark = join(workDir, UNFINISHED_MARK);
  const remove = path => fs.rmSync(path, {recursive: true, force: true});

  let outcome;
  try {
    const target = makeDataFolder(workDir);
    fs.writeFileSync(mark, 'This backup is not whole. Do not restore it.\n', {
      flush: true,
    });
    outcome = copyRelay(relay, target);
  } catch (error) {
    // It may be what filled the disk. The mark goes last.
    fs.readdirSync(workDir)
      .filter(name => name !== UNFINISHED_MARK)
      .forEach(name => remove(join(workDir, name)));
    remove(isInPlace ? mark : workDir);
    throw new Error(`No backup was made: ${error.message}`);
  }
  remove(mark);
  if (!isInPlace) {
    fs.renameSync(workDir, targetDir);
  }
  return outcome;
};

/** What to tell the operator, if this is the first start on a backup. */
export const takeRestoreNotice = ({db}) => {
  const takenAt = takeBackupStamp(db);
  return (
    takenAt &&
    `This data is a backup of ${takenAt}. Everyone has to sign in again, and phones will then send again what it lacks. Redo what has changed since: remove the users who were removed, set the passwords and office keys that were changed, and add the stables and users that were added. At each desk, load the sheets and make the reversals again; invoicing there waits for an Admin.`
  );
};
