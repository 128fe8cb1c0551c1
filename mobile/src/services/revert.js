import {requireEditable} from './editables.js';
import {revertEditable} from '../database/editables.js';
import {isHorseReferredTo} from '../database/horses.js';
import {Failure} from '../failure.js';

/** Undoes a horse's unexported edits, or removes a new one. */
export const revertHorse = (runtime, id) =>
  runtime.db.write(async sql => {
    const horse = await requireEditable(sql, 'horse', id);
    if (horse.isSealed) {
      throw new Failure('sealed');
    }
    if (horse.changeState === 'new' && (await isHorseReferredTo(sql, id))) {
      throw new Failure('horseInUse');
    }
    await revertEditable(sql, 'horse', horse);
  });
