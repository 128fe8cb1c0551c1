const LAST_WORDS_MS = 1000;

/** Tells `report` of each error that nothing caught. Gives a function that stops this. */
export const watchUncaught = report => {
  const {ErrorUtils, HermesInternal} = global;
  const handle = ErrorUtils.getGlobalHandler();
  // React Native's handler ends the app, so it waits for the report, though not for ever.
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    Promise.race([
      report(error),
      new Promise(resolve => setTimeout(resolve, LAST_WORDS_MS)),
    ]).then(() => handle(error, isFatal)),
  );
  // There is one tracker, and in development React Native's own shows them.
  if (!__DEV__) {
    HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (id, error) => report(error),
      onHandled: () => {},
    });
  }
  return () => ErrorUtils.setGlobalHandler(handle);
};
