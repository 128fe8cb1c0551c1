const listeners = new Set();
let isConnected = true;
let settings = {reachabilityShouldRun: () => true};

export const setConnected = value => {
  isConnected = value;
  listeners.forEach(listener => listener({isConnected}));
};

export default {
  configure: changes => {
    settings = changes;
  },
  addEventListener: listener => {
    if (settings.reachabilityShouldRun()) {
      throw new Error('The phone would poll a third party here');
    }
    listeners.add(listener);
    listener({isConnected});
    return () => listeners.delete(listener);
  },
};
