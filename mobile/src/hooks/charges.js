import {useFormSeed, useLocalQuery, usePagedQuery} from './localQuery';
import {readBatch} from '../database/chargeLines';
import {
  findCounterpart,
  listChargesById,
  listChargesOfBatch,
} from '../database/charges';

export {isWaitingForAdmin} from '../database/pending';

export const isUnexported = ({exportState}) => exportState === 'pending';

export const listCharges = (sql, {id, batchId}) =>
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
