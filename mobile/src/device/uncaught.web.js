export const watchUncaught = report => {
  const controller = new AbortController();
  const {signal} = controller;
  // The browser's own notices, such as a resize loop, come without an error.
  window.addEventListener('error', ({error}) => error && report(error), {
    signal,
  });
  window.addEventListener('unhandledrejection', ({reason}) => report(reason), {
    signal,
  });
  return () => controller.abort();
};
