import {asTypedRate, draftOf} from './chargeDraft';
import {useFormSeed} from './localQuery';
import {useSeesPrices} from './runtime';
import {listChargeItems, listChargesById} from '../database/charges';
import {billingMonth, today} from '../rules/dates';
import {spanOf} from '../rules/dayPlan';

const asFormDays = ({fromDate, date}) => ({firstDay: fromDate, lastDay: date});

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
