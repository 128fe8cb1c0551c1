import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconOnlyButton} from './ActionButton';
import {AppText} from './AppText';
import {showMonth} from '../src/locales/format';
import {TOUCH_SIZE, space} from '../src/theme';

/** A month between two arrows. No `month` is any month, which has none after it. */
export const MonthStepper = ({month, onStep}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconOnlyButton
        icon="chevron-left"
        color="primary"
        label={t('month.previous')}
        onPress={() => onStep(-1)}
      />
      <AppText variant="action" aria-live="polite" style={styles.month}>
        {month ? showMonth(month) : t('month.any')}
      </AppText>
      <View style={styles.arrow}>
        {month && (
          <IconOnlyButton
            icon="chevron-right"
            color="primary"
            label={t('month.next')}
            onPress={() => onStep(1)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', marginRight: -space.md},
  // One width for every month keeps the arrows under the finger.
  month: {minWidth: 70, textAlign: 'center'},
  arrow: {width: TOUCH_SIZE},
});
