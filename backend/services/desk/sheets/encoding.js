import {isUtf8} from 'node:buffer';

import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 2048;
const CERTAIN = 100;
const ACCENTED_WORD =
  /[A-Za-z]{1,20}\P{ASCII}\p{L}{0,20}|\P{ASCII}\p{L}{1,20}/u;

// chardet is certain only of a byte order mark or of an Asian script. Its guess among
// alphabets is often wrong for a list of names, so that is left to Excel's English default.
const detect = bytes => {
  const start = bytes.findIndex(byte => byte > 127);
  const [best] = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  return best?.confidence === CERTAIN && iconv.encodingExists(best.name)
    ? best.name
    : 'windows-1252';
};

/** A file's `text`. Unless it is Unicode, `guess` has the `encoding` and a `word` to check it by. */
export const decode = bytes => {
  const encoding = isUtf8(bytes) ? 'UTF-8' : detect(bytes);
  const text = iconv.decode(bytes, encoding);
  const word = !encoding.startsWith('UTF') && ACCENTED_WORD.exec(text)?.[0];
  return {text, guess: word && {encoding, word}};
};
