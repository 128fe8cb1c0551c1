import Big from 'big.js';

export const WHOLE_HORSE = 100;

export const totalShares = percents =>
  percents.reduce((sum, share) => sum.plus(share ?? 0), new Big(0)).toNumber();

/** Equal shares in hundredths; the first owners take what does not divide. */
export const splitEvenly = count => {
  const hundredths = WHOLE_HORSE * 100;
  const each = Math.floor(hundredths / count);
  return Array.from({length: count}, (_, index) =>
    new Big(index < hundredths % count ? each + 1 : each).div(100).toNumber(),
  );
};
