import {StyleSheet, View} from 'react-native';

import {space} from '../../src/theme';
import {Chip} from '../Chip';

/** Options of `{value, label}` that one tap picks. */
export const Suggestions = ({options, onPick}) =>
  options.length > 0 && (
    <View style={styles.chips}>
      {options.map(({value, label}) => (
        <Chip key={value} label={label} onPress={() => onPick(value)} />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: space.sm,
  },
});
