import {dayText as showDay} from '../../../contract/dayText.js';
import {showAmount, showCount, showRate} from '../../../contract/figures.js';

export {showAmount, showCount, showDay, showRate};
export * from '../../services/desk/wording.js';

/** The relay does not know the reader's time zone, so it names its own. */
export const showTime = time => {
  const [day, clock] = new Date(time).toISOString().split('T');
  return `${showDay(day)}, ${clock.slice(0, 5)} UTC`;
};
