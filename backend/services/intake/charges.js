import {valuesOfReversal} from './reversals.js';
import {ENTERED_FIELDS, PHONE_SET_FIELDS} from '../../../contract/fields.js';
import {FIELDS, normaliseFields} from '../../../contract/fieldTypes.js';
import {isSame} from '../../../contract/merge.js';
import {chargeAmount} from '../../../contract/money.js';
import {markDaysCharged} from '../../database/chargedDays.js';
import {findEntry, recordEntry} from '../../database/exports.js';
import {findLastRate} from '../../database/records.js';
import {addWaiting, refreshWaiting} from '../../database/waiting.js';
import {billingDateOf} from '../desk/books.js';

// A blank rate asks for the default. One from Staff has been signed, so comparing
// it is no way to guess a price.
const differs = (sent, recorded) =>
  ENTERED_FIELDS.charge.some(
    field =>
      !(FIELDS.charge[field].isPrice && (sent[field] ?? null) === null) &&
      !(FIELDS.charge[field].isKept && recorded[field] === undefined) &&
      !isSame('charge', field, sent[field], recorded[field]),
  );

const findDefaultRate = (db, item, code) => {
  const rate = item ? item.defaultRate : findLastRate(db, code);
  return typeof rate === 'number' ? rate : null;
};

const priceOf = ({db, records}, sent, warnIf) => {
  const item = records.find('chargeItems', sent.itemCode);
  const defaultRate = findDefaultRate(db, item, sent.itemCode);
  const rate = sent.rate ?? defaultRate;
  warnIf(!records.has('horses', sent.horseId), 'horseRemoved');
  warnIf(!item, 'itemRemoved');
  warnIf(item && rate === null, 'itemUnpriced');
  warnIf(sent.wasDefaultRate && rate !== defaultRate, 'defaultChanged');
  // After a restore, its reversal may have come first.
  const isRepeat =
    !findEntry(db, 'reversed', sent.id) && markDaysCharged(db, sent);
  warnIf(isRepeat && !sent.isMeantTwice, 'likelyDouble');
  return {rate, amount: chargeAmount(sent.quantity, rate)};
};

export const takeCharge = (intake, sent) => {
  const {db, user, records, remarks} = intake;
  const warnIf = (condition, code) =>
    remarks.warnIf(condition, code, 'charge', sent);

  const recorded =
    findEntry(db, 'charges', sent.id)?.charge ??
    records.find('charges', sent.id);
  if (recorded) {
    if (intake.isResent) {
      records.fillKeptFields(sent);
      refreshWaiting(db, sent.id);
    }
    warnIf(!sent.reverses && differs(sent, recorded), 'chargeDiffers');
    return undefined;
  }

  const values = (sent.reverses ? valuesOfReversal : priceOf)(
    intake,
    sent,
    warnIf,
  );
  if (!values) {
    return undefined;
  }
  const charge = {
    id: sent.id,
    ...normaliseFields('charge', sent, PHONE_SET_FIELDS.charge),
    createdBy: sent.createdBy ?? user.id,
    ...values,
  };
  recordEntry(db, 'charges', charge.id, charge);
  if (!intake.isInSnapshot) {
    records.addCharge(charge);
  }
  if (intake.isForDesk) {
    addWaiting(db, {
      chargeId: charge.id,
      date: billingDateOf(charge),
      receivedAt: intake.firstSequence,
    });
  }
  return charge;
};
