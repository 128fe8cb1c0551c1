const listeners = new Set();
let isConnected = true;
let reported = {isConnected};
let settings = {reachabilityShouldRun: () => true};

const refresh = async () => {
  reported = {isConnected};
  listeners.forEach(listener => listener(reported));
  return reported;
};

/** Test control. An unnoticed change, as in a suspended app, shows only at a refresh. */
export const setConnected = (value, {isNoticed = true} = {}) => {
  isConnected = value;
  if (isNoticed) {
    refresh();
  }
};

export const hasSignal = () => isConnected;

export default {
  configure: changes => {
    settings = changes;
  },
  refresh,
  addEventListener: listener => {
    if (settings.reachabilityShouldRun()) {
      throw new Error('The phone would poll a third party here');
    }
    listeners.add(listener);
    listener(reported);
    return () => listeners.delete(listener);
  },
};
