import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {showFailure} from '../../src/locales/phrases';
import {useColors} from '../../src/theme';
import {ActionButton} from '../ActionButton';
import {Notice} from './Notice';
import {Outcome} from './Outcome';
import {Page} from '../layout/ScreenFrame';

/** Calls `children` with a query's data, or shows why there is none. */
export const Loaded = ({query: {data, error, refetch}, children}) => {
  const {t} = useTranslation();
  const colors = useColors();
  if (error) {
    return (
      <Page>
        <Notice tone="error" text={showFailure(error)} />
        <ActionButton
          look="outline"
          label={t('common.retry')}
          onPress={() => refetch()}
        />
      </Page>
    );
  }
  if (data === null) {
    return (
      <Outcome
        icon="help"
        title={t('common.gone')}
        hint={t('common.goneHint')}
      />
    );
  }
  return data === undefined ? (
    <ActivityIndicator
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.waiting}
    />
  ) : (
    children(data)
  );
};

const styles = StyleSheet.create({waiting: {flex: 1}});
