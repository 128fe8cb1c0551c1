import Piscina from 'piscina';

import {createDeskBalancer} from './balancer.js';

const threadsBusyAt = (...busy) =>
  [1, 2, 3].map(id => ({id, currentUsage: Number(busy.includes(id))}));

test('a desk returns to its thread, and never waits for it', () => {
  const balance = createDeskBalancer();
  const choose = (desk, ...busy) =>
    balance({[Piscina.queueOptionsSymbol]: {desk}}, threadsBusyAt(...busy))?.id;

  expect([choose('OAK1'), choose('ELM1')]).toEqual([1, 2]);
  expect([choose('OAK1'), choose('ELM1')]).toEqual([1, 2]);
  expect(choose('OAK1', 1, 2, 3)).toBeUndefined();
  expect(choose('OAK1')).toBe(1);
  expect(choose('OAK1', 1, 2)).toBe(3);
  expect(choose('OAK1')).toBe(3);
  expect([choose(null, 2, 3), choose(null, 1, 3)]).toEqual([1, 2]);
});
