import {remember} from '../../contract/remember.js';

// A sealed posting's lines are its `payers`, `{ownerId, sharePercent, isCredit}`, each with the
// amount at the same place in `amounts`. A month can have 60,000, so no field's name is stored.

const packPayers = payers =>
  JSON.stringify(
    payers.map(({ownerId, sharePercent, isCredit}) =>
      isCredit ? [ownerId, sharePercent, 1] : [ownerId, sharePercent],
    ),
  );

const unpackPayers = json =>
  JSON.parse(json).map(payer => ({
    ownerId: payer[0],
    sharePercent: payer[1],
    isCredit: Boolean(payer[2]),
  }));

const packParts = parts =>
  JSON.stringify(
    parts.map(({ownerId, amount, sharePercent}) => [
      ownerId,
      amount,
      sharePercent,
    ]),
  );

/** Who has paid what after a posting: its `parts` if it has them, or else its lines. */
const paidOf = ({parts, payers, amounts}) => {
  if (parts) {
    return JSON.parse(parts).map(([ownerId, amount, sharePercent]) => ({
      ownerId,
      amount,
      sharePercent,
    }));
  }
  const paid = JSON.parse(amounts);
  return unpackPayers(payers).map(({ownerId, sharePercent}, place) => ({
    ownerId,
    amount: paid[place],
    sharePercent,
  }));
};

export const insertPostings = (db, run, postings) => {
  const storePayers = remember(
    payers =>
      db.run(
        'INSERT INTO payerLists (run, payers) VALUES (?, ?)',
        run,
        packPayers(payers),
      ).lastInsertRowid,
  );
  for (const {charge, waited, parts, payers, amounts} of postings) {
    db.run(
      'INSERT INTO postings VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
      run,
      charge.id,
      charge.horseId,
      waited.date,
      waited.receivedAt,
      waited.isRebill,
      parts && packParts(parts),
      storePayers(payers),
      JSON.stringify(amounts),
      JSON.stringify(charge),
    );
  }
};

/** Those of a run, or only of these horses, as `{charge, payers, amounts}`. */
export const listPostings = (db, run, horseIds) => {
  const chosen = horseIds
    ? 'postingsByHorse WHERE run = :run AND horseId IN (SELECT value FROM json_each(:horseIds))'
    : 'postingsByRun WHERE run = :run';
  const payersOf = remember(number =>
    unpackPayers(
      db.get('SELECT payers FROM payerLists WHERE number = ?', number).payers,
    ),
  );
  return db
    .all(
      `SELECT concat('[', payerList, ',', amounts, ',', charge, ']') AS json
       FROM postings INDEXED BY ${chosen} ORDER BY rowid`,
      {run, horseIds: JSON.stringify(horseIds)},
    )
    .map(({json}) => {
      const [payerList, amounts, charge] = JSON.parse(json);
      return {charge, payers: payersOf(payerList), amounts};
    });
};

/** The rows of `waiting` that a run took. */
export const listWaited = (db, run) =>
  db.all(
    'SELECT chargeId, date, receivedAt, isRebill FROM postings WHERE run = ? ORDER BY rowid',
    run,
  );

export const deletePostings = (db, run) => {
  db.run('DELETE FROM postings WHERE run = ?', run);
  db.run('DELETE FROM payerLists WHERE run = ?', run);
};

const PAID = `parts, amounts,
  (SELECT payers FROM payerLists WHERE number = payerList) AS payers`;

// Lets SQLite search each run's part of an index.
const OF_ANY_RUN = 'run IN (SELECT number FROM runs)';

/** Who has paid what of a charge, if the desk has billed it. */
export const findBilledParts = (db, chargeId) => {
  const row = db.get(
    `SELECT ${PAID} FROM postings
     WHERE ${OF_ANY_RUN} AND chargeId = ? ORDER BY run DESC LIMIT 1`,
    chargeId,
  );
  return row && paidOf(row);
};

/** The charges of a horse that the desk has billed and that are neither reversed nor waiting again. */
export const listBilledOfHorse = (db, horseId) =>
  db
    .all(
      `SELECT max(run), charge, ${PAID} FROM postings INDEXED BY postingsByHorse
       WHERE ${OF_ANY_RUN} AND horseId = ? AND chargeId NOT IN (SELECT chargeId FROM waiting)
         AND NOT EXISTS (SELECT 1 FROM recordedEntries WHERE list = 'reversed' AND id = chargeId)
       GROUP BY chargeId`,
      horseId,
    )
    .map(row => ({charge: JSON.parse(row.charge), parts: paidOf(row)}))
    .filter(({parts}) => parts.length > 0);
