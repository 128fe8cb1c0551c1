const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
const INVISIBLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Counts Unicode code points, the unit of every text limit. */
export const countCharacters = text => text.replace(SURROGATE_PAIR, '.').length;

export const asMultiline = text =>
  text.replace(LINE_BREAK, '\n').replace(INVISIBLE, '');

export const asOneLine = text => asMultiline(text).replace(/[\n\t]/g, ' ');

export const asSerial = text => text.replace(/[^A-Za-z0-9]/g, '');
