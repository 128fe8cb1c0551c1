import {StyleSheet, View} from 'react-native';

import {radius, space, useColors} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** A large icon over a message: an empty list, or a job that is done. */
export const Outcome = ({icon, tone = 'primary', title, hint, children}) => (
  <View style={styles.outcome}>
    <View style={[styles.disc, {backgroundColor: useColors()[`${tone}Tint`]}]}>
      <Icon name={icon} size={36} color={tone} />
    </View>
    <AppText
      variant="title"
      role="heading"
      aria-live="polite"
      style={styles.centred}>
      {title}
    </AppText>
    {hint ? (
      <AppText variant="detail" color="secondary" style={styles.centred}>
        {hint}
      </AppText>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  disc: {padding: 18, borderRadius: radius.pill},
  centred: {textAlign: 'center', maxWidth: '100%'},
});
