import {useState} from 'react';

import {useChargeItems} from './chargeItems';
import {usePagedQuery} from './localQuery';
import {findChargeLines, findHorsesLacking} from '../database/chargeMonth';
import {monthOf, today} from '../rules/dates';

/**
 * The Charges list and its filters. This phone's opens on any month, so that a
 * charge shows once it is saved, whatever its date.
 */
export const useChargeList = () => {
  const [chosen, setChosen] = useState({
    isWholeStable: false,
    month: null,
    itemCode: '',
    typed: '',
  });
  const choose = change => setChosen(before => ({...before, ...change}));
  const {isWholeStable, itemCode} = chosen;
  const thisMonth = monthOf(today());
  const month = chosen.month ?? (isWholeStable ? thisMonth : null);
  const filter = {...chosen, month};

  const stepMonth = offset => {
    const next = month ? monthOf(month.date, offset) : thisMonth;
    choose({month: isWholeStable || next.date <= thisMonth.date ? next : null});
  };
  const paged = usePagedQuery(['charges', filter], async (sql, limit) => ({
    ...(await findChargeLines(sql, filter, limit)),
    filter,
    lacking: itemCode
      ? await findHorsesLacking(sql, itemCode, month ?? thisMonth)
      : null,
  }));
  return {...paged, filter, choose, stepMonth, items: useChargeItems()};
};

/** The start of a form that charges the horses that lack an item. */
export const formForLacking = ({horseIds, itemCode, month, isByDay}) => ({
  horseIds,
  itemCode,
  // Today, or the month's nearest day to it.
  date: [month.fromDate, today(), month.date].sort()[1],
  ...(isByDay && {period: month}),
});
