export const lastSequence = db =>
  db.get('SELECT max(sequence) AS last FROM exports').last ?? 0;

export const lastOfferedSequence = db =>
  db.get(
    "SELECT sequence FROM exports WHERE standing = 'offered' ORDER BY sequence DESC LIMIT 1",
  )?.sequence ?? 0;

export const findResult = (db, packageId) => {
  const row = db.get(
    'SELECT result FROM exports WHERE packageId = ?',
    packageId,
  );
  return row && JSON.parse(row.result);
};

export const hasPackage = (db, packageId) =>
  Boolean(db.get('SELECT 1 FROM exports WHERE packageId = ?', packageId));

export const insertExport = (db, exported, result, {standing, resent}) =>
  db.run(
    'INSERT INTO exports VALUES (?, ?, ?, ?, ?, ?, ?)',
    exported.sequence,
    exported.packageId,
    standing,
    resent?.sequence,
    resent?.follows,
    JSON.stringify(result),
    JSON.stringify(exported),
  );

export const recordEntry = (db, list, id, charge) =>
  db.run(
    'INSERT INTO recordedEntries VALUES (?, ?, ?)',
    list,
    id,
    charge && JSON.stringify(charge),
  );

/** Gives `{charge}` for an exported charge, and an empty object for an exported note. */
export const findEntry = (db, list, id) => {
  const row = db.get(
    'SELECT charge FROM recordedEntries WHERE list = ? AND id = ?',
    list,
    id,
  );
  return row && (row.charge ? {charge: JSON.parse(row.charge)} : {});
};

/** The next exports for the office, each as `{sequence, body}` with its body as JSON. */
export const readOfferedPage = (db, after, {count, characters}) => {
  const rows = [];
  let size = 0;
  for (const row of db.iterate(
    `SELECT sequence, body FROM exports
     WHERE sequence > ? AND standing = 'offered' ORDER BY sequence`,
    after,
  )) {
    if (rows.length >= count || size >= characters) {
      return {rows, more: true};
    }
    rows.push(row);
    size += row.body.length;
  }
  return {rows, more: false};
};

/** The exports that a snapshot with this `appliedThrough` does not contain, oldest first. */
export const listUnapplied = (db, appliedThrough) =>
  db
    .all(
      `SELECT body FROM exports
       WHERE sequence > :appliedThrough
         AND (standing = 'offered' OR firstSequence > :appliedThrough)
       ORDER BY sequence`,
      {appliedThrough},
    )
    .map(({body}) => JSON.parse(body));

export const countExports = db =>
  db.get('SELECT count(*) AS count FROM exports').count;

/** Newest first. */
export const listSequences = (db, {offset, limit}) =>
  db
    .all(
      'SELECT sequence FROM exports ORDER BY sequence DESC LIMIT ? OFFSET ?',
      limit,
      offset,
    )
    .map(({sequence}) => sequence);

/** An export with the `overwritten` values and `warnings` that its sender was told of. */
export const findExport = (db, sequence) => {
  const row = db.get('SELECT * FROM exports WHERE sequence = ?', sequence);
  if (!row) {
    return undefined;
  }
  const {overwritten = [], warnings = []} = JSON.parse(row.result);
  return {
    ...JSON.parse(row.body),
    overwritten,
    warnings,
    standing: row.standing,
    isResent: row.firstSequence !== null,
  };
};
