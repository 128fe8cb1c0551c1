import {Refusal} from './refusal.js';
import {findOfficeKind, storeOfficeKind} from '../database/settings.js';

const OTHER_OFFICE = {
  program:
    'This stable is run from the desk, so an accounting program cannot publish or collect.',
  desk: 'An accounting program is this stable’s office. The desk has to take over first.',
};

export const refuseOtherOffice = (db, kind) => {
  if ((findOfficeKind(db) ?? kind) !== kind) {
    throw new Refusal(409, 'other_office', OTHER_OFFICE[kind]);
  }
};

/** A stable has one office, so that no charge is billed twice. A new one takes the first that asks. */
export const claimOffice = (db, kind) => {
  refuseOtherOffice(db, kind);
  if (!findOfficeKind(db)) {
    storeOfficeKind(db, kind);
  }
};
