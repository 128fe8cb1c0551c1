import fs from 'node:fs';

import {mp4Bytes} from '../../../backend/testing/mediaBytes';

const AUDIO_BIT_RATE = 256000;
const videos = new Map();

/** Writes a file of the size that such a video has, and gives its address. */
export const writeVideo = (path, video) => {
  const uri = `file://${encodeURI(path)}`;
  fs.writeFileSync(path, mp4Bytes());
  fs.truncateSync(path, ((video.bitRate + AUDIO_BIT_RATE) * video.seconds) / 8);
  videos.set(uri, video);
  return uri;
};

/** The `{seconds, longestSide, bitRate}` that the file was written with. */
export const videoAt = uri => videos.get(uri);
