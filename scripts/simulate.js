// Usage: npm run simulate -- [histories] [seed]
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {Worker, isMainThread, workerData} from 'node:worker_threads';

import {startStandIn} from '../backend/testing/standIn.js';
import {simulate} from '../mobile/testing/simulation/simulate.js';

// Each batch has a seed of its own, so a run is the same on any number of cores.
const BATCH = 250;

const runBatches = async batches => {
  while (batches.length > 0) {
    const batch = batches.shift();
    await once(
      new Worker(new URL(import.meta.url), {workerData: batch}),
      'exit',
    );
    console.log(`Seed ${batch.seed}: ${batch.numRuns} histories held.`);
  }
};

if (isMainThread) {
  const [count = 10000, firstSeed = 1] = process.argv.slice(2).map(Number);
  const batches = Array.from(
    {length: Math.ceil(count / BATCH)},
    (_, index) => ({
      seed: firstSeed + index,
      numRuns: Math.min(BATCH, count - index * BATCH),
    }),
  );
  await Promise.all(
    Array.from({length: availableParallelism()}, () => runBatches(batches)),
  );
  console.log(`${count} passed, 0 failed`);
} else {
  const relay = await startStandIn();
  await simulate(relay, workerData).finally(relay.close);
}
