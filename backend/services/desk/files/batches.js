import {csvBytes} from '../csvPieces.js';

/** Divides invoices, in order and each whole, into as few batches as the limits allow. */
const listBatches = (invoices, {mostInvoices, mostLines = Infinity}) => {
  const batches = [];
  let room = -1;
  for (const invoice of invoices) {
    if (invoice.lines.length > room || batches.at(-1).length === mostInvoices) {
      batches.push([]);
      room = mostLines;
    }
    batches.at(-1).push(invoice);
    room -= invoice.lines.length;
  }
  return batches;
};

/** An accounting program's CSV files. They have no byte order mark, which could spoil the first heading. */
export const writeBatches = (stem, invoices, {headings, rowsOf, ...limits}) =>
  listBatches(invoices, limits).map((batch, index, {length}) => ({
    name:
      length === 1
        ? `${stem}.csv`
        : `${stem}-${String(index + 1).padStart(
            String(length).length,
            '0',
          )}-of-${length}.csv`,
    bytes: csvBytes(`${headings}\r\n`, batch, rowsOf),
  }));
