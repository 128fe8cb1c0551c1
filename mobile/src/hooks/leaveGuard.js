import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {confirm} from './feedback';
import {askBeforeClosing} from '../device/closing';

/**
 * Asks before a `useEntry` form with unsaved edits is left, unless it
 * `keepsDraft`. Leaving during a save waits for it, and stays if it fails.
 */
export const useLeaveGuard = ({hasEdits, progress}, {keepsDraft} = {}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const wouldLoseEdits = hasEdits && !keepsDraft;

  useEffect(
    () => (wouldLoseEdits ? askBeforeClosing() : undefined),
    [wouldLoseEdits],
  );

  useEffect(() => {
    const mayLeave = () =>
      progress.saving?.then(() => progress.isFinished) ??
      confirm({
        title: t('entry.leaveTitle'),
        message: t('entry.leaveMessage'),
        action: t('entry.leave'),
        cancelLabel: t('entry.keepEditing'),
      });

    // usePreventRemove decides at render, which can be too early for a save.
    return navigation.addListener('beforeRemove', async event => {
      if (progress.isFinished || !(progress.saving || wouldLoseEdits)) {
        progress.isLeaving = true;
        return;
      }
      event.preventDefault();
      if (!progress.isLeaving) {
        progress.isLeaving = true;
        progress.isLeaving = await mayLeave();
        if (progress.isLeaving) {
          navigation.dispatch(event.data.action);
        }
      }
    });
  }, [navigation, progress, t, wouldLoseEdits]);
};
