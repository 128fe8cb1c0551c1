import {graphemeSegments} from 'unicode-segmenter/grapheme';

const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const INVISIBLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Counts Unicode code points, the unit of every text limit. */
export const countCharacters = text => text.replace(SURROGATE_PAIR, '.').length;

export const asMultiline = text =>
  text.replace(LINE_BREAK, '\n').replace(INVISIBLE, '');

export const asOneLine = text => asMultiline(text).replace(/[\n\t]/g, ' ');

export const asSerial = text => text.replace(/[^A-Za-z0-9]/g, '');

/** The longest start of `text` that fits and ends between visible characters. */
export const clipText = (text, limit) => {
  let kept = '';
  let room = limit;
  // A code point is at most two units, so the rest of a huge paste cannot matter.
  for (const {segment} of graphemeSegments(text.slice(0, 2 * limit + 2))) {
    room -= countCharacters(segment);
    if (room < 0) {
      break;
    }
    kept += segment;
  }
  return kept;
};

/** Where each visible character starts, and where the text ends. */
export const characterBoundaries = text => [
  ...Array.from(graphemeSegments(text), ({index}) => index),
  text.length,
];
