const CURRENCY =
  /[A-Z]{0,2}\p{Sc}|GBP|USD|EUR|AUD|NZD|CAD|HKD|ZAR|CHF|JPY|AED/u;
const NEGATIVE = /^\((.*)\)$|^[-−–](.*)$|^(.*?)(?:[-−–]|cr)$/i;

// For each decimal mark: the whole part, grouped in thousands or lakhs or not at all, and the rest.
const FORMS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?(e[+-]?\d\d?)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d\d?)?$/i,
};
const MARKS = Object.keys(FORMS);
const MARK_NAMES = {'.': 'a decimal point', ',': 'a decimal comma'};

/** Without the noise that a spreadsheet's arithmetic leaves past its fifteen digits. */
export const asShown = number =>
  Number.isInteger(number) ? number : Number(number.toPrecision(15));

/** What the text is worth under each decimal mark that can read it. */
const readingsOf = (text, most) => {
  const bare = text.replace(CURRENCY, '').trim();
  const negative = NEGATIVE.exec(bare);
  const digits = (
    negative ? negative.slice(1).join('') : bare.replace(/^\+|dr$/i, '')
  ).trim();
  // The accounting format shows nought as a dash.
  if (negative && digits === '') {
    return {'.': 0, ',': 0};
  }
  const readings = {};
  for (const mark of /\d/.test(digits) ? MARKS : []) {
    const [, whole, fraction = '', exponent = ''] =
      FORMS[mark].exec(digits) ?? [];
    if (whole !== undefined) {
      const size = Number(
        `0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`,
      );
      readings[mark] = asShown(negative ? 0 - size : size);
    }
  }
  // Pounds and dollars are not written with a decimal comma, and no share is 33,333.
  const isLikely = mark =>
    Math.abs(readings[mark]) <= most &&
    !(mark === ',' && /^\W*[£$].*,/.test(text));
  const likely = MARKS.filter(isLikely);
  return likely.length === 1 ? {[likely[0]]: readings[likely[0]]} : readings;
};

/** Digits that cannot be taken for thousands, as 1.005 can. */
export const unambiguousDigits = number =>
  /^-?[1-9]\d{0,2}\.\d{3}$/.test(number) ? `${number}0` : number;

/**
 * A reader for one column, whose `texts` must agree on a decimal mark. It gives
 * `{value}` or `{fault}`. `most` rules out a reading that is too large.
 */
export const createNumberReader = (texts, most = Infinity) => {
  const readings = new Map(texts.map(text => [text, readingsOf(text, most)]));
  const proofs = MARKS.map(mark => ({
    mark,
    texts: texts.filter(
      text => Object.keys(readings.get(text)).join() === mark,
    ),
  })).sort((a, b) => b.texts.length - a.texts.length);
  const {
    mark,
    texts: [example],
  } = proofs[0];

  return text => {
    const found = readings.get(text);
    const [first, second = first] = Object.values(found);
    if (first === undefined) {
      return {fault: `“${text}” is not a number.`};
    }
    if (example === undefined && first !== second) {
      const [small, large] = [first, second].sort(
        (a, b) => Math.abs(a) - Math.abs(b),
      );
      return {
        fault: `“${text}” could be ${large} or ${small}. Write ${large} or ${unambiguousDigits(
          small,
        )}.`,
      };
    }
    return mark in found
      ? {value: found[mark]}
      : {
          fault: `“${text}” has ${
            MARK_NAMES[Object.keys(found)[0]]
          }, but “${example}” has ${
            MARK_NAMES[mark]
          }. Write the column’s numbers in one way.`,
        };
  };
};
