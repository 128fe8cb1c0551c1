import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {DISC_COLORS} from '../src/theme';

const FIRST_LETTER = /[\p{L}\p{N}]/u;

// A country suffix, such as "(IRE)", is not part of the name.
const initialsOf = name =>
  name
    .replace(/\(.*\)/, '')
    .split(' ')
    .map(word => FIRST_LETTER.exec(word)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

const colorOf = name =>
  DISC_COLORS[
    Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0) %
      DISC_COLORS.length
  ];

export const InitialsDisc = ({name, size = 46}) => (
  <View
    aria-hidden
    style={[
      styles.disc,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colorOf(name),
      },
    ]}>
    <AppText
      variant="display"
      color="onDisc"
      allowFontScaling={false}
      style={{fontSize: size * 0.36, lineHeight: size * 0.5}}>
      {initialsOf(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
