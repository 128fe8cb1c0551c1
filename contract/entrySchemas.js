import * as v from 'valibot';

import {countCharacters, isBlank} from './characters.js';
import {decimalPlaces} from './decimals.js';
import {WHOLE_HORSE, totalShares} from './shares.js';

// The rules for each sort of value that a user enters.

/** A valibot message is a string, so the problem travels in it as JSON. */
export const problem = (code, details) => JSON.stringify({code, ...details});

const wrongType = code => issue =>
  problem(
    issue.input === undefined || issue.input === null ? 'required' : code,
  );

const string = v.string(wrongType('notText'));

export const anyText = v.pipe(string, v.nonEmpty(problem('required')));

/** Half a surrogate pair would not survive storage, and would become another id. */
export const isWellFormed = value => !/\p{Cs}/u.test(value);

export const opaqueId = v.pipe(
  anyText,
  v.check(isWellFormed, problem('notText')),
);

export const text = ({limit, isRequired}) =>
  v.pipe(
    string,
    v.check(
      value => countCharacters(value) <= limit,
      ({input}) => problem('tooLong', {limit, count: countCharacters(input)}),
    ),
    v.metadata({maxLength: limit}),
    v.check(value => !isRequired || !isBlank(value), problem('required')),
  );

export const isEmailAddress = address =>
  v.RFC_EMAIL_REGEX.test(address) && /\.[^.@]{2,}$/.test(address);

export const email = ({limit, isRequired}) =>
  v.pipe(
    text({limit}),
    v.check(
      value => (!isRequired && !value) || isEmailAddress(value),
      problem('notEmail'),
    ),
  );

// The length comes first, so that a huge list is refused unread.
const list = (item, most) =>
  v.pipe(
    v.any(),
    v.check(
      value => !(Array.isArray(value) && value.length > most),
      problem('tooMany', {limit: most}),
    ),
    v.array(item, wrongType('notList')),
    v.metadata({maxItems: most}),
  );

export const emails = ({limit, most}) =>
  list(email({limit, isRequired: true}), most);

// Addresses are the office's data: a bad one is refused alone, when mailed.
export const recipients = ({most}) =>
  v.pipe(list(string, most), v.nonEmpty(problem('noRecipient')));

export const choice = ({choices, isRequired}) =>
  v.picklist(isRequired ? choices : ['', ...choices], ({input}) =>
    problem(input ? 'notListed' : 'required'),
  );

export const number = ({limit: {above, min, max, decimals}}) =>
  v.pipe(
    v.number(wrongType('notNumber')),
    above === undefined
      ? v.minValue(min, problem('negativeNumber'))
      : v.gtValue(above, problem('notAbove', {limit: above})),
    v.maxValue(max, problem('tooLarge', {limit: max})),
    v.check(
      value => decimalPlaces(value) <= decimals,
      problem('tooManyDecimals', {limit: decimals}),
    ),
  );

export const year = ({limit: {min, max}}) =>
  v.pipe(
    v.number(problem('notYear')),
    v.integer(problem('notYear')),
    v.minValue(min, problem('notYear')),
    v.maxValue(max, problem('notYear')),
  );

// Date parsing rolls 30 February over into March, which the comparison catches.
export const date = v.pipe(
  string,
  v.isoDate(problem('notDate')),
  v.check(day => new Date(day).toJSON()?.startsWith(day), problem('notDate')),
);

const totalOf = held => totalShares(held.map(share => share.sharePercent));

export const shares = (shareEntries, most) =>
  v.pipe(
    list(v.object(shareEntries, problem('required')), most),
    v.check(
      held => new Set(held.map(share => share.ownerId)).size === held.length,
      problem('repeatedOwner'),
    ),
    v.check(
      held => held.length === 0 || totalOf(held) === WHOLE_HORSE,
      ({input}) => problem('sharesTotal', {total: totalOf(input)}),
    ),
  );
