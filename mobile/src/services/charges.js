import {
  deleteCharge,
  findCharge,
  insertCharge,
  updateCharge,
} from '../database/charges.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';
import {sessionOf} from './runtime.js';
import {requireValid, trimValues} from './validation.js';

const requireUnexported = async (sql, id) => {
  const charge = await findCharge(sql, id);
  if (charge?.exportState !== 'pending') {
    throw new Failure(charge?.exportState ?? 'recordGone');
  }
  return charge;
};

/**
 * Adds a charge, or with `id` changes one. A null rate means the item's
 * default, which is what a new charge and a changed item start with.
 */
export const saveCharge = (runtime, {id, changes}) =>
  runtime.db.write(async sql => {
    const {role, userId} = sessionOf(runtime);
    const {rate, ...values} = trimValues('charge', changes);
    const held = id ? await requireUnexported(sql, id) : null;
    if (role === 'admin' && rate !== undefined) {
      values.rate = rate;
    } else if (!held || (values.itemCode ?? held.itemCode) !== held.itemCode) {
      values.rate = null;
    }

    if (held) {
      requireValid('charge', values, Object.keys(values));
      await updateCharge(sql, id, values);
      return id;
    }
    requireValid('charge', values);
    const charge = {...values, id: await newId(sql), createdBy: userId};
    await insertCharge(sql, charge);
    return charge.id;
  });

export const removeCharge = (runtime, id) =>
  runtime.db.write(async sql => {
    await requireUnexported(sql, id);
    await deleteCharge(sql, id);
  });
