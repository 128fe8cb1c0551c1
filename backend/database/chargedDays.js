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

export const freeChargedDays = (db, id) =>
  db.run('DELETE FROM chargedDays WHERE id = ?', id);
