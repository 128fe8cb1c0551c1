import * as v from 'valibot';

import {asSerial, countCharacters} from './characters.js';
import {decimalPlaces} from './decimals.js';
import {
  NOTE_EMAILS_PER_OWNER,
  NUMBER_LIMITS,
  RECIPIENTS_PER_NOTE,
  TEXT_LIMITS,
} from './limits.js';
import {SEXES, STATUSES} from './records.js';
import {WHOLE_HORSE, totalShares} from './shares.js';

// A valibot message is a string, so the problem travels in it as JSON.
const problem = (code, details) => JSON.stringify({code, ...details});
const wrongType = code => issue =>
  problem(
    issue.input === undefined || issue.input === null ? 'required' : code,
  );

const string = v.string(wrongType('notText'));
const filled = v.check(text => text.trim() !== '', problem('required'));

const text = limit =>
  v.pipe(
    string,
    v.check(
      value => countCharacters(value) <= limit,
      ({input}) => problem('tooLong', {limit, count: countCharacters(input)}),
    ),
    v.metadata({maxLength: limit}),
  );
const requiredText = limit => v.pipe(text(limit), filled);
const optionalText = limit => v.nullish(text(limit));

export const isEmailAddress = address =>
  v.RFC_EMAIL_REGEX.test(address) && /\.[^.@]{2,}$/.test(address);
const email = limit =>
  v.pipe(text(limit), v.check(isEmailAddress, problem('notEmail')));

const list = (item, limit) =>
  v.pipe(
    v.array(item, wrongType('notList')),
    v.maxLength(limit, problem('tooMany', {limit})),
  );

const decimal = ({above, min, max, decimals}) =>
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

const foalYear = v.pipe(
  v.number(problem('notYear')),
  v.integer(problem('notYear')),
  v.minValue(NUMBER_LIMITS.foalYear.min, problem('notYear')),
  v.maxValue(NUMBER_LIMITS.foalYear.max, problem('notYear')),
);

// Date parsing rolls 30 February over into March, which the comparison catches.
const calendarDate = v.pipe(
  string,
  v.isoDate(problem('notDate')),
  v.check(
    date => new Date(date).toJSON()?.startsWith(date),
    problem('notDate'),
  ),
);

const NUMBER_SCHEMAS = {
  foalYear,
  quantity: decimal(NUMBER_LIMITS.quantity),
  rate: decimal(NUMBER_LIMITS.rate),
  sharePercent: decimal(NUMBER_LIMITS.sharePercent),
};

// Ids and item codes are the office's, and opaque.
export const recordId = v.pipe(string, v.nonEmpty(problem('required')));

const totalOf = shares => totalShares(shares.map(share => share.sharePercent));
const ownerships = v.pipe(
  v.array(
    v.object(
      {ownerId: recordId, sharePercent: NUMBER_SCHEMAS.sharePercent},
      problem('required'),
    ),
    wrongType('notList'),
  ),
  v.check(
    shares => new Set(shares.map(s => s.ownerId)).size === shares.length,
    problem('repeatedOwner'),
  ),
  v.check(
    shares => shares.length === 0 || totalOf(shares) === WHOLE_HORSE,
    ({input}) => problem('sharesTotal', {total: totalOf(input)}),
  ),
);

const {login, horse, owner, charge, note} = TEXT_LIMITS;

/** The rules for every value that a user enters, for the forms and the relay. */
export const ENTRY_SCHEMAS = {
  login: {
    serial: v.pipe(
      requiredText(login.serial),
      v.check(serial => asSerial(serial) === serial, problem('notSerial')),
    ),
    username: requiredText(login.username),
    password: v.pipe(string, v.nonEmpty(problem('required'))),
  },
  horse: {
    name: requiredText(horse.name),
    foalYear: v.nullish(foalYear),
    sex: v.nullish(v.picklist(['', ...SEXES], problem('notListed'))),
    colour: optionalText(horse.colour),
    sire: optionalText(horse.sire),
    dam: optionalText(horse.dam),
    location: optionalText(horse.location),
    status: v.picklist(STATUSES, ({input}) =>
      problem(input ? 'notListed' : 'required'),
    ),
    ownerships: v.nullish(ownerships),
  },
  owner: {
    name: requiredText(owner.name),
    phone: optionalText(owner.phone),
    email: v.nullish(
      v.pipe(
        text(owner.email),
        v.check(value => !value || isEmailAddress(value), problem('notEmail')),
      ),
    ),
    noteEmails: v.nullish(list(email(owner.noteEmails), NOTE_EMAILS_PER_OWNER)),
    address1: optionalText(owner.address1),
    address2: optionalText(owner.address2),
  },
  charge: {
    horseId: recordId,
    date: calendarDate,
    itemCode: recordId,
    quantity: NUMBER_SCHEMAS.quantity,
    rate: v.nullish(NUMBER_SCHEMAS.rate),
    description: optionalText(charge.description),
  },
  note: {
    horseId: recordId,
    subject: requiredText(note.subject),
    body: optionalText(note.body),
    // Addresses are the office's data: a bad one is refused alone, when mailed.
    recipients: v.pipe(
      list(string, RECIPIENTS_PER_NOTE),
      v.nonEmpty(problem('noRecipient')),
    ),
  },
};

const problemsOf = (schema, value) =>
  (v.safeParse(schema, value, {abortPipeEarly: true}).issues ?? []).map(
    ({message, path}) => ({
      ...(path && {index: path[0].key}),
      ...JSON.parse(message),
    }),
  );

/**
 * Checks the named fields of a record. Gives the first problem of each as
 * `{field, code, ...details}`, with `index` when it lies in an item of a list.
 */
export const findEntryProblems = (
  kind,
  record,
  fields = Object.keys(ENTRY_SCHEMAS[kind]),
) =>
  fields.flatMap(field =>
    problemsOf(ENTRY_SCHEMAS[kind][field], record[field]).map(found => ({
      field,
      ...found,
    })),
  );

/** What is wrong with a value for one of NUMBER_LIMITS, if anything. A blank is fine. */
export const findNumberProblem = (name, value) =>
  problemsOf(v.nullish(NUMBER_SCHEMAS[name]), value)[0];
