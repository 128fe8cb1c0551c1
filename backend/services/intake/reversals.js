import {pickFields} from '../../../contract/fields.js';
import {chargeAmount} from '../../../contract/money.js';
import {COPIED_FIELDS, reversalOf} from '../../../contract/reversals.js';
import {freeChargedDays} from '../../database/chargedDays.js';
import {findEntry, recordEntry} from '../../database/exports.js';
import {listReversedIds} from '../../database/records.js';

const isReversed = (intake, id) => {
  // The office can make reversals too. They are read once for a package.
  intake.reversedInSnapshot ??= new Set(listReversedIds(intake.db));
  return (
    intake.reversedInSnapshot.has(id) ||
    Boolean(findEntry(intake.db, 'reversed', id))
  );
};

// A resend may be ahead of its original, and was a credit when it first came.
const withoutOriginal = (sent, isResent) => {
  const isCredit =
    isResent && [sent.rate, sent.quantity].every(Number.isFinite);
  return {
    ...pickFields(sent, COPIED_FIELDS),
    rate: isCredit ? sent.rate : null,
    amount: isCredit ? chargeAmount(sent.quantity, sent.rate) : null,
  };
};

/** The values of a reversal, or nothing if it is to be ignored. */
export const valuesOfReversal = (intake, sent, warnIf) => {
  // The one that it gave way to may not be back yet.
  if (sent.isIgnoredReversal) {
    return undefined;
  }
  const {db, records} = intake;
  const reverses = String(sent.reverses);
  const original =
    records.find('charges', reverses) ??
    findEntry(db, 'charges', reverses)?.charge;
  if (original?.reverses || isReversed(intake, reverses)) {
    warnIf(true, original?.reverses ? 'notReversible' : 'alreadyReversed');
    return undefined;
  }

  recordEntry(db, 'reversed', reverses);
  freeChargedDays(db, reverses);
  const values = {
    ...(original
      ? reversalOf(original)
      : withoutOriginal(sent, intake.isResent)),
    ...(sent.amount !== null && pickFields(sent, ['rate', 'amount'])),
  };
  warnIf(values.amount === null, 'nothingToCredit');
  // An office would fill in a blank price, and so bill the charge once more.
  const priced =
    values.amount === null ? {...values, rate: 0, amount: 0} : values;
  return original || priced.horseId ? {...priced, reverses} : undefined;
};
