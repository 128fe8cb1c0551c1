import {explainHold} from './heldBack.js';
import {listChangedParts} from './rebills.js';
import {listInvoices, planRun, postingsFor, withLines} from './runPlan.js';
import {fromRow} from '../../database/recordRows.js';
import {findRow} from '../../database/records.js';
import {untilChanged} from '../../database/untilChanged.js';
import {listLikelyDoubles} from '../../database/waiting.js';

const ownerName = ({owners}, id) => String(owners.get(id)?.name ?? '');

/** The charges that a run through this day holds back, each with its `problem` and `remedy`. */
export const listHeld = (db, through) => {
  const {books, describe, held} = planRun(db, through);
  return held.map(({charge, cause, ownerId}) => {
    const described = describe(charge);
    return {
      charge: described,
      cause,
      ...explainHold(cause, {...described, owner: ownerName(books, ownerId)}),
    };
  });
};

const readPreview = untilChanged((db, through) => {
  const {books, describe, head, fingerprint} = planRun(db, through);
  const named = parts =>
    parts.map(part => ({...part, owner: ownerName(books, part.ownerId)}));
  const describeById = id =>
    fromRow(findRow(db, 'charges', id)).map(describe)[0];
  return {
    ...head,
    fingerprint,
    held: listHeld(db, through),
    doubles: listLikelyDoubles(db, through)
      .map(({id, otherId}) => ({
        charge: describeById(id),
        other: describeById(otherId),
      }))
      .filter(({other}) => other),
    changedParts: listChangedParts(db, books.horses).map(
      ({charge, billed, due}) => ({
        charge,
        billed: named(billed),
        due: named(due),
      }),
    ),
  };
});

/** Works a preview out before it is asked for. */
export const preparePreview = (db, {through}) => {
  db.read(() => readPreview(db, through));
};

/**
 * What a run through this day would be: its head, a `range` of its `invoices` without
 * lines, the charges `held` back, likely `doubles`, and billed charges with `changedParts`.
 */
export const previewRun = (
  db,
  {through, range: {offset = 0, limit = Infinity} = {}},
) =>
  db.read(() => {
    const plan = planRun(db, through);
    return {
      ...readPreview(db, through),
      invoices: listInvoices(plan, plan.ownerIds.slice(offset, offset + limit)),
    };
  });

/** One owner's invoice of a preview, with its lines, or nothing if they have none. */
export const previewInvoice = (db, {through, ownerId}) =>
  db.read(() => {
    const plan = planRun(db, through);
    const postings = postingsFor(plan, [ownerId]);
    const [invoice] = withLines(
      listInvoices(plan, [ownerId], postings),
      postings,
    );
    return invoice && {...plan.head, invoice};
  });
