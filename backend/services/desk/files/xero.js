import {writeBatches} from './batches.js';
import {createCellWriter, csvRows} from '../csvPieces.js';
import {centDigits, orderedDate, textCellMaker} from './lineText.js';
import {asOneLine} from '../../../../contract/characters.js';
import {dayText} from '../../../../contract/dayText.js';
import {withLines} from '../invoices.js';

const HEADINGS =
  '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme';

const blanks = count => Array(count).fill(null);

export const writeXero = (stem, run) => {
  const reference = `Charges up to ${dayText(run.through)}`;
  const dates = [run.invoiceDate, run.dueDate].map(date =>
    orderedDate(date, run.dateOrder),
  );
  const cellOf = createCellWriter();
  const lineMaker = (charge, isCredit) => {
    const textCell = textCellMaker(charge, isCredit);
    const codes = [charge.accountCode, charge.taxType].map(cellOf);
    const end = [null, ...codes, ...blanks(6)].join();
    return (amount, sharePercent) =>
      [textCell(sharePercent), '1', centDigits(amount), end].join();
  };
  const rowsOf = ({number, owner, lines}) =>
    csvRows(
      [
        ...[owner.name, owner.email, owner.address1, owner.address2].map(text =>
          asOneLine(text ?? ''),
        ),
        ...blanks(6),
        number,
        reference,
        ...dates,
        null,
      ],
      lines,
    );
  return writeBatches(stem, withLines(run, lineMaker), {
    headings: HEADINGS,
    rowsOf,
    mostInvoices: 500,
  });
};
