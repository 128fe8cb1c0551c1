import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

import {LRUCache} from 'lru-cache';

import {Refusal} from './refusal.js';
import {pickFields} from '../../contract/fields.js';
import {SNAPSHOT_LISTS} from '../../contract/snapshot.js';
import {lastSequence} from '../database/exports.js';
import {findPublish, listBytes} from '../database/records.js';

const CACHE_BYTES = 128 * 1024 * 1024;

// Each export outdates the answer, so speed counts for more than the last bytes.
const GZIP_OPTIONS = {level: 3, chunkSize: 256 * 1024};

/** Names the version of the snapshot that a role would get now. */
export const describeSnapshot = (db, {stableId, role}) => {
  const publish = findPublish(db, stableId);
  if (!publish) {
    const message = 'The office has not published any data yet.';
    throw new Refusal(404, 'not_published', message);
  }
  const version = [publish.publishId, lastSequence(db, stableId), role];
  return {...publish, etag: `W/"${version.join('.')}"`};
};

export const buildSnapshot = (db, {stableId, role}) =>
  db.read(() => {
    const head = pickFields(findPublish(db, stableId), [
      'snapshotId',
      'createdAt',
      'horseBirthday',
    ]);
    return Buffer.concat([
      Buffer.from(JSON.stringify(head).slice(0, -1)),
      ...Object.keys(SNAPSHOT_LISTS).flatMap(list => [
        Buffer.from(`,"${list}":[`),
        listBytes(db, stableId, list, role),
        Buffer.from(']'),
      ]),
      Buffer.from('}'),
    ]);
  });

/** Gives the gzipped snapshot, building each version once however many ask. */
export const createSnapshotCache = db => {
  const cache = new LRUCache({maxSize: CACHE_BYTES});

  return reader =>
    db.read(() => {
      const described = describeSnapshot(db, reader);
      const key = `${reader.stableId} ${reader.role}`;
      const cached = cache.get(key);
      if (cached?.etag === described.etag) {
        return cached;
      }
      const plain = buildSnapshot(db, reader);
      const gzipped = promisify(gzip)(plain, GZIP_OPTIONS);
      const entry = {...described, gzipped};
      // The compressed size is not known yet; a quarter is a fair estimate.
      cache.set(key, entry, {size: Math.ceil(plain.length / 4)});
      return entry;
    });
};
