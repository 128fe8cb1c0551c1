import {writeCsv, writeXlsx} from './lineTable.js';
import {writeQuickBooks} from './quickbooks.js';
import {writeXero} from './xero.js';
import {zipFiles} from './zip.js';
import {fixDateOrder, readRun} from '../runs.js';

export const FORMATS = {
  xero: {
    label: 'Xero',
    write: writeXero,
    suffix: '-xero',
    needsDateOrder: true,
  },
  quickbooks: {
    label: 'QuickBooks',
    write: writeQuickBooks,
    suffix: '-quickbooks',
    needsDateOrder: true,
  },
  xlsx: {label: 'Excel', write: writeXlsx, suffix: ''},
  csv: {label: 'CSV', write: writeCsv, suffix: ''},
};

const stemOf = (number, format) => `run-${number}${FORMATS[format].suffix}`;

/** A run's files, as `{name, bytes}`. They are made from what was sealed alone, so they never change. */
export const writeRunFiles = (db, {number, format}) => {
  const {write, needsDateOrder} = FORMATS[format];
  if (needsDateOrder) {
    fixDateOrder(db, number);
  }
  return write(stemOf(number, format), readRun(db, number));
};

/** The same as one download: several files come in a zip. */
export const writeRunDownload = (db, {number, format}) => {
  const files = writeRunFiles(db, {number, format});
  return files.length === 1
    ? files[0]
    : {name: `${stemOf(number, format)}.zip`, bytes: zipFiles(files)};
};
