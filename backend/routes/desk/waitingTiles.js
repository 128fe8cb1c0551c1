import {showAmount, showCount, showDay} from './format.js';

/** The `tiles` for what `summariseWaiting` gives. */
export const waitingTiles = ({count, amount, firstDate, lastDate}) =>
  [
    {figure: showCount(count), label: count === 1 ? 'charge' : 'charges'},
    {figure: showAmount(amount), label: 'before tax'},
    {figure: showDay(firstDate), label: 'the earliest'},
    {figure: showDay(lastDate), label: 'the latest'},
  ].filter(({figure}) => figure);
