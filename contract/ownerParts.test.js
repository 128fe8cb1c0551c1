import fc from 'fast-check';

import {splitEqually} from './apportion.js';
import {divideCharge} from './ownerParts.js';

const shares = (...percents) =>
  percents.map((sharePercent, index) => ({
    ownerId: 'ABC'[index],
    sharePercent,
  }));
const SOLD = {
  earlierShares: [{until: '2026-12-12', ownerships: shares(100)}],
  ownerships: shares(75, 25),
};
const DECEMBER = {fromDate: '2026-12-01', date: '2026-12-31'};
const on = (day, amount) => ({date: `2026-12-${day}`, amount});
const amountsOf = (charge, horse) =>
  divideCharge(charge, horse)?.map(({amount}) => amount);

test.each([
  [{...DECEMBER, amount: 1922}, SOLD, [1627.5, 294.5]],
  [on(20, 45.55), SOLD, [34.16, 11.39]],
  [on(12, 98), SOLD, [98]],
  [on(13, -45.55), SOLD, [-34.16, -11.39]],
  [on(20, 45.55), {ownerships: shares(50, 50)}, [22.78, 22.77]],
  [
    on(20, 100),
    {ownerships: shares(33.33, 33.33, 33.33)},
    [33.34, 33.33, 33.33],
  ],
  [on(20, 10), {ownerships: shares(99.9, 0)}, [10]],
])('%j is divided by the shares of its days', (charge, horse, amounts) => {
  expect(amountsOf(charge, horse)).toEqual(amounts);
});

test.each([
  [on(20, 10), {ownerships: []}],
  [on(20, 10), {ownerships: shares(99.89)}],
  [on(20, 10), {ownerships: shares(150, -50)}],
  [{date: '20/12/2026', amount: 10}, SOLD],
  [
    {...DECEMBER, amount: 10},
    {...SOLD, earlierShares: [{until: '2026-12-01', ownerships: shares(90)}]},
  ],
])('%j cannot be divided by %j', (charge, horse) => {
  expect(divideCharge(charge, horse)).toBeNull();
});

test('a total is split to the cent', () => {
  expect(splitEqually(400, 3)).toEqual([133.34, 133.33, 133.33]);
});

test('the parts always add up, and each is within a cent of its share', () => {
  const check = (cents, first, day) => {
    const horse = {
      earlierShares: [
        {
          until: `2026-12-${day}`,
          ownerships: shares(100 / 3, 100 / 3, 100 / 3),
        },
      ],
      ownerships: shares(first, 100 - first),
    };
    const parts = divideCharge({...DECEMBER, amount: cents / 100}, horse);
    expect(
      parts.reduce((sum, {amount}) => sum + Math.round(amount * 100), 0),
    ).toBe(cents);
    for (const {amount, sharePercent} of parts) {
      expect(
        Math.abs(amount * 100 - (cents * sharePercent) / 100),
      ).toBeLessThan(1.1);
    }
  };
  fc.assert(
    fc.property(
      fc.integer({min: -1e8, max: 1e8}),
      fc.nat(100),
      fc.integer({min: 10, max: 31}),
      check,
    ),
    {seed: 1},
  );
});
