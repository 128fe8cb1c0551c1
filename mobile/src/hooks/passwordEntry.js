import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useEntry} from './entry';
import {postToast} from './feedback';
import {useLeaveGuard} from './leaveGuard';
import {useRuntime} from './runtime';
import {changeOwnPassword} from '../services/ownPassword';

export const usePasswordEntry = onSaved => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const [inDoubt] = useState(() => new Set());

  const entry = useEntry({
    initial: {password: '', newPassword: '', repeatedPassword: ''},
    isNew: true,
    stage: 'password',
    save: async typed => {
      await changeOwnPassword(runtime, typed, [...inDoubt]).catch(failure => {
        if (failure.code === 'passwordInDoubt') {
          inDoubt.add(typed.newPassword);
        }
        throw failure;
      });
      postToast(t('password.changed'));
      return {saved: true};
    },
    onSaved,
  });
  useLeaveGuard(entry);
  return entry;
};
