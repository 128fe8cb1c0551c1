import {fromRow} from './recordRows.js';
import {wholeList} from './servedLists.js';

export const findPublish = db => db.get('SELECT * FROM publish');

export const replacePublish = (db, publish) =>
  db.run(
    'REPLACE INTO publish VALUES (1, :snapshotId, :createdAt, :horseBirthday, :appliedThrough)',
    publish,
  );

export const findRow = (db, list, key) =>
  db.get(
    'SELECT open, prices FROM records WHERE list = ? AND key = ? AND open IS NOT NULL',
    list,
    key,
  );

/** The records under one key: a horse's shares, or else one at most. */
export const findRecords = (db, list, key) => fromRow(findRow(db, list, key));

export const hasRow = (db, list, key) =>
  Boolean(
    db.get(
      'SELECT 1 FROM records WHERE list = ? AND key = ? AND open IS NOT NULL',
      list,
      key,
    ),
  );

export const iterateRows = (db, list) =>
  db.iterate(
    `SELECT key, open, prices FROM records INDEXED BY recordsInOrder
     WHERE list = ? AND open IS NOT NULL`,
    list,
  );

export const listTouchedKeys = (db, list, revision) =>
  db
    .all(
      'SELECT key FROM records INDEXED BY recordsByRevision WHERE list = ? AND touchedAt > ?',
      list,
      revision,
    )
    .map(({key}) => key);

/** Each record that has a value for an open field, as `{key, json}` of that value. */
export const iterateValues = (db, list, field) =>
  db.iterate(
    `SELECT key, concat('{', open, '}') -> :field AS json
     FROM records INDEXED BY recordsInOrder
     WHERE list = :list AND instr(open, concat('"', :field, '":'))`,
    {list, field},
  );

/** What each stored charge gives as `reverses`, where it gives anything. */
export const listReversedIds = db =>
  Array.from(iterateValues(db, 'charges', 'reverses'), ({json}) =>
    JSON.parse(json),
  );

/** Without an `open` part, the row says that the record was removed. */
export const storeRow = (db, revision, {list, key, open = null, prices = ''}) =>
  db.run(
    `INSERT INTO records VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE
     SET open = excluded.open, prices = excluded.prices,
       changedAt = excluded.changedAt, touchedAt = excluded.touchedAt`,
    list,
    key,
    open,
    prices,
    revision,
    revision,
  );

export const storePrices = (db, revision, {list, key, prices}) =>
  db.run(
    'UPDATE records SET prices = ?, touchedAt = ? WHERE list = ? AND key = ?',
    prices,
    revision,
    list,
    key,
  );

export const rememberRate = (db, code, rate) =>
  db.run(
    `INSERT INTO lastRates VALUES (?, ?) ON CONFLICT DO UPDATE
     SET rate = excluded.rate WHERE rate <> excluded.rate`,
    code,
    rate,
  );

export const findLastRate = (db, code) =>
  db.get('SELECT rate FROM lastRates WHERE code = ?', code)?.rate;

/** Every record of a list. */
export const listRecords = (db, list) =>
  JSON.parse(`[${wholeList(db, list, true)}]`);

export const hasRecords = (db, list) =>
  Boolean(
    db.get('SELECT 1 FROM records WHERE list = ? AND open IS NOT NULL', list),
  );
