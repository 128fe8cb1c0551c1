export const readStoredSettings = db =>
  Object.fromEntries(
    db
      .all('SELECT * FROM settings')
      .map(({name, value}) => [name, JSON.parse(value)]),
  );

export const storeSettings = (db, values) =>
  Object.entries(values).forEach(([name, value]) =>
    db.run('REPLACE INTO settings VALUES (?, ?)', name, JSON.stringify(value)),
  );

export const findOfficeKind = db => db.get('SELECT kind FROM office').kind;

export const storeOfficeKind = (db, kind) =>
  db.run('UPDATE office SET kind = ?', kind);
