import {isWaitingForAdmin} from '../../src/hooks/charges';
import {joinDetails, showCalendarDate} from '../../src/locales/format';
import {
  showChargeName,
  showHorseOf,
  showPriceOf,
  showQuantity,
} from '../../src/locales/phrases';

const dateAndQuantity = charge =>
  joinDetails(showCalendarDate(charge.date), showQuantity(charge));

const stateOf = charge =>
  isWaitingForAdmin(charge) ? 'setAside' : charge.exportState;

/** A Row's content for a charge among those of many horses. */
export const enteredChargeRow = charge => ({
  title: showHorseOf(charge),
  state: stateOf(charge),
  details: [showChargeName(charge), dateAndQuantity(charge)],
  value: showPriceOf(charge, 'amount'),
});

/** A Row's content for a charge that is listed under its horse. */
export const horseChargeRow = (charge, navigation) => ({
  title: showChargeName(charge),
  details: [dateAndQuantity(charge)],
  value: showPriceOf(charge, 'amount'),
  ...(charge.exportState !== 'exported' && {
    state: stateOf(charge),
    onPress: () => navigation.navigate('ChargeEdit', {id: charge.id}),
  }),
});
