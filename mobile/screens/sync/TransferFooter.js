import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {inMegabytes} from '../../../contract/limits.js';
import {AppText} from '../../components/AppText';
import {Meter} from '../../components/feedback/Meter';
import {Footer} from '../../components/layout/ScreenFrame';

const Progress = ({stage, fraction, bytes}) => {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.line}>
        <AppText variant="caption" color="secondary" aria-live="polite">
          {t(`transfer.${stage}`)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {fraction > 0 && `${Math.round(fraction * 100)}%`}
          {bytes > 0 &&
            t('transfer.megabytes', {size: inMegabytes(bytes).toFixed(1)})}
        </AppText>
      </View>
      <Meter fraction={fraction || undefined} />
    </>
  );
};

export const TransferFooter = ({transfer: {isRunning, progress}, children}) => (
  <Footer>
    {isRunning && progress && <Progress {...progress} />}
    {children}
  </Footer>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', justifyContent: 'space-between'},
});
