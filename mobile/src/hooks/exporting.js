import {
  deleteExportRemarks,
  listExportRemarks,
} from '../database/exportRemarks';
import {listEdits, listPending} from '../database/pending';
import {findSealedPackage} from '../database/sealedPackage';
import {readSyncMeta} from '../database/syncMeta';
import {showFailure} from '../locales/format';
import {exportChanges} from '../services/exportChanges';
import {flash} from './feedback';
import {useLocalQuery} from './localQuery';
import {usePhone} from './phone';
import {useTransfer} from './transfer';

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
  const {db} = usePhone();
  const {data: remarks = []} = useLocalQuery(
    ['exportRemarks'],
    listExportRemarks,
  );
  const markRead = () =>
    db
      .write(sql =>
        deleteExportRemarks(sql, remarks[remarks.length - 1].number),
      )
      .catch(failure => flash(showFailure(failure)));
  return {remarks, markRead};
};
