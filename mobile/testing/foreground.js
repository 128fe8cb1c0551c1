/** What src/device/foreground.js gives the services, with a test's controls. */
export const createTestForeground = () => {
  const listeners = new Set();
  let isAway = false;
  const foreground = {
    stayAwake: () => {
      foreground.holds += 1;
      return () => (foreground.holds -= 1);
    },
    isInBackground: () => isAway,
    watchLeaving: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    holds: 0,
    leave: () => {
      isAway = true;
      listeners.forEach(listener => listener());
    },
    comeBack: () => {
      isAway = false;
    },
  };
  return foreground;
};
