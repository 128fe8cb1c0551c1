// Stands in for react-native-compressor.
import {randomUUID} from 'node:crypto';

import {CachesDirectoryPath} from './fs';
import {videoAt, writeVideo} from './videoFiles';

// The rate is only a target, for a variable-rate encoder.
const OVERSHOOT = 1.25;

export const Video = {
  compress: jest.fn(
    async (uri, {compressionMethod, maxSize = 640, bitrate}) => {
      const video = videoAt(uri);
      if (!video) {
        throw new Error('Failed to read the input video dimensions');
      }
      return writeVideo(`${CachesDirectoryPath}/${randomUUID()}.mp4`, {
        seconds: video.seconds,
        longestSide: Math.min(video.longestSide, maxSize),
        // Otherwise the library chooses, and is held to no size.
        bitRate:
          compressionMethod === 'manual' ? bitrate * OVERSHOOT : video.bitRate,
      });
    },
  ),
};
