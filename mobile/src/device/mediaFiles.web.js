import {uploadType} from './mediaFormat';

const objectUrls = new Map();

const openFolder = async () => {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('note-media', {create: true});
};

const openFile = async (name, options) =>
  (await openFolder()).getFileHandle(name, options);

const readFile = async name => (await openFile(name)).getFile();

const releaseObjectUrl = name => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
};

export const removeFile = async name => {
  releaseObjectUrl(name);
  try {
    await (await openFolder()).removeEntry(name);
  } catch (error) {
    if (error.name !== 'NotFoundError') {
      throw error;
    }
  }
};

// A Blob goes away with its last reference.
export const discardSource = async () => {};

export const keepFile = async (source, name) => {
  releaseObjectUrl(name);
  const file = await openFile(name, {create: true});
  await source.stream().pipeTo(await file.createWritable());
  return {name, bytes: source.size};
};

export const listFiles = async () => {
  const names = [];
  for await (const name of (await openFolder()).keys()) {
    names.push(name);
  }
  return names;
};

export const fileUri = async name => {
  const file = await readFile(name);
  if (!objectUrls.has(name)) {
    objectUrls.set(name, URL.createObjectURL(file));
  }
  return objectUrls.get(name);
};

export const uploadPart = async name =>
  new File([await readFile(name)], name, {type: uploadType(name)});
