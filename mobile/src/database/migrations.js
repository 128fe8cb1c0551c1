// A snapshot is loaded in bulk, so these constraints are also its checks.
const ID = name =>
  `${name} NOT NULL CHECK (typeof(${name}) = 'text' AND ${name} <> '')`;
const NUMBER = name => `${name} REAL CHECK (typeof(${name}) <> 'text')`;
const TEXT = name => `${name} TEXT NOT NULL DEFAULT ''`;

// `previous` holds the agreed value of each field that now differs from it.
const CHANGE_TRACKING = `
  sortKey TEXT,
  updatedAt TEXT,
  revision INTEGER NOT NULL DEFAULT 0,
  isNew INTEGER NOT NULL DEFAULT 0,
  isSealed INTEGER NOT NULL DEFAULT 0,
  previous TEXT,
  changeState TEXT GENERATED ALWAYS AS (CASE
    WHEN isNew THEN 'new'
    WHEN isSealed OR previous IS NOT NULL THEN 'modified'
    ELSE 'clean' END)`;

const FIRST_RELEASE = [
  `CREATE TABLE syncMeta (
    serial TEXT,
    snapshotId TEXT,
    snapshotAt TEXT,
    etag TEXT,
    horseBirthday TEXT NOT NULL DEFAULT '01-01',
    lastImportAt TEXT,
    lastExportAt TEXT,
    pricesAt TEXT,
    revision INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO syncMeta DEFAULT VALUES',

  `CREATE TABLE horses (
    ${ID('id')} PRIMARY KEY, remoteId TEXT, ${TEXT('name')}, foalYear INTEGER,
    ${TEXT('sex')}, ${TEXT('colour')}, ${TEXT('sire')},
    ${TEXT('dam')}, ${TEXT('location')}, ${TEXT('status')},
    ownerships TEXT NOT NULL DEFAULT '[]', ${NUMBER('balance')},
    ${CHANGE_TRACKING}
  )`,
  'CREATE INDEX horsesByName ON horses (sortKey)',
  "CREATE INDEX pendingHorses ON horses (revision) WHERE changeState <> 'clean'",

  `CREATE TABLE owners (
    ${ID('id')} PRIMARY KEY, remoteId TEXT, ${TEXT('name')}, ${TEXT('phone')},
    ${TEXT('email')}, noteEmails TEXT NOT NULL DEFAULT '[]',
    ${TEXT('address1')}, ${TEXT('address2')}, ${NUMBER('balance')},
    ${CHANGE_TRACKING}
  )`,
  "CREATE INDEX pendingOwners ON owners (revision) WHERE changeState <> 'clean'",

  // A horse's shares change as one field, so they are stored as one.
  `CREATE VIEW ownerships AS
    SELECT horses.id AS horseId, value ->> 'ownerId' AS ownerId,
      value ->> 'sharePercent' AS sharePercent
    FROM horses, json_each(horses.ownerships)`,

  `CREATE TABLE chargeItems (
    ${ID('code')} PRIMARY KEY, ${TEXT('description')}, ${NUMBER('defaultRate')}
  )`,

  // Only a charge entered on this phone has an entryNumber.
  `CREATE TABLE charges (
    ${ID('id')} PRIMARY KEY, horseId TEXT, itemCode TEXT, date TEXT,
    ${NUMBER('quantity')}, ${NUMBER('rate')}, ${NUMBER('amount')},
    ${TEXT('description')}, createdBy TEXT,
    usesDefaultRate INTEGER, entryNumber INTEGER, revision INTEGER,
    exportState TEXT NOT NULL DEFAULT 'exported'
  )`,
  'CREATE INDEX chargesByHorse ON charges (horseId)',
  'CREATE INDEX enteredCharges ON charges (entryNumber) WHERE entryNumber IS NOT NULL',
  "CREATE INDEX pendingCharges ON charges (revision) WHERE exportState <> 'exported'",

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY, horseId TEXT, ${TEXT('horseName')},
    ${TEXT('subject')}, ${TEXT('body')}, recipients TEXT NOT NULL DEFAULT '[]',
    mediaType TEXT, mediaFile TEXT, mediaId TEXT, audioFile TEXT, audioId TEXT,
    state TEXT NOT NULL DEFAULT 'draft',
    attempts INTEGER NOT NULL DEFAULT 0, failure TEXT,
    refused TEXT NOT NULL DEFAULT '[]', sentAt TEXT,
    revision INTEGER NOT NULL,
    exportState TEXT NOT NULL DEFAULT 'pending'
  )`,
  'CREATE INDEX notesByHorse ON notes (horseId)',
  `CREATE INDEX pendingNotes ON notes (revision)
    WHERE state = 'sent' AND exportState <> 'exported'`,

  `CREATE TABLE sealedPackage (
    slot INTEGER PRIMARY KEY CHECK (slot = 1),
    packageId TEXT NOT NULL, revision INTEGER NOT NULL, body TEXT NOT NULL
  )`,
  'CREATE TABLE exportRemarks (remark TEXT NOT NULL)',
];

const KEPT_CHARGE_COLUMNS = `id, horseId, itemCode, date, quantity, rate, amount,
  description, createdBy, entryNumber, revision, exportState`;

const SECOND_RELEASE = [
  'ALTER TABLE horses DROP COLUMN updatedAt',
  'ALTER TABLE owners DROP COLUMN updatedAt',
  `ALTER TABLE horses ADD COLUMN ${NUMBER('balanceAt')}`,
  `ALTER TABLE owners ADD COLUMN ${NUMBER('balanceAt')}`,
  `ALTER TABLE chargeItems ADD COLUMN ${TEXT('status')}`,
  `ALTER TABLE chargeItems ADD COLUMN ${TEXT('accountCode')}`,
  `ALTER TABLE chargeItems ADD COLUMN ${TEXT('taxType')}`,
  "ALTER TABLE syncMeta ADD COLUMN office TEXT NOT NULL DEFAULT 'program'",
  "ALTER TABLE syncMeta ADD COLUMN letterhead TEXT NOT NULL DEFAULT '{}'",
  'ALTER TABLE horses ADD COLUMN arrivedOn TEXT',
  'ALTER TABLE horses ADD COLUMN leftOn TEXT',
  "ALTER TABLE horses ADD COLUMN earlierShares TEXT NOT NULL DEFAULT '[]'",

  // `version` and `mark` are the relay's names for the copy and for what it was sent.
  // `pricesDue` is the revision since which the prices held may be behind.
  'ALTER TABLE syncMeta ADD COLUMN version TEXT',
  'ALTER TABLE syncMeta ADD COLUMN mark TEXT',
  'ALTER TABLE syncMeta ADD COLUMN pricesDue INTEGER',
  "ALTER TABLE syncMeta ADD COLUMN users TEXT NOT NULL DEFAULT '{}'",
  'UPDATE syncMeta SET pricesDue = revision WHERE pricesAt IS NULL OR etag IS NULL',
  'ALTER TABLE syncMeta DROP COLUMN etag',

  // Unlike a primary key, an index on the id can be built after a first import.
  `CREATE TABLE newCharges (
    ${ID('id')}, horseId TEXT, itemCode TEXT, date TEXT,
    ${NUMBER('quantity')}, ${NUMBER('rate')}, ${NUMBER('amount')},
    ${TEXT('description')}, createdBy TEXT,
    entryNumber INTEGER, revision INTEGER,
    exportState TEXT NOT NULL DEFAULT 'exported',
    fromDate TEXT, batchId TEXT, reverses TEXT,
    rateSignature TEXT, wasDefaultRate INTEGER, isSetAside INTEGER, isMeantTwice INTEGER
  )`,
  `INSERT INTO newCharges (${KEPT_CHARGE_COLUMNS})
    SELECT ${KEPT_CHARGE_COLUMNS} FROM charges ORDER BY rowid`,
  `UPDATE newCharges SET wasDefaultRate = 0
    WHERE exportState <> 'exported' AND rate IS NOT NULL`,
  'DROP TABLE charges',
  'ALTER TABLE newCharges RENAME TO charges',
  'CREATE UNIQUE INDEX chargesById ON charges (id)',
  // A day's charges dirty most of this index's pages, so it is kept small.
  'CREATE INDEX chargesByHorse ON charges (substr(horseId, -4))',
  'CREATE INDEX reversals ON charges (reverses) WHERE reverses IS NOT NULL',
  'CREATE INDEX enteredCharges ON charges (entryNumber) WHERE entryNumber IS NOT NULL',
  "CREATE INDEX pendingCharges ON charges (revision) WHERE exportState <> 'exported'",

  // Accepted packages, for a relay that has been restored. `refusal` sets one aside,
  // and `awaitsAnswer` marks one that was sent again without a result.
  `CREATE TABLE keptPackages (
    packageId TEXT NOT NULL UNIQUE, sequence INTEGER, follows INTEGER, receipt TEXT,
    acceptedAt INTEGER NOT NULL, refusal TEXT, awaitsAnswer INTEGER, body TEXT NOT NULL
  )`,

  // For a browser that forgets its users. See priceRemoval.js.
  "ALTER TABLE syncMeta ADD COLUMN heldFor TEXT DEFAULT 'anyone'",

  // The horse in whose form a new owner was made.
  'ALTER TABLE owners ADD COLUMN createdForHorse TEXT',

  // `isFixed` says that the relay may have a note, and `settledAt` when it had its last word.
  'ALTER TABLE notes ADD COLUMN isFixed INTEGER NOT NULL DEFAULT 0',
  "ALTER TABLE notes ADD COLUMN delivered TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE notes ADD COLUMN waiting TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE notes ADD COLUMN settledAt TEXT',
  'ALTER TABLE notes ADD COLUMN unticked TEXT',
  'ALTER TABLE notes ADD COLUMN recipientChange TEXT',
  'ALTER TABLE notes ADD COLUMN copyOf TEXT',
  // The first release tried every note at once, and counted no attempt for a lost answer.
  "UPDATE notes SET isFixed = 1 WHERE state <> 'draft'",
  `UPDATE notes SET settledAt = sentAt, delivered = (
    SELECT json_group_array(value) FROM json_each(notes.recipients)
    WHERE lower(trim(value)) NOT IN
      (SELECT lower(trim(value ->> 'address')) FROM json_each(notes.refused))
  ) WHERE state = 'sent'`,
  `UPDATE notes SET state = 'failed', failure = '{"code":"nobodyHasIt"}'
    WHERE state = 'sent' AND delivered = '[]' AND exportState = 'pending'`,
];

/** Step n brings a database from version n to n + 1. A released step never changes. */
export const MIGRATIONS = [FIRST_RELEASE, SECOND_RELEASE];
