import {requireEditable} from './editables.js';
import {revertEditable} from '../database/editables.js';
import {isHorseReferredTo} from '../database/horses.js';
import {
  isNewOwnerReferredTo,
  listOwnersLeftOver,
} from '../database/newOwners.js';
import {deleteRow} from '../database/rows.js';
import {Failure} from '../failure.js';

const IS_REFERRED_TO = {horse: isHorseReferredTo, owner: isNewOwnerReferredTo};

const revert = async (sql, kind, id) => {
  const record = await requireEditable(sql, kind, id);
  if (record.isSealed) {
    throw new Failure('sealed');
  }
  if (record.changeState === 'new' && (await IS_REFERRED_TO[kind](sql, id))) {
    throw new Failure(`${kind}InUse`);
  }
  await revertEditable(sql, kind, record);
};

/** Undoes a horse's unexported edits, or removes a new one. Owners who were created for it go too. */
export const revertHorse = (runtime, id) =>
  runtime.db.write(async sql => {
    const owners = await listOwnersLeftOver(sql, id);
    await revert(sql, 'horse', id);
    for (const owner of owners) {
      await deleteRow(sql, 'owners', owner.id);
    }
  });

/** Undoes an owner's unexported edits, or removes a new one. */
export const revertOwner = (runtime, id) =>
  runtime.db.write(sql => revert(sql, 'owner', id));
