import {refuseProblems, trimValues} from './validation.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {OLDEST_HORSE_YEARS} from '../../../contract/limits.js';
import {changedFields, mergeExported} from '../../../contract/merge.js';
import {
  changeEditable,
  findEditable,
  insertEditable,
} from '../database/editables.js';
import {addExportRemarks} from '../database/exportRemarks.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';

// The relay leaves this rule to the phone: a package may wait over New Year.
const findFoalYearProblems = ({foalYear}) => {
  const last = new Date().getFullYear();
  const first = last - OLDEST_HORSE_YEARS;
  return foalYear && (foalYear < first || foalYear > last)
    ? [{field: 'foalYear', code: 'yearOutOfRange', first, last}]
    : [];
};

/** The problems of `changes`, or of the whole record if it is new. */
export const findEditableProblems = (kind, changes, {isNew}) => {
  const values = trimValues(kind, changes);
  return [
    ...findEntryProblems(kind, values, isNew ? undefined : Object.keys(values)),
    ...findFoalYearProblems(values),
  ];
};

const add = async (sql, kind, id, values) => {
  refuseProblems(findEditableProblems(kind, values, {isNew: true}));
  await insertEditable(sql, kind, id, trimValues(kind, values));
  return id;
};

export const requireEditable = async (sql, kind, id) => {
  const record = await findEditable(sql, kind, id);
  if (!record) {
    throw new Failure('recordGone');
  }
  return record;
};

// Only the given fields are touched, so the rest stays as the office has it.
const change = async (sql, kind, {id, changes, seen}) => {
  const record = await requireEditable(sql, kind, id);
  const entered = trimValues(kind, changes);
  const next = {...record, ...entered};
  const fields = changedFields(kind, record, next);
  refuseProblems(
    findEditableProblems(kind, pickFields(entered, fields), {isNew: false}),
  );
  // An import may have changed the same field while the form was open.
  const {overwritten} = mergeExported(kind, record, {
    ...next,
    previous: pickFields(seen ?? record, fields),
  });
  await addExportRemarks(
    sql,
    overwritten.map(loss => ({kind, id, name: next.name, ...loss})),
  );
  if (fields.length > 0) {
    await changeEditable(
      sql,
      kind,
      record,
      normaliseFields(kind, next, fields),
    );
  }
  return id;
};

const save = async (sql, kind, edit) =>
  edit.id
    ? change(sql, kind, edit)
    : add(sql, kind, await newId(sql), edit.changes);

/** Adds an owner, or with `id` changes one that the user had `seen` so. Resolves to the id. */
export const saveOwner = (runtime, owner) =>
  runtime.db.write(sql => save(sql, 'owner', owner));

/** Like `saveOwner`. `newOwners` are those created in the horse's form, as `{id, name, email}`. */
export const saveHorse = (runtime, {newOwners = [], ...horse}) =>
  runtime.db.write(async sql => {
    for (const {id, ...values} of newOwners) {
      await add(sql, 'owner', id, values);
    }
    return save(sql, 'horse', horse);
  });
