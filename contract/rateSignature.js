import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {remember} from './remember.js';

// A signature shows that an Admin set a charge's rate, or reversed one, whoever
// exports it. Charges saved together have ids that differ only in their last four
// digits, which count up, so that one signature can name them all.

const COUNTER = /[0-9a-f]{4}$/;

export const idsFrom = (uuid, count) =>
  Array.from(
    {length: count},
    (_, index) => uuid.slice(0, -4) + index.toString(16).padStart(4, '0'),
  );

const counterOf = id => parseInt(COUNTER.exec(id)?.[0], 16);

/**
 * Gives a function that signs a charge, and all of its batch between the counters
 * of `range`. It hashes each different statement once.
 */
export const createSigner = rateKey => {
  const hash = remember(text =>
    bytesToHex(hmac(sha256, utf8ToBytes(rateKey), utf8ToBytes(text))),
  );
  return ({id, itemCode, rate = null, reverses}, range) => {
    const subject = range ? [id.slice(0, -4), ...range] : id;
    const statement = JSON.stringify([
      subject,
      itemCode,
      rate,
      reverses ?? null,
    ]);
    return [...(range ?? []), hash(statement)].join('.');
  };
};

/** The counters that these ids of one batch span. */
export const rangeOf = ids => {
  const counters = ids.map(counterOf).sort((a, b) => a - b);
  return ids.length > 1 ? [counters[0], counters.at(-1)] : undefined;
};

/** The signature that a charge needs, given the range that its own claims. */
export const expectedSignature = (sign, charge) => {
  const range = (charge.rateSignature ?? '')
    .split('.', 3)
    .slice(0, -1)
    .map(Number);
  const counter = counterOf(charge.id);
  return sign(
    charge,
    counter >= range[0] && counter <= range[1] ? range : undefined,
  );
};
