import {firstDayOf} from '../../contract/chargeDays.js';

const daysOf = charge => ({...charge, firstDay: firstDayOf(charge)});

export const areDaysCharged = (db, charge) =>
  Boolean(
    db.get(
      `SELECT 1 FROM chargedDays WHERE horseId = :horseId AND itemCode = :itemCode
         AND date >= :firstDay AND firstDay <= :date LIMIT 1`,
      daysOf(charge),
    ),
  );

export const markDaysCharged = (db, charge) =>
  db.run(
    'INSERT OR IGNORE INTO chargedDays VALUES (:horseId, :itemCode, :date, :id, :firstDay)',
    daysOf(charge),
  );

export const freeChargedDays = (db, id) =>
  db.run('DELETE FROM chargedDays WHERE id = ?', id);
