import {buffer} from 'node:stream/consumers';
import {crc32, createDeflateRaw} from 'node:zlib';

import {Zip} from 'fflate';

const DEFLATE = 8;
const COMPRESSION = {level: 1, chunkSize: 256 * 1024};

/** Node compresses several times as fast as fflate, and in another thread while the next piece is made. */
export const packFile = async (filename, pieces) => {
  const entry = {filename, size: 0, crc: 0};
  const deflate = createDeflateRaw(COMPRESSION);
  const feed = async () => {
    let written;
    for (const piece of pieces) {
      await written;
      written = new Promise(done => deflate.write(piece, done));
      entry.size += piece.length;
      entry.crc = crc32(piece, entry.crc);
    }
    deflate.end();
  };
  const [packed] = await Promise.all([buffer(deflate), feed()]);
  return {...entry, packed};
};

/** One at a time, since logins need the same threads. */
export const packFiles = async files => {
  const entries = [];
  for (const {name, bytes} of files) {
    entries.push(await packFile(name, [bytes]));
  }
  return entries;
};

/** The same files always give the same bytes. */
export const zipPacked = entries => {
  const pieces = [];
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    pieces.push(piece);
  });
  for (const {packed, ...details} of entries) {
    const entry = {
      ...details,
      compression: DEFLATE,
      // A zip holds local times, so this one is local too.
      mtime: new Date(2000, 0, 1, 12),
    };
    zip.add(entry);
    entry.ondata(null, packed, true);
  }
  zip.end();
  return Buffer.concat(pieces);
};
