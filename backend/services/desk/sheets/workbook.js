import {Unzip, UnzipInflate, zipSync} from 'fflate';
import readXlsx from 'read-excel-file/universal';

import {fileRefusal} from './refusals.js';
import {BYTE_LIMITS} from '../../../../contract/limits.js';
import {Refusal} from '../../refusal.js';

const PIECE_BYTES = 4096;
const MOST_GRID_CELLS = 5e6;
const NEEDED_PART = /\.xml(\.rels)?$/;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*?\br=["']([^"'<>]*)[^<>]*>/g;
const ERROR_TYPE =
  /\st=["']e["'](?<=<(?:\w+:)?c(?:\s[^<>]{0,200})?\st=["']e["'])/g;

// The sizes that an archive declares may be false, so the bytes are counted as they come.
const unpack = bytes => {
  const parts = new Map();
  let size = 0;
  const archive = new Unzip(file => {
    if (NEEDED_PART.test(file.name)) {
      const pieces = [];
      parts.set(file.name, pieces);
      file.ondata = (error, piece) => {
        size += piece?.length ?? 0;
        if (size > BYTE_LIMITS.unpackedWorkbook) {
          throw fileRefusal('unpacksTooLarge');
        }
        if (error) {
          throw error;
        }
        pieces.push(piece);
      };
      file.start();
    }
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const end = at + PIECE_BYTES;
    archive.push(bytes.subarray(at, end), end >= bytes.length);
  }
  return Array.from(parts, ([name, pieces]) => [name, Buffer.concat(pieces)]);
};

const columnNumber = address => {
  let number = 0;
  for (let at = 0; address[at] >= 'A'; at++) {
    number = number * 26 + address.charCodeAt(at) - 64;
  }
  return number;
};

// The reader fills every gap, so a single far cell would cost gigabytes.
const gridSizeOf = xml => {
  let [row, lastFilledRow, width] = [0, 0, 0];
  for (const [tag, name, address] of xml.matchAll(ROW_OR_CELL)) {
    row = Math.max(row, Number(address.replace(/^[A-Z]+/, '')) || 0);
    if (name === 'c' && !tag.endsWith('/>')) {
      lastFilledRow = row;
      width = Math.max(width, columnNumber(address));
    }
  }
  return row + lastFilledRow * width;
};

// The reader would give a formula's error as an empty cell. As text, it is reported like a CSV file's.
const withErrorsAsText = xml => xml.replace(ERROR_TYPE, ' t="str"');

/** Each sheet of an XLSX file as `{sheet, data}`, with cells of text, numbers and dates. */
export const readWorkbook = async bytes => {
  try {
    let gridSize = 0;
    const parts = unpack(bytes).map(([name, part]) => {
      const xml = part.toString('latin1');
      gridSize += gridSizeOf(xml);
      return [name, Buffer.from(withErrorsAsText(xml), 'latin1')];
    });
    if (gridSize > MOST_GRID_CELLS) {
      throw fileRefusal('tooSparse');
    }
    // The reader gets only what was measured.
    return await readXlsx(zipSync(Object.fromEntries(parts), {level: 0}));
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusal('notSheet');
  }
};
