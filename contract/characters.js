const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const CONTROL = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
// Unicode lists most of what draws nothing. The rest: the empty Braille cell,
// annotation marks and the null note head.
const INVISIBLE =
  /[\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffb\u{1d159}]/gu;

/** Counts Unicode code points, the unit of every text limit. */
export const countCharacters = text => text.replace(SURROGATE_PAIR, '.').length;

export const asMultiline = text =>
  text.replace(LINE_BREAK, '\n').replace(CONTROL, '');

export const asOneLine = text => asMultiline(text).replace(/[\n\t]/g, ' ');

/** Not for names: joiners and selectors shape emoji and several scripts. */
export const withoutInvisibles = text => asOneLine(text).replace(INVISIBLE, '');

/** Whether a reader would see nothing. */
export const isBlank = text =>
  !/[!-~]/.test(text) && withoutInvisibles(text).trim() === '';

export const asSerial = text => text.replace(/[^A-Za-z0-9]/g, '');
