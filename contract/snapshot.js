import * as v from 'valibot';

import {isWellFormed} from './entrySchemas.js';
import {PUBLISHED_KINDS, SERVED_FIELDS} from './fields.js';
import {FIELDS} from './fieldTypes.js';
import {shareHistory} from './historySchema.js';
import {DEEPEST_NESTING, LARGEST_NUMBER} from './limits.js';
import {HORSE_BIRTHDAYS, RECORDS} from './records.js';

const MOST_PROBLEMS = 20;

const id = v.pipe(
  v.string('must be text'),
  v.nonEmpty('is missing'),
  v.check(isWellFormed, 'must be text'),
);

const isInRange = value =>
  typeof value !== 'number' || Math.abs(value) <= LARGEST_NUMBER;
const numberOrBlank = v.nullish(
  v.pipe(
    v.union([v.number(), v.literal('')], 'must be a number'),
    v.check(isInRange, 'is too large a number'),
  ),
);

const isShallow = (value, depth = 0) =>
  value === null ||
  typeof value !== 'object' ||
  (depth < DEEPEST_NESTING &&
    Object.values(value).every(inner => isShallow(inner, depth + 1)));
const anyValue = v.optional(
  v.pipe(
    v.custom(isShallow, 'is nested too deeply'),
    v.check(
      value => value !== Infinity && value !== -Infinity,
      'is too large a number',
    ),
  ),
);

const history = v.nullish(
  v.custom(
    value => v.is(shareHistory, value),
    'must be a list of {until, ownerships}, with until as YYYY-MM-DD',
  ),
);

const STRUCTURE = {id, number: numberOrBlank, history};
const shape = entries =>
  v.object(entries, issue =>
    issue.expected === 'Object' ? 'must be an object' : 'is missing',
  );

/**
 * The lists of a snapshot. Only their structure is checked: whatever else the
 * office holds is taken as it is.
 */
export const SNAPSHOT_LISTS = Object.fromEntries(
  PUBLISHED_KINDS.map(kind => {
    const {list, key, isPartOfHorse} = RECORDS[kind];
    const checked = SERVED_FIELDS[kind].map(name => [
      name,
      STRUCTURE[FIELDS[kind][name].shape] ?? anyValue,
    ]);
    return [
      list,
      {
        kind,
        key,
        isUnique: !isPartOfHorse,
        schema: shape(Object.fromEntries(checked)),
      },
    ];
  }),
);

const TIMESTAMP_MESSAGE = 'must be a time such as 2027-01-05T18:00:00Z';

export const snapshotHead = shape({
  snapshotId: id,
  createdAt: v.pipe(
    v.string(TIMESTAMP_MESSAGE),
    v.isoTimestamp(TIMESTAMP_MESSAGE),
    v.check(time => Date.parse(time) > 0, TIMESTAMP_MESSAGE),
  ),
  horseBirthday: v.nullish(
    v.picklist(HORSE_BIRTHDAYS, `must be ${HORSE_BIRTHDAYS.join(' or ')}`),
  ),
  ...Object.fromEntries(
    Object.keys(SNAPSHOT_LISTS).map(list => [
      list,
      v.custom(Array.isArray, 'must be a list'),
    ]),
  ),
});

const faultsOf = (schema, value) =>
  (v.safeParse(schema, value, {abortPipeEarly: true}).issues ?? []).map(
    ({path, message}) => ({field: path?.[0].key, fault: message}),
  );

const asLabel = value =>
  ['string', 'number'].includes(typeof value)
    ? String(value).slice(0, 100)
    : undefined;

const describe = (place, {field, fault}) =>
  field ? `${place}: ${field} ${fault}.` : `${place} ${fault}.`;

/** What is structurally broken, as `{kind, id, field, message}` each. */
export const findSnapshotProblems = snapshot => {
  const problems = faultsOf(snapshotHead, snapshot).map(found => ({
    kind: 'snapshot',
    field: found.field,
    message: describe('The snapshot', found),
  }));
  if (problems.length > 0) {
    return problems;
  }

  for (const [list, declared] of Object.entries(SNAPSHOT_LISTS)) {
    const {kind, key, isUnique, schema} = declared;
    const seen = new Set();
    for (const [index, record] of snapshot[list].entries()) {
      const faults = faultsOf(schema, record);
      if (isUnique && faults.length === 0 && seen.has(record[key])) {
        faults.push({field: key, fault: `“${record[key]}” is repeated`});
      }
      seen.add(record?.[key]);
      for (const found of faults) {
        const recordId = asLabel(record?.[key]);
        const label = asLabel(record?.name) ?? (isUnique && recordId);
        const place = `${list}[${index}]${label ? ` (${label})` : ''}`;
        const message = describe(place, found);
        problems.push({kind, id: recordId, field: found.field, message});
      }
      if (problems.length >= MOST_PROBLEMS) {
        return problems;
      }
    }
  }
  return problems;
};
