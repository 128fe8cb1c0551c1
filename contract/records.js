export const ROLES = ['admin', 'staff'];
export const SEXES = ['colt', 'filly', 'gelding', 'mare', 'stallion'];
export const STATUSES = ['active', 'retired', 'departed'];
export const HORSE_BIRTHDAYS = ['01-01', '07-01', '08-01'];

/** The list of an export package that holds each kind of record. */
export const EXPORT_LISTS = {
  owner: 'owners',
  horse: 'horses',
  charge: 'charges',
  note: 'notes',
};

const text = value => String(value ?? '');

const listedWord = words => value => {
  const lowered = text(value).trim().toLowerCase();
  return words.includes(lowered) ? lowered : text(value);
};

const year = value => (/^\s*\d{4}\s*$/.test(value) ? Number(value) : null);

const textList = value =>
  (Array.isArray(value) ? value : [value]).map(text).filter(Boolean);

const shareList = shares =>
  (shares ?? [])
    .map(({ownerId, sharePercent}) => ({
      ownerId,
      sharePercent: typeof sharePercent === 'number' ? sharePercent : null,
    }))
    .sort((a, b) => (a.ownerId > b.ownerId) - (a.ownerId < b.ownerId));

// The phone and the relay compare values in this one form, so that a blank
// spelled another way or a reordered list of shares is never a change.
const FIELD_FORMS = {
  horse: {
    name: text,
    foalYear: year,
    sex: listedWord(SEXES),
    colour: text,
    sire: text,
    dam: text,
    location: text,
    status: listedWord(STATUSES),
    ownerships: shareList,
  },
  owner: {
    name: text,
    phone: text,
    email: text,
    noteEmails: textList,
    address1: text,
    address2: text,
  },
};

/** The fields that a phone can change, by kind of record. */
export const EDITABLE_FIELDS = {
  horse: Object.keys(FIELD_FORMS.horse),
  owner: Object.keys(FIELD_FORMS.owner),
};

export const normaliseField = (kind, field, value) =>
  FIELD_FORMS[kind][field](value);

/** Every editable field of a horse or owner, in its comparable form. */
export const editableValues = (kind, record) =>
  Object.fromEntries(
    EDITABLE_FIELDS[kind].map(field => [
      field,
      normaliseField(kind, field, record[field]),
    ]),
  );

export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

// Serials and usernames ignore letter case and outer spaces.
export const canonicalSerial = serial => serial.trim().toUpperCase();
export const canonicalUsername = username =>
  username.trim().normalize('NFC').toLowerCase();
