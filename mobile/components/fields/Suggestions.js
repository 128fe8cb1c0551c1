import {ScrollView, StyleSheet} from 'react-native';

import {space} from '../../src/theme';
import {Chip} from '../Chip';

/** Options of `{value, label}` that one tap picks. */
export const Suggestions = ({options, onPick, style}) =>
  options.length > 0 && (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.line, style]}
      contentContainerStyle={styles.chips}>
      {options.map(({value, label}) => (
        <Chip key={value} label={label} onPress={() => onPick(value)} />
      ))}
    </ScrollView>
  );

const styles = StyleSheet.create({
  line: {flexGrow: 0},
  chips: {gap: 6, paddingBottom: space.sm},
});
