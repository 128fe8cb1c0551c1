// Stands in for react-native-image-picker.
import fs from 'node:fs';
import path from 'node:path';

import {CachesDirectoryPath} from './fs';

let nextResponse = null;

// The library hands over a copy in the cache and leaves the original alone.
const copyToCache = asset => {
  if (!asset.uri) {
    return asset;
  }
  const original = decodeURIComponent(asset.uri.replace(/^file:\/\//, ''));
  const fileName = path.basename(original);
  const folder = fs.mkdtempSync(path.join(CachesDirectoryPath, 'picked-'));
  const copy = path.join(folder, fileName);
  fs.copyFileSync(original, copy);
  return {
    fileName,
    fileSize: fs.statSync(copy).size,
    ...asset,
    uri: `file://${encodeURI(copy)}`,
  };
};

const answer = async () => {
  const response = nextResponse ?? {didCancel: true};
  nextResponse = null;
  return response.assets
    ? {assets: response.assets.map(copyToCache)}
    : response;
};

export const launchCamera = jest.fn(answer);
export const launchImageLibrary = jest.fn(answer);

/**
 * Test control: the library's response to the next launch, which is otherwise
 * cancelled. An asset's `uri` names a real file; a video has a `duration`.
 */
export const setNextPick = response => {
  nextResponse = response;
};
