import {firstDayOf} from '../../contract/chargeDays.js';

/** Says whether the horse already had the item on one of the charge's days. */
export const markDaysCharged = (db, charge) => {
  const days = {...charge, firstDay: firstDayOf(charge)};
  const {isRepeat} = db.get(
    `SELECT EXISTS (SELECT 1 FROM chargedDays WHERE horseId = :horseId AND itemCode = :itemCode
       AND date >= :firstDay AND firstDay <= :date) AS isRepeat`,
    days,
  );
  db.run(
    'INSERT OR IGNORE INTO chargedDays VALUES (:horseId, :itemCode, :date, :id, :firstDay, :isRepeat)',
    {...days, isRepeat},
  );
  return Boolean(isRepeat);
};

// LIMIT has each parsed once.
const STANDING_CHARGES = `
  SELECT json ->> 'horseId', json ->> 'itemCode', json ->> 'date', key,
    coalesce(nullif(json ->> 'fromDate', ''), json ->> 'date'), FALSE
  FROM (SELECT key, jsonb(concat('{', open, '}')) AS json
    FROM records NOT INDEXED WHERE list = 'charges' AND open IS NOT NULL
      AND key NOT IN (SELECT id FROM recordedEntries WHERE list = 'reversed') LIMIT -1)
  WHERE coalesce(json ->> 'reverses', '') = ''`;

/** Marks the days of every stored charge that stands. Of two that overlap, the later is the repeat. */
export const markAllDaysCharged = db =>
  db.exec(`
    INSERT OR IGNORE INTO chargedDays ${STANDING_CHARGES} ORDER BY 1, 2, 3;
    UPDATE chargedDays AS own SET isRepeat = NOT isRepeat WHERE isRepeat <> EXISTS (
      SELECT 1 FROM chargedDays WHERE horseId = own.horseId AND itemCode = own.itemCode
        AND date >= own.firstDay AND (date, id) < (own.date, own.id))`);

export const freeChargedDays = (db, id) =>
  db.run('DELETE FROM chargedDays WHERE id = ?', id);
