import {useLocalQuery, usePagedQuery} from './localQuery';
import {listChargesOfHorse} from '../database/charges';
import {findEditable} from '../database/editables';
import {readHorseDetail} from '../database/horseDetail';
import {listHorseNames, listHorses} from '../database/horses';
import {readSyncMeta} from '../database/syncMeta';
import {horseAge} from '../rules/age';
import {today} from '../rules/dates';
import {indexHorses} from '../rules/horseSearch';

/** Every horse as `horses`, with what `useHorseFinder` needs to search them. */
export const useHorseList = () =>
  useLocalQuery(['horses'], async sql => {
    const {horseBirthday} = await readSyncMeta(sql);
    const date = today();
    const horses = await listHorses(sql);
    for (const horse of horses) {
      horse.age = horseAge(horse.foalYear, horseBirthday, date);
    }
    return indexHorses(horses);
  });

export const useHorseDetail = id =>
  useLocalQuery(['horse', id], async sql => {
    const horse = await readHorseDetail(sql, id);
    return (
      horse && {
        ...horse,
        age: horseAge(horse.foalYear, horse.horseBirthday, today()),
      }
    );
  });

export const useHorseCharges = id =>
  usePagedQuery(['horseCharges', id], async (sql, limit) => {
    const charges = await listChargesOfHorse(sql, id, limit + 1);
    return {
      name: (await findEditable(sql, 'horse', id))?.name,
      charges: charges.slice(0, limit),
      hasMore: charges.length > limit,
    };
  });

export const useHorseNames = () =>
  useLocalQuery(['horseNames'], listHorseNames);
