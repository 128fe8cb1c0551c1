import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useColors} from '../src/theme';

/** Icons only decorate: the control around one carries the name. */
export const Icon = ({name, size = 22, color = 'secondary'}) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={useColors()[color] ?? color}
    allowFontScaling={false}
    aria-hidden
  />
);
