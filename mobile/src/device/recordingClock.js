import {SECONDS_LIMITS} from '../../../contract/limits.js';

export const TICK_SECONDS = 0.25;

/** Turns a recorder's ticks into whole seconds and one call at the limit. */
export const createRecordingClock = ({onProgress, onLimit}) => {
  let seconds = 0;
  return {
    seconds: () => seconds,
    tick: elapsedMilliseconds => {
      const elapsed = Math.floor(elapsedMilliseconds / 1000);
      if (elapsed <= seconds || seconds === SECONDS_LIMITS.audio) {
        return;
      }
      seconds = Math.min(elapsed, SECONDS_LIMITS.audio);
      onProgress(seconds);
      if (seconds === SECONDS_LIMITS.audio) {
        onLimit();
      }
    },
  };
};
