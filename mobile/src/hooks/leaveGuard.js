import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {confirm} from './feedback';

/** Asks before a `useEntry` form with unsaved edits is left. */
export const useLeaveGuard = ({hasEdits, isFinished}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasEdits, async ({data}) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: t('entry.leaveTitle'),
        message: t('entry.leaveMessage'),
        action: t('entry.leave'),
        cancelLabel: t('entry.keepEditing'),
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
};
