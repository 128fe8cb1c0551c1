const asRun = ({number, isWithdrawn, dateOrder, head}) => ({
  number,
  isWithdrawn: Boolean(isWithdrawn),
  dateOrder,
  ...JSON.parse(head),
});

const RUN_COLUMNS = 'number, isWithdrawn, dateOrder, head';

/** Newest first. */
export const listRuns = db =>
  db.all(`SELECT ${RUN_COLUMNS} FROM runs ORDER BY number DESC`).map(asRun);

export const findRun = (db, number) => {
  const row = db.get(
    `SELECT ${RUN_COLUMNS} FROM runs WHERE number = ?`,
    number,
  );
  return row && asRun(row);
};

export const findRunNumber = (db, fingerprint) =>
  db.get(
    'SELECT number FROM runs WHERE fingerprint = ? AND NOT isWithdrawn',
    fingerprint,
  )?.number;

export const readInvoices = (db, number) =>
  JSON.parse(
    db.get('SELECT invoices FROM runs WHERE number = ?', number).invoices,
  );

export const insertRun = (db, {fingerprint, head, invoices}) =>
  db.run(
    'INSERT INTO runs (fingerprint, head, invoices) VALUES (?, ?, ?)',
    fingerprint,
    JSON.stringify(head),
    JSON.stringify(invoices),
  ).lastInsertRowid;

export const storeDateOrder = (db, number, order) =>
  db.run(
    'UPDATE runs SET dateOrder = ? WHERE number = ? AND dateOrder IS NULL',
    order,
    number,
  );

export const insertPosting = (db, run, {charge, waited, parts, lines}) =>
  db.run(
    'INSERT INTO postings VALUES (?, ?, ?, ?, ?, ?, ?)',
    run,
    charge.id,
    charge.horseId,
    ...[waited, parts, lines, charge].map(value => JSON.stringify(value)),
  );

export const listPostings = (db, run) =>
  db
    .all(
      'SELECT waited, lines, charge FROM postings WHERE run = ? ORDER BY rowid',
      run,
    )
    .map(row => ({
      waited: JSON.parse(row.waited),
      lines: JSON.parse(row.lines),
      charge: JSON.parse(row.charge),
    }));

/** Who has paid what of a charge, if the desk has billed it. */
export const findBilledParts = (db, chargeId) => {
  const row = db.get(
    'SELECT parts FROM postings WHERE chargeId = ? ORDER BY run DESC LIMIT 1',
    chargeId,
  );
  return row && JSON.parse(row.parts);
};

/** The charges of a horse that the desk has billed and that are neither reversed nor waiting again. */
export const listBilledOfHorse = (db, horseId) =>
  db
    .all(
      `SELECT max(run), charge, parts FROM postings
       WHERE horseId = ? AND chargeId NOT IN (SELECT chargeId FROM waiting)
         AND NOT EXISTS (SELECT 1 FROM recordedEntries WHERE list = 'reversed' AND id = chargeId)
       GROUP BY chargeId HAVING parts <> '[]'`,
      horseId,
    )
    .map(row => ({
      charge: JSON.parse(row.charge),
      parts: JSON.parse(row.parts),
    }));

export const markWithdrawn = (db, number) => {
  db.run('DELETE FROM postings WHERE run = ?', number);
  db.run('UPDATE runs SET isWithdrawn = 1 WHERE number = ?', number);
  db.run('DELETE FROM billedShares');
};

export const readBilledShares = db =>
  new Map(
    db
      .all('SELECT * FROM billedShares')
      .map(({horseId, shares}) => [horseId, shares]),
  );

export const storeBilledShares = (db, horseId, shares) =>
  db.run('REPLACE INTO billedShares VALUES (?, ?)', horseId, shares);

export const listLostRuns = db => db.all('SELECT * FROM lostRuns');

export const insertLostRun = (db, run) =>
  db.run('INSERT INTO lostRuns VALUES (:through, :createdAt)', run);
