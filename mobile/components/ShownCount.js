import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';

/** "48 of 61 horses", under the search box of a `list`. */
export const ShownCount = ({list, shown, total}) => {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color="muted" aria-live="polite">
      {t('common.shownOf', {shown, total: t(`count.${list}`, {count: total})})}
    </AppText>
  );
};
