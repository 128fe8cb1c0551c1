import {Children, createContext} from 'react';
import {StyleSheet, View} from 'react-native';

import {space, useIsCramped} from '../../src/theme';

/** 'start' or 'end' for a field that shares its line, otherwise null. */
export const FieldSide = createContext(null);

/**
 * Two fields side by side, or stacked where there is no room. Each of `below`
 * goes under its field, at the full width.
 */
export const FieldPair = ({below = [], children}) => {
  const [first, second] = Children.toArray(children);
  const isPaired = !useIsCramped() && second !== undefined;
  const place = (field, side) => (
    <View style={isPaired && styles.half}>
      <FieldSide value={isPaired ? side : null}>{field}</FieldSide>
    </View>
  );
  return (
    <View>
      <View style={isPaired ? styles.pair : styles.stack}>
        {place(first, 'start')}
        {!isPaired && below[0]}
        {second && place(second, 'end')}
      </View>
      {isPaired && below[0]}
      {below[1]}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 10},
  stack: {gap: space.xs},
  half: {flex: 1},
});
