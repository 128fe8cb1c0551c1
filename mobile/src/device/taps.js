import {AccessibilityInfo} from 'react-native';

// VoiceOver presses a control with a made-up touch, which looks like a finger's.
let hasScreenReader = false;
const noteScreenReader = isOn => (hasScreenReader = isOn);
AccessibilityInfo.isScreenReaderEnabled().then(noteScreenReader, () => {});
AccessibilityInfo.addEventListener('screenReaderChanged', noteScreenReader);

/**
 * Where and when a finger made this press, or null if none did. The time is the
 * touch's own, so a slow render between two taps does not part them.
 */
export const readTap = event => {
  const {pageX: x, pageY: y, timestamp: time} = event?.nativeEvent ?? {};
  return hasScreenReader || x === undefined ? null : {x, y, time};
};
