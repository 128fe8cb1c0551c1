import Big from 'big.js';

/** Half away from zero, by the amount's decimal digits. */
export const toCents = amount => {
  const nearest = Math.round(amount * 100);
  return nearest / 100 === amount
    ? nearest
    : Number(new Big(amount).times(100).toFixed(0, Big.roundHalfUp));
};

/**
 * Divides an amount by whole-number weights, in hundredths. Those left over go to
 * the largest remainders, and then to the first, so the parts add up to the amount.
 */
export const apportion = (amount, weights) => {
  const hundredths = Math.abs(toCents(amount));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  // BigInt is slow, and needed only where a product would lose digits.
  const exactly = Number.isSafeInteger(hundredths * total) ? Number : BigInt;
  const wholes = [];
  const rests = [];
  let left = hundredths;
  for (const weight of weights) {
    const product = exactly(hundredths) * exactly(weight);
    const rest = product % exactly(total);
    const whole = Number((product - rest) / exactly(total));
    wholes.push(whole);
    rests.push(Number(rest));
    left -= whole;
  }
  if (left > 0) {
    const byRest = [...rests.keys()].sort(
      (a, b) => rests[b] - rests[a] || a - b,
    );
    byRest.slice(0, left).forEach(index => (wholes[index] += 1));
  }
  return wholes.map(whole => (amount < 0 ? 0 - whole : whole) / 100);
};

export const splitEqually = (amount, count) =>
  apportion(amount, Array(count).fill(1));
