import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {radius, themed} from '../src/theme';

/** A button around any content, or plain content without `onPress`. */
export const Tappable = ({onPress, style, children, ...props}) =>
  onPress ? (
    <TouchableRipple
      accessibilityRole="button"
      borderless
      onPress={onPress}
      style={style}
      {...props}>
      {children}
    </TouchableRipple>
  ) : (
    <View style={style} {...props}>
      {children}
    </View>
  );

export const Card = ({style, ...props}) => (
  <Tappable style={[useStyles().card, style]} {...props} />
);

const useStyles = themed(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
