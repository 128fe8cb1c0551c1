/** Copies every row of a database. Gives a function that puts them all back. */
export const copyInMemory = db => {
  const tables = db
    .all("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({name}) => [
      name,
      db.all(`SELECT * FROM ${name}`).map(Object.values),
    ]);
  return () =>
    db.write(() => {
      for (const [name, rows] of tables) {
        db.run(`DELETE FROM ${name}`);
        for (const row of rows) {
          db.run(`INSERT INTO ${name} VALUES (${row.map(() => '?')})`, ...row);
        }
      }
    });
};
