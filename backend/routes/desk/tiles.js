import {showAmount, showCount, showDay} from './format.js';

// Views for the `tiles` partial.

export const countTile = (count, one, many = `${one}s`) => ({
  figure: showCount(count),
  label: count === 1 ? one : many,
});

export const amountTile = amount => ({
  figure: showAmount(amount),
  label: 'before tax',
});

/** For what `summariseWaiting` gives. */
export const waitingTiles = ({count, amount, firstDate, lastDate}) =>
  [
    countTile(count, 'charge'),
    amountTile(amount),
    {figure: showDay(firstDate), label: 'the earliest'},
    {figure: showDay(lastDate), label: 'the latest'},
  ].filter(({figure}) => figure);
