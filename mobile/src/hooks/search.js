import {useMemo} from 'react';

import {filterByName} from '../database/nameKeys';

export const useNameSearch = (records, typed) =>
  useMemo(() => filterByName(records ?? [], typed), [records, typed]);
