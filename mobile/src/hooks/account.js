import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {appVersion} from '../device/appVersion';
import {Failure} from '../failure';
import {useEntry} from './entry';
import {logFailure} from './failureLog';
import {ask, confirm} from './feedback';
import {useRuntime} from './runtime';
import {
  findLastSerial,
  resumeSession,
  signIn,
  signOut,
} from '../services/signIn';

const NO_ANSWER = ['offline', 'stalled', 'cutShort'];

/** False until the saved login, if there is one, has been resumed. */
export const useHasResumed = runtime => {
  const [hasResumed, setHasResumed] = useState(false);
  useEffect(() => {
    // If it fails, Login shows, and signing in there reports the cause.
    resumeSession(runtime)
      .catch(failure => logFailure('signIn', failure))
      .then(() => setHasResumed(true));
  }, [runtime]);
  return hasResumed;
};

export const useLoginEntry = () => {
  const {t} = useTranslation();
  const runtime = useRuntime();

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
    stage: 'signIn',
    save: typed =>
      signIn(runtime, typed, confirmWipe).catch(failure => {
        throw NO_ANSWER.includes(failure.code)
          ? new Failure('noConnection', {cause: failure})
          : failure;
      }),
  });

  // Nobody knows a serial number by heart, and the stable's phone keeps to one.
  const [{set, latest}] = useState(entry);
  useEffect(() => {
    findLastSerial(runtime).then(
      serial => serial && !latest.current.serial && set({serial}),
      () => {},
    );
  }, [runtime, set, latest]);

  const {hasExpired, hasLostLogins} = useStore(runtime.account);
  return {...entry, hasExpired, hasLostLogins};
};

/** Tells the user who is signed in, once, that the keychain did not take their login. */
export const useLostLoginWarning = () => {
  const {t} = useTranslation();
  const hasLostLogins = useStore(
    useRuntime().account,
    account => account.hasLostLogins,
  );
  useEffect(() => {
    if (hasLostLogins) {
      ask({
        title: t('login.notSavedTitle'),
        message: t('login.notSaved'),
        choices: [],
        cancelLabel: t('login.carryOn'),
      });
    }
  }, [hasLostLogins, t]);
};

export const useAccountMenu = () => {
  const runtime = useRuntime();
  return {version: appVersion(), signOut: () => signOut(runtime)};
};
