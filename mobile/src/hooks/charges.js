import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ask, confirmAndRun, postFailure, postToast} from './feedback';
import {useFormSeed, useLocalQuery, usePagedQuery, useRead} from './localQuery';
import {useRuntime, useSession} from './runtime';
import {readBatch} from '../database/chargeLines';
import {
  findCounterpart,
  listChargesById,
  listChargesOfBatch,
} from '../database/charges';
import {isReversible, removeCharges, reverseCharges} from '../services/charges';

export {isWaitingForAdmin} from '../database/pending';
export {isReversible};

const isUnexported = ({exportState}) => exportState === 'pending';

const listCharges = (sql, {id, batchId}) =>
  id ? listChargesById(sql, [id]) : listChargesOfBatch(sql, batchId);

const readCharges = async (sql, which) => {
  const charges = await listCharges(sql, which);
  const unexported = charges.filter(isUnexported);
  return [unexported, charges].find(list => list.length > 0) ?? null;
};

/** One charge or a batch as a list, or only its unexported part if it has one. Null once gone. */
export const useCharges = ({id, batchId}) =>
  useLocalQuery(['charge', id, batchId], sql =>
    readCharges(sql, {id, batchId}),
  );

export const useBatch = batchId =>
  usePagedQuery(['batch', batchId], (sql, limit) =>
    readBatch(sql, batchId, limit),
  );

export const useCounterpart = charge =>
  useLocalQuery(['counterpart', charge.id], sql =>
    findCounterpart(sql, charge),
  );

export const useChargesSeed = which =>
  useFormSeed(sql => readCharges(sql, which));

const idsOf = charges => charges.map(({id}) => id);

const confirmDeletion = (t, runtime, charges) => {
  const words = {
    count: charges.length,
    context: charges[0].reverses ? 'reversal' : undefined,
  };
  return confirmAndRun(
    {
      title: t('charge.deleteTitle', words),
      message: t('charge.deleteMessage', words),
      action: t('charge.delete', words),
      done: t('charge.deleted', words),
    },
    () => removeCharges(runtime, idsOf(charges)),
  );
};

/** Gives a function that deletes unexported charges, and resolves to whether it did. */
export const useDeleteCharges = charges => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  return () => confirmDeletion(t, runtime, charges);
};

/**
 * What can be done to the charge `{id}` or the batch `{batchId}`. Each action
 * takes those of its charges that allow it.
 */
export const useChargeActions = which => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const read = useRead();

  const onThose = (isFit, act) => async () => {
    try {
      const charges = (await read(sql => listCharges(sql, which))).filter(
        isFit,
      );
      return charges.length > 0 && (await act(charges));
    } catch (failure) {
      postFailure('save', failure);
      return false;
    }
  };
  const enterAgain = charges =>
    navigation.push('ChargeEdit', {copyOf: idsOf(charges)});
  const reverse = async charges => {
    const count = charges.length;
    const choice = await ask({
      title: t('reversal.title', {count}),
      message: t('reversal.message', {count}),
      choices: [
        {key: 'again', label: t('reversal.andAgain'), look: 'outline'},
        {key: 'only', label: t('reversal.only'), look: 'danger'},
      ],
    });
    if (choice) {
      await reverseCharges(runtime, idsOf(charges));
      postToast(t('reversal.done', {count}));
    }
    if (choice === 'again') {
      enterAgain(charges);
    }
  };

  return {
    isAdmin: useSession()?.role === 'admin',
    remove: onThose(isUnexported, charges =>
      confirmDeletion(t, runtime, charges),
    ),
    reverse: onThose(isReversible, reverse),
    enterAgain: onThose(({isReversed}) => isReversed, enterAgain),
  };
};
