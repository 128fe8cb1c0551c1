import {amountDigits, rateDigits} from './money.js';

export const DASH = '–';

const grouped = digits =>
  digits
    .replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','))
    .replace(/^-(?=.*[1-9])/, '−')
    .replace('-', '');

export const showCount = count => grouped(String(count));
export const showAmount = amount =>
  amount === null ? DASH : grouped(amountDigits(amount));
export const showRate = rate =>
  rate === null ? DASH : grouped(rateDigits(rate));
