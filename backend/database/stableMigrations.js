const FIRST_STEP = `
  CREATE TABLE publish (
    slot INTEGER PRIMARY KEY CHECK (slot = 1),
    snapshotId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    horseBirthday TEXT NOT NULL,
    appliedThrough INTEGER NOT NULL
  );

  -- One for each publish or export that changed something. Phones know only the
  -- random token, so a revision lost to a restore is never taken for a later one.
  CREATE TABLE revisions (
    number INTEGER PRIMARY KEY,
    token TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(8)))),
    createdAt INTEGER NOT NULL,
    isOpen INTEGER NOT NULL,
    isPublish INTEGER NOT NULL
  );
  INSERT INTO revisions (createdAt, isOpen, isPublish) VALUES (0, 1, 1);

  -- The published snapshot with later exports laid over it, as pieces of JSON
  -- that are only joined to serve them. A removed record has no open part.
  -- changedAt is the revision of the open part, touchedAt that of either.
  CREATE TABLE records (
    list TEXT NOT NULL,
    key TEXT NOT NULL,
    open TEXT,
    prices TEXT NOT NULL,
    changedAt INTEGER NOT NULL,
    touchedAt INTEGER NOT NULL,
    UNIQUE (list, key)
  );
  CREATE INDEX recordsInOrder ON records (list);
  CREATE INDEX recordsByRevision ON records (list, touchedAt);

  -- Outlives an item's removal, to price a charge that was entered before it.
  CREATE TABLE lastRates (code TEXT PRIMARY KEY, rate REAL NOT NULL) WITHOUT ROWID;

  -- Only a restore gives a package a first sequence, and a standing other than
  -- 'offered': 'presumed' or 'applied' at the office.
  CREATE TABLE exports (
    sequence INTEGER PRIMARY KEY,
    packageId TEXT NOT NULL UNIQUE,
    standing TEXT NOT NULL DEFAULT 'offered',
    firstSequence INTEGER,
    firstFollows INTEGER,
    result TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX resentExports ON exports (firstSequence) WHERE firstSequence IS NOT NULL;

  -- Every charge and note ever exported, and under 'reversed' each charge that
  -- was cancelled, so that nothing is recorded twice.
  CREATE TABLE recordedEntries (
    list TEXT NOT NULL,
    id TEXT NOT NULL,
    charge TEXT,
    PRIMARY KEY (list, id)
  ) WITHOUT ROWID;

  -- The days of each exported charge that stands, to notice a second one like it.
  CREATE TABLE chargedDays (
    horseId TEXT NOT NULL,
    itemCode TEXT NOT NULL,
    date TEXT NOT NULL,
    id TEXT NOT NULL,
    firstDay TEXT NOT NULL,
    isRepeat INTEGER NOT NULL,
    PRIMARY KEY (horseId, itemCode, date, id)
  ) WITHOUT ROWID;
  CREATE INDEX chargedDaysById ON chargedDays (id);
  CREATE INDEX repeatedDays ON chargedDays (date) WHERE isRepeat;

  -- The latest edit of each field, by the sequence that it first had.
  CREATE TABLE fieldEdits (
    list TEXT NOT NULL,
    key TEXT NOT NULL,
    field TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (list, key, field)
  ) WITHOUT ROWID;

  CREATE TABLE office (collectedThrough INTEGER NOT NULL);
  INSERT INTO office VALUES (0);

  -- A cursor that this relay never issued, and the last sequence before it.
  CREATE TABLE lostCursors (cursor INTEGER PRIMARY KEY, lastKept INTEGER NOT NULL);
`;

const DESK_STEP = `
  -- 'program' or 'desk', once either has been used.
  ALTER TABLE office ADD COLUMN kind TEXT;
  UPDATE office SET kind = 'program' WHERE EXISTS (SELECT 1 FROM publish);

  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  -- What the desk has still to bill. A charge that is neither here nor in postings
  -- was billed by a program. isRebill marks a billed one that is to be billed afresh.
  -- A month's charges lie all over records, so each waits with a copy of itself.
  CREATE TABLE waiting (
    chargeId TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    receivedAt INTEGER NOT NULL,
    isRebill INTEGER NOT NULL DEFAULT 0,
    charge TEXT NOT NULL
  );

  CREATE TABLE runs (
    number INTEGER PRIMARY KEY,
    fingerprint TEXT NOT NULL,
    isWithdrawn INTEGER NOT NULL DEFAULT 0,
    dateOrder TEXT,
    head TEXT NOT NULL,
    invoices TEXT NOT NULL
  );

  -- What a run did with a charge. parts is who has paid what of it since then, if that
  -- differs from lines, which the run's invoices say. waited is its row of waiting.
  CREATE TABLE postings (
    run INTEGER NOT NULL REFERENCES runs,
    chargeId TEXT NOT NULL,
    horseId TEXT,
    waited TEXT NOT NULL,
    parts TEXT,
    lines TEXT NOT NULL,
    charge TEXT NOT NULL,
    UNIQUE (chargeId, run)
  );
  CREATE INDEX postingsByRun ON postings (run);
  CREATE INDEX postingsByHorse ON postings (horseId, run);

  -- Shares that a horse's billed charges are known to agree with.
  CREATE TABLE billedShares (horseId TEXT PRIMARY KEY, shares TEXT NOT NULL) WITHOUT ROWID;

  -- Runs that a restore took away: what they covered is not billed again.
  CREATE TABLE lostRuns (through TEXT NOT NULL, createdAt INTEGER NOT NULL);
`;

const PAYERS_STEP = `
  -- Whom a posting's lines are for, which most of a horse's postings have in common.
  CREATE TABLE payerLists (
    number INTEGER PRIMARY KEY,
    run INTEGER NOT NULL REFERENCES runs,
    payers TEXT NOT NULL
  );
  CREATE INDEX payerListsByRun ON payerLists (run);
  INSERT INTO payerLists
  SELECT rowid, run, (SELECT json_group_array(json_remove(value, '$[1]') ORDER BY key) FROM json_each(lines))
  FROM postings;

  -- A line is a payer with the amount in the same place. date, receivedAt and isRebill are
  -- as the charge waited. With the run first, sealing only adds to the end of each index.
  ALTER TABLE postings RENAME TO formerPostings;
  CREATE TABLE postings (
    run INTEGER NOT NULL REFERENCES runs,
    chargeId TEXT NOT NULL,
    horseId TEXT,
    date TEXT NOT NULL,
    receivedAt INTEGER NOT NULL,
    isRebill INTEGER NOT NULL,
    parts TEXT,
    payerList INTEGER NOT NULL,
    amounts TEXT NOT NULL,
    charge TEXT NOT NULL,
    UNIQUE (run, chargeId)
  );
  INSERT INTO postings
  SELECT run, chargeId, horseId, waited ->> 'date', waited ->> 'receivedAt', waited ->> 'isRebill', parts,
    rowid, (SELECT json_group_array(json(value -> 1) ORDER BY key) FROM json_each(lines)), charge
  FROM formerPostings ORDER BY rowid;
  DROP TABLE formerPostings;
  CREATE INDEX postingsByRun ON postings (run);
  CREATE INDEX postingsByHorse ON postings (run, horseId);
`;

/**
 * For a stable's own database. Step n brings it from version n to n + 1. A
 * released step never changes.
 */
export const STABLE_MIGRATIONS = [FIRST_STEP, DESK_STEP, PAYERS_STEP].map(
  script => db => db.exec(script),
);
