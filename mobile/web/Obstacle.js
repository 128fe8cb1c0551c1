import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionButton} from '../components/ActionButton';
import {Outcome} from '../components/feedback/Outcome';
import {Footer, Page} from '../components/layout/ScreenFrame';

const LOOKS = {
  otherTab: {icon: 'tab', tone: 'pending'},
  insecure: {icon: 'lock-open-alert-outline'},
  unsupported: {},
  blocked: {canRetry: true},
  full: {canRetry: true},
  unopened: {canRetry: true},
};

/** Says why this browser cannot run the app, and what to do. */
export const Obstacle = ({cause}) => {
  const {t} = useTranslation();
  const {
    icon = 'database-off-outline',
    tone = 'error',
    canRetry,
  } = LOOKS[cause];
  return (
    <>
      <Page style={styles.page}>
        <Outcome
          icon={icon}
          tone={tone}
          title={t(`browser.obstacle.${cause}.title`)}
          hint={t(`browser.obstacle.${cause}.hint`)}
        />
      </Page>
      {canRetry && (
        <Footer>
          <ActionButton
            label={t('common.retry')}
            onPress={() => window.location.reload()}
          />
        </Footer>
      )}
    </>
  );
};

const styles = StyleSheet.create({page: {justifyContent: 'center'}});
