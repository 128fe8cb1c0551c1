import {isWaitingForAdmin} from '../../src/hooks/charges';
import {joinDetails, showDays} from '../../src/locales/format';
import {i18n} from '../../src/locales/i18n';
import {
  showChargeName,
  showHorseOf,
  showPriceOf,
  showQuantity,
} from '../../src/locales/phrases';

// Each of these gives a Row's content.

const {t} = i18n;

const stateOf = charge => {
  if (charge.isReversed) {
    return 'reversed';
  }
  return isWaitingForAdmin(charge) ? 'setAside' : charge.exportState;
};

const standingOf = charge => ({
  state: stateOf(charge),
  value: showPriceOf(charge, 'amount'),
  isCancelled: Boolean(charge.isReversed),
});

const showFacts = (charge, quantity, {isUnderDate} = {}) =>
  joinDetails(
    (charge.fromDate || !isUnderDate) && showDays(charge),
    quantity,
    charge.enteredBy && t('charge.enteredBy', {user: charge.enteredBy}),
  );

/** A charge among those of many horses. */
export const chargeRow = (charge, place) => ({
  ...standingOf(charge),
  title: showHorseOf(charge),
  details: [
    showChargeName(charge),
    showFacts(charge, showQuantity(charge), place),
  ],
});

/** A charge that is listed under its horse. */
export const horseChargeRow = (charge, navigation) => ({
  ...standingOf(charge),
  ...(stateOf(charge) === 'exported' && {state: undefined}),
  title: showChargeName(charge),
  details: [showFacts(charge, showQuantity(charge))],
  onPress: () => navigation.push('ChargeEdit', {id: charge.id}),
});

export const batchRow = (batch, place) => {
  const {count, horses, items, quantity, rate, exported, reversed} = batch;
  const partly = (words, number) =>
    number > 0 && number < count && t(words, {number});
  const isAlike = quantity !== null && rate !== null && count === horses;
  return {
    ...standingOf(batch),
    title: joinDetails(
      showChargeName(
        items > 1
          ? {...batch, itemName: t('batch.items', {count: items})}
          : batch,
      ),
      horses > 1 ? t('count.horses', {count: horses}) : showHorseOf(batch),
    ),
    details: [
      joinDetails(
        isAlike
          ? t('batch.each', {quantity: showQuantity(batch)})
          : t('count.charges', {count}),
        partly('batch.unexported', count - exported),
        partly('batch.reversed', reversed),
      ),
      showFacts(batch, null, place),
    ],
  };
};

/** A line of a list, which is one charge or several of a batch. */
export const lineRow = (line, navigation, place) =>
  line.count > 1
    ? {
        ...batchRow(line, place),
        onPress: () => navigation.push('ChargeBatch', {batchId: line.batchId}),
      }
    : {
        ...chargeRow(line, place),
        onPress: () => navigation.push('ChargeEdit', {id: line.id}),
      };

/** A charge under its batch, which has said what they all have in common. */
export const memberRow = (charge, batch, navigation) => {
  const row = lineRow(charge, navigation);
  const name = showChargeName(charge);
  const isMixed = batch.pending > 0 && batch.pending < batch.count;
  return {
    ...row,
    state: isMixed || row.state !== stateOf(batch) ? row.state : undefined,
    details: [
      (batch.items > 1 || name !== showChargeName(batch)) && name,
      joinDetails(showDays(charge), showQuantity(charge)),
    ].filter(Boolean),
  };
};
