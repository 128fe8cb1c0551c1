const keyOf = (id, field, value) => JSON.stringify([id, field, value]);

/**
 * What the users believe, kept apart from the code under test. Every entered
 * value is unique, so each can be followed to its fate.
 */
export const createLedger = () => {
  const edits = new Set();
  const accountedFor = new Set();
  let counter = 0;

  return {
    charges: new Map(),
    rates: new Map(),
    /** The charge that each reversal is meant to cancel. */
    reversals: new Map(),
    notes: [],
    nextNumber: () => ++counter,
    /** `seen` is the value that the user replaced knowingly. */
    noteEdit: (id, field, {seen, value}) => {
      accountedFor.add(keyOf(id, field, seen));
      edits.add(keyOf(id, field, value));
    },
    /** The value is the final one, was given up, or was reported as overwritten. */
    account: (id, field, value) => accountedFor.add(keyOf(id, field, value)),
    lostEdits: isRemoved =>
      [...edits].filter(
        key => !accountedFor.has(key) && !isRemoved(JSON.parse(key)[0]),
      ),
  };
};
