import {readExport, readExportSummaries} from './exportHistory.js';
import {handBack, mayHandBack, previewTakeOver, takeOver} from './handOver.js';
import {readProgress} from './progress.js';
import {changeSettings, readSettings} from './settings.js';

export const OFFICE_JOBS = {
  readSettings: {run: readSettings},
  changeSettings: {writes: true, run: changeSettings},
  readProgress: {run: readProgress},
  readExportSummaries: {run: readExportSummaries},
  readExport: {run: readExport},
  previewTakeOver: {run: previewTakeOver},
  takeOver: {writes: true, run: takeOver},
  mayHandBack: {run: mayHandBack},
  handBack: {writes: true, run: handBack},
};
