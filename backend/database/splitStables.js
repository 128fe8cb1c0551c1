import {rmSync} from 'node:fs';

import {openDatabase} from './connection.js';
import {stableFile} from './stableFiles.js';
import {STABLE_MIGRATIONS} from './stableMigrations.js';

// Part of the step from relay database 1, so it spells out both formats.

const copyStable = (from, stableId, to) => {
  const rowsOf = (table, clause = '') =>
    from.iterate(
      `SELECT * FROM ${table} WHERE stableId = ? ${clause}`,
      stableId,
    );

  for (const publish of rowsOf('publishes')) {
    to.run(
      'INSERT INTO publish VALUES (1, :snapshotId, :createdAt, :horseBirthday, :appliedThrough)',
      publish,
    );
  }
  // An Admin's JSON was the Staff's with the prices added at the end.
  for (const row of rowsOf('records', "AND staffJson <> '' ORDER BY rowid")) {
    to.run(
      'INSERT INTO records VALUES (?, ?, ?, ?, 1, 1)',
      row.list,
      row.key,
      row.staffJson.slice(1, -1),
      row.adminJson.slice(row.staffJson.length - 1, -1),
    );
  }
  for (const row of rowsOf('lastRates', 'AND abs(rate) < 1e999')) {
    to.run('INSERT INTO lastRates VALUES (:code, :rate)', row);
  }
  for (const row of rowsOf('exports')) {
    to.run(
      `INSERT INTO exports (sequence, packageId, result, body)
       VALUES (:sequence, :packageId, :result, :body)`,
      row,
    );
    const {charges, notes} = JSON.parse(row.body);
    const record = 'REPLACE INTO recordedEntries VALUES (?, ?, ?)';
    charges.forEach(charge =>
      to.run(record, 'charges', charge.id, JSON.stringify(charge)),
    );
    notes.forEach(note => to.run(record, 'notes', note.id, null));
  }
  to.run(
    'UPDATE office SET collectedThrough = (SELECT coalesce(max(sequence), 0) FROM exports)',
  );
};

/** Moves each stable's records and exports into a file of its own. */
export const splitStables = (db, folder) => {
  for (const {id, serial} of db.all('SELECT id, serial FROM stables')) {
    const file = stableFile(folder, serial);
    // An upgrade that was cut short starts again.
    ['', '-wal', '-shm'].forEach(end => rmSync(file + end, {force: true}));
    const stableDb = openDatabase(file, STABLE_MIGRATIONS.slice(0, 1));
    stableDb.write(() => copyStable(db, id, stableDb));
    stableDb.close();
  }
};
