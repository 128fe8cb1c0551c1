import {useTranslation} from 'react-i18next';

import {Notice} from './Notice';
import {useLogSharing} from '../../src/hooks/failureLog';
import {ActionButton} from '../ActionButton';

export const ShareLogButton = ({look}) => {
  const {t} = useTranslation();
  const {share, hasFailed} = useLogSharing();
  return (
    <>
      {hasFailed && <Notice tone="error" text={t('log.notShared')} />}
      <ActionButton look={look} label={t('log.share')} onPress={share} />
    </>
  );
};
