import {textOf} from './books.js';
import {usualLastDay} from './days.js';
import {explainHold} from './heldBack.js';
import {withLines} from './invoiceLines.js';
import {listInvoices, postingsFor} from './invoices.js';
import {listChangedParts} from './rebills.js';
import {planRun} from './runPlan.js';
import {groupBy} from '../../../contract/groups.js';
import {findRecords} from '../../database/records.js';
import {findOfficeKind} from '../../database/settings.js';
import {untilChanged} from '../../database/untilChanged.js';
import {listLikelyDoubles} from '../../database/waiting.js';

const ownerName = ({owners}, id) => textOf(owners.get(id)?.name);

/** Each with its `problem` and `remedy`, and those of one problem together. */
const listHeld = ({books, describe, held}) => {
  const explained = held.map(({charge, cause, ownerId}) => {
    const described = describe(charge);
    return {
      charge: described,
      cause,
      isItemListed: books.items.has(charge.itemCode),
      ...explainHold(cause, {...described, owner: ownerName(books, ownerId)}),
    };
  });
  return [...groupBy(explained, ({problem}) => problem).values()].flat();
};

const readPreview = untilChanged((db, through) => {
  const plan = planRun(db, through);
  const {books, describe, head, fingerprint} = plan;
  const named = parts =>
    parts.map(part => ({...part, owner: ownerName(books, part.ownerId)}));
  const describeById = id => findRecords(db, 'charges', id).map(describe)[0];
  return {
    ...head,
    fingerprint,
    held: listHeld(plan),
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

/** Works out the usual preview before it is asked for. */
export const preparePreview = db =>
  db.read(() => {
    if (findOfficeKind(db) === 'desk') {
      readPreview(db, usualLastDay());
    }
  });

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
    const invoices = listInvoices(plan, [ownerId], postings);
    const [invoice] = withLines({invoices, postings});
    return invoice && {...plan.head, invoice};
  });
