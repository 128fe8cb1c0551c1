import pLimit from 'p-limit';

/** Gives `inTurn(key, work)`, which runs the work of one key at a time. Idle keys are forgotten. */
export const createTurns = () => {
  const lines = new Map();
  return async (key, work) => {
    const line = lines.get(key) ?? {run: pLimit(1), length: 0};
    lines.set(key, line);
    line.length += 1;
    try {
      return await line.run(work);
    } finally {
      line.length -= 1;
      if (line.length === 0) {
        lines.delete(key);
      }
    }
  };
};

/** The same, with at most `places` at work in all. No key can take more than one of them. */
export const sharePlaces = places => {
  const inTurn = createTurns();
  const inPlace = pLimit(places);
  return (key, work) => inTurn(key, () => inPlace(work));
};
