import {MOST_PROBLEMS, parseRequest, refuseProblems} from './refusal.js';
import {isSameSecret} from './secrets.js';
import {EXPORTED_KINDS, LISTS} from '../../contract/fields.js';
import {RECORDS_PER_EXPORT} from '../../contract/limits.js';
import {
  describeProblem,
  exportRequest,
  findRecordProblems,
} from '../../contract/packages.js';
import {signRate} from '../../contract/rateSignature.js';

const findCountProblems = body => {
  const count = EXPORTED_KINDS.map(kind => body?.[LISTS[kind]])
    .filter(Array.isArray)
    .reduce((sum, list) => sum + list.length, 0);
  const message = `A package can hold ${RECORDS_PER_EXPORT} records. This one has ${count}.`;
  return count > RECORDS_PER_EXPORT ? [{message}] : [];
};

const findRateProblems = (user, charge) =>
  user.role === 'admin' ||
  (charge.rate ?? null) === null ||
  isSameSecret(charge.rateSignature ?? '', signRate(user.rateKey, charge))
    ? []
    : [
        describeProblem('charge', charge, {
          field: 'rate',
          code: 'unsignedRate',
        }),
      ];

const findProblems = (user, sent) => {
  const problems = [];
  for (const kind of EXPORTED_KINDS) {
    for (const record of sent[LISTS[kind]]) {
      problems.push(
        ...findRecordProblems(kind, record),
        ...(kind === 'charge' ? findRateProblems(user, record) : []),
      );
      if (problems.length >= MOST_PROBLEMS) {
        return problems;
      }
    }
  }
  return problems;
};

/** Gives the package, or refuses it whole. A refusal names it, so that the phone may unseal it. */
export const checkPackage = (user, body, packageId) => {
  refuseProblems(findCountProblems(body), {packageId});
  const sent = parseRequest(exportRequest, body, {packageId});
  refuseProblems(findProblems(user, sent), {packageId});
  return sent;
};
