import {differIn} from './copyTables.js';

const MOST_NAMES = 100;

const TRIGGERS = {
  // A price counts only when both copies have it, since a Staff import has none.
  changed: ({table, compared, comparedPrices}) =>
    `UPDATE ON ${table} WHEN ${differIn(compared, 'old', 'new')}
       OR ${differIn(comparedPrices, 'old', 'new', '<>')}`,
  added: ({table}) => `INSERT ON ${table}`,
  removed: ({table}) => `DELETE ON ${table}`,
};

/**
 * Runs `work` on a table, and gives how many of its rows changed. For horses and
 * owners it also names the first ones that were added, changed or removed.
 */
export const watchingChanges = async (sql, described, work) => {
  const {isTracked} = described;
  const effects = isTracked ? Object.keys(TRIGGERS) : ['changed'];
  await sql.run('CREATE TEMP TABLE effects (effect, id, name)');
  for (const effect of effects) {
    const row = effect === 'removed' ? 'old' : 'new';
    const naming = isTracked ? `${row}.id, ${row}.name` : 'NULL, NULL';
    await sql.run(`CREATE TEMP TRIGGER ${effect} AFTER ${TRIGGERS[effect](
      described,
    )}
      BEGIN INSERT INTO effects VALUES ('${effect}', ${naming}); END`);
  }
  await work();
  const {changed} = await sql.get(
    "SELECT count(*) AS changed FROM temp.effects WHERE effect = 'changed'",
  );
  const named = await sql.all(
    `SELECT * FROM temp.effects WHERE id IS NOT NULL
     ORDER BY effect, name COLLATE NOCASE LIMIT ${MOST_NAMES}`,
  );
  for (const effect of effects) {
    await sql.run(`DROP TRIGGER temp.${effect}`);
  }
  await sql.run('DROP TABLE temp.effects');
  return {changed, named};
};
