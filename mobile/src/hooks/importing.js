import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {ask, confirm, postFailure} from './feedback';
import {useLocalQuery, useRead} from './localQuery';
import {useRuntime} from './runtime';
import {useTransfer} from './transfer';
import {countPending, listPending} from '../database/pending';
import {findSealedPackage} from '../database/sealedPackage';
import {readSyncMeta} from '../database/syncMeta';
import {capitalise} from '../locales/format';
import {showChargeName, showCounts, showHorseOf} from '../locales/phrases';
import {importSnapshot, peekSnapshot} from '../services/importSnapshot';

export const useImportTimes = () => {
  const runtime = useRuntime();
  const {data: held} = useLocalQuery(['syncMeta'], readSyncMeta);
  const office = useQuery({
    queryKey: ['officeSnapshot'],
    queryFn: () => peekSnapshot(runtime),
    refetchOnReconnect: 'always',
  });
  return {
    office,
    lastImportAt: held?.lastImportAt,
    isUpToDate: Boolean(held?.etag) && held.etag === office.data?.etag,
  };
};

const readWhatIsAtStake = async sql => ({
  counts: await countPending(sql),
  lists: await listPending(sql),
  sealedAt: (await findSealedPackage(sql))?.revision,
  revision: (await readSyncMeta(sql)).revision,
});

const describeDiscard = (t, {lists, sealedAt}) => {
  // What was sealed is sent, but an edit made since then goes.
  const editables = [...lists.horses, ...lists.owners].filter(
    record => !record.isSealed || record.revision > sealedAt,
  );
  const losses = [
    ...editables.map(({name, changeState, isSealed}) =>
      t(
        changeState === 'new' && !isSealed
          ? 'import.goneNew'
          : 'import.goneEdits',
        {name},
      ),
    ),
    ...lists.charges
      .filter(charge => charge.exportState === 'pending')
      .map(charge =>
        t('import.goneCharge', {
          name: showHorseOf(charge),
          what: showChargeName(charge),
        }),
      ),
  ];
  return [
    losses.length > 0
      ? [t('import.willGo'), ...losses].join('\n• ')
      : t('import.nothingGoes'),
    sealedAt && t('import.sealedFirst'),
    lists.notes.length > 0 && t('import.notesStay'),
  ]
    .filter(Boolean)
    .join('\n\n');
};

/** Resolves to the options for the import, or to nothing if the user backs out. */
const chooseOptions = async (t, atStake) => {
  const {counts} = atStake;
  if (counts.total === 0) {
    return {};
  }
  const choice = await ask({
    title: t('count.changes', {count: counts.total}),
    message: t('import.warning', {
      count: counts.total,
      what: capitalise(showCounts(counts)),
    }),
    choices: [
      {key: 'export', label: t('import.exportFirst'), look: 'primary'},
      {key: 'discard', label: t('import.discard'), look: 'danger'},
    ],
  });
  if (choice !== 'discard') {
    return choice && {exportFirst: true};
  }
  const isSure = await confirm({
    title: t('import.discardTitle'),
    message: describeDiscard(t, atStake),
    action: t('import.discardConfirm'),
  });
  return isSure ? {discardThrough: atStake.revision} : undefined;
};

export const useImport = () => {
  const {t} = useTranslation();
  const read = useRead();
  const transfer = useTransfer('import', importSnapshot);

  const start = async () => {
    try {
      const options = await chooseOptions(t, await read(readWhatIsAtStake));
      if (options) {
        transfer.start(options);
      }
    } catch (failure) {
      postFailure('import', failure);
    }
  };
  return {...transfer, start};
};
