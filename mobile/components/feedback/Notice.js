import {StyleSheet, View} from 'react-native';

import {radius, space, useColors} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {
  error: 'alert-circle-outline',
  pending: 'information-outline',
  success: 'check-circle-outline',
};

/** A tinted box that says what happened. Children are what the user can do about it. */
export const Notice = ({tone = 'pending', title, text, children}) => {
  useAnnouncement(text);
  return (
    <View
      style={[styles.notice, {backgroundColor: useColors()[`${tone}Tint`]}]}>
      <Icon name={ICONS[tone]} color={tone} size={20} />
      <View style={styles.content}>
        <View role="alert" aria-live="polite" accessible style={styles.words}>
          {title && (
            <AppText variant="strong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="detail">{text}</AppText>
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  content: {flex: 1, gap: space.sm},
  words: {gap: space.xxs},
});
