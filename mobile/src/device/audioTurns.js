let previous = Promise.resolve();

/** Starting takes a moment, and a Stop pressed meanwhile must wait for it. */
export const inTurn =
  task =>
  (...args) => {
    const result = previous.then(() => task(...args));
    previous = Promise.allSettled([result]);
    return result;
  };
