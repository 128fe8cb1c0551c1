import {writeBatches} from './batches.js';
import {createCellWriter, csvOpening, csvPiece} from '../csvPieces.js';
import {centDigits, orderedDate} from './lineText.js';
import {createTextOpener, textClosing} from './textCell.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {groupBy} from '../../../../contract/groups.js';
import {totalAmount} from '../../../../contract/money.js';
import {remember} from '../../../../contract/remember.js';
import {walkLines} from '../invoiceLines.js';
import {PieceWriter} from '../pieceWriter.js';

const HEADINGS =
  '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,ItemTaxCode,Service Date';

// The headings are one of a file's 1,000 rows.
const LIMITS = {mostInvoices: 100, mostLines: 999};

/** One line for all that have the same values of these fields of their charges. */
const combine = (lines, fields, makeLine) => {
  const groups = groupBy(lines, ({subject: {charge}}) =>
    JSON.stringify([...fields, 'taxType'].map(field => charge[field])),
  );
  return Array.from(groups.values(), group => {
    const {charge} = group.at(-1).subject;
    const names = fields.map(field => charge[field]).join(', ');
    const text = `${names}, ${group.length} lines of the printed invoice`;
    return group.length === 1
      ? group[0]
      : makeLine(
          {item: charge.item, taxType: charge.taxType},
          csvPiece([asOneLine(text)]),
          totalAmount(group.map(({amount}) => amount)),
        );
  });
};

// An invoice is never split, so one that no file could hold is shortened instead.
const fitted = (lines, makeLine) => {
  if (lines.length <= LIMITS.mostLines) {
    return lines;
  }
  const byHorse = combine(lines, ['horse', 'item'], makeLine);
  return byHorse.length <= LIMITS.mostLines
    ? byHorse
    : combine(lines, ['item'], makeLine);
};

/** The invoice import takes no negative line, so an owner's negative lines are a credit note with its own number. */
export const writeFiles = (stem, run) => {
  const memo = `Charges up to ${dayText(run.through)}`;
  const dateOf = remember(date => orderedDate(date, run.dateOrder));
  const dates = [run.invoiceDate, run.dueDate].map(dateOf);
  const cellOf = createCellWriter();
  const openText = createTextOpener();
  const file = new PieceWriter();
  const [noShare, quantity, comma] = ['', ',1,', ','].map(csv =>
    file.keep(csv),
  );

  const keepSubject = (charge, text) => ({
    charge,
    text: file.keep(`${cellOf(charge.item)},${text}`),
    end: file.keep(
      `,${cellOf(charge.taxType)},${cellOf(
        charge.date && dateOf(charge.date),
      )}\r\n`,
    ),
  });
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) =>
      keepSubject(charge, openText(charge, isCredit)),
    shareOf: percent => file.keep(textClosing(percent)),
  });
  const makeLine = (charge, text, amount) => ({
    subject: keepSubject(charge, text),
    share: noShare,
    amount,
  });
  const invoices = run.invoices.map(invoice => {
    const lines = [];
    eachLine(invoice, (subject, share, amount) =>
      lines.push({subject, share, amount}),
    );
    return {number: invoice.number, owner: invoice.owner, lines};
  });
  const partsOf = (suffix, wants) =>
    invoices
      .map(({number, owner, lines}) => {
        const own = fitted(lines.filter(wants), makeLine);
        return {
          number: number + suffix,
          owner,
          lines: own,
          lineCount: own.length,
        };
      })
      .filter(({lineCount}) => lineCount > 0);

  const addRows = ({number, owner, lines}) => {
    const start = file.keep(
      csvOpening([number, asOneLine(owner.name), ...dates, null, null, memo]),
    );
    for (const {subject, share, amount} of lines) {
      const digits = centDigits(amount);
      file.add(start);
      file.add(subject.text);
      file.add(share);
      file.add(quantity);
      file.addDigits(digits);
      file.add(comma);
      file.addDigits(digits);
      file.add(subject.end);
    }
  };
  const layout = {file, headings: HEADINGS, addRows, ...LIMITS};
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
