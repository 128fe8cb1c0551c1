import {signRate} from '../../../contract/rateSignature.js';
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

// A session from before rates were signed has no key. Only an Admin can then export the rate.
const pricingOf = ({rateKey}, charge, wasDefaultRate) => ({
  rate: charge.rate,
  rateSignature:
    charge.rate !== null && rateKey ? signRate(rateKey, charge) : null,
  wasDefaultRate: charge.rate === null ? null : Number(Boolean(wasDefaultRate)),
  isSetAside: null,
});

/**
 * Adds a charge, or with `id` changes one. A null rate means the item's
 * default, which is what a new charge and a changed item start with.
 * `wasDefaultRate` says that an Admin left the rate as the form filled it in.
 */
export const saveCharge = (runtime, {id, changes, wasDefaultRate}) =>
  runtime.db.write(async sql => {
    const session = sessionOf(runtime);
    const {rate, ...values} = trimValues('charge', changes);
    const held = id ? await requireUnexported(sql, id) : null;
    const itemCode = values.itemCode ?? held?.itemCode;
    if (session.role === 'admin' && rate !== undefined) {
      values.rate = rate;
    } else if (!held || itemCode !== held.itemCode) {
      values.rate = null;
    }
    requireValid('charge', values, held ? Object.keys(values) : undefined);

    const charge = {...values, id: id ?? (await newId(sql)), itemCode};
    if ('rate' in charge) {
      Object.assign(charge, pricingOf(session, charge, wasDefaultRate));
    }
    await (held
      ? updateCharge(sql, id, charge)
      : insertCharge(sql, {...charge, createdBy: session.userId}));
    return charge.id;
  });

export const removeCharge = (runtime, id) =>
  runtime.db.write(async sql => {
    await requireUnexported(sql, id);
    await deleteCharge(sql, id);
  });
