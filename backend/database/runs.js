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

export const markWithdrawn = (db, number) =>
  db.run('UPDATE runs SET isWithdrawn = 1 WHERE number = ?', number);

export const findBilledShares = (db, horseId) =>
  db.get('SELECT shares FROM billedShares WHERE horseId = ?', horseId)?.shares;

export const listWithoutBilledShares = db =>
  db
    .all("SELECT horseId FROM billedShares WHERE shares = ''")
    .map(({horseId}) => horseId);

export const storeBilledShares = (db, horseId, shares) =>
  db.run('REPLACE INTO billedShares VALUES (?, ?)', horseId, shares);

export const listLostRuns = db => db.all('SELECT * FROM lostRuns');

export const insertLostRun = (db, run) =>
  db.run('INSERT INTO lostRuns VALUES (:through, :createdAt)', run);
