import {showAmount, showCharges, showCount, showCounted} from './format.js';
import {chargeView, linkTo} from './invoiceViews.js';
import {itemPath} from './listItems.js';
import {pageRange, pagerView} from './pager.js';
import {groupBy} from '../../../contract/groups.js';

const CHANGES_SHOWN = 5;
const OWNERS_SHOWN = 12;

const partsView = ({billed, due}) => {
  const owners = new Map();
  for (const [side, parts] of Object.entries({billed, due})) {
    for (const {ownerId, owner, amount} of parts) {
      owners.set(ownerId, {
        owner,
        billed: 0,
        due: 0,
        ...owners.get(ownerId),
        [side]: amount,
      });
    }
  }
  const differing = [...owners.values()].filter(
    part => part.billed !== part.due,
  );
  return {
    parts: differing.slice(0, OWNERS_SHOWN).map(part => ({
      owner: part.owner || 'An owner who is gone',
      billed: showAmount(part.billed),
      due: showAmount(part.due),
    })),
    furtherOwners:
      differing.length > OWNERS_SHOWN &&
      showCounted(differing.length - OWNERS_SHOWN, 'more owner'),
  };
};

const heldCard = held => {
  const [{problem, remedy, cause, isItemListed, charge}] = held;
  return {
    problem,
    remedy,
    itemPath: cause === 'noRate' && isItemListed && itemPath(charge.itemCode),
    charges: held.map(entry => chargeView(entry.charge)),
  };
};

const changedCard = changes => ({
  changedHorse: {
    horseId: changes[0].charge.horseId,
    horse: changes[0].charge.horse,
    changes: changes.slice(0, CHANGES_SHOWN).map(change => ({
      ...chargeView(change.charge),
      ...partsView(change),
    })),
    further:
      changes.length > CHANGES_SHOWN &&
      showCounted(changes.length - CHANGES_SHOWN, 'more charge'),
  },
});

// What is worth a look before a run is created.
const CHECKS = {
  held: {
    label: 'Held back',
    limit: 50,
    explanation:
      'These are left out of the run, and hold up nothing else. Each is billed once its cause is mended.',
    warn: (count, {firstProblem, problemCount}) =>
      `${showCharges(count, 'is', 'are')} held back${
        problemCount > 1
          ? `, for ${showCount(problemCount)} reasons. The first:`
          : '.'
      } ${firstProblem}`,
    cardsOf: rows =>
      Array.from(groupBy(rows, ({problem}) => problem).values(), heldCard),
  },
  doubles: {
    label: 'Likely doubles',
    limit: 50,
    explanation:
      'Each pair has the same horse and item on the same day. Both are billed unless you reverse one.',
    warn: count => `${showCounted(count, 'charge')} may be entered twice.`,
    cardsOf: rows =>
      rows.map(({charge, other}) => ({
        charges: [other, charge].map(chargeView),
      })),
  },
  changed: {
    label: 'Changed shares',
    limit: 10,
    explanation:
      'These were billed before their horse’s shares were corrected or a sale was back-dated. Billing afresh puts credits and new lines in the next run.',
    warn: count =>
      `${showCharges(
        count,
        'was',
        'were',
      )} billed by shares that have since changed.`,
    cardsOf: rows => rows.map(changedCard),
  },
};

const checkLink = (through, list) => linkTo('/check', {through, list});
const listOf = ({list}) => (Object.hasOwn(CHECKS, list) ? list : 'held');

/** A sentence and a link for each check that has found something. */
export const describeChecks = preview =>
  Object.entries(CHECKS)
    .filter(([list]) => preview.counts[list] > 0)
    .map(([list, {label, warn}]) => ({
      text: warn(preview.counts[list], preview),
      label: label.toLowerCase(),
      href: checkLink(preview.through, list),
    }));

export const checkRoutes = (app, run) => {
  app.get('/invoices/check', async (request, reply) => {
    const {through} = request.query;
    const list = listOf(request.query);
    const {limit, explanation, cardsOf} = CHECKS[list];
    const range = pageRange(request, limit);
    const {counts, rows, rowCount} = await run(request, 'readPreviewPage', {
      through,
      list,
      range,
    });
    return reply.page('invoiceChecks', {
      title: 'Check before invoicing',
      through,
      list,
      explanation,
      back: linkTo('', {through}),
      lists: Object.entries(CHECKS).map(([name, {label}]) => ({
        label: `${label} · ${showCount(counts[name])}`,
        href: checkLink(through, name),
        isCurrent: name === list,
      })),
      cards: cardsOf(rows),
      pager: pagerView(request, range, rowCount),
    });
  });

  app.post('/invoices/reverse', async (request, reply) => {
    const {through, chargeId = ''} = request.body;
    await run(request, 'reverseCharge', {user: request.user, chargeId});
    return reply.goTo(
      checkLink(through, listOf(request.body)),
      'The charge is reversed.',
    );
  });

  app.post('/invoices/settle', async (request, reply) => {
    const {through, horseId = '', choice} = request.body;
    const billsAfresh = choice === 'afresh';
    await run(request, 'settleChangedParts', {horseId, billsAfresh});
    return reply.goTo(
      checkLink(through, 'changed'),
      billsAfresh
        ? 'The next run bills those charges afresh.'
        : 'Those charges stay as they were billed.',
    );
  });
};
