import {randomUUID} from 'node:crypto';

import {addTo, byCellKey, groupBy} from './entries.js';
import {comparableName} from '../../../../contract/nameKeys.js';

export const nameKeyOf = ({name}) => comparableName(String(name ?? ''));

/**
 * Finds the owner that a row means, and adds one who is not listed to `created`.
 * `writtenIds` are all those in the sheet: an owner who has one is not another id's namesake.
 */
export const createOwnerFinder = (owners, writtenIds) => {
  const byId = byCellKey(owners);
  const byName = groupBy(owners.values(), nameKeyOf);
  const created = new Set();

  const create = (name, id = randomUUID()) => {
    const owner = {id, name};
    created.add(owner);
    byId.set(id, owner);
    addTo(byName, nameKeyOf(owner), owner);
    return owner;
  };

  return {
    created,
    withId: id => byId.get(id),
    /** Gives `{owner}` or `{fault}`. A new owner keeps an `id` from another stable's download. */
    withName: (name, id) => {
      const namesakes = (byName.get(comparableName(name)) ?? []).filter(
        owner => !id || !writtenIds.has(owner.id),
      );
      return namesakes.length > 1
        ? {
            fault: `${namesakes.length} owners are called “${name}”. Start from a download, whose desk ids tell them apart.`,
          }
        : {owner: namesakes[0] ?? create(name, id)};
    },
  };
};
