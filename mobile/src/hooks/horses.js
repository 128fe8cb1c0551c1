import {useTranslation} from 'react-i18next';

import {confirmAndRun} from './feedback';
import {useLocalQuery} from './localQuery';
import {useRuntime} from './runtime';
import {listChargesOfHorse} from '../database/charges';
import {findEditable} from '../database/editables';
import {readHorseDetail} from '../database/horseDetail';
import {listHorseNames, listHorses} from '../database/horses';
import {readSyncMeta} from '../database/syncMeta';
import {horseAge} from '../rules/age';
import {today} from '../rules/dates';
import {revertHorse} from '../services/revert';

export const useHorseList = () =>
  useLocalQuery(['horses'], async sql => {
    const {horseBirthday} = await readSyncMeta(sql);
    const date = today();
    return (await listHorses(sql)).map(horse =>
      Object.assign(horse, {
        age: horseAge(horse.foalYear, horseBirthday, date),
      }),
    );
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

/** Undoes the edits of a horse, or removes a new one. Resolves to whether it did. */
export const useRevertHorse = ({id, name, changeState}) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const [verb, done] =
    changeState === 'new' ? ['remove', 'removed'] : ['undo', 'undone'];
  return () =>
    confirmAndRun(
      {
        title: t(`horse.${verb}Title`, {name}),
        message: t(`horse.${verb}Message`, {name}),
        action: t(`horse.${verb}`),
        done: t(`horse.${done}`),
      },
      () => revertHorse(runtime, id),
    );
};
