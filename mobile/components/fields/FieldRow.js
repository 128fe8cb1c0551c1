import {Children, createContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {space, useIsCramped} from '../../src/theme';

/** 'start' or 'end' for a field that shares its line, otherwise null. */
export const FieldSide = createContext(null);

/** Two fields side by side, or stacked where there is no room. */
export const FieldRow = ({children}) => {
  const fields = Children.toArray(children);
  const isPaired = !useIsCramped() && fields.length === 2;
  return (
    <View style={isPaired ? styles.pair : styles.stack}>
      {fields.map((field, index) => (
        <View key={field.key} style={isPaired && styles.half}>
          <FieldSide value={isPaired ? ['start', 'end'][index] : null}>
            {field}
          </FieldSide>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 10},
  stack: {gap: space.xs},
  half: {flex: 1},
});
