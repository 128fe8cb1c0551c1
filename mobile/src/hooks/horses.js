import {useLocalQuery} from './localQuery';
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
  useLocalQuery(['horseCharges', id], async sql => ({
    name: (await findEditable(sql, 'horse', id))?.name,
    charges: await listChargesOfHorse(sql, id),
  }));

export const useHorseNames = () =>
  useLocalQuery(['horseNames'], listHorseNames);
