import {findEntryProblems} from '../../../contract/entries.js';
import {refuseProblems} from '../refusal.js';

export const requireDay = (field, label, date) =>
  refuseProblems(
    findEntryProblems('charge', {date}, ['date']).map(() => ({
      field,
      message: `${label} must be a real date, as YYYY-MM-DD.`,
    })),
  );
