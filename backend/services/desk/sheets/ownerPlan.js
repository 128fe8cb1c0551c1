import {addRow, changedFields, newValues, startEntry} from './entries.js';
import {recordFields} from './lists.js';
import {createOwnerFinder} from './ownerFinder.js';

const ADDRESS_END = [
  'address2',
  'address3',
  'address4',
  'town',
  'region',
  'postcode',
  'country',
];

const joined = (read, fields, separator) => {
  const cells = fields.flatMap(field => read[field] ?? []);
  const text = cells.map(cell => cell.text).join(separator);
  return (
    cells.find(({fault}) => fault) ?? (text ? {text, value: text} : undefined)
  );
};

/** Other programs have more columns than an owner has fields. */
const withPartsJoined = ({read, ...row}) => ({
  ...row,
  read: {
    ...read,
    name: read.name ?? joined(read, ['firstName', 'lastName'], ' '),
    phone: read.phone ?? read.mobile,
    address2: joined(read, ADDRESS_END, ', '),
  },
});

/** Of several addresses the first gets the invoices, and all get the notes. */
const emailValues = ({email: addresses, noteEmails}, held, hasNotesColumn) => {
  const forNotes = held?.noteEmails ?? [];
  const followsEmail =
    !hasNotesColumn &&
    [forNotes].flat().every(address => address === held.email);
  return {
    email: addresses[0],
    ...(!noteEmails &&
      (addresses.length > 1 || followsEmail) && {noteEmails: addresses}),
  };
};

const planOwner = (entry, {report, fields}) => {
  const {held, owner, isById} = entry;
  const {name, ...values} = newValues('owners', entry, report);
  const record = {
    ...owner,
    ...values,
    ...(name && isById && {name}),
    ...(values.email &&
      emailValues(
        {...values, noteEmails: entry.read.noteEmails},
        held,
        fields.includes('noteEmails'),
      )),
  };
  if (values.balance !== undefined && values.balance !== held?.balance) {
    record.balanceAt = Date.now();
  }
  return {
    ...entry,
    record,
    changed: held && changedFields('owners', held, record),
  };
};

/** Each owner of a sheet as an entry with its `record` and `changed` fields. */
export const planOwners = (rows, {owners}, context) => {
  const finder = createOwnerFinder(
    owners,
    new Set(rows.map(({read}) => read.id?.text)),
  );
  const find = ({id, name}) => {
    if (finder.withId(id?.text)) {
      return {owner: finder.withId(id.text), isById: true};
    }
    return name?.value
      ? finder.withName(name.value, id?.text)
      : {fault: name?.fault ?? 'The owner needs a name.'};
  };

  const entries = new Map();
  for (const row of rows.map(withPartsJoined)) {
    const {owner, isById, fault} = find(row.read);
    if (fault) {
      context.report(row.number, 'name', fault);
      continue;
    }
    if (!entries.has(owner)) {
      entries.set(owner, {
        ...startEntry(),
        owner,
        isById,
        held: owners.get(owner.id),
      });
    }
    addRow(entries.get(owner), row, recordFields('owners'), context.report);
  }
  return {
    entries: Array.from(entries.values(), entry => planOwner(entry, context)),
  };
};
