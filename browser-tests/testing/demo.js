import {rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {runCli, startCli} from '../../backend/testing/cli.js';
import {makeTempFolder} from '../../backend/testing/tempFolder.js';

/** The real `horse-trainer demo`, on the sample stable unless given a snapshot. */
export const startDemo = async ({snapshot, bin} = {}) => {
  const folder = makeTempFolder();
  const data = ['--data', join(folder, 'data')];
  const seed = snapshot ? ['--snapshot', join(folder, 'snapshot.json')] : [];
  if (snapshot) {
    writeFileSync(seed[1], JSON.stringify(snapshot));
  }
  const {url, stop} = await startCli(['demo', ...data, ...seed], {bin});
  const run = (args, input) => runCli([...args, ...data], {bin, input});
  return {
    url,
    run,
    collect: async list => {
      const {stdout} = await run(['collect', 'DEMO1']);
      return JSON.parse(stdout).exports.flatMap(exported => exported[list]);
    },
    stop: async () => {
      await stop();
      rmSync(folder, {recursive: true});
    },
  };
};
