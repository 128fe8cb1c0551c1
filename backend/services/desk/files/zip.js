import {crc32, deflateRawSync} from 'node:zlib';

import {Zip} from 'fflate';

const DEFLATE = 8;

/** The same files always give the same bytes. Node compresses, several times as fast as fflate. */
export const zipFiles = files => {
  const pieces = [];
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    pieces.push(piece);
  });
  for (const {name, bytes} of files) {
    const entry = {
      filename: name,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATE,
      // A zip holds local times, so this one is local too.
      mtime: new Date(2000, 0, 1, 12),
    };
    zip.add(entry);
    entry.ondata(null, deflateRawSync(bytes, {level: 1}), true);
  }
  zip.end();
  return Buffer.concat(pieces);
};
