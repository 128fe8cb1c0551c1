import {FORMATS} from './formats.js';
import {fixDateOrder, readRunPostings} from '../runs.js';

// Each loads on first use, so that no command or thread waits for another's library.
const WRITERS = {
  xero: () => import('./xero.js'),
  quickbooks: () => import('./quickbooks.js'),
  xlsx: () => import('./tableXlsx.js'),
  csv: () => import('./tableCsv.js'),
};

const stemOf = (number, format) => `run-${number}${FORMATS[format].suffix}`;

/** A run's files, as `{name, bytes}`. They are made from what was sealed alone, so they never change. */
export const writeRunFiles = async (db, {number, format}) => {
  if (FORMATS[format].needsDateOrder) {
    fixDateOrder(db, number);
  }
  const run = readRunPostings(db, number);
  const {writeFiles} = await WRITERS[format]();
  return writeFiles(stemOf(number, format), run);
};

/** The same as one download: several files come in a zip. */
export const writeRunDownload = async (db, {number, format}) => {
  const files = await writeRunFiles(db, {number, format});
  if (files.length === 1) {
    return files[0];
  }
  const {packFiles, zipPacked} = await import('./zip.js');
  return {
    name: `${stemOf(number, format)}.zip`,
    bytes: zipPacked(await packFiles(files)),
  };
};
