import {useTranslation} from 'react-i18next';

import {confirmAndRun} from './feedback';
import {useFormSeed, useLocalQuery} from './localQuery';
import {useRuntime} from './runtime';
import {
  listChargesById,
  listChargesOfBatch,
  listEnteredCharges,
} from '../database/charges';
import {removeCharges} from '../services/charges';

export {isWaitingForAdmin} from '../database/pending';

export const useChargeList = () =>
  useLocalQuery(['charges'], listEnteredCharges);

const readCharges = async (sql, {id, batchId}) => {
  const charges = await (id
    ? listChargesById(sql, [id])
    : listChargesOfBatch(sql, batchId));
  return charges.length > 0 ? charges : null;
};

/** One charge or a whole batch, as a list. Null once they are gone. */
export const useCharges = ({id, batchId}) =>
  useLocalQuery(['charge', id, batchId], sql =>
    readCharges(sql, {id, batchId}),
  );

export const useChargesSeed = which =>
  useFormSeed(sql => readCharges(sql, which));

/** Gives a function that deletes unexported charges, and resolves to whether it did. */
export const useDeleteCharges = charges => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const count = charges.length;
  return () =>
    confirmAndRun(
      {
        title: t('charge.deleteTitle', {count}),
        message: t('charge.deleteMessage', {count}),
        action: t('charge.delete', {count}),
        done: t('charge.deleted', {count}),
      },
      () =>
        removeCharges(
          runtime,
          charges.map(({id}) => id),
        ),
    );
};
