import {readFileSync, statSync} from 'node:fs';
import {getSystemErrorMap} from 'node:util';

import {BYTE_LIMITS, inMegabytes} from '../../contract/limits.js';
import {parseJson} from '../services/refusal.js';

const readWithinLimit = file => {
  if (statSync(file).size > BYTE_LIMITS.snapshot) {
    const megabytes = inMegabytes(BYTE_LIMITS.snapshot);
    throw new Error(`it is over the limit of ${megabytes} MB`);
  }
  return readFileSync(file);
};

export const readSnapshotFile = file => {
  let bytes;
  try {
    bytes = readWithinLimit(file);
  } catch (error) {
    const cause = getSystemErrorMap().get(error.errno)?.[1] ?? error.message;
    throw new Error(`Cannot read the snapshot file ${file}: ${cause}.`);
  }
  return parseJson(bytes, file);
};
