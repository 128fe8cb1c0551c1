import {apportion} from '../../../../contract/apportion.js';
import {NUMBER_LIMITS} from '../../../../contract/limits.js';
import {comparableName} from '../../../../contract/nameKeys.js';
import {WHOLE_HORSE} from '../../../../contract/shares.js';
import {nameKeyOf} from '../books.js';

const STEPS = 10 ** NUMBER_LIMITS.sharePercent.decimals;

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** In a share's decimals, so that thirds total 100. A step is apportioned as a cent is. */
const roundToWhole = percents =>
  apportion(
    (WHOLE_HORSE * STEPS) / 100,
    percents.map(percent => Math.round(percent * STEPS * 1000)),
  ).map(part => Math.round(part * 100) / STEPS);

// Closer than a share's last decimal, so that it does not matter who got a third's odd step.
const isClose = (a, b) =>
  a === null || b === null ? a === b : Math.abs(a - b) < 0.99 / STEPS;

const areHeld = (ownerIds, percents, held = []) => {
  if (held.length !== ownerIds.length) {
    return false;
  }
  const inOrder = shares =>
    shares.sort(([a, x], [b, y]) => (a > b) - (a < b) || x - y);
  const before = inOrder(
    held.map(share => [share.ownerId, share.sharePercent ?? null]),
  );
  const after = inOrder(ownerIds.map((id, index) => [id, percents[index]]));
  return before.every(
    ([id, percent], at) =>
      id === after[at][0] && isClose(percent, after[at][1]),
  );
};

/** The name decides, so that typing a buyer over the seller in a download is a sale. */
const findOwnerId = ({owner: name, ownerId: id}, held, finder) => {
  const listed = finder.withId(id?.text);
  if (listed && (!name || nameKeyOf(listed) === comparableName(name.text))) {
    return {id: listed.id};
  }
  if (!name?.value) {
    return id &&
      !name &&
      held?.ownerships.some(({ownerId}) => ownerId === id.text)
      ? {id: id.text}
      : {fault: name?.fault ?? 'The share needs an owner.'};
  }
  const {owner, fault} = finder.withName(
    name.value,
    listed ? undefined : id?.text,
  );
  return {id: owner?.id, fault};
};

const findRowFault = (row, index, {rows, ownerIds, firstIndexes}) => {
  const size = row.read.share?.value.size;
  if (size < 0 || size > WHOLE_HORSE) {
    return ['share', `${size} is not from 0 to 100.`];
  }
  const first = firstIndexes.get(ownerIds[index]);
  if (first !== index) {
    return [
      'owner',
      `This owner has a share of the horse in row ${rows[first].number} already.`,
    ];
  }
  return (
    !row.read.share &&
    rows.length > 1 && [
      'share',
      'The horse has several owners, so each needs a share.',
    ]
  );
};

/** The shares that a horse's rows give it, or nothing if they change none or have a problem. */
export const planShares = (entry, finder, report) => {
  const rows = entry.rows.filter(
    ({read}) => read.owner || read.ownerId || read.share,
  );
  const faulty = findFault =>
    rows.filter((row, index) => {
      const found = findFault(row, index);
      if (found) {
        report(row.number, ...found);
      }
      return found;
    }).length > 0;

  const owners = rows.map(({read}) => findOwnerId(read, entry.held, finder));
  if (
    rows.length === 0 ||
    faulty(({read: {share}}, index) =>
      owners[index].fault
        ? ['owner', owners[index].fault]
        : share?.fault && ['share', share.fault],
    )
  ) {
    return undefined;
  }

  const ownerIds = owners.map(({id}) => id);
  // A bare number is a percentage, or else a part of 1.
  const readings = [1, WHOLE_HORSE].map(scale =>
    rows.map(({read: {share}}) =>
      share ? share.value.size * (share.value.isPercent ? 1 : scale) : null,
    ),
  );
  const isLoneOwner = rows.length === 1 && !rows[0].read.share;
  const whole = isLoneOwner
    ? [WHOLE_HORSE]
    : readings.find(percents => isClose(sum(percents), WHOLE_HORSE));
  // An office's shares may break the rules, and still come back from a download.
  if (
    [readings[0], whole ?? readings[1]].some(percents =>
      areHeld(ownerIds, percents, entry.held?.ownerships),
    )
  ) {
    return undefined;
  }

  const firstIndexes = new Map(
    ownerIds.map((id, index) => [id, index]).reverse(),
  );
  if (
    faulty((row, index) =>
      findRowFault(row, index, {rows, ownerIds, firstIndexes}),
    )
  ) {
    return undefined;
  }
  if (!whole) {
    const total = Math.round(sum(readings[0]) * STEPS) / STEPS;
    report(
      rows[0].number,
      'share',
      `The shares of ${entry.name} total ${total}, and must total 100.${
        Math.abs(total - WHOLE_HORSE) < 0.5
          ? ' Fractions such as 1/3 are read exactly.'
          : ''
      }`,
    );
    return undefined;
  }
  return roundToWhole(whole).map((sharePercent, index) => ({
    ownerId: ownerIds[index],
    sharePercent,
  }));
};
