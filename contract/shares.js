import Big from 'big.js';

import {splitEqually} from './apportion.js';

export const WHOLE_HORSE = 100;

export const totalShares = percents =>
  percents.reduce((sum, share) => sum.plus(share ?? 0), new Big(0)).toNumber();

export const splitEvenly = count => splitEqually(WHOLE_HORSE, count);
