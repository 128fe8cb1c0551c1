import {createTurns} from '../../../contract/turns.js';

const takeTurn = createTurns();

/** Starting takes a moment, and a Stop pressed meanwhile must wait for it. */
export const inTurn =
  task =>
  (...args) =>
    takeTurn(() => task(...args));
