import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useItemChoice} from './chargeItems';
import {useSlipQuestion} from './chargeSlips';
import {periodOf, readPlans, usePlans} from './dayPlan';
import {useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useLocalQuery, useRead} from './localQuery';
import {findMissing, readLines} from './newChargeLines';
import {useRuntime} from './runtime';
import {listStays} from '../database/stays';
import {withDays} from '../locales/chargeText';
import {addCharges, findChargeProblems} from '../services/charges';

/** `onSaved` gets the start of the next form if the user asked for another. */
export const useNewCharges = (seed, onSaved) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const read = useRead();
  const questionSlips = useSlipQuestion();
  const wantsAnother = useRef(false);

  const save = async values => {
    const {mode, itemCode, description, horseIds, date} = values;
    const plans = await read(sql => readPlans(sql, values));
    const {lines, problems} = readLines(values, plans);
    const entered = lines.map(line => ({
      ...line,
      itemCode,
      description: withDays(description, line),
    }));
    problems.push(
      ...findMissing(values, lines),
      ...findChargeProblems(entered),
    );
    if (problems.length > 0) {
      return {problems};
    }
    const charges = await questionSlips(entered, {maySkip: true});
    if (!charges) {
      return undefined;
    }
    await addCharges(runtime, charges, {
      wasDefaultRate: mode !== 'split' && values.wasDefaultRate,
    });
    postToast(t('charge.saved', {count: charges.length}));
    return {
      saved: {
        next: wantsAnother.current && {
          horseIds,
          date,
          ...(mode === 'days' && {period: periodOf(values)}),
        },
      },
    };
  };

  const entry = useEntry({
    initial: seed,
    isNew: true,
    save,
    onSaved: ({next}) => onSaved(next),
  });
  useLeaveGuard(entry);
  const {values} = entry;
  const choice = useItemChoice(entry);
  const {mode, dayChoices} = values;
  const {data: stays} = useLocalQuery(['stays'], listStays);
  const plans = usePlans(values, stays);
  const {lines, problems} = readLines(values, plans);
  const names = useMemo(
    () => new Map((stays ?? []).map(({id, name}) => [id, name])),
    [stays],
  );
  const submitting = another => () => {
    wantsAnother.current = another;
    return entry.submit();
  };

  return {
    ...entry,
    ...choice,
    lines,
    plans,
    nameOf: id => names.get(id),
    submit: submitting(false),
    submitAndAdd: submitting(true),
    chooseHorses: (horseIds, isSeveral) =>
      entry.set({
        horseIds,
        isSeveral,
        ...(mode === 'split' && horseIds.length < 2 && {mode: 'each'}),
      }),
    chooseDays: (horseId, chosen) =>
      entry.set({
        dayChoices: {
          ...dayChoices,
          [horseId]: {...dayChoices[horseId], ...chosen},
        },
      }),
    ...('rate' in values && {
      amount: problems.length > 0 ? null : choice.totalOf(lines),
    }),
  };
};
