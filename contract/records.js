export const SEXES = ['colt', 'filly', 'gelding', 'mare', 'stallion'];
export const STATUSES = ['active', 'retired', 'departed'];
export const ITEM_STATUSES = ['active', 'retired'];
export const HORSE_BIRTHDAYS = ['01-01', '07-01', '08-01'];

const ENTERED = {from: 'user'};
const REQUIRED = {from: 'user', isRequired: true};
const KEPT = {from: 'user', isKept: true};
const STAMPED = {from: 'app'};
const PRICE = {type: 'number', isPrice: true};

// The desk gives the time of each balance, in milliseconds. A program's are as of its snapshot.
const BALANCE = {balance: PRICE, balanceAt: PRICE};

const YEARS = {min: 1000, max: 9999, decimals: 0};
const QUANTITIES = {above: 0, max: 9999, decimals: 3};
const RATES = {min: 0, max: 999999, decimals: 4, unit: 'money'};
const PERCENTS = {min: 0, max: 100, decimals: 4, unit: 'percent'};

/**
 * Every kind of record, and the one place that lists its fields. A record comes
 * after those that it refers to.
 *
 * A field has a `type` from fieldTypes.js. It is the office's alone unless it
 * is `from` a user or the app. `limit` and `most` bind what a user enters, in
 * characters or as a range, and in items of a list. Staff never get a price.
 * An `isKept` field keeps its value when a publish leaves it out.
 * `isTracked` records can be edited after export, and merge field by field.
 */
export const RECORDS = {
  owner: {
    list: 'owners',
    key: 'id',
    isPublished: true,
    isExported: true,
    isTracked: true,
    fields: {
      id: {type: 'id'},
      remoteId: {type: 'reference'},
      name: {type: 'text', limit: 60, ...REQUIRED},
      phone: {type: 'text', limit: 20, ...ENTERED},
      email: {type: 'email', limit: 80, ...ENTERED},
      noteEmails: {type: 'emails', limit: 80, most: 5, ...ENTERED},
      address1: {type: 'text', limit: 60, ...ENTERED},
      address2: {type: 'text', limit: 60, ...ENTERED},
      ...BALANCE,
    },
  },
  horse: {
    list: 'horses',
    key: 'id',
    isPublished: true,
    isExported: true,
    isTracked: true,
    fields: {
      id: {type: 'id'},
      remoteId: {type: 'reference'},
      name: {type: 'text', limit: 40, ...REQUIRED},
      foalYear: {type: 'year', limit: YEARS, ...ENTERED},
      sex: {type: 'choice', choices: SEXES, ...ENTERED},
      colour: {type: 'text', limit: 20, ...ENTERED},
      sire: {type: 'text', limit: 40, ...ENTERED},
      dam: {type: 'text', limit: 40, ...ENTERED},
      location: {type: 'text', limit: 40, ...ENTERED},
      status: {type: 'choice', choices: STATUSES, ...REQUIRED},
      arrivedOn: {type: 'date', ...KEPT},
      leftOn: {type: 'date', ...KEPT},
      ownerships: {type: 'shares', most: 5000, isOwnList: true, ...ENTERED},
      earlierShares: {type: 'history', mergesWith: 'ownerships', ...KEPT},
      ...BALANCE,
    },
  },
  // A snapshot lists shares apart from their horses, several to a key.
  ownership: {
    list: 'ownerships',
    key: 'horseId',
    isPublished: true,
    isPartOfHorse: true,
    fields: {
      horseId: {type: 'id'},
      ownerId: {type: 'id', ...REQUIRED},
      sharePercent: {type: 'number', limit: PERCENTS, ...REQUIRED},
    },
  },
  chargeItem: {
    list: 'chargeItems',
    key: 'code',
    isPublished: true,
    fields: {
      code: {type: 'id', limit: 10},
      description: {type: 'text', limit: 60},
      defaultRate: PRICE,
      status: {type: 'choice', choices: ITEM_STATUSES},
      accountCode: {type: 'text', limit: 10},
      taxType: {type: 'text', limit: 50},
    },
  },
  charge: {
    list: 'charges',
    key: 'id',
    isPublished: true,
    isExported: true,
    fields: {
      id: {type: 'id'},
      horseId: {type: 'reference', ...REQUIRED},
      itemCode: {type: 'reference', ...REQUIRED},
      fromDate: {type: 'date', ...KEPT},
      date: {type: 'date', ...REQUIRED},
      quantity: {type: 'number', limit: QUANTITIES, ...REQUIRED},
      rate: {...PRICE, limit: RATES, ...ENTERED},
      description: {type: 'text', limit: 100, ...ENTERED},
      createdBy: {type: 'reference', ...KEPT, ...STAMPED},
      batchId: {type: 'reference', ...KEPT, ...STAMPED},
      reverses: {type: 'reference', ...KEPT, ...STAMPED},
      amount: PRICE,
    },
  },
  note: {
    list: 'notes',
    key: 'id',
    isExported: true,
    fields: {
      id: {type: 'id'},
      horseId: {type: 'reference', ...REQUIRED},
      horseName: {type: 'text', ...STAMPED},
      subject: {type: 'text', limit: 80, ...REQUIRED},
      body: {type: 'text', limit: 2000, ...ENTERED},
      recipients: {type: 'recipients', most: 200, ...REQUIRED},
      sentAt: {type: 'reference', ...STAMPED},
    },
  },
};
