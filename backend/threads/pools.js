import {availableParallelism} from 'node:os';
import {crc32} from 'node:zlib';

import Piscina from 'piscina';

import {shareThreads} from './sharing.js';
import {KEPT_DESKS} from '../services/desk/preparing.js';
import {Refusal} from '../services/refusal.js';
import {DESK_JOBS, STABLE_JOBS} from '../services/stableJobs.js';
import {createTurns} from '../services/turns.js';

const HEAVY_BODY_BYTES = 64 * 1024;

// The main thread cannot feed more than this many.
const MOST_THREADS = 8;

// A thread takes a quarter of a second to start, so one stands by while another works.
const LASTING_HEAVY_THREADS = 2;

const startThread = (options, workerData) =>
  new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    workerData,
    recordTiming: false,
    maxThreads: 1,
    ...options,
  });

const unwrap = ({output, refusal, failure}) => {
  if (refusal) {
    const {status, error, message, ...details} = refusal;
    throw new Refusal(status, error, message, details);
  }
  if (failure) {
    throw Object.assign(new Error(), failure);
  }
  return output;
};

/**
 * Runs the stables' jobs in quick and in heavy threads, so that a quick job never
 * waits behind a heavy one. A stable's own jobs take turns, so it cannot fill either.
 */
export const startThreads = folder => {
  const threads = Math.min(MOST_THREADS, Math.max(2, availableParallelism()));
  const quick = Array.from({length: threads}, () =>
    startThread(
      // Each of these would otherwise grow a nursery of 48 MB.
      {minThreads: 1, resourceLimits: {maxYoungGenerationSizeMb: 12}},
      {folder, mostOpen: 256, cacheKilobytes: 128, waitMs: 20},
    ),
  );
  const startHeavy = (length, options) =>
    Array.from({length}, () =>
      startThread(options, {folder, mostOpen: 1, mostDesks: KEPT_DESKS}),
    );
  const lasting = startHeavy(LASTING_HEAVY_THREADS, {minThreads: 1});
  const spare = startHeavy(threads - lasting.length, {
    minThreads: 0,
    idleTimeout: 5000,
  });
  const withHeavyThread = shareThreads({lasting, spare});
  const inTurn = createTurns();

  const runHeavy = task => {
    const {bytes} = task.input;
    const isOwnMemory = bytes?.length > HEAVY_BODY_BYTES;
    const desk = task.job in DESK_JOBS ? task.serial : null;
    return withHeavyThread(desk, thread =>
      thread.run(task, {transferList: isOwnMemory ? [bytes.buffer] : []}),
    );
  };
  const runQuick = async task => {
    // Always the same thread, which keeps the stable's database open.
    const outcome = await quick[crc32(task.serial) % threads].run(task);
    // A command may hold the stable's lock, and only a heavy thread may wait for that.
    return outcome.failure?.code?.startsWith('SQLITE_BUSY')
      ? runHeavy(task)
      : outcome;
  };

  return {
    run: async (serial, job, input, options) => {
      const isHeavy =
        options?.isHeavy || input.bytes?.length > HEAVY_BODY_BYTES;
      // Quick reading goes on while the stable's data is being written.
      const line = `${serial} ${
        isHeavy || STABLE_JOBS[job].writes ? 'slow' : 'reading'
      }`;
      const run = isHeavy ? runHeavy : runQuick;
      return unwrap(await inTurn(line, () => run({serial, job, input})));
    },
    close: () =>
      Promise.all(
        [...quick, ...lasting, ...spare].map(thread => thread.destroy()),
      ),
  };
};
