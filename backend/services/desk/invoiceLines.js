import {inOrderOf} from '../../../contract/groups.js';
import {remember} from '../../../contract/remember.js';

/**
 * The invoices' lines as columns of numbers, which 60,000 objects are too slow for. A line's
 * `subject` is twice its place in `charges`, and one more for a credit. Its `share` is a place in `percents`.
 */
const tabulate = ({invoices, postings}) => {
  const spans = new Map();
  let count = 0;
  for (const {owner, lineCount} of invoices) {
    spans.set(owner.id, {start: count, end: count});
    count += lineCount;
  }
  const subject = new Int32Array(count);
  const share = new Int32Array(count);
  const amount = new Float64Array(count);
  const charges = [];
  const percents = [];
  const placeOfPercent = remember(percent => percents.push(percent) - 1);
  const stakesOf = remember(payers =>
    payers.map(({ownerId, sharePercent, isCredit}) => ({
      span: spans.get(ownerId),
      percentPlace: placeOfPercent(sharePercent),
      side: isCredit ? 1 : 0,
    })),
  );
  const addLines = ({charge, payers, amounts}) => {
    const chargePlace = charges.push(charge) - 1;
    stakesOf(payers).forEach(({span, percentPlace, side}, place) => {
      if (span) {
        const line = span.end++;
        subject[line] = 2 * chargePlace + side;
        share[line] = percentPlace;
        amount[line] = amounts[place];
      }
    });
  };
  inOrderOf(postings, ({charge}) => charge.horse).forEach(addLines);
  return {spans, subject, share, amount, charges, percents};
};

/**
 * Gives `eachLine(invoice, visit)`, which calls `visit(subject, share, amount)` by horse and date. What
 * many lines have in common is made once, by `subjectOf(charge, isCredit)` and `shareOf(percent)`.
 */
export const walkLines = (run, {subjectOf, shareOf}) => {
  const {spans, subject, share, amount, charges, percents} = tabulate(run);
  const shares = percents.map(percent => shareOf(percent));
  const subjects = Array(2 * charges.length).fill(null);
  const subjectAt = place =>
    (subjects[place] ??= subjectOf(
      charges[Math.floor(place / 2)],
      place % 2 === 1,
    ));
  return ({owner}, visit) => {
    const {start, end} = spans.get(owner.id);
    for (let line = start; line < end; line++) {
      visit(subjectAt(subject[line]), shares[share[line]], amount[line]);
    }
  };
};

/** A run's invoices, each with its `lines`. */
export const withLines = run => {
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) => ({charge, isCredit}),
    shareOf: percent => percent,
  });
  return run.invoices.map(invoice => {
    const lines = [];
    eachLine(invoice, ({charge, isCredit}, sharePercent, amount) =>
      lines.push({charge, amount, sharePercent, isCredit}),
    );
    return {...invoice, lines};
  });
};
