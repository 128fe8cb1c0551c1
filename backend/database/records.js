const JSON_COLUMNS = {admin: 'adminJson', staff: 'staffJson'};

export const findPublish = (db, stableId) =>
  db.get('SELECT * FROM publishes WHERE stableId = ?', stableId);

/** Starts a stable's records afresh. */
export const replacePublish = (db, publish) => {
  db.run('DELETE FROM records WHERE stableId = ?', publish.stableId);
  db.run(
    `REPLACE INTO publishes VALUES (:stableId, :publishId, :snapshotId,
       :createdAt, :horseBirthday, :appliedThrough)`,
    publish,
  );
};

// A row holds its records without the list's brackets, ready to be joined.
const asFragment = records => JSON.stringify(records).slice(1, -1);

export const storeRecords = (db, {stableId, list, key}, {admin, staff}) =>
  db.run(
    `INSERT INTO records VALUES (?, ?, ?, ?, ?) ON CONFLICT DO UPDATE
     SET adminJson = excluded.adminJson, staffJson = excluded.staffJson`,
    stableId,
    list,
    key,
    asFragment(admin),
    asFragment(staff),
  );

export const findRecords = (db, {stableId, list, key}) => {
  const row = db.get(
    'SELECT adminJson FROM records WHERE stableId = ? AND list = ? AND key = ?',
    stableId,
    list,
    key,
  );
  return JSON.parse(`[${row?.adminJson ?? ''}]`);
};

/** One whole list as UTF-8, without its brackets. */
export const listBytes = (db, stableId, list, role) =>
  db.get(
    `SELECT CAST(group_concat(nullif(${JSON_COLUMNS[role]}, '')) AS BLOB) AS bytes
     FROM records INDEXED BY recordsInOrder WHERE stableId = ? AND list = ?`,
    stableId,
    list,
  ).bytes ?? Buffer.alloc(0);

export const rememberRate = (db, stableId, code, rate) =>
  db.run('REPLACE INTO lastRates VALUES (?, ?, ?)', stableId, code, rate);

export const findLastRate = (db, stableId, code) =>
  db.get(
    'SELECT rate FROM lastRates WHERE stableId = ? AND code = ?',
    stableId,
    code,
  )?.rate;
