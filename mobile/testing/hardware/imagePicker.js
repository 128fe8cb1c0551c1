// Stands in for react-native-image-picker.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {CachesDirectoryPath} from './fs';
import {writeVideo} from './videoFiles';

// Typical of the systems' cameras, which the library only asks for a quality.
const QUALITIES = {
  high: {longestSide: 1920, bitRate: 17000000},
  medium: {longestSide: 480, bitRate: 700000},
  low: {longestSide: 176, bitRate: 192000},
};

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

const film = (wanted, {videoQuality = 'high', durationLimit}) => {
  // Android's camera intent knows only high and low, and is given no size limit.
  const quality =
    Platform.OS === 'android' && videoQuality !== 'high' ? 'low' : videoQuality;
  const seconds = Math.min(wanted, durationLimit || Infinity);
  const file = `${CachesDirectoryPath}/${randomUUID()}.mp4`;
  const uri = writeVideo(file, {...QUALITIES[quality], seconds});
  return {uri, duration: seconds, fileSize: fs.statSync(file).size};
};

const answer = async options => {
  const response = nextResponse ?? {didCancel: true};
  nextResponse = null;
  if (response.filmSeconds) {
    return {assets: [film(response.filmSeconds, options)]};
  }
  return response.assets
    ? {assets: response.assets.map(copyToCache)}
    : response;
};

export const launchCamera = jest.fn(answer);
export const launchImageLibrary = jest.fn(answer);

/**
 * Test control: the library's response to the next launch, which is otherwise
 * cancelled. An asset's `uri` names a real file; a video has a `duration`.
 * With `{filmSeconds}` the user films for that long, at the quality asked for.
 */
export const setNextPick = response => {
  nextResponse = response;
};
