import {sessionOf} from './runtime.js';
import {refuseProblems, trimValues} from './validation.js';
import {findPeriodProblems} from '../../../contract/chargeDays.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {ENTERED_FIELDS} from '../../../contract/fields.js';
import {
  createSigner,
  idsFrom,
  rangeOf,
} from '../../../contract/rateSignature.js';
import {reversalOf} from '../../../contract/reversals.js';
import {
  deleteCharges,
  insertCharges,
  listChargesById,
  updateCharges,
} from '../database/charges.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';
import {findYearProblems} from '../rules/dates.js';

// Each of these saves all of its charges or none.

const distinct = (charges, field) => [
  ...new Set(charges.map(charge => charge[field])),
];

/** The problems of the given fields. A batch repeats most values, so each is checked once. */
export const findChargeProblems = (charges, fields = ENTERED_FIELDS.charge) => [
  ...fields.flatMap(field =>
    distinct(charges, field).flatMap(value => [
      ...findEntryProblems('charge', {[field]: value}, [field]),
      ...(['date', 'fromDate'].includes(field)
        ? findYearProblems(field, value)
        : []),
    ]),
  ),
  ...charges.flatMap(findPeriodProblems),
];

const requireCharges = async (sql, ids, findFault) => {
  const charges = await listChargesById(sql, ids);
  const fault =
    charges.length < ids.length
      ? 'recordGone'
      : charges.map(findFault).find(Boolean);
  if (fault) {
    throw new Failure(fault);
  }
  return charges;
};

const requireAdmin = ({role}) => {
  if (role !== 'admin') {
    throw new Failure('adminOnly');
  }
};

const requireUnexported = (sql, ids) =>
  requireCharges(
    sql,
    ids,
    ({exportState}) => exportState !== 'pending' && exportState,
  );

// A session from before rates were signed has no key. Only an Admin can then export the rate.
const addPricing = ({rateKey}, charges, wasDefaultRate) => {
  const sign = rateKey && createSigner(rateKey);
  const range = rangeOf(charges.map(({id}) => id));
  for (const charge of charges) {
    const isPriced = charge.rate !== null;
    charge.rateSignature =
      sign && (isPriced || charge.reverses) ? sign(charge, range) : null;
    charge.wasDefaultRate = isPriced ? Number(Boolean(wasDefaultRate)) : null;
    charge.isSetAside = null;
  }
};

const insertTogether = async (sql, session, charges, wasDefaultRate) => {
  const ids = idsFrom(await newId(sql), charges.length);
  charges.forEach((charge, index) => {
    charge.id = ids[index];
    charge.batchId = ids.length > 1 ? ids[0] : null;
    charge.createdBy = session.userId;
  });
  addPricing(session, charges, wasDefaultRate);
  await insertCharges(sql, charges);
  return ids;
};

/**
 * Adds charges, several of them as a batch, and resolves to their ids. A null rate
 * means the item's default. `wasDefaultRate` says that an Admin left the rate as
 * the form filled it in, and `isMeantTwice` that the user was told of a double.
 */
export const addCharges = (runtime, entered, {wasDefaultRate} = {}) =>
  runtime.db.write(async sql => {
    const session = sessionOf(runtime);
    const charges = entered.map(charge => ({
      horseId: charge.horseId,
      itemCode: charge.itemCode,
      fromDate: charge.fromDate ?? null,
      date: charge.date,
      quantity: charge.quantity,
      rate: session.role === 'admin' ? charge.rate ?? null : null,
      description: charge.description?.trim() ?? '',
      isMeantTwice: charge.isMeantTwice ? 1 : null,
    }));
    refuseProblems(findChargeProblems(charges));
    return insertTogether(sql, session, charges, wasDefaultRate);
  });

/**
 * Changes one charge or some of a batch. Each of `entered` has an `id` and the
 * same fields. A changed item without a rate goes at its default.
 */
export const changeCharges = (runtime, entered, {wasDefaultRate} = {}) =>
  runtime.db.write(async sql => {
    const session = sessionOf(runtime);
    const held = await requireUnexported(
      sql,
      entered.map(({id}) => id),
    );
    const heldById = new Map(held.map(charge => [charge.id, charge]));
    const changes = entered.map(({rate, ...values}) => {
      const {itemCode} = heldById.get(values.id);
      const change = {itemCode, ...trimValues('charge', values)};
      if (session.role === 'admin' && rate !== undefined) {
        change.rate = rate;
      } else if (change.itemCode !== itemCode) {
        change.rate = null;
      }
      return change;
    });
    refuseProblems(
      findChargeProblems(
        changes.map(change => ({...heldById.get(change.id), ...change})),
        ENTERED_FIELDS.charge.filter(field =>
          changes.some(change => field in change),
        ),
      ),
    );

    const repriced = changes.filter(change => 'rate' in change);
    addPricing(session, repriced, wasDefaultRate);
    for (const group of [
      repriced,
      changes.filter(change => !('rate' in change)),
    ]) {
      if (group.length > 0) {
        await updateCharges(sql, group);
      }
    }
  });

/** An unexported reversal can be removed like any charge, but only by an Admin. */
export const removeCharges = (runtime, ids) =>
  runtime.db.write(async sql => {
    const charges = await requireUnexported(sql, ids);
    if (charges.some(({reverses}) => reverses)) {
      requireAdmin(sessionOf(runtime));
    }
    await deleteCharges(sql, ids);
  });

export const isReversible = ({exportState, reverses, isReversed}) =>
  exportState === 'exported' && !reverses && !isReversed;

/** Cancels exported charges, and resolves to the ids of their reversals. */
export const reverseCharges = (runtime, ids) =>
  runtime.db.write(async sql => {
    const session = sessionOf(runtime);
    requireAdmin(session);
    const originals = await requireCharges(
      sql,
      ids,
      charge => !isReversible(charge) && 'notReversible',
    );
    const reversals = originals.map(original => ({
      ...reversalOf(original),
      description: original.description,
      reverses: original.id,
    }));
    return insertTogether(sql, session, reversals);
  });
