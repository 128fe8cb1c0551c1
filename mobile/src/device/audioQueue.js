import pLimit from 'p-limit';

const enqueue = pLimit(1);

/** Starting takes a moment, and a Stop pressed meanwhile must wait for it. */
export const queued =
  task =>
  (...args) =>
    enqueue(() => task(...args));
