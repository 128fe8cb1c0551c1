import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {asTypedRate, draftOf, readTotal} from './chargeDraft';
import {useItemChoice} from './chargeItems';
import {useSlipQuestion} from './chargeSlips';
import {readNumbers, useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useFormSeed, useLocalQuery, useRead} from './localQuery';
import {useRuntime, useSeesPrices} from './runtime';
import {splitEqually} from '../../../contract/apportion.js';
import {countDays} from '../../../contract/days.js';
import {chargeAmount, totalAmount} from '../../../contract/money.js';
import {
  listChargeItems,
  listChargesById,
  listChargesDuring,
} from '../database/charges';
import {listStays} from '../database/stays';
import {withDays} from '../locales/chargeText';
import {billingMonth, today} from '../rules/dates';
import {listLeavers, planDays, spanOf} from '../rules/dayPlan';
import {addCharges, findChargeProblems} from '../services/charges';

const asFormDays = ({fromDate, date}) => ({firstDay: fromDate, lastDay: date});
const periodOf = ({firstDay, lastDay}) => ({fromDate: firstDay, date: lastDay});

const copyOfCharges = (charges, seesPrices) => {
  const draft = draftOf(charges, seesPrices);
  return {
    ...draft,
    horseIds: [...new Set(charges.map(({horseId}) => horseId))],
    date: draft.date ?? today(),
    quantity: draft.mode === 'days' ? '1' : draft.quantity,
    ...(draft.mode === 'days' && asFormDays(spanOf(charges))),
  };
};

/**
 * A new form may be given `horseId` or `horseIds`, an `itemCode`, a `date`, a
 * `period` to charge by the day, or `copyOf`, the ids of charges to enter again.
 */
export const useNewChargeSeed = ({
  horseId,
  horseIds,
  itemCode = '',
  date = today(),
  period,
  copyOf,
}) => {
  const seesPrices = useSeesPrices();
  return useFormSeed(async sql => {
    const item =
      itemCode &&
      (await listChargeItems(sql)).find(({code}) => code === itemCode);
    const seed = {
      horseIds: horseIds ?? (horseId ? [horseId] : []),
      itemCode,
      mode: period ? 'days' : 'each',
      date,
      ...asFormDays(period ?? billingMonth()),
      quantity: '1',
      ...(seesPrices && {
        rate: asTypedRate(item?.defaultRate),
        wasDefaultRate: true,
        total: '',
      }),
      description: '',
      dayChoices: {},
      leavesOutOthers: false,
      ...(copyOf &&
        copyOfCharges(await listChargesById(sql, copyOf), seesPrices)),
    };
    return {...seed, isSeveral: seed.horseIds.length > 1};
  });
};

export const findPeriodFaults = period =>
  [
    ...(period.fromDate ? [] : [{field: 'fromDate', code: 'required'}]),
    ...findChargeProblems([period], ['fromDate', 'date']),
  ].map(({field, ...problem}) => ({
    ...problem,
    field: field === 'date' ? 'lastDay' : 'firstDay',
  }));

// Changed dates may reach beyond the period.
const daysConcerned = values =>
  values.mode === 'days' && findPeriodFaults(periodOf(values)).length === 0
    ? spanOf([
        periodOf(values),
        ...Object.values(values.dayChoices).flatMap(({span}) => span ?? []),
      ])
    : null;

const readChargedDays = (sql, days, itemCode) =>
  days ? listChargesDuring(sql, days, {itemCode, withOthersByDay: true}) : [];

const planOf = (values, stays, charged) => {
  const {horseIds, isSeveral, itemCode, dayChoices, leavesOutOthers} = values;
  const period = periodOf(values);
  const chosen = new Set(horseIds);
  return planDays(
    [
      ...(isSeveral && chosen.size > 0
        ? listLeavers(stays, horseIds, period)
        : []),
      ...stays.filter(({id}) => chosen.has(id)),
    ],
    charged,
    {period, itemCode, choices: dayChoices, leavesOutOthers},
  );
};

const LINES_BY_MODE = {
  each: values => {
    const {
      values: {date, quantity, rate},
      problems,
    } = readNumbers(values, ['quantity', 'rate']);
    // Before a horse is chosen, the form still shows what one would cost.
    const horseIds = values.horseIds.length > 0 ? values.horseIds : [''];
    return {
      problems,
      lines: horseIds.map(horseId => ({horseId, date, quantity, rate})),
    };
  },
  split: ({horseIds, date, total: typed}) => {
    const {total, problems} = readTotal(typed);
    const rates =
      problems.length > 0 ? [] : splitEqually(total, horseIds.length);
    return {
      problems,
      lines: horseIds.map((horseId, index) => ({
        horseId,
        date,
        quantity: 1,
        rate: rates[index],
      })),
    };
  },
  days: (values, stays, charged) => {
    const faults = findPeriodFaults(periodOf(values));
    const {
      values: {rate},
      problems,
    } = readNumbers(values, ['rate']);
    const plans = faults.length > 0 ? [] : planOf(values, stays, charged);
    const lines = plans
      .filter(({isTicked}) => isTicked)
      .flatMap(({horse, stretches}) =>
        stretches.map(days => ({
          horseId: horse.id,
          ...days,
          quantity: countDays(days.fromDate, days.date),
          rate,
        })),
      );
    return {problems: [...faults, ...problems], lines, plans};
  },
};

const findMissing = ({horseIds, itemCode, mode}, lines) =>
  [
    horseIds.length === 0 && {field: 'horseIds', code: 'required'},
    !itemCode && {field: 'itemCode', code: 'required'},
    mode === 'days' &&
      horseIds.length > 0 &&
      lines.length === 0 && {field: 'dayChoices', code: 'noDays'},
  ].filter(Boolean);

/** `onSaved` gets the start of the next form if the user asked for another. */
export const useNewCharges = (seed, onSaved) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const read = useRead();
  const questionSlips = useSlipQuestion();
  const wantsAnother = useRef(false);

  const save = async values => {
    const {mode, itemCode, description, horseIds, date} = values;
    const {lines, problems} = await read(async sql =>
      LINES_BY_MODE[mode](
        values,
        mode === 'days' && (await listStays(sql)),
        await readChargedDays(sql, daysConcerned(values), itemCode),
      ),
    );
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
  const {mode, itemCode, dayChoices} = values;
  const days = daysConcerned(values);
  const {data: stays} = useLocalQuery(['stays'], listStays);
  const {data: charged} = useLocalQuery(['chargedDays', days, itemCode], sql =>
    readChargedDays(sql, days, itemCode),
  );
  const {lines, plans, problems} = useMemo(
    () => LINES_BY_MODE[values.mode](values, stays ?? [], charged ?? []),
    [values, stays, charged],
  );
  const names = useMemo(
    () => new Map((stays ?? []).map(({id, name}) => [id, name])),
    [stays],
  );
  const amountOf = ({quantity, rate}) =>
    chargeAmount(quantity, rate ?? choice.item?.defaultRate ?? null);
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
      amount: problems.length > 0 ? null : totalAmount(lines.map(amountOf)),
    }),
  };
};
