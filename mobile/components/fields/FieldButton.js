import {StyleSheet, View} from 'react-native';

import {radius, space} from '../../src/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';

/** The inside of a field whose value is chosen in a dialog. */
export const FieldButton = ({label, text, icon, onPress}) => (
  <Tappable
    accessibilityLabel={label}
    accessibilityValue={{text}}
    onPress={onPress}
    style={styles.button}>
    <View style={styles.line}>
      <AppText style={styles.text}>{text}</AppText>
      <Icon name={icon} />
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {flex: 1, borderRadius: radius.field},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    paddingLeft: 14,
  },
  text: {flex: 1},
});
