import {FORMATS} from './formats.js';
import {writeCsv, writeXlsx} from './lineTable.js';
import {writeQuickBooks} from './quickbooks.js';
import {writeXero} from './xero.js';
import {packFiles, zipPacked} from './zip.js';
import {fixDateOrder, readRunPostings} from '../runs.js';

const WRITERS = {
  xero: writeXero,
  quickbooks: writeQuickBooks,
  xlsx: writeXlsx,
  csv: writeCsv,
};

const stemOf = (number, format) => `run-${number}${FORMATS[format].suffix}`;

/** A run's files, as `{name, bytes}`. They are made from what was sealed alone, so they never change. */
export const writeRunFiles = async (db, {number, format}) => {
  if (FORMATS[format].needsDateOrder) {
    fixDateOrder(db, number);
  }
  return WRITERS[format](stemOf(number, format), readRunPostings(db, number));
};

/** The same as one download: several files come in a zip. */
export const writeRunDownload = async (db, {number, format}) => {
  const files = await writeRunFiles(db, {number, format});
  return files.length === 1
    ? files[0]
    : {
        name: `${stemOf(number, format)}.zip`,
        bytes: zipPacked(await packFiles(files)),
      };
};
