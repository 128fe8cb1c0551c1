const MEGABYTE = 1024 * 1024;

/** The most characters (Unicode code points) that each entry field takes. */
export const TEXT_LIMITS = {
  login: {serial: 20, username: 40},
  horse: {name: 40, colour: 20, sire: 40, dam: 40, location: 40},
  owner: {
    name: 60,
    phone: 20,
    email: 80,
    noteEmails: 80,
    address1: 60,
    address2: 60,
  },
  charge: {description: 100},
  note: {subject: 80, body: 2000},
};

/** `unit` names the symbols that may stand beside the number. */
export const NUMBER_LIMITS = {
  foalYear: {min: 1000, max: 9999, decimals: 0},
  quantity: {above: 0, max: 9999, decimals: 3},
  rate: {min: 0, max: 999999, decimals: 4, unit: 'money'},
  sharePercent: {above: 0, max: 100, decimals: 4, unit: 'percent'},
};

export const NUMBER_TEXT_LIMIT = 24;
export const OLDEST_HORSE_YEARS = 40;
export const NOTE_EMAILS_PER_OWNER = 5;
export const RECIPIENTS_PER_NOTE = 200;

export const BYTE_LIMITS = {
  snapshot: 100 * MEGABYTE,
  export: 20 * MEGABYTE,
  mediaFile: 50 * MEGABYTE,
  attachments: 15 * MEGABYTE,
};

export const SECONDS_LIMITS = {video: 60, audio: 5 * 60};
export const SESSION_DAYS = 30;

export const inMegabytes = bytes => bytes / MEGABYTE;
