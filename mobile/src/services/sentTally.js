import {
  EXPORTED_KINDS,
  LISTS,
  TRACKED_KINDS,
} from '../../../contract/fields.js';

/** Counts what the packages of one tap took to the office. A horse in two of them is one horse. */
export const createSentTally = () => {
  const packages = [];
  const countOf = kind => {
    const list = LISTS[kind];
    return TRACKED_KINDS.includes(kind)
      ? new Set(packages.flatMap(({sent}) => sent[list].map(({id}) => id))).size
      : packages.reduce((sum, {accepted}) => sum + accepted[list], 0);
  };
  return {
    add: ({body}, {accepted}) => {
      packages.push({sent: JSON.parse(body), accepted});
    },
    counts: () =>
      Object.fromEntries(
        EXPORTED_KINDS.map(kind => [LISTS[kind], countOf(kind)]),
      ),
  };
};
