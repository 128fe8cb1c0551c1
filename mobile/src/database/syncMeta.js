import {updateRows} from './rows.js';

const DATA_TABLES = [
  'horses',
  'owners',
  'chargeItems',
  'charges',
  'notes',
  'sealedPackage',
  'keptPackages',
  'exportRemarks',
  'syncMeta',
];

export const readSyncMeta = sql => sql.get('SELECT * FROM syncMeta');

export const updateSyncMeta = (sql, values) =>
  updateRows(sql, 'syncMeta', values, 'true');

/** Orders changes by a counter, since a phone's clock can be wrong. */
export const nextRevision = async sql =>
  (
    await sql.get(
      'UPDATE syncMeta SET revision = revision + 1 RETURNING revision',
    )
  ).revision;

/** Empties the local copy and gives it to another stable. */
export const startStable = async (sql, serial) => {
  for (const table of DATA_TABLES) {
    await sql.run(`DELETE FROM ${table}`);
  }
  await sql.run('INSERT INTO syncMeta (serial) VALUES (?)', serial);
};
