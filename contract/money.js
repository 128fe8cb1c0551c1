import Big from 'big.js';

import {asNumber, decimalPlaces} from './decimals.js';

/** Quantity × rate in cents, half away from zero. Null when either is unknown. */
export const chargeAmount = (quantity, rate) =>
  quantity === null || rate === null
    ? null
    : new Big(quantity).times(rate).round(2, Big.roundHalfUp).toNumber();

/** A stored charge's amount, or what it comes to where an office left that blank. */
export const amountOf = ({amount, quantity, rate}) =>
  asNumber(amount) ?? chargeAmount(asNumber(quantity), asNumber(rate));

export const addMoney = (first, second) =>
  new Big(first).plus(second).toNumber();

/** A rate keeps its further decimals, so that 1.005 is not shown as 1.01. */
export const rateDigits = rate =>
  new Big(rate).toFixed(Math.min(6, Math.max(2, decimalPlaces(rate))));

export const amountDigits = amount =>
  new Big(amount).round(2, Big.roundHalfUp).toFixed(2);

/** What charges come to, or null if any amount is unknown. */
export const totalAmount = amounts =>
  amounts.includes(null)
    ? null
    : amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();
