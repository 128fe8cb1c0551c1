import Piscina from 'piscina';

import {openStableFiles} from '../database/stableFiles.js';
import {Refusal} from '../services/refusal.js';
import {DESK_JOBS, STABLE_JOBS} from '../services/stableJobs.js';

const {mostDesks, ...options} = Piscina.workerData;
const stables = openStableFiles(options);

// What a desk has worked out is kept with its connection, which others' imports and publishes must not close.
const desks = mostDesks
  ? openStableFiles({...options, mostOpen: mostDesks})
  : stables;

// An error loses its class and details on the way between threads.
export default async ({serial, job, input}) => {
  try {
    const db = (job in DESK_JOBS ? desks : stables).get(serial);
    return {output: await STABLE_JOBS[job].run(db, input)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: {status: error.status, ...error.body}};
    }
    return {
      failure: {code: error.code, message: error.message, stack: error.stack},
    };
  }
};
