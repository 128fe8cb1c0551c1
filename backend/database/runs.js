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

/** The newest that stands. */
export const findLatestRun = db =>
  listRuns(db).find(({isWithdrawn}) => !isWithdrawn);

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

// A month can have 60,000 lines, so each is stored without its fields' names.
const packParts = parts =>
  JSON.stringify(
    parts.map(({ownerId, amount, sharePercent, isCredit}) =>
      isCredit
        ? [ownerId, amount, sharePercent, 1]
        : [ownerId, amount, sharePercent],
    ),
  );

const unpackParts = json =>
  JSON.parse(json).map(part => {
    const unpacked = {ownerId: part[0], amount: part[1], sharePercent: part[2]};
    return part[3] ? {...unpacked, isCredit: true} : unpacked;
  });

export const insertPosting = (db, run, {charge, waited, parts, lines}) =>
  db.run(
    'INSERT INTO postings VALUES (?, ?, ?, ?, ?, ?, ?)',
    run,
    charge.id,
    charge.horseId,
    JSON.stringify(waited),
    parts === lines ? null : packParts(parts),
    packParts(lines),
    JSON.stringify(charge),
  );

/** Those of a run, or only of these horses. */
export const listPostings = (db, run, horseIds) =>
  (horseIds
    ? db.all(
        `SELECT lines, charge FROM postings INDEXED BY postingsByHorse
         WHERE horseId IN (SELECT value FROM json_each(?)) AND run = ? ORDER BY rowid`,
        JSON.stringify(horseIds),
        run,
      )
    : db.all(
        'SELECT lines, charge FROM postings WHERE run = ? ORDER BY rowid',
        run,
      )
  ).map(row => ({
    lines: unpackParts(row.lines),
    charge: JSON.parse(row.charge),
  }));

/** The rows of `waiting` that a run took. */
export const listWaited = (db, run) =>
  db
    .all('SELECT waited FROM postings WHERE run = ? ORDER BY rowid', run)
    .map(({waited}) => JSON.parse(waited));

/** Who has paid what of a charge, if the desk has billed it. */
export const findBilledParts = (db, chargeId) => {
  const row = db.get(
    'SELECT coalesce(parts, lines) AS paid FROM postings WHERE chargeId = ? ORDER BY run DESC LIMIT 1',
    chargeId,
  );
  return row && unpackParts(row.paid);
};

/** The charges of a horse that the desk has billed and that are neither reversed nor waiting again. */
export const listBilledOfHorse = (db, horseId) =>
  db
    .all(
      `SELECT max(run), charge, coalesce(parts, lines) AS paid FROM postings
       WHERE horseId = ? AND chargeId NOT IN (SELECT chargeId FROM waiting)
         AND NOT EXISTS (SELECT 1 FROM recordedEntries WHERE list = 'reversed' AND id = chargeId)
       GROUP BY chargeId HAVING paid <> '[]'`,
      horseId,
    )
    .map(row => ({
      charge: JSON.parse(row.charge),
      parts: unpackParts(row.paid),
    }));

export const markWithdrawn = (db, number) => {
  db.run('DELETE FROM postings WHERE run = ?', number);
  db.run('UPDATE runs SET isWithdrawn = 1 WHERE number = ?', number);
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
