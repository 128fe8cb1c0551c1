const anyChange = db => [
  db.get('PRAGMA data_version').data_version,
  db.get('SELECT total_changes() AS own').own,
];

/** A state for `untilChanged` that only a change to these lists moves. */
export const changeIn = lists => db =>
  lists.map(list =>
    db.get(
      'SELECT token FROM revisions WHERE number >= (SELECT max(touchedAt) FROM records WHERE list = ?) ORDER BY number LIMIT 1',
      list,
    ),
  );

/**
 * Keeps the latest result of `work(db, key, data)` for a connection, until it or any other
 * changes the database. The `key` must stand for the `data`. Call it in a transaction,
 * and leave the result as it is.
 */
export const untilChanged = (work, readState = anyChange) => {
  const kept = new WeakMap();
  return (db, key, data) => {
    const state = JSON.stringify([readState(db), key]);
    if (kept.get(db)?.state !== state) {
      kept.delete(db);
      kept.set(db, {state, result: work(db, key, data)});
    }
    return kept.get(db).result;
  };
};
