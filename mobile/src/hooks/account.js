import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {countPending} from '../database/pending';
import {appVersion} from '../device/appVersion';
import {findStorageRisk} from '../device/storagePolicy';
import {Failure} from '../failure';
import {useUpdateWhenIdle} from './appUpdates';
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
  const [offeredSerial, setOfferedSerial] = useState('');
  useEffect(() => {
    findLastSerial(runtime).then(
      serial => {
        if (serial && !latest.current.serial) {
          set({serial});
          setOfferedSerial(serial);
        }
      },
      () => {},
    );
  }, [runtime, set, latest]);

  const {serial, username, password} = entry.values;
  useUpdateWhenIdle(serial === offeredSerial && !username && !password);

  const [storageRisk, setStorageRisk] = useState(null);
  useEffect(() => {
    findStorageRisk().then(risk => risk && setStorageRisk(risk));
  }, []);

  const {hasExpired, hasLostLogins, removal} = useStore(runtime.account);
  return {...entry, hasExpired, hasLostLogins, removal, storageRisk};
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

const confirmForgetting = async (t, runtime) => {
  const {total} = await runtime.db.read(countPending).catch(() => ({total: 0}));
  return confirm({
    title: t('browser.signOutTitle'),
    message: [
      t('browser.signOutMessage'),
      total > 0 && t('browser.changesStay', {count: total}),
    ]
      .filter(Boolean)
      .join('\n\n'),
    action: t('home.signOut'),
    look: 'primary',
  });
};

export const useAccountMenu = () => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const askAndSignOut = async () => {
    if (!runtime.forgetsUsers() || (await confirmForgetting(t, runtime))) {
      await signOut(runtime);
    }
  };
  return {version: appVersion(), signOut: askAndSignOut};
};
