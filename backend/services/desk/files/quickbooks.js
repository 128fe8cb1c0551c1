import {writeBatches} from './batches.js';
import {createCellWriter, csvPiece, csvRows} from '../csvPieces.js';
import {centDigits, orderedDate, textCellMaker} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {groupBy} from '../../../../contract/groups.js';
import {totalAmount} from '../../../../contract/money.js';
import {withLines} from '../invoices.js';

const HEADINGS =
  '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,ItemTaxCode,Service Date';

// The headings are one of a file's 1,000 rows.
const LIMITS = {mostInvoices: 100, mostLines: 999};

/** One line for all that have the same values of these fields of their charges. */
const combine = (lines, fields, makerOf) => {
  const groups = groupBy(lines, ({charge}) =>
    JSON.stringify([...fields, 'taxType'].map(field => charge[field])),
  );
  return Array.from(groups.values(), group => {
    const {charge} = group.at(-1);
    const subject = fields.map(field => charge[field]).join(', ');
    const text = `${subject}, ${group.length} lines of the printed invoice`;
    return group.length === 1
      ? group[0]
      : makerOf({item: charge.item, taxType: charge.taxType})(
          csvPiece([asOneLine(text)]),
          totalAmount(group.map(({amount}) => amount)),
        );
  });
};

// An invoice is never split, so one that no file could hold is shortened instead.
const fitted = (lines, makerOf) => {
  if (lines.length <= LIMITS.mostLines) {
    return lines;
  }
  const byHorse = combine(lines, ['horse', 'item'], makerOf);
  return byHorse.length <= LIMITS.mostLines
    ? byHorse
    : combine(lines, ['item'], makerOf);
};

/** The invoice import takes no negative line, so an owner's negative lines are a credit note with its own number. */
export const writeQuickBooks = (stem, run) => {
  const memo = `Charges up to ${dayText(run.through)}`;
  const dateOf = date => orderedDate(date, run.dateOrder);
  const dates = [run.invoiceDate, run.dueDate].map(dateOf);
  const cellOf = createCellWriter();

  const makerOf = charge => {
    const item = cellOf(charge.item);
    const end = [charge.taxType, charge.date && dateOf(charge.date)]
      .map(cellOf)
      .join();
    return (textCell, amount) => {
      const digits = centDigits(amount);
      const row = [item, textCell, '1', digits, digits, end].join();
      return {charge, amount, row};
    };
  };
  const invoices = withLines(run, (charge, isCredit) => {
    const makeLine = makerOf(charge);
    const textCell = textCellMaker(charge, isCredit);
    return (amount, sharePercent) => makeLine(textCell(sharePercent), amount);
  });
  const partsOf = (suffix, wants) =>
    invoices
      .map(({number, owner, lines}) => ({
        number: number + suffix,
        owner,
        lines: fitted(lines.filter(wants), makerOf),
      }))
      .filter(({lines}) => lines.length > 0);

  const rowsOf = ({number, owner, lines}) =>
    csvRows(
      [number, asOneLine(owner.name), ...dates, null, null, memo],
      lines.map(({row}) => row),
    );
  const layout = {headings: HEADINGS, rowsOf, ...LIMITS};
  return [
    ...writeBatches(
      stem,
      partsOf('', ({amount}) => amount >= 0),
      layout,
    ),
    ...writeBatches(
      `${stem}-credits`,
      partsOf('-CR', ({amount}) => amount < 0),
      layout,
    ),
  ];
};
