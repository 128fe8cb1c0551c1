import {useTranslation} from 'react-i18next';

import {postToast} from './feedback';
import {useLocalQuery} from './localQuery';
import {readOwnerDetail} from '../database/ownerDetail';
import {listOwners} from '../database/owners';
import {openLink} from '../device/links';

export const useOwnerList = () => useLocalQuery(['owners'], listOwners);

export const useOwnerDetail = id =>
  useLocalQuery(['owner', id], sql => readOwnerDetail(sql, id));

/** Gives a function that hands a link to the phone's app for a "call" or for "mail". */
export const useContacting = () => {
  const {t} = useTranslation();
  return async (way, link) => {
    if (!(await openLink(link))) {
      postToast(t(`owner.notOpened.${way}`));
    }
  };
};
