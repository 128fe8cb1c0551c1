import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {radius, space, useColors} from '../src/theme';

const STATE_TONES = {
  sent: 'success',
  exported: 'success',
  failed: 'error',
  draft: 'muted',
  added: 'success',
  changed: 'primary',
  removed: 'muted',
  reversed: 'muted',
};

export const Pill = ({text, tone = 'pending'}) => (
  <View style={[styles.pill, {backgroundColor: useColors()[`${tone}Tint`]}]}>
    <AppText variant="badge" color={tone}>
      {text}
    </AppText>
  </View>
);

/** The change, export or send state of a record. A clean one shows nothing. */
export const StatePill = ({state}) => {
  const {t} = useTranslation();
  return state && state !== 'clean' ? (
    <Pill text={t(`state.${state}`)} tone={STATE_TONES[state]} />
  ) : null;
};

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
});
