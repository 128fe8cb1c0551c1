/**
 * Keeps the latest result of `work(db, key)` for a connection, until it or any other
 * changes the database. Call it in a transaction, and leave the result as it is.
 */
export const untilChanged = work => {
  const kept = new WeakMap();
  return (db, key) => {
    const {data_version: byOthers} = db.get('PRAGMA data_version');
    const {own} = db.get('SELECT total_changes() AS own');
    const state = JSON.stringify([byOthers, own, key]);
    if (kept.get(db)?.state !== state) {
      kept.delete(db);
      kept.set(db, {state, result: work(db, key)});
    }
    return kept.get(db).result;
  };
};
