import {addDays} from '../../../../contract/days.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME = /[T ,]+\d\d?:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const SERIAL_DAY = /^[2-6]\d{4}(\.\d+)?$/;
const SERIAL_DAY_ZERO = '1899-12-30';

const fullYear = digits => {
  const year = 2000 + Number(digits);
  if (digits.length !== 2) {
    return digits;
  }
  return year > new Date().getUTCFullYear() + 1 ? year - 100 : year;
};

const realDay = (year, month, day) => {
  const text = [fullYear(year), month, day]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) &&
    new Date(text).toJSON()?.startsWith(text)
    ? text
    : undefined;
};

const monthNumber = word => MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1;

/** The day that the text is with the day first, and with the month first. */
const readingsOf = text => {
  const either = day => ({dmy: day, mdy: day});
  if (SERIAL_DAY.test(text)) {
    return either(addDays(SERIAL_DAY_ZERO, Math.floor(text)));
  }
  const parts =
    text
      .replace(TIME, '')
      .replace(WEEKDAY, '')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/gi, '')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (parts.length !== 3) {
    return {};
  }
  const [a, b, c] = parts.map(part => monthNumber(part) || part);
  if (a.length === 4) {
    return either(realDay(a, b, c));
  }
  if (typeof a === 'number' || typeof b === 'number') {
    return either(typeof a === 'number' ? realDay(c, a, b) : realDay(c, b, a));
  }
  return {dmy: realDay(c, b, a), mdy: realDay(c, a, b)};
};

const notDate = text => ({
  fault: `“${text}” is not a date. Write it as YYYY-MM-DD.`,
});

/** The order of day and month is the one that the column's `texts` show, or else the stable's. */
export const createDateReader = (texts, stableOrder) => {
  const readings = new Map(texts.map(text => [text, readingsOf(text)]));
  const shown = ['dmy', 'mdy'].filter(order =>
    [...readings.values()].some(days => days[order] && !(days.dmy && days.mdy)),
  );
  const order =
    shown.length === 0 ? stableOrder : shown.length === 1 && shown[0];
  return text => {
    const days = readings.get(text);
    if (days.dmy && days.mdy && days.dmy !== days.mdy && !order) {
      return {
        fault: `“${text}” could be ${days.dmy} or ${
          days.mdy
        }. Write it in one of those ways${
          shown.length === 0 ? ', or set the stable’s date order' : ''
        }.`,
      };
    }
    const value = days[order] ?? days.dmy ?? days.mdy;
    return value ? {value} : notDate(text);
  };
};

/** A year, or that of a date, for which the order of day and month does not matter. */
export const readYear = text => {
  const plain =
    /^(?:\p{L}+\W+|\d\d?[/-])?([12])[,. '’]?(\d{3})(?:[.,]0+)?$/u.exec(text);
  const {dmy, mdy} = plain ? {} : readingsOf(text);
  const value = Number(plain ? plain[1] + plain[2] : (dmy ?? mdy)?.slice(0, 4));
  return value >= 1900 && value <= new Date().getUTCFullYear() + 1
    ? {value}
    : {
        fault: `“${text}” is not a year or a date of birth. Write four digits, such as 2024.`,
      };
};
