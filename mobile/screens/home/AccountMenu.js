import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton, IconOnlyButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/layout/Dialog';
import {useAccountMenu} from '../../src/hooks/account';
import {useUpdateWhenIdle} from '../../src/hooks/appUpdates';
import {useSession} from '../../src/hooks/runtime';
import {joinDetails} from '../../src/locales/format';

export const AccountMenu = () => {
  const {t} = useTranslation();
  const {username, role, serial} = useSession();
  const {version, signOut} = useAccountMenu();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  useUpdateWhenIdle(!isOpen);
  const close = () => setIsOpen(false);
  const open = screen => {
    close();
    navigation.navigate(screen);
  };

  return (
    <>
      <IconOnlyButton
        icon="dots-vertical"
        color="text"
        label={t('home.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={username}
          onClose={close}
          closeLabel={t('common.cancel')}
          buttons={
            <>
              <ActionButton
                look="outline"
                label={t('password.title')}
                onPress={() => open('OwnPassword')}
              />
              <ActionButton
                look="outline"
                label={t('log.title')}
                onPress={() => open('FailureLog')}
              />
              <ActionButton
                look="outline"
                label={t('home.signOut')}
                onPress={() => {
                  close();
                  signOut();
                }}
              />
            </>
          }>
          <AppText color="secondary">
            {joinDetails(t(`role.${role}`), serial)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('home.version', {version})}
          </AppText>
        </Dialog>
      )}
    </>
  );
};
