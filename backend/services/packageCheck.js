import {readReceipt} from './intake/receipts.js';
import {MOST_PROBLEMS, parseRequest, refuseProblems} from './refusal.js';
import {isSameSecret} from './secrets.js';
import {EXPORTED_KINDS, LISTS} from '../../contract/fields.js';
import {RECORDS_PER_EXPORT} from '../../contract/limits.js';
import {
  describeProblem,
  exportRequest,
  findRecordProblems,
} from '../../contract/packages.js';
import {createSigner, expectedSignature} from '../../contract/rateSignature.js';

const [QUOTE, BACKSLASH] = Buffer.from('"\\');
const DEPTH_STEPS = new Int8Array(256);
Buffer.from('[{').forEach(byte => (DEPTH_STEPS[byte] = 1));
Buffer.from(']}').forEach(byte => (DEPTH_STEPS[byte] = -1));
const RECORD_DEPTH = 3;

/** Counts a package's records unparsed, since parsing millions of them takes seconds. */
export const checkRecordCount = bytes => {
  let isInText = false;
  let depth = 0;
  let count = 0;
  for (let at = 0; at < bytes.length && count <= RECORDS_PER_EXPORT; at += 1) {
    const byte = bytes[at];
    if (byte === BACKSLASH) {
      at += 1;
    } else if (byte === QUOTE) {
      isInText = !isInText;
    } else if (!isInText) {
      depth += DEPTH_STEPS[byte];
      count += Number(DEPTH_STEPS[byte] > 0 && depth === RECORD_DEPTH);
    }
  }
  const message = `A package can hold ${RECORDS_PER_EXPORT} records. This one has more.`;
  refuseProblems(count > RECORDS_PER_EXPORT ? [{message}] : []);
};

const findRateProblems = (user, sign, charge) =>
  user.role === 'admin' ||
  ((charge.rate ?? null) === null && !charge.reverses) ||
  isSameSecret(charge.rateSignature ?? '', expectedSignature(sign, charge))
    ? []
    : [
        describeProblem('charge', charge, {
          field: charge.reverses ? 'reverses' : 'rate',
          code: 'unsignedRate',
        }),
      ];

const findProblems = (user, sent, {checksRates}) => {
  const problems = [];
  const sign = createSigner(user.rateKey);
  for (const kind of EXPORTED_KINDS) {
    for (const record of sent[LISTS[kind]]) {
      problems.push(
        ...findRecordProblems(kind, record),
        ...(kind === 'charge' && checksRates
          ? findRateProblems(user, sign, record)
          : []),
      );
      if (problems.length >= MOST_PROBLEMS) {
        return problems;
      }
    }
  }
  return problems;
};

/**
 * Gives the package, or refuses it whole. A refusal names it, so that the phone may
 * unseal it. A charge has an `amount` only from a receipt.
 */
export const checkPackage = (user, body, packageId) => {
  const sent = parseRequest(exportRequest, body, {packageId});
  const firstPrices = readReceipt(user.rateKey, sent);
  const priced = priceAt => ({
    ...sent,
    charges: sent.charges.map((charge, index) => ({
      ...charge,
      ...priceAt(index),
    })),
  });
  // A receipt vouches for the rates, which a browser may have removed since.
  const unproven = firstPrices ? priced(() => ({rate: null})) : sent;
  refuseProblems(findProblems(user, unproven, {checksRates: !firstPrices}), {
    packageId,
  });
  return priced(index => firstPrices?.[index] ?? {amount: null});
};
