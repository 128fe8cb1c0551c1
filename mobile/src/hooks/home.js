import {useLocalQuery} from './localQuery';
import {countExportRemarks} from '../database/exportRemarks';
import {countActiveHorses} from '../database/horses';
import {listRefusedResends} from '../database/keptPackages';
import {listUnsentNotes} from '../database/notes';
import {countOwners} from '../database/owners';
import {countPending} from '../database/pending';
import {readSyncMeta} from '../database/syncMeta';

export const useHome = () =>
  useLocalQuery(['home'], async sql => {
    const unsent = await listUnsentNotes(sql);
    return {
      lastImportAt: (await readSyncMeta(sql)).lastImportAt,
      pending: await countPending(sql),
      activeHorses: await countActiveHorses(sql),
      owners: await countOwners(sql),
      hasRemarks:
        (await countExportRemarks(sql)) > 0 ||
        (await listRefusedResends(sql)).length > 0,
      unsentNotes: unsent.length,
      failedNotes: unsent.filter(({state}) => state === 'failed').length,
    };
  });
