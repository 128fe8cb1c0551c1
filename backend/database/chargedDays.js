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
    'INSERT INTO chargedDays VALUES (:horseId, :itemCode, :date, :id, :firstDay)',
    daysOf(charge),
  );

export const freeChargedDays = (db, charge) =>
  db.run(
    `DELETE FROM chargedDays
     WHERE horseId = :horseId AND itemCode = :itemCode AND date = :date AND id = :id`,
    charge,
  );
