const nameOf = (stem, index, count) => {
  const place = String(index + 1).padStart(String(count).length, '0');
  return count === 1 ? `${stem}.csv` : `${stem}-${place}-of-${count}.csv`;
};

/** Divides invoices, in order and each whole, into as few batches as the limits allow. */
const listBatches = (invoices, {mostInvoices, mostLines = Infinity}) => {
  const batches = [];
  let room = -1;
  for (const invoice of invoices) {
    if (invoice.lineCount > room || batches.at(-1).length === mostInvoices) {
      batches.push([]);
      room = mostLines;
    }
    batches.at(-1).push(invoice);
    room -= invoice.lineCount;
  }
  return batches;
};

/**
 * An accounting program's CSV files, where `addRows(invoice)` writes to `file`.
 * They have no byte order mark, which could spoil the first heading.
 */
export const writeBatches = (
  stem,
  invoices,
  {file, headings, addRows, ...limits},
) =>
  listBatches(invoices, limits).map((batch, index, {length}) => {
    file.addText(`${headings}\r\n`);
    batch.forEach(addRows);
    return {name: nameOf(stem, index, length), bytes: file.take()};
  });
