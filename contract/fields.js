import {RECORDS} from './records.js';

// What follows from the declaration in records.js, by kind of record.

export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

const kindsWhere = holds =>
  Object.keys(RECORDS).filter(kind => holds(RECORDS[kind]));

const fieldsWhere = holds =>
  mapValues(RECORDS, ({fields}) =>
    Object.keys(fields).filter(name => holds(fields[name])),
  );

export const PUBLISHED_KINDS = kindsWhere(kind => kind.isPublished);
export const EXPORTED_KINDS = kindsWhere(kind => kind.isExported);
export const TRACKED_KINDS = kindsWhere(kind => kind.isTracked);

export const LISTS = mapValues(RECORDS, ({list}) => list);

/** What a user can enter or change on a phone. */
export const ENTERED_FIELDS = fieldsWhere(({from}) => from === 'user');

export const KEPT_FIELDS = fieldsWhere(({isKept}) => isKept);

/** What a phone is believed about. */
export const PHONE_SET_FIELDS = fieldsWhere(({from}) => from);

/** What a package carries: everything but the prices that only the office sets. */
export const SENT_FIELDS = fieldsWhere(({from, isPrice}) => from || !isPrice);

/** What a record in a snapshot carries. */
export const SERVED_FIELDS = fieldsWhere(({isOwnList}) => !isOwnList);

export const PRICE_FIELDS = fieldsWhere(({isPrice}) => isPrice);

/** All that Staff may have. */
export const OPEN_FIELDS = fieldsWhere(({isPrice}) => !isPrice);
