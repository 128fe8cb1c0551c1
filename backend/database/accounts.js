export const insertStable = (db, stable) =>
  db.run(
    'INSERT INTO stables (serial, officeKeyHash, rateKey) VALUES (:serial, :officeKeyHash, :rateKey)',
    stable,
  ).lastInsertRowid;

export const listSerials = db =>
  db.all('SELECT serial FROM stables').map(({serial}) => serial);

export const listStables = db =>
  db.all(
    `SELECT serial,
       (SELECT count(*) FROM users WHERE stableId = stables.id) AS users,
       (SELECT total(bytes) FROM media WHERE stableId = stables.id) AS mediaBytes
     FROM stables ORDER BY serial`,
  );

export const findRateKey = (db, stableId) =>
  db.get('SELECT rateKey FROM stables WHERE id = ?', stableId).rateKey;

export const updateOfficeKey = (db, stableId, officeKeyHash) =>
  db.run(
    'UPDATE stables SET officeKeyHash = ? WHERE id = ?',
    officeKeyHash,
    stableId,
  );

export const findStableId = (db, serial) =>
  db.get('SELECT id FROM stables WHERE serial = ?', serial)?.id;

export const findSerialByOfficeKey = (db, hash) =>
  db.get('SELECT serial FROM stables WHERE officeKeyHash = ?', hash)?.serial;

export const insertUser = (db, user) =>
  db.run(
    `INSERT INTO users (id, stableId, username, role, passwordHash)
     VALUES (:id, :stableId, :username, :role, :passwordHash)`,
    user,
  );

export const findUser = (db, stableId, username) =>
  db.get(
    'SELECT * FROM users WHERE stableId = ? AND username = ?',
    stableId,
    username,
  );

export const listUsers = (db, stableId) =>
  db.all(
    'SELECT id, username, role FROM users WHERE stableId = ? ORDER BY username',
    stableId,
  );

export const countSessions = (db, userId, kind, now) =>
  db.get(
    'SELECT count(*) AS count FROM tokens WHERE userId = ? AND kind = ? AND expiresAt > ?',
    userId,
    kind,
    now,
  ).count;

export const deleteTokensOf = (db, userId, keptHash = null) =>
  db.run(
    'DELETE FROM tokens WHERE userId = ? AND hash IS NOT ?',
    userId,
    keptHash,
  );

/** Ends the user's sessions, but for the one whose token has `keptHash`. */
export const updatePasswordHash = (db, userId, passwordHash, keptHash) =>
  db.write(() => {
    db.run(
      'UPDATE users SET passwordHash = ? WHERE id = ?',
      passwordHash,
      userId,
    );
    deleteTokensOf(db, userId, keptHash);
  });

export const deleteUser = (db, userId) =>
  db.run('DELETE FROM users WHERE id = ?', userId);

export const insertToken = (db, token, now) =>
  db.write(() => {
    db.run(
      'DELETE FROM tokens WHERE userId = ? AND expiresAt <= ?',
      token.userId,
      now,
    );
    db.run(
      'INSERT INTO tokens VALUES (:hash, :userId, :expiresAt, :kind)',
      token,
    );
  });

export const deleteToken = (db, hash) =>
  db.run('DELETE FROM tokens WHERE hash = ?', hash);

export const findUserByToken = (db, hash, kind, now) =>
  db.get(
    `SELECT users.id, stableId, serial, rateKey, username, role
     FROM tokens JOIN users ON users.id = userId JOIN stables ON stables.id = stableId
     WHERE hash = ? AND kind = ? AND expiresAt > ?`,
    hash,
    kind,
    now,
  );
