import {randomUUID} from 'node:crypto';

import {LRUCache} from 'lru-cache';

import {BYTE_LIMITS} from '../../../contract/limits.js';

const KEPT_MS = 60 * 60 * 1000;
const MOST_BYTES = 20 * BYTE_LIMITS.sheet;

/**
 * Files between their check and their loading. A stable has one for each list, which
 * the next replaces, so that it cannot crowd out the others'.
 */
export const createPendingUploads = () => {
  const files = new LRUCache({
    ttl: KEPT_MS,
    ttlAutopurge: true,
    updateAgeOnGet: true,
    maxSize: MOST_BYTES,
    sizeCalculation: ({bytes}) => bytes.length + 1,
  });
  const find = (serial, list, id) => {
    const upload = files.get(`${serial} ${list}`);
    return upload?.id === id ? upload : undefined;
  };
  return {
    find,
    keep: (serial, list, file) => {
      const upload = {...file, id: randomUUID()};
      files.set(`${serial} ${list}`, upload);
      return upload;
    },
    drop: (serial, list, id) =>
      find(serial, list, id) && files.delete(`${serial} ${list}`),
  };
};
