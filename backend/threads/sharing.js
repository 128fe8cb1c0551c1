import {setTimeout as pause} from 'node:timers/promises';

import pLimit from 'p-limit';

// Most jobs end within this, and it is less than working out a large desk again.
const PATIENCE_MS = 60;

/**
 * Gives `withThread(desk, work)`, which runs `work(thread)` with one of the threads to itself. What
 * a desk has worked out is kept in a thread, so it returns to its own if that is one of the `lasting`.
 */
export const shareThreads = ({lasting, spare}) => {
  const inPlace = pLimit(lasting.length + spare.length);
  const atWork = new Map();
  const homes = new Map();

  const run = async (desk, work) => {
    if (atWork.has(homes.get(desk))) {
      await Promise.race([atWork.get(homes.get(desk)), pause(PATIENCE_MS)]);
    }
    // Newcomers are spread out, so that two desks seldom want the same one.
    const wanted = homes.get(desk) ?? lasting[homes.size % lasting.length];
    const thread = [wanted, ...lasting, ...spare].find(own => !atWork.has(own));
    if (desk && lasting.includes(thread)) {
      homes.set(desk, thread);
    }
    const working = work(thread);
    const free = () => atWork.delete(thread);
    atWork.set(thread, working.then(free, free));
    return working;
  };
  return (desk, work) => inPlace(run, desk, work);
};
