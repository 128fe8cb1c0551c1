import * as v from 'valibot';

import {asNumber} from './decimals.js';
import * as entry from './entrySchemas.js';
import {ENTERED_FIELDS, mapValues} from './fields.js';
import {shareHistory} from './historySchema.js';
import {RECORDS} from './records.js';

const asIs = value => value ?? null;
const asText = value => String(value ?? '');
const asYear = value => (/^\s*\d{4}\s*$/.test(value) ? Number(value) : null);

const asChoice = (value, {choices}) => {
  const lowered = asText(value).trim().toLowerCase();
  return choices.includes(lowered) ? lowered : asText(value);
};

const asTextList = value =>
  (Array.isArray(value) ? value : [value]).map(asText).filter(Boolean);

const asShares = shares =>
  (shares ?? [])
    .map(({ownerId, sharePercent}) => ({
      ownerId,
      sharePercent: asNumber(sharePercent),
    }))
    .sort((a, b) => (a.ownerId > b.ownerId) - (a.ownerId < b.ownerId));

const asHistory = history =>
  (history ?? [])
    .map(({until, ownerships}) => ({until, ownerships: asShares(ownerships)}))
    .sort((a, b) => (a.until > b.until) - (a.until < b.until));

const TEXT = {shape: 'text', normalise: asText, isTrimmed: true};
const TEXT_LIST = {shape: 'list', normalise: asTextList, isTrimmed: true};

/**
 * The types of field.
 *
 * - `shape` is how a value travels and is stored.
 * - `normalise` gives the one form in which phone and relay compare values, so
 *   that a blank spelled another way, or shares in another order, is no change.
 * - `entry` makes the rule for what a user enters.
 * - `isTrimmed` text loses its outer spaces on saving. Ids and codes never do.
 */
const FIELD_TYPES = {
  id: {shape: 'id', normalise: asIs, entry: () => entry.opaqueId},
  reference: {shape: 'plain', normalise: asIs, entry: () => entry.opaqueId},
  text: {...TEXT, entry: entry.text},
  email: {...TEXT, entry: entry.email},
  emails: {...TEXT_LIST, entry: entry.emails},
  recipients: {...TEXT_LIST, entry: entry.recipients},
  choice: {shape: 'text', normalise: asChoice, entry: entry.choice},
  year: {shape: 'year', normalise: asYear, entry: entry.year},
  date: {
    shape: 'plain',
    normalise: value => value || null,
    entry: () => entry.date,
  },
  number: {shape: 'number', normalise: asNumber, entry: entry.number},
  shares: {
    shape: 'shares',
    normalise: asShares,
    entry: ({most}) => entry.shares(entrySchemasOf('ownership'), most),
  },
  history: {shape: 'history', normalise: asHistory, entry: () => shareHistory},
};

/** Each declared field together with what its type gives it. */
export const FIELDS = mapValues(RECORDS, ({fields}) =>
  mapValues(fields, field => ({...field, ...FIELD_TYPES[field.type]})),
);

export const entrySchemasOf = kind =>
  Object.fromEntries(
    ENTERED_FIELDS[kind].map(name => {
      const field = FIELDS[kind][name];
      const schema = field.entry(field);
      return [name, field.isRequired ? schema : v.nullish(schema)];
    }),
  );

export const normaliseField = (kind, name, value) =>
  FIELDS[kind][name].normalise(value, FIELDS[kind][name]);

/** The named fields of a record in their comparable form; by default, those that users enter. */
export const normaliseFields = (kind, record, names = ENTERED_FIELDS[kind]) =>
  Object.fromEntries(
    names.map(name => [name, normaliseField(kind, name, record[name])]),
  );
