import {writeRunDownload} from './files/runFiles.js';
import {preparePreview, previewInvoice, previewRun} from './preview.js';
import {settleChangedParts} from './rebills.js';
import {resumeInvoicing} from './resume.js';
import {reverseCharge} from './reverse.js';
import {
  createRun,
  readRun,
  readRunTotals,
  requireRun,
  withdrawRun,
} from './runs.js';
import {changeSettings} from './settings.js';
import {groupBy} from '../../../contract/groups.js';
import {findLatestRun, listRuns} from '../../database/runs.js';

// A job gives one page's worth, since all that it gives is copied between threads.
const pageOf = (rows, {offset, limit}) => rows.slice(offset, offset + limit);

/** A preview with the `counts` of its lists, and a page of one of them as `rows`. */
const readPreviewPage = (db, {through, list, range}) => {
  const {invoices, held, doubles, changedParts, ...head} = previewRun(db, {
    through,
    range: list === 'invoices' ? range : {limit: 0},
  });
  const lists = {
    held,
    doubles,
    changed: [...groupBy(changedParts, ({charge}) => charge.horseId).values()],
  };
  return {
    ...head,
    firstProblem: held[0]?.problem,
    problemCount: new Set(held.map(({problem}) => problem)).size,
    counts: {
      held: held.length,
      doubles: doubles.length,
      changed: changedParts.length,
    },
    rows: list in lists ? pageOf(lists[list], range) : invoices,
    rowCount: lists[list]?.length ?? head.invoiceCount,
  };
};

const readRunPage = (db, {number, range}) => {
  const {invoices, ...run} = readRunTotals(db, number);
  return {
    ...run,
    rows: pageOf(invoices, range),
    isLatest: findLatestRun(db).number === number,
  };
};

const readRunLines = (db, {number, range: {offset, limit}}) =>
  readRun(db, number, (_, index) => index >= offset && index < offset + limit);

export const INVOICE_JOBS = {
  readPreviewPage: {run: readPreviewPage},
  preparePreview: {run: preparePreview},
  previewInvoice: {run: previewInvoice},
  listRuns: {run: listRuns},
  findLatestRun: {run: findLatestRun},
  readRunHead: {run: (db, {number}) => requireRun(db, number)},
  readRunPage: {run: (db, input) => db.read(() => readRunPage(db, input))},
  readRunLines: {run: readRunLines},
  writeRunDownload: {writes: true, run: writeRunDownload},
  chooseDateOrder: {
    writes: true,
    run: (db, {dates}) => changeSettings(db, {dates}),
  },
  createRun: {writes: true, run: createRun},
  withdrawRun: {writes: true, run: (db, {number}) => withdrawRun(db, number)},
  reverseCharge: {writes: true, run: reverseCharge},
  settleChangedParts: {writes: true, run: settleChangedParts},
  resumeInvoicing: {writes: true, run: resumeInvoicing},
};
