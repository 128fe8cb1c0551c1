import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useTapGuard} from './useTapGuard';

const Ripple = ({onPress, name, ...props}) => (
  <TouchableRipple
    accessibilityRole="button"
    borderless
    onPress={useTapGuard(onPress, name ?? props.accessibilityLabel)}
    {...props}
  />
);

/**
 * A button around any content, or plain content without `onPress`. Without an
 * accessible label it needs a `name`, which tells the tap guard what it is for.
 */
export const Tappable = ({onPress, name, ...props}) =>
  onPress ? (
    <Ripple onPress={onPress} name={name} {...props} />
  ) : (
    <View {...props} />
  );
