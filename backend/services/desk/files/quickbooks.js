import {writeBatches} from './batches.js';
import {csvPiece} from './csvPieces.js';
import {centDigits, lineText, oncePerShare, orderedDate} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {groupBy} from '../../../../contract/groups.js';
import {totalAmount} from '../../../../contract/money.js';
import {keptWith} from '../../../../contract/remember.js';

const HEADINGS =
  '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,ItemTaxCode,Service Date';

// The headings are one of a file's 1,000 rows.
const LIMITS = {mostInvoices: 100, mostLines: 999};

/** One line for all that have the same values of these fields of their charges. */
const combine = (lines, fields) => {
  const groups = groupBy(lines, ({charge}) =>
    JSON.stringify([...fields, 'taxType'].map(field => charge[field])),
  );
  return Array.from(groups.values(), group => {
    const {charge} = group.at(-1);
    const subject = fields.map(field => charge[field]).join(', ');
    return group.length === 1
      ? group[0]
      : {
          charge: {item: charge.item, taxType: charge.taxType},
          amount: totalAmount(group.map(({amount}) => amount)),
          text: asOneLine(
            `${subject}, ${group.length} lines of the printed invoice`,
          ),
        };
  });
};

// An invoice is never split, so one that no file could hold is shortened instead.
const fitted = lines => {
  if (lines.length <= LIMITS.mostLines) {
    return lines;
  }
  const byHorse = combine(lines, ['horse', 'item']);
  return byHorse.length <= LIMITS.mostLines
    ? byHorse
    : combine(lines, ['item']);
};

const partsOf = (invoices, suffix, wants) =>
  invoices
    .map(({number, owner, lines}) => ({
      number: number + suffix,
      owner,
      lines: fitted(lines.filter(wants)),
    }))
    .filter(({lines}) => lines.length > 0);

/** The invoice import takes no negative line, so an owner's negative lines are a credit note with its own number. */
export const writeQuickBooks = (stem, run) => {
  const memo = `Charges up to ${dayText(run.through)}`;
  const dateOf = date => orderedDate(date, run.dateOrder);
  const dates = [run.invoiceDate, run.dueDate].map(dateOf);
  const textPiece = oncePerShare(line =>
    csvPiece([line.charge.item, line.text ?? lineText(line), 1]),
  );
  const lastPiece = keptWith(({taxType, date}) =>
    csvPiece([taxType, date && dateOf(date)]),
  );
  const rowsOf = ({number, owner, lines}) => {
    const start = csvPiece([
      number,
      asOneLine(owner.name),
      ...dates,
      null,
      null,
      memo,
    ]);
    return lines.map(line => {
      const amount = centDigits(line.amount);
      return `${start},${textPiece(line)},${amount},${amount},${lastPiece(
        line.charge,
      )}`;
    });
  };
  const layout = {headings: HEADINGS, rowsOf, ...LIMITS};
  return [
    ...writeBatches(
      stem,
      partsOf(run.invoices, '', ({amount}) => amount >= 0),
      layout,
    ),
    ...writeBatches(
      `${stem}-credits`,
      partsOf(run.invoices, '-CR', ({amount}) => amount < 0),
      layout,
    ),
  ];
};
