import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {TOUCH_SIZE, space} from '../src/theme';

/** A line that is ticked by tapping anywhere on it. `warning` is a further, tinted line. */
export const TickRow = ({
  title,
  detail,
  warning,
  value,
  isTicked,
  onToggle,
  style,
}) => (
  <Tappable
    name={`${title} ${detail}`}
    accessibilityRole="checkbox"
    aria-checked={isTicked}
    onPress={onToggle}
    style={style}>
    <View style={styles.line}>
      <Icon
        name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isTicked ? 'primary' : 'muted'}
      />
      <View style={styles.words}>
        {title ? <AppText>{title}</AppText> : null}
        {detail ? (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="detail" color="pending">
            {warning}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="figure" color={isTicked ? 'text' : 'muted'}>
          {value}
        </AppText>
      ) : null}
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});
