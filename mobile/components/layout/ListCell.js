import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * FlashList throws when it hears the size of a row that is no longer listed,
 * and sizes arrive late. This drops them once the row has gone.
 */
export const ListCell = ({ref, style, onLayout, children}) => {
  const listener = useRef(null);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = null;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => listener.current?.(event)}>
      {children}
    </View>
  );
};
