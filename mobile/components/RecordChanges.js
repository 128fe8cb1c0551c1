import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionButton} from './ActionButton';
import {AppText} from './AppText';
import {Notice} from './feedback/Notice';
import {useRevert} from '../src/hooks/revert';
import {showEdits} from '../src/locales/editText';

/** What of a horse or owner is unexported, and the way to take it back. */
export const RecordChanges = ({kind, record}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const revert = useRevert(kind, record);

  if (record.isSealed) {
    return <Notice text={t(`${kind}.sealed`)} />;
  }
  if (record.changeState === 'modified') {
    return (
      <Notice title={t('changes.unexported')} text={showEdits(record.edits)}>
        <ActionButton
          look="compact"
          icon="undo"
          label={t('changes.undo')}
          onPress={revert}
        />
      </Notice>
    );
  }
  return record.isReferredTo ? (
    <AppText variant="caption" color="muted">
      {t(`failure.${kind}InUse`)}
    </AppText>
  ) : (
    <ActionButton
      look="danger"
      label={t(`${kind}.remove`)}
      onPress={async () => (await revert()) && navigation.goBack()}
    />
  );
};
