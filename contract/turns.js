/** Gives a function that runs each piece of work once the one before has ended, well or not. */
export const createTurns = () => {
  let lastTurn = Promise.resolve();
  return work => {
    const turn = lastTurn.then(() => work());
    lastTurn = turn.catch(() => {});
    return turn;
  };
};
