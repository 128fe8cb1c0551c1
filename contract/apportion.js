import Big from 'big.js';

/**
 * Divides an amount by whole-number weights, in hundredths. Those left over go to
 * the largest remainders, and then to the first, so the parts add up to the amount.
 */
export const apportion = (amount, weights) => {
  const hundredths = BigInt(
    new Big(amount).abs().times(100).toFixed(0, Big.roundHalfUp),
  );
  const total = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  const parts = weights.map(weight => {
    const exact = hundredths * BigInt(weight);
    return {whole: Number(exact / total), rest: Number(exact % total)};
  });
  const left = parts.reduce(
    (rest, {whole}) => rest - whole,
    Number(hundredths),
  );
  // The index breaks ties, since not every engine's sort is stable.
  [...parts.keys()]
    .sort((a, b) => parts[b].rest - parts[a].rest || a - b)
    .slice(0, left)
    .forEach(index => (parts[index].whole += 1));
  return parts.map(({whole}) => (amount < 0 ? 0 - whole : whole) / 100);
};

export const splitEqually = (amount, count) =>
  apportion(amount, Array(count).fill(1));
