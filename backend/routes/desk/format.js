import {dayText as showDay} from '../../../contract/dayText.js';
import {showAmount, showCount, showRate} from '../../../contract/figures.js';

export {showAmount, showCount, showDay, showRate};

/** "1 Dec 2026 to 31 Dec 2026", or one day. */
export const showDayRange = (first, last) =>
  first && first !== last
    ? `${showDay(first)} to ${showDay(last)}`
    : showDay(last);

/** The relay does not know the reader's time zone, so it names its own. */
export const showTime = time => {
  const [day, clock] = new Date(time).toISOString().split('T');
  return `${showDay(day)}, ${clock.slice(0, 5)} UTC`;
};

/** "1 horse", "1,200 horses". */
export const showCounted = (count, one, many = `${one}s`) =>
  `${showCount(count)} ${count === 1 ? one : many}`;
