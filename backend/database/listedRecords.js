export const hasRecords = (db, list) =>
  Boolean(
    db.get('SELECT 1 FROM records WHERE list = ? AND open IS NOT NULL', list),
  );
