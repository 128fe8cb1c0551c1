import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import {uploadType} from './mediaFormat';

// iOS moves this folder at each update, so callers keep names and never paths.
const FOLDER = `${DocumentDirectoryPath}/note-media`;

const keptPath = name => `${FOLDER}/${name}`;

// The library strips "file://" but leaves the percent-encoding.
const sourcePath = source =>
  source.startsWith('file://')
    ? decodeURIComponent(source.slice('file://'.length))
    : source;

const unlinkIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

export const removeFile = name => unlinkIfPresent(keptPath(name));

export const discardSource = source => unlinkIfPresent(sourcePath(source));

/** A source is always the app's own temporary copy, never the library's original. */
export const keepFile = async (source, name) => {
  await mkdir(FOLDER);
  // iOS refuses to move onto an existing file.
  await removeFile(name);
  await moveFile(sourcePath(source), keptPath(name));
  const {size} = await stat(keptPath(name));
  return {name, bytes: size};
};

export const listFiles = async () =>
  (await exists(FOLDER)) ? readdir(FOLDER) : [];

export const fileUri = async name => {
  if (!(await exists(keptPath(name)))) {
    throw new Error(`Media file ${name} is missing`);
  }
  return `file://${encodeURI(FOLDER)}/${encodeURIComponent(name)}`;
};

export const uploadPart = async name => ({
  uri: await fileUri(name),
  name,
  type: uploadType(name),
});
