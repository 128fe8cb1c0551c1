import {AppState} from 'react-native';

import {allowLock, preventLock} from './screenLock';

const holds = new Set();

/** Keeps the screen from locking until the returned function is called. Holds may overlap. */
export const stayAwake = () => {
  const release = () => {
    if (holds.delete(release) && holds.size === 0) {
      allowLock();
    }
  };
  if (holds.add(release).size === 1) {
    preventLock();
  }
  return release;
};

export const isInBackground = () => AppState.currentState === 'background';

/** Calls `listener` whenever the app goes to the background. Gives the function that stops that. */
export const watchLeaving = listener => {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      listener();
    }
  });
  return () => subscription.remove();
};
