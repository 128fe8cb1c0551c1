import {chargeAmount} from '../../../contract/money.js';
import {comparableName} from '../../../contract/nameKeys.js';
import {createDivider} from '../../../contract/ownerParts.js';
import {findEntry} from '../../database/exports.js';
import {findRow} from '../../database/records.js';
import {findBilledParts, listLostRuns} from '../../database/runs.js';
import {listWaiting} from '../../database/waiting.js';

// A posting is what a run does with one waiting charge: `lines` go on invoices, and
// `parts` say who has paid what of it afterwards. Both are `{ownerId, amount, sharePercent}`.

const NOTHING = {lines: [], parts: []};

const numberOrNull = value => (typeof value === 'number' ? value : null);

export const amountOf = ({amount, quantity, rate}) =>
  numberOrNull(amount) ??
  chargeAmount(numberOrNull(quantity), numberOrNull(rate));

const asCredits = parts =>
  parts.map(part => ({...part, amount: 0 - part.amount, isCredit: true}));

/** Gives a function that says why an owner cannot be invoiced, if so. Programs match them by name. */
const createOwnerCheck = owners => {
  const firstCalled = new Map();
  const causes = new Map();
  for (const {id, name} of owners.values()) {
    const key = comparableName(String(name ?? ''));
    if (!key) {
      causes.set(id, 'ownerNameless');
    } else if (firstCalled.has(key)) {
      causes.set(id, 'namesake').set(firstCalled.get(key), 'namesake');
    } else {
      firstCalled.set(key, id);
    }
  }
  return ownerId => (owners.has(ownerId) ? causes.get(ownerId) : 'ownerGone');
};

const divideAmong = (horses, dividers, charge) => {
  const horse = horses.get(charge.horseId);
  const amount = amountOf(charge);
  if (amount === null || !horse) {
    return {cause: horse ? 'noRate' : 'horseGone'};
  }
  if (!dividers.has(horse)) {
    dividers.set(horse, createDivider(horse));
  }
  const parts = dividers.get(horse)({
    amount,
    fromDate: charge.fromDate,
    date: charge.date,
  });
  if (parts) {
    return {lines: parts, parts};
  }
  if (Number.isNaN(Date.parse(charge.date)) || !/^\d{4}-/.test(charge.date)) {
    return {cause: 'badDate'};
  }
  return {cause: horse.ownerships.length === 0 ? 'noOwner' : 'sharesNotWhole'};
};

/**
 * What a run through this day would do: `postings`, and the charges `held` back,
 * each with its `cause` and, where that is an owner, their `ownerId`.
 */
export const planPostings = (db, {horses, owners}, through) => {
  const waiting = listWaiting(db, through);
  const lostRuns = listLostRuns(db);
  const wasInLostRun = ({date, receivedAt, isRebill}) =>
    !isRebill &&
    lostRuns.some(run => date <= run.through && receivedAt <= run.createdAt);
  const checkOwner = createOwnerCheck(owners);
  const reversals = new Map(
    waiting
      .filter(({charge}) => charge.reverses)
      .map(entry => [String(entry.charge.reverses), entry]),
  );
  const outcomes = new Map();
  const dividers = new Map();
  const divide = charge => divideAmong(horses, dividers, charge);

  const checked = outcome => {
    const line = outcome.lines?.find(({ownerId}) => checkOwner(ownerId));
    return line
      ? {cause: checkOwner(line.ownerId), ownerId: line.ownerId}
      : outcome;
  };

  const postCharge = ({charge, waited}) => {
    const paid = waited.isRebill ? findBilledParts(db, charge.id) : [];
    const reversal = reversals.get(charge.id);
    const fresh = checked(divide(charge));
    if (fresh.parts && wasInLostRun(waited)) {
      return {lines: [], parts: fresh.parts};
    }
    if (reversal) {
      return {lines: [], parts: paid};
    }
    return fresh.parts && paid.length > 0
      ? checked({...fresh, lines: [...asCredits(paid), ...fresh.lines]})
      : fresh;
  };

  const postReversal = ({charge, waited}) => {
    const id = String(charge.reverses);
    const paid = outcomes.get(id)?.parts ?? findBilledParts(db, id);
    if (wasInLostRun(waited)) {
      return NOTHING;
    }
    if (paid) {
      return checked({lines: asCredits(paid), parts: []});
    }
    if (!findRow(db, 'charges', id) && !findEntry(db, 'charges', id)) {
      return {cause: 'originalMissing'};
    }
    // A program billed the original.
    const credit = amountOf(charge) === 0 ? NOTHING : checked(divide(charge));
    return credit.lines
      ? {
          lines: credit.lines.map(line => ({...line, isCredit: true})),
          parts: [],
        }
      : credit;
  };

  // Originals come first, since a reversal depends on what becomes of its own.
  for (const entry of waiting.filter(({charge}) => !charge.reverses)) {
    outcomes.set(entry.charge.id, postCharge(entry));
  }
  for (const entry of waiting.filter(({charge}) => charge.reverses)) {
    outcomes.set(entry.charge.id, postReversal(entry));
  }
  const planned = waiting.map(entry =>
    Object.assign(entry, outcomes.get(entry.charge.id)),
  );
  return {
    postings: planned.filter(({cause}) => !cause),
    held: planned.filter(({cause}) => cause),
  };
};
