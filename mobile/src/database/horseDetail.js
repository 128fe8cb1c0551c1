import {listChargesOfHorse} from './charges.js';
import {findEditable} from './editables.js';
import {isHorseReferredTo, listSharesOfHorse} from './horses.js';
import {listOwnersLeftOver} from './newOwners.js';
import {listNotesOfHorse} from './notes.js';
import {listEdits} from './pending.js';
import {withOwnerNames} from './shareNames.js';
import {readSyncMeta} from './syncMeta.js';

const RECENT_CHARGES = 5;

export const readHorseDetail = async (sql, id) => {
  const horse = await findEditable(sql, 'horse', id);
  if (!horse) {
    return null;
  }
  const {horseBirthday, pricesAt} = await readSyncMeta(sql);
  const charges = await listChargesOfHorse(sql, id, RECENT_CHARGES + 1);
  return {
    ...horse,
    horseBirthday,
    pricesAt,
    edits: await listEdits(sql, 'horse', horse),
    earlierShares: await withOwnerNames(
      sql,
      'earlierShares',
      horse.earlierShares,
    ),
    shares: await listSharesOfHorse(sql, id),
    charges: charges.slice(0, RECENT_CHARGES),
    hasMoreCharges: charges.length > RECENT_CHARGES,
    notes: await listNotesOfHorse(sql, id),
    ownersLeftOver: await listOwnersLeftOver(sql, id),
    isReferredTo: await isHorseReferredTo(sql, id),
  };
};
