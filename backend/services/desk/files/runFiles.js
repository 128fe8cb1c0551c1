import {FORMATS} from './formats.js';
import {writeCsv, writeXlsx} from './lineTable.js';
import {writeQuickBooks} from './quickbooks.js';
import {writeXero} from './xero.js';
import {zipFiles} from './zip.js';
import {fixDateOrder, readRun} from '../runs.js';

const WRITERS = {
  xero: writeXero,
  quickbooks: writeQuickBooks,
  xlsx: writeXlsx,
  csv: writeCsv,
};

const stemOf = (number, format) => `run-${number}${FORMATS[format].suffix}`;

/** A run's files, as `{name, bytes}`. They are made from what was sealed alone, so they never change. */
export const writeRunFiles = (db, {number, format}) => {
  if (FORMATS[format].needsDateOrder) {
    fixDateOrder(db, number);
  }
  return WRITERS[format](stemOf(number, format), readRun(db, number));
};

/** The same as one download: several files come in a zip. */
export const writeRunDownload = (db, {number, format}) => {
  const files = writeRunFiles(db, {number, format});
  return files.length === 1
    ? files[0]
    : {name: `${stemOf(number, format)}.zip`, bytes: zipFiles(files)};
};
