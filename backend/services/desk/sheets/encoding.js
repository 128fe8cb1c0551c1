import iconv from 'iconv-lite';
import {chardet} from 'jschardet';

import {fileRefusal} from './refusals.js';

// A list of names is too short to tell the older alphabets apart.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];
const ACCENTED_WORD =
  /[A-Za-z]{1,20}\P{ASCII}\p{L}{0,20}|\P{ASCII}\p{L}{1,20}/u;

/** A file's `text`. Unless it is Unicode, `guess` has the `encoding` and a `word` to check it by. */
export const decode = bytes => {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw fileRefusal('notSheet');
  }
  const text = iconv.decode(bytes, encoding);
  const word = !/^utf/i.test(encoding) && ACCENTED_WORD.exec(text)?.[0];
  return {text, guess: word && {encoding, word}};
};
