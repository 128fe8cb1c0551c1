import {
  Children,
  createContext,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {space, useIsCramped} from '../../src/theme';

const FieldSide = createContext(null);

/**
 * For the message line of a field that shares its line: the field's side,
 * 'start' or 'end', as long as its neighbour leaves the line free.
 */
export const useFreeSide = hasMessage => {
  const {side, isNeighbourSilent, setHasMessage} = useContext(FieldSide) ?? {};
  useLayoutEffect(() => {
    setHasMessage?.(hasMessage);
    return () => setHasMessage?.(false);
  }, [hasMessage, setHasMessage]);
  return hasMessage && isNeighbourSilent ? side : null;
};

/**
 * Two fields side by side, or stacked where there is no room. Each of `below`
 * goes under its field, at the full width.
 */
export const FieldPair = ({below = [], children}) => {
  const [first, second] = Children.toArray(children);
  const isPaired = !useIsCramped() && second !== undefined;
  const [firstHasMessage, setFirstHasMessage] = useState(false);
  const [secondHasMessage, setSecondHasMessage] = useState(false);
  const sides = {
    start: {
      isNeighbourSilent: !secondHasMessage,
      setHasMessage: setFirstHasMessage,
    },
    end: {
      isNeighbourSilent: !firstHasMessage,
      setHasMessage: setSecondHasMessage,
    },
  };
  const place = (field, side) => (
    <View style={isPaired && styles.half}>
      <FieldSide value={isPaired ? {side, ...sides[side]} : null}>
        {field}
      </FieldSide>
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
