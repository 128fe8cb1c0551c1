import {listTouchedKeys} from './records.js';
import {findRevisionNumber, latestRevision} from './revisions.js';

/**
 * Keeps the Map that `readAll(db)` gives for a connection, and brings it up to date with
 * `readOne(db, key)`. The Map and each record stay the same objects until they change,
 * so what is `keptWith` them lasts too. Call it in a transaction.
 */
export const keptList = (list, readAll, readOne) => {
  const kept = new WeakMap();
  const refresh = (db, records, since) => {
    const touched = listTouchedKeys(db, list, since);
    const fresh = touched.length > 0 ? new Map(records) : records;
    for (const key of touched) {
      const record = readOne(db, key);
      if (record) {
        fresh.set(key, record);
      } else {
        fresh.delete(key);
      }
    }
    return fresh;
  };
  return db => {
    const held = kept.get(db);
    // A revision that was rolled back or forgotten has no number.
    const since = findRevisionNumber(db, held?.token);
    const records = since ? refresh(db, held.records, since) : readAll(db);
    kept.set(db, {token: latestRevision(db).token, records});
    return records;
  };
};
