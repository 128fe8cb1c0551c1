import {useTranslation} from 'react-i18next';

import {useEarlierStayOffer} from './earlierStay';
import {readNumbers, useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed} from './localQuery';
import {useNameQuestion} from './nameQuestion';
import {useRuntime} from './runtime';
import {useSaleQuestion} from './sales';
import {useShareEdits} from './shareEdits';
import {pickFields} from '../../../contract/fields.js';
import {normaliseFields} from '../../../contract/fieldTypes.js';
import {changedFields} from '../../../contract/merge.js';
import {findEditable} from '../database/editables';
import {listSharesOfHorse} from '../database/horses';
import {readSyncMeta} from '../database/syncMeta';
import {horseAge} from '../rules/age';
import {today} from '../rules/dates';
import {stayAfter} from '../rules/stay';
import {readNumber} from '../rules/typedNumbers';
import {findEditableProblems} from '../services/editables';
import {saveHorse} from '../services/horses';

export const useHorseSeed = ({id, name}) =>
  useFormSeed(async sql => {
    const horse = id
      ? await findEditable(sql, 'horse', id)
      : normaliseFields('horse', {name, status: 'active', arrivedOn: today()});
    return (
      horse && {
        horse,
        shares: id ? await listSharesOfHorse(sql, id) : [],
        horseBirthday: (await readSyncMeta(sql)).horseBirthday,
      }
    );
  });

const asTyped = ({horse, shares}) => ({
  ...normaliseFields('horse', horse),
  foalYear: String(horse.foalYear ?? ''),
  ownerships: shares.map(({ownerId, name, sharePercent}) => ({
    ownerId,
    name,
    typed: String(sharePercent ?? ''),
  })),
});

const readTyped = entered => {
  const {values, problems} = readNumbers(entered, ['foalYear']);
  if (entered.ownerships) {
    values.ownerships = entered.ownerships.map(({ownerId, typed}, index) => {
      const {value, problem} = readNumber('sharePercent', typed);
      if (problem) {
        problems.push({field: 'ownerships', index, ...problem});
      }
      return {ownerId, sharePercent: value};
    });
  }
  return {values, problems};
};

export const useHorseEntry = (seed, onSaved) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {id} = seed.horse;
  const mayUseName = useNameQuestion('horse', seed.horse);
  const mayEndStay = useEarlierStayOffer(seed.horse);
  const [saleQuestion, askSaleDay] = useSaleQuestion(seed.horse);

  const save = async entered => {
    const {values, problems} = readTyped(entered);
    // "25.0" for 25 is no change, and must not put old shares through the rules.
    const changes = id
      ? pickFields(
          values,
          changedFields('horse', seed.horse, {...seed.horse, ...values}),
        )
      : values;
    problems.push(
      ...findEditableProblems('horse', changes, {isNew: !id, held: seed.horse}),
    );
    if (problems.length > 0) {
      return {problems};
    }
    if (changes.name && !(await mayUseName(changes.name.trim()))) {
      return undefined;
    }
    if (!(await mayEndStay(changes))) {
      return undefined;
    }
    const sale = await askSaleDay(changes);
    if (!sale) {
      return undefined;
    }
    const newOwners = (entered.ownerships ?? [])
      .filter(share => share.isNewOwner)
      .map(({ownerId, name, email}) => ({id: ownerId, name, email}));
    const saved = await saveHorse(runtime, {
      id,
      changes,
      newOwners,
      ...sale,
      seen: seed.horse,
    });
    postToast(t('horse.saved'));
    return {saved};
  };

  const entry = useEntry({initial: asTyped(seed), isNew: !id, save, onSaved});
  useLeaveGuard(entry);
  const {value: foalYear = null} = readNumber(
    'foalYear',
    entry.values.foalYear,
  );

  return {
    ...entry,
    ...useShareEdits(entry),
    saleQuestion,
    setStatus: status =>
      entry.set({
        status,
        ...stayAfter(seed.horse, entry.latest.current.status, status),
      }),
    age: horseAge(foalYear, seed.horseBirthday, today()),
  };
};
