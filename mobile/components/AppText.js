import {Text} from 'react-native-paper';

import {type, useColors} from '../src/theme';

/** Text in one of the theme's type styles and colours. */
export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...props
}) => (
  <Text
    style={[type[variant], {color: useColors()[color]}, style]}
    {...props}
  />
);
