import Big from 'big.js';

const toHundredths = amount => {
  const size = Math.abs(amount);
  const nearest = Math.round(size * 100);
  return nearest / 100 === size
    ? nearest
    : Number(new Big(size).times(100).toFixed(0, Big.roundHalfUp));
};

/**
 * Divides an amount by whole-number weights, in hundredths. Those left over go to
 * the largest remainders, and then to the first, so the parts add up to the amount.
 */
export const apportion = (amount, weights) => {
  const hundredths = toHundredths(amount);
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
  for (let turn = Math.min(left, rests.length); turn > 0; turn -= 1) {
    let largest = 0;
    for (let index = 1; index < rests.length; index += 1) {
      largest = rests[index] > rests[largest] ? index : largest;
    }
    wholes[largest] += 1;
    rests[largest] = -1;
  }
  return wholes.map(whole => (amount < 0 ? 0 - whole : whole) / 100);
};

export const splitEqually = (amount, count) =>
  apportion(amount, Array(count).fill(1));
