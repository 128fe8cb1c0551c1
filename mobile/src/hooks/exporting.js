import {postFailure} from './feedback';
import {useLocalQuery} from './localQuery';
import {useRuntime} from './runtime';
import {useTransfer} from './transfer';
import {
  deleteExportRemarks,
  listExportRemarks,
} from '../database/exportRemarks';
import {listEdits, listPending} from '../database/pending';
import {findSealedPackage} from '../database/sealedPackage';
import {readSyncMeta} from '../database/syncMeta';
import {exportChanges} from '../services/exportChanges';

export const useExport = () => useTransfer('export', exportChanges);

export const usePendingChanges = () =>
  useLocalQuery(['pending'], async sql => {
    const lists = await listPending(sql);
    for (const record of [...lists.horses, ...lists.owners]) {
      record.edits = await listEdits(sql, record);
    }
    return {
      lists,
      total: Object.values(lists).flat().length,
      isUnsettled: Boolean(await findSealedPackage(sql)),
      lastExportAt: (await readSyncMeta(sql)).lastExportAt,
    };
  });

export const useExportRemarks = () => {
  const {db} = useRuntime();
  const {data: remarks = []} = useLocalQuery(
    ['exportRemarks'],
    listExportRemarks,
  );
  const markRead = () =>
    db
      .write(sql =>
        deleteExportRemarks(sql, remarks[remarks.length - 1].number),
      )
      .catch(failure => postFailure('save', failure));
  return {remarks, markRead};
};
