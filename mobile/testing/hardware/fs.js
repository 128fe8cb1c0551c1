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
export const CachesDirectoryPath = createFolder('Caches');

// Like the library, this leaves percent-encoding alone.
const bare = file => file.replace(/^file:\/\//, '');

export const exists = async file => fs.existsSync(bare(file));

export const mkdir = async folder => {
  fs.mkdirSync(bare(folder), {recursive: true});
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

/** Test control: deletes the whole folder, for an `afterAll`. */
export const removePhoneStorage = () =>
  fs.rmSync(container, {recursive: true, force: true});
