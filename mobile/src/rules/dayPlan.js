import {firstDayOf} from '../../../contract/chargeDays.js';
import {addDays, countDays} from '../../../contract/days.js';

// A stretch is unbroken days, as `{fromDate, date}`.

const countStretchDays = stretches =>
  stretches.reduce(
    (sum, {fromDate, date}) => sum + countDays(fromDate, date),
    0,
  );

export const overlaps = (first, second) =>
  firstDayOf(first) <= second.date && firstDayOf(second) <= first.date;

/** From the first day of any of these charges to the last. */
export const spanOf = charges => ({
  fromDate: charges.map(firstDayOf).sort()[0],
  date: charges
    .map(({date}) => date)
    .sort()
    .at(-1),
});

const withoutDays = (stretches, taken) =>
  taken.reduce(
    (left, gap) =>
      left.flatMap(stretch =>
        overlaps(stretch, gap)
          ? [
              {...stretch, date: addDays(gap.fromDate, -1)},
              {...stretch, fromDate: addDays(gap.date, 1)},
            ].filter(({fromDate, date}) => fromDate <= date)
          : [stretch],
      ),
    stretches,
  );

const stayWithin = ({arrivedOn, leftOn}, period) => ({
  fromDate: arrivedOn > period.fromDate ? arrivedOn : period.fromDate,
  date: leftOn && leftOn < period.date ? leftOn : period.date,
});

const listStayReasons = (horse, period) => [
  horse.arrivedOn > period.fromDate && {code: 'arrived', date: horse.arrivedOn},
  horse.leftOn &&
    (horse.leftOn < period.date || horse.isOffered) && {
      code: 'left',
      date: horse.leftOn,
    },
];

const planHorse = (
  horse,
  charges,
  {period, itemCode, choices, leavesOutOthers},
) => {
  const choice = choices[horse.id] ?? {};
  const span = choice.span ?? stayWithin(horse, period);
  const stay = span.fromDate <= span.date ? [span] : [];
  const same = charges.filter(charge => charge.itemCode === itemCode);
  const byDay = same.filter(
    charge => charge.fromDate && overlaps(charge, span),
  );
  const undated = same.find(
    charge => !charge.fromDate && overlaps(charge, period),
  );
  const uncharged = withoutDays(stay, byDay);
  const others = charges.filter(
    charge =>
      charge.fromDate &&
      charge.itemCode !== itemCode &&
      uncharged.some(stretch => overlaps(stretch, charge)),
  );
  const stretches = leavesOutOthers
    ? withoutDays(uncharged, others)
    : uncharged;
  const hasNoLastDay = horse.status !== 'active' && !horse.leftOn;

  const reasons = [
    ...(choice.span ? [{code: 'changed'}] : listStayReasons(horse, period)),
    hasNoLastDay && {code: 'noLastDay'},
    undated && {code: 'undated', date: undated.date},
    ...byDay.map(charge => ({code: 'charged', charge})),
    ...others.map(charge => ({
      code: leavesOutOthers ? 'leftOut' : 'otherItem',
      charge,
    })),
  ].filter(Boolean);
  const isTicked =
    choice.isTicked ?? !(undated || hasNoLastDay || horse.startsUnticked);
  return {
    horse,
    span,
    stretches,
    days: countStretchDays(stretches),
    reasons,
    hasOthers: others.length > 0,
    isTicked: isTicked && stretches.length > 0,
  };
};

/**
 * For each horse, the stretches of a period on which it was in the yard and not yet
 * charged an item, with the reasons why they differ from the period. Exceptions come
 * first. `choices` holds, by horse, a `span` or `isTicked` that the user has set.
 */
export const planDays = (horses, charges, settings) => {
  const byHorse = new Map(horses.map(({id}) => [id, []]));
  charges.forEach(charge => byHorse.get(charge.horseId)?.push(charge));
  const plans = horses.map(horse =>
    planHorse(horse, byHorse.get(horse.id), settings),
  );
  const isException = ({reasons}) => reasons.length > 0;
  return [
    ...plans.filter(isException),
    ...plans.filter(plan => !isException(plan)),
  ];
};

/**
 * The horses that have left since a period began and are not among `chosen`. They
 * start ticked only if the whole yard is being charged.
 */
export const listLeavers = (horses, chosenIds, period) => {
  const chosen = new Set(chosenIds);
  const others = horses.filter(({id}) => !chosen.has(id));
  const startsUnticked = others.some(({status}) => status === 'active');
  return others
    .filter(
      ({status, arrivedOn, leftOn}) =>
        status !== 'active' &&
        leftOn >= period.fromDate &&
        !(arrivedOn > period.date),
    )
    .map(horse => ({...horse, isOffered: true, startsUnticked}));
};
