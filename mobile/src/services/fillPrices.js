import {runSessionTask} from './sessionTask.js';
import {getSnapshot} from '../api/snapshot.js';
import {loadStagedPrices} from '../database/snapshotPrices.js';
import {withStagedSnapshot} from '../database/snapshotStage.js';
import {readSyncMeta, updateSyncMeta} from '../database/syncMeta.js';

const takePrices = async (sql, text, asked) => {
  const {version, pricesDue} = await readSyncMeta(sql);
  // Otherwise something newer has arrived meanwhile.
  if (version === asked.version) {
    await withStagedSnapshot(sql, text, async head => {
      await loadStagedPrices(sql);
      await updateSyncMeta(sql, {
        pricesAt: head.createdAt,
        version: head.pricesVersion ?? version,
        pricesDue: pricesDue === asked.pricesDue ? null : pricesDue,
      });
    });
  }
};

/**
 * Gives an Admin the prices that a Staff import left out, and what the relay
 * billed for an export. It changes nothing else, since importing is the user's choice.
 */
export const fillPrices = runtime =>
  runSessionTask(runtime, async task => {
    while (task.session.role === 'admin') {
      const held = await task.read(readSyncMeta);
      if (held.snapshotId === null || held.pricesDue === null) {
        return;
      }
      const text = await getSnapshot(task.request, {since: held.version});
      await task.write(sql => takePrices(sql, text, held));
    }
  });
