import assert from 'node:assert';

import {readRun} from '../../../backend/services/desk/runs.js';

// Worked out a day at a time, with none of the desk's code.

const DAY_MS = 86400000;
const centsOf = amount => Math.round(amount * 100);
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** Each owner's exact part in cents, or null if some day's shares are not whole. */
const exactParts = ({fromDate, date, quantity, rate}, horse) => {
  const weights = {};
  for (
    let time = Date.parse(fromDate ?? date);
    time <= Date.parse(date);
    time += DAY_MS
  ) {
    const day = new Date(time).toISOString().slice(0, 10);
    const {ownerships} =
      horse.earlierShares.find(({until}) => day <= until) ?? horse;
    if (
      Math.abs(sum(ownerships.map(share => share.sharePercent)) - 100) > 0.1
    ) {
      return null;
    }
    ownerships.forEach(
      ({ownerId, sharePercent}) =>
        (weights[ownerId] = (weights[ownerId] ?? 0) + sharePercent),
    );
  }
  const total = sum(Object.values(weights));
  return new Map(
    Object.entries(weights).map(([id, weight]) => [
      id,
      (centsOf(quantity * rate) * weight) / total,
    ]),
  );
};

const listLines = ({stable, desk}) =>
  desk.runs.flatMap(run => {
    assert.equal(
      JSON.stringify(readRun(stable.db(), run.number)),
      JSON.stringify(run),
      'A sealed run has changed',
    );
    return run.invoices.flatMap(({owner, total, lines}) => {
      assert.equal(
        sum(lines.map(({amount}) => centsOf(amount))),
        centsOf(total),
        'An invoice does not add up',
      );
      return lines.map(line => ({...line, run: run.number, ownerId: owner.id}));
    });
  });

/** Once everything has been billed, and billed afresh where shares changed. `copy` is an Admin's. */
export const checkBilledOnce = (world, copy) => {
  const {ledger, desk} = world;
  const everyLine = listLines(world);
  const reversed = new Set(ledger.reversals.values());
  for (const [id, quantity] of ledger.charges) {
    const charge = copy.charges.find(held => held.id === id);
    assert.equal(charge?.quantity, quantity, 'A charge was lost or altered');
    const lines = everyLine.filter(
      line => (line.charge.reverses ?? line.charge.id) === id,
    );
    const paidBy = ownerId =>
      sum(
        lines
          .filter(line => line.ownerId === ownerId)
          .map(({amount}) => centsOf(amount)),
      );
    const due = reversed.has(id)
      ? new Map()
      : exactParts(
          charge,
          copy.horses.find(horse => horse.id === charge.horseId),
        );
    const runs = new Set(lines.map(({run}) => run));

    if (reversed.has(id)) {
      assert.ok(
        lines.every(({ownerId}) => paidBy(ownerId) === 0),
        'A reversed charge is still owed',
      );
    } else if (due || runs.size > 0) {
      assert.equal(
        sum(lines.map(({amount}) => centsOf(amount))),
        centsOf(quantity * charge.rate),
        'A charge’s lines do not add up to it',
      );
      assert.ok(
        runs.size === 1 || desk.rebilled.has(id),
        'A charge is not in exactly one run',
      );
      for (const [ownerId, cents] of due ?? []) {
        assert.ok(
          Math.abs(paidBy(ownerId) - cents) < 1.001,
          'An owner pays another part',
        );
      }
    }
  }
};
