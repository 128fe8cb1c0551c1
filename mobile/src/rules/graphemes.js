import {graphemeSegments} from 'unicode-segmenter/grapheme';

import {countCharacters} from '../../../contract/characters.js';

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
