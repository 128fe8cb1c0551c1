import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Notice} from '../../components/feedback/Notice';
import {useRevertHorse} from '../../src/hooks/horses';
import {showEdit} from '../../src/locales/phrases';

/** What of this horse is unexported, and the way to take it back. */
export const HorseChanges = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const revert = useRevertHorse(horse);

  if (horse.isSealed) {
    return <Notice text={t('horse.sealed')} />;
  }
  if (horse.changeState === 'modified') {
    return (
      <Notice
        title={t('horse.unexportedEdits')}
        text={horse.edits.map(showEdit).join('\n')}>
        <ActionButton
          look="compact"
          icon="undo"
          label={t('horse.undo')}
          onPress={revert}
        />
      </Notice>
    );
  }
  return horse.isReferredTo ? (
    <AppText variant="caption" color="muted">
      {t('failure.horseInUse')}
    </AppText>
  ) : (
    <ActionButton
      look="danger"
      label={t('horse.remove')}
      onPress={async () => (await revert()) && navigation.goBack()}
    />
  );
};
