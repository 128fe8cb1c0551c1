import * as v from 'valibot';

import {asMultiline, asOneLine} from '../../../contract/characters.js';
import * as entry from '../../../contract/entrySchemas.js';
import {mapValues, pickFields} from '../../../contract/fields.js';
import {showCount} from '../../../contract/figures.js';
import {plainAddress} from '../../../contract/plainAddress.js';
import {problemMessage} from '../../../contract/problems.js';
import {HORSE_BIRTHDAYS, RECORDS} from '../../../contract/records.js';
import {findPublish, replacePublish} from '../../database/records.js';
import {listRuns} from '../../database/runs.js';
import {
  findOfficeKind,
  readStoredSettings,
  storeSettings,
} from '../../database/settings.js';
import {refuseProblems} from '../refusal.js';

const text = (limit, clean = asOneLine) => ({
  limit,
  initial: '',
  read: typed => clean(typed).trim(),
  schema: entry.text({limit}),
});
const wholeNumber = (min, max, initial) => ({
  range: {min, max},
  initial,
  read: typed => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : typed),
  schema: entry.number({limit: {min, max, decimals: 0}}),
});
const choice = (choices, initial) => ({
  choices,
  initial,
  read: typed => typed.trim().toLowerCase(),
  schema: entry.choice({choices, isRequired: initial !== ''}),
});

const ITEM_FIELDS = RECORDS.chargeItem.fields;
const ADDRESS_LIMIT = RECORDS.owner.fields.email.limit;

/** A stable's settings, for both its page and `stable set`. */
export const SETTINGS = {
  name: {label: 'Name', purpose: 'Heads invoices and notes.', ...text(60)},
  replyTo: {
    label: 'Reply address',
    purpose: 'Where owners’ replies to notes go.',
    ...text(ADDRESS_LIMIT, plainAddress),
    schema: entry.email({limit: ADDRESS_LIMIT}),
  },
  signature: {
    label: 'Signature',
    purpose: 'Ends each note.',
    isLongText: true,
    ...text(500, asMultiline),
  },
  horseBirthday: {
    label: 'Horses’ birthday',
    purpose: 'The day on which every horse is a year older.',
    ...choice(HORSE_BIRTHDAYS, HORSE_BIRTHDAYS[0]),
  },
  dates: {
    label: 'Date order',
    purpose: 'As your Xero or QuickBooks reads dates.',
    ...choice(['dmy', 'mdy'], ''),
  },
  invoicePrefix: {
    label: 'Invoice prefix',
    purpose: 'Keeps these numbers apart from your program’s own.',
    ...text(10),
    initial: 'HT-',
  },
  nextNumber: {label: 'Next invoice number', ...wholeNumber(1, 999999999, 1)},
  daysToPay: {label: 'Days to pay', ...wholeNumber(0, 365, 14)},
  accountCode: {
    label: 'Account code',
    purpose: 'For items that have none.',
    ...text(ITEM_FIELDS.accountCode.limit),
    initial: '200',
  },
  taxType: {
    label: 'Tax type',
    purpose: 'For items that have none, as your program spells it.',
    ...text(ITEM_FIELDS.taxType.limit),
  },
};

/** What a setting is for, and its limits. */
export const describeSetting = ({purpose, limit, range}) =>
  [
    purpose,
    limit && `Up to ${limit} characters.`,
    range && `From ${range.min} to ${showCount(range.max)}.`,
  ]
    .filter(Boolean)
    .join(' ');

/** Also `office`, which is null for a new stable, and `restoredFrom` while invoicing waits after a restore. */
export const readSettings = db => {
  const settings = {
    ...mapValues(SETTINGS, ({initial}) => initial),
    ...readStoredSettings(db),
  };
  return {
    ...settings,
    horseBirthday: findPublish(db)?.horseBirthday ?? settings.horseBirthday,
    office: findOfficeKind(db),
  };
};

const findValueProblems = values =>
  Object.entries(values).flatMap(([field, value]) => {
    const [issue] =
      v.safeParse(SETTINGS[field].schema, value, {abortPipeEarly: true})
        .issues ?? [];
    return issue
      ? [{field, fault: problemMessage(JSON.parse(issue.message))}]
      : [];
  });

const findConflicts = (db, before, after) => {
  const used = listRuns(db).find(
    ({prefix, lastNumber}) =>
      prefix === after.invoicePrefix && lastNumber >= after.nextNumber,
  );
  return [
    used && {
      field: 'nextNumber',
      fault: `Run ${used.number} has used the numbers up to ${used.lastNumber}.`,
    },
    before.office === 'program' &&
      after.horseBirthday !== before.horseBirthday && {
        field: 'horseBirthday',
        fault: 'The accounting program sets this.',
      },
  ].filter(Boolean);
};

/** Changes the settings that `typed` has text for, all or none. Each problem has its `field` and `fault`. */
export const changeSettings = (db, typed) =>
  db.write(() => {
    const fields = Object.keys(SETTINGS).filter(
      field => typed[field] !== undefined,
    );
    const values = Object.fromEntries(
      fields.map(field => [field, SETTINGS[field].read(String(typed[field]))]),
    );
    const before = readSettings(db);
    const after = {...before, ...values};
    const faults = findValueProblems(values);
    refuseProblems(
      (faults.length > 0 ? faults : findConflicts(db, before, after)).map(
        problem => ({
          ...problem,
          message: `${SETTINGS[problem.field].label}: ${problem.fault}`,
        }),
      ),
    );
    storeSettings(db, values);
    const publish = findPublish(db);
    if (publish) {
      replacePublish(db, {...publish, horseBirthday: after.horseBirthday});
    }
  });

/** What a stable's mail says of it. */
export const readLetterhead = db =>
  pickFields(readSettings(db), ['name', 'replyTo', 'signature']);
