import {writeBatches} from './batches.js';
import {centDigits, lineText, orderedDate} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';

const HEADINGS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme';

// Null is the quickest empty cell to write.
const blanks = count => Array(count).fill(null);

export const writeXero = (stem, run) => {
  const reference = `Charges up to ${dayText(run.through)}`;
  const dates = [run.invoiceDate, run.dueDate].map(date =>
    orderedDate(date, run.dateOrder),
  );
  const lastCells = blanks(6);
  const rowsOf = ({number, owner, lines}) => {
    const firstCells = [
      ...[owner.name, owner.email, owner.address1, owner.address2].map(text =>
        asOneLine(text ?? ''),
      ),
      ...blanks(6),
      number,
      reference,
      ...dates,
      null,
    ];
    return lines.map(line =>
      firstCells.concat(
        [
          lineText(line),
          1,
          centDigits(line.amount),
          null,
          line.charge.accountCode,
          line.charge.taxType,
        ],
        lastCells,
      ),
    );
  };
  return writeBatches(stem, run.invoices, {
    headings: HEADINGS,
    rowsOf,
    mostInvoices: 500,
  });
};
