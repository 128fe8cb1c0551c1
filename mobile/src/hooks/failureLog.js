import {useEffect, useState} from 'react';
import {Platform} from 'react-native';

import {appVersion} from '../device/appVersion';
import * as logFile from '../device/logFile';
import {shareText} from '../device/share';
import {watchUncaught} from '../device/uncaught';
import {i18n} from '../locales/i18n';
import {createFailureLog} from '../services/failureLog';

// One for the app, not the runtime or the session, since either may be what failed.
const log = createFailureLog(logFile);

export const logFailure = log.add;

export const useUncaughtLogging = () =>
  useEffect(() => watchUncaught(error => logFailure('uncaught', error)), []);

/** The entries, newest first, or undefined while they are read. */
export const useLoggedFailures = () => {
  const [entries, setEntries] = useState();
  useEffect(() => {
    log.list().then(setEntries);
  }, []);
  return entries;
};

const writeEntry = ({time, stage, count, causes, frames}) =>
  [
    `${time} ${stage} ×${count}`,
    ...causes.map(cause => `  ${cause}`),
    ...frames.map(frame => `    at ${frame}`),
  ].join('\n');

export const useLogSharing = () => {
  const [hasFailed, setHasFailed] = useState(false);
  const share = async () => {
    setHasFailed(false);
    const title = i18n.t('log.shareTitle');
    const head = `${title}\n${appVersion()}, ${Platform.OS} ${
      Platform.Version
    }`;
    try {
      const entries = await log.list();
      await shareText(title, [head, ...entries.map(writeEntry)].join('\n\n'));
    } catch (error) {
      logFailure('share', error);
      setHasFailed(true);
    }
  };
  return {share, hasFailed};
};
