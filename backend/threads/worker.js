import Piscina from 'piscina';

import {openStableFiles} from '../database/stableFiles.js';
import {Refusal} from '../services/refusal.js';
import {STABLE_JOBS} from '../services/stableJobs.js';

const stables = openStableFiles(Piscina.workerData);

// An error loses its class and details on the way between threads.
export default async ({serial, job, input}) => {
  try {
    return {output: await STABLE_JOBS[job].run(stables.get(serial), input)};
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: {status: error.status, ...error.body}};
    }
    return {
      failure: {code: error.code, message: error.message, stack: error.stack},
    };
  }
};
