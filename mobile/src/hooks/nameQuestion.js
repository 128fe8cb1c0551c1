import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {confirm} from './feedback';
import {useRead} from './localQuery';
import {isNameInUse} from '../database/nameKeys';

/** Gives a function that asks before a record takes a name in use, and resolves to whether it may. */
export const useNameQuestion = (kind, record) => {
  const {t} = useTranslation();
  const read = useRead();
  const allowedName = useRef(record.id && record.name);

  return async name => {
    const isFree =
      name === allowedName.current ||
      !(await read(sql => isNameInUse(sql, kind, name, record.id)));
    const isAllowed =
      isFree ||
      (await confirm({
        title: t('changes.namesakeTitle'),
        message: t(`${kind}.namesakeMessage`, {name}),
        action: t('changes.saveAnyway'),
        look: 'primary',
      }));
    if (isAllowed) {
      allowedName.current = name;
    }
    return isAllowed;
  };
};
