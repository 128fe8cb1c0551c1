import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionButton, GlyphButton} from '../../components/ActionButton';
import {Dialog} from '../../components/layout/Dialog';
import {Words} from '../../components/Words';
import {useAccountMenu} from '../../src/hooks/account';
import {useSession} from '../../src/hooks/phone';
import {joinDetails} from '../../src/locales/format';

export const AccountMenu = () => {
  const {t} = useTranslation();
  const {username, role, serial} = useSession();
  const {version, signOut} = useAccountMenu();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <GlyphButton
        icon="dots-vertical"
        color="text"
        label={t('home.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={username}
          onClose={close}
          buttons={
            <>
              <ActionButton
                look="outline"
                label={t('home.signOut')}
                onPress={signOut}
              />
              <ActionButton
                look="link"
                label={t('common.cancel')}
                onPress={close}
              />
            </>
          }>
          <Words color="secondary">
            {joinDetails(t(`role.${role}`), serial)}
          </Words>
          <Words variant="caption" color="muted">
            {t('home.version', {version})}
          </Words>
        </Dialog>
      )}
    </>
  );
};
