import {useMemo} from 'react';

import {useLocalQuery} from './localQuery';
import {listChargesDuring} from '../database/charges';
import {listStays} from '../database/stays';
import {listLeavers, planDays, spanOf} from '../rules/dayPlan';
import {findChargeProblems} from '../services/charges';

// Which days a new form charges each horse. Its period is `firstDay` to `lastDay`.

export const periodOf = ({firstDay, lastDay}) => ({
  fromDate: firstDay,
  date: lastDay,
});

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
  listChargesDuring(sql, days, {itemCode, withOthersByDay: true});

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

/** The plans for a form's values, from the copy as it is now. None unless it charges by the day. */
export const readPlans = async (sql, values) => {
  const days = daysConcerned(values);
  return days
    ? planOf(
        values,
        await listStays(sql),
        await readChargedDays(sql, days, values.itemCode),
      )
    : [];
};

/** The same for the screen, from every horse's `stays`. Typing a rate or a description plans nothing again. */
export const usePlans = (values, stays) => {
  const {horseIds, isSeveral, itemCode, firstDay, lastDay} = values;
  const {dayChoices, leavesOutOthers} = values;
  const days = daysConcerned(values);
  const isPlanned = days !== null;
  const {data: charged} = useLocalQuery(['chargedDays', days, itemCode], sql =>
    isPlanned ? readChargedDays(sql, days, itemCode) : [],
  );
  return useMemo(
    () =>
      isPlanned && stays
        ? planOf(
            {
              horseIds,
              isSeveral,
              itemCode,
              firstDay,
              lastDay,
              dayChoices,
              leavesOutOthers,
            },
            stays,
            charged ?? [],
          )
        : [],
    [
      isPlanned,
      horseIds,
      isSeveral,
      itemCode,
      firstDay,
      lastDay,
      dayChoices,
      leavesOutOthers,
      stays,
      charged,
    ],
  );
};
