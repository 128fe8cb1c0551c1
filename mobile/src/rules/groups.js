import {groupBy} from '../../../contract/groups.js';

/** Records gathered by `keyOf`, in the order of their first. One without a key stays alone. */
export const gather = (records, keyOf) => [
  ...groupBy(records, record => keyOf(record) || record).values(),
];
