import {rollOf} from './ownerRoll.js';
import {apportion} from '../../../contract/apportion.js';
import {amountOf} from '../../../contract/money.js';
import {createScales, divideByWeight} from '../../../contract/ownerParts.js';
import {keptWith} from '../../../contract/remember.js';
import {findEntry} from '../../database/exports.js';
import {findBilledParts} from '../../database/postings.js';
import {hasRow} from '../../database/records.js';
import {listLostRuns} from '../../database/runs.js';
import {listWaiting} from '../../database/waiting.js';

// A posting is what a run does with one waiting charge: `lines` go on invoices, and
// `parts` say who has paid what of it afterwards. Both are `{ownerId, amount, sharePercent}`.
// Most have only an `amount` and its owners `weighed`, since a page needs few of their lines.

const NOTHING = {lines: [], parts: []};

const linesOf = ({lines, amount, weighed}) =>
  lines ?? divideByWeight(amount, weighed);

export const ownerIdsOf = ({lines, weighed}) =>
  weighed?.ownerIds ?? lines.map(({ownerId}) => ownerId);

const payersOf = keptWith(({ownerIds, percents}) =>
  ownerIds.map((ownerId, place) => ({ownerId, sharePercent: percents[place]})),
);

/** A posting's lines as their `payers` and `amounts`. Postings that are weighed alike have one list of payers. */
export const dividePosting = ({lines, amount, weighed}) =>
  lines
    ? {payers: lines, amounts: lines.map(line => line.amount)}
    : {payers: payersOf(weighed), amounts: apportion(amount, weighed.weights)};

const asCredits = parts =>
  parts.map(part => ({...part, amount: 0 - part.amount, isCredit: true}));

const scalesOf = keptWith(createScales);

const weighCharge = (horses, charge) => {
  const horse = horses.get(charge.horseId);
  const amount = amountOf(charge);
  if (amount === null || !horse) {
    return {cause: horse ? 'noRate' : 'horseGone'};
  }
  const weighed = scalesOf(horse)(charge);
  if (weighed) {
    return {amount, weighed};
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
  const {findFault} = rollOf(owners);
  const reversals = new Set(
    waiting
      .filter(({charge}) => charge.reverses)
      .map(({charge}) => String(charge.reverses)),
  );
  const paidInThisRun = new Map();

  const checked = outcome =>
    outcome.cause ? outcome : findFault(ownerIdsOf(outcome)) ?? outcome;
  const weigh = charge => checked(weighCharge(horses, charge));

  const postCharge = waited => {
    const {charge} = waited;
    const paid = waited.isRebill ? findBilledParts(db, charge.id) : [];
    const fresh = weigh(charge);
    if (fresh.weighed && wasInLostRun(waited)) {
      return {lines: [], parts: linesOf(fresh)};
    }
    if (reversals.has(charge.id)) {
      return {lines: [], parts: paid};
    }
    if (fresh.cause || paid.length === 0) {
      return fresh;
    }
    const parts = linesOf(fresh);
    return checked({lines: [...asCredits(paid), ...parts], parts});
  };

  const postReversal = waited => {
    const {charge} = waited;
    const id = String(charge.reverses);
    const paid = paidInThisRun.get(id) ?? findBilledParts(db, id);
    if (wasInLostRun(waited)) {
      return NOTHING;
    }
    if (paid) {
      return checked({lines: asCredits(paid), parts: []});
    }
    if (!hasRow(db, 'charges', id) && !findEntry(db, 'charges', id)) {
      return {cause: 'originalMissing'};
    }
    // A program billed the original.
    const credit = amountOf(charge) === 0 ? NOTHING : weigh(charge);
    return credit.cause
      ? credit
      : {
          lines: linesOf(credit).map(line => ({...line, isCredit: true})),
          parts: [],
        };
  };

  // Originals come first, since a reversal depends on what becomes of its own.
  const outcomes = waiting.map(waited => {
    const {id, reverses} = waited.charge;
    const outcome = reverses ? null : postCharge(waited);
    if (outcome?.parts) {
      paidInThisRun.set(id, outcome.parts);
    }
    return outcome;
  });
  const postings = [];
  const held = [];
  waiting.forEach((waited, place) => {
    const {charge} = waited;
    const {cause, ownerId, lines, parts, amount, weighed} =
      outcomes[place] ?? postReversal(waited);
    if (cause) {
      held.push({charge, cause, ownerId});
    } else {
      postings.push({waited, charge, lines, parts, amount, weighed});
    }
  });
  return {postings, held};
};
