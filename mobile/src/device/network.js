import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// By default it polls a Google address, and the app talks to its relay alone.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Reports now, at each change and on return to the app. "Unknown" counts as online. */
export const watchConnection = listener => {
  const stopListening = NetInfo.addEventListener(({isConnected}) =>
    listener(isConnected !== false),
  );
  // A suspended app misses changes. A refresh reports to the listener above.
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh().catch(() => listener(true));
    }
  });
  return () => {
    stopListening();
    appState.remove();
  };
};
