import {useRead} from './localQuery';
import {WHOLE_HORSE, splitEvenly} from '../../../contract/shares.js';
import {newId} from '../database/rows';

/** What can be done to the shares in a horse's form. Each holds its percentage as `typed`. */
export const useShareEdits = entry => {
  const read = useRead();
  const change = edit =>
    entry.set({ownerships: edit(entry.latest.current.ownerships)});

  return {
    /** An owner without an id is created when the horse is saved. */
    addShare: async ({id, name, email}) => {
      const ownerId = id ?? (await read(newId));
      change(shares => [
        ...shares,
        {
          ownerId,
          name,
          email,
          isNewOwner: !id,
          typed: shares.length === 0 ? String(WHOLE_HORSE) : '',
        },
      ]);
    },
    typeShare: (index, typed) =>
      change(shares =>
        shares.map((share, at) => (at === index ? {...share, typed} : share)),
      ),
    removeShare: index =>
      change(shares => shares.filter((share, at) => at !== index)),
    splitShares: () =>
      change(shares =>
        splitEvenly(shares.length).map((percent, at) => ({
          ...shares[at],
          typed: String(percent),
        })),
      ),
  };
};
