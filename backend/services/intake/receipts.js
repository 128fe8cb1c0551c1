import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

import {asNumber} from '../../../contract/decimals.js';

// A receipt holds the rate and amount that each charge of a package was given. The phone
// returns it with a resend, since a restored relay may know only older prices. It is
// encrypted, and its length depends on no price, so Staff can carry it.

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const start = (create, rateKey, nonce, {packageId, charges}) => {
  const key = Buffer.from(hkdfSync('sha256', rateKey, '', 'receipt', 32));
  const subjects = charges.map(({id, itemCode, quantity, reverses}) => [
    id,
    itemCode,
    quantity,
    reverses,
  ]);
  return create(CIPHER, key, nonce, {authTagLength: TAG_BYTES}).setAAD(
    Buffer.from(JSON.stringify([packageId, subjects])),
  );
};

/** `taken` are the charges as recorded. One that was ignored keeps the rate that it came with. */
export const writeReceipt = (rateKey, sent, taken) => {
  const byId = new Map(taken.map(charge => [charge.id, charge]));
  const prices = Float64Array.from(
    sent.charges.flatMap(({id, rate}) => [
      byId.get(id)?.rate ?? rate,
      byId.get(id)?.amount,
    ]),
    price => asNumber(price) ?? NaN,
  );
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = start(createCipheriv, rateKey, nonce, sent);
  const text = Buffer.concat([cipher.update(prices), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), text]).toString('base64');
};

/** The first `{rate, amount}` of each of a resend's charges, or null without a receipt for these very ones. */
export const readReceipt = (rateKey, sent) => {
  const bytes = Buffer.from(sent.resent?.receipt ?? '', 'base64');
  if (bytes.length <= NONCE_BYTES + TAG_BYTES) {
    return null;
  }
  const cipher = start(
    createDecipheriv,
    rateKey,
    bytes.subarray(0, NONCE_BYTES),
    sent,
  );
  cipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  const text = cipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES));
  try {
    cipher.final();
  } catch {
    return null;
  }
  const prices = Array.from(
    new Float64Array(new Uint8Array(text).buffer),
    price => (Number.isNaN(price) ? null : price),
  );
  return sent.charges.map(({reverses}, index) => {
    const [rate, amount] = prices.slice(2 * index, 2 * index + 2);
    // A reversal that was taken always has an amount.
    return {
      rate,
      amount,
      isIgnoredReversal: Boolean(reverses) && amount === null,
    };
  });
};
