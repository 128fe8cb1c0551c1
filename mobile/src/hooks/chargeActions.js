import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {isUnexported, listCharges} from './charges';
import {ask, confirmAndRun, postFailure, postToast} from './feedback';
import {useRead} from './localQuery';
import {useRuntime, useSession} from './runtime';
import {isReversible, removeCharges, reverseCharges} from '../services/charges';

export {isReversible};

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
