import {WHOLE_RECORD} from './recordRows.js';

// Each function gives the items of one JSON list as UTF-8, without its brackets.

const joined = (db, item, from, params) =>
  db.get(
    `SELECT CAST(group_concat(${item}) AS BLOB) AS bytes FROM ${from}`,
    params,
  ).bytes ?? Buffer.alloc(0);

const record = hasPrices =>
  hasPrices ? WHOLE_RECORD : "concat('{', open, '}')";

const CHANGED = 'touchedAt > :copy AND changedAt > :copy';

export const wholeList = (db, list, hasPrices) =>
  joined(
    db,
    record(hasPrices),
    'records INDEXED BY recordsInOrder WHERE list = :list AND open IS NOT NULL',
    {list},
  );

export const changedRecords = (db, list, held, hasPrices) =>
  joined(
    db,
    record(hasPrices),
    `records INDEXED BY recordsByRevision
     WHERE list = :list AND ${CHANGED} AND open IS NOT NULL`,
    {...held, list},
  );

/** A horse that has changed comes with all of its shares. */
export const partsOfChangedHorses = (db, list, held) =>
  joined(
    db,
    record(false),
    `records WHERE list = :list AND open IS NOT NULL AND key IN (
       SELECT key FROM records INDEXED BY recordsByRevision
       WHERE list = 'horses' AND ${CHANGED} AND open IS NOT NULL)`,
    {...held, list},
  );

export const removedKeys = (db, list, held) =>
  joined(
    db,
    'json_quote(key)',
    `records INDEXED BY recordsByRevision
     WHERE list = :list AND ${CHANGED} AND open IS NULL`,
    {...held, list},
  );

/** The key and prices of each record that the phone has right but for its prices. */
export const changedPrices = (db, list, held, keyName) =>
  joined(
    db,
    `concat('{"${keyName}":', json_quote(key), prices, '}')`,
    `records INDEXED BY recordsByRevision
     WHERE list = :list AND touchedAt > :pricedCopy AND open IS NOT NULL
       AND changedAt <= :copy AND (touchedAt > :prices OR changedAt > :pricedCopy)`,
    {...held, list},
  );

export const hasMoreTouchedThan = (db, list, revision, count) =>
  Boolean(
    db.get(
      'SELECT 1 FROM records WHERE list = ? AND touchedAt > ? LIMIT 1 OFFSET ?',
      list,
      revision,
      count,
    ),
  );
