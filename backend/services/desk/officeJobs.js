import {readSettings} from './settings.js';

export const OFFICE_JOBS = {
  readSettings: {run: readSettings},
};
