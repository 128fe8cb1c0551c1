import {
  addRecord,
  changeRecord,
  requireEditable,
  saveRecord,
} from './editables.js';
import {refuseProblems} from './validation.js';
import {findEntryProblems} from '../../../contract/entries.js';
import {
  historyAfterSale,
  lastSaleDay,
  withoutLastSale,
} from '../../../contract/shareHistory.js';
import {markCreatedFor} from '../database/newOwners.js';
import {findYearProblems, today} from '../rules/dates.js';

/** What is wrong with selling shares of this horse from `date`. A day's second sale replaces its first. */
export const findSaleProblems = (horse, date, {mayReplace = true} = {}) => {
  const last = lastSaleDay(horse);
  const problems = [
    ...findEntryProblems('charge', {date}, ['date']),
    ...findYearProblems('date', date),
    date > today() && {field: 'date', code: 'futureDay'},
    (date < last || (date === last && !mayReplace)) && {
      field: 'date',
      code: 'beforeLastSale',
      date: last,
    },
  ];
  return problems.filter(Boolean).slice(0, 1);
};

const saveSale = async (sql, edit, soldOn) => {
  const held = await requireEditable(sql, 'horse', edit.id);
  refuseProblems(findSaleProblems(held, soldOn));
  return changeRecord(sql, 'horse', {
    ...edit,
    changes: {...edit.changes, earlierShares: historyAfterSale(held, soldOn)},
    seen: {...edit.seen, earlierShares: held.earlierShares},
  });
};

/**
 * Like `saveOwner`. `newOwners` are those created in the horse's form, as
 * `{id, name, email}`. Changed shares hold from `soldOn`, or else are a correction.
 */
export const saveHorse = (runtime, {newOwners = [], soldOn, ...edit}) =>
  runtime.db.write(async sql => {
    for (const {id, ...values} of newOwners) {
      await addRecord(sql, 'owner', id, values);
    }
    const horseId = soldOn
      ? await saveSale(sql, edit, soldOn)
      : await saveRecord(sql, 'horse', edit);
    for (const {id} of newOwners) {
      await markCreatedFor(sql, id, horseId);
    }
    return horseId;
  });

const changeLastSale = (runtime, id, changesFrom) =>
  runtime.db.write(async sql => {
    const horse = await requireEditable(sql, 'horse', id);
    const changes = changesFrom(withoutLastSale(horse));
    return changeRecord(sql, 'horse', {id, changes});
  });

export const takeBackSale = (runtime, id) =>
  changeLastSale(runtime, id, before => before);

export const redateSale = (runtime, id, date) =>
  changeLastSale(runtime, id, before => {
    refuseProblems(findSaleProblems(before, date, {mayReplace: false}));
    return {earlierShares: historyAfterSale(before, date)};
  });
