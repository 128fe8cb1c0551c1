import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {postToast} from './feedback';
import {useChangingQuery, useLocalQuery} from './localQuery';
import {readOwnerDetail} from '../database/ownerDetail';
import {readOwnerMonth} from '../database/ownerMonth';
import {listOwners} from '../database/owners';
import {openLink} from '../device/links';
import {monthOf, today} from '../rules/dates';

export const useOwnerList = () => useLocalQuery(['owners'], listOwners);

export const useOwnerDetail = id =>
  useLocalQuery(['owner', id], sql => readOwnerDetail(sql, id));

export const useOwnerMonth = id => {
  const [month, setMonth] = useState(() => monthOf(today()));
  return {
    month,
    stepMonth: offset => setMonth(monthOf(month.date, offset)),
    query: useChangingQuery(['ownerMonth', id, month], sql =>
      readOwnerMonth(sql, id, month),
    ),
  };
};

/** Gives a function that hands a link to the phone's app for a "call" or for "mail". */
export const useContacting = () => {
  const {t} = useTranslation();
  return async (way, link) => {
    if (!(await openLink(link))) {
      postToast(t(`owner.notOpened.${way}`));
    }
  };
};
