import {readFileSync} from 'node:fs';

import {readHorses, readItems, readOwners} from '../services/desk/books.js';
import {loadSheet} from '../services/desk/sheets/load.js';
import {describeProblem} from '../services/desk/sheets/wording.js';

export const samplePath = name => `backend/testing/fixtures/sheets/${name}`;
export const sampleSheet = name => readFileSync(samplePath(name));

export const uploadForm = (content, name = 'list.csv') => {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
};

/** The hidden fields of the page that checks an upload. */
export const hiddenFields = html =>
  Object.fromEntries(
    Array.from(
      html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g),
      match => match.slice(1),
    ),
  );

/** Loads sheets into a stable's database, and reads its lists in the order of their names. */
export const sheetsOf = db => {
  const attempt = (list, content, options) =>
    loadSheet(db, {list, bytes: Buffer.from(content), ...options});
  const faultsOf = ({problems, sharesFromFault}) =>
    [...problems.map(describeProblem), sharesFromFault]
      .filter(Boolean)
      .join('\n');
  const sorted = (records, field = 'name') =>
    [...records.values()].sort((a, b) => a[field].localeCompare(b[field]));
  return {
    db,
    attempt,
    faults: async (...sheet) => faultsOf(await attempt(...sheet)),
    load: async (...sheet) => {
      const outcome = await attempt(...sheet);
      if (!outcome.isLoaded) {
        throw new Error(faultsOf(outcome));
      }
      return outcome.counts;
    },
    horses: () => {
      const owners = readOwners(db);
      return sorted(readHorses(db)).map(horse => ({
        ...horse,
        shares: Object.fromEntries(
          horse.ownerships.map(share => [
            owners.get(share.ownerId)?.name,
            share.sharePercent,
          ]),
        ),
      }));
    },
    owners: () => sorted(readOwners(db)),
    items: () => sorted(readItems(db), 'code'),
  };
};
