import {runSessionTask} from './sessionTask.js';
import {getSnapshot} from '../api/snapshot.js';
import {loadStagedPrices} from '../database/snapshotPrices.js';
import {withStagedSnapshot} from '../database/snapshotStage.js';
import {readSyncMeta, updateSyncMeta} from '../database/syncMeta.js';

const lacksPrices = async sql => {
  const {snapshotId, pricesAt} = await readSyncMeta(sql);
  return snapshotId !== null && pricesAt === null;
};

/** Gives an Admin the prices that a Staff import left out. Pending changes stay. */
export const fillPrices = runtime =>
  runSessionTask(runtime, async task => {
    if (task.session.role !== 'admin' || !(await task.read(lacksPrices))) {
      return;
    }
    const {text} = await getSnapshot(task.request);
    await task.write(async sql => {
      // An import that finished meanwhile has brought fresher ones.
      if (await lacksPrices(sql)) {
        await withStagedSnapshot(sql, text, async ({createdAt}) => {
          await loadStagedPrices(sql);
          await updateSyncMeta(sql, {pricesAt: createdAt});
        });
      }
    });
  });
