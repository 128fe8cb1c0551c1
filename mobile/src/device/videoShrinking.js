import {stat} from '@dr.pogodin/react-native-fs';
import {Video} from 'react-native-compressor';

import {stayAwake} from './foreground';
import {discardSource} from './mediaFiles';

// 720p H.264. A minute is about 32 MB, which leaves an encoder room to overshoot.
const FORMAT = {compressionMethod: 'manual', maxSize: 1280, bitrate: 4000000};

/** Encodes a picked video anew, smaller. Its source goes, whatever the outcome. */
export const shrinkVideo = async video => {
  const allowSleep = stayAwake();
  try {
    const source = await Video.compress(video.source, FORMAT);
    const {size} = await stat(source);
    return {...video, source, extension: 'mp4', bytes: size};
  } finally {
    allowSleep();
    await discardSource(video.source);
  }
};
