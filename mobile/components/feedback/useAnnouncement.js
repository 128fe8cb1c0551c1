import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Live regions cover Android and the web. iOS has to be told. */
export const useAnnouncement = text =>
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
