import {randomUUID} from 'node:crypto';

import {byCellKey} from './entries.js';
import {addTo} from '../../../../contract/groups.js';
import {comparableName} from '../../../../contract/nameKeys.js';
import {remember} from '../../../../contract/remember.js';
import {textOf} from '../books.js';

/**
 * Finds the owner that a row means, and adds one who is not listed to `created`.
 * `writtenIds` are all those in the sheet: an owner who has one is not another id's namesake.
 */
export const createOwnerFinder = (owners, writtenIds) => {
  const byId = byCellKey(owners);
  const byName = new Map();
  const unwrittenByName = new Map();
  const created = [];
  const keyOf = remember(comparableName);

  const index = owner => {
    const key = keyOf(textOf(owner.name));
    addTo(byName, key, owner);
    if (!writtenIds.has(owner.id)) {
      addTo(unwrittenByName, key, owner);
    }
  };
  owners.forEach(index);

  const create = (name, id = randomUUID()) => {
    const owner = {id, name};
    created.push(owner);
    byId.set(id, owner);
    index(owner);
    return owner;
  };

  return {
    created,
    withId: id => byId.get(id),
    /** Gives `{owner}` or `{fault}`. A new owner keeps an `id` from another stable's download. */
    withName: (name, id) => {
      const namesakes = (id ? unwrittenByName : byName).get(keyOf(name)) ?? [];
      return namesakes.length > 1
        ? {
            fault: `${namesakes.length} owners are called “${name}”. Start from a download, whose desk ids tell them apart.`,
          }
        : {owner: namesakes[0] ?? create(name, id)};
    },
  };
};
