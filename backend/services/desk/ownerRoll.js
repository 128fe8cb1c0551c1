import {sortedByKey, textOf} from './books.js';
import {comparableName, sortKeyOf} from '../../../contract/nameKeys.js';
import {keptWith} from '../../../contract/remember.js';

const entryOf = keptWith(owner => {
  const name = textOf(owner.name);
  const sortKey = sortKeyOf(name);
  return {id: owner.id, sortKey, nameKey: comparableName(name, sortKey)};
});

/**
 * The owners' `ids` in the order of their names. `findFault(ownerIds)` gives the
 * `ownerId` of the first who cannot be invoiced, if any, with the `cause`.
 */
export const rollOf = keptWith(owners => {
  const entries = Array.from(owners.values(), entryOf);
  const firstCalled = new Map();
  const causes = new Map();
  // Accounting programs match owners by name.
  for (const {id, nameKey} of entries) {
    if (!nameKey) {
      causes.set(id, 'ownerNameless');
    } else if (firstCalled.has(nameKey)) {
      causes.set(id, 'namesake').set(firstCalled.get(nameKey), 'namesake');
    } else {
      firstCalled.set(nameKey, id);
    }
  }
  const causeOf = id => (owners.has(id) ? causes.get(id) : 'ownerGone');
  return {
    ids: sortedByKey(entries).map(({id}) => id),
    findFault: keptWith(ownerIds => {
      const ownerId = ownerIds.find(causeOf);
      return ownerId ? {cause: causeOf(ownerId), ownerId} : null;
    }),
  };
});
