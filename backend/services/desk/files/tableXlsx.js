import {COLUMNS, chargeCells} from './lineTable.js';
import {roundShare} from './lineText.js';
import {startWorkbook} from './workbook.js';
import {walkLines} from '../invoiceLines.js';

const [INVOICE, HORSE, SHARE, CHARGE_ID] = [
  'Invoice',
  'Horse',
  'Share',
  'Charge id',
].map(name => COLUMNS.findIndex(({heading}) => heading === name));

export const writeFiles = async (stem, run) => {
  const {rows, write} = startWorkbook('Invoice lines', COLUMNS);
  const eachLine = walkLines(run, {
    subjectOf: (charge, isCredit) => ({
      cells: rows.keepCells(HORSE, chargeCells(charge, isCredit)),
      id: rows.keepCells(CHARGE_ID, [charge.id]),
    }),
    shareOf: percent => rows.keepCells(SHARE, [roundShare(percent)]),
  });
  const addRows = invoice => {
    const start = rows.keepCells(INVOICE, [invoice.number, invoice.owner.name]);
    eachLine(invoice, ({cells, id}, share, amount) => {
      rows.startRow();
      rows.addCells(start);
      rows.addCells(cells);
      rows.addCells(share);
      rows.addNumber(amount);
      rows.addCells(id);
      rows.endRow();
    });
  };
  return [{name: `${stem}.xlsx`, bytes: await write(run.invoices, addRows)}];
};
