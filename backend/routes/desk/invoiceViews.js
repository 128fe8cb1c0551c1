import {showAmount, showCount, showDay, showFirst, showRate} from './format.js';
import {amountTile, countTile} from './tiles.js';
import {daysText} from '../../../contract/dayText.js';
import {
  billedRateOf,
  remarkOf,
  roundShare,
} from '../../services/desk/files/lineText.js';

export const INVOICES = '/desk/invoices';
export const INVOICES_A_PAGE = 100;
const HORSES_NAMED = 2;

export const linkTo = (path, query) =>
  `${INVOICES}${path}?${new URLSearchParams(query)}`;
export const runPath = number => `${INVOICES}/runs/${number}`;

/** Runs a job on the signed-in Admin's stable. Those of invoices can be long. */
export const jobRunner =
  relay =>
  (request, job, input = {}) =>
    relay.run(request.user.serial, job, input, {isHeavy: true});

const showShare = percent => `${roundShare(percent)}%`;

const showHorses = horses =>
  showFirst(
    horses
      .slice(0, HORSES_NAMED)
      .map(([, name, share]) => (share ? `${name} ${showShare(share)}` : name)),
    horses.length,
  );

/** For the `tiles` and `invoiceTotals` partials, of a preview or a run. */
export const totalsView = (run, hrefOf) => ({
  tiles: [
    countTile(run.chargeCount, 'charge'),
    countTile(run.invoiceCount, 'invoice'),
    amountTile(run.total),
  ],
  isSealed: Boolean(run.number),
  invoices: run.rows.map((invoice, index) => ({
    invoiceNumber: invoice.number,
    owner: invoice.owner.name,
    href: hrefOf(invoice, index),
    horses: showHorses(invoice.horses),
    lineCount: showCount(invoice.lineCount),
    amount: showAmount(invoice.total),
  })),
});

export const chargeView = charge => {
  const rate = billedRateOf(charge);
  return {
    chargeId: charge.id,
    horse: charge.horse || 'Unknown horse',
    days: daysText(charge),
    item: charge.item,
    remark: remarkOf(charge),
    working: [charge.quantity, rate === null ? null : showRate(rate)]
      .filter(figure => figure !== null)
      .join(' × '),
    amount: showAmount(charge.amount),
    isReversible: !charge.reverses,
  };
};

/** For the `invoicePrint` page. */
export const sheetView = (run, {number, owner, lines, total}) => ({
  from: run.stableName,
  heading: run.number
    ? `${total < 0 ? 'Credit note' : 'Invoice'} ${number}`
    : 'Draft invoice',
  owner: owner.name,
  address: [owner.address1, owner.address2].filter(Boolean),
  invoiceDate: showDay(run.invoiceDate),
  dueDate: total > 0 && showDay(run.dueDate),
  lines: lines.map(({charge, amount, sharePercent, isCredit}) => ({
    ...chargeView(charge),
    isCredit,
    share: showShare(sharePercent),
    amount: showAmount(amount),
  })),
  total: showAmount(total),
});
