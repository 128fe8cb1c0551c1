import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {asSerial} from '../../../contract/characters.js';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {Notice} from '../../components/feedback/Notice';
import {Outcome} from '../../components/feedback/Outcome';
import {MaskedField} from '../../components/fields/MaskedField';
import {TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useLoginEntry} from '../../src/hooks/account';
import {space} from '../../src/theme';

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false};

const REMOVAL_TONES = {running: 'pending', done: 'success', failed: 'error'};

export const Login = () => {
  const {t} = useTranslation();
  const entry = useLoginEntry();

  return (
    <ScreenFrame isRoot title={t('common.appName')}>
      <FormPage entry={entry} submitLabel={t('login.submit')}>
        <View style={styles.intro}>
          <Outcome
            icon="horseshoe"
            title={t('login.welcome')}
            hint={t('login.intro')}
          />
          {entry.hasExpired && <Notice text={t('failure.unauthorised')} />}
          {entry.hasLostLogins && <Notice text={t('login.notSaved')} />}
          {entry.removal ? (
            <Notice
              tone={REMOVAL_TONES[entry.removal]}
              text={t(`browser.removal.${entry.removal}`)}
            />
          ) : (
            entry.storageRisk && (
              <Notice text={t(`browser.risk.${entry.storageRisk}`)} />
            )
          )}
        </View>
        <TextField
          label={t('field.serial')}
          limit={TEXT_LIMITS.login.serial}
          clean={asSerial}
          {...AS_TYPED}
          {...entry.bind('serial')}
        />
        <TextField
          label={t('field.username')}
          limit={TEXT_LIMITS.login.username}
          autoComplete="username"
          {...AS_TYPED}
          {...entry.bind('username')}
        />
        <MaskedField
          label={t('field.password')}
          autoComplete="current-password"
          {...entry.bind('password')}
          enterKeyHint="go"
          onNext={entry.submit}
        />
      </FormPage>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  intro: {gap: space.sm, paddingBottom: space.lg},
});
