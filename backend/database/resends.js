/** For each resent package, the sequence that came before its first one. */
export const readFirstOrder = db =>
  new Map(
    db
      .all(
        'SELECT firstSequence, firstFollows FROM exports WHERE firstSequence IS NOT NULL',
      )
      .map(row => [row.firstSequence, row.firstFollows]),
  );

export const listPresumed = (db, throughFirstSequence) =>
  db
    .all(
      `SELECT firstSequence, body FROM exports
       WHERE firstSequence <= ? AND standing = 'presumed' ORDER BY firstSequence`,
      throughFirstSequence,
    )
    .map(({firstSequence, body}) => ({
      firstSequence,
      exported: JSON.parse(body),
    }));

export const restateExport = (db, exported, standing) =>
  db.run(
    'UPDATE exports SET sequence = ?, standing = ?, body = ? WHERE packageId = ?',
    exported.sequence,
    standing,
    JSON.stringify(exported),
    exported.packageId,
  );

export const addWarning = (db, packageId, warning) =>
  db.run(
    "UPDATE exports SET result = json_insert(result, '$.warnings[#]', json(?)) WHERE packageId = ?",
    JSON.stringify(warning),
    packageId,
  );

export const rememberFieldEdit = (db, {list, key, field, sequence, value}) =>
  db.run(
    'REPLACE INTO fieldEdits VALUES (?, ?, ?, ?, ?)',
    list,
    key,
    field,
    sequence,
    JSON.stringify(value),
  );

export const listFieldEditsAfter = (db, list, key, sequence) =>
  db
    .all(
      'SELECT field, value FROM fieldEdits WHERE list = ? AND key = ? AND sequence > ?',
      list,
      key,
      sequence,
    )
    .map(({field, value}) => ({field, value: JSON.parse(value)}));
