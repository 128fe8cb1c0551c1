import {execFile} from 'node:child_process';
import {stat} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';

import FOLDER from './folder.cjs';
import {PHOTO_LIMITS} from '../../../contract/limits.js';
import {Refusal} from '../refusal.js';
import {sharePlaces} from '../turns.js';

const MOST_PROCESSES = 3;
const LONGEST_CLEANING_MS = 60 * 1000;
const HEAP_MEGABYTES = 256;

const FAULTS = {
  notMedia: 'The file is not a photo, a video or a recording.',
  pixels: `A photo can have at most ${PHOTO_LIMITS.megapixels} megapixels.`,
  unreadable:
    'The file is damaged, or of a kind from which the relay cannot remove the location. Use a JPEG, PNG, MP4, MOV, M4A or WebM file.',
};

/** Of each type that cleaning gives. */
export const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/gif': 'gif',
  'video/mp4': 'mp4',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};

const runProcess = async (source, target, signal) => {
  try {
    const {stdout} = await promisify(execFile)(
      process.execPath,
      [
        `--max-old-space-size=${HEAP_MEGABYTES}`,
        join(FOLDER, 'cleanerProcess.js'),
        source,
        target,
      ],
      {signal, timeout: LONGEST_CLEANING_MS},
    );
    return JSON.parse(stdout.split('\n').at(-1));
  } catch (error) {
    // The file took too long, used up the heap or crashed a decoder.
    if (error.killed || ['SIGABRT', 'SIGSEGV'].includes(error.signal)) {
      return {fault: 'unreadable'};
    }
    throw error;
  }
};

/**
 * Writes copies without a location. Each is made by a process of its own, so that no
 * file can stall or crash the relay. A stable's files take turns, so it cannot fill them.
 */
export const startCleaner = () => {
  const inTurn = sharePlaces(MOST_PROCESSES);
  const stopping = new AbortController();

  return {
    /** Gives the copy's `{mimeType, bytes}`, or throws a Refusal. */
    clean: async (stableId, source, target) => {
      const {mimeType, fault, storageError} = await inTurn(stableId, () =>
        runProcess(source, target, stopping.signal),
      );
      if (storageError) {
        throw Object.assign(new Error(), storageError);
      }
      if (fault) {
        throw new Refusal(415, 'unsupported_media', FAULTS[fault]);
      }
      return {mimeType, bytes: (await stat(target)).size};
    },
    stop: () => stopping.abort(),
  };
};
