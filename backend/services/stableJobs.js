import {collectPage} from './collect.js';
import {INVOICE_JOBS} from './desk/invoiceJobs.js';
import {LIST_JOBS} from './desk/listJobs.js';
import {OFFICE_JOBS} from './desk/officeJobs.js';
import {readLetterhead} from './desk/settings.js';
import {claimOffice} from './office.js';
import {checkRecordCount} from './packageCheck.js';
import {publishSnapshot} from './publish.js';
import {receiveExport} from './receiveExport.js';
import {parseJson} from './refusal.js';
import {findMissingPackages} from './resends.js';
import {buildGzippedSnapshot, prepareSnapshot} from './snapshot.js';
import {storedRecords} from './stableRecords.js';
import {readStatus} from './status.js';

const parseBody = bytes => parseJson(bytes ?? Buffer.alloc(0), 'The body');

export const DESK_JOBS = {...INVOICE_JOBS, ...LIST_JOBS, ...OFFICE_JOBS};

/**
 * All that a request does with a stable's database. A job may run in another
 * thread, so it takes and gives plain data, and parses a large body itself.
 */
export const STABLE_JOBS = {
  ...DESK_JOBS,
  publish: {
    writes: true,
    run: (db, {bytes}) => publishSnapshot(db, parseBody(bytes)),
  },
  receiveExport: {
    writes: true,
    run: (db, {user, bytes}) => {
      checkRecordCount(bytes ?? []);
      return receiveExport(db, user, parseBody(bytes));
    },
  },
  collect: {
    writes: true,
    run: (db, {after}) =>
      db.write(() => {
        claimOffice(db, 'program');
        return collectPage(db, after);
      }),
  },
  readStatus: {run: readStatus},
  prepareSnapshot: {run: prepareSnapshot},
  buildSnapshot: {run: buildGzippedSnapshot},
  findMissing: {run: (db, {packageIds}) => findMissingPackages(db, packageIds)},
  readNoteContext: {
    run: (db, {horseId}) => ({
      letterhead: readLetterhead(db),
      horseName: String(storedRecords(db).find('horses', horseId)?.name ?? ''),
    }),
  },
};
