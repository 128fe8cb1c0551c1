import {useId} from 'react';

import {readTap} from '../src/device/taps';
import {isStrayTap} from '../src/rules/doubleTap';

let lastTap = null;

/**
 * Every control's `onPress` goes through this, so that one which has just
 * appeared under the finger ignores the rest of a double tap. React reuses a
 * control for another job or record, so one with a new `name` counts as new.
 */
export const useTapGuard = (onPress, name) => {
  const control = `${useId()} ${name}`;
  const guarded = event => {
    const touch = readTap(event);
    const tap = touch && {...touch, control};
    if (!(tap && lastTap && isStrayTap(lastTap, tap))) {
      lastTap = tap;
      onPress(event);
    }
  };
  return onPress && guarded;
};
