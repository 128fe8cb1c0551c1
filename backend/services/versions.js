import {
  findRevisionNumber,
  latestOpenRevision,
  latestRevision,
} from '../database/revisions.js';

// A version is the tokens of up to three revisions, joined by dots: that of the
// phone's copy, that of its copy when it last got prices, and that of those prices.
// So a Staff import moves a copy on without losing track of the prices held.

/** The revisions that a phone holds, or null if the relay cannot tell. */
export const readVersion = (db, version = '') => {
  const [copyToken, ...priceTokens] = version.split('.', 3);
  const copy = findRevisionNumber(db, copyToken);
  if (!copy) {
    return null;
  }
  const [pricedCopy, prices] = priceTokens.map(token =>
    findRevisionNumber(db, token),
  );
  return pricedCopy && prices
    ? {copy, pricedCopy, prices, copyToken, priceTokens}
    : {copy, pricedCopy: 0, prices: 0, copyToken, priceTokens: []};
};

/**
 * `version` names a copy that has taken the whole answer, and `pricesVersion`
 * one that has taken only its prices.
 */
export const versionsAfter = (db, held, hasPrices) => {
  const copy = latestOpenRevision(db).token;
  if (!hasPrices) {
    return {version: [copy, ...(held?.priceTokens ?? [])].join('.')};
  }
  const pricedAs = token => [token, token, latestRevision(db).token].join('.');
  return {
    version: pricedAs(copy),
    ...(held && {pricesVersion: pricedAs(held.copyToken)}),
  };
};
