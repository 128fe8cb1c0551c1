import {createHash} from 'node:crypto';

import {readRows} from './cells.js';
import {readGrids} from './file.js';
import {findSharesFromFault, planHorses, withSale} from './horsePlan.js';
import {planItems} from './itemPlan.js';
import {SHEETS} from './lists.js';
import {planOwners} from './ownerPlan.js';
import {reviewRows} from './review.js';
import {readTable} from './table.js';
import {RECORDS} from '../../../../contract/records.js';
import {changeIn, untilChanged} from '../../../database/untilChanged.js';
import {refuseOtherOffice} from '../../office.js';
import {readHorses, readItems, readOwners} from '../books.js';
import {changeRecords} from '../changeRecords.js';
import {readSettings} from '../settings.js';

const MOST_PROBLEMS = 500;
const MOST_OWNERS_NAMED = 20;
const SAMPLE_ROWS = 5;

const PLANNERS = {
  horses: [
    planHorses,
    db => ({horses: readHorses(db), owners: readOwners(db)}),
  ],
  owners: [planOwners, db => ({owners: readOwners(db)})],
  items: [planItems, db => ({items: readItems(db)})],
};

const fingerprintOf = (table, books, dates) =>
  createHash('sha256')
    .update(JSON.stringify([table.sheet, table.columns, dates]))
    .update(
      JSON.stringify(
        Object.values(books).map(records => [...records.values()]),
      ),
    )
    .digest('hex');

const makePlan = (db, {list, dates, table}, tableRows) => {
  const [planEntries, readBooks] = PLANNERS[list];
  const books = readBooks(db);
  const problems = [...table.problems];
  const report = (row, field, message) => {
    const {heading, letter} =
      table.columns.find(column => column.field === field) ?? {};
    problems.push({
      row,
      column: heading || letter || SHEETS[list].columns[field].label,
      message,
    });
  };
  // Until the columns are right, every row would repeat their problem.
  const isReadable = problems.every(({row}) => row);
  const rows = isReadable
    ? readRows(list, {...table, rows: tableRows}, {dates})
    : [];
  const fields = table.columns.map(({field}) => field);
  const {entries, newOwners = []} = planEntries(rows, books, {report, fields});
  const changed = entries.filter(entry => entry.changed?.length > 0);
  return {
    table,
    books,
    fingerprint: fingerprintOf(table, books, dates),
    unread: isReadable ? [] : tableRows.slice(0, SAMPLE_ROWS),
    entries,
    newOwners,
    changed,
    added: entries.filter(({held}) => !held),
    sold: changed.filter(({replacesShares}) => replacesShares),
    problems: problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
};

const listsState = changeIn(['horses', 'ownerships', 'owners', 'chargeItems']);

// An upload is checked, paged through and loaded in separate requests, and read once for all.
// A parsed file is large, so a thread keeps only one.
let lastFile;

const openFile = async (db, bytes) => {
  if (lastFile?.db !== db || !lastFile.bytes.equals(bytes)) {
    lastFile = {
      db,
      bytes: Buffer.from(bytes),
      grids: await readGrids(bytes),
      makePlan: untilChanged(makePlan, listsState),
    };
  }
  return lastFile;
};

const store = (db, list, {added, changed, newOwners}, sharesFrom) =>
  changeRecords(db, {
    owners: newOwners,
    [RECORDS[SHEETS[list].kind].list]: [...changed, ...added].map(entry =>
      withSale(entry, sharesFrom),
    ),
  });

const describe = (plan, page) => {
  const {table, entries, added, changed, newOwners, sold, problems} = plan;
  return {
    ...table,
    // In a first list every owner is new.
    unlistedOwners: newOwners
      .slice(0, plan.books.owners?.size > 0 ? MOST_OWNERS_NAMED : 0)
      .map(({name}) => name),
    counts: {
      added: added.length,
      changed: changed.length,
      unchanged: entries.length - added.length - changed.length,
      newOwners: newOwners.length,
      sold: sold.length,
      problems: problems.length,
    },
    problems: problems.slice(0, MOST_PROBLEMS),
    review: reviewRows(plan, page),
  };
};

/**
 * Loads a spreadsheet into a list, all or nothing, and says what it found; `isLoaded`
 * is false after a dry run or a problem. `columns` and `sheet` are as `readTable` takes
 * them, and `sharesFrom` is a date or "correction". Given the `fingerprint` of an earlier
 * check, it stores nothing, and says `isStale`, if the lists or the matches have changed.
 */
export const loadSheet = async (
  db,
  {list, bytes, sheet, columns, sharesFrom, isDryRun, fingerprint, page},
) => {
  refuseOtherOffice(db, 'desk');
  const file = await openFile(db, bytes);
  const {rows, ...table} = readTable(list, file.grids, {sheet, columns});
  return db[isDryRun ? 'read' : 'write'](() => {
    const {dates} = readSettings(db);
    const plan = file.makePlan(db, {list, dates, table}, rows);
    const outcome = {
      ...describe(plan, page),
      fingerprint: plan.fingerprint,
      sharesFromFault: findSharesFromFault(plan.sold, sharesFrom),
    };
    const isStale =
      fingerprint !== undefined && fingerprint !== outcome.fingerprint;
    const isLoaded =
      !isDryRun &&
      !isStale &&
      !outcome.sharesFromFault &&
      plan.problems.length === 0;
    if (isLoaded) {
      store(db, list, plan, sharesFrom);
    }
    return {...outcome, isStale, isLoaded};
  });
};
