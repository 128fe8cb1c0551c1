import {decimalPlaces} from '../../../contract/decimals.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {addMoney, amountDigits, rateDigits} from '../../../contract/money.js';
import {ownTextOf} from '../locales/chargeText';
import {asTypedNumber, readNumber} from '../rules/typedNumbers';

// Between saved charges and what a form shows of them.

// An office's default that could not be typed, such as a credit, is left blank,
// which stands for that default.
export const asTypedRate = (rate = null) =>
  rate === null || findEntryProblems('charge', {rate}, ['rate']).length > 0
    ? ''
    : asTypedNumber(rateDigits(rate));

const sharedBy = (charges, valueOf) => {
  const values = new Set(charges.map(valueOf));
  return values.size === 1 ? [...values][0] : undefined;
};

const isSplit = charges => {
  const rates = charges.map(({rate}) => rate).sort((a, b) => a - b);
  return (
    charges.every(
      ({quantity, rate}) => quantity === 1 && typeof rate === 'number',
    ) && addMoney(rates.at(-1), -rates[0]) === 0.01
  );
};

const modeOf = charges => {
  if (charges.some(({fromDate}) => fromDate)) {
    return 'days';
  }
  return isSplit(charges) ? 'split' : 'each';
};

/** A form's values for saved charges. What they do not have in common is blank. */
export const draftOf = (charges, seesPrices) => {
  const shared = field => sharedBy(charges, charge => charge[field]);
  const mode = modeOf(charges);
  return {
    itemCode: shared('itemCode') ?? '',
    mode,
    date: shared('date') ?? null,
    quantity: asTypedNumber(String(shared('quantity') ?? '')),
    ...(seesPrices && {
      rate: asTypedRate(shared('rate')),
      wasDefaultRate: Boolean(shared('wasDefaultRate')),
      total:
        mode === 'split'
          ? amountDigits(charges.map(({rate}) => rate).reduce(addMoney))
          : '',
    }),
    description: sharedBy(charges, ownTextOf) ?? '',
  };
};

/** Reads a total to split, which follows a rate's rules and comes in whole cents. */
export const readTotal = typed => {
  const {value, problem} = readNumber('rate', typed);
  const fault =
    problem ||
    (value === null && {code: 'required'}) ||
    (decimalPlaces(value) > 2 && {code: 'tooManyDecimals', limit: 2});
  return fault
    ? {problems: [{field: 'total', ...fault}]}
    : {total: value, problems: []};
};
