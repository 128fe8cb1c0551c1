import {EXPORTED_KINDS} from './fields.js';
import {RECORDS} from './records.js';

export const MEGABYTE = 1024 * 1024;

const limitsOf = (kind, sort) =>
  Object.entries(RECORDS[kind].fields)
    .filter(([, {limit}]) => typeof limit === sort)
    .map(([name, {limit}]) => [name, limit]);

/** The most characters (Unicode code points) that each entry field takes. */
export const TEXT_LIMITS = {
  login: {serial: 20, username: 40},
  ...Object.fromEntries(
    EXPORTED_KINDS.map(kind => [
      kind,
      Object.fromEntries(limitsOf(kind, 'number')),
    ]),
  ),
};

/** The range of each number that users enter. `unit` names the symbols that may stand beside it. */
export const NUMBER_LIMITS = Object.fromEntries(
  Object.keys(RECORDS).flatMap(kind => limitsOf(kind, 'object')),
);

export const NUMBER_TEXT_LIMIT = 24;
export const OLDEST_HORSE_YEARS = 40;
export const NOTE_EMAILS_PER_OWNER = RECORDS.owner.fields.noteEmails.most;

export const BYTE_LIMITS = {
  snapshot: 100 * MEGABYTE,
  export: 20 * MEGABYTE,
  mediaFile: 50 * MEGABYTE,
  stableMedia: 5000 * MEGABYTE,
  attachments: 7 * MEGABYTE,
  sheet: 10 * MEGABYTE,
  unpackedWorkbook: 50 * MEGABYTE,
};

/** Rows are those below the headings that hold something. A cell takes what one of Excel's does. */
export const SHEET_LIMITS = {rows: 20000, columns: 250, cellLength: 32767};

/** The relay refuses a photo with more pixels, and scales a longer side down. */
export const PHOTO_LIMITS = {megapixels: 50, longestSide: 4096};
export const UNTAKEN_MEDIA_DAYS = 7;

export const SECONDS_LIMITS = {video: 60, audio: 5 * 60};
export const SESSION_DAYS = 30;

/** How long the relay can work out a difference, and a phone keeps what it sent. */
export const HISTORY_DAYS = 90;
export const DAY_MS = 24 * 60 * 60 * 1000;

export const RECORDS_PER_EXPORT = 5000;
export const DEEPEST_NESTING = 8;
export const LARGEST_NUMBER = 1e15;

export const inMegabytes = bytes => bytes / MEGABYTE;

/** For each stable. */
export const DEFAULT_DAILY_MAIL_CAP = 2000;
