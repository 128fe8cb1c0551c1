// Stands in for @dr.pogodin/react-native-fs, on real files in a fresh folder.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const container = fs.mkdtempSync(path.join(os.tmpdir(), 'horse-trainer-'));

const createFolder = name => {
  const folder = path.join(container, name);
  fs.mkdirSync(folder);
  return folder;
};

export const DocumentDirectoryPath = createFolder('Documents');
export const LibraryDirectoryPath = createFolder('Library');
export const CachesDirectoryPath = createFolder('Library/Caches');

const foldersOutOfBackups = new Set([CachesDirectoryPath]);

// Like the library, this leaves percent-encoding alone.
const bare = file => file.replace(/^file:\/\//, '');

export const exists = async file => fs.existsSync(bare(file));

export const mkdir = async (folder, {NSURLIsExcludedFromBackupKey} = {}) => {
  fs.mkdirSync(bare(folder), {recursive: true});
  if (NSURLIsExcludedFromBackupKey) {
    foldersOutOfBackups.add(bare(folder));
  }
};

export const moveFile = async (from, into) => {
  // iOS refuses this; Android overwrites.
  if (fs.existsSync(bare(into))) {
    throw new Error(`An item named ${into} already exists`);
  }
  fs.renameSync(bare(from), bare(into));
};

export const writeFile = async (file, text) =>
  fs.writeFileSync(bare(file), text);

export const readFile = async file => fs.readFileSync(bare(file), 'utf8');

export const readdir = async folder => fs.readdirSync(bare(folder));

export const stat = async file => {
  const stats = fs.statSync(bare(file));
  return {
    path: file,
    size: stats.size,
    ctime: stats.ctime,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
};

export const unlink = async file => fs.rmSync(bare(file), {recursive: true});

/** Test control: the names of the files that iOS would copy to iCloud. */
export const backedUpFiles = () =>
  fs
    .readdirSync(container, {recursive: true})
    .map(name => path.join(container, name))
    .filter(file => fs.statSync(file).isFile())
    .filter(
      file =>
        ![...foldersOutOfBackups].some(folder => file.startsWith(`${folder}/`)),
    )
    .map(file => path.basename(file));

/** Test control: deletes the whole folder, for an `afterAll`. */
export const removePhoneStorage = () =>
  fs.rmSync(container, {recursive: true, force: true});
