import assert from 'node:assert/strict';
import {test} from 'node:test';

import {tapOnce} from './testing/finger.js';
import {shareBrowser} from './testing/suite.js';
import {smallStable} from '../backend/testing/smallStable.js';
import {addDays, countDays} from '../contract/days.js';

// The phone's clock is set to the 6th, when last month's day rates are due.
const THE_SIXTH = `${new Date().toISOString().slice(0, 8)}06`;
const MONTH_END = addDays(THE_SIXTH, -6);
const dayOfMonth = day => `${MONTH_END.slice(0, 8)}${day}`;

const horseName = number => `Runner ${String(number).padStart(2, '0')}`;
const horses = Array.from({length: 46}, (_, index) => ({
  id: `h${index + 1}`,
  name: horseName(index + 1),
  location: `Barn ${'ABC'[index % 3]}, box ${index}`,
  status: 'active',
}));
horses[6].arrivedOn = dayOfMonth('13');
Object.assign(horses[45], {status: 'departed', leftOn: dayOfMonth('09')});

const suite = shareBrowser(
  smallStable({
    horses,
    ownerships: [],
    charges: [],
    chargeItems: [
      {code: 'DAY', description: 'Training day', defaultRate: 62},
      {code: 'WORM', description: 'Wormer', defaultRate: 20},
      {code: 'SHOES', description: 'Farrier', defaultRate: 98},
      {code: 'MILES', description: 'Transport', defaultRate: 1.35},
    ],
  }),
);

/** Does a job from Home without a signal, and gives the taps that it took and the charges exported. */
const runJob = async (role, job) => {
  const user = await suite.start(role);
  await user.page.clock.setSystemTime(`${THE_SIXTH}T12:00`);
  await user.goHome();
  await user.context.setOffline(true);
  let taps = 0;
  const counted =
    (cost, act) =>
    (...args) => {
      taps += cost;
      return act(...args);
    };
  const tap = counted(1, user.tap);
  for (const name of ['Charges', 'Add charge', 'Several horses']) {
    await tap(name);
  }
  await job({
    tap,
    sees: user.sees,
    fill: counted(1, user.fill),
    choose: counted(2, user.choose),
    tick: counted(1, number =>
      tapOnce(user.page.getByRole('checkbox', {name: horseName(number)})),
    ),
  });
  await user.sees(/charges saved/);
  await user.context.setOffline(false);
  await user.runExport();
  return {taps, charges: await suite.demo.collect('charges')};
};

test('the whole yard is wormed in at most 9 taps', async () => {
  const {taps, charges} = await runJob('staff', async ({tap, choose}) => {
    await tap('Select all');
    await tap('Done');
    await choose('Charge item', 'Wormer');
    await tap('Save 45 charges');
  });
  assert.ok(taps <= 9, `${taps} taps`);
  assert.equal(new Set(charges.map(({horseId}) => horseId)).size, 45);
  assert.deepEqual(
    charges.map(({amount}) => amount),
    Array(45).fill(20),
  );
});

test('the farrier is charged for 12 in at most 20 taps', async () => {
  const {taps, charges} = await runJob('admin', async ({tap, tick, choose}) => {
    for (let number = 1; number <= 12; number += 1) {
      await tick(number);
    }
    await tap('Done');
    await choose('Charge item', 'Farrier');
    await tap('Save 12 charges · 1,176.00');
  });
  assert.ok(taps <= 20, `${taps} taps`);
  assert.equal(charges.length, 12);
});

test('a fee is split three ways, to the cent, in at most 14 taps', async () => {
  const {taps, charges} = await runJob(
    'admin',
    async ({tap, tick, choose, fill}) => {
      for (const number of [1, 2, 4]) {
        await tick(number);
      }
      await tap('Done');
      await choose('Charge item', 'Transport');
      await tap('Split a total', 'radio');
      await fill('Total', '400');
      await tap('Save 3 charges · 400.00');
    },
  );
  assert.ok(taps <= 14, `${taps} taps`);
  assert.deepEqual(
    charges.map(({amount}) => amount),
    [133.34, 133.33, 133.33],
  );
});

test('last month’s day rates, with an arrival and a departure, take at most 11 taps', async () => {
  const {taps, charges} = await runJob('staff', async ({tap, choose, sees}) => {
    await tap('Select all');
    await tap('Done');
    await choose('Charge item', 'Training day');
    await tap('By the day', 'radio');
    await sees('2 horses are exceptions');
    await tap('Save 46 charges');
  });
  assert.ok(taps <= 11, `${taps} taps`);
  const daysOf = id => {
    const {fromDate, date, quantity} = charges.find(
      ({horseId}) => horseId === id,
    );
    assert.equal(quantity, countDays(fromDate, date));
    return [fromDate, date];
  };
  assert.deepEqual(['h1', 'h7', 'h46'].map(daysOf), [
    [dayOfMonth('01'), MONTH_END],
    [dayOfMonth('13'), MONTH_END],
    [dayOfMonth('01'), dayOfMonth('09')],
  ]);
  assert.match(charges.at(-1).description, /^1–\d\d \w{3} \d{4}$/);
});
