import {findEditable} from './editables.js';
import {isNewOwnerReferredTo} from './newOwners.js';
import {listHorsesOfOwner} from './owners.js';
import {listEdits} from './pending.js';
import {readSyncMeta} from './syncMeta.js';

export const readOwnerDetail = async (sql, id) => {
  const owner = await findEditable(sql, 'owner', id);
  return (
    owner && {
      ...owner,
      pricesAt: (await readSyncMeta(sql)).pricesAt,
      edits: await listEdits(sql, 'owner', owner),
      horses: await listHorsesOfOwner(sql, id),
      isReferredTo:
        owner.changeState === 'new' && (await isNewOwnerReferredTo(sql, id)),
    }
  );
};
