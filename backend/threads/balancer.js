import Piscina from 'piscina';

/**
 * A Piscina balancer that gives a task to a free thread: if it can, to the one that had the last
 * task with the same `desk`, since what a desk has worked out is kept in that thread.
 */
export const createDeskBalancer = () => {
  const lastThreads = new Map();
  return (task, threads) => {
    const {desk} = task[Piscina.queueOptionsSymbol];
    const free = threads.filter(({currentUsage}) => currentUsage === 0);
    // Newcomers are spread out, so that two desks at work seldom want the same one.
    const chosen =
      free.find(({id}) => id === lastThreads.get(desk)) ??
      free[lastThreads.size % free.length];
    if (desk && chosen) {
      lastThreads.set(desk, chosen.id);
    }
    return chosen ?? null;
  };
};
