import {useMemo, useState} from 'react';

import {searchHorses} from '../rules/horseSearch';
import {filterByName} from '../rules/nameSearch';

export const useNameSearch = (records, typed) =>
  useMemo(() => filterByName(records ?? [], typed), [records, typed]);

const isActive = horse => horse.status === 'active';

/**
 * The search box and chips over `useHorseList`'s data, for `HorseFinder`.
 * `scope` is "active", "all" or a barn's key. `shown` are the matches within
 * it, and `found` those in the whole stable.
 */
export const useHorseFinder = index => {
  const [typed, setTyped] = useState('');
  const [chosen, setScope] = useState('active');
  // A barn loses its chip when its horses move out.
  const barn = index.barns.find(({key}) => key === chosen);
  const scope = barn || chosen === 'all' ? chosen : 'active';

  const {found, reasonFor} = useMemo(
    () => searchHorses(index, typed),
    [index, typed],
  );
  const shown = useMemo(
    () =>
      scope === 'all'
        ? found
        : found.filter(barn ? horse => barn.horses.has(horse) : isActive),
    [found, scope, barn],
  );
  return {
    typed,
    setTyped,
    scope,
    setScope,
    barn,
    barns: index.barns,
    found,
    shown,
    reasonFor,
    filterKey: `${scope} ${typed}`,
  };
};
