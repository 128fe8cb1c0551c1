import {StyleSheet, View} from 'react-native';

import {ActionButton} from './ActionButton';
import {space} from '../src/theme';

/** Small buttons that share a line, and wrap when it is too narrow. */
export const ButtonRow = ({buttons}) => (
  <View style={styles.row}>
    {buttons.filter(Boolean).map(button => (
      <ActionButton
        key={button.label}
        look="compact"
        style={styles.button}
        {...button}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  button: {flexGrow: 1},
});
