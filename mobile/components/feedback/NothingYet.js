import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionButton} from '../ActionButton';
import {Outcome} from './Outcome';

/** An empty list that an import would fill. */
export const NothingYet = ({icon, title}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Outcome icon={icon} title={title}>
      <ActionButton
        look="compact"
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </Outcome>
  );
};
