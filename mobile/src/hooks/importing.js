import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {ask, confirm, postFailure} from './feedback';
import {useLocalQuery, useRead} from './localQuery';
import {useRuntime} from './runtime';
import {useTransfer, useUnseenFailure} from './transfer';
import {mapValues} from '../../../contract/fields.js';
import {listBlocking, listPending} from '../database/pending';
import {findSealedPackage} from '../database/sealedPackage';
import {readSyncMeta} from '../database/syncMeta';
import {capitalise} from '../locales/format';
import {showChargeName, showCounts, showHorseOf} from '../locales/phrases';
import {gather} from '../rules/groups';
import {importSnapshot, peekSnapshot} from '../services/importSnapshot';

const NEWS_INTERVAL_MS = 5 * 60 * 1000;

/** The relay's snapshot as it stands against the copy. It is asked for whenever the screen shows. */
export const useOfficeSnapshot = () => {
  const runtime = useRuntime();
  const {data: held} = useLocalQuery(['syncMeta'], readSyncMeta);
  const office = useQuery({
    queryKey: ['officeSnapshot', held?.version],
    queryFn: () => peekSnapshot(runtime),
    enabled: Boolean(held),
    subscribed: useIsFocused(),
    refetchOnReconnect: 'always',
    refetchInterval: NEWS_INTERVAL_MS,
  });
  return {office, lastImportAt: held?.lastImportAt};
};

export const useImportNews = () => {
  const {office, lastImportAt} = useOfficeSnapshot();
  return {
    hasFailed: Boolean(useUnseenFailure('import')),
    hasNewerData: Boolean(lastImportAt && office.data?.hasOfficeChanges),
  };
};

const readWhatIsAtStake = async sql => ({
  lists: {...(await listPending(sql)), ...(await listBlocking(sql))},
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
    ...gather(
      lists.charges.filter(charge => charge.exportState === 'pending'),
      ({batchId, itemCode}) => batchId && `${batchId} ${itemCode}`,
    ).map(([first, ...others]) =>
      t('import.goneCharge', {
        count: others.length + 1,
        name: showHorseOf(first),
        what: showChargeName(first),
      }),
    ),
  ];
  const message = [
    sealedAt && t('import.sealedFirst'),
    losses.length > 0
      ? [t('import.willGo'), ...losses].join('\n• ')
      : t('import.nothingGoes'),
    lists.notes.some(note => note.exportState === 'pending') &&
      t('import.notesStay'),
  ]
    .filter(Boolean)
    .join('\n\n');
  if (!sealedAt) {
    return {
      title: t('import.discardTitle'),
      message,
      action: t('import.discardConfirm'),
    };
  }
  return {
    title: t('import.sealedTitle'),
    message,
    ...(losses.length > 0
      ? {action: t('import.sendAndDiscard')}
      : {action: t('import.sendAndImport'), look: 'primary'}),
  };
};

/** Resolves to the options for the import, or to nothing if the user backs out. */
const chooseOptions = async (t, atStake) => {
  const counts = mapValues(atStake.lists, list => list.length);
  const total = Object.values(atStake.lists).flat().length;
  if (total === 0) {
    return {};
  }
  const choice = await ask({
    title: t('count.changes', {count: total}),
    message: t('import.warning', {
      count: total,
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
  const isSure = await confirm(describeDiscard(t, atStake));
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
