import {useTranslation} from 'react-i18next';

import {confirmAndRun, postFailure} from './feedback';
import {useLocalQuery, usePagedQuery} from './localQuery';
import {useRuntime, useSession} from './runtime';
import {useTransfer} from './transfer';
import {
  deleteExportRemarks,
  listExportRemarks,
} from '../database/exportRemarks';
import {
  deleteRefusedResend,
  listRefusedResends,
} from '../database/keptPackages';
import {countWaitingForAdmin, readPendingPages} from '../database/pending';
import {findSealedPackage} from '../database/sealedPackage';
import {readSyncMeta} from '../database/syncMeta';
import {exportChanges} from '../services/exportChanges';

export const useExport = () => useTransfer('export', exportChanges);

export const usePendingChanges = () => {
  const isAdmin = useSession()?.role === 'admin';
  return usePagedQuery(['pending'], async (sql, limit) => {
    const {pages, total} = await readPendingPages(sql, limit);
    const waiting = isAdmin ? 0 : await countWaitingForAdmin(sql);
    return {
      pages,
      hasMore: Object.values(pages).some(page => page.hasMore),
      total,
      waiting,
      canSend:
        total > waiting ||
        (isAdmin && (await listRefusedResends(sql)).length > 0),
      isUnsettled: Boolean(await findSealedPackage(sql)),
      lastExportAt: (await readSyncMeta(sql)).lastExportAt,
    };
  });
};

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

export const useRefusedResends = () => {
  const {t} = useTranslation();
  const {db} = useRuntime();
  const {data: resends = []} = useLocalQuery(
    ['refusedResends'],
    listRefusedResends,
  );
  const giveUp = packageId =>
    confirmAndRun(
      {
        title: t('resend.removeTitle'),
        message: t('resend.removeMessage'),
        action: t('resend.remove'),
        done: t('resend.removed'),
      },
      () => db.write(sql => deleteRefusedResend(sql, packageId)),
    );
  return {resends, giveUp: useSession()?.role === 'admin' ? giveUp : null};
};
