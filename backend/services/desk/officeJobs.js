import {readExport, readExportSummaries} from './exportHistory.js';
import {handBack, mayHandBack, takeOver} from './handOver.js';
import {readProgress} from './progress.js';
import {changeSettings, readSettings} from './settings.js';

const UNDO = Symbol('undo');

/** Gives what `work` would give, and stores nothing. */
const rehearse = (db, work) => {
  let outcome;
  try {
    db.write(() => {
      outcome = work();
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) {
      throw error;
    }
  }
  return outcome;
};

export const OFFICE_JOBS = {
  readSettings: {run: readSettings},
  changeSettings: {writes: true, run: changeSettings},
  readProgress: {run: readProgress},
  readExportSummaries: {run: readExportSummaries},
  readExport: {run: readExport},
  previewTakeOver: {
    writes: true,
    run: (db, input) => rehearse(db, () => takeOver(db, input)),
  },
  takeOver: {writes: true, run: takeOver},
  mayHandBack: {run: mayHandBack},
  handBack: {writes: true, run: handBack},
};
