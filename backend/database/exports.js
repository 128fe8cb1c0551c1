export const lastSequence = (db, stableId) =>
  db.get(
    'SELECT max(sequence) AS last FROM exports WHERE stableId = ?',
    stableId,
  ).last ?? 0;

export const findResult = (db, stableId, packageId) => {
  const row = db.get(
    'SELECT result FROM exports WHERE stableId = ? AND packageId = ?',
    stableId,
    packageId,
  );
  return row && JSON.parse(row.result);
};

export const insertExport = (db, stableId, exported, result) => {
  db.run(
    'INSERT INTO exports VALUES (?, ?, ?, ?, ?)',
    stableId,
    exported.sequence,
    exported.packageId,
    JSON.stringify(result),
    JSON.stringify(exported),
  );
  for (const list of ['charges', 'notes']) {
    for (const {id} of exported[list]) {
      db.run(
        'INSERT INTO recordedEntries VALUES (?, ?, ?, ?)',
        stableId,
        list,
        id,
        exported.sequence,
      );
    }
  }
};

/** The sequence of the export that brought a charge or note, if one did. */
export const findEntrySequence = (db, stableId, list, id) =>
  db.get(
    'SELECT sequence FROM recordedEntries WHERE stableId = ? AND list = ? AND id = ?',
    stableId,
    list,
    id,
  )?.sequence;

export const readExportPage = (db, stableId, after, {count, characters}) => {
  const exports = [];
  let size = 0;
  for (const {body} of db.iterate(
    'SELECT body FROM exports WHERE stableId = ? AND sequence > ? ORDER BY sequence',
    stableId,
    after,
  )) {
    if (exports.length >= count || size >= characters) {
      return {exports, more: true};
    }
    exports.push(JSON.parse(body));
    size += body.length;
  }
  return {exports, more: false};
};
