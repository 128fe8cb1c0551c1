import {insertRow, updateRows} from './rows.js';
import {updateSyncMeta} from './syncMeta.js';
import {EXPORTED_KINDS, LISTS} from '../../../contract/fields.js';
import {DAY_MS, HISTORY_DAYS} from '../../../contract/limits.js';

/** Keeps an accepted package, and lets go of those that are too old to be missed. */
export const keepPackage = async (
  sql,
  {packageId, body},
  {sequence, follows, receipt},
) => {
  // A sequence follows the relay's clock, which is steadier than a phone's.
  const acceptedAt = sequence ?? Date.now();
  await sql.run(
    'DELETE FROM keptPackages WHERE acceptedAt < ? AND refusal IS NULL',
    acceptedAt - HISTORY_DAYS * DAY_MS,
  );
  await insertRow(sql, 'keptPackages', {
    packageId,
    sequence,
    follows,
    receipt,
    acceptedAt,
    body,
  });
};

/** Oldest first. */
export const listKeptPackageIds = async (sql, {withRefused}) => {
  const rows = await sql.all(
    'SELECT packageId FROM keptPackages WHERE ? OR refusal IS NULL ORDER BY rowid',
    Number(withRefused),
  );
  return rows.map(({packageId}) => packageId);
};

export const listUnansweredResends = async sql => {
  const rows = await sql.all(
    'SELECT packageId FROM keptPackages WHERE awaitsAnswer AND refusal IS NULL',
  );
  return rows.map(({packageId}) => packageId);
};

export const setAwaitsAnswer = (sql, packageId, awaitsAnswer) =>
  sql.run(
    'UPDATE keptPackages SET awaitsAnswer = ? WHERE packageId = ?',
    Number(awaitsAnswer),
    packageId,
  );

/** The package as it was first sent, with the place and the prices that it first had. */
export const readResend = async (sql, packageId) => {
  const {sequence, follows, receipt, body} = await sql.get(
    'SELECT * FROM keptPackages WHERE packageId = ?',
    packageId,
  );
  const resent = sequence === null ? undefined : {sequence, follows, receipt};
  return {packageId, body: JSON.stringify({...JSON.parse(body), resent})};
};

/** Their receipts still hold them, for the relay alone to read. */
export const removeKeptRates = async sql => {
  for (const {packageId, body} of await sql.all('SELECT * FROM keptPackages')) {
    const sent = JSON.parse(body);
    const priced = sent.charges.filter(({rate}) => Number.isFinite(rate));
    if (priced.length > 0) {
      // Should the receipt fail, a blank rate would be billed at the default. This one is refused.
      priced.forEach(charge => (charge.rate = 'removed'));
      await updateRows(
        sql,
        'keptPackages',
        {body: sent},
        'packageId = ?',
        packageId,
      );
    }
  }
};

export const countRecordsIn = ({body}) => {
  const sent = JSON.parse(body);
  return Object.fromEntries(
    EXPORTED_KINDS.map(kind => [LISTS[kind], sent[LISTS[kind]].length]),
  );
};

/** An import will take its records away, so what they were is noted with the reason. */
export const setResendAside = async (sql, resend, reason) => {
  const held = await sql.get(
    'SELECT refusal FROM keptPackages WHERE packageId = ?',
    resend.packageId,
  );
  if (held.refusal) {
    return;
  }
  const charges = await sql.all(
    `SELECT horses.name AS horseName, value ->> 'date' AS date,
       value ->> 'quantity' AS quantity, value ->> 'description' AS description,
       value ->> 'itemCode' AS itemCode, chargeItems.description AS itemName
     FROM json_each(?, '$.charges') LEFT JOIN horses ON horses.id = value ->> 'horseId'
       LEFT JOIN chargeItems ON code = value ->> 'itemCode'`,
    resend.body,
  );
  const refusal = {
    reason,
    counts: countRecordsIn(resend),
    charges,
  };
  await updateRows(
    sql,
    'keptPackages',
    {refusal},
    'packageId = ?',
    resend.packageId,
  );
  // The relay cannot know that the copy holds these records, so only a whole snapshot will do.
  await updateSyncMeta(sql, {version: null});
};

/** The relay has all of these, and says so with `mark`. */
export const confirmKeptPackages = async (sql, packageIds, mark) => {
  await updateRows(
    sql,
    'keptPackages',
    {refusal: null},
    'refusal IS NOT NULL AND packageId IN (SELECT value FROM json_each(?))',
    JSON.stringify(packageIds),
  );
  await updateSyncMeta(sql, {mark});
};

export const listRefusedResends = async sql => {
  const rows = await sql.all(
    'SELECT packageId, refusal FROM keptPackages WHERE refusal IS NOT NULL',
  );
  return rows.map(({packageId, refusal}) => ({
    packageId,
    ...JSON.parse(refusal),
  }));
};

export const deleteRefusedResend = (sql, packageId) =>
  sql.run(
    'DELETE FROM keptPackages WHERE packageId = ? AND refusal IS NOT NULL',
    packageId,
  );
