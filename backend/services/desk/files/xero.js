import {writeBatches} from './batches.js';
import {createCellWriter, csvOpening} from '../csvPieces.js';
import {centDigits, orderedDate} from './lineText.js';
import {createTextOpener, textClosing} from './textCell.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {walkLines} from '../invoiceLines.js';
import {PieceWriter} from '../pieceWriter.js';

const HEADINGS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme';

const blanks = count => Array(count).fill(null);

export const writeFiles = (stem, run) => {
  const reference = `Charges up to ${dayText(run.through)}`;
  const dates = [run.invoiceDate, run.dueDate].map(date =>
    orderedDate(date, run.dateOrder),
  );
  const cellOf = createCellWriter();
  const openText = createTextOpener();
  const file = new PieceWriter();
  const trailingBlanks = blanks(6).join();
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) => ({
      text: file.keep(openText(charge, isCredit)),
      end: file.keep(
        `,,${cellOf(charge.accountCode)},${cellOf(
          charge.taxType,
        )},${trailingBlanks}\r\n`,
      ),
    }),
    shareOf: percent => file.keep(`${textClosing(percent)},1,`),
  });
  const addRows = invoice => {
    const {name, email, address1, address2} = invoice.owner;
    const start = file.keep(
      csvOpening([
        ...[name, email, address1, address2].map(text => asOneLine(text ?? '')),
        ...blanks(6),
        invoice.number,
        reference,
        ...dates,
        null,
      ]),
    );
    eachLine(invoice, ({text, end}, share, amount) => {
      file.add(start);
      file.add(text);
      file.add(share);
      file.addDigits(centDigits(amount));
      file.add(end);
    });
  };
  return writeBatches(stem, run.invoices, {
    file,
    headings: HEADINGS,
    addRows,
    mostInvoices: 500,
  });
};
