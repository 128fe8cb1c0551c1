import {writeBatches} from './batches.js';
import {csvPiece} from './csvPieces.js';
import {centDigits, lineText, oncePerShare, orderedDate} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {keptWith} from '../../../../contract/remember.js';

const HEADINGS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme';

const blanks = count => Array(count).fill(null);

const textPiece = oncePerShare(line => csvPiece([lineText(line), 1]));
const codesPiece = keptWith(({accountCode, taxType}) =>
  csvPiece([null, accountCode, taxType, ...blanks(6)]),
);

export const writeXero = (stem, run) => {
  const reference = `Charges up to ${dayText(run.through)}`;
  const dates = [run.invoiceDate, run.dueDate].map(date =>
    orderedDate(date, run.dateOrder),
  );
  const rowsOf = ({number, owner, lines}) => {
    const start = csvPiece([
      ...[owner.name, owner.email, owner.address1, owner.address2].map(text =>
        asOneLine(text ?? ''),
      ),
      ...blanks(6),
      number,
      reference,
      ...dates,
      null,
    ]);
    return lines.map(
      line =>
        `${start},${textPiece(line)},${centDigits(line.amount)},${codesPiece(
          line.charge,
        )}`,
    );
  };
  return writeBatches(stem, run.invoices, {
    headings: HEADINGS,
    rowsOf,
    mostInvoices: 500,
  });
};
