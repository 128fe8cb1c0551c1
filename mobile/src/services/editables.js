import {refuseProblems, trimValues} from './validation.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {OLDEST_HORSE_YEARS} from '../../../contract/limits.js';
import {changedFields, mergeExported} from '../../../contract/merge.js';
import {fieldsToCheck} from '../../../contract/shareHistory.js';
import {
  changeEditable,
  findEditable,
  insertEditable,
} from '../database/editables.js';
import {addExportRemarks} from '../database/exportRemarks.js';
import {newId} from '../database/rows.js';
import {Failure} from '../failure.js';
import {findYearProblems} from '../rules/dates.js';

// The relay leaves this rule to the phone: a package may wait over New Year.
const findFoalYearProblems = ({foalYear}) => {
  const last = new Date().getFullYear();
  const first = last - OLDEST_HORSE_YEARS;
  return foalYear && (foalYear < first || foalYear > last)
    ? [{field: 'foalYear', code: 'yearOutOfRange', first, last}]
    : [];
};

const findStayProblems = (held, changes) => {
  const {arrivedOn, leftOn} = {...held, ...changes};
  const changed = ['arrivedOn', 'leftOn'].filter(field => changes[field]);
  return changed.length > 0 && arrivedOn && leftOn && leftOn < arrivedOn
    ? [{field: changed.at(-1), code: 'beforeArrival'}]
    : changed.flatMap(field => findYearProblems(field, changes[field]));
};

/** The problems of `changes` to a `held` record, or of the whole record if it is new. */
export const findEditableProblems = (kind, changes, {isNew, held = {}}) => {
  const values = trimValues(kind, changes);
  const fields = isNew
    ? undefined
    : fieldsToCheck(held, values, Object.keys(values));
  return [
    ...findEntryProblems(kind, values, fields),
    ...findFoalYearProblems(values),
    ...findStayProblems(held, values),
  ];
};

export const addRecord = async (sql, kind, id, values) => {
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
export const changeRecord = async (sql, kind, {id, changes, seen}) => {
  const record = await requireEditable(sql, kind, id);
  const entered = trimValues(kind, changes);
  const next = {...record, ...entered};
  const fields = changedFields(kind, record, next);
  refuseProblems(
    findEditableProblems(kind, pickFields(entered, fields), {held: record}),
  );
  // An import may have changed the same field while the form was open.
  const {overwritten} = mergeExported(kind, record, {
    ...next,
    previous: pickFields({...record, ...seen}, fields),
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

export const saveRecord = async (sql, kind, edit) =>
  edit.id
    ? changeRecord(sql, kind, edit)
    : addRecord(sql, kind, await newId(sql), edit.changes);

/** Adds an owner, or with `id` changes one that the user had `seen` so. Resolves to the id. */
export const saveOwner = (runtime, owner) =>
  runtime.db.write(sql => saveRecord(sql, 'owner', owner));
