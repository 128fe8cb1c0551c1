import {Button, IconButton} from 'react-native-paper';

import {useTapGuard} from './useTapGuard';
import {
  FIELD_HEIGHT,
  TOUCH_SIZE,
  radius,
  space,
  themed,
  type,
  useColors,
} from '../src/theme';

const LOOKS = {
  primary: {mode: 'contained', text: 'onPrimary', isLarge: true},
  outline: {mode: 'outlined', text: 'primary', isLarge: true},
  danger: {mode: 'outlined', text: 'error', isLarge: true},
  pill: {mode: 'contained', text: 'onPrimary'},
  compact: {mode: 'outlined', text: 'primary'},
  link: {mode: 'text', text: 'primary'},
};

export const ActionButton = ({
  label,
  look = 'primary',
  icon,
  style,
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const {mode, text, isLarge} = LOOKS[look];
  return (
    <Button
      mode={mode}
      icon={icon}
      compact={!isLarge && look !== 'pill'}
      textColor={useColors()[text]}
      accessibilityLabel={label}
      onPress={useTapGuard(onPress, label)}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, styles[mode], styles[look], style]}
      contentStyle={isLarge ? styles.large : styles.small}
      labelStyle={isLarge ? type.strong : type.action}
      {...props}>
      {label}
    </Button>
  );
};

export const IconOnlyButton = ({icon, label, color = 'secondary', onPress}) => (
  <IconButton
    icon={icon}
    iconColor={useColors()[color]}
    accessibilityLabel={label}
    onPress={useTapGuard(onPress, label)}
    style={useStyles().iconOnly}
  />
);

const useStyles = themed(colors => ({
  button: {borderRadius: radius.field, maxWidth: '100%'},
  outlined: {backgroundColor: colors.card, borderColor: colors.controlEdge},
  pill: {borderRadius: TOUCH_SIZE / 2},
  compact: {minWidth: 96},
  large: {minHeight: FIELD_HEIGHT},
  small: {minHeight: TOUCH_SIZE, paddingHorizontal: space.xxs},
  iconOnly: {width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0},
}));
