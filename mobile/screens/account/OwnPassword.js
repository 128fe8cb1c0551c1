import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {MaskedField} from '../../components/fields/MaskedField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {usePasswordEntry} from '../../src/hooks/passwordEntry';
import {space} from '../../src/theme';

export const OwnPassword = ({navigation}) => {
  const {t} = useTranslation();
  const entry = usePasswordEntry(() => navigation.goBack());

  return (
    <ScreenFrame title={t('password.title')}>
      <FormPage entry={entry}>
        <AppText color="secondary" style={styles.intro}>
          {t('password.intro')}
        </AppText>
        <MaskedField
          label={t('password.present')}
          autoComplete="current-password"
          {...entry.bind('password')}
        />
        <MaskedField
          label={t('password.new')}
          autoComplete="new-password"
          {...entry.bind('newPassword')}
        />
        <MaskedField
          label={t('password.repeated')}
          autoComplete="new-password"
          {...entry.bind('repeatedPassword')}
          enterKeyHint="go"
          onNext={entry.submit}
        />
      </FormPage>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({intro: {paddingBottom: space.lg}});
