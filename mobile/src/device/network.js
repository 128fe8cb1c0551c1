import NetInfo from '@react-native-community/netinfo';

// By default it polls a Google address, and the app talks to its relay alone.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports now and at each change. "Unknown" counts as online, so that calls are tried. */
export const watchConnection = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
