/** Makes a copy of the accounts a backup: dated, and with nobody signed in. */
export const stampBackup = (db, takenAt) =>
  db.write(() => {
    db.run('DELETE FROM tokens');
    db.run('INSERT INTO backups VALUES (?)', takenAt);
  });

/** When the backup that this data came from was taken. It answers once. */
export const takeBackupStamp = db =>
  db.all('DELETE FROM backups RETURNING takenAt')[0]?.takenAt;
