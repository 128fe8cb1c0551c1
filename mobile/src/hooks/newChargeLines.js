import {readTotal} from './chargeDraft';
import {findPeriodFaults, periodOf} from './dayPlan';
import {readNumbers} from './entry';
import {splitEqually} from '../../../contract/apportion.js';
import {countDays} from '../../../contract/days.js';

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
  days: (values, plans) => {
    const faults = findPeriodFaults(periodOf(values));
    const {
      values: {rate},
      problems,
    } = readNumbers(values, ['rate']);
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
    return {problems: [...faults, ...problems], lines};
  },
};

/** The charges that a form's values and day plans stand for, and what is wrong with what was typed. */
export const readLines = (values, plans) =>
  LINES_BY_MODE[values.mode](values, plans);

export const findMissing = ({horseIds, itemCode, mode}, lines) =>
  [
    horseIds.length === 0 && {field: 'horseIds', code: 'required'},
    !itemCode && {field: 'itemCode', code: 'required'},
    mode === 'days' &&
      horseIds.length > 0 &&
      lines.length === 0 && {field: 'dayChoices', code: 'noDays'},
  ].filter(Boolean);
