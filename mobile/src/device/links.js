import {Linking} from 'react-native';

/**
 * Resolves to whether an app took the link. `canOpenURL` is not asked first:
 * it answers no for any scheme that the app's manifest has not declared.
 */
export const openLink = link =>
  Linking.openURL(link).then(
    isOpened => isOpened !== false,
    () => false,
  );
