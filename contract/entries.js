import * as v from 'valibot';

import {asSerial} from './characters.js';
import {anyText, problem, text} from './entrySchemas.js';
import {mapValues} from './fields.js';
import {entrySchemasOf} from './fieldTypes.js';
import {TEXT_LIMITS} from './limits.js';
import {RECORDS} from './records.js';

const {login} = TEXT_LIMITS;
const password = anyText;

/** The rules for every value that a user enters, for the forms and the relay. */
export const ENTRY_SCHEMAS = {
  login: {
    serial: v.pipe(
      text({limit: login.serial, isRequired: true}),
      v.check(serial => asSerial(serial) === serial, problem('notSerial')),
    ),
    username: text({limit: login.username, isRequired: true}),
    password,
  },
  passwordChange: {password, newPassword: password},
  ...mapValues(RECORDS, (record, kind) => entrySchemasOf(kind)),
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

const SCHEMAS_BY_FIELD = Object.assign({}, ...Object.values(ENTRY_SCHEMAS));

/** What is wrong with a value for one of NUMBER_LIMITS, if anything. A blank is fine. */
export const findNumberProblem = (name, value) =>
  problemsOf(v.nullish(SCHEMAS_BY_FIELD[name]), value)[0];
