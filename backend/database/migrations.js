import {splitStables} from './splitStables.js';

const FIRST_RELEASE = `
  CREATE TABLE stables (
    id INTEGER PRIMARY KEY,
    serial TEXT NOT NULL UNIQUE,
    officeKeyHash TEXT NOT NULL UNIQUE
  );

  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    stableId INTEGER NOT NULL REFERENCES stables,
    username TEXT NOT NULL,
    role TEXT NOT NULL,
    passwordHash TEXT NOT NULL,
    UNIQUE (stableId, username)
  );

  CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    expiresAt INTEGER NOT NULL
  );
  CREATE INDEX tokensByUser ON tokens (userId);

  CREATE TABLE publishes (
    stableId INTEGER PRIMARY KEY REFERENCES stables,
    publishId TEXT NOT NULL,
    snapshotId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    horseBirthday TEXT NOT NULL,
    appliedThrough INTEGER NOT NULL
  );

  -- The published snapshot with later exports laid over it, kept as each role's
  -- JSON so that serving it is only joining text. Shares are filed by horse.
  CREATE TABLE records (
    stableId INTEGER NOT NULL REFERENCES stables,
    list TEXT NOT NULL,
    key TEXT NOT NULL,
    adminJson TEXT NOT NULL,
    staffJson TEXT NOT NULL,
    UNIQUE (stableId, list, key)
  );
  CREATE INDEX recordsInOrder ON records (stableId, list);

  -- Outlives an item's removal, to price a charge that was entered before it.
  CREATE TABLE lastRates (
    stableId INTEGER NOT NULL REFERENCES stables,
    code TEXT NOT NULL,
    rate REAL NOT NULL,
    PRIMARY KEY (stableId, code)
  ) WITHOUT ROWID;

  CREATE TABLE exports (
    stableId INTEGER NOT NULL REFERENCES stables,
    sequence INTEGER NOT NULL,
    packageId TEXT NOT NULL,
    result TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (stableId, sequence),
    UNIQUE (stableId, packageId)
  );

  -- Every charge and note ever exported, so that none is recorded twice.
  CREATE TABLE recordedEntries (
    stableId INTEGER NOT NULL REFERENCES stables,
    list TEXT NOT NULL,
    id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    PRIMARY KEY (stableId, list, id)
  ) WITHOUT ROWID;

  CREATE TABLE media (
    id TEXT PRIMARY KEY,
    stableId INTEGER NOT NULL REFERENCES stables,
    fileName TEXT NOT NULL UNIQUE,
    mimeType TEXT NOT NULL,
    bytes INTEGER NOT NULL
  );

  CREATE TABLE deliveries (
    stableId INTEGER NOT NULL REFERENCES stables,
    noteId TEXT NOT NULL,
    address TEXT NOT NULL,
    sentAt INTEGER NOT NULL,
    PRIMARY KEY (stableId, noteId, address)
  ) WITHOUT ROWID;
  CREATE INDEX deliveriesByTime ON deliveries (stableId, sentAt);
`;

const SECOND_RELEASE = `
  -- Each note that the relay has taken. The first release kept no sender, and a
  -- note's words only once it was exported.
  CREATE TABLE mailedNotes (
    stableId INTEGER NOT NULL REFERENCES stables,
    noteId TEXT NOT NULL,
    sentAt INTEGER NOT NULL,
    sentBy TEXT,
    horseName TEXT,
    subject TEXT,
    body TEXT,
    fingerprint TEXT,
    letterhead TEXT,
    mediaIds TEXT,
    usesLinks INTEGER NOT NULL DEFAULT 0,
    UNIQUE (stableId, noteId)
  );
  CREATE INDEX mailedNotesByTime ON mailedNotes (stableId, sentAt);
  INSERT INTO mailedNotes (stableId, noteId, sentAt)
    SELECT stableId, noteId, min(sentAt) FROM deliveries GROUP BY stableId, noteId;
  UPDATE mailedNotes SET horseName = note.value ->> 'horseName',
    subject = note.value ->> 'subject', body = note.value ->> 'body'
    FROM exports, json_each(exports.body, '$.notes') AS note
    WHERE mailedNotes.stableId = exports.stableId AND noteId = note.value ->> 'id';

  -- One mail. Its state is 'waiting', 'sending', 'delivered' or 'refused', and
  -- isInDoubt says that the mail server may have taken an earlier try.
  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY,
    stableId INTEGER NOT NULL REFERENCES stables,
    noteId TEXT NOT NULL,
    address TEXT NOT NULL COLLATE NOCASE,
    state TEXT NOT NULL,
    refusal TEXT,
    queuedAt INTEGER NOT NULL,
    dueAt INTEGER NOT NULL DEFAULT 0,
    tries INTEGER NOT NULL DEFAULT 0,
    isInDoubt INTEGER NOT NULL DEFAULT 0,
    UNIQUE (stableId, noteId, address)
  );
  CREATE INDEX outboxByTime ON outbox (stableId, queuedAt);
  CREATE INDEX waitingMail ON outbox (stableId, dueAt) WHERE state = 'waiting';
  INSERT INTO outbox (stableId, noteId, address, state, queuedAt)
    SELECT stableId, noteId, address, 'delivered', sentAt FROM deliveries;
  DROP TABLE deliveries;

  -- The first release left the location in its files, and did not record which were mailed.
  ALTER TABLE media ADD COLUMN isClean INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE media ADD COLUMN untakenSince INTEGER;
  CREATE INDEX mediaByStable ON media (stableId, bytes);

  DROP TABLE publishes;
  DROP TABLE records;
  DROP TABLE lastRates;
  DROP TABLE exports;
  DROP TABLE recordedEntries;

  ALTER TABLE stables ADD COLUMN rateKey TEXT;
  UPDATE stables SET rateKey = lower(hex(randomblob(24)));

  -- 'phone' or 'desk'. A token works only where it was issued.
  ALTER TABLE tokens ADD COLUMN kind TEXT NOT NULL DEFAULT 'phone';

  -- Has a row only in a backup that no relay has started on yet.
  CREATE TABLE backups (takenAt TEXT NOT NULL);
`;

/**
 * For the database of accounts and mail. Step n brings it from version n to
 * n + 1. A released step never changes.
 */
export const relayMigrations = stablesDir => [
  db => db.exec(FIRST_RELEASE),
  db => {
    splitStables(db, stablesDir);
    db.exec(SECOND_RELEASE);
  },
];
