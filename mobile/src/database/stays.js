/** Every horse by name, with the days of its present stay. */
export const listStays = sql =>
  sql.all(`SELECT id, name, lower(trim(status)) AS status,
      date(arrivedOn) AS arrivedOn, date(leftOn) AS leftOn
    FROM horses ORDER BY sortKey, rowid`);
