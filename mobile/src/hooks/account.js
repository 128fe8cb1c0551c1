import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {appVersion} from '../device/appVersion';
import {Failure} from '../failure';
import {findLastUser} from '../services/savedLogins';
import {resumeSession, signIn, signOut} from '../services/signIn';
import {useEntry} from './entry';
import {confirm} from './feedback';
import {usePhone} from './phone';

const NO_ANSWER = ['offline', 'stalled', 'cutShort'];

/** False until the saved login, if there is one, has been resumed. */
export const useHasResumed = phone => {
  const [hasResumed, setHasResumed] = useState(false);
  useEffect(() => {
    // If it fails, Login shows, and signing in there reports the cause.
    resumeSession(phone)
      .catch(() => {})
      .then(() => setHasResumed(true));
  }, [phone]);
  return hasResumed;
};

export const useLoginEntry = () => {
  const {t} = useTranslation();
  const phone = usePhone();

  const confirmWipe = ({serial, changes, unsentNotes}) =>
    confirm({
      title: t('login.wipeTitle'),
      message: [
        t('login.wipeMessage', {serial}),
        changes > 0 && t('login.wipeChanges', {count: changes}),
        unsentNotes > 0 && t('login.wipeNotes', {count: unsentNotes}),
      ]
        .filter(Boolean)
        .join(' '),
      action: t('login.wipe'),
    });

  const entry = useEntry({
    initial: {serial: '', username: '', password: ''},
    isNew: true,
    save: typed =>
      signIn(phone, typed, confirmWipe).catch(failure => {
        throw NO_ANSWER.includes(failure.code)
          ? new Failure('noConnection')
          : failure;
      }),
  });

  // Nobody knows a serial number by heart, and the stable's phone keeps to one.
  const [{set, latest}] = useState(entry);
  useEffect(() => {
    findLastUser(phone.keychain).then(
      user => user && !latest.current.serial && set({serial: user.serial}),
      () => {},
    );
  }, [phone, set, latest]);

  const hasExpired = useStore(phone.account, account => account.hasExpired);
  return {...entry, hasExpired};
};

export const useAccountMenu = () => {
  const phone = usePhone();
  return {version: appVersion(), signOut: () => signOut(phone)};
};
