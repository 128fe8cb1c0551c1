import {writeBatches} from './batches.js';
import {createRowAdder} from './csvLines.js';
import {createCellWriter} from '../csvPieces.js';
import {orderedDate} from './lineText.js';
import {createTextOpener, textClosing} from './textCell.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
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
  const file = new PieceWriter();
  const trailingBlanks = blanks(6).join();
  const addRows = createRowAdder(file, run, {
    textOf: createTextOpener(),
    shareOf: percent => `${textClosing(percent)},1,`,
    endOf: ({accountCode, taxType}) =>
      `,,${cellOf(accountCode)},${cellOf(taxType)},${trailingBlanks}`,
  });
  const startOf = ({number, owner: {name, email, address1, address2}}) => [
    ...[name, email, address1, address2].map(text => asOneLine(text ?? '')),
    ...blanks(6),
    number,
    reference,
    ...dates,
    null,
  ];
  return writeBatches(stem, run.invoices, {
    file,
    headings: HEADINGS,
    addRows: invoice => addRows(invoice, startOf(invoice)),
    mostInvoices: 500,
  });
};
