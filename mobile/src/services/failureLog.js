import pLimit from 'p-limit';
import * as v from 'valibot';

import {describeCauses, listFrames} from './failureCauses.js';

export const MOST_ENTRIES = 50;

// The user did these, and nothing went wrong.
const NOT_FAILURES = ['cancelled', 'invalid'];

const storedEntries = v.array(
  v.object({
    time: v.string(),
    stage: v.string(),
    count: v.number(),
    causes: v.array(v.string()),
    frames: v.array(v.string()),
  }),
);

const signatureOf = ({stage, causes, frames}) =>
  JSON.stringify([stage, causes, frames]);

/** A repeat is counted, so that a day without a signal pushes out no crash. */
const withEntry = (entries, entry) => {
  const same = entries.find(held => signatureOf(held) === signatureOf(entry));
  return [
    {...entry, count: (same?.count ?? 0) + 1},
    ...entries.filter(held => held !== same),
  ].slice(0, MOST_ENTRIES);
};

/** The latest failures, newest first, in a `file` of `{read, write}` apart from the database. */
export const createFailureLog = file => {
  const enqueue = pLimit(1);
  // What a full disk would not take can still be shared until the app closes.
  let unwritten = null;

  const load = async () => {
    try {
      return unwritten ?? v.parse(storedEntries, JSON.parse(await file.read()));
    } catch {
      return [];
    }
  };

  const add = async (stage, error, componentStack) => {
    if (NOT_FAILURES.includes(error?.code)) {
      return;
    }
    const {causes, frames} = describeCauses(error);
    unwritten = withEntry(await load(), {
      time: new Date().toISOString(),
      stage,
      causes,
      frames: [...frames, ...listFrames(componentStack)],
    });
    await file.write(JSON.stringify(unwritten));
    unwritten = null;
  };

  return {
    list: () => enqueue(load),
    /** Never rejects, since there is nowhere left to report that. */
    add: (...failure) => enqueue(add, ...failure).catch(() => {}),
  };
};
